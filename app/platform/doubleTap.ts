import type { GestureResponderEvent } from 'react-native';

import { isSecondTap, type DoubleTapGuard, type Tap } from './taps';

let last: (Tap & { control: object; testID?: string }) | undefined;
let stray: object | undefined;

/** Timed by the system, since a busy screen hands events on late. A screen reader's press has no position. */
function tapOf(event?: GestureResponderEvent): Tap | undefined {
  const { pageX: x = 0, pageY: y = 0, timestamp: time = 0 } = event?.nativeEvent ?? {};
  return x || y ? { x, y, time } : undefined;
}

export const doubleTapGuard: DoubleTapGuard = {
  touch(event, control, testID) {
    const tap = tapOf(event);
    const isOther = last?.control !== control || last.testID !== testID;
    stray = tap && last && isOther && isSecondTap(last, tap) ? control : undefined;
  },
  accept(event, control, testID) {
    const accepted = stray !== control;
    const tap = tapOf(event);
    if (tap) last = accepted ? { ...tap, control, testID } : last && { ...last, ...tap };
    if (!accepted) stray = undefined;
    return accepted;
  },
};
