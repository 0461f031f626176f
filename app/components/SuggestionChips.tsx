import { oneLine } from '@/domain/formats';
import type { SuggestionKind } from '@/domain/suggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { runAction } from '@/stores/runAction';
import { dismissSuggestion } from '@/stores/suggestions';

import { Chip, ChipStrip } from './Chips';
import type { Lock } from './ProBadge';

interface SuggestionChipsProps<Item> {
  kind: SuggestionKind;
  items: Item[];
  testID: string;
  lock?: Lock;
  /** For a `flush` card. */
  spaced?: boolean;
  onPick: (item: Item) => unknown;
}

/** Longer than usual, since a tap in gloves is slow. */
const DISMISS_AFTER_MS = 700;

/** Names from earlier reports. A long press dismisses one that was misspelt. */
export function SuggestionChips<Item extends { name: string }>({
  kind,
  items,
  spaced,
  onPick,
  ...chip
}: SuggestionChipsProps<Item>) {
  const t = useTranslate();
  const dismiss = ({ name }: Item) =>
    void runAction(() => dismissSuggestion(kind, name, t), 'failure.save', t);
  return (
    <ChipStrip spaced={spaced}>
      {items.map((item) => (
        <Chip
          key={item.name}
          {...chip}
          label={oneLine(item.name)}
          accessibilityActions={[{ name: 'dismiss', label: t('suggestion.dismiss') }]}
          onAccessibilityAction={() => dismiss(item)}
          delayLongPress={DISMISS_AFTER_MS}
          onLongPress={() => dismiss(item)}
          onPress={() => onPick(item)}
        />
      ))}
    </ChipStrip>
  );
}
