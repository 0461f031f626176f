import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CheckRow } from '@/components/Rows';
import { slotLabel } from '@/domain/setup';
import { enabledSlots, groupBySection, tickedSlotIds, usableSlots } from '@/domain/slots';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { toggleTask } from '@/stores/reportEdits';
import { setupOf, useSession } from '@/stores/session';
import { promptUpgrade } from '@/stores/upgrade';

import { useReportId, useReportSelector } from './editorState';

export function TaskCard() {
  const t = useTranslate();
  const reportId = useReportId();
  const language = useAppLanguage();
  const { slots } = useSession(setupOf);
  const usable = usableSlots(
    slots,
    useSession((session) => session.pro),
  );
  const ticked = useReportSelector((report) => tickedSlotIds(report.checks));
  const enabled = enabledSlots(slots).length;
  return (
    <Card
      icon="checkmark-done"
      title={t('block.tasks')}
      aside={
        <AppText variant="tag" tone="secondary">
          {t('editor.ticked', { ticks: ticked.length })}
        </AppText>
      }
    >
      {groupBySection(slots.filter((slot) => usable.includes(slot) || ticked.includes(slot.id))).map(
        (group) => (
          <View key={group.section}>
            <AppText variant="tag" tone="secondary">
              {t(`section.${group.section}`)}
            </AppText>
            {group.slots.map((slot) => (
              <CheckRow
                key={slot.id}
                testID="task"
                label={slotLabel(slot, language)}
                checked={ticked.includes(slot.id)}
                onPress={() => toggleTask(reportId, slot.id)}
              />
            ))}
          </View>
        ),
      )}
      {enabled > usable.length && (
        <ActionButton
          kind="tinted"
          testID="more-tasks"
          label={t('editor.moreTasks')}
          lock={{ limit: 'tasks', count: enabled }}
          onPress={() => promptUpgrade('tasks')}
        />
      )}
    </Card>
  );
}
