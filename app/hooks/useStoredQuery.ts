import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { STORED } from '@/stores/queryClient';

/** Follows the stored data and the tier, but not behind another screen, so that typing stays cheap. */
export const useStoredQuery = <Value>(key: unknown[], load: () => Promise<Value>) =>
  useQuery({ queryKey: [STORED, ...key], queryFn: load, subscribed: useIsFocused() });
