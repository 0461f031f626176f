import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { isWeekendDay, placeInWeek } from './calendar';
import type { Target } from './schemas';

// A person's target hours are periods. One without any hours ends the target.

type Targets = Target[] | undefined;

const WORKING_DAYS = 5;

/** The period in force on `day`; undefined while the person has no target. */
export function periodOn(targets: Targets, day: string): Target | undefined {
  const period = maxBy(
    targets?.filter(({ from }) => from <= day),
    'from',
  );
  return period && sum(period.minutes) > 0 ? period : undefined;
}

export const targetOn = (targets: Targets, day: string) =>
  periodOn(targets, day)?.minutes[placeInWeek(day)] ?? 0;

export const isWorkingDay = (targets: Targets, day: string) =>
  periodOn(targets, day) ? targetOn(targets, day) > 0 : !isWeekendDay(day);

/** A week's minutes over Monday to Friday. Minutes that do not divide go to the first days. */
export const spreadOverWeek = (minutes: number) =>
  range(7).map((place) =>
    place < WORKING_DAYS ? Math.floor((minutes + WORKING_DAYS - 1 - place) / WORKING_DAYS) : 0,
  );

/** Adds a period, in place of one that begins on the same day. */
export const withPeriod = (targets: Targets, period: Target): Target[] =>
  sortBy([...(targets ?? []).filter(({ from }) => from !== period.from), period], 'from');

/** For someone who leaves: nothing is due from `day` on. */
export function targetsUntil(targets: Targets, day: string): Targets {
  const earlier = targets?.filter(({ from }) => from < day);
  return periodOn(earlier, day) ? withPeriod(earlier, { from: day, minutes: spreadOverWeek(0) }) : earlier;
}

/** For someone who joins: nothing was due before `day`. */
export function targetsSince(targets: Targets, day: string): Targets {
  const later = targets?.filter(({ from }) => from > day);
  const current = periodOn(targets, day);
  return current ? withPeriod(later, { ...current, from: day }) : later;
}
