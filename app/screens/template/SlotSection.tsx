import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { NestedReorderableList, reorderItems } from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { Card, CardSection } from '@/components/Card';
import { SPACE } from '@/constants/tokens';
import { DEFAULT_TASK_KEYS, type Section } from '@/domain/enums';
import type { FieldLayout, Slot } from '@/domain/schemas';
import { reorderSlots, usableSlots } from '@/domain/slots';
import { slotsIn } from '@/domain/templateEdits';
import { useTranslate } from '@/hooks/useTranslate';
import { useSession } from '@/stores/session';

import { SectionTitle } from './SectionTitle';
import { SlotRow, type SlotActions } from './SlotRow';
import { useGripPan } from './useGripPan';
import { useRemeasuring } from './useRemeasuring';

// The grips bring their own margin.
const styles = StyleSheet.create({ card: { paddingLeft: 0 }, empty: { marginLeft: SPACE.md } });

interface SlotSectionProps extends SlotActions {
  section: Section;
  /** Of all sections. */
  slots: Slot[];
  layout: FieldLayout;
  openId?: string;
}

export function SlotSection({ section, slots, layout, openId, ...actions }: SlotSectionProps) {
  const t = useTranslate();
  const { edit } = actions;
  const grip = useGripPan();
  const shown = slotsIn(section, slots, layout);
  const pro = useSession((session) => session.pro);
  const usable = usableSlots(slots, pro);
  const rowStyle = useRemeasuring(JSON.stringify([shown, openId]));
  const reorder = useCallback(
    (from: number, to: number) =>
      edit((old) => ({
        ...old,
        slots: reorderSlots(old.slots, reorderItems(slotsIn(section, old.slots, layout), from, to)),
      })),
    [edit, section, layout],
  );
  return (
    <Card flush testID={`section-${section}`} style={styles.card}>
      <SectionTitle section={section} layout={layout} edit={edit} />
      <NestedReorderableList
        data={shown}
        scrollEnabled={false}
        initialNumToRender={DEFAULT_TASK_KEYS.length}
        // A list that does not scroll would still take the first tap to close the keyboard.
        keyboardShouldPersistTaps="handled"
        panGesture={grip.pan}
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => reorder(from, to)}
        renderItem={({ item, index }) => (
          <View style={rowStyle}>
            <SlotRow
              {...actions}
              slot={item}
              index={index}
              last={index === shown.length - 1}
              locked={item.enabled && !usable.includes(item)}
              open={item.id === openId}
              grip={grip}
              onReorder={reorder}
            />
          </View>
        )}
      />
      {shown.length === 0 && (
        <CardSection style={styles.empty}>
          <AppText variant="detail" tone="secondary">
            {t('template.emptySection')}
          </AppText>
        </CardSection>
      )}
    </Card>
  );
}
