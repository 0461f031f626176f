import { isClockChangeDay, shiftDay } from './calendar';
import { MINUTES_PER_DAY } from './parsing';
import type { Report, TimeEntry } from './schemas';
import { spanOf, type Span } from './timeEntry';

const LONG_SPAN = 12 * 60;
const CLOCK_CHANGE_HOUR = { from: 2 * 60, to: 3 * 60 };

export interface TimeHints {
  long?: true;
  clockChange?: true;
  /** Another row of this report, or the number of another report. */
  overlap?: 'here' | number;
}

type Interval = Pick<Span, 'from' | 'to'>;

const overlaps = (span: Interval, other: Interval, dayOffset = 0) =>
  span.from < other.to + dayOffset * MINUTES_PER_DAY && other.from + dayOffset * MINUTES_PER_DAY < span.to;

/** The days whose entries can overlap one of `day`. */
export const surroundingDays = (day: string) => [shiftDay(day, -1), day, shiftDay(day, 1)];

const timed = (entries: TimeEntry[]) =>
  entries.flatMap((entry) => {
    const span = spanOf(entry);
    return span ? [{ id: entry.id, technicianId: entry.technicianId, span }] : [];
  });

/** Hints by entry id. They never stop an entry from counting. */
export function findTimeHints(
  day: string,
  entries: TimeEntry[],
  otherReports: Report[],
): Map<string, TimeHints> {
  const days = surroundingDays(day);
  const own = timed(entries);
  const rivals = [
    ...own.map((entry) => ({ ...entry, dayOffset: 0, source: 'here' as const })),
    ...otherReports
      .filter((report) => days.includes(report.date))
      .flatMap((report) =>
        timed(report.timeEntries).map((entry) => ({
          ...entry,
          id: undefined,
          dayOffset: days.indexOf(report.date) - 1,
          source: report.number,
        })),
      ),
  ];
  const changeOffset = days.findIndex(isClockChangeDay) - 1;

  return new Map(
    own.map(({ id, technicianId, span }) => {
      const rival = rivals.find(
        (other) =>
          other.id !== id &&
          other.technicianId === technicianId &&
          overlaps(span, other.span, other.dayOffset),
      );
      const hints: TimeHints = { overlap: rival?.source };
      if (span.to - span.from > LONG_SPAN) hints.long = true;
      if (changeOffset >= 0 && overlaps(span, CLOCK_CHANGE_HOUR, changeOffset)) hints.clockChange = true;
      return [id, hints];
    }),
  );
}
