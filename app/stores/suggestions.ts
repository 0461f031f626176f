import { queryOptions } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { oneLine } from '@/domain/formats';
import type { DismissedSuggestion } from '@/domain/schemas';
import type { SuggestionKind } from '@/domain/suggestions';
import { UsedNames } from '@/domain/usedNames';
import { newId } from '@/platform/ids';
import type { ReportIndex } from '@/services/search/reportIndex';
import { REPORTS_PER_PAGE } from '@/services/storage/layout';

import { loadCollection, updateCollection } from './collections';
import { showToast } from './feedback';
import { queryClient } from './queryClient';
import { reportIndex } from './searchIndex';
import { currentTranslator, repository } from './session';

const RECENT_NAMES = 'recentNames';

/** Few enough to be read at once, without the index. */
const RECENT_PAGES = 2;
const recentReports = () => repository().reports.lastCreated(RECENT_PAGES * REPORTS_PER_PAGE);

export const recentNamesQuery = (openReportId: string) =>
  queryOptions({
    queryKey: [RECENT_NAMES, openReportId],
    queryFn: async () => ({
      reports: await recentReports(),
      dismissed: await loadCollection('dismissedSuggestions'),
    }),
    gcTime: 0,
  });

interface Gathering {
  editions: number[];
  names: Promise<UsedNames>;
  done?: UsedNames;
}

/** Older pages seldom change, so their names are gathered once for many reports. */
const gathered = new WeakMap<ReportIndex, Gathering>();

const olderEditions = () => repository().reports.pageEditions.slice(0, -RECENT_PAGES);

function currentGathering() {
  const known = gathered.get(reportIndex());
  return isEqual(known?.editions, olderEditions()) ? known : undefined;
}

export function gatherOlderNames(): Promise<UsedNames> {
  const known = currentGathering();
  if (known) return known.names;
  const [index, editions, names] = [reportIndex(), olderEditions(), new UsedNames()];
  const gathering: Gathering = {
    editions,
    names: index
      .forEachNames(editions.length, (used) => names.add(used))
      .then(() => (gathering.done = names)),
  };
  gathered.set(index, gathering);
  return gathering.names;
}

/** Has its data from the start where the names are gathered already, or the history is short. */
export const olderNamesQuery = (openReportId: string) =>
  queryOptions({
    queryKey: ['olderNames', openReportId],
    queryFn: gatherOlderNames,
    initialData: () => (olderEditions().length > 0 ? currentGathering()?.done : new UsedNames()),
    gcTime: 0,
  });

async function changeDismissed(change: (dismissed: DismissedSuggestion[]) => DismissedSuggestion[]) {
  await updateCollection('dismissedSuggestions', change);
  await queryClient.invalidateQueries({ queryKey: [RECENT_NAMES] });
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
