import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { isBlank } from '@/domain/formats';
import { repeatReport, type Repetition } from '@/domain/repeat';
import { blankReport, findValidationIssue, isSigned, type ValidationIssue } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';
import { activeTechnicians, layoutInEffect, technicianName } from '@/domain/setup';
import { contextOf, withoutSignature, withSignature, type Signature } from '@/domain/signing';
import { isOpenEnded } from '@/domain/timeEntry';
import { newId } from '@/platform/ids';

import { addDraft, commitReport, flushDraft, getReport, loadReport, updateDraft, useDrafts } from './draft';
import { showToast, useFeedback, type Toast } from './feedback';
import { currentSetup, currentTranslator, isPro, refreshToday, repository } from './session';
import { withinLimit } from './upgrade';

function activeIds(): string[] {
  const ids = activeTechnicians(currentSetup()).map(({ id }) => id);
  if (ids.length === 0) throw new RuleError('noTechnician');
  return ids;
}

type Preset = Partial<Pick<Report, 'type' | 'date' | 'companyId'>> & { technicianId?: string };

/** Opens a new report and resolves to its id. Company, type and technician start as in the last one. */
export async function startReport(preset: Preset = {}): Promise<string> {
  const [last] = await repository().reports.lastCreated(1);
  const active = activeIds();
  const usual = preset.technicianId ?? last?.technicianIds.find((id) => active.includes(id));
  const { companies } = currentSetup();
  const origin = {
    id: newId(),
    companyId:
      (companies.find(({ id }) => id === (preset.companyId ?? last?.companyId)) ?? companies[0])?.id ?? '',
    type: preset.type ?? last?.type ?? 'site',
    date: preset.date ?? refreshToday(),
    technicianIds: usual ? [usual] : active.slice(0, 1),
  };
  addDraft(blankReport(origin, new Date()));
  return origin.id;
}

function repetitionToast({ copy, handOver, leftOutIds }: Repetition): Toast {
  const t = currentTranslator();
  const nameOf = (id: string) => technicianName(currentSetup().technicians, id);
  const remarks = [
    handOver && t('editor.handedOver', mapValues(handOver, nameOf)),
    leftOutIds.length > 0 && t('editor.repeatLeftOut', { names: leftOutIds.map(nameOf).join(', ') }),
  ].filter(Boolean);
  return {
    message: [t('editor.repeated'), ...remarks].join(' '),
    tone: remarks.length > 0 ? 'secondary' : 'success',
    subject: copy.id,
  };
}

/** The source need not be open. `onOpened` hears the copy's id, also where the copy had to wait for Pro. */
export async function repeatForToday(id: string, onOpened: (copyId: string) => unknown): Promise<void> {
  if (!(await flushDraft(id))) throw new RuleError('notSaved');
  const options = { date: refreshToday(), now: new Date(), activeIds: activeIds(), newId };
  const source = await loadReport(id);
  const repetition = repeatReport(source, options);
  const { copy } = repetition;
  await withinLimit('materials', copy.materials.length, () =>
    withinLimit('technicians', copy.technicianIds.length, async () => {
      addDraft(copy);
      updateDraft(copy.id, { repeatedFrom: source });
      await onOpened(copy.id);
      if (await flushDraft(copy.id)) showToast(repetitionToast(repetition));
    }),
  );
}

const issueOf = (report: Report) =>
  isSigned(report)
    ? undefined
    : findValidationIssue(report, layoutInEffect(currentSetup().template, isPro()).hidden);

/** The editor scrolls to the issue. Its toast ends once it is put right or the report is left. */
function showIssue(id: string, validationIssue: ValidationIssue, findIssue: typeof issueOf): void {
  const toast: Toast = {
    message: currentTranslator()(`validation.${validationIssue.kind}`),
    tone: 'error',
    subject: id,
  };
  updateDraft(id, { validationIssue });
  showToast(toast);
  const unsubscribe = useDrafts.subscribe(({ [id]: draft }) => {
    if (useFeedback.getState().toast !== toast) unsubscribe();
    else if (!draft || !isEqual(findIssue(draft.report), validationIssue)) showToast(undefined);
  });
}

async function saveUnless(id: string, findIssue: typeof issueOf): Promise<boolean> {
  const issue = findIssue(getReport(id));
  if (issue) {
    showIssue(id, issue, findIssue);
    return false;
  }
  updateDraft(id, { validationIssue: undefined });
  if (!(await flushDraft(id))) throw new RuleError('notSaved');
  return true;
}

/** Whether the report is complete and stored, as signing and printing need. If not, the editor shows why. */
export const readyToIssue = (id: string) => saveUnless(id, issueOf);

/** Done on a daily timesheet stops at a faulty row, but not at an empty form or a job that is still running. */
export const readyToClose = (id: string) =>
  saveUnless(id, (report) => {
    const timeEntries = report.timeEntries.filter((entry) => !isOpenEnded(entry));
    const issue = issueOf({ ...report, timeEntries });
    return issue?.rowId ? issue : undefined;
  });

export const signReport = (id: string, signature: Signature) =>
  commitReport(id, (report) => {
    if (isSigned(report)) throw new RuleError('signed');
    if (issueOf(report) || isBlank(signature.signerName)) throw new RuleError('incomplete');
    return withSignature(report, signature, contextOf(report, currentSetup(), isPro()), new Date());
  });

export const reopenSigned = (id: string) =>
  commitReport(id, (report) =>
    isSigned(report) ? { ...withoutSignature(report), updatedAt: new Date().toISOString() } : report,
  );
