import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Font } from './geometry';
import { textWidth } from './textWidth';

// Lines are broken here and not by the browser engine, so that both phones' engines print the same pages.

const TAB = '    ';
const LIST_MARKER = /^(?:[-–•*]|\d{1,2}[.)]) +/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A paragraph runs in the direction of its first letter. */
export const isRightToLeft = (paragraph: string) =>
  RIGHT_TO_LEFT.test(paragraph) && RIGHT_TO_LEFT.test(/\p{L}/u.exec(paragraph)?.[0] ?? '');

/** Several empty lines in a row become one, so that no page is blank. */
export const paragraphsOf = (text: string) =>
  text
    .split(/\r\n|[\n\r\u0085\u2028\u2029]/)
    .map((paragraph) =>
      paragraph
        .replace(/\t/g, TAB)
        .replace(/[\u0000-\u001f]/g, ' ')
        .replace(/\u00ad/g, '')
        .trimEnd(),
    )
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+|\n+$/g, '')
    .split('\n');

/** Each word with the spaces after it, in the parts between which Unicode allows a break. */
function wordsOf(text: string): string[][] {
  const words: string[][] = [];
  let parts: string[] = [];
  for (const { substring, position } of new LineBreaker(text)) {
    parts.push(substring);
    if (substring.endsWith(' ') || position === text.length) {
      words.push(parts);
      parts = [];
    }
  }
  return words;
}

/**
 * Lines that fit `width` pixels, hanging under the paragraph's indent and list marker. A word moves to the next
 * line whole. One that no line could hold breaks at its hyphens and slashes, and failing that between graphemes.
 */
export function wrapParagraph(paragraph: string, width: number, font: Font): string[] {
  const measure = (text: string) => textWidth(text, font);
  if (measure(paragraph) <= width) return [paragraph];

  const text = paragraph.trimStart();
  const spaces = (count: number) => ' '.repeat(Math.min(Math.round(count), width / 2 / measure(' ')));
  const indent = spaces(paragraph.length - text.length);
  const hanging = spaces(indent.length + measure(LIST_MARKER.exec(text)?.[0] ?? '') / measure(' '));
  const fitsAlone = (piece: string) => measure(hanging + piece.trimEnd()) <= width;

  const lines: string[] = [];
  let line = indent;
  let used = measure(indent);
  const append = (piece: string) => {
    line += piece;
    used += measure(piece);
  };
  const endLine = (mark = '') => {
    if (line.trim() === '') return;
    lines.push(line.trimEnd() + mark);
    line = hanging;
    used = measure(hanging);
  };
  const placeWhole = (piece: string) => {
    if (used + measure(piece.trimEnd()) > width) endLine();
    append(piece);
  };
  const placeSplit = (piece: string) => {
    if (line.trimStart().replace(LIST_MARKER, '') !== '') endLine();
    for (const grapheme of splitGraphemes(piece)) {
      if (grapheme !== ' ' && used + measure(`${grapheme}-`) > width) endLine(/[ -]$/.test(line) ? '' : '-');
      append(grapheme);
    }
  };

  for (const parts of wordsOf(text)) {
    const word = parts.join('');
    if (fitsAlone(word)) placeWhole(word);
    else for (const part of parts) (fitsAlone(part) ? placeWhole : placeSplit)(part);
  }
  endLine();
  return lines;
}
