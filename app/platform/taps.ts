import type { GestureResponderEvent } from 'react-native';

/** From lifting the finger to setting it down again. */
const MAX_PAUSE_MS = 300;
const MAX_DISTANCE = 24;

export interface Tap {
  x: number;
  y: number;
  time: number;
}

export const isSecondTap = (first: Tap, second: Tap) =>
  Math.abs(second.time - first.time) <= MAX_PAUSE_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) <= MAX_DISTANCE;

/**
 * Keeps the second half of a double tap from what the first half brought under the finger.
 * A control is known by any object that lasts as long as it does, together with its test id.
 */
export interface DoubleTapGuard {
  /** A finger came down on the control. */
  touch(event: GestureResponderEvent, control: object, testID?: string): void;
  /** The finger lifted. Answers whether the control may act. */
  accept(event: GestureResponderEvent | undefined, control: object, testID?: string): boolean;
}
