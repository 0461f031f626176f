import { control, fill, tap, taps, until } from '../app';
import { backupWithCallOut } from '../callOut';
import { buyPro, startRestored, TYPED, writeLongReport } from '../tourSteps';

const MATERIAL = 'Unterputz-Spülkasten mit Betätigungsplatte, weiss, 12 cm';

export async function rowsTour(page, language, visit) {
  await startRestored(page, language, backupWithCallOut({ language, people: 3, materials: 30 }));
  await writeLongReport(page);
  await fill(page, { 'time-break': '0.30' });
  await tap(page, 'sign');
  await visit('time-blocked');

  await fill(page, { 'time-start': '22', 'time-end': '11', 'time-break': '1' });
  await tap(page, 'add-material');
  await fill(page, { 'material-name': MATERIAL, 'material-qty': '12.000', 'material-unit': TYPED.unit });
  await visit('hints');

  await fill(page, { 'material-qty': "1'250.125" });
  await tap(page, 'remove-material');
  await visit('undo');
  await tap(page, 'time-row');
  await taps(page, 'remove-time', 'add-material');
  await fill(page, { 'material-name': MATERIAL, 'material-qty': "1'250.125", 'material-unit': TYPED.unit });
  await taps(page, 'span-suggestion', 'add-time');
  await visit('next-time');

  await fill(page, { 'time-start': '917' });
  await tap(page, 'back');
  await until(page, 'running-stop');
  await visit('running');

  await buyPro(page);
  await control(page, 'report-row').nth(1).click();
  await control(page, 'time-row').first().click();
  await fill(page, { 'time-end': '11' });
  await until(page, 'change-for-crew');
  await visit('crew');
}
