import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const INSET = 3;

const useStyles = makeStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: palette.track,
    borderRadius: RADIUS.control + INSET,
  },
  // The inset is a border, so that the track's whole height can be tapped.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    borderWidth: INSET,
    borderColor: palette.track,
    borderRadius: RADIUS.control + INSET,
  },
  // More than two are sized by their labels, which would not fit equal shares of a small phone.
  half: { minWidth: '50%', paddingHorizontal: SPACE.xs },
  selected: { backgroundColor: palette.thumb },
}));

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label?: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onPick: (value: Value) => unknown;
}

/** Switches between a few views or kinds. Segments take a line each where their labels need it. */
export function SegmentedControl<Value>({ label, options, value, onPick }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            testID={option.testID}
            style={[styles.segment, options.length === 2 && styles.half, selected && styles.selected]}
            onPress={() => onPick(option.value)}
          >
            <AppText centered variant="label" tone={selected ? 'text' : 'secondary'}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
