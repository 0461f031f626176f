import sortBy from 'lodash/sortBy';
import { memo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Chip, ChipStrip } from '@/components/Chips';
import { withSharedLabels } from '@/domain/signing';
import { useTranslate } from '@/hooks/useTranslate';
import { toggleTechnician } from '@/stores/crewEdits';
import { setupOf, useSession } from '@/stores/session';

import { useReportId, useReportSelector } from './editorState';

/** Shows nothing to someone who works alone. */
export const CrewChips = memo(function CrewChips() {
  const t = useTranslate();
  const reportId = useReportId();
  const { technicians } = useSession(setupOf);
  const { crewIds, shared } = useReportSelector((report) => ({
    crewIds: report.technicianIds,
    shared: report.sharedLabels?.technicians,
  }));
  // The crew comes first, but no chip moves while the report is open.
  const [firstIds] = useState(crewIds);
  const people = technicians.filter(({ id, active }) => active || crewIds.includes(id));
  if (people.length < 2) return null;
  return (
    <>
      <ChipStrip>
        {sortBy(withSharedLabels(people, shared), ({ id }) => !firstIds.includes(id)).map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            testID="report-technician"
            icon="person-add-outline"
            label={name}
            selected={crewIds.includes(id)}
            onPress={() => toggleTechnician(reportId, id)}
          />
        ))}
      </ChipStrip>
      {crewIds.length > 1 && (
        <AppText variant="tag" tone="secondary">
          {t('count.technicians', { count: crewIds.length })}
        </AppText>
      )}
    </>
  );
});
