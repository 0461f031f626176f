import escape from 'lodash/escape';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { translator } from '@/locales';

import { layOutBlocks } from './blockLayout';
import type { PrintDocument, Sheet, SheetBlock } from './document';
import { BODY_WIDTH, PAGE, SPACINGS, type Spacing } from './geometry';
import { firstHead, pageFoot, runningHead } from './headerFooter';
import { prepareLogos, type LogoCell } from './logos';
import { htmlOf, type PageBox } from './markup';
import { paginate } from './paginate';
import { accentStyle, STYLESHEET } from './stylesheet';

const FOOT_CLEARANCE = 8;

/** Up to this many table rows, a sheet is likely to fit its page at the roomy spacing, so that is tried first. */
const FEW_ROWS = 12;

/** The roomiest spacing that keeps a sheet to one page. One that runs on anyway gets the regular spacing. */
function bestFit(blocks: SheetBlock[], layOut: (spacing: Spacing) => PageBox[][]): PageBox[][] {
  const pagesAt = memoize(layOut);
  const { roomy, regular, snug, tight } = SPACINGS;
  const fits = (spacing: Spacing) => pagesAt(spacing).length === 1;
  const rows = sumBy(blocks, (block) => (block.kind === 'table' ? block.rows.length : 0));
  if (rows <= FEW_ROWS && fits(roomy)) return pagesAt(roomy);
  if (pagesAt(regular).length > 2) return pagesAt(regular);
  return pagesAt((fits(regular) ? [roomy] : [snug, tight]).find(fits) ?? regular);
}

function sheetHtml(sheet: Sheet, printed: PrintDocument, logoCell: LogoCell, watermark: boolean): string {
  const { language = printed.language, template = printed.template, blocks, compact } = sheet;
  const t = translator(language);
  const head = firstHead({ sheet, template, logoCell, t });
  const furtherHead = runningHead(sheet);
  const room = PAGE.height - PAGE.top - PAGE.bottom - pageFoot(sheet, template, 1, 1).height - FOOT_CLEARANCE;
  const pages = bestFit(blocks, (spacing) =>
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
