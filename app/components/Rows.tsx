import { useWindowDimensions, View } from 'react-native';

import { CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { haptics } from '@/platform/haptics';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { ProBadge, type Lock } from './ProBadge';
import { Fill } from './Stack';

const BOX_SIZE = 26;
const BOX_GAP = 6;
/** A generous mean for the letters of a checkbox's label. */
const LETTER_WIDTH = 8.2;
const MAX_TWO_COLUMN_SCALE = 1.5;

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.sm },
  link: { gap: SPACE.gutter, paddingVertical: 2 },
  check: { gap: BOX_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  halfLine: { width: '50%' },
  wholeLine: { width: '100%' },
}));

type LinkRowProps = AppPressableProps & { icon: IconName; title: string; detail?: string };

/** Leads to a screen of the settings. */
export function LinkRow({ icon, title, detail, ...pressable }: LinkRowProps) {
  const styles = useStyles();
  return (
    <AppPressable {...pressable} style={[styles.row, styles.link]}>
      <IconCircle name={icon} />
      <Fill>
        <AppText variant="strong">{title}</AppText>
        {!!detail && (
          <AppText variant="detail" tone="secondary">
            {detail}
          </AppText>
        )}
      </Fill>
      <Icon name="chevron-forward" color="secondary" size={20} />
    </AppPressable>
  );
}

type AddRowProps = AppPressableProps & { label: string; icon?: IconName; lock?: Lock; divided?: boolean };

export function AddRow({
  label,
  icon = 'add-circle',
  lock,
  divided = true,
  style,
  ...pressable
}: AddRowProps) {
  const { hairline } = useCardStyles();
  const styles = useStyles();
  return (
    <AppPressable {...pressable} style={[styles.row, divided && hairline, style]}>
      <Icon name={icon} size={22} />
      <AppText variant="strong" tone="primary">
        {label}
      </AppText>
      {lock && <ProBadge {...lock} />}
    </AppPressable>
  );
}

type CheckRowProps = AppPressableProps & {
  label: string;
  checked: boolean;
  hideLabel?: boolean;
  compact?: boolean;
};

export function CheckRow({
  label,
  checked,
  hideLabel,
  compact,
  onPress,
  style,
  ...pressable
}: CheckRowProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      {...pressable}
      style={[styles.row, compact && styles.check, style]}
      onPress={() => {
        haptics.tick();
        return onPress();
      }}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        color={checked ? 'success' : 'secondary'}
        size={BOX_SIZE}
      />
      {!hideLabel && <AppText variant={compact ? 'detail' : 'body'}>{label}</AppText>}
    </AppPressable>
  );
}

interface CheckGridProps {
  items: { id: string; label: string; checked: boolean }[];
  /** Of each checkbox. */
  testID?: string;
  onToggle: (id: string) => unknown;
}

/** A card's checkboxes in two columns. One with a word too long for a column takes the whole line. */
export function CheckGrid({ items, testID, onToggle }: CheckGridProps) {
  const styles = useStyles();
  const column = (Math.min(useWindowDimensions().width, CONTENT_WIDTH) - 4 * SPACE.md) / 2;
  const scale = useTextScale();
  const letters = scale > MAX_TWO_COLUMN_SCALE ? 0 : (column - BOX_SIZE - BOX_GAP) / (LETTER_WIDTH * scale);
  const fitsColumn = (label: string) => label.split(/\s/).every((word) => word.length <= letters);
  return (
    <View style={styles.grid}>
      {items.map(({ id, label, checked }) => (
        <CheckRow
          compact
          key={id}
          testID={testID}
          label={label}
          checked={checked}
          style={fitsColumn(label) ? styles.halfLine : styles.wholeLine}
          onPress={() => onToggle(id)}
        />
      ))}
    </View>
  );
}
