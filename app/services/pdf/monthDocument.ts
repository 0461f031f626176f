import { oneLine } from '@/domain/formats';
import { incompleteNotice, monthTitle } from '@/domain/labels';
import {
  hasGaps,
  hasHoursOrAbsences,
  type MonthSheet,
  type PersonSheet,
  type Timesheet,
} from '@/domain/month';
import type { Company, Setup } from '@/domain/schemas';
import { technicianName } from '@/domain/setup';
import { translator } from '@/locales';

import type { PrintDocument, Sheet, SheetBlock, SheetTable } from './document';
import { dayTable, DRAFT_MARK, isDraft } from './monthDays';
import {
  absenceTotals,
  accountBlocks,
  calendarTable,
  companyTotals,
  peopleTable,
  rateTotals,
} from './monthTotals';
import { pdfName } from './sharedBlocks';

const dense = (table: SheetTable): SheetTable => ({ ...table, dense: true });

/** Only where all of a sheet's reports are one company's, so that none stands under another's letterhead. */
function letterheadOf({ companies }: Timesheet, month: MonthSheet, setup: Setup): Company | undefined {
  if (companies.length > 1) return undefined;
  if (setup.companies.length === 1) return setup.companies[0];
  return setup.companies.find(({ id }) => id === (companies[0]?.companyId ?? month.companyId));
}

function personBlocks(person: PersonSheet, notice: SheetBlock[], setup: Setup): SheetBlock[] {
  const { language } = setup.settings;
  const t = translator(language);
  const left = absenceTotals(person, language).map(dense);
  const right = accountBlocks(person, t);
  const sideBySide: SheetBlock[] =
    left.length > 0 && right.length > 0 ? [{ kind: 'pair', left, right }] : [...left, ...right];
  const legend: SheetBlock[] = person.reports.some(isDraft)
    ? [{ kind: 'text', small: true, text: `${DRAFT_MARK} ${t('status.draft')}` }]
    : [];
  return [
    ...notice,
    dayTable(person, setup.companies, t),
    ...[...companyTotals(person, setup), rateTotals(person, language)].map(dense),
    ...notice,
    ...sideBySide,
    ...legend,
    {
      kind: 'signature',
      lines: [{ caption: t('month.employeeSigns') }, { caption: t('month.supervisorSigns') }],
    },
  ];
}

function summaryBlocks(month: MonthSheet, notice: SheetBlock[], setup: Setup): SheetBlock[] {
  const { language } = setup.settings;
  return [
    ...notice,
    peopleTable(month, setup),
    ...absenceTotals(month, language),
    calendarTable(month, translator(language)),
    ...companyTotals(month, setup),
    rateTotals(month, language),
    ...notice,
  ];
}

/** A sheet for each person with hours or absences, after a summary where the month is several people's. */
export function monthDocument(
  month: MonthSheet,
  setup: Setup,
  logos: Map<string, string | undefined>,
): PrintDocument {
  const { language } = setup.settings;
  const t = translator(language);
  const reference = monthTitle(month.month, t);

  function sheetOf<Part extends Timesheet>(
    part: Part,
    subtitle: string,
    blocksOf: (part: Part, notice: SheetBlock[], setup: Setup) => SheetBlock[],
  ): Sheet {
    const company = letterheadOf(part, month, setup);
    const incomplete = incompleteNotice(part, t);
    return {
      company,
      logoPng: company && logos.get(company.id),
      title: t('month.title'),
      subtitle,
      reference,
      stamp: hasGaps(part.gaps) ? t('month.incompleteShort') : undefined,
      compact: true,
      blocks: blocksOf(part, incomplete ? [{ kind: 'notice', text: incomplete }] : [], setup),
    };
  }

  function headingOf({ technicianId }: PersonSheet): string {
    const person = setup.technicians.find(({ id }) => id === technicianId);
    return oneLine([person?.name, person?.label].filter(Boolean).join(', '));
  }

  const [first, second] = month.people;
  const summary = second ? [sheetOf(month, t('month.summary'), summaryBlocks)] : [];
  const sheets = month.people
    .filter(hasHoursOrAbsences)
    .map((person) => sheetOf(person, headingOf(person), personBlocks));
  const owners = [
    setup.companies.length > 1 && letterheadOf(month, month, setup)?.name,
    first && !second && technicianName(setup.technicians, first.technicianId),
  ].flatMap((name) => (name ? oneLine(name) : []));

  return {
    language,
    template: setup.template,
    sheets: [...summary, ...sheets],
    fileName: pdfName(t('month.title'), month.month, ...owners),
    subject: [`${t('month.title')} ${reference}`, ...owners].join(' – '),
  };
}
