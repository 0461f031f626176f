import range from 'lodash/range';
import sum from 'lodash/sum';

import { isBlank } from '@/domain/formats';

import { columnWidths, spannedWidth, type PlacedCell } from './columnWidths';
import type { Column, SheetTable, StyledCell, StyledRow, TableCell } from './document';
import { CELL_PADDING, INSET, type Frame, type RowType, type TextStyle } from './geometry';
import {
  keptTogether,
  keptWithNext,
  row,
  spacer,
  textLines,
  withoutStrayLines,
  type PageBox,
  type RowCell,
} from './markup';

/** A taller row is laid out in parts, so that it can run over pages. */
const MAX_LINES_TOGETHER = 6;

type AlignedCell = PlacedCell & { className: string };

function placeCells(
  cells: TableCell[],
  columns: Column[],
  regular: TextStyle,
  bold = regular,
): AlignedCell[] {
  let next = 0;
  return cells.map((given) => {
    const cell: StyledCell = typeof given === 'string' ? { text: given } : given;
    const { text, span = 1 } = cell;
    const column = next;
    next += span;
    const align = cell.align ?? (span === 1 ? columns[column]?.align : undefined);
    const className = [align, cell.muted && 'muted'].filter(Boolean).join(' ');
    return { text, column, span, style: cell.bold ? bold : regular, className };
  });
}

const wrapCells = (cells: AlignedCell[], widths: number[]): RowCell[] =>
  cells.map((cell) => {
    const width = spannedWidth(widths, cell);
    return {
      lines: textLines(cell.text, cell.style, width - 2 * CELL_PADDING),
      width,
      className: cell.className,
    };
  });

const inParts = (cells: RowCell[]): RowCell[][] =>
  range(0, Math.max(1, ...cells.map(({ lines }) => lines.length)), MAX_LINES_TOGETHER).map((first) =>
    cells.map((cell) => ({ ...cell, lines: cell.lines.slice(first, first + MAX_LINES_TOGETHER) })),
  );

function noteCells(note: string, style: TextStyle, widths: number[], firstColumn: number): RowCell[] {
  const width = sum(widths.slice(firstColumn));
  return [
    ...(firstColumn > 0 ? [spacer(sum(widths) - width)] : []),
    { lines: textLines(note, style, width - 2 * CELL_PADDING), width, className: 'muted' },
  ];
}

const isSum = (tableRow: StyledRow | undefined) =>
  tableRow?.style === 'subtotal' || tableRow?.style === 'total';

function textStyleOf({ style }: StyledRow, { summary, dense }: SheetTable, type: RowType): TextStyle {
  if (style === 'total' && summary && !dense) return 'figure';
  return style && style !== 'muted' ? type.bold : type.regular;
}

export function tableBoxes(table: SheetTable, { width, spacing }: Frame): PageBox[] {
  const { columns, total, dense, summary } = table;
  const type = dense ? spacing.denseRow : spacing.row;
  const look = summary ? 'table summary' : 'table';

  const rows = [...table.rows, ...(total ? [{ cells: total, style: 'total' as const }] : [])]
    .map((given): StyledRow => (Array.isArray(given) ? { cells: given } : given))
    .map((given) => ({
      ...given,
      cells: placeCells(given.cells, columns, textStyleOf(given, table, type), type.bold),
    }));
  const labels = columns.map(({ label }) => label);
  const headCells = placeCells(labels, columns, dense ? 'dense9Bold' : 'label');
  const firstTitle = Math.max(
    0,
    columns.findIndex(({ role }) => role === 'title'),
  );
  const widths = columnWidths(
    headCells,
    rows.flatMap(({ cells }) => cells),
    columns.map(({ role }, index) => role === 'title' || index === firstTitle),
    width - 2 * (INSET - CELL_PADDING),
  );

  const head = labels.every(isBlank)
    ? undefined
    : row(wrapCells(headCells, widths), `${look} head`, summary ? type.padding + 3 : 2, summary ? 0 : 4);

  const body = rows.flatMap(({ cells, note = '', style = '', continues }, index) => {
    const next = rows[index + 1];
    const parts = [
      ...inParts(wrapCells(cells, widths)),
      ...(isBlank(note) ? [] : inParts(noteCells(note, dense ? 'dense9' : 'small', widths, firstTitle))),
    ];
    const boxes = parts.map((part, position) => {
      const isLast = position === parts.length - 1;
      const opens = position === 0 && !continues;
      const closes = isLast && !next?.continues;
      return {
        ...row(
          part,
          `${look} ${style} ${closes ? 'line' : ''}`,
          opens ? type.padding : 0,
          closes ? type.padding : 0,
        ),
        repeatedHead: head,
        keepWithNext: isLast && (style === 'group' || isSum(next) || next?.continues),
      };
    });
    return withoutStrayLines(boxes);
  });

  const boxes = head ? [keptWithNext(head), ...body] : body;
  return summary ? keptTogether(boxes) : boxes;
}
