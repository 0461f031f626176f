import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildSuggestions, withOlderSuggestions, type Suggestions } from '@/domain/suggestions';
import { loadOlderSuggestions, loadRecentSuggestions, SUGGESTIONS } from '@/stores/suggestions';

const NO_SUGGESTIONS = buildSuggestions([]);

/**
 * What the other reports have to suggest: the latest at once, then the whole history.
 * The editor works without, so loading and failing look the same.
 */
export function useSuggestions(openReportId: string): Suggestions {
  const { data: recent } = useQuery({
    queryKey: [SUGGESTIONS, 'recent', openReportId],
    queryFn: () => loadRecentSuggestions(openReportId),
    gcTime: 0,
  });
  const { data: older } = useQuery({
    queryKey: [SUGGESTIONS, 'older', openReportId],
    queryFn: () => loadOlderSuggestions(openReportId),
    enabled: !!recent,
    // A short history has none, which is no reason to render again.
    select: (found) => found ?? undefined,
    gcTime: 0,
  });
  return useMemo(
    () => (recent && older ? withOlderSuggestions(recent, older) : (recent ?? NO_SUGGESTIONS)),
    [recent, older],
  );
}
