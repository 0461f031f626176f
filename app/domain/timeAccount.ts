import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { AbsenceDay } from './absences';
import type { Target } from './schemas';
import { periodOn, targetOn } from './targets';

/** In minutes, over the days from `from` to `to` on which the person had a target. */
export interface TimeAccount {
  from: string;
  to: string;
  worked: number;
  credited: number;
  target: number;
  /** Hours of the month that it leaves out: on days without a target, and on days to come. */
  withoutTarget: number;
  upcoming: number;
  /** Absent where the sheet lacks some of the person's hours. */
  balance?: number;
}

interface CountedDay {
  day: string;
  minutes: number;
  absences: AbsenceDay[];
}

/** The running month counts to yesterday, and today once it has an entry. */
export function timeAccountOf(
  days: CountedDay[],
  targets: Target[] | undefined,
  today: string | undefined,
  isWhole: boolean,
): TimeAccount | undefined {
  const isDue = ({ day, minutes, absences }: CountedDay) =>
    !today || day < today || (day === today && minutes + absences.length > 0);
  // A sheet handed in on the last working day is the whole month's.
  const isOver = days.every((entry) => isDue(entry) || entry.minutes + targetOn(targets, entry.day) === 0);
  const [covered, uncovered] = partition(days, ({ day }) => periodOn(targets, day));
  const [counted, ahead] = partition(covered, (entry) => isOver || isDue(entry));
  const [first, last] = [counted[0], counted.at(-1)];
  if (!first || !last) return undefined;
  const worked = sumBy(counted, 'minutes');
  const credited = sumBy(counted, ({ absences }) => sumBy(absences, 'minutes'));
  const target = sumBy(counted, ({ day }) => targetOn(targets, day));
  const balance = isWhole ? worked + credited - target : undefined;
  const leftOut = { withoutTarget: sumBy(uncovered, 'minutes'), upcoming: sumBy(ahead, 'minutes') };
  return { from: first.day, to: last.day, worked, credited, target, balance, ...leftOut };
}
