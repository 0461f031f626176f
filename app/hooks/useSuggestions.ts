import { useQuery } from '@tanstack/react-query';

import { buildSuggestions } from '@/domain/suggestions';
import { loadRecentSuggestions, SUGGESTIONS } from '@/stores/suggestions';

const NO_SUGGESTIONS = buildSuggestions([]);

/** What the other reports have to suggest. The editor works without, so loading and failing look the same. */
export const useSuggestions = (openReportId: string) =>
  useQuery({
    queryKey: [SUGGESTIONS, openReportId],
    queryFn: () => loadRecentSuggestions(openReportId),
    gcTime: 0,
  }).data ?? NO_SUGGESTIONS;
