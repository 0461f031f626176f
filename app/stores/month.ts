import { isAllowed, otherMonthCount } from '@/domain/limits';
import { summariseMonth, type MonthChoice, type MonthSheet } from '@/domain/month';
import { RuleError } from '@/domain/ruleError';
import { loadLogo } from '@/services/logos';
import { monthDocument } from '@/services/pdf/monthDocument';

import { loadCollection } from './collections';
import { ensureDraftsSaved } from './draft';
import { loadVisibility } from './history';
import { createViewStore, currentSetup, isPro, refreshToday, repository, useSession } from './session';
import { withinLimit } from './upgrade';

/** The subject of the toasts whose Undo ends when Monthly is left. */
export const MONTH_CHANGE = 'monthChange';

/** Without a month, Monthly follows the calendar. */
export const useMonthChoice = createViewStore<Partial<MonthChoice>>({});

export const useMonthView = createViewStore<{ view: 'days' | 'clients' }>({ view: 'days' });

export function chooseMonth(month: string): void {
  const count = otherMonthCount(month, refreshToday());
  withinLimit('otherMonths', count, () => useMonthChoice.setState({ month: count > 0 ? month : undefined }));
}

export function assertMonthOpen(month: string): void {
  if (!isAllowed('otherMonths', isPro(), otherMonthCount(month, refreshToday())))
    throw new RuleError('monthLocked');
}

export const setMonthFilter = (filter: Omit<MonthChoice, 'month'>) => useMonthChoice.setState(filter);

export async function loadMonth(choice: MonthChoice): Promise<MonthSheet> {
  const reportRepository = repository().reports;
  const reports = await reportRepository.inMonth(choice.month);
  const isVisible = await loadVisibility();
  const absences = await loadCollection('absences');
  const { companies, technicians } = currentSetup();
  // The chosen company may have been deleted since.
  const companyId = companies.find(({ id }) => id === choice.companyId)?.id;
  return summariseMonth(
    { ...choice, companyId },
    {
      reports,
      isVisible,
      unreadable: reportRepository.damage(choice.month)?.reports ?? 0,
      technicians,
      absences,
      today: useSession.getState().today,
    },
  );
}

export async function loadMonthDocument(choice: MonthChoice) {
  assertMonthOpen(choice.month);
  await ensureDraftsSaved();
  const setup = currentSetup();
  const logos = await Promise.all(
    setup.companies.map(async ({ id, logoUri }) => [id, await loadLogo(logoUri)] as const),
  );
  return monthDocument(await loadMonth(choice), setup, new Map(logos));
}
