import { createContext, useContext } from 'react';

import type { Language } from '@/constants/languages';
import { translator } from '@/locales';
import { languageOf, useSession } from '@/stores/session';

/** Puts all that it wraps in another language than the app's, as for a customer who signs. */
export const LanguageOverride = createContext<Language | undefined>(undefined);

export const useAppLanguage = () => useSession(languageOf);

export function useDisplayLanguage(): Language {
  const appLanguage = useAppLanguage();
  return useContext(LanguageOverride) ?? appLanguage;
}

export const useTranslate = () => translator(useDisplayLanguage());
