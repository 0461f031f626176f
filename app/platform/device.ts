import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/constants/languages';

export const appVersion = () => Constants.expoConfig?.version ?? '';

/** The first of the device's languages that the app speaks. */
export const preferredLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ??
  'en';
