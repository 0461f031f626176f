import escape from 'lodash/escape';

import { translator } from '@/locales';

import { blockStrips } from './blockStrips';
import type { PrintDocument, Sheet } from './document';
import { PAGE } from './geometry';
import { htmlOf, keptWithNext, type Strip } from './markup';
import { letterhead, pageFoot, runningHead } from './headerFooter';
import { paginate } from './paginate';
import { stylesheet } from './stylesheet';

const FOOT_CLEARANCE = 10;

function bodyStrips({ blocks }: Sheet): Strip[] {
  const strips: Strip[] = [];
  for (const block of blocks) {
    // Neither a signature nor a remark on the total may stand on a page without what it is about.
    const follows =
      block.kind === 'signature' || block.kind === 'notice' || (block.kind === 'text' && !block.heading);
    if (follows) strips.push(...strips.splice(-1).map(keptWithNext));
    for (const strip of blockStrips(block)) strips.push(strip);
  }
  return strips;
}

/** One block for each page, with all that the page needs: WebKit repeats nothing by itself. */
export function renderHtml(printed: PrintDocument, { watermark }: { watermark: boolean }): string {
  const { language, template, sheets, fileName } = printed;
  const t = translator(language);
  const room = PAGE.height - PAGE.top - PAGE.bottom - pageFoot(template, 1, 1).height - FOOT_CLEARANCE;
  const pages = sheets.flatMap((sheet) =>
    paginate([...letterhead(sheet, template, t), ...bodyStrips(sheet)], room, runningHead(sheet)),
  );
  const mark = watermark ? `<p class="watermark">${escape(t('pdf.watermark'))}</p>` : '';
  const body = pages
    .map((strips, index) => htmlOf([...strips, pageFoot(template, index + 1, pages.length)]))
    .map((content) => `<section class="page">${content}${mark}</section>`)
    .join('\n');

  return `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${PAGE.width}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escape(fileName.replace(/\.pdf$/, ''))}</title>
<style>${stylesheet(template.accentColor)}</style></head>
<body>${body}</body></html>`;
}
