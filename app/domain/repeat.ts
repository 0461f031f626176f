import uniq from 'lodash/uniq';

import { CLIENT_FIELDS } from './enums';
import { blankReport, withoutEmptyRows } from './report';
import type { Report } from './schemas';
import { isOpenEnded } from './timeEntry';

interface RepeatOptions {
  date: string;
  now: Date;
  /** Not empty. */
  activeIds: string[];
  newId: () => string;
}

export interface Repetition {
  copy: Report;
  /** Where nobody of the old crew is active any more. */
  handOver?: { from: string; to: string };
  /** The inactive people whose hours are not in the copy. */
  leftOutIds: string[];
}

/** A new draft with the client, hours and material of `source`, and nothing that belonged to that day alone. */
export function repeatReport(source: Report, { date, now, activeIds, newId }: RepeatOptions): Repetition {
  const { companyId, type, clientName, siteAddress, clientEmail, language } = source;
  const { timeEntries: rows, materials } = withoutEmptyRows(source);
  // A start without an end would be a second running job.
  const timeEntries = rows.filter((entry) => !isOpenEnded(entry));
  const remaining = source.technicianIds.filter((id) => activeIds.includes(id));
  const from = timeEntries[0]?.technicianId;
  const [to] = activeIds;
  const handOver = remaining.length === 0 && from && to ? { from, to } : undefined;
  const technicianIds = remaining.length > 0 ? remaining : activeIds.slice(0, 1);
  const entries = timeEntries.map((entry) => ({
    ...entry,
    id: newId(),
    technicianId: entry.technicianId === handOver?.from ? handOver.to : entry.technicianId,
  }));
  return {
    copy: {
      ...blankReport({ id: newId(), companyId, type, date, technicianIds }, now),
      clientName,
      siteAddress,
      clientEmail,
      language,
      autoFilled: clientName.trim() ? CLIENT_FIELDS.filter((field) => source[field]) : undefined,
      timeEntries: entries.filter((entry) => technicianIds.includes(entry.technicianId)),
      materials: materials.map((line) => ({ ...line, id: newId() })),
    },
    handOver,
    leftOutIds: uniq(entries.map((entry) => entry.technicianId)).filter((id) => !technicianIds.includes(id)),
  };
}
