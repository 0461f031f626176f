import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/constants/languages';

import { findLayoutFaults } from './support/layoutFaults';
import { picture } from './support/pictures';
import { LEGS, settle } from './support/tour';
import { yogaFaults } from './support/yoga';

/** The web build reads the text size once, so each takes a walk of its own. Windows are resized at each stop. */
const WINDOWS_BY_TEXT_SIZE = {
  100: [
    { width: 320, height: 568 },
    { width: 375, height: 667 },
    { width: 820, height: 1180 },
    { width: 1180, height: 820 },
  ],
  130: [{ width: 360, height: 740 }],
  200: [{ width: 390, height: 844 }],
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.setTimeout(180_000);

async function resize(page, size) {
  await page.setViewportSize(size);
  await settle(page);
}

for (const { name, walk } of LEGS) {
  for (const [percent, windows] of Object.entries(WINDOWS_BY_TEXT_SIZE)) {
    for (const language of LANGUAGES) {
      test(`${name} leg, ${language}, ${percent}% text: all is whole, and where a phone would put it`, async ({
        page,
        context,
      }) => {
        await page.setViewportSize(windows[0]);
        const browser = await context.newCDPSession(page);
        await browser.send('Page.setFontSizes', {
          fontSizes: { standard: Math.round(0.16 * Number(percent)) },
        });
        const seen = new Set();
        await walk(page, language, async (stop) => {
          const faults = [];
          for (const size of windows) {
            await resize(page, size);
            for (const fault of [...(await page.evaluate(findLayoutFaults)), ...(await yogaFaults(page))]) {
              if (!seen.has(fault)) faults.push(`${stop} at ${size.width}: ${fault}`);
              seen.add(fault);
            }
            await picture(page, `${size.width}-${language}/${name}`, stop);
          }
          expect.soft(faults).toEqual([]);
          if (windows.length > 1) await resize(page, windows[0]);
        });
      });
    }
  }
}
