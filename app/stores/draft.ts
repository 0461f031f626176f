import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import { create } from 'zustand';

import { RuleError } from '@/domain/ruleError';
import { isSigned, hasContent, UNNUMBERED, withoutEmptyRows, type ValidationIssue } from '@/domain/report';
import type { Report } from '@/domain/schemas';

import { announceReportChange, repository } from './session';

// The open report and its autosave. It outlives the editor, so a failed save is never lost by leaving.

interface DraftState {
  report?: Report;
  /** Changed since the last save. */
  dirty?: boolean;
  saveFailed?: boolean;
  removed?: boolean;
  /** Set by Sign or Create PDF; from then on untouched fields show their errors too. */
  validationIssue?: ValidationIssue;
  /** The row that the user is working in. */
  activeRowId?: string;
  /** A row added empty, whose first field takes the focus. */
  freshRowId?: string;
}

export const useDraft = create<DraftState>(() => ({}));

export function reportOf({ report }: DraftState): Report {
  if (!report) throw new Error('No report is open');
  return report;
}

export const currentReport = () => reportOf(useDraft.getState());

/** Each write reads the report when its turn comes, so a late autosave cannot undo what went before it. */
const turns = new Mutex();

async function saveIfDirty(): Promise<void> {
  const { report, dirty, removed } = useDraft.getState();
  if (!report || !dirty || removed) return;
  const needsStoring = report.number !== UNNUMBERED || hasContent(report);
  const number = needsStoring ? await repository().reports.save(withoutEmptyRows(report)) : UNNUMBERED;
  useDraft.setState(({ report: latest }) =>
    latest?.id === report.id
      ? {
          report: latest.number === number ? latest : { ...latest, number },
          dirty: latest !== report,
          saveFailed: false,
        }
      : {},
  );
  if (needsStoring) announceReportChange();
}

const autosave = debounce(() => void flushDraft(), 250, { maxWait: 400 });

/** Resolves to whether everything typed so far is stored. */
export function flushDraft(): Promise<boolean> {
  autosave.cancel();
  return turns.runExclusive(saveIfDirty).then(
    () => true,
    () => {
      useDraft.setState({ saveFailed: true });
      return false;
    },
  );
}

export function showDraft(report: Report): void {
  useDraft.setState({ report, dirty: report.number === UNNUMBERED }, true);
}

export function closeDraft(): void {
  autosave.cancel();
  useDraft.setState({}, true);
}

let committing = false;

/** The one way to change a report's content, and so the place of the signature lock. */
export function editReport(change: (report: Report) => Partial<Report>): void {
  const report = currentReport();
  if (isSigned(report) || committing) throw new RuleError('signed');
  useDraft.setState({
    report: { ...report, ...change(report), status: 'draft', updatedAt: new Date().toISOString() },
    dirty: true,
  });
  autosave();
}

/** A step that shows only once it is stored, such as signing. */
export function commitReport(step: (report: Report) => Report): Promise<void> {
  return turns.runExclusive(async () => {
    const next = step(currentReport());
    committing = true;
    try {
      const number = await repository().reports.save(next);
      useDraft.setState({ report: { ...next, number }, dirty: false, saveFailed: false });
      announceReportChange();
    } finally {
      committing = false;
    }
  });
}

/** The report stays on show while the editor slides away, but is never saved again. */
export function removeDraft(): Promise<void> {
  return turns.runExclusive(async () => {
    await repository().reports.remove(currentReport().id);
    useDraft.setState({ dirty: false, saveFailed: false, removed: true });
    announceReportChange();
  });
}
