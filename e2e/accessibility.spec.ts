import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { addMaterial, onboard, openSetting, sign, tap, writeReport } from './support/app';

const SMALLEST_TARGET = 48;
const TARGETS =
  ':is(input, textarea, select, [role=button], [role=checkbox], [role=radio], [role=tab]):visible';
const SETTINGS = ['companies', 'technicians', 'template', 'language', 'backup', 'upgrade', 'about'];

/** The way to each screen from Home. */
const SCREENS = {
  Home: async () => {},
  Monthly: (page) => tap(page, 'tab-monthly'),
  Editor: (page) => writeReport(page).then(() => addMaterial(page)),
  Signature: (page) => writeReport(page).then(() => tap(page, 'sign')),
  Preview: (page) => writeReport(page).then(() => sign(page)),
  Settings: (page) => tap(page, 'open-settings'),
  ...Object.fromEntries(SETTINGS.map((name) => [`Settings, ${name}`, (page) => openSetting(page, name)])),
};

async function violations(page) {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).exclude('iframe').setLegacyMode();
  return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

const smallTargets = (page) =>
  page
    .locator(TARGETS)
    .evaluateAll(
      (targets, least) =>
        targets
          .filter(
            (target) => target.role !== 'switch' && Math.min(target.offsetWidth, target.offsetHeight) < least,
          )
          .map(
            (target) =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth} × ${target.offsetHeight}`,
          ),
      SMALLEST_TARGET,
    );

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [name, open] of Object.entries(SCREENS)) {
      test(`${name} passes axe and has large targets`, async ({ page }) => {
        await onboard(page);
        await open(page);
        await page.waitForTimeout(300);
        expect([...(await violations(page)), ...(await smallTargets(page))]).toEqual([]);
      });
    }
  });
}
