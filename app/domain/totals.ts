import sumBy from 'lodash/sumBy';

import type { TimeEntry } from './schemas';
import { spanOf } from './timeEntry';
import { RATES, type Rate } from './enums';

export interface Hours {
  minutes: number;
  /** Both in hundredths of an hour, rounded once from the exact sum. */
  raw: number;
  weighted: number;
}

export interface Totals extends Hours {
  /** Only the rates that occur. */
  byRate: (Hours & { rate: Rate })[];
}

// In integers: toFixed would print 29 minutes at 150% as 0.72.
const toHundredths = (percentMinutes: number) => Math.floor((percentMinutes + 30) / 60);

function sumHours(parts: { minutes: number; rate: Rate }[]): Hours {
  const minutes = sumBy(parts, (part) => part.minutes);
  return {
    minutes,
    raw: toHundredths(minutes * 100),
    weighted: toHundredths(sumBy(parts, (part) => part.minutes * part.rate)),
  };
}

/** Unfinished rows count nothing. */
const minutesOf = (entry: TimeEntry) => spanOf(entry)?.minutes ?? 0;

export function sumEntries(entries: TimeEntry[]): Totals {
  const parts = entries.map((entry) => ({ rate: entry.rate, minutes: minutesOf(entry) }));
  const byRate = RATES.map((rate) => ({ rate, ...sumHours(parts.filter((part) => part.rate === rate)) }));
  return { ...sumHours(parts), byRate: byRate.filter((hours) => hours.minutes > 0) };
}

export const sumMinutes = (entries: TimeEntry[]) => sumBy(entries, minutesOf);

export const hasSurcharge = ({ byRate }: Totals) => byRate.some(({ rate }) => rate !== 100);
