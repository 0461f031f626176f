import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a local YYYY-MM-DD string and a month YYYY-MM. Neither ever passes through UTC.

export const dayOf = (moment: Date) => lightFormat(moment, 'yyyy-MM-dd');
export const clockOf = (moment: Date) => lightFormat(moment, 'HH:mm');
export const monthOf = (day: string) => day.slice(0, 7);
export const noonOf = (day: string) => parseISO(`${day}T12:00`);
export const shiftDay = (day: string, days: number) => dayOf(addDays(noonOf(day), days));
export const shiftMonth = (month: string, months: number) =>
  monthOf(dayOf(addMonths(noonOf(`${month}-01`), months)));

/** 0 is Sunday. */
export const weekdayOf = (day: string) => noonOf(day).getDay();

/** Switzerland changes its clocks on the last Sundays of March and October. */
export const isClockChangeDay = (day: string) => /-(03|10)-(2[5-9]|3[01])$/.test(day) && weekdayOf(day) === 0;
