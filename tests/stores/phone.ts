import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { exportBackup, importBackup } from '@/stores/backup';
import { closeDraft, currentReport, flushDraft } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { loadHistory } from '@/stores/history';
import { setDetails } from '@/stores/reportEdits';
import { signReport, startReport } from '@/stores/reportLifecycle';
import { addTimeEntry } from '@/stores/rowEdits';
import { finishOnboarding, startApp } from '@/stores/startup';

import { values } from '../mocks/asyncStorage';
import { disk, File } from '../mocks/fileSystem';
import { resetStore } from '../mocks/iap';
import { SIGNATURE_PNG } from '../mocks/images';

export const MORNING = { start: '07:00', end: '12:00', breakMin: 30, rate: 150 };

export function wipePhone() {
  closeDraft();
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
  await startReport();
  setDetails({ clientName: 'Keller AG', ...details });
  addTimeEntry(MORNING);
  await flushDraft();
  return currentReport();
}

export const sign = () => signReport({ signerName: 'R. Keller', signaturePng: SIGNATURE_PNG });

export const lastShared = () => new File(shareAsync.mock.lastCall[0]).text();

export async function exportedFile() {
  await exportBackup();
  return lastShared();
}

export function offerFile(text) {
  const file = new File('file:///downloads/backup.json');
  file.write(text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, size: file.size }] });
}

export async function importFile(text) {
  offerFile(text);
  const stopAnswering = useFeedback.subscribe(({ question }) => question?.answer(true));
  await importBackup();
  stopAnswering();
  // As Home does: only a listed report can be opened.
  await loadHistory(50);
}

export async function writeReports(count, details = {}) {
  for (let n = 1; n <= count; n++) await writeReport({ clientName: `Client ${n}.`, ...details });
}
