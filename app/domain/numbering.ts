import { INPUT_LIMITS } from '@/constants/inputLimits';

import { formatNumber } from './formats';
import { RuleError } from './ruleError';
import type { Company, Report } from './schemas';

/** The number of a report that has not been stored yet. */
export const UNNUMBERED = 0;

/** The next report number by company id. Deleting and importing never lower one, so no number is given twice. */
export type Counters = Record<string, number>;

export const nextNumber = (counters: Counters, companyId: string) => counters[companyId] ?? 1;

/** As it is shown and printed, such as 0042 or MM-1543. */
export const reportNumber = ({ number, numberPrefix = '' }: Pick<Report, 'number' | 'numberPrefix'>) =>
  numberPrefix + formatNumber(number);

/** Whether someone may hold a sheet with this report's number. */
export const wasIssued = (report: Report) => report.status !== 'draft' || report.revision > 1;

export function highestCounters(...sets: Counters[]): Counters {
  const highest: Counters = {};
  for (const [companyId, next] of sets.flatMap((set) => Object.entries(set))) {
    highest[companyId] = Math.max(nextNumber(highest, companyId), next);
  }
  return highest;
}

/** The lowest counters that lie beyond all of these reports. */
export function countersAfter(reports: Pick<Report, 'companyId' | 'number'>[]): Counters {
  const counters: Counters = {};
  for (const { companyId, number } of reports)
    counters[companyId] = Math.max(nextNumber(counters, companyId), number + 1);
  return counters;
}

/** Keeps the number of `stored`. A report that is new, or has moved to another company, takes the next one. */
export function withNumber(
  report: Report,
  stored: Report | undefined,
  counters: Counters,
  companies: Company[],
): Report {
  if (stored?.companyId === report.companyId) {
    return { ...report, number: stored.number, numberPrefix: stored.numberPrefix };
  }
  if (stored && wasIssued(stored)) throw new RuleError('cannotMove');
  const company = companies.find(({ id }) => id === report.companyId);
  if (!company) throw new RuleError('unreadable');
  const number = nextNumber(counters, company.id);
  if (number > INPUT_LIMITS.reportNumber) throw new RuleError('noNumbersLeft');
  return { ...report, number, numberPrefix: company.numberPrefix };
}

/** Takes back the number given last, unless a sheet may bear it. */
export const releaseNumberOf = (report: Report, counters: Counters): Counters =>
  !wasIssued(report) && nextNumber(counters, report.companyId) === report.number + 1
    ? { ...counters, [report.companyId]: report.number }
    : counters;
