import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { SPACE, TARGET } from '@/constants/tokens';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { doubleTapGuard } from '@/platform/doubleTap';
import { runAction } from '@/stores/runAction';

import { FieldFrame, FieldLabel, type FieldState } from './FieldFrame';
import { Fill } from './Stack';
import { TYPOGRAPHY } from './typography';

const LABEL_HEIGHT = 24;
const NUMBER_PADS: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export const useInputStyles = makeStyles((palette) => ({
  input: {
    ...TYPOGRAPHY.body.style,
    color: palette.text,
    width: '100%',
    minHeight: TARGET.min,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.gutter,
    paddingTop: SPACE.gutter,
    paddingBottom: SPACE.gutter,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // It reaches up behind the label, so that a tap anywhere in the box lands in it.
  labelled: { marginTop: -LABEL_HEIGHT, paddingTop: LABEL_HEIGHT, paddingBottom: SPACE.sm },
  large: { ...TYPOGRAPHY.heading.style, paddingBottom: 5 },
  beforeAction: { paddingRight: 0 },
  // Phones grow a multi-line field by themselves.
  growing: { textAlignVertical: 'top', ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
  action: { paddingRight: SPACE.xs },
}));

type TextFieldProps = TextInputProps & {
  label: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  error?: FieldState['error'];
  large?: boolean;
  hideLabel?: boolean;
  /** For a name in a list: the box shows only while it is typed in or wrong. */
  bare?: boolean;
  /** For a name that may be long: it shows whole on several lines, but holds no line break. */
  wrapping?: boolean;
  /** An action inside the field, at its end. */
  trailing?: ReactNode;
  /** Where the keyboard's Next leads. */
  onNext?: () => void;
};

export function TextField({
  ref,
  label,
  maxLength = INPUT_LIMITS.name,
  error,
  large,
  hideLabel,
  bare,
  wrapping,
  multiline = wrapping,
  trailing,
  selectTextOnFocus,
  onNext,
  onChangeText,
  style,
  ...input
}: TextFieldProps) {
  const t = useTranslate();
  const styles = useInputStyles();
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [overflowed, setOverflowed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => field.current, []);
  const web = Platform.OS === 'web';
  // These keyboards have no return key on iOS, and get a bar with one only when it is given a label.
  const numberPad = NUMBER_PADS.includes(input.inputMode);
  return (
    <FieldFrame bare={bare} focused={focused} error={overflowed ? t('common.tooLong', { maxLength }) : error}>
      <Fill>
        {!hideLabel && <FieldLabel label={label} />}
        <TextInput
          ref={field}
          aria-label={label}
          multiline={multiline}
          maxFontSizeMultiplier={TYPOGRAPHY[large ? 'heading' : 'body'].maxFontSizeMultiplier}
          placeholderTextColor={usePalette().secondary}
          inputAccessoryViewButtonLabel={numberPad ? t(onNext ? 'common.next' : 'common.done') : undefined}
          // Android would select all again at the next layout, in the middle of typing.
          // The browser selects a moment late, which would catch the first key in an empty field.
          selectTextOnFocus={web && selectTextOnFocus && !!input.value}
          {...(onNext && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            blurOnSubmit: web,
            onSubmitEditing: onNext,
          })}
          {...input}
          onPressIn={(event) => {
            if (!focused) doubleTapGuard.touch(event, field);
            input.onPressIn?.(event);
          }}
          onFocus={(event) => {
            if (!doubleTapGuard.accept(undefined, field)) return field.current?.blur();
            setFocused(true);
            if (selectTextOnFocus && input.value) field.current?.setSelection?.(0, input.value.length);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          onChangeText={(typed) => {
            const text = wrapping ? typed.replace(/[\r\n]+/g, ' ') : typed;
            setOverflowed(text.length > maxLength);
            if (text.length <= maxLength) void runAction(() => onChangeText(text), undefined, t);
          }}
          style={[
            styles.input,
            !hideLabel && styles.labelled,
            large && styles.large,
            !!trailing && styles.beforeAction,
            multiline && styles.growing,
            style,
          ]}
        />
      </Fill>
      {!!trailing && <View style={styles.action}>{trailing}</View>}
    </FieldFrame>
  );
}
