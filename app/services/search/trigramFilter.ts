import type { Spellings } from '@/domain/textMatch';

// A Bloom filter of a text's three-letter runs, so that a search passes over most pages without reading their text.
// It is a string with six bits a character, and so is used as it was stored, without decoding.

const LENGTH = 2048;
/** From "@" on, a character's low six bits are free. */
const EMPTY_CHARACTER = 64;
/** A prime just below six times the length. */
const POSITIONS = 12_281;

const positionAt = (text: string, at: number) =>
  (text.charCodeAt(at) * 9973 + text.charCodeAt(at + 1) * 101 + text.charCodeAt(at + 2)) % POSITIONS;

export function trigramFilter(text: string): string {
  const codes = new Array<number>(LENGTH).fill(EMPTY_CHARACTER);
  for (let at = 0; at < text.length - 2; at++) {
    const position = positionAt(text, at);
    const index = position % LENGTH;
    codes[index] = (codes[index] ?? 0) | (1 << (position / LENGTH));
  }
  return String.fromCharCode(...codes);
}

const positionsOf = (spelling: string) =>
  Array.from({ length: spelling.length - 2 }, (_, at) => positionAt(spelling, at));

function hasPositions(filter: string, positions: number[]): boolean {
  for (const position of positions) {
    if (!(filter.charCodeAt(position % LENGTH) & (1 << (position / LENGTH)))) return false;
  }
  return true;
}

/** A test that is false for the filter of a text that cannot hold all these words. */
export function mayHoldWords(words: Spellings[]): (filter: string) => boolean {
  const wanted = words.map((spellings) => spellings.map(positionsOf));
  return (filter) => wanted.every((word) => word.some((positions) => hasPositions(filter, positions)));
}
