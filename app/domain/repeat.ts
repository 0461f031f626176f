import { blankReport, withoutEmptyRows } from './report';
import type { Report } from './schemas';

interface Occasion {
  date: string;
  now: Date;
  /** Not empty. */
  activeIds: string[];
  newId: () => string;
}

/** A new draft like `source`, without its number, signature or ticks, and without people who have left. */
export function repeatedReport(source: Report, { date, now, activeIds, newId }: Occasion): Report {
  const { companyId, type, clientName, siteAddress, notes, language, timeEntries, materials } =
    withoutEmptyRows(source);
  const remaining = source.technicianIds.filter((id) => activeIds.includes(id));
  const standIn = remaining.length === 0 ? activeIds[0] : undefined;
  const entries = timeEntries.flatMap((entry) => {
    if (remaining.includes(entry.technicianId)) return [entry];
    return standIn && entry.technicianId === source.technicianIds[0]
      ? [{ ...entry, technicianId: standIn }]
      : [];
  });
  return {
    ...blankReport(
      { id: newId(), companyId, type, date, technicianIds: standIn ? [standIn] : remaining },
      now,
    ),
    clientName,
    siteAddress,
    notes,
    language,
    timeEntries: entries.map((entry) => ({ ...entry, id: newId() })),
    materials: materials.map((line) => ({ ...line, id: newId() })),
  };
}
