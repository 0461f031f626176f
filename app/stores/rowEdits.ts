import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import union from 'lodash/union';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { missingCrewEntries } from '@/domain/crewTimes';
import { isBlank } from '@/domain/formats';
import { isAllowed } from '@/domain/limits';
import { isEmptyMaterial, STARTING_QUANTITY } from '@/domain/material';
import { withoutEmptyRows } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { MaterialLine, Report, ReportPatch, TimeEntry } from '@/domain/schemas';
import { filterByQuery, type SpanSuggestion } from '@/domain/suggestions';
import { isEmptyEntry, nextStart, spanOf, startOf } from '@/domain/timeEntry';
import { newId } from '@/platform/ids';

import { editReport, getDraft, getReport, updateDraft, type Draft } from './draft';
import { showToast } from './feedback';
import { currentSetup, currentTranslator, isPro } from './session';
import { withinLimit } from './upgrade';

type Rows = Pick<Report, 'timeEntries' | 'materials'>;
type KnownMaterial = Pick<MaterialLine, 'name' | 'unit'>;

const countRows = ({ timeEntries, materials }: Rows) => timeEntries.length + materials.length;

const inserted = <Row>(rows: Row[], row: Row, position: number) => [
  ...rows.slice(0, position),
  row,
  ...rows.slice(position),
];

/** A change that opens another row. An empty row goes as it closes, so `change` sees none. */
function editAndOpen(
  reportId: string,
  open: Pick<Draft, 'activeRowId' | 'freshRowId'>,
  change: (report: Report) => ReportPatch,
): void {
  editReport(
    reportId,
    (report) => {
      const kept = withoutEmptyRows(report);
      return withinRowLimit({ timeEntries: kept.timeEntries, materials: kept.materials, ...change(kept) });
    },
    () => updateDraft(reportId, { freshRowId: undefined, ...open }),
  );
}

function withinRowLimit<Patch extends Rows>(patch: Patch): Patch {
  if (countRows(patch) > INPUT_LIMITS.rows) throw new RuleError('tooManyRows', { rows: INPUT_LIMITS.rows });
  return patch;
}

export function openRow(reportId: string, activeRowId: string): void {
  const report = getReport(reportId);
  if (countRows(withoutEmptyRows(report)) < countRows(report))
    editAndOpen(reportId, { activeRowId }, () => ({}));
  else updateDraft(reportId, { activeRowId, freshRowId: undefined });
}

const offerUndo = (reportId: string, undo: () => void, message = currentTranslator()('editor.rowRemoved')) =>
  showToast({ message, tone: 'secondary', subject: reportId, undo });

function changedEntry(entry: TimeEntry, patch: Partial<TimeEntry>, entries: TimeEntry[]): TimeEntry {
  const changed = { ...entry, ...patch };
  if (!entry.prefilled) return changed;
  if (patch.start !== undefined || !isEmptyEntry(changed)) return omit(changed, 'prefilled');
  return { ...changed, start: nextStart(entries, changed.technicianId) };
}

export const updateTimeEntries = (reportId: string, ids: string[], patch: Partial<TimeEntry>) =>
  editReport(reportId, ({ timeEntries }) => ({
    timeEntries: timeEntries.map((entry) =>
      ids.includes(entry.id) ? changedEntry(entry, patch, timeEntries) : entry,
    ),
  }));

const openEntry = ({ report, activeRowId }: Draft) => report.timeEntries.find(({ id }) => id === activeRowId);

/** A suggestion fills the row just begun, or else becomes a row. Without one, the row starts where the last ended. */
export function addTimeEntry(reportId: string, span?: SpanSuggestion): void {
  const draft = getDraft(reportId);
  const open = openEntry(draft);
  if (span && open && !spanOf(open)) {
    const isBegun = open.id === draft.freshRowId || isEmptyEntry(open) || startOf(open) === startOf(span);
    if (isBegun) return updateTimeEntries(reportId, [open.id], span);
  }
  const technicianId =
    (open ?? draft.report.timeEntries.at(-1))?.technicianId ?? draft.report.technicianIds[0];
  if (!technicianId) throw new RuleError('noTechnician');
  const id = newId();
  editAndOpen(reportId, { activeRowId: id, freshRowId: span ? undefined : id }, ({ timeEntries }) => {
    const start = nextStart(timeEntries, technicianId);
    const times = span ?? { start, end: '', breakMin: 0, rate: 100, ...(start && { prefilled: true }) };
    return { timeEntries: [...timeEntries, { id, technicianId, ...times }] };
  });
}

const dropTimeEntries = (reportId: string, ids: string[], onDropped?: () => void) =>
  editReport(
    reportId,
    ({ timeEntries }) => ({ timeEntries: timeEntries.filter(({ id }) => !ids.includes(id)) }),
    onDropped,
  );

export function copyTimesToCrew(reportId: string): void {
  const draft = getDraft(reportId);
  const copies = missingCrewEntries(draft.report, openEntry(draft)?.technicianId).map((entry) => ({
    ...entry,
    id: newId(),
  }));
  if (copies.length === 0) return;
  const names = currentSetup()
    .technicians.filter(({ id }) => copies.some((copy) => copy.technicianId === id))
    .map(({ name }) => name);
  const ids = copies.map(({ id }) => id);
  const message = currentTranslator()('rows.copied', { names: names.join(', ') });
  editReport(
    reportId,
    ({ timeEntries, materials }) => withinRowLimit({ timeEntries: [...timeEntries, ...copies], materials }),
    () => offerUndo(reportId, () => dropTimeEntries(reportId, ids), message),
  );
}

/** If its person has left the report since, they come back, or where the tier has no room their successor takes it. */
const restoreTimeEntry = (reportId: string, entry: TimeEntry, position: number) =>
  editAndOpen(reportId, { activeRowId: entry.id }, ({ timeEntries, technicianIds }) => {
    const crew = union(technicianIds, [entry.technicianId]);
    const hasRoom = crew.length === technicianIds.length || isAllowed('technicians', isPro(), crew.length);
    const technicianId = hasRoom ? entry.technicianId : (technicianIds[0] ?? entry.technicianId);
    return {
      technicianIds: hasRoom ? crew : technicianIds,
      timeEntries: inserted(timeEntries, { ...entry, technicianId }, position),
    };
  });

export function removeTimeEntry(reportId: string, id: string): void {
  const { timeEntries } = getReport(reportId);
  const entry = timeEntries.find((row) => row.id === id);
  if (!entry) return;
  dropTimeEntries(reportId, [id], () => {
    if (isEmptyEntry(entry)) return;
    offerUndo(reportId, () => restoreTimeEntry(reportId, entry, timeEntries.indexOf(entry)));
  });
}

export function updateMaterial(reportId: string, id: string, patch: Partial<MaterialLine>): void {
  if (!getReport(reportId).materials.some((line) => line.id === id && !isMatch(line, patch))) return;
  editReport(reportId, ({ materials }) => ({
    materials: materials.map((line) => (line.id === id ? { ...line, ...patch } : line)),
  }));
}

/** The open line, if it has no name yet, or was just added and holds the first letters of `known`. */
function lineToFill({ report, activeRowId, freshRowId }: Draft, known: KnownMaterial) {
  const line = report.materials.find(({ id }) => id === activeRowId);
  if (!line || isBlank(line.name)) return line;
  const isBegun =
    line.id === freshRowId && isBlank(line.unit) && filterByQuery([known], line.name).length > 0;
  return isBegun ? line : undefined;
}

/** The quantity and unit that the user gave stay. */
export const fillMaterial = (reportId: string, line: MaterialLine, { name, unit }: KnownMaterial) =>
  updateMaterial(reportId, line.id, { name, unit: isBlank(line.unit) ? unit : line.unit });

export function addMaterial(reportId: string, known?: KnownMaterial): void {
  const draft = getDraft(reportId);
  const begun = known && lineToFill(draft, known);
  if (begun) return fillMaterial(reportId, begun, known);
  withinLimit('materials', draft.report.materials.length + 1, () => {
    const line = { id: newId(), name: known?.name ?? '', qty: STARTING_QUANTITY, unit: known?.unit ?? '' };
    editAndOpen(reportId, { activeRowId: line.id, freshRowId: known ? undefined : line.id }, (report) => ({
      materials: [...report.materials, line],
    }));
  });
}

export function removeMaterial(reportId: string, id: string): void {
  const before = getReport(reportId).materials;
  const line = before.find((row) => row.id === id);
  if (!line) return;
  const restore = () => {
    const count = withoutEmptyRows(getReport(reportId)).materials.length + 1;
    // Going back to as many lines as there were is not adding.
    withinLimit('materials', count > before.length ? count : 0, () =>
      editAndOpen(reportId, { activeRowId: id }, ({ materials }) => ({
        materials: inserted(materials, line, before.indexOf(line)),
      })),
    );
  };
  editReport(
    reportId,
    ({ materials }) => ({ materials: materials.filter((other) => other.id !== id) }),
    () => {
      if (!isEmptyMaterial(line)) offerUndo(reportId, restore);
    },
  );
}
