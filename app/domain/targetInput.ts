import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { formatDuration } from './formats';
import { MINUTES_PER_DAY } from './parsing';
import type { Target } from './schemas';
import { spreadOverWeek } from './targets';

export const MAX_WEEKLY_MINUTES = 5 * MINUTES_PER_DAY;

/** A period as it is typed: hours a week, or a text for each weekday. */
export interface TargetInput {
  from: string;
  hours: string | string[];
}

const UNIT = String.raw`(?:h|std\.?|stunden|hours|heures|ore)`;
const HOURS_AND_MINUTES = new RegExp(
  String.raw`^(\d{1,3})\s*(?::|${UNIT})\s*([0-5]\d)\s*(?:${UNIT}|min\.?)?$`,
  'i',
);
const DECIMAL_HOURS = new RegExp(String.raw`^(\d{1,3})(?:[.,](\d{0,3}))?\s*${UNIT}?$`, 'i');

/** The minutes that typed hours can mean: none if they cannot be read, and two for 8.30, which may be 8:30 or 8:18. */
export function hourReadings(typed: string): number[] {
  const text = typed.trim() || '0';
  const clock = HOURS_AND_MINUTES.exec(text);
  if (clock) return [Number(clock[1]) * 60 + Number(clock[2])];
  const [, whole, fraction = ''] = DECIMAL_HOURS.exec(text) ?? [];
  if (!whole) return [];
  const asDecimal = Math.round(Number(`${whole}.${fraction}`) * 60);
  const couldBeMinutes = /^[0-5]\d$/.test(fraction);
  return couldBeMinutes ? uniq([Number(whole) * 60 + Number(fraction), asDecimal]) : [asDecimal];
}

function minutesIn(typed: string, most: number): number | undefined {
  const [minutes, other] = hourReadings(typed);
  return minutes !== undefined && other === undefined && minutes <= most ? minutes : undefined;
}

/** Undefined while a field cannot be read, or can be read in two ways. */
export function readTarget({ from, hours }: TargetInput): Target | undefined {
  if (typeof hours === 'string') {
    const weekly = minutesIn(hours, MAX_WEEKLY_MINUTES);
    return weekly === undefined ? undefined : { from, minutes: spreadOverWeek(weekly) };
  }
  const minutes = hours.flatMap((typed) => minutesIn(typed, MINUTES_PER_DAY) ?? []);
  return minutes.length === hours.length ? { from, minutes } : undefined;
}

export const typedHours = (minutes: number) => (minutes > 0 ? formatDuration(minutes) : '');

export const isEvenWeek = (minutes: number[]) => isEqual(minutes, spreadOverWeek(sum(minutes)));

export const targetInputOf = ({ from, minutes }: Target): TargetInput => ({
  from,
  hours: isEvenWeek(minutes) ? typedHours(sum(minutes)) : minutes.map(typedHours),
});
