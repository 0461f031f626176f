import { QueryCache, QueryClient } from '@tanstack/react-query';

import { recordError } from '@/services/errorLog';

/** The first part of the key of every query that must follow the stored data. */
export const STORED = 'stored';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recordError }),
  defaultOptions: {
    // The data is local and changes only through the app, so nothing waits for a network or ages.
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, structuralSharing: false },
  },
});

/** After any change to reports, collections, the setup or the tier. */
export function invalidateStored(): void {
  const filter = { queryKey: [STORED] };
  // A first load that is under way would otherwise finish with the old data and count as fresh.
  void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
}
