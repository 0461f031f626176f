import sortBy from 'lodash/sortBy';

import { MINUTES_PER_DAY } from './parsing';
import type { TimeEntry } from './schemas';
import { isOpenEnded, spanOf, startOf } from './timeEntry';

/**
 * By entry id, how many days after its report's date an entry starts. A row continues the night, and gets 1,
 * when it starts between midnight and the end of an earlier row of the same person that reached that midnight.
 * `entries` are one report's, in the order in which they were entered.
 */
export function dayOffsets(entries: TimeEntry[]): Map<string, 0 | 1> {
  const lastEnds = new Map<string, number>();
  return new Map(
    entries.map((entry) => {
      const lastEnd = lastEnds.get(entry.technicianId) ?? 0;
      const offset = (startOf(entry) ?? Infinity) + MINUTES_PER_DAY <= lastEnd ? 1 : 0;
      const end = (spanOf(entry)?.to ?? 0) + offset * MINUTES_PER_DAY;
      lastEnds.set(entry.technicianId, Math.max(lastEnd, end));
      return [entry.id, offset];
    }),
  );
}

/** One report's entries by their start, with the rest of a night after its evening and unreadable starts last. */
export function inTimeOrder(entries: TimeEntry[]): TimeEntry[] {
  const offsets = dayOffsets(entries);
  return sortBy(
    entries,
    (entry) => (startOf(entry) ?? Infinity) + (offsets.get(entry.id) ?? 0) * MINUTES_PER_DAY,
  );
}

export interface Interval {
  from: number;
  to: number;
}

/** Touching times are no overlap. */
export const overlaps = (one: Interval, other: Interval) => one.from < other.to && other.from < one.to;

/**
 * One report's entries in minutes from the midnight that begins its date, moved by `days`.
 * A row without an end takes up its first minute, and other unfinished rows are left out.
 */
export function placeEntries(entries: TimeEntry[], days = 0): (Interval & { entry: TimeEntry })[] {
  const offsets = dayOffsets(entries);
  return entries.flatMap((entry) => {
    const span = spanOf(entry);
    if (!span && !isOpenEnded(entry)) return [];
    const from = (startOf(entry) ?? 0) + (days + (offsets.get(entry.id) ?? 0)) * MINUTES_PER_DAY;
    return { entry, from, to: from + (span ? span.to - span.from : 1) };
  });
}
