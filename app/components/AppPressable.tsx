import { useContext, useRef, useState } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET } from '@/constants/tokens';
import { LanguageOverride } from '@/hooks/useTranslate';
import { translator } from '@/locales';
import { doubleTapGuard } from '@/platform/doubleTap';
import { runAction } from '@/stores/runAction';

const styles = StyleSheet.create({
  target: { minHeight: TARGET.min, minWidth: TARGET.min, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export type AppPressableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
};

/**
 * Every tap goes through here: a failure reaches the user, a second tap waits for the first to finish,
 * and a double tap does not reach another control that has slid under the finger.
 */
export function AppPressable({ style, onPress, disabled, ...pressable }: AppPressableProps) {
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);
  const language = useContext(LanguageOverride);
  async function respond() {
    if (running.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setWaiting(true);
    await outcome.finally(() => {
      running.current = false;
      setWaiting(false);
    });
  }
  return (
    <Pressable
      role="button"
      {...pressable}
      disabled={disabled}
      onPressIn={(event) => {
        doubleTapGuard.touch(event, running, pressable.testID);
        pressable.onPressIn?.(event);
      }}
      onPress={(event) => {
        if (doubleTapGuard.accept(event, running, pressable.testID))
          void runAction(respond, undefined, language && translator(language));
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || waiting) && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
