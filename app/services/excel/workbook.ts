import type { Cell, CellStyle, WriteSheet } from 'hucre/xlsx';
import clamp from 'lodash/clamp';
import max from 'lodash/max';

import { MINUTES_PER_DAY } from '@/domain/parsing';

type Value = string | number | undefined;

export interface TableColumn<Row> {
  label: string;
  /** A day is YYYY-MM-DD, and a clock time is minutes since the midnight that begins the row's day. */
  kind: 'text' | 'number' | 'hours' | 'percent' | 'day' | 'clock';
  value: (row: Row) => Value;
}

export interface Worksheet {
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

const NUMBER_FORMATS = {
  text: '@',
  number: undefined,
  hours: '0.00',
  percent: '0%',
  day: 'dd\\.mm\\.yyyy',
  clock: 'hh:mm',
};
const HEAD: CellStyle = {
  font: { bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: 'E5E5EA' } },
};
const NOTICE: CellStyle = { font: { bold: true, color: { rgb: 'D70015' } } };
/** In characters. The spare ones leave room for the filter's button. */
const WIDTH = { spare: 4, max: 44 };

function toCell(value: Value, kind?: TableColumn<never>['kind']) {
  if (value === undefined || value === '') return null;
  if (typeof value === 'number') return kind === 'clock' ? value / MINUTES_PER_DAY : value;
  // The library counts days in UTC.
  if (kind === 'day') return new Date(`${value}T00:00:00Z`);
  // The format would read _x0041_ as the letter A.
  return value.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
}

/** What a cell needs beyond its column's format. */
function exceptionFor(value: Value, kind?: TableColumn<never>['kind']): Partial<Cell> | undefined {
  // As plain text, the library would write "#N/A" as an error.
  if (typeof value === 'string') return value.startsWith('#') ? { richText: [{ text: value }] } : undefined;
  const days = kind === 'clock' && value ? Math.floor(value / MINUTES_PER_DAY) : 0;
  return days > 0 ? { style: { numFmt: `${NUMBER_FORMATS.clock}" +${days}"` } } : undefined;
}

/** An .xlsx file in which text stays text, and numbers, dates and times can be counted with in any locale. */
export function writeWorkbook(worksheets: Worksheet[]): Promise<Uint8Array> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use, to spare the start-up.
  const { writeXlsx, rangeRef } = require('hucre/xlsx') as typeof import('hucre/xlsx');
  const sheets = worksheets.map(({ name, columns, rows, notice }): WriteSheet => {
    const top = [...(notice ? [[notice], []] : []), columns.map(({ label }) => label)];
    const head = top.length - 1;
    const cells = new Map<string, Partial<Cell>>(
      columns.map((_, column) => [`${head},${column}`, { style: HEAD }]),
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
          numFmt: NUMBER_FORMATS[kind],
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
  return writeXlsx({ sheets });
}
