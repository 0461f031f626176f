import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** The height of the bottom bar of the screen in front, which a toast stays above. */
export const useBottomBarHeight = create(() => 0);

/** Gives the `onLayout` for a screen's bottom bar. */
export function useBottomBar(focused: boolean, present = true) {
  const height = useRef(0);
  useEffect(() => {
    if (focused) useBottomBarHeight.setState(present ? height.current : 0);
  }, [focused, present]);
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser measures a covered screen as empty.
    if (layout.height === 0) return;
    height.current = layout.height;
    if (focused) useBottomBarHeight.setState(layout.height);
  };
}
