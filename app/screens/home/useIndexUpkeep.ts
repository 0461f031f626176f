import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { recordError } from '@/services/errorLog';
import { reportIndex } from '@/stores/searchIndex';
import { gatherOlderNames } from '@/stores/suggestions';

/** Long enough for start-up, or the way back from a report, to be over. */
const IDLE_MS = 1500;

async function prepareIndex(signal: AbortSignal): Promise<void> {
  const index = reportIndex();
  await index.verify(signal);
  await index.catchUp();
  if (!signal.aborted) await gatherOlderNames();
}

function prepareWhenIdle() {
  const leaving = new AbortController();
  const timer = setTimeout(() => prepareIndex(leaving.signal).catch(recordError), IDLE_MS);
  return () => {
    clearTimeout(timer);
    leaving.abort();
  };
}

/**
 * Readies the index while the user is on Home, and after an import has brought a new `generation`,
 * so that neither a search nor typing in a report meets that work.
 */
export function useIndexUpkeep(generation?: number): void {
  const [generationAtLaunch] = useState(generation);
  useFocusEffect(prepareWhenIdle);
  useEffect(
    () => (generation === generationAtLaunch ? undefined : prepareWhenIdle()),
    [generation, generationAtLaunch],
  );
}
