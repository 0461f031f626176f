import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import omitBy from 'lodash/omitBy';
import { create } from 'zustand';

import type { ClientDetails } from '@/domain/clientDetails';
import { UNNUMBERED, wasIssued } from '@/domain/numbering';
import { hasContent, isSigned, withoutEmptyRows, type ValidationIssue } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { Report, ReportPatch, UnsignedReport } from '@/domain/schemas';
import { withChanges } from '@/domain/signing';
import { recordError } from '@/services/errorLog';

import { askToChangeBilled, changesBilledContent } from './billedChange';
import { dismissToast } from './feedback';
import { invalidateStored } from './queryClient';
import { runAction } from './runAction';
import { refreshIndex } from './searchIndex';
import { repository } from './session';

// The open reports and their autosave. One that could not be saved outlives its editor, so leaving loses nothing.

export interface Draft {
  report: Report;
  /** Changed since the last save. */
  dirty?: boolean;
  saveFailed?: boolean;
  /** While a step such as signing is being stored. */
  committing?: boolean;
  removed?: boolean;
  /** How many screens show it. At 0 it is closed as soon as it is stored. */
  screens?: number;
  /** Begun in this visit, so nothing outside the app knows its number. */
  isNew?: boolean;
  /** The billed mark in spite of which the user has agreed to changes. */
  acceptedMark?: string;
  /** The answer that changes to a billed report are waiting for. */
  billedAnswer?: Promise<boolean>;
  /** By client key, what had been filled in when the name was changed. */
  filledFor?: ReadonlyMap<string, ClientDetails>;
  /** Ticks taken off in this visit. Their boxes stay, also beyond the free limit. */
  untickedIds?: string[];
  /** The person who was last taken off, and how to bring them back with their hours. */
  takenOff?: { id: string; undo: () => void };
  /** The report that Repeat made it from. */
  repeatedFrom?: Report;
  /** Set by Sign or Create PDF; from then on untouched fields show their errors too. */
  validationIssue?: ValidationIssue;
  /** The row that the user is working in. */
  activeRowId?: string;
  /** A row added empty, whose first field takes the focus. */
  freshRowId?: string;
}

/** By report id. */
export const useDrafts = create<Record<string, Draft>>(() => ({}));

const findDraft = (id: string) => useDrafts.getState()[id];

export function getDraft(id: string): Draft {
  const draft = findDraft(id);
  if (!draft) throw new RuleError('notFound');
  return draft;
}

export const getReport = (id: string) => getDraft(id).report;

export function updateDraft(id: string, patch: Partial<Draft>): void {
  const draft = findDraft(id);
  if (draft) useDrafts.setState({ [id]: { ...draft, ...patch } });
}

export function addDraft(report: Report): void {
  const isNew = report.number === UNNUMBERED;
  useDrafts.setState({ [report.id]: { report, isNew, dirty: isNew } });
}

/** Each write reads the report when its turn comes, so a late autosave cannot undo what went before it. */
const turns = new Mutex();

const latest = async (id: string) => findDraft(id)?.report ?? repository().reports.get(id);

/** The report as it stands, open or not. */
export const loadReport = (id: string) => turns.runExclusive(() => latest(id));

export const openReport = (id: string) =>
  turns.runExclusive(async () => {
    if (!findDraft(id)) addDraft(await latest(id));
    return getReport(id);
  });

async function store(report: Report): Promise<Report> {
  const { reports } = repository();
  const stored = await reports[report.number === UNNUMBERED ? 'create' : 'update'](withoutEmptyRows(report));
  invalidateStored();
  return stored;
}

const isWorthKeeping = (report: Report) => hasContent(report) || wasIssued(report);

/** Takes an emptied report out of storage again. */
async function unstore(report: Report, releaseNumber: boolean): Promise<Report> {
  if (report.number === UNNUMBERED) return report;
  await repository().reports.remove(report.id, { releaseNumber });
  refreshIndex();
  invalidateStored();
  return { ...report, number: UNNUMBERED, numberPrefix: undefined };
}

async function saveDraft(id: string): Promise<void> {
  const { report, dirty, removed, isNew = false, screens } = findDraft(id) ?? {};
  if (!report || removed) return;
  // An older draft keeps its number while it is open, since it may be empty only for a moment.
  const discard = (isNew || screens === 0) && !isWorthKeeping(report);
  if (!dirty && !discard) return;
  const { number, numberPrefix } = await (discard ? unstore(report, isNew) : store(report));
  const current = findDraft(id)?.report ?? report;
  const isRenumbered = current.number !== number || current.numberPrefix !== numberPrefix;
  updateDraft(id, {
    report: isRenumbered ? { ...current, number, numberPrefix } : current,
    dirty: current !== report,
    saveFailed: false,
  });
}

const closeLeftDrafts = () =>
  useDrafts.setState((drafts) => omitBy(drafts, ({ screens, dirty }) => screens === 0 && !dirty), true);

/** Resolves to whether everything typed so far is stored. */
export const flushDraft = (id: string): Promise<boolean> =>
  turns.runExclusive(async () => {
    try {
      await saveDraft(id);
      closeLeftDrafts();
      return true;
    } catch (error) {
      recordError(error);
      updateDraft(id, { saveFailed: true });
      return false;
    }
  });

export async function flushDrafts(): Promise<boolean> {
  autosave.cancel();
  return !(await Promise.all(Object.keys(useDrafts.getState()).map(flushDraft))).includes(false);
}

/** For what reads the stored reports, and would be wrong without the latest changes. */
export async function ensureDraftsSaved(): Promise<void> {
  if (!(await flushDrafts())) throw new RuleError('notSaved');
}

const autosave = debounce(() => void flushDrafts(), 250, { maxWait: 400 });

/** Keeps an open report open until the returned function is called. Toasts about it end then too. */
export function holdDraft(id: string): () => void {
  const count = (step: number) =>
    updateDraft(id, { screens: Math.max(0, (findDraft(id)?.screens ?? 0) + step) });
  count(1);
  return () => {
    count(-1);
    if (!findDraft(id)?.screens) dismissToast(id);
    void flushDraft(id);
  };
}

/** Drops every open report, stored or not. */
export function closeDrafts(): void {
  autosave.cancel();
  useDrafts.setState({}, true);
}

export const acceptBilledChanges = ({ id, billedAt }: Report) => updateDraft(id, { acceptedMark: billedAt });

const needsConsent = (before: Report, after: Report) =>
  findDraft(before.id)?.acceptedMark !== before.billedAt && changesBilledContent(before, after);

/** Keystrokes that land before the dialog is up wait for the same answer. */
function askForConsent(report: Report): Promise<boolean> {
  const billedAnswer =
    findDraft(report.id)?.billedAnswer ??
    askToChangeBilled(report).then((confirmed) => {
      updateDraft(report.id, { billedAnswer: undefined });
      if (confirmed) acceptBilledChanges(report);
      return confirmed;
    });
  updateDraft(report.id, { billedAnswer });
  return billedAnswer;
}

/**
 * The one way to change an open report's content, and so the place of the signature lock.
 * A billed report changes only once the user has agreed, so what follows from the change goes in `onApplied`.
 */
export function editReport(
  id: string,
  change: (report: UnsignedReport) => ReportPatch,
  onApplied?: () => void,
): void {
  const { report, committing, removed } = getDraft(id);
  if (isSigned(report)) throw new RuleError('signed');
  if (committing) throw new RuleError('saving');
  repository().queue.assertUnlocked();
  if (removed) return;
  const changed = withChanges(report, change(report), new Date());
  if (changed.companyId !== report.companyId && wasIssued(report)) throw new RuleError('cannotMove');
  if (needsConsent(report, changed)) {
    void runAction(async () => (await askForConsent(report)) && editReport(id, change, onApplied));
    return;
  }
  updateDraft(id, { report: changed, dirty: true });
  autosave();
  onApplied?.();
}

/** A step that shows only once it is stored, such as signing. The report need not be open. */
export const commitReport = (id: string, step: (report: Report) => Report): Promise<void> =>
  turns.runExclusive(async () => {
    updateDraft(id, { committing: true });
    try {
      const report = await latest(id);
      const changed = step(report);
      if (needsConsent(report, changed) && !(await askForConsent(report))) return;
      updateDraft(id, { report: await store(changed), dirty: false, saveFailed: false });
    } finally {
      updateDraft(id, { committing: false });
    }
  });

/** An open report stays on show while its editor slides away, but is never saved again. */
export const deleteReport = (id: string, options?: { releaseNumber: boolean }): Promise<void> =>
  turns.runExclusive(async () => {
    if (findDraft(id)?.report.number !== UNNUMBERED) await repository().reports.remove(id, options);
    updateDraft(id, { dirty: false, saveFailed: false, removed: true });
    refreshIndex();
    invalidateStored();
  });
