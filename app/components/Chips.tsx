import { Children, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACE, TARGET, tint } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProBadge, type Lock } from './ProBadge';

/** What a card holds on the narrowest phone. */
const MAX_CHIP_WIDTH = 256;

const useStyles = makeStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: 2,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: TARGET.min / 2,
  },
  grow: { maxWidth: '100%', paddingHorizontal: SPACE.sm },
  selected: {
    backgroundColor: tint(palette.primary),
    borderColor: palette.primary,
    boxShadow: `inset 0 0 0 1px ${palette.primary}`,
  },
  strip: { flexGrow: 0, flexShrink: 0 },
  spaced: { marginVertical: SPACE.sm },
  toEdge: { marginRight: -SPACE.md },
  endMargin: { paddingRight: SPACE.md },
  stripContent: { gap: SPACE.sm },
}));

type ChipProps = AppPressableProps & {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes it one of a choice, or with `role="checkbox"` one of several, which shows a tick. */
  selected?: boolean;
  /** As wide as the `FlexItem` or column around it. */
  grow?: boolean;
  lock?: Lock;
};

/** An outlined pill that suggests something. */
export function Chip({ label, icon, trailingIcon, selected, grow, lock, style, ...pressable }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'primary' : 'text';
  const leadingIcon = selected && pressable.role === 'checkbox' ? 'checkmark' : icon;
  return (
    <AppPressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...pressable}
      style={[styles.chip, grow && styles.grow, selected && styles.selected, style]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} />}
      <AppText variant="label" tone={tone} centered={grow}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={tone} size={16} />}
      {lock && <ProBadge {...lock} />}
    </AppPressable>
  );
}

interface ChipStripProps {
  /** For a `flush` card, which leaves no gaps itself. */
  spaced?: boolean;
  /** For a strip with a control to its right. Otherwise it runs on to the edge of its card or screen. */
  contained?: boolean;
  children: ReactNode;
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ spaced, contained, children }: ChipStripProps) {
  const styles = useStyles();
  if (!Children.toArray(children).some(Boolean)) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.strip, spaced && styles.spaced, !contained && styles.toEdge]}
      contentContainerStyle={[styles.stripContent, !contained && styles.endMargin]}
    >
      {children}
    </ScrollView>
  );
}
