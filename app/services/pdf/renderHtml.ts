import escape from 'lodash/escape';

import { translator } from '@/locales';

import { layOutBlocks } from './blockLayout';
import type { PrintDocument, Sheet } from './document';
import { BODY_WIDTH, PAGE, SPACINGS, type Spacing } from './geometry';
import { firstHead, pageFoot, runningHead } from './headerFooter';
import { prepareLogos, type LogoCell } from './logos';
import { htmlOf, type PageBox } from './markup';
import { paginate } from './paginate';
import { accentStyle, STYLESHEET } from './stylesheet';

const FOOT_CLEARANCE = 8;

/** The roomiest spacing that keeps a sheet to one page. One that runs on anyway gets the regular spacing. */
function bestFit(pagesAt: (spacing: Spacing) => PageBox[][]): PageBox[][] {
  const regular = pagesAt(SPACINGS.regular);
  if (regular.length > 2) return regular;
  for (const spacing of regular.length === 1 ? [SPACINGS.roomy] : [SPACINGS.snug, SPACINGS.tight]) {
    const pages = pagesAt(spacing);
    if (pages.length === 1) return pages;
  }
  return regular;
}

function sheetHtml(sheet: Sheet, printed: PrintDocument, logoCell: LogoCell, watermark: boolean): string {
  const { language = printed.language, template = printed.template, blocks, compact } = sheet;
  const t = translator(language);
  const head = firstHead({ sheet, template, logoCell, t });
  const furtherHead = runningHead(sheet);
  const room = PAGE.height - PAGE.top - PAGE.bottom - pageFoot(sheet, template, 1, 1).height - FOOT_CLEARANCE;
  const pages = bestFit((spacing) =>
    paginate([...head, ...layOutBlocks(blocks, { width: BODY_WIDTH, spacing, compact })], room, furtherHead),
  );
  const mark = watermark ? `<p class="watermark">${escape(t('pdf.watermark'))}</p>` : '';
  const sections = pages
    .map((boxes, index) => htmlOf([...boxes, pageFoot(sheet, template, index + 1, pages.length)]))
    .map((content) => `<section class="page">${content}${mark}</section>`);
  return `<article lang="${language}" style="${accentStyle(template.accentColor)}">${sections.join('\n')}</article>`;
}

/** One block for each page, with all that the page needs: WebKit repeats nothing by itself. */
export function renderHtml(printed: PrintDocument, { watermark }: { watermark: boolean }): string {
  const { language, sheets, fileName } = printed;
  const { logoRules, logoCell } = prepareLogos(sheets);
  return `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${PAGE.width}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escape(fileName.replace(/\.pdf$/, ''))}</title>
<style>${STYLESHEET}${logoRules}</style></head>
<body>${sheets.map((sheet) => sheetHtml(sheet, printed, logoCell, watermark)).join('\n')}</body></html>`;
}
