import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';

/** Keeps content at a readable width on tablets. */
export const contentWidth = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' } as const;

/** For what holds many rows: a browser lays out nested flex columns several times at each keystroke. */
export const longColumn = Platform.select<object>({
  web: { display: 'grid', gridTemplateColumns: '100%', alignContent: 'start' },
}) as ViewStyle | undefined;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  column: { gap: SPACE.sm },
  // Not flexShrink: Yoga ignores the basis of a row's only item that both grows and shrinks, and would never wrap.
  item: { flexGrow: 1, maxWidth: '100%' },
  fill: { flex: 1, minWidth: 0 },
});

export const HStack = ({ wrap, style, ...view }: ViewProps & { wrap?: boolean }) => (
  <View {...view} style={[styles.row, wrap && styles.wrap, style]} />
);

export const VStack = ({ style, ...view }: ViewProps) => <View {...view} style={[styles.column, style]} />;

/**
 * In a wrapping row, shares the line while it gets `minWidth` points at the standard text size.
 * Its child must not have `flexGrow`: phones would make it as tall as all the lines together.
 */
export function FlexItem({ minWidth, style, ...view }: ViewProps & { minWidth: number }) {
  const flexBasis = minWidth * useTextScale();
  return <View {...view} style={[styles.item, { flexBasis }, style]} />;
}

/** Takes the room that is left in a row. */
export const Fill = ({ style, ...view }: ViewProps) => <View {...view} style={[styles.fill, style]} />;
