import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { absencesWithin, countAbsences, type AbsenceDay } from './absences';
import { daysOf, endDayOf, isoWeekOf, startDayOf } from './calendar';
import type { Absence, Report, Technician } from './schemas';
import { targetOn } from './targets';
import { timeAccountOf, type TimeAccount } from './timeAccount';
import { isUnfinishedEntry } from './timeEntry';
import { sumEntries, sumMinutes, type Totals } from './totals';

export interface MonthChoice {
  month: string;
  companyId?: string;
  technicianId?: string;
}

/** Why a total is not the whole. */
export interface Gaps {
  hidden: number;
  unfinished: number;
  unreadable: number;
}

export interface SheetDay {
  day: string;
  reports: Report[];
  absences: AbsenceDay[];
  minutes: number;
  /** How many of its reports the free tier hides. */
  hidden: number;
  /** It has passed with nothing on it, although hours were due. */
  missed: boolean;
}

export interface SheetWeek {
  /** By ISO 8601. */
  number: number;
  /** Fewer than seven at the month's edges. */
  days: SheetDay[];
  minutes: number;
}

/** The month of one person or of several. */
export interface Timesheet {
  /** By day, holding only the entries of the sheet's people. */
  reports: Report[];
  absences: AbsenceDay[];
  weeks: SheetWeek[];
  companies: { companyId: string; totals: Totals }[];
  totals: Totals;
  gaps: Gaps;
}

export interface PersonSheet extends Timesheet {
  technicianId: string;
  account?: TimeAccount;
}

export interface MonthSheet extends MonthChoice, Timesheet {
  /** Those with hours, absences or gaps of their own. */
  people: PersonSheet[];
  /** The chosen person, or the only one there is, even if their month is empty. */
  person?: PersonSheet;
}

interface MonthSource {
  reports: Report[];
  isVisible: (report: Report) => boolean;
  unreadable: number;
  technicians?: Technician[];
  absences?: Absence[];
  /** Without it, the month counts as over. */
  today?: string;
}

export const entriesOf = (reports: Report[]) => reports.flatMap((report) => report.timeEntries);
export const hasGaps = (gaps: Gaps) => gaps.hidden + gaps.unfinished + gaps.unreadable > 0;
export const hasUnfinishedTime = (report: Report) => report.timeEntries.some(isUnfinishedEntry);
export const hasHoursOrAbsences = (sheet: Timesheet) => sheet.totals.minutes > 0 || sheet.absences.length > 0;
export const isEmptyDay = ({ reports, absences, hidden }: SheetDay) =>
  reports.length + absences.length + hidden === 0;
export const sheetDays = (sheet: Timesheet) => sheet.weeks.flatMap(({ days }) => days);

/** The chosen company's reports, with only the chosen person's entries. */
export function narrowReports(
  reports: Report[],
  { companyId, technicianId }: Partial<MonthChoice>,
): Report[] {
  const ofCompany = reports.filter((report) => !companyId || report.companyId === companyId);
  if (!technicianId) return ofCompany;
  return ofCompany.flatMap((report) => {
    const timeEntries = report.timeEntries.filter((entry) => entry.technicianId === technicianId);
    return timeEntries.length > 0 || report.technicianIds.includes(technicianId)
      ? [{ ...report, timeEntries, technicianIds: [technicianId] }]
      : [];
  });
}

type CalendarWeek = { number: number; days: string[] };

/** In the calendar's order, so that week 53 can open a January and week 1 close a December. */
function weeksOf(days: string[]): CalendarWeek[] {
  const numbers = days.map(isoWeekOf);
  return uniq(numbers).map((number) => ({
    number,
    days: days.filter((_, index) => numbers[index] === number),
  }));
}

/** Not where the hours stand on another company's report, or may stand on one that cannot be read. */
function lacksHours(personIds: string[], day: string, source: MonthSource): boolean {
  const { reports, unreadable, today, technicians = [] } = source;
  if (unreadable > 0 || (today && day >= today)) return false;
  return technicians
    .filter(({ id, targets }) => personIds.includes(id) && targetOn(targets, day) > 0)
    .some(({ id }) => !reports.some(({ date, technicianIds }) => date === day && technicianIds.includes(id)));
}

function buildTimesheet(
  calendar: CalendarWeek[],
  personIds: string[],
  chosen: Report[],
  absences: AbsenceDay[],
  source: MonthSource,
): Timesheet {
  const [reports, hidden] = partition(chosen, source.isVisible);
  const reportsOn = groupBy(reports, 'date');
  const hiddenOn = groupBy(hidden, 'date');
  const absencesOn = groupBy(absences, 'day');
  const weeks = calendar.map((week) => {
    const days = week.days.map((day) => ({
      day,
      reports: reportsOn[day] ?? [],
      absences: absencesOn[day] ?? [],
      minutes: sumMinutes(entriesOf(reportsOn[day] ?? [])),
      hidden: hiddenOn[day]?.length ?? 0,
      missed: !reportsOn[day] && !hiddenOn[day] && !absencesOn[day] && lacksHours(personIds, day, source),
    }));
    return { number: week.number, days, minutes: sumBy(days, 'minutes') };
  });
  const companies = Object.entries(groupBy(reports, 'companyId')).map(([companyId, own]) => ({
    companyId,
    totals: sumEntries(entriesOf(own)),
  }));
  const entries = entriesOf(reports);
  const gaps = {
    hidden: hidden.length,
    unfinished: entries.filter(isUnfinishedEntry).length,
    unreadable: source.unreadable,
  };
  return { reports, absences, weeks, companies, totals: sumEntries(entries), gaps };
}

export function summariseMonth(choice: MonthChoice, source: MonthSource): MonthSheet {
  const { technicians = [] } = source;
  const absences = absencesWithin(source.absences ?? [], startDayOf(choice.month), endDayOf(choice.month));
  const days = daysOf(choice.month);
  const calendar = weeksOf(days);
  const reports = sortBy(source.reports, ['date', 'createdAt']);
  const chosen = narrowReports(reports, choice);

  function personSheet(technicianId: string): PersonSheet {
    const { targets, active = true } = technicians.find(({ id }) => id === technicianId) ?? {};
    const [here, elsewhere] = partition(
      narrowReports(reports, { technicianId }),
      ({ companyId }) => companyId === (choice.companyId ?? companyId),
    );
    const away = countAbsences(absences, { id: technicianId, targets }, days);
    // Public holidays are entered ahead, and must not bring back someone who has left.
    const hasLeft = !active && away.every(({ kind }) => kind === 'publicHoliday');
    // Absences belong to no company, so they go where the person works.
    const isStranger = !choice.technicianId && here.length === 0 && (hasLeft || elsewhere.length > 0);
    const sheet = buildTimesheet(calendar, [technicianId], here, isStranger ? [] : away, source);
    const isWhole = !hasGaps(sheet.gaps) && entriesOf(elsewhere).length === 0;
    return {
      ...sheet,
      technicianId,
      account: timeAccountOf(sheetDays(sheet), targets, source.today, isWhole),
    };
  }

  const everyone = union(
    technicians.map(({ id }) => id),
    entriesOf(chosen).map(({ technicianId }) => technicianId),
  );
  const sheets = (choice.technicianId ? [choice.technicianId] : everyone).map(personSheet);
  const people = sheets.filter(
    (sheet) => hasHoursOrAbsences(sheet) || sheet.gaps.hidden + sheet.gaps.unfinished > 0,
  );
  const stillWorks = (sheet: PersonSheet) =>
    technicians.some(({ id, active }) => active && id === sheet.technicianId);
  const present = sheets.filter(
    (sheet) => choice.technicianId || people.includes(sheet) || stillWorks(sheet),
  );
  const away = sortBy(
    people.flatMap((sheet) => sheet.absences),
    'day',
  );
  return {
    ...choice,
    ...buildTimesheet(
      calendar,
      present.map(({ technicianId }) => technicianId),
      chosen,
      away,
      source,
    ),
    people,
    person: present.length === 1 ? present[0] : undefined,
  };
}
