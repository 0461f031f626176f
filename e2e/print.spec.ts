import { expect, test } from '@playwright/test';

import { renderHtml } from '@/services/pdf/renderHtml';

import { linesOf, pagesOf } from '../tests/pdf/pages';
import {
  allTicked,
  documentOf,
  LOGO,
  materials,
  monthDocumentOf,
  monthOfReports,
  sampleSetup,
  signed,
} from '../tests/pdf/samples';
import { countImages, greysOf, printWithChromium, printWithWebKit, readPdf } from './support/printing';

const MARGIN_POINTS = 24;
const NOTE = 'Replaced the leaking valve under the sink and tested the line at 6 bar. ';

function report(changes, setup = sampleSetup()) {
  return documentOf(signed(setup, changes), setup, LOGO);
}

function everyFieldFull(pattern) {
  const fill = (length) => pattern.repeat(length).slice(0, length);
  const setup = sampleSetup();
  Object.assign(setup.companies[0], { name: fill(200), address: fill(1000) });
  Object.assign(setup.template, { headerText: fill(500), footerText: fill(500), accentColor: '#ffff00' });
  Object.assign(setup.slots[0], { label: fill(200), defaultKey: undefined });
  setup.technicians[0].name = fill(200);
  const changes = {
    clientName: fill(200),
    siteAddress: fill(1000),
    notes: fill(2000),
    checks: allTicked(setup),
    materials: materials(3).map((line) => ({ ...line, name: fill(200), unit: fill(20) })),
  };
  return documentOf(signed(setup, changes, fill(200)), setup, LOGO);
}

function inLanguage(language) {
  const setup = sampleSetup(language);
  const clientName = "Kovačević & Şahin, Петровић, D'Angelo <Bau>";
  return report({ clientName, checks: allTicked(setup), notes: NOTE }, setup);
}

function month() {
  const setup = sampleSetup();
  return monthDocumentOf(monthOfReports(setup, 45), setup);
}

const SAMPLES = {
  'a short report': report({}),
  '60 materials': report({ materials: materials(60) }),
  '20,000 characters of notes': report({ notes: NOTE.repeat(300).slice(0, 20_000) }),
  'unbroken words': everyFieldFull('Rohrleitungsdichtung'),
  'wide capitals': everyFieldFull('WWMW ÆŒ@WM '),
  German: inLanguage('de'),
  English: inLanguage('en'),
  French: inLanguage('fr'),
  Italian: inLanguage('it'),
  'a month of 45 reports': month(),
};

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

for (const [engine, print] of Object.entries({ Chromium: printWithChromium, WebKit: printWithWebKit })) {
  test.describe(engine, () => {
    // One at a time, since two xvfb-run can pick the same display.
    test.describe.configure({ mode: 'default' });
    test.skip(engine === 'WebKit' && !process.env.PRINT_WEBKIT, 'PRINT_WEBKIT names no print command');

    for (const [name, sample] of Object.entries(SAMPLES)) {
      test(`prints ${name}`, async ({ page }, info) => {
        const html = renderHtml(sample, { watermark: false });
        const clean = await print(page, html, info.outputPath('pro.pdf'));
        const free = await print(page, renderHtml(sample, { watermark: true }), info.outputPath('free.pdf'));
        const planned = pagesOf(html);
        const printed = readPdf(clean);

        expect(printed).toHaveLength(planned.length);
        expect(readPdf(free)).toHaveLength(planned.length);
        expect(countImages(clean)).toBe(html.split('<img').length - 1);
        printed.forEach((sheet, index) => {
          expectSoundPage(sheet, planned[index]);
          expectWatermark(greysOf(free, index + 1), greysOf(clean, index + 1));
        });
      });
    }
  });
}

test('no line is wider than its box', async ({ page }) => {
  for (const sample of Object.values(SAMPLES)) {
    await page.setContent(renderHtml(sample, { watermark: false }));
    const tooWide = await page
      .locator('p')
      .evaluateAll((lines) =>
        lines.filter((line) => line.scrollWidth > line.clientWidth).map((line) => line.textContent),
      );
    expect(tooWide).toEqual([]);
  }
});
