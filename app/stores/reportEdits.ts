import isMatch from 'lodash/isMatch';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isBlank } from '@/domain/formats';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';
import { enabledSlots, tickedSlotIds } from '@/domain/slots';
import { findClient, type Suggestions } from '@/domain/suggestions';

import { getReport, editReport } from './draft';
import { askToDiscard } from './feedback';
import { currentSetup, currentTranslator } from './session';
import { withinLimit } from './upgrade';

type Details = Pick<
  Report,
  'type' | 'date' | 'companyId' | 'clientName' | 'siteAddress' | 'notes' | 'language'
>;

export function setDetails(reportId: string, details: Partial<Details>): void {
  if (!isMatch(getReport(reportId), details)) editReport(reportId, () => details);
}

/** Brings the client's last site and language along, but never replaces a typed address. */
export function chooseClient(reportId: string, suggestions: Suggestions, clientName: string): void {
  const client = findClient(suggestions, clientName);
  editReport(reportId, ({ siteAddress, language }) => ({
    clientName,
    siteAddress: isBlank(siteAddress) ? (client?.sites[0]?.name ?? '') : siteAddress,
    language: language ?? client?.language,
  }));
}

export function appendToNotes(reportId: string, text: string): void {
  editReport(reportId, ({ notes }) => {
    const longer = `${notes}${notes === '' || /\s$/.test(notes) ? '' : ' '}${text}`;
    if (longer.length > INPUT_LIMITS.notes) throw new RuleError('notesFull');
    return { notes: longer };
  });
}

export function toggleTask(reportId: string, slotId: string): void {
  const others = (report: Report) => report.checks.filter((check) => check.slotId !== slotId);
  if (tickedSlotIds(getReport(reportId).checks).includes(slotId)) {
    return editReport(reportId, (report) => ({ checks: others(report) }));
  }
  const position = enabledSlots(currentSetup().slots).findIndex(({ id }) => id === slotId) + 1;
  if (position === 0) return;
  withinLimit('tasks', position, () =>
    editReport(reportId, (report) => ({ checks: [...others(report), { slotId, checked: true }] })),
  );
}

/** Adds a person, or takes one off along with their hours. The last one stays. */
export async function toggleTechnician(reportId: string, id: string): Promise<void> {
  const { technicianIds, timeEntries } = getReport(reportId);
  if (!technicianIds.includes(id)) {
    return withinLimit('technicians', technicianIds.length + 1, () =>
      editReport(reportId, (report) => ({ technicianIds: [...report.technicianIds, id] })),
    );
  }
  if (technicianIds.length === 1) return;
  const t = currentTranslator();
  const hasHours = timeEntries.some((entry) => entry.technicianId === id);
  if (hasHours && !(await askToDiscard(t, 'discard.hours'))) return;
  editReport(reportId, (report) => ({
    technicianIds: report.technicianIds.filter((other) => other !== id),
    timeEntries: report.timeEntries.filter((entry) => entry.technicianId !== id),
  }));
}
