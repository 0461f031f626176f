import { dayOf, isoWeekOf } from '@/domain/calendar';
import { siteLine } from '@/domain/clients';
import { countedMaterials, functionOf, leftOutNotice } from '@/domain/clientSums';
import { oneLine } from '@/domain/formats';
import { incompleteNotice, statusTitle } from '@/domain/labels';
import type { MonthSheet } from '@/domain/month';
import { nameOfCompany } from '@/domain/monthLabels';
import { groupByName } from '@/domain/namedGroups';
import { dayOffsets, inTimeOrder } from '@/domain/night';
import { reportNumber } from '@/domain/numbering';
import { MINUTES_PER_DAY } from '@/domain/parsing';
import type { Report, Setup } from '@/domain/schemas';
import { technicianName } from '@/domain/setup';
import { contextOf } from '@/domain/signing';
import { spanOf } from '@/domain/timeEntry';
import { unitIn } from '@/domain/units';
import { translator, type Translate } from '@/locales';

import { fileStem } from '../pdf/sharedBlocks';
import { tableOf, writeWorkbook, type TableColumn } from './workbook';

type ReportColumns = Record<'before' | 'after', TableColumn<{ report: Report }>[]>;

/** Every row repeats its report, so that it can be filtered and sorted on its own. */
function reportColumns(reports: Report[], setup: Setup, t: Translate): ReportColumns {
  // One spelling a client, or a pivot table would list several.
  const clientNames = new Map(
    groupByName(reports, (report) => report.clientName).flatMap(({ name, items }) =>
      items.map((report) => [report, name] as const),
    ),
  );
  return {
    before: [
      { label: t('field.date'), kind: 'day', value: ({ report }) => report.date },
      { label: t('field.number'), kind: 'text', value: ({ report }) => reportNumber(report) },
      { label: t('field.client'), kind: 'text', value: ({ report }) => clientNames.get(report) },
      { label: t('field.site'), kind: 'text', value: ({ report }) => siteLine(report) },
    ],
    after: [
      { label: t('excel.week'), kind: 'number', value: ({ report }) => isoWeekOf(report.date) },
      { label: t('pdf.orderReference'), kind: 'text', value: ({ report }) => oneLine(report.orderReference) },
      {
        label: t('field.company'),
        kind: 'text',
        value: ({ report }) => nameOfCompany(setup.companies, report.companyId),
      },
      { label: t('excel.status'), kind: 'text', value: ({ report }) => statusTitle(report, t) },
      {
        label: t('excel.billedOn'),
        kind: 'day',
        value: ({ report }) => report.billedAt && dayOf(new Date(report.billedAt)),
      },
    ],
  };
}

/** Hours are not rounded, so that their sum rounds to the screen's total. */
function hoursTable(reports: Report[], { before, after }: ReportColumns, setup: Setup, t: Translate) {
  const rows = reports.flatMap((report) => {
    const offsets = dayOffsets(report.timeEntries);
    const context = contextOf(report, setup, false);
    return inTimeOrder(report.timeEntries).flatMap((entry) => {
      const span = spanOf(entry);
      const offset = (offsets.get(entry.id) ?? 0) * MINUTES_PER_DAY;
      return span ? [{ report, context, entry, span, offset }] : [];
    });
  });
  const decimal = (label: string) => t('pdf.decimal', { label });
  return tableOf(rows, [
    ...before,
    {
      label: t('field.technician'),
      kind: 'text',
      value: ({ entry }) => technicianName(setup.technicians, entry.technicianId),
    },
    {
      label: t('field.function'),
      kind: 'text',
      value: ({ context, entry }) => functionOf(context, entry.technicianId),
    },
    { label: t('field.start'), kind: 'clock', value: ({ span, offset }) => span.from + offset },
    { label: t('field.end'), kind: 'clock', value: ({ span, offset }) => span.to + offset },
    { label: t('field.breakMinutes'), kind: 'number', value: ({ span }) => span.breakMin },
    { label: t('field.rate'), kind: 'percent', value: ({ entry }) => entry.rate / 100 },
    { label: t('excel.minutes'), kind: 'number', value: ({ span }) => span.minutes },
    { label: decimal(t('field.hours')), kind: 'hours', value: ({ span }) => span.minutes / 60 },
    {
      label: t('excel.weightedMinutes'),
      kind: 'number',
      value: ({ span, entry }) => (span.minutes * entry.rate) / 100,
    },
    {
      label: decimal(t('field.weighted')),
      kind: 'hours',
      value: ({ span, entry }) => (span.minutes * entry.rate) / 6000,
    },
    ...after,
  ]);
}

const materialsTable = (reports: Report[], { before, after }: ReportColumns, setup: Setup, t: Translate) =>
  tableOf(
    reports.flatMap((report) => countedMaterials(report).map((line) => ({ report, ...line }))),
    [
      ...before,
      { label: t('field.description'), kind: 'text', value: ({ name }) => oneLine(name) },
      { label: t('field.quantity'), kind: 'number', value: ({ quantity }) => quantity },
      {
        label: t('field.unit'),
        kind: 'text',
        value: ({ unit }) => oneLine(unitIn(unit, setup.settings.language)),
      },
      ...after,
    ],
  );

const absencesTable = ({ absences }: MonthSheet, setup: Setup, t: Translate) =>
  tableOf(absences, [
    { label: t('field.date'), kind: 'day', value: ({ day }) => day },
    {
      label: t('field.technician'),
      kind: 'text',
      value: ({ technicianId }) => technicianName(setup.technicians, technicianId),
    },
    { label: t('absence.title'), kind: 'text', value: ({ kind }) => t(`absenceKind.${kind}`) },
    { label: t('month.days'), kind: 'number', value: ({ days }) => days },
    { label: t('excel.creditedMinutes'), kind: 'number', value: ({ minutes }) => minutes },
    {
      label: t('pdf.decimal', { label: t('excel.creditedHours') }),
      kind: 'hours',
      value: ({ minutes }) => minutes / 60,
    },
    { label: t('excel.week'), kind: 'number', value: ({ day }) => isoWeekOf(day) },
  ]);

/** The month as it is narrowed, a row an entry. The file's name says to what, and whether it is incomplete. */
export async function monthWorkbook(sheet: MonthSheet, setup: Setup) {
  const t = translator(setup.settings.language);
  const { reports, gaps } = sheet;
  const columns = reportColumns(reports, setup, t);
  const notice = leftOutNotice(reports, gaps, t);
  const stem = fileStem(
    t('month.title'),
    sheet.month,
    nameOfCompany(setup.companies, sheet.companyId),
    technicianName(setup.technicians, sheet.technicianId ?? ''),
    notice ? t('month.incompleteShort') : '',
  );
  return {
    fileName: `${stem}.xlsx`,
    bytes: await writeWorkbook([
      {
        name: t('field.hours'),
        notice: incompleteNotice(sheet, t),
        ...hoursTable(reports, columns, setup, t),
      },
      { name: t('block.materials'), notice, ...materialsTable(reports, columns, setup, t) },
      { name: t('absence.plural'), ...absencesTable(sheet, setup, t) },
    ]),
  };
}
