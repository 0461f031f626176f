import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { Language } from '@/constants/languages';
import { placeInWeek } from '@/domain/calendar';
import { formatBalance, formatDuration, formatShortDay, oneLine } from '@/domain/formats';
import { hasGaps, type MonthSheet, type PersonSheet, type Timesheet } from '@/domain/month';
import {
  absenceLines,
  accountLines,
  accountNotes,
  accountSpan,
  accountTitle,
  dayCount,
  nameOfCompany,
  weekdayAt,
  weekTitle,
} from '@/domain/monthLabels';
import type { Setup } from '@/domain/schemas';
import { technicianName } from '@/domain/setup';
import { translator, type Translate } from '@/locales';

import type { SheetBlock, SheetTable } from './document';
import { durationOrBlank } from './monthDays';
import { figureColumn, hoursCells, hoursColumns, titleColumn, totalsTable } from './sharedBlocks';

// The sums of the monthly PDF. What does not apply to a sheet comes as an empty list.

const totalLabel = ({ gaps }: Timesheet, t: Translate) =>
  t(hasGaps(gaps) ? 'month.partialTotal' : 'field.total');

export const rateTotals = (sheet: Timesheet, language: Language): SheetTable =>
  totalsTable(sheet.totals, language, totalLabel(sheet, translator(language)));

export function companyTotals(sheet: Timesheet, { companies, settings: { language } }: Setup): SheetTable[] {
  if (sheet.companies.length < 2) return [];
  const t = translator(language);
  const rows = sheet.companies.map(({ companyId, totals }) => [
    nameOfCompany(companies, companyId),
    ...hoursCells(totals, language),
  ]);
  return [
    { kind: 'table', summary: true, columns: [titleColumn(t('field.company')), ...hoursColumns(t)], rows },
  ];
}

export function absenceTotals(sheet: Timesheet, language: Language): SheetTable[] {
  const t = translator(language);
  const lines = absenceLines(sheet.absences, language);
  if (lines.length === 0) return [];
  const credits = lines.some(({ hours }) => hours);
  const columns = [
    titleColumn(t('absence.plural')),
    figureColumn(''),
    ...(credits ? [figureColumn(t('month.credited'))] : []),
  ];
  const rows = lines.map(({ label, days, hours }) => [label, days, hours].slice(0, columns.length));
  return [{ kind: 'table', summary: true, columns, rows }];
}

export function accountBlocks(person: PersonSheet, t: Translate): SheetBlock[] {
  const { account } = person;
  if (!account) return [];
  const table: SheetTable = {
    kind: 'table',
    summary: true,
    dense: true,
    columns: [titleColumn(accountTitle(account, t)), figureColumn(t('field.hoursMinutes'))],
    rows: accountLines(account, t).map(({ label, hours }) => [label, hours]),
    total: account.balance === undefined ? undefined : [t('month.balance'), formatBalance(account.balance)],
  };
  const text = accountNotes(person, t);
  return text ? [table, { kind: 'text', small: true, text }] : [table];
}

/** A row for each person, and the grand total. */
export function peopleTable(month: MonthSheet, { technicians, settings: { language } }: Setup): SheetTable {
  const t = translator(language);
  const hasAbsences = month.absences.length > 0;
  const hasTargets = month.people.some(({ account }) => account);
  const figures = ({ totals, absences }: Timesheet) => [
    ...hoursCells(totals, language),
    ...(hasAbsences ? [absences.length > 0 ? dayCount(sumBy(absences, 'days'), language) : ''] : []),
  ];
  const personRow = ({ account, ...person }: PersonSheet) => [
    oneLine(technicianName(technicians, person.technicianId)) +
      (hasGaps(person.gaps) ? `\n${t('month.incompleteShort')}` : ''),
    ...figures(person),
    ...(account
      ? [formatDuration(account.target), account.balance === undefined ? '' : formatBalance(account.balance)]
      : []),
  ];
  const optional = [
    ...(hasAbsences ? [t('absence.plural')] : []),
    ...(hasTargets ? [t('month.target'), t('month.balance')] : []),
  ];
  return {
    kind: 'table',
    heading: t('field.technicians'),
    columns: [titleColumn(t('field.name')), ...hoursColumns(t), ...optional.map(figureColumn)],
    rows: month.people.map((person) => {
      const span = person.account && accountSpan(person.account);
      return { cells: personRow(person), note: span && `${t('target.title')} ${span}` };
    }),
    total: [totalLabel(month, t), ...figures(month)],
  };
}

/** Everyone's hours as a calendar: a row a week, a column a weekday. */
export function calendarTable(sheet: Timesheet, t: Translate): SheetTable {
  const places = range(7);
  const weekdays = places.map((place) => weekdayAt(place, t));
  return {
    kind: 'table',
    heading: t('month.days'),
    columns: [
      titleColumn(''),
      { label: t('absence.from') },
      ...[...weekdays, t('field.total')].map(figureColumn),
    ],
    rows: sheet.weeks.map((week) => [
      weekTitle(week, t),
      formatShortDay(week.days[0]?.day ?? ''),
      ...places.map((place) =>
        durationOrBlank(week.days.find(({ day }) => placeInWeek(day) === place)?.minutes ?? 0),
      ),
      { text: formatDuration(week.minutes), bold: true },
    ]),
  };
}
