import escape from 'lodash/escape';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';

import { pngSchema } from '@/domain/schemas';

import { TALLEST_BOX, TEXT_STYLES, type TextStyle } from './geometry';
import { textWidth } from './textWidth';
import { isRightToLeft, paragraphsOf, wrapParagraph } from './wrapText';

/** HTML of a known height that is never split between pages. */
export interface PageBox {
  html: string;
  height: number;
  keepWithNext?: boolean;
  /** Empty space, left out at the top of a page. */
  isGap?: boolean;
  /** Printed first where this box opens a page. */
  repeatedHead?: PageBox;
}

/** The only way for text into a page: escaped, and broken into lines that fit. */
export const textLines = (text: string, style: TextStyle, width: number): PageBox[] =>
  paragraphsOf(text).flatMap((paragraph) => {
    const direction = isRightToLeft(paragraph) ? ' dir="rtl"' : '';
    return wrapParagraph(paragraph, width, TEXT_STYLES[style]).map((line) => ({
      html: `<p class="${style}"${direction}>${escape(line)}</p>\n`,
      height: TEXT_STYLES[style].line,
      keepWithNext: line === '',
    }));
  });

/** The width at which none of these lines breaks. */
export const widthFor = (lines: string[], style: TextStyle) =>
  Math.ceil(max(lines.map((line) => textWidth(line, TEXT_STYLES[style]))) ?? 0);

export const pngUrl = (png: string) => `data:image/png;base64,${pngSchema.parse(png)}`;

export const gap = (height: number): PageBox => ({
  html: `<div style="height:${height}px"></div>`,
  height,
  keepWithNext: true,
  isGap: true,
});

export const heightOf = (boxes: PageBox[]) => sumBy(boxes, 'height');
export const htmlOf = (boxes: PageBox[]) => boxes.map((box) => box.html).join('');
export const isTooTall = (box: PageBox) => box.height > TALLEST_BOX;

/** Boxes one above the other as a single box, with padding above and below. */
export function stack(boxes: PageBox[], className = '', above = 0, below = above): PageBox {
  const height = heightOf(boxes) + above + below;
  const style = `height:${height}px;padding-top:${above}px`;
  return { html: `<div class="${className}" style="${style}">${htmlOf(boxes)}</div>`, height };
}

export interface RowCell {
  lines: PageBox[];
  width: number;
  className?: string;
}

export const spacer = (width: number): RowCell => ({ lines: [], width });

/** Cells side by side as a single box. */
export function row(cells: RowCell[], className = '', above = 0, below = above): PageBox {
  const html = cells
    .map(
      (cell) =>
        `<div class="cell ${cell.className ?? ''}" style="width:${cell.width}px">${htmlOf(cell.lines)}</div>`,
    )
    .join('');
  const height = Math.max(0, ...cells.map(({ lines }) => heightOf(lines)));
  return stack([{ html, height }], `row ${className}`, above, below);
}

export const keptWithNext = (box: PageBox): PageBox => ({ ...box, keepWithNext: true });

export const keptTogether = (boxes: PageBox[]) =>
  boxes.map((box, index) => (index < boxes.length - 1 ? keptWithNext(box) : box));

/** So that neither the first nor the last line is parted from the others. */
export const withoutStrayLines = (lines: PageBox[]) =>
  lines.map((line, index) =>
    lines.length > 1 && (index === 0 || index === lines.length - 2) ? keptWithNext(line) : line,
  );
