import { backupOf, tap, until } from '../app';
import { buyPro, startRestored } from '../tourSteps';

export async function monthlyTour(page, language, visit) {
  await startRestored(page, language, backupOf(40, '2027-01', language));
  await tap(page, 'tab-monthly');
  await until(page, 'month-incomplete');
  await visit('month-incomplete');
  await tap(page, 'month-title');
  await visit('month-sheet');
  await tap(page, 'sheet-done');
  await buyPro(page);
  await until(page, 'day-total');
  await visit('month');
  await tap(page, 'month-previous');
  await visit('month-empty');
}
