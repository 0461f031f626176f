import { reportNumber, UNNUMBERED, wasIssued } from '@/domain/numbering';
import { isSigned, reportCaption } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';

import { acceptBilledChanges, deleteReport, editReport, flushDraft, getReport } from './draft';
import { ask, type Question } from './feedback';
import { reopenSigned } from './reportLifecycle';
import { currentSetup, currentTranslator } from './session';

// The steps on an open report that the user confirms first.

/** One dialog also for a billed report, which would otherwise ask again. */
async function askToChange(report: Report, question: Question): Promise<boolean> {
  const billed = report.billedAt ? `\n\n${currentTranslator()('editor.billedWarning')}` : '';
  const confirmed = await ask({
    ...question,
    subject: reportCaption(report),
    message: question.message + billed,
  });
  if (confirmed) acceptBilledChanges(report);
  return confirmed;
}

export async function confirmReopen(id: string): Promise<void> {
  const t = currentTranslator();
  const report = getReport(id);
  const confirmed = await askToChange(report, {
    title: t('editor.editTitle'),
    message: t('editor.editWarning', { revision: report.revision + 1 }),
    confirm: t('editor.edit'),
    destructive: true,
  });
  if (confirmed) await reopenSigned(id);
}

/** Resolves to whether the report is gone. */
export async function confirmDeletion(id: string): Promise<boolean> {
  const t = currentTranslator();
  const report = getReport(id);
  const count = report.earlierVersions.length;
  const warnings = [
    t(isSigned(report) ? 'editor.deleteSigned' : 'editor.deleteDraft'),
    count > 0 && t('editor.deleteEarlier', { count }),
    report.billedAt && t('editor.deleteBilled'),
  ];
  const confirmed = await ask({
    title: t('editor.deleteReport'),
    subject: reportCaption(report),
    message: warnings.filter(Boolean).join(' '),
    confirm: t('common.delete'),
    destructive: true,
  });
  if (confirmed) await deleteReport(id);
  return confirmed;
}

export async function moveToCompany(id: string, companyId: string): Promise<void> {
  const t = currentTranslator();
  const report = getReport(id);
  const company = currentSetup().companies.find((candidate) => candidate.id === companyId);
  if (!company) throw new RuleError('notFound');
  if (report.companyId === companyId) return;
  if (wasIssued(report)) throw new RuleError('cannotMove');
  const confirmed =
    report.number === UNNUMBERED ||
    (await askToChange(report, {
      title: t('editor.moveTitle'),
      message: t('editor.moveWarning', { company: company.name, number: reportNumber(report) }),
      confirm: t('editor.move'),
    }));
  if (!confirmed) return;
  editReport(id, () => ({ companyId }));
  await flushDraft(id);
}
