import { reorderItems } from 'react-native-reorderable-list';

import { IconButton } from '@/components/ActionButton';
import { HStack } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';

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
  const t = useTranslate();
  return (
    <HStack>
      <IconButton
        testID="move-up"
        icon="arrow-up"
        disabled={index === 0}
        label={t('common.moveUp', { name })}
        onPress={() => onReorder(reorderItems(items, index, index - 1))}
      />
      <IconButton
        testID="move-down"
        icon="arrow-down"
        disabled={index === items.length - 1}
        label={t('common.moveDown', { name })}
        onPress={() => onReorder(reorderItems(items, index, index + 1))}
      />
    </HStack>
  );
}
