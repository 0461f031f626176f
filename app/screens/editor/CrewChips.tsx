import sortBy from 'lodash/sortBy';
import { memo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Chip, ChipStrip } from '@/components/Chips';
import { useTranslate } from '@/hooks/useTranslate';
import { toggleTechnician } from '@/stores/crewEdits';

import { useReportId, useReportSelector, useTechnicians } from './editorState';

/** Shows nothing to someone who works alone. */
export const CrewChips = memo(function CrewChips() {
  const t = useTranslate();
  const reportId = useReportId();
  const technicians = useTechnicians();
  const crewIds = useReportSelector((report) => report.technicianIds);
  // The crew comes first, but no chip moves while the report is open.
  const [firstIds] = useState(crewIds);
  const people = technicians.filter(({ id, active }) => active || crewIds.includes(id));
  if (people.length < 2) return null;
  return (
    <>
      <ChipStrip>
        {sortBy(people, ({ id }) => !firstIds.includes(id)).map(({ id, name }) => (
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
