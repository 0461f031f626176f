import { expect } from '@playwright/test';

import { STANDARD_LAYOUT } from '@/domain/setup';

import { backupOf, buyFromPrompt, control, openSetting, tap, taps, type, until } from '../app';
import { startRestored } from '../tourSteps';

/** From a Pro phone on which one section was emptied. */
function backupWithLayout(language) {
  const backup = JSON.parse(backupOf(0, undefined, language));
  const moved = backup.slots.filter(({ section }) => section === 'middleBlock');
  const slotSections = Object.fromEntries(moved.map(({ id }) => [id, 'control']));
  return JSON.stringify({
    ...backup,
    template: { ...backup.template, layout: { ...STANDARD_LAYOUT, slotSections } },
  });
}

export async function templateTour(page, language, visit) {
  await startRestored(page, language, backupWithLayout(language));
  await openSetting(page, 'template');
  await until(page, 'layout-not-in-effect');
  await expect(control(page, 'sample-page')).toHaveAttribute('data-pages', 'loaded');
  await visit('template');
  await tap(page, 'sample-open');
  await visit('sample');
  await taps(page, 'modal-close', 'heading-control');
  await buyFromPrompt(page);
  await type(page, 'heading-text', 'Kontrolle und Abnahme');
  await visit('heading');
  await tap(page, 'sheet-done');
  await type(page, 'template-accent', '#12');
  await control(page, 'slot-label').nth(6).fill('Boiler entkalkt und Anode ersetzt');
  await visit('open-checkbox');
  await tap(page, 'slot-section');
  await visit('sections');
}
