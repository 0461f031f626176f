import { expect, test } from '@playwright/test';
import mean from 'lodash/mean';

import { monthTitle } from '@/domain/labels';
import { newestFirst } from '@/domain/reportOrder';
import { translator } from '@/locales';

import { backupText, variedHistory } from '../tests/support/variedHistory';
import { control, pdfPages, tap, type, until } from './support/app';
import { captionOf, cardsInView, scrollToReport } from './support/homeList';
import { settle } from './support/tour';
import { buyPro, startRestored } from './support/tourSteps';

const history = variedHistory(1500);
const listed = newestFirst(history.reports);
const disputed = listed.find(({ date, status }) => date < '2025-11-26' && status === 'signed');
disputed.notes = 'Wasserschaden in der Waschküche behoben';
const wanted = listed.filter(({ notes, status }) => notes.includes('Boiler') && status === 'draft')[70];
wanted.billedAt = undefined;

test.beforeEach(async ({ page }) => {
  test.slow();
  await startRestored(page, 'de', await backupText(history));
  await buyPro(page);
});

test('a report from 14 months back is found and shared again in 4 taps and one word', async ({ page }) => {
  await tap(page, 'search');
  await page.keyboard.type('wasserschaden');
  await expect(control(page, 'match-reason')).toHaveText([/Wasserschaden in der Waschküche/], {
    timeout: 30_000,
  });
  await tap(page, 'report-row');
  await tap(page, 'create-pdf');
  await expect(pdfPages(page).getByText(disputed.notes)).toBeVisible();
  const sheet = pdfPages(page).locator('body');
  await sheet.evaluate((body) => void (window.print = () => (body.dataset.printed = 'yes')));
  await tap(page, 'share');
  await expect(sheet).toHaveAttribute('data-printed', 'yes');
});

test('the list reaches the last report and is never blank at rest, with the month in view', async ({
  page,
}) => {
  const list = control(page, 'report-list');

  const expectRowsUnderTheirMonth = () =>
    expect(async () => {
      const cards = await list.evaluate(cardsInView);
      const first = listed.findIndex((report) => cards[0].includes(captionOf(report)));
      expect(cards.length).toBeGreaterThanOrEqual(4);
      cards.forEach((card, index) => expect(card).toContain(captionOf(listed[first + index])));
      const headings = page.getByText(monthTitle(listed[first].date.slice(0, 7), translator('de')));
      await expect(headings.last()).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 10_000 });

  for (const row of [300, 800, 1200, 1499]) {
    expect(await scrollToReport(list, listed[row])).toBeLessThan(120);
    await expectRowsUnderTheirMonth();
    await expect(page.getByText(captionOf(listed[row]))).toBeInViewport();
  }

  for (const share of [0.5, 0.05, 0.93, 0.31, 0]) {
    await list.evaluate((element, to) => (element.scrollTop = element.scrollHeight * to), share);
    await expectRowsUnderTheirMonth();
  }
  await expect(control(page, 'pinned-month')).toHaveCount(0);
});

test('dragged to its end, the list loads more but does not scroll on by itself', async ({ page }) => {
  const list = control(page, 'report-list');
  for (let drag = 0; drag < 4; drag++) {
    const end = await list.evaluate((element) => {
      element.scrollTop = element.scrollHeight;
      return { top: element.scrollTop, height: element.scrollHeight };
    });
    await expect.poll(() => list.evaluate((element) => element.scrollHeight)).toBeGreaterThan(end.height);
    await settle(page);
    expect(await list.evaluate((element) => element.scrollTop)).toBe(end.top);
  }
});

test('coming back keeps the search and the place, also after a long time', async ({ page }) => {
  const list = control(page, 'report-list');
  await type(page, 'search', 'boiler');
  await until(page, 'match-reason');
  await scrollToReport(list, wanted);
  await list.evaluate((element) => (element.scrollTop -= 200));
  const card = control(page, 'report-row').filter({ hasText: captionOf(wanted) });
  await card.hover();
  const { y } = await card.boundingBox();
  // Every batch that flew past counts with its real height.
  const height = mean(
    await control(page, 'report-row').evaluateAll((cards) => cards.map((shown) => shown.offsetHeight)),
  );
  const cardsAbove = listed.filter((report) => /boiler/i.test(JSON.stringify(report))).indexOf(wanted);
  expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(cardsAbove * height);
  // Before the browser has reported the end of this scroll.
  await card.evaluate((element) => {
    element.closest('[data-testid="report-list"]').dispatchEvent(new Event('scroll'));
    element.click();
  });
  await type(page, 'client-name', 'Favre');
  await page.clock.fastForward('10:00');
  await tap(page, 'back');
  await expect(card).toContainText('Favre');
  await tap(page, 'tab-monthly');
  await tap(page, 'tab-reports');
  await expect(control(page, 'search')).toHaveValue('boiler');
  await expect.poll(async () => (await card.boundingBox()).y).toBe(y);
});
