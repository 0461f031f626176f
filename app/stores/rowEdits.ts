import isMatch from 'lodash/isMatch';
import union from 'lodash/union';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isEmptyMaterial, STARTING_QUANTITY } from '@/domain/material';
import { RuleError } from '@/domain/ruleError';
import type { MaterialLine, Report, TimeEntry } from '@/domain/schemas';
import type { SpanSuggestion } from '@/domain/suggestions';
import { isEmptyEntry, nextStart, spanOf } from '@/domain/timeEntry';
import { newId } from '@/platform/ids';

import { runAction } from './runAction';
import { getReport, editReport, updateDraft } from './draft';
import { showToast } from './feedback';
import { currentTranslator } from './session';
import { withinLimit } from './upgrade';

type RowList = 'timeEntries' | 'materials';
type Row<List extends RowList> = Report[List][number];

const rowsOf = <List extends RowList>(report: Report, list: List): Row<List>[] => report[list];

function insertRows<List extends RowList>(
  reportId: string,
  list: List,
  added: Row<List>[],
  position = Infinity,
): void {
  editReport(reportId, (report) => {
    if (report.timeEntries.length + report.materials.length + added.length > INPUT_LIMITS.rows) {
      throw new RuleError('tooManyRows', { rows: INPUT_LIMITS.rows });
    }
    const rows = rowsOf(report, list);
    return { [list]: [...rows.slice(0, position), ...added, ...rows.slice(position)] };
  });
}

/** A change that changes nothing leaves an exported report exported. */
export function updateRow<List extends RowList>(
  reportId: string,
  list: List,
  id: string,
  patch: Partial<Row<List>>,
): void {
  const rows = rowsOf(getReport(reportId), list);
  if (!rows.some((row) => row.id === id && !isMatch(row, patch))) return;
  editReport(reportId, () => ({ [list]: rows.map((row) => (row.id === id ? { ...row, ...patch } : row)) }));
}

function removeRow<List extends RowList>(
  reportId: string,
  list: List,
  id: string,
  restore: (row: Row<List>, position: number) => void,
) {
  const report = getReport(reportId);
  const position = rowsOf(report, list).findIndex((row) => row.id === id);
  const row = rowsOf(report, list)[position];
  if (!row) return;
  editReport(reportId, () => ({ [list]: rowsOf(report, list).filter((other) => other !== row) }));
  const undo = () => void runAction(() => restore(row, position));
  showToast({ message: currentTranslator()('editor.rowRemoved'), tone: 'secondary', undo });
}

export const activateRow = (reportId: string, activeRowId: string) =>
  updateDraft(reportId, { activeRowId, freshRowId: undefined });

/** With a suggestion the entry is complete; without one it starts where the last one ended. */
export function addTimeEntry(reportId: string, span?: SpanSuggestion): void {
  const { timeEntries, technicianIds } = getReport(reportId);
  const last = timeEntries.at(-1);
  if (span && last && isEmptyEntry(last)) return updateRow(reportId, 'timeEntries', last.id, span);
  const technicianId = last?.technicianId ?? technicianIds[0];
  if (!technicianId) throw new RuleError('noTechnician');
  const id = newId();
  const times = span ?? { start: nextStart(timeEntries, technicianId), end: '', breakMin: 0, rate: 100 };
  updateDraft(reportId, { activeRowId: id, freshRowId: span ? undefined : id });
  insertRows(reportId, 'timeEntries', [{ id, technicianId, ...times }]);
}

/** The entries that "Same times for the others" would add: the first worker's, for all who have none. */
export function missingCrewEntries({ timeEntries, technicianIds }: Report): TimeEntry[] {
  const idle = technicianIds.filter((id) => !timeEntries.some((entry) => entry.technicianId === id));
  if (idle.length === 0) return [];
  const model = timeEntries.filter(
    (entry) => entry.technicianId === timeEntries[0]?.technicianId && spanOf(entry),
  );
  return idle.flatMap((technicianId) => model.map((entry) => ({ ...entry, technicianId })));
}

export const copyTimesToCrew = (reportId: string) =>
  insertRows(
    reportId,
    'timeEntries',
    missingCrewEntries(getReport(reportId)).map((entry) => ({ ...entry, id: newId() })),
  );

export const removeTimeEntry = (reportId: string, id: string) =>
  removeRow(reportId, 'timeEntries', id, (entry, position) => {
    // The entry's technician may have been taken off the report since.
    const crew = () => union(getReport(reportId).technicianIds, [entry.technicianId]);
    const added = crew().length > getReport(reportId).technicianIds.length;
    withinLimit('technicians', added ? crew().length : 0, () => {
      insertRows(reportId, 'timeEntries', [entry], position);
      editReport(reportId, () => ({ technicianIds: crew() }));
    });
  });

export function addMaterial(reportId: string, known?: Pick<MaterialLine, 'name' | 'unit'>): void {
  const { materials } = getReport(reportId);
  const last = materials.at(-1);
  if (known && last && isEmptyMaterial(last)) return updateRow(reportId, 'materials', last.id, known);
  withinLimit('materials', materials.length + 1, () => {
    const id = newId();
    updateDraft(reportId, { activeRowId: id, freshRowId: known ? undefined : id });
    insertRows(reportId, 'materials', [{ id, name: '', qty: STARTING_QUANTITY, unit: '', ...known }]);
  });
}

export function removeMaterial(reportId: string, id: string): void {
  const before = getReport(reportId).materials.length;
  removeRow(reportId, 'materials', id, (line, position) => {
    // Going back to as many lines as there were is not adding.
    const after = getReport(reportId).materials.length + 1;
    withinLimit('materials', after > before ? after : 0, () =>
      insertRows(reportId, 'materials', [line], position),
    );
  });
}
