import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isUnfinishedMaterial } from '@/domain/material';
import { isSigned } from '@/domain/report';
import {
  COLLECTION_NAMES,
  type Collections,
  type Report,
  type Setup,
  type SignedVersion,
} from '@/domain/schemas';
import { isUnfinishedEntry } from '@/domain/timeEntry';

import { migrateReport } from '../formats/migrations';
import { BackupError, type Path } from './format';

/** Other programs write null for a field that is not set. */
function withoutNulls(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withoutNulls);
  return isPlainObject(value) ? mapValues(value as object, withoutNulls) : (value ?? undefined);
}

/** Turns a schema's complaint into one about the file. */
export function checkShape<Value>(parse: (record: unknown) => Value, record: unknown, path: Path): Value {
  try {
    return parse(withoutNulls(record));
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    throw new BackupError({ kind: 'invalid', path: [...path, ...(error.issues[0]?.path ?? [])], record });
  }
}

/** The position of the first item whose key came before, or -1. */
function findRepeat<Item>(items: Item[], keyOf: (item: Item) => unknown): number {
  const seen = new Set();
  return items.findIndex((item, index) => seen.add(keyOf(item)).size === index);
}

const idOf = ({ id }: { id: string }) => id;

export function checkReport(record: unknown, index: number, format: number, setup: Setup): Report {
  const report = checkShape((raw) => migrateReport(raw, format, setup), record, ['reports', index]);
  function refuseIf(
    condition: boolean,
    kind: 'invalid' | 'duplicate' | 'dangling' | 'tooManyRows',
    ...field: Path
  ) {
    if (condition) throw new BackupError({ kind, path: ['reports', index, ...field], record });
  }
  const need = (records: { id: string }[], wanted: string, ...field: Path) =>
    refuseIf(!records.some(({ id }) => id === wanted), 'dangling', ...field);

  function checkVersion(
    { technicianIds, timeEntries, materials, checks, frozen }: Report | SignedVersion,
    ...at: Path
  ) {
    refuseIf(timeEntries.length + materials.length > INPUT_LIMITS.rows, 'tooManyRows', ...at);
    refuseIf(findRepeat(timeEntries, idOf) >= 0, 'duplicate', ...at, 'timeEntries');
    refuseIf(findRepeat(materials, idOf) >= 0, 'duplicate', ...at, 'materials');
    technicianIds.forEach((id, n) => need(setup.technicians, id, ...at, 'technicianIds', n));
    checks.forEach(({ slotId }, n) => need(setup.slots, slotId, ...at, 'checks', n, 'slotId'));
    // What was signed has no half-typed rows.
    materials.forEach((line, n) =>
      refuseIf(!!frozen && isUnfinishedMaterial(line), 'invalid', ...at, 'materials', n),
    );
    timeEntries.forEach((entry, n) => {
      refuseIf(!!frozen && isUnfinishedEntry(entry), 'invalid', ...at, 'timeEntries', n);
      need(setup.technicians, entry.technicianId, ...at, 'timeEntries', n, 'technicianId');
      if (frozen) need(frozen.technicians, entry.technicianId, ...at, 'frozen', 'technicians');
    });
  }

  need(setup.companies, report.companyId, 'companyId');
  checkVersion(report);
  report.earlierVersions.forEach((version, n, versions) => {
    refuseIf(
      version.revision >= (versions[n + 1] ?? report).revision,
      'invalid',
      'earlierVersions',
      n,
      'revision',
    );
    checkVersion(version, 'earlierVersions', n);
  });
  refuseIf(!isSigned(report) && report.status === 'draft' && !!report.sharedLabels, 'invalid', 'status');
  return {
    ...report,
    technicianIds: union(
      report.technicianIds,
      report.timeEntries.map((entry) => entry.technicianId),
    ),
  };
}

/** What only the file as a whole can show. */
export function checkWhole(setup: Setup, reports: Report[], collections: Collections): void {
  const { companies, technicians, slots } = setup;
  for (const [list, records] of Object.entries<{ id: string }[]>({
    companies,
    technicians,
    slots,
    reports,
    ...collections,
  })) {
    const index = findRepeat(records, idOf);
    if (index >= 0)
      throw new BackupError({ kind: 'duplicate', path: [list, index, 'id'], record: records[index] });
  }
  const twin = findRepeat(reports, ({ companyId, number, numberPrefix }) =>
    [companyId, number, numberPrefix].join(),
  );
  if (twin >= 0)
    throw new BackupError({ kind: 'duplicate', path: ['reports', twin, 'number'], record: reports[twin] });

  for (const name of COLLECTION_NAMES) {
    const index = collections[name].findIndex(
      (item) => 'technicianId' in item && !technicians.some(({ id }) => id === item.technicianId),
    );
    if (index >= 0) throw new BackupError({ kind: 'dangling', path: [name, index, 'technicianId'] });
  }
}
