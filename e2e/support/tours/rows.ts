import { backupOf, buyFromPrompt, fill, openSetting, tap, taps, until } from '../app';
import { addLongMaterial, startRestored, TYPED, writeLongReport } from '../tourSteps';

export async function rowsTour(page, language, visit) {
  await startRestored(page, language, backupOf(3, '2027-01', language));
  await writeLongReport(page);
  await fill(page, { 'time-break': '999' });
  await tap(page, 'sign');
  await visit('time-blocked');
  await fill(page, { 'time-break': '45' });
  await taps(page, 'add-material', 'remove-material');
  await visit('undo');
  await addLongMaterial(page);
  await visit('material');
  await tap(page, 'back');
  await openSetting(page, 'technicians');
  await tap(page, 'add-technician');
  await buyFromPrompt(page);
  await fill(page, { 'technician-name': TYPED.person });
  await tap(page, 'save');
  await until(page, 'technician-row');
  await taps(
    page,
    'back',
    'back',
    'new-report',
    'date-yesterday',
    'report-technician',
    'span-suggestion',
    'same-times',
  );
  await visit('crew');
}
