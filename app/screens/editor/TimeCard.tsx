import { useQuery } from '@tanstack/react-query';
import { memo, useEffect, useMemo } from 'react';

import { Card, CardSection, Notice } from '@/components/Card';
import { AddRow } from '@/components/Rows';
import { longColumn } from '@/components/Stack';
import { TotalLine } from '@/components/TotalFigures';
import { missingCrewEntries, peopleWithoutHours } from '@/domain/crewTimes';
import type { TimeEntry } from '@/domain/schemas';
import type { Suggestions } from '@/domain/suggestions';
import { isUnfinishedEntry } from '@/domain/timeEntry';
import { findTimeHints } from '@/domain/timeHints';
import { sumEntries } from '@/domain/totals';
import { useTranslate } from '@/hooks/useTranslate';
import { neighboursQuery } from '@/stores/history';
import { addTimeEntry, copyTimesToCrew } from '@/stores/rowEdits';

import { RowList, wantsSuggestions } from './RowList';
import { TimeForm } from './TimeForm';
import { TimeRow } from './TimeRow';
import { TimeSuggestions } from './TimeSuggestions';
import { useDraftSelector, useReportId, useTechnicians } from './editorState';
import { useTypingPause } from './useTypingPause';

const LiveTotal = memo(function LiveTotal({ entries }: { entries: TimeEntry[] }) {
  return <TotalLine totals={sumEntries(entries)} />;
});

export function TimeCard({ suggestions }: { suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const technicians = useTechnicians();
  const { date, entries, technicianIds, openId } = useDraftSelector(({ report, activeRowId }) => ({
    date: report.date,
    entries: report.timeEntries,
    technicianIds: report.technicianIds,
    openId: activeRowId,
  }));
  const { data: neighbours } = useQuery(neighboursQuery(reportId, date));

  const [settled, typing] = useTypingPause(entries);
  const { finish } = typing;
  // A field that goes with its row reports no blur.
  useEffect(() => finish, [finish, openId, entries.length]);

  const hints = useMemo(
    () => findTimeHints({ date, timeEntries: settled }, neighbours ?? [], new Date()),
    [date, settled, neighbours],
  );
  const crew = technicians.filter(({ id }) => technicianIds.includes(id));
  const nameOf = (technicianId: string) => crew.find(({ id }) => id === technicianId)?.name;
  const openPersonId = entries.find(({ id }) => id === openId)?.technicianId;
  const { idle, canCopy } = useMemo(() => {
    const hours = { technicianIds, timeEntries: settled };
    return { idle: peopleWithoutHours(hours), canCopy: missingCrewEntries(hours, openPersonId).length > 0 };
  }, [technicianIds, settled, openPersonId]);

  return (
    <Card flush style={longColumn} icon="time-outline" title={t('block.time')}>
      <RowList
        kind="time"
        rows={entries}
        isUnfinished={isUnfinishedEntry}
        renderRow={(entry, open) =>
          open ? (
            <TimeForm
              key={entry.id}
              entry={entry}
              hints={hints.get(entry.id)}
              settledEntries={settled}
              typing={typing}
              crew={crew}
            />
          ) : (
            <TimeRow
              key={entry.id}
              entry={entry}
              hints={hints.get(entry.id)}
              person={crew.length > 1 ? nameOf(entry.technicianId) : undefined}
            />
          )
        }
      />
      {idle.length > 0 && (
        <CardSection>
          <Notice testID="crew-hint" text={t('hint.noHours', { names: idle.map(nameOf).join(', ') })} />
        </CardSection>
      )}
      {canCopy && (
        <AddRow
          testID="same-times"
          icon="people"
          label={t('editor.sameTimes')}
          onPress={() => copyTimesToCrew(reportId)}
        />
      )}
      <AddRow testID="add-time" label={t('editor.addTime')} onPress={() => addTimeEntry(reportId)} />
      {wantsSuggestions(entries, openId) && (
        <TimeSuggestions
          spans={suggestions.spans}
          entries={settled}
          technicianId={openPersonId ?? entries.at(-1)?.technicianId}
        />
      )}
      <LiveTotal entries={entries} />
    </Card>
  );
}
