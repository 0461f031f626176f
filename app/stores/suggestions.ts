import { oneLine } from '@/domain/formats';
import type { DismissedSuggestion } from '@/domain/schemas';
import {
  buildSuggestions,
  suggestionCollector,
  type SuggestionKind,
  type Suggestions,
} from '@/domain/suggestions';
import { newId } from '@/platform/ids';
import type { ReportIndex } from '@/services/search/reportIndex';
import { REPORTS_PER_PAGE } from '@/services/storage/layout';

import { loadCollection, updateCollection } from './collections';
import { showToast } from './feedback';
import { queryClient } from './queryClient';
import { reportIndex } from './searchIndex';
import { currentTranslator, repository } from './session';

export const SUGGESTIONS = 'suggestions';

/** Few enough to be read at once, without the index. */
const RECENT_PAGES = 2;
const recentReports = () => repository().reports.lastCreated(RECENT_PAGES * REPORTS_PER_PAGE);

export async function loadRecentSuggestions(openReportId: string): Promise<Suggestions> {
  const recent = await recentReports();
  return buildSuggestions(
    recent.filter(({ id }) => id !== openReportId),
    await loadCollection('dismissedSuggestions'),
  );
}

/** Older pages seldom change, so their names are gathered once for many reports. */
const gathered = new WeakMap<ReportIndex, { source: string; suggestions: Promise<Suggestions> }>();

/** From the rest of the history; null where there is none. */
export async function loadOlderSuggestions(openReportId?: string): Promise<Suggestions | null> {
  const index = reportIndex();
  const editions = index.reports.pageEditions.slice(0, -RECENT_PAGES);
  if (editions.length === 0) return null;
  const dismissed = await loadCollection('dismissedSuggestions');
  const openPage = openReportId === undefined ? undefined : await index.pageOf(openReportId);
  const skippedId = openPage !== undefined && openPage < editions.length ? openReportId : undefined;

  const source = JSON.stringify([editions, dismissed, skippedId]);
  const known = gathered.get(index);
  if (known?.source === source) return known.suggestions;
  const collector = suggestionCollector(dismissed);
  const suggestions = index
    .forEachNames(editions.length, (names) => names.id !== skippedId && collector.add(names))
    .then(() => collector.suggestions);
  gathered.set(index, { source, suggestions });
  return suggestions;
}

async function changeDismissed(change: (dismissed: DismissedSuggestion[]) => DismissedSuggestion[]) {
  await updateCollection('dismissedSuggestions', change);
  await queryClient.invalidateQueries({ queryKey: [SUGGESTIONS, 'recent'] });
  // These take a moment, in which they must not go on offering the name.
  void queryClient.resetQueries({ queryKey: [SUGGESTIONS, 'older'] });
}

/** The reports that hold the name stay as they are. */
export async function dismissSuggestion(kind: SuggestionKind, name: string, t = currentTranslator()) {
  const id = newId();
  // Reports written while the clock was ahead must not count as later ones.
  const created = (await recentReports()).map(({ createdAt }) => Date.parse(createdAt));
  const dismissedAt = new Date(Math.max(Date.now(), ...created)).toISOString();
  await changeDismissed((dismissed) => [...dismissed, { id, kind, name, dismissedAt }]);
  showToast({
    message: t('suggestion.dismissed', { name: oneLine(name) }),
    tone: 'secondary',
    undo: () => changeDismissed((dismissed) => dismissed.filter((other) => other.id !== id)),
  });
}
