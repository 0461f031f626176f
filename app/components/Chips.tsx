import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/constants/languages';
import { RADIUS, SPACE, tint } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';

import { AppText } from './AppText';
import { FlexItem, HStack } from './Stack';
import { ProBadge, type Lock } from './ProBadge';
import { AppPressable, type AppPressableProps } from './AppPressable';

const MAX_CHIP_WIDTH = 290;

type ChipProps = AppPressableProps & { label: string; selected?: boolean; grow?: boolean; lock?: Lock };

export function Chip({ label, selected, grow, lock, ...pressable }: ChipProps) {
  const palette = usePalette();
  const scale = useTextScale();
  const { width } = useWindowDimensions();
  return (
    <AppPressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...pressable}
      style={{
        backgroundColor: selected ? palette.primary : tint(palette.primary),
        borderRadius: RADIUS.control,
        paddingHorizontal: grow ? SPACE.sm : 12,
        paddingVertical: SPACE.xs,
        maxWidth: grow ? '100%' : Math.min(MAX_CHIP_WIDTH * scale, width - 4 * SPACE.md),
        flexGrow: grow ? 1 : 0,
      }}
    >
      <HStack style={{ justifyContent: 'center' }}>
        <AppText
          variant="label"
          centered={grow}
          style={{ color: selected ? palette.onFilled : palette.primary }}
        >
          {label}
        </AppText>
        {lock && <ProBadge {...lock} />}
      </HStack>
    </AppPressable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode[] }) {
  if (children.flat().every((child) => !child)) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: SPACE.sm }}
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
