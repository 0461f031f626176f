import { shiftMonth } from '@/domain/calendar';
import { isAllowed } from '@/domain/limits';
import { isEmptyDay, sheetDays, type MonthChoice, type MonthSheet } from '@/domain/month';
import { shortDayTitle } from '@/domain/monthLabels';
import { repeatReport } from '@/domain/repeat';
import { RuleError } from '@/domain/ruleError';
import { repeatableTimesheets, timesheetsToRepeat } from '@/domain/sameDay';
import type { Report } from '@/domain/schemas';
import { activeTechnicians } from '@/domain/setup';
import { newId } from '@/platform/ids';
import { recordError } from '@/services/errorLog';

import { deleteReport, loadReport } from './draft';
import { showToast } from './feedback';
import { freeHistory } from './history';
import { loadMonth, MONTH_CHANGE } from './month';
import { invalidateStored } from './queryClient';
import { startReport } from './reportLifecycle';
import { currentSetup, currentTranslator, isPro, repository } from './session';
import { withinLimit } from './upgrade';

// The two ways to fill an empty day of the month.

const activeIds = () => activeTechnicians(currentSetup()).map(({ id }) => id);

/** Opens a daily timesheet for the chosen company and person, and resolves to its id. */
export function startTimesheet({ companyId, technicianId }: MonthChoice, date: string): Promise<string> {
  if (technicianId && !activeIds().includes(technicianId)) throw new RuleError('noTechnician');
  return startReport({ type: 'day', date, companyId, technicianId });
}

/** The month before counts too, for the first days of this one. Hidden reports are never copied. */
export async function loadRepeatable(sheet: MonthSheet): Promise<Report[]> {
  const reports = (await freeHistory()) ?? [
    ...(await repository().reports.inMonth(shiftMonth(sheet.month, -1))),
    ...sheet.reports,
  ];
  return repeatableTimesheets(reports, sheet, activeIds());
}

async function takeBack(copies: Report[]): Promise<void> {
  for (const copy of copies) {
    const { updatedAt, status } = await loadReport(copy.id);
    if (updatedAt !== copy.updatedAt || status !== copy.status) throw new RuleError('changedSince');
  }
  // Only the number given last can be given back.
  for (const { id } of [...copies].reverse()) await deleteReport(id, { releaseNumber: true });
}

/** All or none, since half a day would pass for a whole one. */
async function storeCopies(copies: Report[]): Promise<void> {
  const stored: Report[] = [];
  try {
    for (const copy of copies) stored.push(await repository().reports.create(copy));
  } catch (error) {
    await takeBack(stored).catch(recordError);
    throw error;
  } finally {
    invalidateStored();
  }
}

/** "Same as Tuesday": fills an empty day with the clients and hours of the last daily timesheet. */
export async function fillLikeLastDay(choice: MonthChoice, date: string): Promise<void> {
  const sheet = await loadMonth(choice);
  // A second tap can come before the screen shows the first.
  if (!sheetDays(sheet).some((entry) => entry.day === date && isEmptyDay(entry))) return;
  const options = { date, now: new Date(), activeIds: activeIds(), newId };
  const copies = timesheetsToRepeat(await loadRepeatable(sheet), date).map((source) => ({
    ...repeatReport(source, options).copy,
    materials: [],
  }));
  if (copies.length === 0) throw new RuleError('notFound');

  const largestCrew = Math.max(...copies.map(({ technicianIds }) => technicianIds.length));
  await withinLimit('technicians', largestCrew, async () => {
    await storeCopies(copies);
    const t = currentTranslator();
    const filled = t('month.filled', { day: shortDayTitle(date, t) });
    const hidesOne = !isAllowed('history', isPro(), repository().reports.count);
    showToast({
      message: hidesOne ? `${filled} ${t('month.filledHides')}` : filled,
      tone: 'success',
      subject: MONTH_CHANGE,
      undo: () => takeBack(copies),
    });
  });
}
