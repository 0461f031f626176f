import fc from 'fast-check';

import { TEXT_STYLES } from '@/services/pdf/geometry';
import { htmlOf, textLines } from '@/services/pdf/markup';
import { textWidth } from '@/services/pdf/textWidth';

import { linesOf } from './pages';

const widthOf = (text) => textWidth(text, TEXT_STYLES.body);
const htmlAt = (text, width) => htmlOf(textLines(text, 'body', width));
const wrap = (text, width) => linesOf(htmlAt(text, width));
/** In a column just wide enough for `widest`. */
const wrapLike = (text, widest) => wrap(text, widthOf(widest) + 1);

test('a word moves to the next line before it is split', () => {
  expect(wrapLike('An die Gemeindeverwaltung', 'Gemeindeverwaltung')).toEqual([
    'An die',
    'Gemeindeverwaltung',
  ]);
  expect(wrapLike('Anna Meier-Hofstetter', 'Meier-Hofstetter')).toEqual(['Anna', 'Meier-Hofstetter']);
});

test('the space after a word does not make it too wide', () => {
  expect(wrapLike('Schwarzenbach AG', 'Schwarzenbach')).toEqual(['Schwarzenbach', 'AG']);
});

test('a compound too wide for its column breaks at its hyphens and slashes', () => {
  expect(wrapLike('Meier-Hofstetter', 'Hofstetter')).toEqual(['Meier-', 'Hofstetter']);
  expect(wrapLike('Sanitär/Heizung', 'Heizung')).toEqual(['Sanitär/', 'Heizung']);
});

test('a word wider than its column starts a line and is split with a hyphen', () => {
  expect(wrapLike('3 Verpackungseinheiten', 'Verpackungs-')).toEqual(['3', 'Verpackungs-', 'einheiten']);
});

test('French punctuation stays with its word', () => {
  expect(wrapLike('Tout va bien !', 'Tout va bien')).toEqual(['Tout va', 'bien !']);
});

test('Chinese breaks between its characters, without hyphens', () => {
  expect(wrapLike('更换了水龙头', '更换了')).toEqual(['更换了', '水龙头']);
});

test.each([
  ['Tamil', 'கிருஷ்ணமூர்த்தி'],
  ['decomposed accents', 'Nguyễn'.normalize('NFD')],
  ['emoji', '👨‍🔧🇨🇭👍🏽'],
])('no line ends inside a grapheme of %s', (_, word) => {
  const graphemes = (text) => [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);
  const text = word.repeat(6);
  for (let width = 20; width < 200; width += 7) {
    const lines = wrap(text, width);
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.flatMap((line) => graphemes(line.replace(/-$/, '')))).toEqual(graphemes(text));
  }
});

test('notes keep their indents and inner spaces, also on the first line', () => {
  expect(wrap('\n  Cellar\r\n\tvalve   2 bar\n\n\n\nRoof\n', 600)).toEqual([
    '  Cellar',
    '    valve   2 bar',
    '',
    'Roof',
  ]);
});

test('a wrapped list item hangs under its text', () => {
  expect(wrapLike('  - valve replaced today', '  - valve replaced')).toEqual([
    '  - valve replaced',
    '    today',
  ]);
});

test('every line of a right-to-left paragraph runs that way, even one that starts with a Latin word', () => {
  const html = htmlAt('12 החלפנו Geberit ברז\nGeberit ברז', widthOf('12 החלפנו') + 1);
  expect([...html.matchAll(/<p class="body"(.*?)>(.*)<\/p>/g)].map((match) => match.slice(1))).toEqual([
    [' dir="rtl"', '12 החלפנו'],
    [' dir="rtl"', 'Geberit ברז'],
    ['', 'Geberit ברז'],
  ]);
});

test('any text keeps all its letters, in lines that fit', () => {
  const unit = fc.constantFrom(...'aWi.1-/ \n\tЖ水', ' '.repeat(30), 'Rohrleitung', 'மூ', 'שלום', '- ');
  const letters = (text) => text.replace(/[\s-]/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 80, size: 'max' }),
      fc.integer({ min: 80, max: 400 }),
      (text, width) => {
        const lines = wrap(text, width);
        expect(letters(lines.join(''))).toBe(letters(text));
        expect(lines.filter((line) => widthOf(line) > width + 0.01)).toEqual([]);
      },
    ),
    { seed: 15, numRuns: 500 },
  );
});
