import { create } from 'zustand';

import { BACKUP_MEGABYTES, INPUT_LIMITS } from '@/constants/inputLimits';
import type { Setup } from '@/domain/schemas';
import type { Translate } from '@/locales';
import { backupFiles } from '@/platform/backupFiles';
import type { IncomingFile } from '@/platform/contracts';
import { logoFolder } from '@/platform/logoFolder';
import { BACKUP_FORMAT } from '@/services/backup/format';
import { readBackup } from '@/services/backup/readBackup';
import { writeBackup } from '@/services/backup/writeBackup';
import { saveLogo, loadLogo, logoName } from '@/services/logos';
import { highestCounters } from '@/services/storage/layout';

import { runAction } from './runAction';
import { closeDraft, flushDraft } from './draft';
import { ask, showToast } from './feedback';
import { useMonthChoice } from './month';
import {
  announceReportChange,
  currentSetup,
  currentTranslator,
  refreshToday,
  repository,
  useSession,
} from './session';
import { changeSetup } from './settings';

export const useBackupRun = create<{ task?: 'export' | 'import'; percent?: number }>(() => ({}));

const onProgress = (share: number) =>
  useBackupRun.setState({ percent: Math.min(100, Math.round(share * 100)) });

async function runTask(task: 'export' | 'import', work: () => Promise<void>): Promise<void> {
  if (useBackupRun.getState().task) return;
  useBackupRun.setState({ task });
  await runAction(work, `failure.${task}`);
  useBackupRun.setState({}, true);
}

export const exportBackup = () =>
  runTask('export', async () => {
    const t = currentTranslator();
    const draftStored = await flushDraft();
    const file = await backupFiles.create(`${BACKUP_FORMAT}_${refreshToday()}.json`);
    const source = { setup: currentSetup(), reports: repository().reports, loadLogo, onProgress };
    const { bytes, lostReports, lostSignatures } = await writeBackup(file, source);
    await file.share();
    const gaps = [
      lostReports !== undefined && t('backup.lostReports'),
      lostSignatures > 0 && t('backup.lostSignatures', { count: lostSignatures }),
      !draftStored && t('backup.lostDraft'),
      bytes > INPUT_LIMITS.backupBytes && t('backup.tooLarge', { megabytes: BACKUP_MEGABYTES }),
    ].filter(Boolean);
    showToast({
      message: [t('backup.exported'), ...gaps].join(' '),
      tone: gaps.length > 0 ? 'error' : 'success',
    });
    // The file is out, whether or not its date can be noted.
    await changeSetup(() => ({ lastExportAt: new Date().toISOString() })).catch(() => {});
  });

const counts = ({ companies, technicians }: Setup, reports: number, t: Translate) =>
  [
    t('count.reports', { count: reports }),
    t('count.companies', { count: companies.length }),
    t('count.technicians', { count: technicians.length }),
  ].join(', ');

function confirmImport(incoming: Setup, incomingReports: number): Promise<boolean> {
  const t = currentTranslator();
  const { setup } = repository();
  const inFile = t('backup.inFile', { counts: counts(incoming, incomingReports, t) });
  const onPhone = setup && t('backup.onPhone', { counts: counts(setup, repository().reports.count, t) });
  return ask({
    title: t(setup ? 'backup.replaceTitle' : 'backup.restoreTitle'),
    message: [inFile, onPhone, setup && t('backup.replaceWarning')].filter(Boolean).join('\n\n'),
    confirm: t(setup ? 'backup.replace' : 'backup.restore'),
    destructive: !!setup,
  });
}

async function restoreFrom(file: IncomingFile): Promise<void> {
  await flushDraft();
  const replacement = await repository().beginReplacement();
  try {
    const read = await readBackup(file, { addImages: replacement.addImages, logoName, onProgress });
    if (!(await confirmImport(read.setup, read.reports.length))) return await replacement.abandon();
    const logos: string[] = [];
    for (const png of read.logoPngs) logos.push(await saveLogo(png));
    await flushDraft();
    const old = repository().setup;
    const setup = { ...read.setup, lastExportAt: old?.lastExportAt };
    // The phone's counters too, so that no number is given twice.
    const counters = highestCounters(read.counters, old ? repository().reports.counters : {});
    await replacement.commit({ setup, reports: read.reports, counters }, onProgress);
    closeDraft();
    // The import stands; an unused logo that stays is only litter.
    await logoFolder.keepOnly(logos).catch(() => {});
  } catch (error) {
    await replacement.abandon();
    throw error;
  }
  useMonthChoice.setState({}, true);
  useSession.setState({ setup: repository().setup });
  announceReportChange();
  showToast({ message: currentTranslator()('backup.imported'), tone: 'success' });
}

export const importBackup = () =>
  runTask('import', async () => {
    const file = await backupFiles.pick();
    if (file) await restoreFrom(file);
  });
