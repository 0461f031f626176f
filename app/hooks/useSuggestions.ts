import { useQuery } from '@tanstack/react-query';

import { buildSuggestions } from '@/domain/suggestions';
import { loadSuggestions } from '@/stores/history';

const NO_SUGGESTIONS = buildSuggestions([]);

/** What the other reports have to suggest. The editor works without, so loading and failing look the same. */
export const useSuggestions = (openReportId: string) =>
  useQuery({
    queryKey: ['suggestions', openReportId],
    queryFn: () => loadSuggestions(openReportId),
    gcTime: 0,
  }).data ?? NO_SUGGESTIONS;
