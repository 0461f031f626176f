import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { longColumn } from '@/components/Stack';
import { Card, useCardStyles } from '@/components/Card';
import { Chip, ChipStrip } from '@/components/Chips';
import { TotalFigures } from '@/components/TotalFigures';
import { formatRate } from '@/domain/formats';
import type { Suggestions } from '@/domain/suggestions';
import { isEmptyEntry } from '@/domain/timeEntry';
import { findTimeHints } from '@/domain/timeHints';
import { sumEntries } from '@/domain/totals';
import { useTranslate } from '@/hooks/useTranslate';
import { loadNeighbours } from '@/stores/history';
import { addTimeEntry, copyTimesToCrew, missingCrewEntries } from '@/stores/rowEdits';
import { setupOf, useSession } from '@/stores/session';

import { TimeRow } from './TimeRow';
import { useReportId, useReportSelector } from './editorState';

export function TimeCard({ suggestions }: { suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const { divided } = useCardStyles();
  const { technicians } = useSession(setupOf);
  const { id, date, entries, crewIds, crewWaits } = useReportSelector((report) => ({
    id: report.id,
    date: report.date,
    entries: report.timeEntries,
    crewIds: report.technicianIds,
    crewWaits: missingCrewEntries(report).length > 0,
  }));
  const crew = useMemo(
    () => technicians.filter((person) => crewIds.includes(person.id)),
    [technicians, crewIds],
  );
  const neighbours = useQuery({
    queryKey: ['neighbours', id, date],
    queryFn: () => loadNeighbours(id, date),
    gcTime: 0,
  }).data;
  const hints = findTimeHints(date, entries, neighbours ?? []);
  const offered = suggestions.spans.filter((span) =>
    entries.every((entry) => isEmptyEntry(entry) || entry.start !== span.start),
  );
  return (
    <Card style={longColumn} icon="time-outline" title={t('block.time')}>
      {entries.map((entry) => (
        <TimeRow key={entry.id} entry={entry} crew={crew} {...hints.get(entry.id)} />
      ))}
      <ChipStrip>
        {offered.map((span) => {
          const label = [
            `${span.start}–${span.end}`,
            span.breakMin && `${t('field.break')} ${span.breakMin}`,
            span.rate !== 100 && formatRate(span.rate),
          ]
            .filter(Boolean)
            .join(' · ');
          return (
            <Chip
              key={label}
              testID="span-suggestion"
              label={label}
              onPress={() => addTimeEntry(reportId, span)}
            />
          );
        })}
      </ChipStrip>
      {crewWaits && (
        <ActionButton
          kind="tinted"
          testID="same-times"
          icon="people-outline"
          label={t('editor.sameTimes')}
          onPress={() => copyTimesToCrew(reportId)}
        />
      )}
      <ActionButton
        kind="tinted"
        testID="add-time"
        icon="add"
        label={t('editor.addTime')}
        onPress={() => addTimeEntry(reportId)}
      />
      <View style={divided}>
        <TotalFigures totals={sumEntries(entries)} />
      </View>
    </Card>
  );
}
