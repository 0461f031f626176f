import type { LayoutRectangle } from 'react-native';

/**
 * A list's `getItemLayout` from measured heights. Left to itself the list remembers each item's position,
 * which goes stale in a browser: there `onLayout` reports a new size, but not a move.
 */
export class ItemLayouts {
  private heights: (number | undefined)[] = [];
  private offsets = [0];

  constructor(private estimate: number) {}

  measured(index: number, { width, height }: Pick<LayoutRectangle, 'width' | 'height'>): void {
    // A screen behind another has no size.
    if (width === 0 || height === this.heights[index]) return;
    this.heights[index] = height;
    this.offsets.splice(index + 1);
  }

  heightOf(index: number): number {
    return this.heights[index] ?? this.estimate;
  }

  layoutOf(index: number) {
    const { offsets } = this;
    while (offsets.length <= index) offsets.push((offsets.at(-1) ?? 0) + this.heightOf(offsets.length - 1));
    return { index, offset: offsets[index] ?? 0, length: this.heightOf(index) };
  }
}
