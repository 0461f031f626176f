import { reorderItems } from 'react-native-reorderable-list';

import { RoundButton } from '@/components/ActionButton';
import { Inline } from '@/components/Arrangement';
import { useWords } from '@/hooks/useWords';

export function MoveButtons<Item>({
  name,
  items,
  index,
  onReorder,
}: {
  name: string;
  items: Item[];
  index: number;
  onReorder: (items: Item[]) => void;
}) {
  const t = useWords();
  return (
    <Inline>
      <RoundButton
        testID="move-up"
        icon="arrow-up"
        disabled={index === 0}
        label={t('common.moveUp', { name })}
        onPress={() => onReorder(reorderItems(items, index, index - 1))}
      />
      <RoundButton
        testID="move-down"
        icon="arrow-down"
        disabled={index === items.length - 1}
        label={t('common.moveDown', { name })}
        onPress={() => onReorder(reorderItems(items, index, index + 1))}
      />
    </Inline>
  );
}
