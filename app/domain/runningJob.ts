import { dayOf, shiftDay } from './calendar';
import { formatClock } from './formats';
import { placeEntries } from './night';
import { MINUTES_PER_DAY } from './parsing';
import type { Report, TimeEntry } from './schemas';
import { isOpenEnded, startOf } from './timeEntry';

export interface RunningJob {
  entries: TimeEntry[];
  /** The earliest start, as a clock time. */
  since: string;
  sinceYesterday: boolean;
  minutes: number;
}

type Dated = Pick<Report, 'date' | 'timeEntries'>;

export const minuteOfDay = (moment: Date) => moment.getHours() * 60 + moment.getMinutes();

/** The rows that began within the last 24 hours and have no end, unless their person has begun another since. */
export function findRunningJob({ date, timeEntries }: Dated, now: Date): RunningJob | undefined {
  const age = [dayOf(now), shiftDay(dayOf(now), -1)].indexOf(date);
  if (age < 0) return undefined;
  const minute = minuteOfDay(now);
  const begun = placeEntries(timeEntries, -age).filter(({ from }) => from <= minute);
  const running = begun.filter(
    ({ entry, from }) =>
      isOpenEnded(entry) &&
      minute - from < MINUTES_PER_DAY &&
      !begun.some((later) => later.from > from && later.entry.technicianId === entry.technicianId),
  );
  if (running.length === 0) return undefined;
  const first = Math.min(...running.map(({ from }) => from));
  return {
    entries: running.map(({ entry }) => entry),
    since: formatClock((first + MINUTES_PER_DAY) % MINUTES_PER_DAY),
    sinceYesterday: first < 0,
    minutes: minute - first,
  };
}

/** A row that ends in the minute it began counts that minute, since start equal to end is an error. */
export function endedAt(entry: TimeEntry, now: Date): TimeEntry {
  const minute = minuteOfDay(now);
  return { ...entry, end: formatClock(startOf(entry) === minute ? minute + 1 : minute) };
}
