import groupBy from 'lodash/groupBy';

import { dayOf, isClockChangeDay, shiftDay } from './calendar';
import { formatClock } from './formats';
import { overlaps, placeEntries, type Interval } from './night';
import { MINUTES_PER_DAY } from './parsing';
import { findRunningJob, minuteOfDay } from './runningJob';
import type { Report, TimeEntry } from './schemas';
import { endsNextDay, LONG_SPAN, spanOf, type Span } from './timeEntry';

const HOUR = 60;
const NOON = 12 * HOUR;
const DAWN = 5 * HOUR;
const CLOCK_CHANGE = 2 * HOUR;
/** Up to this many minutes, a break was probably meant in hours. */
const TINY_BREAK = 3;

type Dated = Pick<Report, 'date' | 'timeEntries'>;
type Range = Pick<TimeEntry, 'start' | 'end'>;

export interface TimeHints {
  /** It ends, or lies whole, after the midnight that ends the report's date. */
  nextDay?: boolean;
  running?: boolean;
  /** Over 12 hours, with the times that may have been meant. */
  long?: Range[];
  /** The minutes that may have been meant. */
  tinyBreak?: number;
  /** The row lies in today's future, and probably belongs to this day. */
  yesterday?: string;
  clockChange?: true;
  /** Another row of this report, or another report. */
  overlap?: 'here' | Report;
}

/** The days whose entries can overlap one of `day`. */
export const surroundingDays = (day: string) => [shiftDay(day, -1), day, shiftDay(day, 1)];

/** By entry id. Each person's rows are swept once in order, against the one that reaches furthest so far. */
function findOverlaps({ date, timeEntries }: Dated, otherReports: Report[]) {
  const days = surroundingDays(date);
  const blocks: (Interval & { entry: TimeEntry; report?: Report })[] = [
    ...placeEntries(timeEntries),
    ...otherReports
      .filter((report) => days.includes(report.date))
      .flatMap((report) =>
        placeEntries(report.timeEntries, days.indexOf(report.date) - 1).map((block) => ({
          ...block,
          report,
        })),
      ),
  ].filter(({ entry }) => spanOf(entry));

  const found = new Map<string, TimeHints['overlap']>();
  function note(block: (typeof blocks)[number], rival: typeof block) {
    if (!block.report) found.set(block.entry.id, rival.report ?? found.get(block.entry.id) ?? 'here');
  }
  for (const ofPerson of Object.values(groupBy(blocks, ({ entry }) => entry.technicianId))) {
    ofPerson
      .sort((one, other) => one.from - other.from)
      .reduce((furthest, block) => {
        if (overlaps(furthest, block)) {
          note(block, furthest);
          note(furthest, block);
        }
        return block.to > furthest.to ? block : furthest;
      });
  }
  return found;
}

/** For a long row over midnight: start and end swapped, or an afternoon hour typed as on a watch. */
function likelyRanges({ from, to }: Span): Range[] {
  const end = to - MINUTES_PER_DAY;
  const ranges: Range[] = [];
  if (end > DAWN) ranges.push({ start: formatClock(end), end: formatClock(from) });
  if (end > 0 && end < NOON) ranges.push({ start: formatClock(from), end: formatClock(end + NOON) });
  return ranges;
}

/** People write up a night after it, while an ordinary day may well be filled in ahead. */
const looksLikeYesterday = ({ from, to }: Interval, minute: number) =>
  from > minute + HOUR && (to >= MINUTES_PER_DAY || minute < DAWN || from > minute + LONG_SPAN);

/** Hints by entry id. They never stop an entry from counting. */
export function findTimeHints(report: Dated, otherReports: Report[], now: Date): Map<string, TimeHints> {
  const blocks = placeEntries(report.timeEntries);
  const overlapping = findOverlaps(report, otherReports);
  const running = new Set(findRunningJob(report, now)?.entries);
  const early =
    report.date === dayOf(now) && blocks.find((block) => looksLikeYesterday(block, minuteOfDay(now)));
  const changeDay = [report.date, shiftDay(report.date, 1)].findIndex(isClockChangeDay);
  const change = changeDay * MINUTES_PER_DAY + CLOCK_CHANGE;

  return new Map(
    blocks.map((block) => {
      const { entry } = block;
      const span = spanOf(entry);
      const hints: TimeHints = {
        nextDay: block.from >= MINUTES_PER_DAY || endsNextDay(entry),
        running: running.has(entry),
        overlap: overlapping.get(entry.id),
      };
      if (block === early) hints.yesterday = shiftDay(report.date, -1);
      if (!span) return [entry.id, hints];
      const length = span.to - span.from;
      if (length > LONG_SPAN) hints.long = likelyRanges(span);
      if (span.breakMin > 0 && span.breakMin <= TINY_BREAK && span.breakMin * HOUR < length) {
        hints.tinyBreak = span.breakMin * HOUR;
      }
      if (changeDay >= 0 && overlaps(block, { from: change, to: change + HOUR })) hints.clockChange = true;
      return [entry.id, hints];
    }),
  );
}
