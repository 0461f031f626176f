import { formatNumber } from '@/domain/formats';
import { entriesOf, type MonthSheet } from '@/domain/month';
import type { Report, Setup } from '@/domain/schemas';
import { technicianName } from '@/domain/setup';
import { sumEntries } from '@/domain/totals';
import { dayTitle, incompleteNotice, monthTitle, reportTitle } from '@/domain/labels';
import { translator, type Translate } from '@/locales';

import type { Block, PrintDocument, TableBlock } from './document';
import { pdfName, timeCells, timeColumns, totalsTable } from './sharedBlocks';

const isDraft = (report: Report) => report.status === 'draft';

function entryTable(reports: Report[], setup: Setup, t: Translate): TableBlock {
  const rows = reports.flatMap((report) => {
    const number = `${formatNumber(report.number)}${isDraft(report) ? '*' : ''}`;
    const lead = [dayTitle(report.date, t), number, reportTitle(report, t)];
    const entries = report.timeEntries.flatMap((entry) => {
      const cells = timeCells(entry);
      return cells ? [[...lead, technicianName(setup.technicians, entry.technicianId), ...cells]] : [];
    });
    return entries.length > 0 ? entries : [lead];
  });
  return {
    kind: 'table',
    heading: t('block.time'),
    columns: [
      { label: t('field.date'), width: 116, role: 'detail' },
      { label: t('field.number'), width: 52, role: 'detail' },
      { label: t('field.client'), role: 'title' },
      { label: t('pdf.person'), width: 100, role: 'detail' },
      ...timeColumns(t),
    ],
    rows,
  };
}

/** One sheet for each company, so that no report stands under another's letterhead. */
export function monthDocument(
  month: MonthSheet,
  setup: Setup,
  logos: Map<string, string | undefined>,
): PrintDocument {
  const { language } = setup.settings;
  const t = translator(language);
  const title = monthTitle(month.month, t);
  const incomplete = incompleteNotice(month, t);
  const notice: Block[] = incomplete ? [{ kind: 'notice', text: incomplete }] : [];
  const totalLabel = t(incomplete ? 'month.partialTotal' : 'field.total');
  const person = month.technicianId ? technicianName(setup.technicians, month.technicianId) : '';
  const filter: Block[] = person
    ? [{ kind: 'facts', left: [{ label: t('field.technician'), value: person }], right: [] }]
    : [];

  const sheets = setup.companies.flatMap((company) => {
    const reports = month.reports.filter((report) => report.companyId === company.id);
    if (reports.length === 0) return [];
    const legend: Block[] = reports.some(isDraft) ? [{ kind: 'text', text: `* ${t('status.draft')}` }] : [];
    const blocks = [
      ...notice,
      ...filter,
      entryTable(reports, setup, t),
      totalsTable(sumEntries(entriesOf(reports)), language, totalLabel),
      ...notice,
      ...legend,
    ];
    return { company, logoPng: logos.get(company.id), title: t('month.title'), reference: title, blocks };
  });

  return {
    language,
    template: setup.template,
    sheets,
    fileName: pdfName(t('month.title'), month.month, person),
    subject: `${t('month.title')} ${title}`,
  };
}
