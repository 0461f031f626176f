import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';

import { pngSchema } from '@/domain/schemas';

import { TEXT_STYLES, type TextStyle } from './geometry';
import { wrapText } from './textMetrics';

/** HTML of a known height that is never split between pages. */
export interface Strip {
  html: string;
  height: number;
  keepWithNext?: boolean;
  /** Printed first where this strip opens a page, such as a table's head. */
  reprise?: Strip;
}

/** The only way for text into a page: escaped, and broken into lines that fit. */
export const textLines = (text: string, style: TextStyle, width: number): Strip[] =>
  wrapText(text, width, TEXT_STYLES[style]).map((line) => ({
    html: `<p class="${style}">${escape(line)}</p>\n`,
    height: TEXT_STYLES[style].line,
    keepWithNext: line === '',
  }));

export const pngTag = (png: string, className: string) =>
  `<img class="${className}" alt="" src="data:image/png;base64,${pngSchema.parse(png)}">`;

export const gap = (height: number): Strip => ({
  html: `<div style="height:${height}px"></div>`,
  height,
  keepWithNext: true,
});

export const heightOf = (strips: Strip[]) => sumBy(strips, 'height');
export const htmlOf = (strips: Strip[]) => strips.map((strip) => strip.html).join('');

/** Strips one above the other as a single strip. */
export function stack(strips: Strip[], className = '', padding = 0): Strip {
  const height = heightOf(strips) + 2 * padding;
  const style = `height:${height}px;padding-top:${padding}px`;
  return { html: `<div class="${className}" style="${style}">${htmlOf(strips)}</div>`, height };
}

export interface Cell {
  lines: Strip[];
  width: number;
  align?: 'right';
}

/** Cells side by side as a single strip. */
export function row(cells: Cell[], className = '', padding = 0): Strip {
  const html = cells
    .map(
      ({ lines, width, align }) =>
        `<div class="cell ${align ?? ''}" style="width:${width}px">${htmlOf(lines)}</div>`,
    )
    .join('');
  const height = Math.max(...cells.map(({ lines }) => heightOf(lines)));
  return stack([{ html, height }], `row ${className}`, padding);
}

export const keptWithNext = (strip: Strip): Strip => ({ ...strip, keepWithNext: true });
