import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/ink';

/** A view's size, once it is known, and the `onLayout` that measures it. */
export function useMeasured() {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A browser measures a covered screen as empty.
    if (height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
