import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { onboard, until } from './support/app';
import { picture } from './support/pictures';
import { LEGS, settle } from './support/tour';

const SMALLEST_TARGET = 48;
const TARGETS =
  ':is(input, textarea, select, [role=button], [role=checkbox], [role=radio], [role=tab]):visible';

async function violations(page) {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).setLegacyMode().exclude('iframe');
  // What lies behind a dialog is dimmed on purpose.
  if (await page.locator('[aria-modal]').count()) axe.include('[aria-modal]');
  return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

const smallTargets = (page) =>
  page
    .locator(TARGETS)
    .evaluateAll(
      (targets, minSize) =>
        targets
          .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
          .map(
            (target) =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth} × ${target.offsetHeight}`,
          ),
      SMALLEST_TARGET,
    );

async function faultsOn(page, series, screen) {
  await settle(page);
  await picture(page, series, screen);
  return [...(await violations(page)), ...(await smallTargets(page))].map((fault) => `${screen}: ${fault}`);
}

test.setTimeout(180_000);

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const { name, walk } of LEGS) {
      test(`${name} leg passes axe and has large targets`, async ({ page }) => {
        const faults = [];
        await walk(page, 'en', async (stop) =>
          faults.push(...(await faultsOn(page, `${colorScheme}/${name}`, stop))),
        );
        expect(faults).toEqual([]);
      });
    }

    test('the screen of a failed start passes axe and has large targets', async ({ page, context }) => {
      await onboard(page);
      const secondTab = await context.newPage();
      await secondTab.goto('/');
      await until(secondTab, 'trouble');
      expect(await faultsOn(secondTab, `${colorScheme}/start`, 'trouble')).toEqual([]);
    });
  });
}
