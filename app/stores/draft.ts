import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import omitBy from 'lodash/omitBy';
import { create } from 'zustand';

import { UNNUMBERED } from '@/domain/numbering';
import { hasContent, isSigned, withoutEmptyRows, type ValidationIssue } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { Report, ReportPatch, UnsignedReport } from '@/domain/schemas';
import { withChanges } from '@/domain/signing';
import { logError } from '@/services/errorLog';

import { dismissToast } from './feedback';
import { invalidateStored } from './queryClient';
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
  /** The report that Repeat made it from. */
  repeatedFromId?: string;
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
  useDrafts.setState({ [report.id]: { report, dirty: report.number === UNNUMBERED } });
}

/** Each write reads the report when its turn comes, so a late autosave cannot undo what went before it. */
const turns = new Mutex();

const latest = async (id: string) => findDraft(id)?.report ?? repository().reports.get(id);

/** The report as it stands, open or not. */
export const loadReport = (id: string) => turns.runExclusive(() => latest(id));

export const openReport = (id: string) =>
  turns.runExclusive(async () => {
    if (!findDraft(id)) addDraft(await latest(id));
  });

async function store(report: Report): Promise<Report> {
  const { reports } = repository();
  const stored = await reports[report.number === UNNUMBERED ? 'create' : 'update'](withoutEmptyRows(report));
  invalidateStored();
  return stored;
}

async function saveIfDirty(id: string): Promise<void> {
  const { report, dirty, removed } = findDraft(id) ?? {};
  if (!report || !dirty || removed) return;
  const { number, numberPrefix } =
    report.number !== UNNUMBERED || hasContent(report) ? await store(report) : report;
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
      await saveIfDirty(id);
      closeLeftDrafts();
      return true;
    } catch (error) {
      logError(error);
      updateDraft(id, { saveFailed: true });
      return false;
    }
  });

export async function flushDrafts(): Promise<boolean> {
  autosave.cancel();
  return !(await Promise.all(Object.keys(useDrafts.getState()).map(flushDraft))).includes(false);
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

/** The one way to change an open report's content, and so the place of the signature lock. */
export function editReport(id: string, change: (report: UnsignedReport) => ReportPatch): void {
  const { report, committing, removed } = getDraft(id);
  if (isSigned(report) || committing) throw new RuleError('signed');
  repository().queue.assertUnlocked();
  if (removed) return;
  updateDraft(id, { report: withChanges(report, change(report), new Date()), dirty: true });
  autosave();
}

/** A step that shows only once it is stored, such as signing. The report need not be open. */
export const commitReport = (id: string, step: (report: Report) => Report): Promise<void> =>
  turns.runExclusive(async () => {
    updateDraft(id, { committing: true });
    try {
      updateDraft(id, { report: await store(step(await latest(id))), dirty: false, saveFailed: false });
    } finally {
      updateDraft(id, { committing: false });
    }
  });

/** An open report stays on show while its editor slides away, but is never saved again. */
export const deleteReport = (id: string): Promise<void> =>
  turns.runExclusive(async () => {
    if (findDraft(id)?.report.number !== UNNUMBERED) await repository().reports.remove(id);
    updateDraft(id, { dirty: false, saveFailed: false, removed: true });
    invalidateStored();
  });
