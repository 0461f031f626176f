import { LANGUAGES, type Language } from '@/constants/languages';
import { translator } from '@/locales';

/** The units that the app offers. They stand in the same order in every language. */
export const standardUnits = (language: Language) => translator(language)('editor.units').split(',');

const looseSpelling = (unit: string) => unit.toLowerCase().replace(/[\s.]/g, '');

// Symbols are left out: they need no translation, and their case can matter.
const positions = new Map(
  LANGUAGES.flatMap((language) =>
    standardUnits(language).flatMap((unit, position) =>
      LANGUAGES.every((other) => standardUnits(other)[position] === unit)
        ? []
        : [[looseSpelling(unit), position] as const],
    ),
  ),
);

/** One of the app's units, from any language, in `language`. A unit of the user's own stays as typed. */
export function unitIn(unit: string, language: Language): string {
  const position = positions.get(looseSpelling(unit));
  return position === undefined ? unit : (standardUnits(language)[position] ?? unit);
}
