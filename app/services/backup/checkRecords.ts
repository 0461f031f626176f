import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import type { z } from 'zod';

import { isUnfinishedMaterial } from '@/domain/material';
import { reportSchema, type Report, type Setup } from '@/domain/schemas';
import { isUnfinishedEntry } from '@/domain/timeEntry';

import { BackupError } from './format';

type Path = PropertyKey[];

/** Other programs write null for a field that is not set. */
function withoutNulls(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withoutNulls);
  return isPlainObject(value) ? mapValues(value as object, withoutNulls) : (value ?? undefined);
}

export function checkShape<Value>(schema: z.ZodType<Value>, record: unknown, path: Path): Value {
  const result = schema.safeParse(withoutNulls(record));
  if (result.success) return result.data;
  throw new BackupError({ kind: 'invalid', path: [...path, ...(result.error.issues[0]?.path ?? [])] });
}

function checkDistinctIds(records: { id: string }[], path: Path): void {
  const seen = new Set<string>();
  records.forEach(({ id }, index) => {
    if (seen.has(id)) throw new BackupError({ kind: 'duplicate', path: [...path, index, 'id'] });
    seen.add(id);
  });
}

/** A signature is whole or absent, and what was signed has no half-typed rows. */
function findSigningFault(report: Report): Path | undefined {
  const parts = ['signaturePng', 'signerName', 'signedAt'] as const;
  if (report.status !== 'signed' && !report.frozen && parts.every((part) => !report[part])) return undefined;
  const missing = parts.find((part) => !report[part]);
  if (missing) return [missing];
  if (report.status === 'draft') return ['status'];
  const entry = report.timeEntries.findIndex(isUnfinishedEntry);
  if (entry >= 0) return ['timeEntries', entry];
  const line = report.materials.findIndex(isUnfinishedMaterial);
  return line >= 0 ? ['materials', line] : undefined;
}

export function checkReport(record: unknown, index: number): Report {
  const path = ['reports', index];
  const report = checkShape(reportSchema, record, path);
  const fault = findSigningFault(report);
  if (fault) throw new BackupError({ kind: 'invalid', path: [...path, ...fault] });
  checkDistinctIds(report.timeEntries, [...path, 'timeEntries']);
  checkDistinctIds(report.materials, [...path, 'materials']);
  return report;
}

export function checkReferences(setup: Setup, reports: Report[]): void {
  for (const list of ['companies', 'technicians', 'slots'] as const) checkDistinctIds(setup[list], [list]);
  checkDistinctIds(reports, ['reports']);

  reports.forEach((report, index) => {
    const need = (records: { id: string }[], wanted: string, ...field: Path) => {
      if (records.some(({ id }) => id === wanted)) return;
      throw new BackupError({ kind: 'dangling', path: ['reports', index, ...field] });
    };
    need(setup.companies, report.companyId, 'companyId');
    report.technicianIds.forEach((id, n) => need(setup.technicians, id, 'technicianIds', n));
    report.timeEntries.forEach(({ technicianId }, n) => {
      need(setup.technicians, technicianId, 'timeEntries', n, 'technicianId');
      need(report.frozen?.technicians ?? setup.technicians, technicianId, 'frozen', 'technicians');
    });
    report.checks.forEach(({ slotId }, n) => need(setup.slots, slotId, 'checks', n, 'slotId'));
  });
}
