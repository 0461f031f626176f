import chunk from 'lodash/chunk';
import { Children, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';
import { SPACE, TARGET, tint } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProBadge, type Lock } from './ProBadge';
import { FlexItem, HStack } from './Stack';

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

/** One line of chips that scrolls sideways. `spaced` is for a `flush` card, which leaves no gaps itself. */
export function ChipStrip({ children, spaced }: { children: ReactNode; spaced?: boolean }) {
  const styles = useStyles();
  if (!Children.toArray(children).some(Boolean)) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.strip, spaced && styles.spaced]}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export function NameChips<Item extends { name: string }>({
  items,
  testID,
  onPick,
}: {
  items: Item[];
  testID: string;
  onPick: (item: Item) => void;
}) {
  return (
    <ChipStrip>
      {items.map((item) => (
        <Chip key={item.name} testID={testID} label={item.name} onPress={() => onPick(item)} />
      ))}
    </ChipStrip>
  );
}

export function LanguageChips({
  value,
  onPick,
}: {
  value: Language;
  onPick: (language: Language) => unknown;
}) {
  return chunk(LANGUAGES, 2).map((pair) => (
    <HStack wrap key={pair.join()}>
      {pair.map((language) => (
        <FlexItem key={language} minWidth={90}>
          <Chip
            grow
            testID={`language-${language}`}
            label={LANGUAGE_NAMES[language]}
            selected={language === value}
            onPress={() => onPick(language)}
          />
        </FlexItem>
      ))}
    </HStack>
  ));
}
