import { useIsFocused } from '@react-navigation/native';

import { useSession } from '@/stores/session';

import { useLoaded } from './useLoaded';

/** Loads again when reports or the tier change, but not behind another screen, so typing stays cheap. */
export function useStoredReports<Value>(load: () => Promise<Value>) {
  const focused = useIsFocused();
  const version = useSession((session) => focused && `${session.reportsVersion}:${session.pro}`);
  return useLoaded(focused ? load : undefined, version);
}
