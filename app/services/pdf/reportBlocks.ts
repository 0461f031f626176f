import partition from 'lodash/partition';

import type { Language } from '@/constants/languages';
import type { LayoutBlock } from '@/domain/enums';
import { formatQuantity, isBlank, oneLine } from '@/domain/formats';
import { dayTitle, reportReference } from '@/domain/labels';
import { dayOffsets, inTimeOrder } from '@/domain/night';
import { parseQuantity } from '@/domain/parsing';
import { withoutEmptyRows } from '@/domain/report';
import type { Report, ReportContext } from '@/domain/schemas';
import { slotLabel, STANDARD_LAYOUT } from '@/domain/setup';
import { groupBySection, sectionHeading } from '@/domain/slots';
import { spanOf } from '@/domain/timeEntry';
import { sumEntries } from '@/domain/totals';
import { unitIn } from '@/domain/units';
import { translator, type Translate } from '@/locales';

import type { Block, Column, Fact, FactsBlock } from './document';
import { timeCells, timeColumns, titleColumn, totalsTable } from './sharedBlocks';

interface ReportSource {
  report: Report;
  context: ReportContext;
  language: Language;
  t: Translate;
}

const filled = (facts: Fact[]) => facts.filter(({ value }) => !isBlank(value));

/** Those whom the time table does not name. */
function crewWithoutHours({ report, context, t }: ReportSource): Fact {
  const withHours = new Set(report.timeEntries.filter(spanOf).map(({ technicianId }) => technicianId));
  const names = context.technicians
    .filter(({ id }) => !withHours.has(id))
    .map(({ name, label }) => oneLine(label ? `${name} (${label})` : name));
  const wholeCrew = names.length > 1 ? 'field.technicians' : 'field.technician';
  return { label: t(withHours.size > 0 ? 'pdf.otherTechnicians' : wholeCrew), value: names.join('\n') };
}

function factsBlock(source: ReportSource): FactsBlock {
  const { report, t } = source;
  return {
    kind: 'facts',
    left: filled([
      { label: t('field.client'), value: oneLine(report.clientName) },
      { label: t('field.site'), value: report.siteAddress.trim() },
    ]),
    right: filled([
      { label: t('report.word'), value: reportReference(report, t) },
      { label: t('field.date'), value: dayTitle(report.date, t) },
      { label: t('pdf.orderReference'), value: oneLine(report.orderReference) },
      crewWithoutHours(source),
    ]),
  };
}

/** Each gives no block where it has nothing to say. */
const BODY_BLOCKS: Record<LayoutBlock, (source: ReportSource) => Block[]> = {
  time({ report: { timeEntries }, context, language, t }) {
    const offsets = dayOffsets(timeEntries);
    const lines = inTimeOrder(timeEntries).flatMap((entry) => {
      const cells = timeCells(entry, offsets.get(entry.id));
      const { name = '', label = '' } = context.technicians.find(({ id }) => id === entry.technicianId) ?? {};
      return cells ? [{ name: oneLine(name), label: oneLine(label), cells }] : [];
    });
    if (lines.length === 0) return [];
    const hasFunctions = lines.some(({ label }) => label !== '');
    const functionColumn: Column[] = hasFunctions ? [{ label: t('field.function'), role: 'detail' }] : [];
    return [
      {
        kind: 'table',
        heading: t('block.time'),
        columns: [titleColumn(t('field.technician')), ...functionColumn, ...timeColumns(t)],
        rows: lines.map(({ name, label, cells }) => [name, ...(hasFunctions ? [label] : []), ...cells]),
      },
      totalsTable(sumEntries(timeEntries), language, t('field.total')),
    ];
  },
  materials({ report, language, t }) {
    if (report.materials.length === 0) return [];
    return [
      {
        kind: 'table',
        heading: t('block.materials'),
        columns: [
          titleColumn(t('field.description')),
          { label: t('field.quantity'), role: 'figure', align: 'right' },
          { label: t('field.unit'), role: 'figure' },
        ],
        rows: report.materials.map(({ name, qty, unit }) => [
          oneLine(name),
          formatQuantity(parseQuantity(qty) ?? 0, language),
          oneLine(unitIn(unit, language)),
        ]),
      },
    ];
  },
  tasks({ context: { slots: ticked, template }, language, t }) {
    const groups = groupBySection(ticked, template.layout).map(({ section, slots }) => ({
      label: sectionHeading(section, template.layout, t),
      items: slots.map((slot) => slotLabel(slot, language)),
    }));
    return groups.length > 0 ? [{ kind: 'tasks', heading: t('block.tasks'), groups }] : [];
  },
  notes: ({ report, t }) =>
    isBlank(report.notes) ? [] : [{ kind: 'text', heading: t('block.notes'), text: report.notes }],
};

/** A report's blocks in the order of its layout: those that its PDF shows, and those that the layout keeps off it. */
export function reportBlocks(report: Report, context: ReportContext, language: Language) {
  const source = { report: withoutEmptyRows(report), context, language, t: translator(language) };
  const { order, hidden } = context.template.layout ?? STANDARD_LAYOUT;
  const [keptOff, shown] = partition(order, (block) => hidden.some((name) => name === block));
  const build = (names: LayoutBlock[]) => names.flatMap((name) => BODY_BLOCKS[name](source));
  return { printed: [factsBlock(source), ...build(shown)], hidden: build(keptOff) };
}
