import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/constants/languages';

import project from '../../package.json';

/** Not from expo-constants: for the web, Metro's cache keeps the version that was built first. */
export const appVersion = () => project.version;

/** The first of the device's languages that the app speaks. */
export const preferredLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ??
  'en';
