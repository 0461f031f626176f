import type { Font } from './geometry';

// Printing waits for no font and runs no script, so text is measured here, with upper bounds in em of Arial's
// and Roboto's letters. Helvetica has Arial's widths.

const REGULAR: [number, string][] = [
  [0.25, "'ijl’‘ј"],
  [0.28, ' \u00a0\u202f!,.:;I[]|·łıìíîï'],
  [0.35, '()-`frt{}„'],
  [0.44, '"*/\\“”°²³г'],
  [0.5, '^vxyzтух'],
  [0.53, 'cksзс'],
  [0.57, '$0123456789?JL_abdeghnopqu«»€ŁГаекорчьэяђћ'],
  [0.62, '#+<=>FTZß×−øđЗТбвдийлнпцџ'],
  [0.68, '&ABEKPSVXY~–АБВЕКРУХЬъ'],
  [0.73, 'CDHNRUĐИЙЛНПСЧЭЯ'],
  [0.79, 'GOQwØДОФЦжмы'],
  [0.89, '%Mm½¼¾æМЪЫфшщю'],
  [0.95, 'WœЖШ'],
  [1.02, '@—…ÆŒЩЮ'],
];

const BOLD: [number, string][] = [
  [0.28, " \u00a0\u202f',ijl|’‘ıј"],
  [0.34, '!.:;I[]`t·ł'],
  [0.39, '()-/fr{}²³'],
  [0.5, '"*\\“”„°г'],
  [0.56, 'J_aceksvxyz«»аезстухэ'],
  [0.58, '$0123456789€Гкч'],
  [0.62, '#+<=>?FLTZ^bdghnopqu×−øŁТбвийнопрцьяђћџ'],
  [0.68, 'EPSVXY~–ßđЕЗКРУХдл'],
  [0.73, '&ABCDHKNRUĐАБВИЙЛНПСЧЬЭЯъ'],
  [0.79, 'GOQwØДОЦм'],
  [0.89, '%Mm½¼¾æМФЪжфшыю'],
  [0.95, 'Wœщ'],
  [1.04, '@—…ÆŒЖШЩЫЮ'],
];

/** For letters in neither list. The first match counts. */
const BY_SCRIPT: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  // Hebrew
  [/[\u0590-\u05ff]/, 0.8],
  // Arabic, but for its widest letters
  [/[\u0621-\u0632\u0639-\u064a]/, 0.75],
  // The rest of Latin, Cyrillic and Arabic, Greek, Devanagari, Thai, Chinese, Japanese and Korean
  [/[\u0080-\u097f\u0e00-\u0e7f\u3000-\ud7af]/, 1.05],
  // Tamil, its widest letters first
  [/[\u0b94\u0bcc]/, 2.4],
  [/[\u0b86\u0b8a\u0ba3\u0bb7-\u0bb9\u0bca\u0bcb]/, 1.9],
  [/[\u0bbf\u0bc1]/, 0.5],
  [/[\u0b80-\u0bef]/, 1.25],
];
const WIDEST = 1.5;

/** For rounding to whole pixels and for a stand-in font. */
const SLACK = 1.04;

const byLetter = (classes: [number, string][]) =>
  new Map(classes.flatMap(([width, letters]) => [...letters].map((letter) => [letter, width] as const)));
const regularWidths = byLetter(REGULAR);
const boldWidths = byLetter(BOLD);

function estimateLetter(letter: string, widths: Map<string, number>): number {
  const unaccented = widths.get(letter.normalize('NFD').charAt(0));
  const width = unaccented ?? BY_SCRIPT.find(([script]) => script.test(letter))?.[1] ?? WIDEST;
  widths.set(letter, width);
  return width;
}

/** The most pixels that one line of text takes. */
export function textWidth(text: string, { size, bold }: Font): number {
  const widths = bold ? boldWidths : regularWidths;
  let ems = 0;
  for (const letter of text) ems += widths.get(letter) ?? estimateLetter(letter, widths);
  return ems * size * SLACK;
}
