import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { CELL_PADDING, type TextStyle } from './geometry';
import { widthFor } from './markup';

export interface PlacedCell {
  text: string;
  style: TextStyle;
  /** The first of the columns that it covers. */
  column: number;
  span: number;
}

/** What a column of figures is given beyond its need, where the table has width to spare. */
const BREATHING_ROOM = 22;

export const spannedWidth = (widths: number[], { column, span }: PlacedCell) =>
  sum(widths.slice(column, column + span));

/** Shares out what is left of `total` evenly, giving no column more than it wishes for. */
function widen(widths: number[], wishes: number[], total: number): number[] {
  const result = [...widths];
  let spare = total - sum(widths);
  const lacks = widths.map((width, column) => ({ column, width, lack: (wishes[column] ?? 0) - width }));
  sortBy(lacks, 'lack').forEach(({ column, width, lack }, served) => {
    const share = Math.max(0, Math.min(lack, Math.floor(spare / (widths.length - served))));
    result[column] = width + share;
    spare -= share;
  });
  return result;
}

/** The widths, no less than `widths`, at which the cells break at `separator` and nowhere else. */
function widthsFor(cells: PlacedCell[], separator: RegExp, widths: number[]): number[] {
  const needs = [...widths];
  for (const cell of sortBy(cells, 'span')) {
    const need = widthFor(cell.text.split(separator), cell.style) + 2 * CELL_PADDING;
    const last = cell.column + cell.span - 1;
    needs[last] = (needs[last] ?? 0) + Math.max(0, need - spannedWidth(needs, cell));
  }
  return needs;
}

/**
 * Widths that add up to `total`. They go first to keeping words whole, then to keeping cells on one line, then the
 * head's labels. The columns that grow take the rest.
 */
export function columnWidths(head: PlacedCell[], body: PlacedCell[], grows: boolean[], total: number) {
  const [unspanned, spanned] = partition(body, ({ span }) => span === 1);
  const wishes: ((widths: number[]) => number[])[] = [
    (widths) => widthsFor([...head, ...unspanned], /[ \n]/, widths),
    (widths) => widthsFor(spanned, /[ \n]/, widths),
    (widths) => widthsFor(unspanned, /\n/, widths),
    (widths) => widthsFor(head, /\n/, widths),
    (widths) => widths.map((width) => width + BREATHING_ROOM),
    () => grows.map((growing) => (growing ? total : 0)),
  ];
  return wishes.reduce<number[]>(
    (widths, wish) => widen(widths, wish(widths), total),
    grows.map(() => 0),
  );
}
