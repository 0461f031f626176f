import { View, type ViewProps } from 'react-native';

import { CONTENT_WIDTH, SPACE } from '@/constants/tokens';

/** Keeps content at a readable width on tablets. */
export const readingWidth = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' } as const;

export function Inline({ wrap, style, ...view }: ViewProps & { wrap?: boolean }) {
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

export const Stacked = ({ style, ...view }: ViewProps) => (
  <View {...view} style={[{ gap: SPACE.sm }, style]} />
);

/** Takes the room that is left in a row. */
export const Fill = ({ style, ...view }: ViewProps) => (
  <View {...view} style={[{ flex: 1, minWidth: 0 }, style]} />
);
