import uniq from 'lodash/uniq';

import { monthOf } from '@/domain/calendar';
import { limitFor } from '@/domain/limits';
import { surroundingDays } from '@/domain/timeHints';
import { newestFirst } from '@/domain/reportOrder';

import { isPro, repository } from './session';

/** The reports that the free tier shows; undefined with Pro, which shows all. */
export async function freeHistory() {
  const maxReports = limitFor('history', isPro());
  return maxReports === Infinity ? undefined : repository().reports.lastCreated(maxReports);
}

export async function loadHistory(count: number, cursor?: string) {
  const reportRepository = repository().reports;
  const limited = await freeHistory();
  const { reports, next } = limited
    ? { reports: newestFirst(limited), next: undefined }
    : await reportRepository.listByDate(count, cursor);
  const damage = reportRepository.damage();
  return {
    reports,
    damage,
    next,
    /** Undefined until the free history is full. */
    hidden:
      reports.length === limitFor('history', !limited)
        ? reportRepository.count - reports.length - (damage?.reports ?? 0)
        : undefined,
  };
}

/** The other reports whose hours can overlap those of a report on `day`. */
export async function loadNeighbours(openReportId: string, day: string) {
  const days = surroundingDays(day);
  const months = await Promise.all(
    uniq(days.map(monthOf)).map((month) => repository().reports.inMonth(month)),
  );
  return months.flat().filter(({ id, date }) => id !== openReportId && days.includes(date));
}
