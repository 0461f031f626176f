import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

const useStyles = makeStyles((palette) => ({
  slice: { backgroundColor: palette.card, paddingHorizontal: SPACE.md },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, marginTop: SPACE.gutter },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));

/** One row's piece of a card, for a list that draws only the rows in view. */
export function CardSlice({ first, last, ...view }: ViewProps & { first: boolean; last: boolean }) {
  const styles = useStyles();
  return <View {...view} style={[styles.slice, first && styles.first, last && styles.last]} />;
}
