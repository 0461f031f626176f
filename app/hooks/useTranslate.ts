import { translator } from '@/locales';
import { languageOf, useSession } from '@/stores/session';

export const useAppLanguage = () => useSession(languageOf);
export const useTranslate = () => translator(useAppLanguage());
