import sumBy from 'lodash/sumBy';

import type { Language } from '@/constants/languages';
import type { Translate } from '@/locales';

import { clientKey } from './clientKey';
import { isBlank } from './formats';
import { incompleteNotice } from './labels';
import { isUnfinishedMaterial } from './material';
import { entriesOf, type Gaps } from './month';
import { groupByName } from './namedGroups';
import { parseQuantity } from './parsing';
import type { Report, ReportContext } from './schemas';
import { isUnfinishedEntry, spanOf } from './timeEntry';
import { sumEntries } from './totals';
import { unitIn } from './units';

// What an invoice is written from. The client's screen, its PDF and the workbook all count here.

/** The lines that have a name and a readable quantity. */
export const countedMaterials = (report: Report) =>
  report.materials.flatMap(({ name, qty, unit }) => {
    const quantity = parseQuantity(qty);
    return quantity === undefined || isBlank(name) ? [] : [{ name, quantity, unit }];
  });

/** "15 mm" is "15mm", but a pipe of 1 1/2 inches is none of 11/2. */
const materialKey = (name: string) => clientKey(name).replace(/(\D) | (?=\D)/g, '$1');

/** By name and unit, added in thousandths so that 0.1 and 0.2 make 0.3. */
export const sumMaterials = (reports: Report[], language: Language) =>
  groupByName(reports.flatMap(countedMaterials), (line) => line.name, materialKey).flatMap((material) =>
    groupByName(material.items, (line) => unitIn(line.unit, language), materialKey).map((unit) => ({
      name: material.name,
      unit: unit.name,
      quantity: sumBy(unit.items, (line) => Math.round(line.quantity * 1000)) / 1000,
    })),
  );

export const functionOf = ({ technicians }: ReportContext, technicianId: string) =>
  technicians.find(({ id }) => id === technicianId)?.label ?? '';

/** Hours under the function that each report prints. Empty where nobody has one. */
export function sumByFunction(reports: Report[], contextFor: (report: Report) => ReportContext) {
  const lines = reports.flatMap((report) => {
    const context = contextFor(report);
    return report.timeEntries
      .filter(spanOf)
      .map((entry) => ({ entry, label: functionOf(context, entry.technicianId) }));
  });
  const sums = groupByName(lines, (line) => line.label).map(({ name, items }) => ({
    name,
    totals: sumEntries(items.map((line) => line.entry)),
  }));
  return sums.some(({ name }) => name !== '') ? sums : [];
}

/** Reports that belong in a sum but cannot be shown. */
export type MissingReports = Omit<Gaps, 'unfinished'>;

/** What sums over these reports leave out, or undefined where they are whole. */
export function leftOutNotice(reports: Report[], missing: MissingReports, t: Translate): string | undefined {
  const unfinished = entriesOf(reports).filter(isUnfinishedEntry).length;
  const ofHours = incompleteNotice({ gaps: { ...missing, unfinished } }, t);
  const count = reports.flatMap((report) => report.materials).filter(isUnfinishedMaterial).length;
  if (count === 0) return ofHours;
  const reasons = t('clients.unfinishedMaterials', { count });
  return ofHours ? `${ofHours} ${reasons}` : t('month.incomplete', { reasons });
}
