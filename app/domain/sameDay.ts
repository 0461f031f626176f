import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import { hasUnfinishedTime, narrowReports, type MonthChoice } from './month';
import type { Report } from './schemas';
import { sumMinutes } from './totals';

/** The finished daily timesheets that an empty day of this company and person can be filled from. */
export const repeatableTimesheets = (reports: Report[], choice: MonthChoice, activeIds: string[]) =>
  narrowReports(reports, choice).filter(
    (report) =>
      report.type === 'day' &&
      !hasUnfinishedTime(report) &&
      sumMinutes(report.timeEntries.filter(({ technicianId }) => activeIds.includes(technicianId))) > 0,
  );

/** Those of the last day before `day` that has any. Where none has, those of the first day after it. */
export function timesheetsToRepeat(timesheets: Report[], day: string): Report[] {
  const dates = timesheets.map(({ date }) => date);
  const source = max(dates.filter((date) => date < day)) ?? min(dates);
  return sortBy(
    timesheets.filter(({ date }) => date === source),
    'createdAt',
  );
}
