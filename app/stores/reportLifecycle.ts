import { isBlank } from '@/domain/formats';
import { RuleError } from '@/domain/ruleError';
import { repeatedReport } from '@/domain/repeat';
import { blankReport, findValidationIssue, isSigned } from '@/domain/report';
import { activeTechnicians } from '@/domain/setup';
import { contextOf, withoutSignature, withSignature, type Signature } from '@/domain/signing';
import { newId } from '@/platform/ids';

import { commitReport, currentReport, flushDraft, showDraft, useDraft } from './draft';
import { askToDiscard, showToast } from './feedback';
import { currentSetup, currentTranslator, isPro, refreshToday, repository } from './session';
import { withinLimit } from './upgrade';

/** Whether the open report may give way to another: it is stored, or the user gives it up. */
export const mayReplaceDraft = async () => (await flushDraft()) || askToDiscard(currentTranslator());

function activeIds(): string[] {
  const ids = activeTechnicians(currentSetup()).map(({ id }) => id);
  if (ids.length === 0) throw new RuleError('noTechnician');
  return ids;
}

/** Company, type and technician start as in the last report. Resolves to whether it is open. */
export async function startReport(): Promise<boolean> {
  if (!(await mayReplaceDraft())) return false;
  const [last] = await repository().reports.lastCreated(1);
  const active = activeIds();
  const usual = last?.technicianIds.find((id) => active.includes(id));
  const { companies } = currentSetup();
  const origin = {
    id: newId(),
    companyId: (companies.find(({ id }) => id === last?.companyId) ?? companies[0])?.id ?? '',
    type: last?.type ?? 'site',
    date: refreshToday(),
    technicianIds: usual ? [usual] : active.slice(0, 1),
  };
  showDraft(blankReport(origin, new Date()));
  return true;
}

export async function openReport(id: string): Promise<boolean> {
  const { report, dirty } = useDraft.getState();
  if (report?.id === id && dirty) return true;
  if (!(await mayReplaceDraft())) return false;
  showDraft(await repository().reports.load(id));
  return true;
}

export async function repeatForToday(): Promise<void> {
  if (!(await flushDraft())) throw new RuleError('notSaved');
  const occasion = { date: refreshToday(), now: new Date(), activeIds: activeIds(), newId };
  const copy = repeatedReport(currentReport(), occasion);
  await withinLimit('materials', copy.materials.length, () =>
    withinLimit('technicians', copy.technicianIds.length, async () => {
      showDraft(copy);
      if (await flushDraft()) showToast({ message: currentTranslator()('editor.repeated'), tone: 'success' });
    }),
  );
}

/** Whether the report is complete and stored, as signing and printing need. If not, the editor shows why. */
export async function readyToIssue(): Promise<boolean> {
  const report = currentReport();
  const validationIssue = isSigned(report) ? undefined : findValidationIssue(report);
  useDraft.setState({ validationIssue });
  if (validationIssue) {
    showToast({ message: currentTranslator()(`validation.${validationIssue.kind}`), tone: 'error' });
    return false;
  }
  if (!(await flushDraft())) throw new RuleError('notSaved');
  return true;
}

export const signReport = (signature: Signature) =>
  commitReport((report) => {
    if (isSigned(report)) throw new RuleError('signed');
    if (findValidationIssue(report) || isBlank(signature.signerName)) throw new RuleError('incomplete');
    return withSignature(report, signature, contextOf(report, currentSetup(), isPro()), new Date());
  });

export const reopenSigned = () =>
  commitReport((report) =>
    isSigned(report) ? { ...withoutSignature(report), updatedAt: new Date().toISOString() } : report,
  );

export const markExported = () => commitReport((report) => ({ ...report, status: 'exported' }));
