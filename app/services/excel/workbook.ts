import type { Cell, CellStyle, WriteSheet } from 'hucre/xlsx';
import clamp from 'lodash/clamp';
import max from 'lodash/max';

import { MINUTES_PER_DAY } from '@/domain/parsing';

type Value = string | number | undefined;

/** A day is YYYY-MM-DD, and a clock time is minutes since the midnight that begins the row's day. */
type Kind = 'text' | 'number' | 'hours' | 'percent' | 'day' | 'clock';

export interface TableColumn<Row> {
  label: string;
  kind: Kind;
  value: (row: Row) => Value;
}

interface Worksheet {
  name: string;
  columns: Omit<TableColumn<never>, 'value'>[];
  rows: Value[][];
  /** Stands above the column heads. */
  notice?: string;
}

export const tableOf = <Row>(rows: Row[], columns: TableColumn<Row>[]) => ({
  columns,
  rows: rows.map((row) => columns.map((column) => column.value(row))),
});

const LEFT: CellStyle = { alignment: { horizontal: 'left' } };
// The indent keeps a head clear of its filter button, and a figure clear of the text beside it.
const RIGHT: CellStyle = { alignment: { horizontal: 'right', indent: 2 } };
const STYLES: Record<Kind, CellStyle> = {
  text: { ...LEFT, numFmt: '@' },
  number: RIGHT,
  hours: { ...RIGHT, numFmt: '0.00' },
  percent: { ...RIGHT, numFmt: '0%' },
  day: { ...LEFT, numFmt: 'dd\\.mm\\.yyyy' },
  clock: { ...LEFT, numFmt: 'hh:mm' },
};
const FONT = { name: 'Calibri', size: 11 };
const HEAD: CellStyle = {
  font: { ...FONT, bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: 'E5E5EA' } },
};
const NOTICE: CellStyle = { font: { ...FONT, bold: true, color: { rgb: 'D70015' } } };
/** In characters. The spare ones leave room for the filter's button. */
const WIDTH = { spare: 4, max: 44 };

function toCell(value: Value, kind?: Kind) {
  if (value === undefined || value === '') return null;
  if (typeof value === 'number') return kind === 'clock' ? value / MINUTES_PER_DAY : value;
  // The library counts days in UTC.
  if (kind === 'day') return new Date(`${value}T00:00:00Z`);
  // The format would read _x0041_ as the letter A.
  return value.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
}

/** What a cell needs beyond its column's format. */
function exceptionFor(value: Value, kind?: Kind): Partial<Cell> | undefined {
  // As plain text, the library would write "#N/A" as an error.
  if (typeof value === 'string') return value.startsWith('#') ? { richText: [{ text: value }] } : undefined;
  const days = kind === 'clock' && value ? Math.floor(value / MINUTES_PER_DAY) : 0;
  return days > 0 ? { style: { ...STYLES.clock, numFmt: `${STYLES.clock.numFmt}" +${days}"` } } : undefined;
}

/** An .xlsx file in which text stays text, and numbers, dates and times can be counted with in any locale. */
export function writeWorkbook(worksheets: Worksheet[]): Promise<Uint8Array> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use, to spare the start-up.
  const { writeXlsx, rangeRef } = require('hucre/xlsx') as typeof import('hucre/xlsx');
  const sheets = worksheets.map(({ name, columns, rows, notice }): WriteSheet => {
    const top = [...(notice ? [[notice], []] : []), columns.map(({ label }) => label)];
    const head = top.length - 1;
    const cells = new Map<string, Partial<Cell>>(
      columns.map(({ kind }, column) => [
        `${head},${column}`,
        { style: { ...HEAD, alignment: STYLES[kind].alignment } },
      ]),
    );
    if (notice) cells.set('0,0', { style: NOTICE });
    const body = rows.map((values, row) =>
      values.map((value, column) => {
        const kind = columns[column]?.kind;
        const exception = exceptionFor(value, kind);
        if (exception) cells.set(`${top.length + row},${column}`, exception);
        return toCell(value, kind);
      }),
    );
    return {
      name,
      rows: [...top, ...body],
      cells,
      columns: columns.map(({ label, kind }, column) => {
        const longest = max(
          rows.map(({ [column]: value }) => (typeof value === 'string' ? value.length : 6)),
        );
        return {
          style: STYLES[kind],
          width: clamp(longest ?? 0, label.length, WIDTH.max) + WIDTH.spare,
        };
      }),
      freezePane: { rows: top.length },
      autoFilter: { range: rangeRef(head, 0, head + rows.length, columns.length - 1) },
      pageSetup: {
        paperSize: 'a4',
        orientation: 'landscape',
        fitToPage: true,
        fitToWidth: 1,
        fitToHeight: 0,
      },
    };
  });
  return writeXlsx({ sheets, defaultFont: FONT });
}
