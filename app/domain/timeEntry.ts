import { isBlank, formatClock } from './formats';
import { MINUTES_PER_DAY, parseBreak, parseClock } from './parsing';
import type { TimeEntry } from './schemas';

export const TIME_FIELDS = ['start', 'end', 'breakMin'] as const;

/** Above this a row is more likely a slip than a shift. */
export const LONG_SPAN = 12 * 60;

export type TimeField = (typeof TIME_FIELDS)[number];
export type TimeProblem = 'missingStart' | 'missingEnd' | 'badClock' | 'badBreak' | 'sameClock' | 'longBreak';
type TimeProblems = Partial<Record<TimeField, TimeProblem>>;
type TypedTimes = Pick<TimeEntry, TimeField>;

export interface Span {
  /** Minutes from the midnight that begins the report's day; `to` may lie in the next day. */
  from: number;
  to: number;
  breakMin: number;
  minutes: number;
}

/** A row's span, or what is wrong with it. Arithmetic is by the clock, whatever summer time does. */
export function validateEntry(entry: TypedTimes): { span?: Span; problems: TimeProblems } {
  const from = parseClock(entry.start);
  const end = parseClock(entry.end);
  const breakMin = parseBreak(entry.breakMin);
  const problems: TimeProblems = {};
  if (from === undefined || from === MINUTES_PER_DAY) {
    problems.start = isBlank(entry.start) ? 'missingStart' : 'badClock';
  }
  if (end === undefined) problems.end = isBlank(entry.end) ? 'missingEnd' : 'badClock';
  if (breakMin === undefined) problems.breakMin = 'badBreak';
  if (problems.start || from === undefined || end === undefined || breakMin === undefined)
    return { problems };

  if (end === from) return { problems: { end: 'sameClock' } };
  const to = end < from ? end + MINUTES_PER_DAY : end;
  if (breakMin >= to - from) return { problems: { breakMin: 'longBreak' } };
  return { span: { from, to, breakMin, minutes: to - from - breakMin }, problems };
}

// Totals and hints ask for every row at each keystroke, while only one row is new.
const spans = new WeakMap<TypedTimes, Span | undefined>();

export function spanOf(entry: TypedTimes): Span | undefined {
  if (!spans.has(entry)) spans.set(entry, validateEntry(entry).span);
  return spans.get(entry);
}

/** Minutes since midnight, also of a row that has no end yet. */
export const startOf = (entry: TypedTimes) => spanOf(entry)?.from ?? parseClock(entry.start);

/** It holds nothing, or only the start that the app filled in, and is dropped. */
export const isEmptyEntry = (entry: TypedTimes & Pick<TimeEntry, 'prefilled'>) =>
  (!!entry.prefilled || isBlank(entry.start)) && isBlank(entry.end) && parseBreak(entry.breakMin) === 0;

export const isUnfinishedEntry = (entry: TypedTimes) => !isEmptyEntry(entry) && !spanOf(entry);

/** It has a start that the user gave, and no end yet. */
export const isOpenEnded = (entry: TimeEntry) =>
  isBlank(entry.end) && !isEmptyEntry(entry) && !validateEntry(entry).problems.start;

export const endsNextDay = (entry: TypedTimes) =>
  (parseClock(entry.end) ?? Infinity) < (parseClock(entry.start) ?? 0);

function normalizeClock(text: string): string {
  const minutes = parseClock(text);
  return minutes === undefined ? text : formatClock(minutes);
}

/** Readable fields in their standard spelling; the others stay as typed. */
export const normalizeTimes = (entry: TypedTimes): TypedTimes => ({
  start: normalizeClock(entry.start),
  end: normalizeClock(entry.end),
  breakMin: parseBreak(entry.breakMin) ?? entry.breakMin,
});

/** What makes two people's or two days' rows the same. */
export const timesOf = (entry: TimeEntry) => ({ ...normalizeTimes(entry), rate: entry.rate });

/** Where a further entry of this technician starts. */
export function nextStart(entries: TimeEntry[], technicianId: string): string {
  const last = entries.filter((entry) => entry.technicianId === technicianId && !isEmptyEntry(entry)).at(-1);
  const end = last && parseClock(last.end);
  return end === undefined ? '' : formatClock(end % MINUTES_PER_DAY);
}
