import { memo } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipStrip } from '@/components/Chips';
import { formatRate } from '@/domain/formats';
import { overlaps, placeEntries } from '@/domain/night';
import type { TimeEntry } from '@/domain/schemas';
import type { SpanSuggestion } from '@/domain/suggestions';
import { spanOf } from '@/domain/timeEntry';
import { useTranslate } from '@/hooks/useTranslate';
import { addTimeEntry } from '@/stores/rowEdits';

import { useReportId } from './editorState';

interface TimeSuggestionsProps {
  spans: SpanSuggestion[];
  entries: TimeEntry[];
  /** Who would get the row. */
  technicianId?: string;
}

/** Times from earlier reports, where this person has none yet. */
export const TimeSuggestions = memo(function TimeSuggestions({
  spans,
  entries,
  technicianId,
}: TimeSuggestionsProps) {
  const t = useTranslate();
  const reportId = useReportId();
  const taken = placeEntries(entries.filter((entry) => entry.technicianId === technicianId && spanOf(entry)));
  const offered = spans.filter((suggestion) => {
    const span = spanOf(suggestion);
    return span && !taken.some((block) => overlaps(block, span));
  });
  return (
    <ChipStrip spaced>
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
            onPress={() => {
              Keyboard.dismiss();
              addTimeEntry(reportId, span);
            }}
          />
        );
      })}
    </ChipStrip>
  );
});
