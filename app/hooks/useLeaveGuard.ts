import { usePreventRemove, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useRef } from 'react';

import { translator, type MessageKey } from '@/locales';
import { askToDiscard } from '@/stores/feedback';

import { useDisplayLanguage } from './useTranslate';

/** Asks before unsaved input is left behind. Returns a function that saves and then lifts the guard. */
export function useLeaveGuard(
  navigation: Pick<NavigationProp<ParamListBase>, 'dispatch'>,
  unsaved: boolean,
  message?: MessageKey,
) {
  const language = useDisplayLanguage();
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');
  usePreventRemove(unsaved, async ({ data }) => {
    // The question would outlive the screen, and offer to discard what is already stored.
    if (phase.current === 'saving') return;
    if (phase.current === 'saved' || (await askToDiscard(translator(language), message, language)))
      navigation.dispatch(data.action);
  });
  return async (save: () => Promise<void>) => {
    phase.current = 'saving';
    try {
      await save();
      phase.current = 'saved';
    } catch (error) {
      phase.current = 'editing';
      throw error;
    }
  };
}
