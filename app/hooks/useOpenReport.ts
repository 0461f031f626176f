import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { holdDraft, openReport, useDrafts } from '@/stores/draft';

/** Opens a report for as long as the screen shows it. `query` tells why it is not open yet. */
export function useOpenReport(id: string) {
  const isOpen = useDrafts((drafts) => id in drafts);
  const query = useQuery({
    queryKey: ['open', id],
    queryFn: () => openReport(id).then(() => id),
    enabled: !isOpen,
    staleTime: 0,
    gcTime: 0,
  });
  useEffect(() => (isOpen ? holdDraft(id) : undefined), [id, isOpen]);
  return { isOpen, query };
}
