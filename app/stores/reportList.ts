import { monthOf } from '@/domain/calendar';
import { matchReasons, type MatchReason } from '@/domain/matchReasons';
import type { ReportSummary } from '@/domain/reportSummary';
import type { SearchFilters, SearchQuery } from '@/domain/search';

import { loadHistory } from './history';
import { createViewStore, useSession } from './session';

export const useSearch = createViewStore<{ typed: string; filters: SearchFilters }>({
  typed: '',
  filters: {},
});

export const setFilters = (changed: SearchFilters) =>
  useSearch.setState(({ filters }) => ({ filters: { ...filters, ...changed } }));
export const resetSearch = () => useSearch.setState(useSearch.getInitialState());

useSession.subscribe(({ setup }) => {
  const { companyId } = useSearch.getState().filters;
  const companies = setup?.companies ?? [];
  const isOffered = companies.length > 1 && companies.some(({ id }) => id === companyId);
  if (companyId && !isOffered) setFilters({ companyId: undefined });
});

/** More than a screenful, and the whole of the free history. */
export const BATCH_SIZE = 10;

/**
 * A stretch of Home's list between two sort keys, which no change elsewhere shifts.
 * The last has no end yet, and takes the next few reports.
 */
export interface BatchRange {
  after?: string;
  through?: string;
}

export type ListedReport = ReportSummary & { reasons: MatchReason[] };

async function loadRange({ after, through }: BatchRange, query?: SearchQuery) {
  for (let count = BATCH_SIZE + 1; ; count *= 2) {
    const { reports: found, ...overview } = await loadHistory(count, after, query);
    const reports = through ? found.filter(({ sortKey }) => sortKey >= through) : found.slice(0, BATCH_SIZE);
    if (reports.length < count) return { reports, following: found[reports.length], overview };
  }
}

export async function loadBatch(range: BatchRange, query?: SearchQuery) {
  const listed = (report: ReportSummary): ListedReport => ({
    ...report,
    reasons: query ? matchReasons(report, query) : [],
  });
  const numberMark = query?.numberMark;
  const byNumber = query && numberMark && { ...query, words: [[numberMark], ...query.words] };
  const numbered = byNumber && !range.after ? (await loadHistory(Infinity, undefined, byNumber)).reports : [];
  const { reports, following, overview } = await loadRange(
    range,
    query && { ...query, excluded: numberMark },
  );
  return {
    /** With the very number that was typed. They come before all that only mention it. */
    numbered: numbered.map(listed),
    reports: reports.map(listed),
    /** Where the list goes on. */
    next: following && { after: range.through ?? reports.at(-1)?.sortKey, month: monthOf(following.date) },
    overview,
  };
}

export type ReportBatchData = Awaited<ReturnType<typeof loadBatch>>;
