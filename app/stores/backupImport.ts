import { dayOf, shiftDay } from '@/domain/calendar';
import { momentTitle } from '@/domain/labels';
import type { Translate } from '@/locales';
import { backupFiles } from '@/platform/backupFiles';
import type { Comparison, Counts } from '@/services/backup/compareData';
import { removeReplaced, restoreBackup, restoreReplaced } from '@/services/backup/restore';
import { logoStore } from '@/services/logos';

import { runBackupTask, showProgress } from './backupTask';
import { closeDrafts, flushDrafts } from './draft';
import { ask, askToDiscard, showToast } from './feedback';
import { currentTranslator, refreshToday, repository, resetViews, useSession } from './session';

const KEPT_DAYS = 30;

/** The last day on which data that an import replaced is kept. */
export const keptUntil = (replacedAt: string) => shiftDay(dayOf(new Date(replacedAt)), KEPT_DAYS);

const countsText = (counts: Counts, t: Translate) =>
  (['reports', 'companies', 'technicians'] as const)
    .map((kind) => t(`count.${kind}`, { count: counts[kind] }))
    .join(', ');

const confirmReplacing =
  (source: 'file' | 'earlier') =>
  ({ date, incoming, current, lost }: Comparison) => {
    const t = currentTranslator();
    const losses = [
      lost.signed > 0 && t('backup.losesSigned', { count: lost.signed }),
      lost.unsigned > 0 && t('backup.losesUnsigned', { count: lost.unsigned }),
      lost.absences > 0 && t('backup.losesAbsences', { count: lost.absences }),
    ].filter(Boolean);
    const holds = t(`backup.${source}Holds`, { counts: countsText(incoming, t) });
    const paragraphs = current
      ? [
          `${holds}\n${t('backup.onPhone', { counts: countsText(current, t) })}`,
          losses.length > 0 ? [...losses, t('backup.lossReason')].join(' ') : t('backup.losesNone'),
          t('backup.replaceWarning', { days: KEPT_DAYS }),
        ]
      : [holds];
    return ask({
      title: t(current ? 'backup.replaceTitle' : 'backup.restoreTitle'),
      subject: date && t(`backup.${source}Date`, { moment: momentTitle(date) }),
      message: paragraphs.join('\n\n'),
      confirm: t(current ? 'backup.replace' : 'backup.restore'),
      destructive: !!current,
    });
  };

const showStoredData = () =>
  useSession.setState({ setup: repository().setup, replacedAt: repository().replacedAt });

async function replaceData(replace: () => Promise<boolean>, message: 'imported' | 'undone'): Promise<void> {
  if (!(await flushDrafts()) && !(await askToDiscard(currentTranslator()))) return;
  if (!(await replace())) return;
  closeDrafts();
  showStoredData();
  resetViews();
  showToast({ message: currentTranslator()(`backup.${message}`), tone: 'success' });
}

export const importBackup = () =>
  runBackupTask('import', async () => {
    const file = await backupFiles.pick();
    if (!file) return;
    const { setup, onboardingLanguage } = useSession.getState();
    const options = {
      logos: logoStore,
      confirm: confirmReplacing('file'),
      language: setup ? undefined : onboardingLanguage,
      onProgress: showProgress,
    };
    showProgress(0);
    await replaceData(() => restoreBackup(repository(), file, options), 'imported');
  });

export const undoImport = () =>
  runBackupTask('undo', () =>
    replaceData(() => restoreReplaced(repository(), confirmReplacing('earlier')), 'undone'),
  );

export const deleteReplacedData = () =>
  runBackupTask('delete', async () => {
    await removeReplaced(repository(), logoStore);
    showStoredData();
  });

export async function expireReplacedData(): Promise<void> {
  const { replacedAt } = repository();
  if (replacedAt && refreshToday() > keptUntil(replacedAt)) await deleteReplacedData();
}
