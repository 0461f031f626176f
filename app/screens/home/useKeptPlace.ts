import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent } from 'react-native';

/**
 * A browser reports the end of a scroll late. If another screen covers the list by then, the list hears
 * offset 0 and would come back blank. Returns the listener for the list's scroll events.
 */
export function useKeptPlace(list: RefObject<Pick<FlatList, 'scrollToOffset'> | null>) {
  const place = useRef({ offset: 0, isLost: false });
  useFocusEffect(
    useCallback(() => {
      const { offset, isLost } = place.current;
      if (!isLost) return;
      // Only a change of position is reported.
      list.current?.scrollToOffset({ offset: offset - 1, animated: false });
      list.current?.scrollToOffset({ offset, animated: false });
    }, [list]),
  );
  return ({ contentOffset, layoutMeasurement }: NativeScrollEvent) => {
    const isLost = layoutMeasurement.height === 0;
    place.current = { offset: isLost ? place.current.offset : contentOffset.y, isLost };
  };
}
