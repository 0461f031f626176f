import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { control, shown, tap } from './support/app';

for (const [width, height] of [
  [360, 740],
  [375, 667],
  [390, 844],
]) {
  test(`the disclaimer, Start and Restore are in view without scrolling at ${width} × ${height}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto('/');
    for (const language of LANGUAGES) {
      await tap(page, `language-${language}`);
      await expect(shown(page, translator(language)('about.disclaimer'))).toBeInViewport({ ratio: 1 });
      await expect(control(page, 'onboarding-done')).toBeInViewport({ ratio: 1 });
      await expect(control(page, 'onboarding-restore')).toBeInViewport({ ratio: 1 });
    }
  });
}
