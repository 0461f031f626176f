import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import unescape from 'lodash/unescape';

const outputOf = (command, ...args) => execFileSync(command, args, { maxBuffer: 2 ** 28, stdio: 'pipe' });

export async function printWithChromium(page, html, file) {
  await page.setContent(html);
  await page.pdf({ path: file, preferCSSPageSize: true, printBackground: true });
  return file;
}

export async function printWithWebKit(_page, html, file) {
  writeFileSync(`${file}.html`, html);
  outputOf('xvfb-run', '-a', process.env.PRINT_WEBKIT, `${file}.html`, file);
  return file;
}

const WORD = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

/** Each page's size and words, in points. */
export function readPdf(file) {
  const pages = outputOf('pdftotext', '-raw', '-bbox', file, '-').toString().split('<page ').slice(1);
  return pages.map((page) => {
    const [width, height] = page.match(/[\d.]+/g).map(Number);
    const words = [...page.matchAll(WORD)].map((match) => {
      const [left, top, right, bottom] = match.slice(1, 5).map(Number);
      return { left, top, right, bottom, text: unescape(match[5].replaceAll('&apos;', "'")) };
    });
    return { width, height, words, text: words.map(({ text }) => text).join(' ') };
  });
}

export const countImages = (file) =>
  outputOf('pdfimages', '-list', file)
    .toString()
    .match(/^ +\d+ +\d+ image/gm)?.length ?? 0;

/** A page's pixels, from 0 for black to 255 for white. */
export const greysOf = (file, page) =>
  outputOf('pdftoppm', '-gray', '-r', '30', '-f', `${page}`, '-l', `${page}`, file);
