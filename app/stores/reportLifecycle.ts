import mapValues from 'lodash/mapValues';

import { isBlank } from '@/domain/formats';
import { repeatReport, type Repetition } from '@/domain/repeat';
import { blankReport, findValidationIssue, isSigned } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';
import { activeTechnicians, technicianName } from '@/domain/setup';
import { contextOf, withoutSignature, withSignature, type Signature } from '@/domain/signing';
import { newId } from '@/platform/ids';

import { addDraft, commitReport, flushDraft, getReport, loadReport, updateDraft } from './draft';
import { showToast } from './feedback';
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

function describeRepetition({ handOver, leftOutIds }: Repetition): string {
  const t = currentTranslator();
  const nameOf = (id: string) => technicianName(currentSetup().technicians, id);
  return [
    t('editor.repeated'),
    handOver && t('editor.handedOver', mapValues(handOver, nameOf)),
    leftOutIds.length > 0 && t('editor.repeatLeftOut', { names: leftOutIds.map(nameOf).join(', ') }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The source need not be open. `onOpened` hears the copy's id, also where the copy had to wait for Pro. */
export async function repeatForToday(id: string, onOpened: (copyId: string) => void): Promise<void> {
  if (!(await flushDraft(id))) throw new RuleError('notSaved');
  const options = { date: refreshToday(), now: new Date(), activeIds: activeIds(), newId };
  const repetition = repeatReport(await loadReport(id), options);
  const { copy } = repetition;
  await withinLimit('materials', copy.materials.length, () =>
    withinLimit('technicians', copy.technicianIds.length, async () => {
      addDraft(copy);
      updateDraft(copy.id, { repeatedFromId: id });
      onOpened(copy.id);
      if (await flushDraft(copy.id))
        showToast({ message: describeRepetition(repetition), tone: 'success', subject: copy.id });
    }),
  );
}

/** Whether the report is complete and stored, as signing and printing need. If not, the editor shows why. */
export async function readyToIssue(id: string): Promise<boolean> {
  const report = getReport(id);
  const validationIssue = isSigned(report) ? undefined : findValidationIssue(report);
  updateDraft(id, { validationIssue });
  if (validationIssue) {
    showToast({ message: currentTranslator()(`validation.${validationIssue.kind}`), tone: 'error' });
    return false;
  }
  if (!(await flushDraft(id))) throw new RuleError('notSaved');
  return true;
}

export const signReport = (id: string, signature: Signature) =>
  commitReport(id, (report) => {
    if (isSigned(report)) throw new RuleError('signed');
    if (findValidationIssue(report) || isBlank(signature.signerName)) throw new RuleError('incomplete');
    return withSignature(report, signature, contextOf(report, currentSetup(), isPro()), new Date());
  });

export const reopenSigned = (id: string) =>
  commitReport(id, (report) =>
    isSigned(report) ? { ...withoutSignature(report), updatedAt: new Date().toISOString() } : report,
  );
