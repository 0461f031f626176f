import { buildSuggestions, type SuggestionKind } from '@/domain/suggestions';
import { oneLine } from '@/domain/formats';
import type { DismissedSuggestion } from '@/domain/schemas';
import { newId } from '@/platform/ids';

import { loadCollection, updateCollection } from './collections';
import { showToast } from './feedback';
import { queryClient } from './queryClient';
import { currentTranslator, repository } from './session';

export const SUGGESTIONS = 'suggestions';

/** Few enough to be read at once, however long the history is. */
const RECENT_REPORTS = 50;

export async function loadRecentSuggestions(openReportId: string) {
  const recent = await repository().reports.lastCreated(RECENT_REPORTS);
  return buildSuggestions(
    recent.filter(({ id }) => id !== openReportId),
    await loadCollection('dismissedSuggestions'),
  );
}

async function changeDismissed(change: (dismissed: DismissedSuggestion[]) => DismissedSuggestion[]) {
  await updateCollection('dismissedSuggestions', change);
  await queryClient.resetQueries({ queryKey: [SUGGESTIONS] });
}

/** The reports that hold the name stay as they are. */
export async function dismissSuggestion(kind: SuggestionKind, name: string, t = currentTranslator()) {
  const id = newId();
  await changeDismissed((dismissed) => [...dismissed, { id, kind, name }]);
  showToast({
    message: t('suggestion.dismissed', { name: oneLine(name) }),
    tone: 'secondary',
    undo: () => changeDismissed((dismissed) => dismissed.filter((other) => other.id !== id)),
  });
}
