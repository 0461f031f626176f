import { isBlank, oneLine } from '@/domain/formats';
import type { Template } from '@/domain/schemas';
import type { Translate } from '@/locales';

import type { Sheet } from './document';
import { BODY_WIDTH, LOGO } from './geometry';
import { gap, pngTag, row, stack, textLines, type Strip } from './markup';

const MAX_ADDRESS_LINES = 8;
const MAX_MARGIN_LINES = 4;
const HALF = BODY_WIDTH / 2;
const PAGE_NUMBER_WIDTH = 70;

/** Keeps the user's line breaks, unless there are so many that they would crowd out the report. */
function compact(text: string, maxLines: number): string {
  const lines = text.split(/[\r\n\u2028\u2029]/).filter((line) => !isBlank(line));
  return lines.join(lines.length > maxLines ? ' · ' : '\n');
}

const optionalLines = (text: string, width: number) => (isBlank(text) ? [] : textLines(text, 'small', width));

/** The top of a sheet's first page. */
export function letterhead(
  { company, logoPng, title, reference }: Sheet,
  template: Template,
  t: Translate,
): Strip[] {
  const width = BODY_WIDTH - LOGO.width;
  const sender = [
    ...textLines(oneLine(company.name), 'company', width),
    ...optionalLines(compact(company.address, MAX_ADDRESS_LINES), width),
    ...optionalLines(company.uid ? oneLine(`${t('field.uid')} ${company.uid}`) : '', width),
  ];
  const logo = logoPng ? [{ html: pngTag(logoPng, 'logo'), height: LOGO.height }] : [];
  const header = optionalLines(compact(template.headerText, MAX_MARGIN_LINES), BODY_WIDTH);
  return [
    row([
      { lines: sender, width },
      { lines: logo, width: LOGO.width, align: 'right' },
    ]),
    ...(header.length > 0 ? [gap(8), ...header] : []),
    gap(18),
    row(
      [
        { lines: textLines(title, 'title', HALF), width: HALF },
        { lines: [gap(9), ...textLines(reference, 'heading', HALF)], width: HALF, align: 'right' },
      ],
      'rule',
      4,
    ),
    gap(4),
  ];
}

/** The top of every further page. */
export const runningHead = ({ company, title, reference }: Sheet): Strip =>
  stack([
    row(
      [
        { lines: textLines(oneLine(company.name), 'label', HALF), width: HALF },
        { lines: textLines(`${title} ${reference}`, 'strong', HALF), width: HALF, align: 'right' },
      ],
      'rule',
      5,
    ),
    gap(10),
  ]);

export function pageFoot(template: Template, page: number, pageCount: number): Strip {
  const width = BODY_WIDTH - PAGE_NUMBER_WIDTH;
  return row(
    [
      { lines: optionalLines(compact(template.footerText, MAX_MARGIN_LINES), width), width },
      {
        lines: textLines(`${page} / ${pageCount}`, 'small', PAGE_NUMBER_WIDTH),
        width: PAGE_NUMBER_WIDTH,
        align: 'right',
      },
    ],
    'foot',
    6,
  );
}
