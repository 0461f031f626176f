import memoize from 'lodash/memoize';

import { LANGUAGES, type Language } from '@/constants/languages';
import { translator } from '@/locales';

import { isBlank } from './formats';
import { reportNumber } from './numbering';
import type { ReportSummary } from './reportSummary';
import { foldText, holdsWords, spellingsOf, typedWords, type Spellings } from './textMatch';

export interface SearchFilters {
  status?: ReportSummary['status'];
  billing?: 'unbilled';
  companyId?: string;
  technicianId?: string;
}

export interface SearchQuery {
  words: Spellings[];
  /** What `facetsOf` must list. */
  facets: string[];
  /** What the text must not hold. */
  excluded?: string;
  /** Held only by the reports whose number was typed. */
  numberMark?: string;
}

// Date and number are written with signs that folding removes, so "Lindenweg 12" does not find all of December.
const dayMark = (day: string) => `!${day.padStart(2, '0')}`;
const monthMark = (month: string) => `%${month.padStart(2, '0')}`;
const numberMark = (number: number | string) => `#${Number(number)}#`;

function dateMark(year: string, month: string, day?: string): string {
  return `${day ? dayMark(day) : ''}${monthMark(month)}@${year}`;
}

/** The searchable text of what a card shows anyway, and of any further fields. */
export function cardText(report: ReportSummary, ...further: string[]): string {
  const { number, numberPrefix = '', clientName, siteAddress } = report;
  const [year = '', month = '', day] = report.date.split('-');
  const fields = [reportNumber(report), numberPrefix + number, clientName, siteAddress, ...further];
  return `${foldText(fields.join(' '))} ${dateMark(year, month, day)} ${numberMark(number)}`;
}

export const searchText = (report: ReportSummary) =>
  cardText(report, report.orderReference, report.signerName, report.notes, report.materials.join(' '));

/** The filter values that the report passes. */
export const facetsOf = (report: ReportSummary): string[] => [
  report.status,
  ...(report.signed && report.status !== 'signed' ? ['signed'] : []),
  ...(report.billed || isBlank(report.clientName) ? [] : ['unbilled']),
  report.companyId,
  ...report.technicianIds,
];

/** Also for a date that is only half typed. */
function dateSpellings(word: string): Spellings {
  const [first = '', second = '', third] = word.split('.');
  if (/^\d{4}\.\d\d?(\.\d\d?)?$/.test(word)) return [dateMark(first, second, third)];
  if (/^\d\d?\.\d{4}$/.test(word)) return [dateMark(second, first)];
  if (!/^\d\d?\.\d\d?(\.\d{1,4})?$/.test(word)) return [];
  const years = third?.length === 2 ? [third, `20${third}`] : [third ?? ''];
  return years.map((year) => dateMark(year, second, first));
}

const foldedMonths = memoize((language: Language) =>
  translator(language)('calendar.months')
    .split(',')
    .map((name) => `${foldText(name)} `),
);

/** A whole name in any language, or its beginning in the app's: "Set" is no month in German. */
function monthSpellings(word: string, appLanguage: Language): Spellings {
  const [plain = ''] = spellingsOf(word);
  if (plain.length < 3) return [];
  const marks = LANGUAGES.flatMap((language) => {
    const wanted = language === appLanguage ? ` ${plain}` : ` ${plain} `;
    return foldedMonths(language).flatMap((name, index) =>
      name.includes(wanted) ? monthMark(String(index + 1)) : [],
    );
  });
  return [...new Set(marks)];
}

const isInteger = (word: string) => /^\d+$/.test(word);
/** "Nr. 42", as the card and the paper have it. */
const NUMBER_LABEL = /(^|\s)n[or]?[.°º\s]+(?=\S*\d)/gi;

/** Undefined where nothing is asked for. */
export function parseQuery(
  typed: string,
  filters: SearchFilters,
  language: Language,
): SearchQuery | undefined {
  const plainWords = typedWords(typed.replace(NUMBER_LABEL, ' '));
  const facets: string[] = Object.values(filters).filter(Boolean);
  if (plainWords.length + facets.length === 0) return undefined;

  const months = plainWords.map((word) => monthSpellings(word, language));
  const words = plainWords.map((word, index) => [
    ...spellingsOf(word),
    ...dateSpellings(word),
    ...(months[index] ?? []),
    ...(isInteger(word) ? [numberMark(word), ...months.flat().map((month) => dayMark(word) + month)] : []),
  ]);
  const number = plainWords.filter(isInteger).at(-1);
  return { words, facets, numberMark: number && numberMark(number) };
}

export const matchesText = (text: string, { words, excluded }: SearchQuery) =>
  holdsWords(text, words) && !(excluded && text.includes(excluded));

export const matchesQuery = (report: ReportSummary, query: SearchQuery) =>
  query.facets.every((facet) => facetsOf(report).includes(facet)) && matchesText(searchText(report), query);
