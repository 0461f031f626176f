import { useCallback } from 'react';

import { buildSuggestions } from '@/domain/suggestions';
import { loadSuggestions } from '@/stores/history';

import { useLoaded } from './useLoaded';

const NO_SUGGESTIONS = buildSuggestions([]);

/** What the other recent reports have to suggest. */
export function useSuggestions(openReportId: string) {
  const load = useCallback(() => loadSuggestions(openReportId), [openReportId]);
  return useLoaded(load) ?? NO_SUGGESTIONS;
}
