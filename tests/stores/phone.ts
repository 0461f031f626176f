import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { exportBackup } from '@/stores/backupExport';
import { importBackup } from '@/stores/backupImport';
import { closeDrafts, flushDrafts, getReport, useDrafts } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { buildPages } from '@/stores/printing';
import { setDetails } from '@/stores/reportEdits';
import { signReport, startReport } from '@/stores/reportLifecycle';
import { addTimeEntry } from '@/stores/rowEdits';
import { sharePdf } from '@/stores/sharing';
import { finishOnboarding, startApp } from '@/stores/startup';

import { values } from '../mocks/asyncStorage';
import { disk, File } from '../mocks/fileSystem';
import { resetStore } from '../mocks/iap';
import { SIGNATURE_PNG } from '../mocks/images';

export const MORNING = { start: '07:00', end: '12:00', breakMin: 30, rate: 150 };

export function wipePhone() {
  closeDrafts();
  values.clear();
  disk.clear();
  resetStore();
  jest.clearAllMocks();
}

export async function setUpPhone() {
  wipePhone();
  await startApp();
  await finishOnboarding({
    language: 'en',
    companyName: 'Muster Sanitär',
    address: '',
    ownName: 'Anna Muster',
  });
}

export async function writeReport(details = {}) {
  const id = await startReport();
  setDetails(id, { clientName: 'Keller AG', ...details });
  addTimeEntry(id, MORNING);
  await flushDrafts();
  return getReport(id);
}

/** Of the report that was opened last. */
export const openId = () => Object.keys(useDrafts.getState()).at(-1);
export const currentReport = () => getReport(openId());

export const sign = (id = openId()) =>
  signReport(id, { signerName: 'R. Keller', signaturePng: SIGNATURE_PNG });
export const share = (reportId = openId()) => sharePdf({ kind: 'report', reportId });
export const pdfHtml = async (reportId = openId()) => (await buildPages({ kind: 'report', reportId })).html;

/** Gives this answer to every question during `action`, and resolves to the last one. */
export async function answering(yes, action) {
  let asked;
  const stop = useFeedback.subscribe(({ question }) => {
    asked = question ?? asked;
    question?.answer(yes);
  });
  await action().finally(stop);
  return asked;
}

export const lastShared = () => new File(shareAsync.mock.lastCall[0]).text();

export async function exportedFile() {
  await answering(true, exportBackup);
  return lastShared();
}

export function offerFile(text) {
  const file = new File('file:///downloads/backup.json');
  file.write(text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, size: file.size }] });
}

export function importFile(text, yes = true) {
  offerFile(text);
  return answering(yes, importBackup);
}

export async function writeReports(count, details = {}) {
  for (let n = 1; n <= count; n++) await writeReport({ clientName: `Client ${n}.`, ...details });
}
