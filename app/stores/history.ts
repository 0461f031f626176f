import { queryOptions } from '@tanstack/react-query';
import uniq from 'lodash/uniq';

import { monthOf } from '@/domain/calendar';
import { limitFor } from '@/domain/limits';
import { newestFirst } from '@/domain/reportOrder';
import { summaryOf } from '@/domain/reportSummary';
import { matchesQuery, type SearchQuery } from '@/domain/search';
import { surroundingDays } from '@/domain/timeHints';

import { loadReport } from './draft';
import { reportIndex } from './searchIndex';
import { isPro, repository } from './session';

/** The reports that the free tier shows; undefined with Pro, which shows all. */
export async function freeHistory() {
  const maxReports = limitFor('history', isPro());
  return maxReports === Infinity ? undefined : repository().reports.lastCreated(maxReports);
}

/** Null for a report that the free tier hides. */
export async function loadIfVisible(id: string) {
  const visible = await freeHistory();
  return !visible || visible.some((report) => report.id === id) ? loadReport(id) : null;
}

/** Resolves to a test for whether the tier shows a report. */
export async function loadVisibility(): Promise<(report: { id: string }) => boolean> {
  const visible = await freeHistory();
  return (report) => visible?.some(({ id }) => id === report.id) ?? true;
}

export function historyOverview() {
  const { reports } = repository();
  const { count } = reports;
  const damage = reports.damage();
  const beyondLimit = count - (damage?.reports ?? 0) - limitFor('history', isPro());
  return {
    count,
    damage,
    /** Undefined until the free history is full. */
    hidden: beyondLimit < 0 ? undefined : beyondLimit,
  };
}

export type HistoryOverview = ReturnType<typeof historyOverview>;

async function listSummaries(count: number, cursor?: string, query?: SearchQuery) {
  const limited = await freeHistory();
  if (limited) {
    return newestFirst(limited)
      .map(summaryOf)
      .filter((report) => (!cursor || report.sortKey < cursor) && (!query || matchesQuery(report, query)))
      .slice(0, count);
  }
  if (query) return reportIndex().search(query, count, cursor);
  return (await repository().reports.listByDate(count, cursor)).reports.map(summaryOf);
}

/** The reports that the tier shows and that match, newest first, from after the `sortKey` given as `cursor`. */
export async function loadHistory(count: number, cursor?: string, query?: SearchQuery) {
  return { reports: await listSummaries(count, cursor, query), ...historyOverview() };
}

/** The other reports whose hours can overlap those of a report on `day`. */
export async function loadNeighbours(openReportId: string, day: string) {
  const days = surroundingDays(day);
  const months = await Promise.all(
    uniq(days.map(monthOf)).map((month) => repository().reports.inMonth(month)),
  );
  return months.flat().filter(({ id, date }) => id !== openReportId && days.includes(date));
}

export const neighboursQuery = (openReportId: string, day: string) =>
  queryOptions({
    queryKey: ['neighbours', openReportId, day],
    queryFn: () => loadNeighbours(openReportId, day),
    gcTime: 0,
  });
