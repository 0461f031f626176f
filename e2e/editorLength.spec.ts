import { expect, test } from '@playwright/test';

import { control, editorHeight, tap, until } from './support/app';
import { busyFirmBackup, CLIENTS, openReportOf } from './support/editorSamples';
import { buyPro, startRestored } from './support/tourSteps';

/** What the time and material suggestions on show add to the screen. */
const suggestionsHeight = (page) =>
  control(page, /^(span|material)-suggestion$/).evaluateAll((chips) =>
    [...new Set<HTMLElement>(chips.map((chip) => chip.parentElement.parentElement))]
      .map((strip) => strip.offsetHeight + 2 * parseFloat(getComputedStyle(strip).marginBottom))
      .reduce((sum, height) => sum + height, 0),
  );

test.use({ viewport: { width: 390, height: 844 } });

for (const language of ['en', 'de', 'fr', 'it']) {
  for (const { name, client, timeRows, limit } of [
    { name: 'a call-out', client: CLIENTS.callOut, timeRows: 2, limit: 1900 },
    { name: 'a crew of six', client: CLIENTS.crew, timeRows: 6, limit: 2300 },
  ]) {
    test(`${name} scrolls through at most ${limit} pt (${language})`, async ({ page }, info) => {
      await startRestored(page, language, busyFirmBackup(language));
      await buyPro(page);
      await tap(page, 'new-report');
      await until(page, 'span-suggestion');
      await until(page, 'material-suggestion');
      const allSuggestions = await suggestionsHeight(page);
      await tap(page, 'back');

      await openReportOf(page, client);
      if (client === CLIENTS.callOut) await until(page, 'as-last-time');
      await expect(control(page, 'time-row')).toHaveCount(timeRows);
      await expect(control(page, 'material-row')).toHaveCount(3);
      await expect(control(page, 'task')).toHaveCount(19);

      // Cards with several closed rows put their suggestions away. They count all the same.
      const height = (await editorHeight(page)) - (await suggestionsHeight(page)) + allSuggestions;
      info.annotations.push({ type: 'height', description: `${height} pt` });
      expect(height).toBeGreaterThan(844);
      expect(height).toBeLessThanOrEqual(limit);
    });
  }
}
