import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { logError } from '@/services/errorLog';
import { reportIndex } from '@/stores/searchIndex';
import { loadOlderSuggestions } from '@/stores/suggestions';

/** Long enough for start-up, or the way back from a report, to be over. */
const IDLE_MS = 1500;

async function prepareIndex(): Promise<void> {
  const index = reportIndex();
  await index.verify();
  await index.catchUp();
  await loadOlderSuggestions();
}

function prepareWhenIdle() {
  const timer = setTimeout(() => prepareIndex().catch(logError), IDLE_MS);
  return () => clearTimeout(timer);
}

/**
 * Readies the index while the user is on Home, and after an import has brought a new `generation`,
 * so that neither a search nor typing in a report meets that work.
 */
export function useIndexUpkeep(generation?: number): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? prepareWhenIdle() : undefined), [isFocused]);
  useEffect(prepareWhenIdle, [generation]);
}
