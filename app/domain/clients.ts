import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { clientKey } from './clientKey';
import { isBlank, oneLine } from './formats';
import { entriesOf } from './month';
import { groupByName } from './namedGroups';
import { findValidationIssue, isSigned } from './report';
import type { Report, ReportContext } from './schemas';
import { sumEntries, type Totals } from './totals';

export interface ClientSummary {
  key: string;
  name: string;
  companyId: string;
  reports: Report[];
  totals: Totals;
  unbilled: number;
}

export const hasClient = (report: Report) => !isBlank(report.clientName);

/** Whether the report could be printed on its own. */
export const isComplete = (report: Report, { template }: ReportContext) =>
  isSigned(report) || !findValidationIssue(report, template.layout?.hidden);

/** The most hours first. Each company bills for itself, so a client of two companies is listed twice. */
export function summariseClients(reports: Report[]): ClientSummary[] {
  const clients = Object.entries(groupBy(reports.filter(hasClient), 'companyId')).flatMap(
    ([companyId, own]) =>
      groupByName(own, (report) => report.clientName).map(({ name, items }) => ({
        key: clientKey(name),
        name,
        companyId,
        reports: items,
        totals: sumEntries(entriesOf(items)),
        unbilled: items.filter((report) => !report.billedAt).length,
      })),
  );
  return orderBy(clients, ['totals.minutes', 'key'], ['desc', 'asc']);
}

/** The site's address on one line. */
export const siteLine = (report: Pick<Report, 'siteAddress'>) =>
  report.siteAddress
    .split('\n')
    .map((line) => oneLine(line).replace(/ ?,$/, ''))
    .filter(Boolean)
    .join(', ');

export const groupBySite = (reports: Report[]) => groupByName(reports, siteLine);

/** What someone about to bill the report should know. A daily timesheet needs no signature. */
export function shortcomingOf(report: Report, context: ReportContext) {
  if (!isComplete(report, context)) return 'month.incompleteShort';
  return report.type === 'site' && !isSigned(report) ? 'status.unsigned' : undefined;
}
