import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

const NON_ASCII = /[\u0080-\uffff]/g;
const UMLAUT = /[äöü]/;
const APOSTROPHES = /['`´‘’ʼ]/g;
/** Spaces and punctuation, but not a mark between two digits, as in 26.01.2027 or 3/4. */
const SEPARATORS = /(?:[\s!-+:-@[-_{-~«»·\u200b-\u206f]|[,\-./](?!\d))+/g;
const LEADING_MARK = /(^|\D)[,\-./]/g;

const plainLetter = memoize((letter: string) => deburr(letter.normalize('NFKD')).toLowerCase().trim());
const withoutAccents = (text: string) => text.replace(NON_ASCII, plainLetter);

const splitWords = (text: string) =>
  text
    .toLowerCase()
    .normalize()
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .replace(LEADING_MARK, '$1 ')
    .replace(/,/g, '.')
    .split(' ');

/** Müller is also written Muller and Mueller. */
const spellingsOf = (word: string) =>
  (UMLAUT.test(word) ? [word, word.replace(/[äöü]/g, '$&e')] : [word]).map(withoutAccents);

/** The words of a text in each of their spellings, without case, accents and punctuation. */
export const foldText = (text: string) =>
  uniq(splitWords(text)).flatMap(spellingsOf).filter(Boolean).join(' ');

/** The spellings of one typed word, of which any may match. */
export type Spellings = string[];

export const typedWords = (typed: string): Spellings[] =>
  splitWords(typed)
    .map(spellingsOf)
    .filter(([plain]) => plain);

export const holdsWord = (folded: string, word: Spellings) =>
  word.some((spelling) => folded.includes(spelling));
