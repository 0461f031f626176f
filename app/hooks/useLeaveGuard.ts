import { usePreventRemove, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useRef } from 'react';

import type { MessageKey } from '@/locales';
import { askToDiscard } from '@/stores/feedback';
import { currentTranslator } from '@/stores/session';

/** Asks before unsaved input is left behind. Returns a function that lifts the guard. */
export function useLeaveGuard(
  navigation: Pick<NavigationProp<ParamListBase>, 'dispatch'>,
  unsaved: boolean,
  message?: MessageKey,
) {
  const lifted = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (lifted.current || (await askToDiscard(currentTranslator(), message)))
      navigation.dispatch(data.action);
  });
  return () => {
    lifted.current = true;
  };
}
