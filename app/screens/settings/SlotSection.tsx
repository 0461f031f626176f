import { useMemo, useState, type ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList, reorderItems, useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '@/components/ActionButton';
import { Fill, HStack, VStack } from '@/components/Stack';
import { Card, useCardStyles } from '@/components/Card';
import { ProBadge } from '@/components/ProBadge';
import { CheckRow } from '@/components/Rows';
import { TextField } from '@/components/TextField';
import { isBlank } from '@/domain/formats';
import type { Slot } from '@/domain/schemas';
import { slotLabel, upsert } from '@/domain/setup';
import { enabledSlots, reorderSlots } from '@/domain/slots';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';

import { MoveButtons } from './MoveButtons';

// Without it, a browser takes a touch on the grip for scrolling.
const GRIP = Platform.select({ web: { touchAction: 'none' } as ViewStyle });

function SlotRow({
  slot,
  position,
  onChange,
  children,
}: {
  slot: Slot;
  position: number;
  onChange: (slot: Slot) => void;
  children: ReactNode;
}) {
  const t = useTranslate();
  const drag = useReorderableDrag();
  const name = slotLabel(slot, useAppLanguage());
  const [original] = useState(slot);
  // An emptied field keeps the name that the slot had.
  const [emptied, setEmptied] = useState(false);
  function rename(label: string) {
    setEmptied(isBlank(label));
    onChange(
      isBlank(label)
        ? { ...slot, label: original.label, defaultKey: original.defaultKey }
        : { ...slot, label, defaultKey: undefined },
    );
  }
  return (
    <VStack testID="slot-row" style={[useCardStyles().divided, { paddingBottom: 12 }]}>
      <HStack>
        <Fill>
          <TextField
            hideLabel
            testID="slot-label"
            label={t('field.description')}
            placeholder={name}
            value={emptied ? '' : name}
            onChangeText={rename}
            onBlur={() => setEmptied(false)}
          />
        </Fill>
        <ProBadge limit="tasks" count={position} />
      </HStack>
      <HStack>
        <CheckRow
          hideLabel
          testID="slot-enabled"
          label={t('template.show', { name })}
          checked={slot.enabled}
          onPress={() => onChange({ ...slot, enabled: !slot.enabled })}
        />
        <Fill />
        {children}
        <IconButton
          icon="reorder-three"
          style={GRIP}
          label={t('common.drag', { name })}
          onPressIn={drag}
          onPress={() => {}}
        />
      </HStack>
    </VStack>
  );
}

export function SlotSection({
  title,
  shown,
  all,
  onChange,
}: {
  title: string;
  shown: Slot[];
  all: Slot[];
  onChange: (slots: Slot[]) => void;
}) {
  const language = useAppLanguage();
  const enabled = enabledSlots(all);
  const reorder = (sequence: Slot[]) => onChange(reorderSlots(all, sequence));
  // On Android an eager pan would keep the page from scrolling.
  const pan = useMemo(
    () => (Platform.OS === 'android' ? Gesture.Pan().activateAfterLongPress(200) : Gesture.Pan()),
    [],
  );
  return (
    <Card title={title}>
      <NestedReorderableList
        data={shown}
        scrollEnabled={false}
        panGesture={pan}
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => reorder(reorderItems(shown, from, to))}
        renderItem={({ item, index }) => (
          <SlotRow
            slot={item}
            position={enabled.indexOf(item) + 1}
            onChange={(slot) => onChange(upsert(all, slot))}
          >
            <MoveButtons name={slotLabel(item, language)} items={shown} index={index} onReorder={reorder} />
          </SlotRow>
        )}
      />
    </Card>
  );
}
