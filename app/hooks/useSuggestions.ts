import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildSuggestions, type Suggestions } from '@/domain/suggestions';
import { olderNamesQuery, recentNamesQuery } from '@/stores/suggestions';

/**
 * What the other reports have to suggest. The older ones join later only while they are still being gathered.
 * The editor works without, so loading and failing look the same.
 */
export function useSuggestions(openReportId: string): Suggestions {
  const { data: recent } = useQuery(recentNamesQuery(openReportId));
  const { data: older } = useQuery({ ...olderNamesQuery(openReportId), enabled: !!recent });
  return useMemo(
    () =>
      recent
        ? buildSuggestions(recent.reports, { older, dismissed: recent.dismissed, openReportId })
        : buildSuggestions([]),
    [recent, older, openReportId],
  );
}
