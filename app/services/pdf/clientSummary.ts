import type { Language } from '@/constants/languages';
import { groupBySite, shortcomingOf } from '@/domain/clients';
import { sumByFunction, sumMaterials, type MissingReports } from '@/domain/clientSums';
import { formatDuration, formatQuantity, formatRate, isBlank, oneLine } from '@/domain/formats';
import { dayTitle, reportReference } from '@/domain/labels';
import { entriesOf } from '@/domain/month';
import type { Report, ReportContext } from '@/domain/schemas';
import { sumEntries, type Totals } from '@/domain/totals';
import { translator, type Translate } from '@/locales';

import type { Column, SheetBlock, SheetTable, StyledRow } from './document';
import { figureColumn, hoursCells, hoursColumns, titleColumn, totalsTable } from './sharedBlocks';

export interface ClientReports {
  reports: Report[];
  missing: MissingReports;
  contextFor: (report: Report) => ReportContext;
}

/** A line a report, by site. With several rates, each has a column. */
function reportTable({ reports, contextFor }: ClientReports, totals: Totals, t: Translate): SheetTable {
  const rates = totals.byRate.length > 1 ? totals.byRate.map(({ rate }) => rate) : [];
  const hasOrders = reports.some((report) => !isBlank(report.orderReference));
  const textColumns: Column[] = [
    { label: t('field.date') },
    { label: t('report.word') },
    ...(hasOrders ? [{ label: t('pdf.orderReference') }] : []),
    titleColumn(t('pdf.signature')),
  ];
  function durations(summed: Report[]): string[] {
    const { byRate, minutes } = sumEntries(entriesOf(summed));
    const atRates = rates.map((rate) => byRate.find((hours) => hours.rate === rate)?.minutes);
    return [...atRates.map((own) => (own ? formatDuration(own) : '')), formatDuration(minutes)];
  }
  function reportRow(report: Report): StyledRow {
    const shortcoming = shortcomingOf(report, contextFor(report));
    return {
      cells: [
        dayTitle(report.date, t),
        reportReference(report, t),
        ...(hasOrders ? [oneLine(report.orderReference)] : []),
        shortcoming ? { text: t(shortcoming), bold: true } : oneLine(report.signerName ?? ''),
        ...durations([report]),
      ],
    };
  }
  const sites = groupBySite(reports);
  const rows = sites.flatMap(({ name, items }) => {
    const heading: StyledRow = {
      style: 'group',
      cells: [{ text: name || t('clients.noSite'), span: textColumns.length + rates.length + 1 }],
    };
    const subtotal: StyledRow = {
      style: 'subtotal',
      cells: [{ text: t('clients.siteTotal'), span: textColumns.length }, ...durations(items)],
    };
    return [
      ...(name || sites.length > 1 ? [heading] : []),
      ...items.map(reportRow),
      ...(sites.length > 1 && items.length > 1 ? [subtotal] : []),
    ];
  });
  const hourLabels = [...rates.map(formatRate), t('field.hours')];
  return {
    kind: 'table',
    heading: t('count.reports', { count: reports.length }),
    columns: [...textColumns, ...hourLabels.map(figureColumn)],
    rows,
  };
}

function functionTable({ reports, contextFor }: ClientReports, language: Language): SheetTable {
  const t = translator(language);
  return {
    kind: 'table',
    heading: t('clients.byFunction'),
    columns: [titleColumn(t('field.function')), figureColumn(t('field.rate')), ...hoursColumns(t)],
    rows: sumByFunction(reports, contextFor).flatMap(({ name, totals }) =>
      totals.byRate.map((hours, index) => ({
        continues: index > 0,
        cells: [
          index > 0 ? '' : name || t('clients.noFunction'),
          formatRate(hours.rate),
          ...hoursCells(hours, language),
        ],
      })),
    ),
  };
}

/** Material that a report's layout keeps from the client stays out of the sum too. */
function materialTable({ reports, contextFor }: ClientReports, language: Language): SheetTable {
  const t = translator(language);
  const printing = reports.filter(
    (report) => !contextFor(report).template.layout?.hidden.includes('materials'),
  );
  return {
    kind: 'table',
    heading: t('block.materials'),
    columns: [
      titleColumn(t('field.description')),
      figureColumn(t('field.quantity')),
      { label: t('field.unit') },
    ],
    rows: sumMaterials(printing, language).map((sum) => [
      sum.name,
      formatQuantity(sum.quantity, language),
      sum.unit,
    ]),
  };
}

/** `notice` says what the sums leave out. */
export function clientSummaryBlocks(
  client: ClientReports,
  language: Language,
  notice?: string,
): SheetBlock[] {
  const t = translator(language);
  const totals = sumEntries(entriesOf(client.reports));
  const warning: SheetBlock[] = notice ? [{ kind: 'notice', text: notice }] : [];
  return [
    ...warning,
    reportTable(client, totals, t),
    totalsTable(totals, language, t(notice ? 'month.partialTotal' : 'field.total')),
    ...[functionTable(client, language), materialTable(client, language)].filter(
      ({ rows }) => rows.length > 0,
    ),
  ];
}
