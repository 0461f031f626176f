import compact from 'lodash/compact';

import { isBlank, oneLine } from '@/domain/formats';
import type { Company, Template } from '@/domain/schemas';
import type { Translate } from '@/locales';

import type { Sheet } from './document';
import { BODY_WIDTH, COMPACT_LOGO, GUTTER, INSET, LOGO, type TextStyle } from './geometry';
import type { LogoCell } from './logos';
import {
  gap,
  isTooTall,
  row,
  spacer,
  stack,
  textLines,
  widthFor,
  type PageBox,
  type RowCell,
} from './markup';
import { paragraphsOf } from './wrapText';

const MAX_ADDRESS_LINES = 8;
const MAX_COMPACT_ADDRESS_LINES = 3;
const MAX_MARGIN_LINES = 4;
const PAGE_NUMBER_WIDTH = 56;
const THIRD = Math.floor(BODY_WIDTH / 3);

/** Keeps the user's line breaks, unless there are so many that they would crowd out the report. */
function smallPrint(text: string, maxLines: number, width: number): PageBox[] {
  const lines = paragraphsOf(text).filter((line) => !isBlank(line));
  return lines.length > 0
    ? textLines(lines.join(lines.length > maxLines ? ' · ' : '\n'), 'small', width)
    : [];
}

const widthLeftBy = (cells: RowCell[]) => cells.reduce((rest, { width }) => rest - width, BODY_WIDTH);

/** As wide as its text, up to `limit`. */
function rightAligned(text: string, style: TextStyle, limit: number, drop = 0): RowCell {
  const width = Math.min(limit, widthFor([text], style));
  return { lines: [gap(drop), ...textLines(text, style, width)], width: width + INSET, className: 'right' };
}

function stampCells({ stamp }: Sheet, style: TextStyle, padding: number): RowCell[] {
  if (!stamp) return [];
  const width = Math.min(THIRD, widthFor([stamp], style));
  const frame = stack(textLines(stamp, style, width), 'stamp', padding, padding + 3);
  return [spacer(INSET), { lines: [gap(padding), frame], width: width + 2 * INSET }];
}

function titleRow(sheet: Sheet): PageBox {
  const { title, subtitle, reference, referenceInFacts } = sheet;
  const right = [
    ...(referenceInFacts ? [] : [rightAligned(reference, 'name', THIRD, 7)]),
    ...stampCells(sheet, 'strong', 3),
  ];
  const width = widthLeftBy(right);
  const lines = [
    ...textLines(title, 'title', width),
    ...(subtitle ? textLines(oneLine(subtitle), 'name', width) : []),
  ];
  return row([{ lines, width }, ...right], 'rule', 0, 7);
}

interface HeadSource {
  sheet: Sheet;
  template: Template;
  logoCell: LogoCell;
  t: Translate;
}

const senderLines = ({ name, address, uid }: Company, width: number, { sheet, t }: HeadSource) => [
  ...textLines(oneLine(name), sheet.compact ? 'strong' : 'name', width),
  gap(2),
  ...smallPrint(address, sheet.compact ? MAX_COMPACT_ADDRESS_LINES : MAX_ADDRESS_LINES, width),
  ...smallPrint(uid ? oneLine(`${t('field.uid')} ${uid}`) : '', 1, width),
];

function headerLines({ headerText }: Template, width: number): PageBox[] {
  const lines = smallPrint(headerText, MAX_MARGIN_LINES, width);
  return lines.length > 0 ? [gap(6), ...lines] : [];
}

/** Beside the logo, or under it where it is so long that it may have to run over pages. */
function letterhead(source: HeadSource): PageBox[] {
  const { company, logoPng } = source.sheet;
  const letterheadLines = (width: number) => [
    ...(company ? senderLines(company, width, source) : []),
    ...headerLines(source.template, width),
  ];
  if (!company || !logoPng) return letterheadLines(BODY_WIDTH);
  const logo = source.logoCell(logoPng, LOGO);
  const width = BODY_WIDTH - GUTTER - logo.width;
  const beside = row([{ lines: letterheadLines(width), width }, spacer(GUTTER), logo]);
  return isTooTall(beside) ? [...logo.lines, gap(6), ...letterheadLines(BODY_WIDTH)] : [beside];
}

/** Title, subtitle and reference on the left, and the letterhead on the right. */
function compactHead(source: HeadSource): PageBox {
  const { company, logoPng, title, reference } = source.sheet;
  const subtitle = oneLine(source.sheet.subtitle ?? '');
  const logo = company && logoPng ? [spacer(INSET + 4), source.logoCell(logoPng, COMPACT_LOGO)] : [];
  const senderWidth = Math.floor(widthLeftBy(logo) * 0.4);
  const sender = company
    ? [
        spacer(INSET),
        { lines: senderLines(company, senderWidth, source), width: senderWidth, className: 'right' },
      ]
    : [];
  const width = widthLeftBy([...sender, ...logo]);
  const stamp = stampCells(source.sheet, 'dense10Bold', 0);
  const referenceWidth = Math.min(widthFor([reference], 'body'), widthLeftBy([...stamp, ...sender, ...logo]));
  const lines = [
    ...textLines(title, 'title', width),
    ...(subtitle ? textLines(subtitle, 'name', width) : []),
    gap(2),
    row([{ lines: textLines(reference, 'body', referenceWidth), width: referenceWidth }, ...stamp]),
  ];
  return row([{ lines, width }, ...sender, ...logo], 'rule', 0, 7);
}

/** The top of a sheet's first page. */
export function firstHead(source: HeadSource): PageBox[] {
  const low = source.sheet.compact && compactHead(source);
  if (low && !isTooTall(low)) return [low, ...headerLines(source.template, BODY_WIDTH)];
  const above = letterhead(source);
  return [...above, gap(above.length > 0 ? 16 : 0), titleRow(source.sheet)];
}

/** The top of every further page. */
export function runningHead(sheet: Sheet): PageBox {
  const { company, title, subtitle, reference } = sheet;
  const right = [
    rightAligned(oneLine(company?.name ?? ''), 'label', THIRD, 2),
    ...stampCells(sheet, 'dense10Bold', 0),
  ];
  const width = widthLeftBy(right);
  const caption = oneLine(compact([`${title} ${reference}`, subtitle]).join(' · '));
  return stack([
    row([{ lines: textLines(caption, 'strong', width), width }, ...right], 'rule', 0, 7),
    gap(12),
  ]);
}

export function pageFoot({ reference }: Sheet, template: Template, page: number, pageCount: number): PageBox {
  const right = [
    rightAligned(reference, 'small', THIRD),
    {
      lines: textLines(`${page} / ${pageCount}`, 'small', PAGE_NUMBER_WIDTH),
      width: PAGE_NUMBER_WIDTH,
      className: 'right',
    },
  ];
  const width = widthLeftBy(right);
  return row(
    [{ lines: smallPrint(template.footerText, MAX_MARGIN_LINES, width), width }, ...right],
    'foot',
    5,
    1,
  );
}
