import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/constants/languages';

import { findLayoutFaults } from './support/layoutFaults';
import { picture } from './support/pictures';
import { tour } from './support/tour';

const DEVICES = {
  small: { width: 320, height: 568, textScale: 1 },
  enlarged: { width: 360, height: 740, textScale: 1.3 },
  doubled: { width: 390, height: 844, textScale: 2 },
  tablet: { width: 820, height: 1180, textScale: 1 },
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.setTimeout(180_000);

for (const [device, { textScale, ...viewport }] of Object.entries(DEVICES)) {
  for (const language of LANGUAGES) {
    test(`nothing is cut off or overlaps: ${device}, ${language}`, async ({ page, context }) => {
      await page.setViewportSize(viewport);
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * textScale) } });
      const faults = [];
      await tour(page, language, async (name) => {
        await page.waitForTimeout(100);
        faults.push(...(await page.evaluate(findLayoutFaults)).map((fault) => `${name}: ${fault}`));
        await picture(page, `${device}-${language}`, name);
      });
      expect([...new Set(faults)]).toEqual([]);
    });
  }
}
