import { control, fill, tap, taps, until } from '../app';
import { busyFirmBackup, CLIENTS, openReportOf } from '../editorSamples';
import { buyPro, startRestored, TYPED } from '../tourSteps';

export async function editorTour(page, language, visit) {
  await startRestored(page, language, busyFirmBackup(language, ['materials', 'notes']));
  await openReportOf(page, CLIENTS.callOut);
  await visit('editor');
  await control(page, 'report-technician').nth(1).click();
  await visit('hand-over-dialog');
  await taps(page, 'dialog-cancel', 'back');

  await buyPro(page);
  await openReportOf(page, CLIENTS.revised);
  await tap(page, 'more-details');
  await fill(page, {
    'client-name': TYPED.client,
    'client-email': 'info@example',
    'report-date': '2027-02-01',
  });
  await visit('editor-details');
  await tap(page, 'report-menu');
  await visit('editor-menu');
  await tap(page, 'delete-report');
  await visit('delete-dialog');
  await taps(page, 'dialog-cancel', 'back');

  await openReportOf(page, CLIENTS.day);
  await visit('timesheet');
  await tap(page, 'whole-form');
  await visit('timesheet-whole');
  await taps(page, 'report-menu', 'report-company');
  await visit('company-sheet');
  await tap(page, 'company-option');
  await visit('move-dialog');
  await taps(page, 'dialog-cancel', 'report-menu', 'mark-billed');
  await until(page, 'toast');
  await tap(page, 'type-site');
  await visit('billed-dialog');
  await taps(page, 'dialog-cancel', 'back', 'report-row');
  await until(page, 'edit-signed');
  await visit('signed-report');
  await tap(page, 'edit-signed');
  await visit('edit-dialog');
  await taps(page, 'dialog-cancel', 'back', 'new-report');
  await until(page, 'client-suggestion');
  await visit('editor-new');
}
