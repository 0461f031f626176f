import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

import { CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { useTextScale } from '@/hooks/useTextScale';

/** Keeps content at a readable width on tablets. */
export const contentWidth = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' } as const;

/** For what holds many rows: a browser lays out nested flex columns several times at each keystroke. */
export const longColumn = Platform.select<object>({
  web: { display: 'grid', gridTemplateColumns: '100%', alignContent: 'start' },
}) as ViewStyle | undefined;

export function HStack({ wrap, style, ...view }: ViewProps & { wrap?: boolean }) {
  return (
    <View
      {...view}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}

export const VStack = ({ style, ...view }: ViewProps) => (
  <View {...view} style={[{ gap: SPACE.sm }, style]} />
);

/** In a wrapping row, shares the line while it gets `minWidth` points at the standard text size. */
export function FlexItem({ minWidth, style, ...view }: ViewProps & { minWidth: number }) {
  const flexBasis = minWidth * useTextScale();
  return <View {...view} style={[{ flexBasis, flexGrow: 1, flexShrink: 1, minWidth: 0 }, style]} />;
}

/** Takes the room that is left in a row. */
export const Fill = ({ style, ...view }: ViewProps) => (
  <View {...view} style={[{ flex: 1, minWidth: 0 }, style]} />
);
