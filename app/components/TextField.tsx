import { useState, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { Notice } from './Card';
import { TYPOGRAPHY } from './typography';

export const useFieldStyles = makeStyles((palette) => ({
  box: {
    ...TYPOGRAPHY.body.style,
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
  large: { ...TYPOGRAPHY.title.style, textAlign: 'center', paddingHorizontal: SPACE.xs },
  invalid: { borderColor: palette.error, borderWidth: 2 },
  // Phones grow a multi-line field by themselves.
  growing: { textAlignVertical: 'top', ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
}));

type TextFieldProps = TextInputProps & {
  label: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  maxLength?: number;
  /** True marks the field, for an error that is spelled out elsewhere. */
  error?: string | boolean;
  large?: boolean;
  hideLabel?: boolean;
  /** Where the keyboard's Next leads. */
  onNext?: () => void;
};

export function TextField({
  label,
  maxLength = INPUT_LIMITS.name,
  error,
  large,
  hideLabel,
  onNext,
  onChangeText,
  style,
  ...input
}: TextFieldProps) {
  const t = useTranslate();
  const styles = useFieldStyles();
  const [overflowed, setOverflowed] = useState(false);
  const message = overflowed ? t('common.tooLong', { maxLength }) : error;
  return (
    <View style={{ gap: SPACE.xs }}>
      {!hideLabel && (
        <AppText variant="tag" tone="secondary">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={TYPOGRAPHY[large ? 'title' : 'body'].maxFontSizeMultiplier}
        placeholderTextColor={usePalette().secondary}
        {...(onNext && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          blurOnSubmit: Platform.OS === 'web',
          onSubmitEditing: onNext,
        })}
        {...input}
        onChangeText={(text) => {
          setOverflowed(text.length > maxLength);
          if (text.length <= maxLength) onChangeText(text);
        }}
        style={[
          styles.box,
          large && styles.large,
          input.multiline && styles.growing,
          !!message && styles.invalid,
          style,
        ]}
      />
      {typeof message === 'string' && <Notice tone="error" text={message} />}
    </View>
  );
}
