import { useState, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { CEILINGS } from '@/constants/ceilings';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themed, usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Notice } from './Card';
import { LETTERING } from './lettering';

export const useFieldLook = themed((palette) => ({
  box: {
    ...LETTERING.body.style,
    color: palette.text,
    backgroundColor: palette.well,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    minHeight: TARGET.min + 4,
    paddingHorizontal: 12,
    paddingVertical: 12,
    width: '100%',
  },
  large: { ...LETTERING.title.style, textAlign: 'center', paddingHorizontal: SPACE.xs },
  invalid: { borderColor: palette.error, borderWidth: 2 },
  // Phones grow a multi-line field by themselves.
  growing: { textAlignVertical: 'top', ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
}));

type TextFieldProps = TextInputProps & {
  label: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  most?: number;
  /** True marks the field, for an error that is spelled out elsewhere. */
  error?: string | boolean;
  large?: boolean;
  hideLabel?: boolean;
  /** Where the keyboard's Next leads. */
  onNext?: () => void;
};

export function TextField({
  label,
  most = CEILINGS.name,
  error,
  large,
  hideLabel,
  onNext,
  onChangeText,
  style,
  ...input
}: TextFieldProps) {
  const t = useWords();
  const look = useFieldLook();
  const [overflowed, setOverflowed] = useState(false);
  const message = overflowed ? t('common.tooLong', { most }) : error;
  return (
    <View style={{ gap: SPACE.xs }}>
      {!hideLabel && (
        <AppText variant="tag" tone="secondary">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={LETTERING[large ? 'title' : 'body'].maxFontSizeMultiplier}
        placeholderTextColor={usePalette().secondary}
        {...(onNext && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          blurOnSubmit: Platform.OS === 'web',
          onSubmitEditing: onNext,
        })}
        {...input}
        onChangeText={(text) => {
          setOverflowed(text.length > most);
          if (text.length <= most) onChangeText(text);
        }}
        style={[
          look.box,
          large && look.large,
          input.multiline && look.growing,
          !!message && look.invalid,
          style,
        ]}
      />
      {typeof message === 'string' && <Notice tone="error" text={message} />}
    </View>
  );
}
