import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AddRow, CheckGrid } from '@/components/Rows';
import { slotLabel } from '@/domain/setup';
import { withSharedLabels } from '@/domain/signing';
import { enabledSlots, groupBySection, sectionHeading, tickedSlotIds, usableSlots } from '@/domain/slots';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { toggleTask } from '@/stores/reportEdits';
import { setupOf, useSession } from '@/stores/session';
import { promptUpgrade } from '@/stores/upgrade';

import { useDraftSelector, useFieldLayout, useReportId, useReportSelector } from './editorState';

export const TaskList = memo(function TaskList() {
  const t = useTranslate();
  const reportId = useReportId();
  const language = useAppLanguage();
  const layout = useFieldLayout();
  const { slots } = useSession(setupOf);
  const pro = useSession((session) => session.pro);
  const ticked = useReportSelector((report) => tickedSlotIds(report.checks));
  const { unticked = [], shared } = useDraftSelector((draft) => ({
    unticked: draft.untickedIds,
    shared: draft.report.sharedLabels?.slots,
  }));
  const usable = usableSlots(slots, pro);
  const enabled = enabledSlots(slots).length;
  const shown = slots.filter((slot) => usable.includes(slot) || [...ticked, ...unticked].includes(slot.id));
  return (
    <View>
      {groupBySection(withSharedLabels(shown, shared), layout).map((group) => (
        <View key={group.section}>
          <AppText testID="task-section" variant="tag" tone="secondary">
            {sectionHeading(group.section, layout, t)}
          </AppText>
          <CheckGrid
            testID="task"
            items={group.slots.map((slot) => ({
              id: slot.id,
              label: slotLabel(slot, language),
              checked: ticked.includes(slot.id),
            }))}
            onToggle={(slotId) => toggleTask(reportId, slotId)}
          />
        </View>
      ))}
      {enabled > usable.length && (
        <AddRow
          testID="more-tasks"
          label={t('editor.moreTasks')}
          lock={{ limit: 'tasks', count: enabled }}
          onPress={() => promptUpgrade('tasks')}
        />
      )}
    </View>
  );
});
