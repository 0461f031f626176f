import isEqual from 'lodash/isEqual';
import { memo } from 'react';

import { ListRow } from '@/components/ListRow';
import { formatDuration, formatRate } from '@/domain/formats';
import type { TimeEntry } from '@/domain/schemas';
import { normalizeTimes, spanOf, TIME_FIELDS } from '@/domain/timeEntry';
import type { TimeHints } from '@/domain/timeHints';
import { useTranslate } from '@/hooks/useTranslate';
import { openRow, updateTimeEntries } from '@/stores/rowEdits';

import { MessageOffers, MessageTexts } from './RowMessages';
import { useReportId } from './editorState';
import { formatRange, timeMessages } from './timeMessages';

interface TimeRowProps {
  entry: TimeEntry;
  hints?: TimeHints;
  /** Where the report has several. */
  person?: string;
}

/** A closed entry. */
export const TimeRow = memo(function TimeRow({ entry, hints, person }: TimeRowProps) {
  const t = useTranslate();
  const reportId = useReportId();
  const span = spanOf(entry);
  const times = normalizeTimes(entry);
  const change = (patch: Partial<TimeEntry>) => updateTimeEntries(reportId, [entry.id], patch);
  const messages = timeMessages(
    { t, reportId, entry, change },
    hints?.running ? ['breakMin'] : TIME_FIELDS,
    hints,
  );
  const detail = [
    person,
    times.breakMin && t('rows.break', { minutes: times.breakMin }).replace(/ /g, '\u00a0'),
  ];
  return (
    <>
      <ListRow
        testID="time-row"
        dense={!!person}
        title={formatRange(times) + (hints?.nextDay ? '\u00a0+1' : '')}
        detail={detail.filter(Boolean).join(' · ')}
        tag={entry.rate > 100 && { label: formatRate(entry.rate) }}
        figure={hints?.running ? t('rows.running') : span && formatDuration(span.minutes)}
        figureTone={span ? 'text' : 'primary'}
        onPress={() => openRow(reportId, entry.id)}
      >
        <MessageTexts messages={messages} />
      </ListRow>
      <MessageOffers underLine messages={messages} />
    </>
  );
}, isEqual);
