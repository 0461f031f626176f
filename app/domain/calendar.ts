import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISOWeek } from 'date-fns/getISOWeek';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a local YYYY-MM-DD string and a month YYYY-MM. Neither ever passes through UTC.

export const dayOf = (moment: Date) => lightFormat(moment, 'yyyy-MM-dd');
export const clockOf = (moment: Date) => lightFormat(moment, 'HH:mm');
export const monthOf = (day: string) => day.slice(0, 7);
export const noonOf = (day: string) => parseISO(`${day}T12:00`);
export const shiftDay = (day: string, days: number) => dayOf(addDays(noonOf(day), days));
export const shiftMonth = (month: string, months: number) =>
  monthOf(dayOf(addMonths(noonOf(startDayOf(month)), months)));

/** 0 is Sunday. */
export const weekdayOf = (day: string) => noonOf(day).getDay();

/** 0 is Monday. */
export const placeInWeek = (day: string) => (weekdayOf(day) + 6) % 7;
export const isWeekendDay = (day: string) => placeInWeek(day) > 4;
export const isoWeekOf = (day: string) => getISOWeek(noonOf(day));

export const startDayOf = (month: string) => `${month}-01`;
export const endDayOf = (month: string) => dayOf(lastDayOfMonth(noonOf(startDayOf(month))));

/** Both ends included. */
export const daysBetween = (from: string, to: string) =>
  from > to ? [] : eachDayOfInterval({ start: noonOf(from), end: noonOf(to) }).map(dayOf);
export const daysOf = (month: string) => daysBetween(startDayOf(month), endDayOf(month));

/** Switzerland changes its clocks on the last Sundays of March and October. */
export const isClockChangeDay = (day: string) => /-(03|10)-(2[5-9]|3[01])$/.test(day) && weekdayOf(day) === 0;
