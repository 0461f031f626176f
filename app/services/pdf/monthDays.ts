import sumBy from 'lodash/sumBy';

import { isWeekendDay } from '@/domain/calendar';
import { formatDuration, formatRate, oneLine } from '@/domain/formats';
import { reportTitle } from '@/domain/labels';
import {
  entriesOf,
  hasUnfinishedTime,
  isEmptyDay,
  type SheetDay,
  type SheetWeek,
  type Timesheet,
} from '@/domain/month';
import { absenceDayTitle, nameOfCompany, shortDayTitle, weekTitle } from '@/domain/monthLabels';
import { dayOffsets, inTimeOrder } from '@/domain/night';
import { reportNumber } from '@/domain/numbering';
import { shownStatus } from '@/domain/report';
import type { Company, Report, TimeEntry } from '@/domain/schemas';
import { spanOf } from '@/domain/timeEntry';
import { sumMinutes } from '@/domain/totals';
import type { Translate } from '@/locales';

import type { Column, SheetTable, StyledRow } from './document';
import { figureColumn, timeCells, titleColumn } from './sharedBlocks';

export const DRAFT_MARK = '*';
export const isDraft = (report: Report) => shownStatus(report) === 'draft';

export const durationOrBlank = (minutes: number) => (minutes > 0 ? formatDuration(minutes) : '');

/** One report's finished rows in time order, such as "22:00–02:00 +1". */
export function clockTimes(entries: TimeEntry[]): string[] {
  const offsets = dayOffsets(entries);
  return inTimeOrder(entries).flatMap(
    (entry) => timeCells(entry, offsets.get(entry.id))?.slice(0, 2).join('–') ?? [],
  );
}

/** One person's calendar days, a line for each report and absence, with a total after each week. */
export function dayTable(sheet: Timesheet, companies: Company[], t: Translate): SheetTable {
  const rates = sheet.totals.byRate.map(({ rate }) => rate);
  const namesCompanies = sheet.companies.length > 1;
  const columns: Column[] = [
    { label: t('field.date') },
    titleColumn(t('field.client')),
    ...(namesCompanies ? [{ label: t('field.company') }] : []),
    { label: t('field.number') },
    { label: t('month.times') },
    ...[t('field.break'), ...rates.map(formatRate), t('field.total')].map(figureColumn),
  ];
  const perRate = (entries: TimeEntry[]) =>
    rates.map((rate) => durationOrBlank(sumMinutes(entries.filter((entry) => entry.rate === rate))));

  // Lines hold the cells between the date and the day's total.
  const textLine = (text: string): StyledRow => ({ cells: [{ text, span: columns.length - 2 }] });
  const reportLine = (report: Report): StyledRow => ({
    cells: [
      oneLine(reportTitle(report, t)),
      ...(namesCompanies ? [nameOfCompany(companies, report.companyId)] : []),
      reportNumber(report) + (isDraft(report) ? DRAFT_MARK : ''),
      [
        ...clockTimes(report.timeEntries),
        ...(hasUnfinishedTime(report) ? [t('month.incompleteShort')] : []),
      ].join(', '),
      durationOrBlank(sumBy(report.timeEntries, (entry) => spanOf(entry)?.breakMin ?? 0)),
      ...perRate(report.timeEntries),
    ],
    note: report.type === 'day' ? report.notes.trim() : undefined,
  });

  function rowsOfDay(entry: SheetDay): StyledRow[] {
    const date = shortDayTitle(entry.day, t);
    if (entry.missed) return [{ cells: [date, { text: t('month.noEntry'), muted: true }] }];
    if (isEmptyDay(entry)) return [{ cells: [date], style: isWeekendDay(entry.day) ? 'muted' : undefined }];
    const lines = [
      ...entry.absences.map((absence) =>
        textLine(
          absenceDayTitle(absence, t) + (absence.minutes > 0 ? ` (${formatDuration(absence.minutes)})` : ''),
        ),
      ),
      ...(entry.hidden > 0 ? [textLine(t('month.hiddenOnDay', { count: entry.hidden }))] : []),
      ...entry.reports.map(reportLine),
    ];
    return lines.map((line, index) => ({
      ...line,
      continues: index > 0,
      cells: [
        index === 0 ? date : '',
        ...line.cells,
        index === lines.length - 1 ? durationOrBlank(entry.minutes) : '',
      ],
    }));
  }

  const weekTotal = (week: SheetWeek): StyledRow => ({
    style: 'subtotal',
    cells: [
      { text: weekTitle(week, t), span: columns.length - rates.length - 1 },
      ...perRate(week.days.flatMap(({ reports }) => entriesOf(reports))),
      formatDuration(week.minutes),
    ],
  });

  const rows = sheet.weeks.flatMap((week) => [...week.days.flatMap(rowsOfDay), weekTotal(week)]);
  return { kind: 'table', dense: true, columns, rows };
}
