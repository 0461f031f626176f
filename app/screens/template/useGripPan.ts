import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { TARGET } from '@/constants/tokens';

/** Less than the page needs to begin scrolling, so that the drag wins. */
const DRAG_DISTANCE = 5;

/**
 * The gesture that drags a list's rows. It listens only over the column of grips, so the rest of a row scrolls
 * the page. Waiting for a long press would do that too, but fails when the finger moves at once.
 */
export function useGripPan() {
  const lifted = useSharedValue(false);
  const moved = useSharedValue(false);
  return useMemo(
    () => ({
      pan: Gesture.Pan()
        .hitSlop({ left: 0, width: TARGET.min })
        .activeOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE])
        .onTouchesDown(() => {
          lifted.set(false);
          moved.set(false);
        })
        .onStart(() => moved.set(true))
        .onTouchesUp(() => lifted.set(true)),
      /** A drag that began after the finger had left would never end, and the page would stay locked. */
      isHeld: () => !lifted.get(),
      /** A browser ends a mouse's drag with a click, which is no tap. */
      hasMoved: () => Platform.OS === 'web' && moved.get(),
    }),
    [lifted, moved],
  );
}

export type GripPan = ReturnType<typeof useGripPan>;
