import { sampleMonth } from '../../../tests/billing/sampleMonth';
import { backupJson } from '../../../tests/support/backupJson';
import { control, fill, openSetting, tap, taps, until } from '../app';
import { startRestored } from '../tourSteps';

export async function clientsTour(page, language, visit) {
  await startRestored(page, language, backupJson(sampleMonth(language)));
  await taps(page, 'tab-monthly', 'month-view-clients');
  await until(page, 'no-client-row');
  await visit('clients');
  await control(page, 'client-row').first().click();
  await until(page, 'client-summed');
  await visit('client');
  await tap(page, 'mark-billed');
  await visit('client-incomplete');
  await tap(page, 'dialog-confirm');
  await until(page, 'unmark-billed');
  await visit('client-billed');

  await page.reload();
  await openSetting(page, 'companies');
  await tap(page, 'company-row');
  await fill(page, { 'company-uid': 'CHE-123.456.789', 'company-next-number': '2' });
  await tap(page, 'save');
  await visit('company-number-used');
  await fill(page, { 'company-next-number': 'MM-154300' });
  await tap(page, 'save');
  await visit('company-number-skip');
}
