import { expect, test } from '@playwright/test';

import { renderHtml } from '@/services/pdf/renderHtml';

import { crewJob, LONG_WORDS } from '../tests/pdf/crew';
import {
  allTicked,
  documentOf,
  draft,
  LOGO,
  pngOfSize,
  materials,
  monthDocumentOf,
  monthOfReports,
  sampleSetup,
  signed,
} from '../tests/pdf/samples';
import { expectSoundPrint, imagesOf, inBothEngines, readPdf } from './support/printing';

const NOTE = 'Replaced the leaking valve under the sink and tested the line at 6 bar. ';

function report(changes, setup = sampleSetup()) {
  return documentOf(signed(setup, changes), setup, LOGO);
}

function everyFieldFull(pattern) {
  const fill = (length) => pattern.repeat(length).slice(0, length);
  const setup = sampleSetup();
  Object.assign(setup.companies[0], { name: fill(200), address: fill(1000), uid: fill(200) });
  Object.assign(setup.template, { headerText: fill(500), footerText: fill(500), accentColor: '#ffff00' });
  Object.assign(setup.slots[0], { label: fill(200), defaultKey: undefined });
  Object.assign(setup.technicians[0], { name: fill(200), label: fill(200) });
  const changes = {
    clientName: fill(200),
    siteAddress: fill(1000),
    orderReference: fill(200),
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
  'the widest letters': everyFieldFull('Œ'),
  'a line break after every letter': everyFieldFull('W\n'),
  German: inLanguage('de'),
  English: inLanguage('en'),
  French: inLanguage('fr'),
  Italian: inLanguage('it'),
  'a month of 45 reports': month(),
};

const clean = (document) => renderHtml(document, { watermark: false });
const wordsOf = (pages) => pages.flatMap(({ words }) => words);
const findWord = (pages, text) => wordsOf(pages).find((word) => word.text === text);

/** Each of these words is there, and no word is split. */
function expectWhole(pages, expected) {
  const words = wordsOf(pages).map(({ text }) => text);
  expect(words).toEqual(expect.arrayContaining(expected));
  expect(words.filter((word) => /.-$/.test(word))).toEqual([]);
}

inBothEngines((print) => {
  for (const [name, sample] of Object.entries(SAMPLES)) {
    test(`prints ${name}`, async ({ page }, info) => {
      await expectSoundPrint(print, page, info, sample);
    });
  }

  test('prints a crew of six on one page, their long names whole', async ({ page }, info) => {
    const { setup, job } = crewJob('de');
    const { pages } = await expectSoundPrint(print, page, info, report(job, setup));
    expect(pages).toHaveLength(1);
    expectWhole(pages, LONG_WORDS);

    const [client, town, order] = ['Oberdiessbach', 'Lausanne', 'A-2027-118'].map((text) =>
      findWord(pages, text),
    );
    expect(order.left, 'the order reference is beside the address').toBeGreaterThan(client.right);
    expect(order.top).toBeLessThan(town.bottom);
  });

  test('prints long names whole in a month', async ({ page }, info) => {
    const { setup, job } = crewJob('de');
    const reports = [
      draft(setup, { ...job, date: '2026-12-01' }),
      draft(setup, { ...job, date: '2026-12-02', number: 43, clientName: 'Verpackungseinheiten AG' }),
    ];
    const { pages } = await expectSoundPrint(print, page, info, monthDocumentOf(reports, setup));
    expectWhole(pages, LONG_WORDS);
  });

  test('prints a logo that is in the file once on each of its sheets', async ({ page }, info) => {
    const sheets = [SAMPLES.German, SAMPLES.French, SAMPLES.Italian].flatMap((document) => document.sheets);
    const { file } = await expectSoundPrint(print, page, info, { ...SAMPLES.German, sheets });
    expect(imagesOf(file).filter(({ width, height }) => Math.abs(width - height) < 1)).toHaveLength(3);
  });

  test('prints a square and a wide logo large, sharp and undistorted', async ({ page }, info) => {
    const setup = sampleSetup();
    const document = documentOf(draft(setup), setup);
    const sheets = [false, true].flatMap((compact) =>
      [pngOfSize(260, 260), pngOfSize(720, 144)].map((logoPng) => ({
        ...document.sheets[0],
        logoPng,
        compact,
      })),
    );
    const logos = imagesOf(await print(page, clean({ ...document, sheets }), info.outputPath('logos.pdf')));
    expect(logos).toHaveLength(4);
    for (const [square, wide] of [logos.slice(0, 2), logos.slice(2)]) {
      expect(square.height).toBeGreaterThanOrEqual(20);
      expect(square.width / square.height).toBeCloseTo(1, 1);
      expect(wide.width).toBeGreaterThanOrEqual(45);
      expect(wide.width / wide.height).toBeCloseTo(5, 1);
      expect(Math.min(square.dpi, wide.dpi)).toBeGreaterThan(250);
    }
  });

  test('prints indents, and right-to-left text from the right', async ({ page }, info) => {
    const notes = 'Cellar\n    indented\nהחלפנו FIRST ברז SECOND';
    const pages = readPdf(await print(page, clean(report({ notes })), info.outputPath('notes.pdf')));
    expect(findWord(pages, 'indented').left).toBeGreaterThan(findWord(pages, 'Cellar').left + 5);
    expect(findWord(pages, 'FIRST').left).toBeGreaterThan(findWord(pages, 'SECOND').right);
  });
});

test('no line is wider than its box, and nothing reaches the footer', async ({ page }) => {
  const scripts = ['கிருஷ்ணமூர்த்தி ', 'استبدال الصمام ', 'החלפנו ברז ', 'Жшщ Ωμέγα '].map(everyFieldFull);
  const samples = [...Object.values(SAMPLES), ...scripts];
  const compact = samples.map((sample) => ({
    ...sample,
    sheets: sample.sheets.map((sheet) => ({ ...sheet, compact: true, subtitle: sheet.company?.name })),
  }));
  for (const sample of [...samples, ...compact]) {
    await page.setContent(clean(sample));
    const tooWide = await page
      .locator('p')
      .evaluateAll((lines) =>
        lines.filter((line) => line.scrollWidth > line.clientWidth).map((line) => line.textContent),
      );
    expect(tooWide).toEqual([]);
    const clearances = await page
      .locator('.foot')
      .evaluateAll((feet) =>
        feet.map(
          (foot) =>
            foot.getBoundingClientRect().top - foot.previousElementSibling.getBoundingClientRect().bottom,
        ),
      );
    expect(Math.min(...clearances)).toBeGreaterThan(4);
  }
});

test('a signature of any shape sits on its line, undistorted', async ({ page }) => {
  const setup = sampleSetup();
  for (const [width, height] of [
    [440, 30],
    [440, 136],
    [60, 136],
  ]) {
    await page.setContent(
      clean(documentOf({ ...signed(setup), signaturePng: pngOfSize(width, height) }, setup)),
    );
    const ink = await page.locator('.ink').boundingBox();
    const line = await page.locator('.signing-line:has(.ink)').boundingBox();
    expect(line.y + line.height - (ink.y + ink.height)).toBeCloseTo(2, 0);
    expect(ink.width).toBeLessThanOrEqual(line.width);
    expect(ink.width / ink.height).toBeCloseTo(width / height, 1);
  }
});
