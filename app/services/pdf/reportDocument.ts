import type { Language } from '@/constants/languages';
import { isBlank, oneLine, formatDay, formatNumber, formatQuantity } from '@/domain/formats';
import { parseQuantity } from '@/domain/parsing';
import { reportCaption, withoutEmptyRows } from '@/domain/report';
import type { Report, ReportContext } from '@/domain/schemas';
import { slotLabel, STANDARD_LAYOUT, technicianName } from '@/domain/setup';
import { groupBySection } from '@/domain/slots';
import { sumEntries } from '@/domain/totals';
import type { LayoutBlock } from '@/domain/enums';
import { dayTitle } from '@/domain/labels';
import { translator, type Translate } from '@/locales';

import type { Block, Fact, PrintDocument, SignatureBlock } from './document';
import { pdfName, timeCells, timeColumns, totalsTable } from './sharedBlocks';

interface Source {
  report: Report;
  context: ReportContext;
  language: Language;
  t: Translate;
}

const filled = (facts: Fact[]) => facts.filter(({ value }) => !isBlank(value));

function factsBlock({ report, context, t }: Source): Block {
  const crew = context.technicians.map(({ name, label }) => oneLine(label ? `${name} (${label})` : name));
  return {
    kind: 'facts',
    left: filled([
      { label: t('field.client'), value: oneLine(report.clientName) },
      { label: t('field.site'), value: report.siteAddress },
    ]),
    right: filled([
      { label: t('field.date'), value: dayTitle(report.date, t) },
      { label: t(crew.length > 1 ? 'field.technicians' : 'field.technician'), value: crew.join('\n') },
    ]),
  };
}

/** Each gives no block where it has nothing to say. */
const BODY_BLOCKS: Record<LayoutBlock, (source: Source) => Block[]> = {
  time({ report, context, language, t }) {
    const rows = report.timeEntries.flatMap((entry) => {
      const cells = timeCells(entry);
      return cells ? [[technicianName(context.technicians, entry.technicianId), ...cells]] : [];
    });
    if (rows.length === 0) return [];
    return [
      {
        kind: 'table',
        heading: t('block.time'),
        columns: [{ label: t('field.technician'), role: 'title' }, ...timeColumns(t)],
        rows,
      },
      totalsTable(sumEntries(report.timeEntries), language, t('field.total')),
    ];
  },
  materials({ report, language, t }) {
    if (report.materials.length === 0) return [];
    return [
      {
        kind: 'table',
        heading: t('block.materials'),
        columns: [
          { label: t('field.description'), role: 'title' },
          { label: t('field.quantity'), width: 130, role: 'figure', align: 'right' },
          { label: t('field.unit'), width: 110, role: 'figure' },
        ],
        rows: report.materials.map(({ name, qty, unit }) => [
          name,
          formatQuantity(parseQuantity(qty) ?? 0, language),
          unit,
        ]),
      },
    ];
  },
  tasks({ context, language, t }) {
    const groups = groupBySection(context.slots).map(({ section, slots }) => ({
      label: t(section === 'middleBlock' ? 'section.nextSteps' : `section.${section}`),
      items: slots.map((slot) => slotLabel(slot, language)),
    }));
    return groups.length > 0 ? [{ kind: 'tasks', heading: t('block.tasks'), groups }] : [];
  },
  notes: ({ report, t }) =>
    isBlank(report.notes) ? [] : [{ kind: 'text', heading: t('block.notes'), text: report.notes }],
};

/** All that the customer confirms. */
export function confirmedBlocks(report: Report, context: ReportContext, language: Language): Block[] {
  const source = { report: withoutEmptyRows(report), context, language, t: translator(language) };
  const { order, hidden } = context.template.layout ?? STANDARD_LAYOUT;
  const shown = order.filter((block) => !hidden.some((name) => name === block));
  return [factsBlock(source), ...shown.flatMap((block) => BODY_BLOCKS[block](source))];
}

function signatureBlock({ frozen, signaturePng, signerName }: Report, t: Translate): SignatureBlock {
  const block = { kind: 'signature', sentence: t('sign.sentence') } as const;
  if (!frozen) return { ...block, name: t('status.unsigned'), caption: t('pdf.signHere') };
  const caption = t('pdf.signedOn', { day: formatDay(frozen.signedDay), clock: frozen.signedClock });
  return {
    ...block,
    png: signaturePng,
    name: signerName ?? '',
    caption: signaturePng ? caption : `${caption} · ${t('pdf.imageUnreadable')}`,
  };
}

export function reportReference(report: Report, t: Translate): string {
  const number = t('report.number', { number: formatNumber(report.number) });
  return report.revision > 1 ? `${number} · ${t('report.revision', { number: report.revision })}` : number;
}

export function reportDocument(
  report: Report,
  context: ReportContext,
  language: Language,
  logoPng?: string,
): PrintDocument {
  const t = translator(language);
  const revision = report.revision > 1 ? `-Rev${report.revision}` : '';
  return {
    language,
    template: context.template,
    sheets: [
      {
        company: context.company,
        logoPng,
        title: t(`reportType.${report.type}`),
        reference: reportReference(report, t),
        blocks: [...confirmedBlocks(report, context, language), signatureBlock(report, t)],
      },
    ],
    fileName: pdfName(
      `${t('report.word')}-${formatNumber(report.number)}${revision}`,
      report.date,
      report.clientName,
    ),
    subject: oneLine(`${t('report.word')} ${reportCaption(report)}`),
  };
}
