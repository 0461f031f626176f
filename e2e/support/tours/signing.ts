import { drawSignature, fill, tap, taps, until } from '../app';
import { openReturningJob } from '../signing';
import { TYPED } from '../tourSteps';

export async function signingTour(page, language, visit) {
  await openReturningJob(page, language);
  await tap(page, 'create-pdf');
  await until(page, 'pdf-pages');
  await visit('preview-unsigned');
  await tap(page, 'remove-watermark');
  await visit('upgrade');
  await taps(page, 'back', 'back', 'sign');
  await until(page, 'signer-suggestion');
  await visit('signature');
  await tap(page, 'report-language');
  await visit('language-sheet');
  await taps(page, 'sheet-done', 'sign-details');
  await visit('whole-report');
  await tap(page, 'modal-close');
  await drawSignature(page);
  await visit('signature-nameless');
  await tap(page, 'back');
  await visit('discard-dialog');
  await tap(page, 'dialog-cancel');
  await fill(page, { 'signer-name': TYPED.signer });
  await tap(page, 'signature-confirm');
  await until(page, 'pdf-pages');
  await visit('preview');
}
