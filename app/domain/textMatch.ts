import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const NON_ASCII = /[\u0080-\uffff]/g;
const UMLAUT = /[äöü]/;
const APOSTROPHES = /['`´‘’ʼ]/g;
/** As in 26.01.2027, 1,5 or 3/4, which stay one word. */
const MARK_BETWEEN_DIGITS = /(\d)[,\-./](?=\d)/g;
const SEPARATORS = /[\s!-/:-@[-_{-~«°·»\u200b-\u206f]+/g;
const FIGURE = /\d[\dD]*/g;

const plainLetter = memoize((letter: string) => deburr(letter.normalize('NFKD')).toLowerCase().trim());
const withoutAccents = (text: string) => text.replace(NON_ASCII, plainLetter);
const spellOutUmlauts = (text: string) => text.replace(/[äöü]/g, '$&e');

// The capital D, which lower-case text cannot hold, carries a figure's marks past the separators.
const splitWords = (text: string) =>
  text
    .toLowerCase()
    .normalize()
    .replace(APOSTROPHES, '')
    .replace(MARK_BETWEEN_DIGITS, '$1D')
    .replace(FIGURE, ' $& ')
    .replace(SEPARATORS, ' ')
    .replace(/D/g, '.')
    .trim()
    .split(' ');

/** A text's words without case, accents and punctuation, each after a space. Müller gives muller and mueller. */
export function foldText(text: string): string {
  const words = [...new Set(splitWords(text))];
  const withUmlauts = words.filter((word) => UMLAUT.test(word));
  return withoutAccents(` ${words.concat(withUmlauts.map(spellOutUmlauts)).join(' ')}`);
}

/** The spellings of one typed word, of which any may match. */
export type Spellings = string[];

export function spellingsOf(word: string): Spellings {
  // A short figure would be found inside too many others.
  if (/^\d{1,3}$/.test(word)) return [` ${word}`, `.${word}`];
  return (UMLAUT.test(word) ? [word, spellOutUmlauts(word)] : [word]).map(withoutAccents);
}

export const typedWords = (typed: string) => splitWords(typed).filter((word) => withoutAccents(word) !== '');

export const holdsWord = (folded: string, word: Spellings) =>
  word.some((spelling) => folded.includes(spelling));

export const holdsWords = (folded: string, words: Spellings[]) =>
  words.every((word) => holdsWord(folded, word));
