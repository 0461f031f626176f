import { expect, test } from '@playwright/test';

import { control, until } from './support/app';
import { busyFirmBackup, CLIENTS, openReportOf } from './support/editorSamples';
import { buyPro, startRestored } from './support/tourSteps';

const scrollHeight = (page) =>
  control(page, 'report-body').evaluate((body) => {
    let scroller = body;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    return scroller.scrollHeight;
  });

test.use({ viewport: { width: 390, height: 844 } });

for (const language of ['en', 'de', 'fr', 'it']) {
  for (const { name, client, timeRows, limit } of [
    { name: 'a call-out', client: CLIENTS.callOut, timeRows: 2, limit: 1900 },
    { name: 'a crew of six', client: CLIENTS.crew, timeRows: 6, limit: 2300 },
  ]) {
    test(`${name} scrolls through at most ${limit} pt (${language})`, async ({ page }, info) => {
      await startRestored(page, language, busyFirmBackup(language));
      await buyPro(page);
      await openReportOf(page, client);
      await until(page, 'span-suggestion');
      await until(page, 'material-suggestion');
      if (client === CLIENTS.callOut) await until(page, 'as-last-time');
      await expect(control(page, 'time-row')).toHaveCount(timeRows);
      await expect(control(page, 'material-row')).toHaveCount(3);
      await expect(control(page, 'task')).toHaveCount(19);

      const height = await scrollHeight(page);
      info.annotations.push({ type: 'height', description: `${height} pt` });
      expect(height).toBeGreaterThan(844);
      expect(height).toBeLessThanOrEqual(limit);
    });
  }
}
