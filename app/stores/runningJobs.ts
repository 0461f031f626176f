import isEqual from 'lodash/isEqual';

import { formatDuration } from '@/domain/formats';
import { isSigned, reportCaption } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import { endedAt, findRunningJob } from '@/domain/runningJob';
import type { Report, TimeEntry } from '@/domain/schemas';
import { withChanges } from '@/domain/signing';
import { isOpenEnded, isUnfinishedEntry, LONG_SPAN } from '@/domain/timeEntry';

import { commitReport, loadReport } from './draft';
import { askToChoose, showToast } from './feedback';
import { freeHistory, loadNeighbours } from './history';
import { currentTranslator } from './session';

/** The reports around `today` that have a row without an end. What the free tier hides stays hidden. */
export async function loadOpenEnded(today: string): Promise<Report[]> {
  const reports = (await freeHistory()) ?? (await loadNeighbours('', today));
  return reports.filter((report) => report.timeEntries.some(isOpenEnded));
}

/** A row that has been changed in the meantime stays as it is. */
const replaceEntries = (reportId: string, old: TimeEntry[], next: TimeEntry[]) =>
  commitReport(reportId, (report) => {
    if (isSigned(report)) throw new RuleError('signed');
    const timeEntries = report.timeEntries.map(
      (entry) => next[old.findIndex((other) => isEqual(other, entry))] ?? entry,
    );
    return withChanges(report, { timeEntries }, new Date());
  });

/** Ends all of a report's running rows now. `openEditor` is called where that takes more than the clock. */
export async function stopRunningJob(reportId: string, openEditor: () => unknown): Promise<unknown> {
  const t = currentTranslator();
  const now = new Date();
  const report = await loadReport(reportId);
  const job = findRunningJob(report, now);
  if (!job) return report.timeEntries.some(isOpenEnded) && openEditor();

  if (job.minutes > LONG_SPAN) {
    const answer = await askToChoose({
      title: t('running.longTitle'),
      subject: reportCaption(report),
      message: t('running.longMessage', { duration: formatDuration(job.minutes) }),
      confirm: t('running.stopNow'),
      alternative: t('running.enterEnd'),
    });
    if (answer !== 'confirm') return answer === 'alternative' && openEditor();
  }

  const ended = job.entries.map((entry) => endedAt(entry, now));
  await replaceEntries(reportId, job.entries, ended);
  // A billed report asks before it changes, and the answer may have been no.
  if (findRunningJob(await loadReport(reportId), now)) return undefined;
  if (ended.some(isUnfinishedEntry)) return openEditor();
  return showToast({
    message: t('running.stopped', { clock: ended[0]?.end ?? '' }),
    tone: 'success',
    subject: reportId,
    undo: () => replaceEntries(reportId, ended, job.entries),
  });
}
