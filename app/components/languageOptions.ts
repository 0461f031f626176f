import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
  testID: `language-${value}`,
}));
