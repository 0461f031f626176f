import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import maxBy from 'lodash/maxBy';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';

import { overlaps, placeEntries } from './night';
import type { Report, TimeEntry } from './schemas';
import { isEmptyEntry, normalizeTimes, timesOf } from './timeEntry';

type Crew = Pick<Report, 'technicianIds' | 'timeEntries'>;

/** Nobody while the report has no hours at all. */
export function peopleWithoutHours({ technicianIds, timeEntries }: Crew): string[] {
  const working = new Set(
    timeEntries.filter((entry) => !isEmptyEntry(entry)).map((entry) => entry.technicianId),
  );
  return working.size > 0 ? technicianIds.filter((id) => !working.has(id)) : [];
}

/**
 * What "Same times for the others" adds: one person's blocks, for everyone who is free at that time. That person
 * is `preferredId`, or else whoever has the most rows. People without any hours are served first and alone,
 * so that a latecomer on the report does not fill the afternoon of someone who left at noon.
 */
export function missingCrewEntries(crew: Crew, preferredId?: string): TimeEntry[] {
  if (crew.technicianIds.length < 2) return [];
  const blocks = groupBy(placeEntries(crew.timeEntries), ({ entry }) => entry.technicianId);
  const blocksOf = (id = '') => blocks[id] ?? [];
  const idle = peopleWithoutHours(crew);
  const takers = idle.length > 0 ? idle : crew.technicianIds;

  const copiesFrom = (giver?: string) =>
    blocksOf(giver).flatMap((block) =>
      takers
        .filter((id) => id !== giver && !blocksOf(id).some((own) => overlaps(own, block)))
        .map((technicianId) => ({ ...block.entry, ...normalizeTimes(block.entry), technicianId })),
    );
  const givers = uniq([preferredId, maxBy(crew.technicianIds, (id) => blocksOf(id).length)]);
  return givers.map(copiesFrom).find((copies) => copies.length > 0) ?? [];
}

/** What changed from `before` to `after`, and the other people's rows that began and ended with it and lack that. */
export function sharedChange(entries: TimeEntry[], before: TimeEntry, after: TimeEntry) {
  const old = timesOf(before);
  const patch: Partial<TimeEntry> = pickBy(
    timesOf(after),
    (value, field) => !isMatch(old, { [field]: value }),
  );
  const followers = entries.filter((entry) => {
    if (entry.technicianId === after.technicianId) return false;
    const times = timesOf(entry);
    return times.start === old.start && times.end === old.end && !isMatch(times, patch);
  });
  return { patch, followers };
}
