import { drawSignature, fill, tap, taps, until } from '../app';
import { addLongMaterial, startEmpty, TYPED, writeLongReport } from '../tourSteps';

export async function signingTour(page, language, visit) {
  await startEmpty(page, language);
  await writeLongReport(page);
  await addLongMaterial(page);
  await tap(page, 'add-material');
  await visit('upgrade');
  await taps(page, 'back', 'task', 'create-pdf');
  await until(page, 'pdf-pages');
  await visit('preview-unsigned');
  await taps(page, 'back', 'sign');
  await until(page, 'signature-pad');
  await visit('signature');
  await tap(page, 'report-language');
  await visit('language-sheet');
  await tap(page, 'sheet-done');
  await drawSignature(page);
  await visit('signature-nameless');
  await fill(page, { 'signer-name': TYPED.signer });
  await tap(page, 'signature-confirm');
  await until(page, 'pdf-pages');
  await visit('preview');
  await tap(page, 'back');
  await visit('signed');
  await tap(page, 'edit-signed');
  await visit('edit-dialog');
}
