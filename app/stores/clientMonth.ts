import sortBy from 'lodash/sortBy';

import { clientKey } from '@/domain/clientKey';
import type { MissingReports } from '@/domain/clientSums';
import { narrowReports, type MonthChoice } from '@/domain/month';
import { usualSpelling } from '@/domain/namedGroups';
import { sortKey } from '@/domain/reportOrder';
import type { Report } from '@/domain/schemas';
import { contextOf } from '@/domain/signing';

import { loadVisibility } from './history';
import { assertMonthOpen } from './month';
import { currentSetup, isPro, repository } from './session';

export interface ClientChoice {
  choice: MonthChoice;
  clientKey: string;
}

export interface ClientMonth {
  name: string;
  /** By day. A bill covers whole reports, so they keep the hours of those whom the choice leaves out. */
  reports: Report[];
  missing: MissingReports;
}

export const contextFor = (report: Report) => contextOf(report, currentSetup(), isPro());

export async function loadClientMonth({ choice, clientKey: key }: ClientChoice): Promise<ClientMonth> {
  assertMonthOpen(choice.month);
  const stored = repository().reports;
  const all = (await stored.inMonth(choice.month)).filter(
    (report) => clientKey(report.clientName) === key && narrowReports([report], choice).length > 0,
  );
  const isVisible = await loadVisibility();
  const reports = sortBy(all.filter(isVisible), sortKey);
  return {
    name: usualSpelling(reports.map((report) => report.clientName)),
    reports,
    missing: { hidden: all.length - reports.length, unreadable: stored.damage(choice.month)?.reports ?? 0 },
  };
}
