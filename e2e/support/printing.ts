import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import unescape from 'lodash/unescape';

import { renderHtml } from '@/services/pdf/renderHtml';

import { linesOf, pagesOf } from '../../tests/pdf/pages';

const outputOf = (command, ...args) => execFileSync(command, args, { maxBuffer: 2 ** 28, stdio: 'pipe' });

export async function printWithChromium(page, html, file) {
  await page.setContent(html);
  await page.pdf({ path: file, preferCSSPageSize: true, printBackground: true });
  return file;
}

async function printWithWebKit(_page, html, file) {
  writeFileSync(`${file}.html`, html);
  // Two xvfb-run that search from the same number can pick the same display.
  const display = 100 + (process.pid % 1000) * 10;
  const fonts = `FONTCONFIG_FILE=${path.join(__dirname, 'fonts.conf')}`;
  outputOf(
    'env',
    fonts,
    'xvfb-run',
    '-n',
    `${display}`,
    '-a',
    process.env.PRINT_WEBKIT,
    `${file}.html`,
    file,
  );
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

/** Each image's size on paper in millimetres, and its resolution. */
export const imagesOf = (file) =>
  outputOf('pdfimages', '-list', file)
    .toString()
    .split('\n')
    .map((line) => line.trim().split(/ +/))
    .filter((fields) => fields[2] === 'image')
    .map((fields) => {
      const [dpi, verticalDpi] = fields.slice(-4).map(Number);
      return { width: (fields[3] / dpi) * 25.4, height: (fields[4] / verticalDpi) * 25.4, dpi };
    });

export const countImages = (file) => imagesOf(file).length;

/** A page's pixels, from 0 for black to 255 for white. */
const greysOf = (file, page) =>
  outputOf('pdftoppm', '-gray', '-r', '30', '-f', `${page}`, '-l', `${page}`, file);

const MARGIN_POINTS = 22;
const squeezed = (text) => text.replace(/\s/g, '');
const overlap = (a, b) =>
  a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 2 && b.top < a.bottom - 2;

function expectSoundPage({ width, height, words, text }, html) {
  expect(Math.abs(width - 595) + Math.abs(height - 842), 'distance from A4').toBeLessThan(3);
  expect(squeezed(text)).toBe(squeezed(linesOf(html).join('')));
  const outside = words.filter(
    ({ left, top, right, bottom }) => Math.min(left, top, width - right, height - bottom) < MARGIN_POINTS,
  );
  expect(outside).toEqual([]);
  expect(words.filter((a) => words.some((b) => a !== b && overlap(a, b)))).toEqual([]);
}

function expectWatermark(free, clean) {
  const shades = [...clean].flatMap((grey, index) =>
    grey === 255 && free[index] < 250 ? [free[index]] : [],
  );
  expect(shades.length, 'shaded pixels').toBeGreaterThan(300);
  expect(Math.min(...shades), 'the darkest of them').toBeGreaterThan(200);
}

/** Prints a document with and without its watermark, and holds each page against what was planned. */
export async function expectSoundPrint(print, page, info, document) {
  const html = renderHtml(document, { watermark: false });
  const file = await print(page, html, info.outputPath('pro.pdf'));
  const free = await print(page, renderHtml(document, { watermark: true }), info.outputPath('free.pdf'));
  const planned = pagesOf(html);
  const pages = readPdf(file);

  expect(pages).toHaveLength(planned.length);
  expect(readPdf(free)).toHaveLength(planned.length);
  expect(countImages(file)).toBe(html.split('<img').length - 1);
  pages.forEach((sheet, index) => {
    expectSoundPage(sheet, planned[index]);
    expectWatermark(greysOf(free, index + 1), greysOf(file, index + 1));
  });
  return { file, pages };
}

/** Declares the same tests for Chromium, which stands in for Android, and WebKit, for iOS. */
export function inBothEngines(declareTests) {
  for (const [engine, print] of Object.entries({ Chromium: printWithChromium, WebKit: printWithWebKit })) {
    test.describe(engine, () => {
      test.skip(engine === 'WebKit' && !process.env.PRINT_WEBKIT, 'PRINT_WEBKIT names no print command');
      declareTests(print);
    });
  }
}
