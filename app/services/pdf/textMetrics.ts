// Lines are broken here and not by the browser engine, so that both phones' engines print the same pages.

export interface Font {
  size: number;
  bold?: boolean;
}

/** Upper bounds, in em, of Helvetica, Arial and Roboto. */
const WIDTH_CLASSES: [number, string][] = [
  [0.25, "ijl'|’"],
  [0.29, ' .,:;!I'],
  [0.35, 'ftr()[]{}-`"·'],
  [0.44, '/\\*°²³'],
  [0.53, 'ckszvxy^'],
  [0.59, 'abdeghnopqu0123456789?$_+<=>JL«»'],
  [0.68, 'ABEFKPSTVXYZ&#~–ß'],
  [0.74, 'CDHNRUw'],
  [0.79, 'GOQ'],
  [0.9, 'mM%'],
  [1.02, 'W@—…'],
];
const widths = new Map(
  WIDTH_CLASSES.flatMap(([width, letters]) => [...letters].map((letter) => [letter, width])),
);

/** For rounding to whole pixels and for a stand-in font. */
const SLACK = 1.06;
const BOLD_FACTOR = 1.1;

function guessWidth(letter: string): number {
  if (/[\u0300-\u036f\u200d\ufe0f]/.test(letter)) return 0;
  const unaccented = widths.get(letter.normalize('NFD').charAt(0));
  if (unaccented) return Math.max(unaccented, 0.3);
  // Latin, Greek and Cyrillic, then everything wider: Tamil, Chinese, emoji.
  if (letter < '\u0530') return letter === letter.toLowerCase() ? 0.9 : 1.1;
  return 1.5;
}

function emWidth(letter: string): number {
  if (!widths.has(letter)) widths.set(letter, guessWidth(letter));
  return widths.get(letter) ?? 0;
}

function measure(text: string): number {
  let width = 0;
  for (const letter of text) width += emWidth(letter);
  return width;
}

function wrapParagraph(paragraph: string, room: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  const place = (piece: string) => {
    const width = measure(piece);
    const space = piece.endsWith(' ') ? emWidth(' ') : 0;
    if (line !== '' && used + width - space > room) {
      lines.push(line.trimEnd());
      line = '';
      used = 0;
    }
    line += piece;
    used += width;
  };
  for (const word of paragraph.match(/[^ ]+ ?/g) ?? []) {
    if (measure(word) <= room) place(word);
    else for (const letter of word) place(letter);
  }
  return [...lines, line.trimEnd()];
}

/** Lines that fit `width` pixels. Several empty lines in a row become one, so that no page is blank. */
export function wrapText(text: string, width: number, font: Font): string[] {
  const room = width / (font.size * SLACK * (font.bold ? BOLD_FACTOR : 1));
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\u0000-\u0009\u000b-\u001f]/g, ' ')
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, room));
}
