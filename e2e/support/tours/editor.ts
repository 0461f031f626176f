import { tap, taps, until } from '../app';
import { startEmpty, writeLongReport } from '../tourSteps';

export async function editorTour(page, language, visit) {
  await startEmpty(page, language);
  await writeLongReport(page);
  await visit('editor');
  await tap(page, 'task');
  await visit('editor-tasks');
  await tap(page, 'delete-report');
  await visit('delete-dialog');
  await taps(page, 'dialog-cancel', 'back', 'new-report');
  await until(page, 'client-suggestion');
  await visit('editor-suggestions');
}
