import { useCallback } from 'react';

import { recall } from '@/domain/suggestions';
import { loadMemory } from '@/stores/history';

import { useLoaded } from './useLoaded';

const NO_MEMORY = recall([]);

/** What the other recent reports have to suggest. */
export function useMemory(openReportId: string) {
  const load = useCallback(() => loadMemory(openReportId), [openReportId]);
  return useLoaded(load) ?? NO_MEMORY;
}
