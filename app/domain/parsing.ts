import round from 'lodash/round';
import uniq from 'lodash/uniq';

// Reads numbers as people type them. A `parse` function gives undefined for what it cannot read or would have
// to guess; the `readings` beside it are then what the field offers.

export const MINUTES_PER_DAY = 24 * 60;

const onlyOne = (readings: number[]) => (readings.length === 1 ? readings[0] : undefined);

const FRACTION_SIGN = /[¼-¾⅐-⅞]/;
const FRACTION = /^(?:(\d{1,6})[\s-]+)?(\d{1,2})\s*[/⁄]\s*([1-9]\d?)$/;

/** 1/2, 1 1/2 or 1½. 11/2 may also be 1 1/2 without its space. */
function fractionReadings(text: string): number[] {
  const match = FRACTION.exec(text.replace(FRACTION_SIGN, (sign) => ` ${sign.normalize('NFKD')}`).trim());
  if (!match) return [];
  const [above, below] = [Number(match[2]), Number(match[3])];
  if (match[1]) return above < below ? [Number(match[1]) + above / below] : [];
  const [tens, ones] = [Math.floor(above / 10), above % 10];
  const mayBeMixed = tens > 0 && ones > 0 && ones < below && above > below;
  return mayBeMixed ? [tens + ones / below, above / below] : [above / below];
}

const CLOCK = /^(\d{1,2}?)(?:\s*[:.,h ]?\s*(\d{2}))?\s*(?:h|uhr|[:.,])?$/i;
const UNCLEAR_CLOCK = /^(\d{1,2})\s*([:.,h])\s*(\d{1,2})\s*(?:h|uhr)?$/i;

/** Minutes since midnight, up to 24:00. */
export function parseClock(text: string): number | undefined {
  const match = CLOCK.exec(text.trim());
  if (!match) return undefined;
  const minutes = Number(match[2] ?? 0);
  const total = Number(match[1]) * 60 + minutes;
  return minutes < 60 && total <= MINUTES_PER_DAY ? total : undefined;
}

/** What a text that is no clock time may stand for: 17.5 for 17:30 or 17:50, 7:5 for 07:05 or 07:50. */
export function clockReadings(text: string): number[] {
  const [, hours, mark = '', digits = ''] = UNCLEAR_CLOCK.exec(text.trim()) ?? [];
  if (!hours || Number(hours) > 23 || parseClock(text) !== undefined) return [];
  const likeliest = /[.,]/.test(mark) ? round(Number(`.${digits}`) * 60) : Number(digits);
  return uniq([likeliest, Number(digits.padEnd(2, '0'))])
    .filter((minutes) => minutes < 60)
    .map((minutes) => Number(hours) * 60 + minutes);
}

const HOUR_WORD = /\s*(?:stunden?|std|heures?|hours?|hrs?|or[ae]|h)\.?\s*/i;
const MINUTE_WORD = /\s*(?:minut(?:en?|es|[io])|mins?|mn|m|['’])\.?$/i;

/** Whole numbers are minutes, and decimals are hours. 0.30 can be 30 minutes or 18. */
export function breakReadings(typed: string | number): number[] {
  if (typeof typed === 'number') return [typed];
  const inMinutes = MINUTE_WORD.test(typed.trim());
  const text = typed.trim().replace(MINUTE_WORD, '').replace(HOUR_WORD, 'h');

  const clock = /^(\d{0,2})\s*[:h]\s*([0-5]\d)h?$/.exec(text) ?? /^(0\d)([0-5]\d)$/.exec(text);
  if (clock) return [Number(clock[1]) * 60 + Number(clock[2])];
  if (/^(\d{0,4}|[1-9]\d{1,2}[.,]0*)$/.test(text)) return [parseInt(`0${text}`, 10)];
  if (inMinutes) return [];

  const hours = text.replace(/[h:]$/, '').replace(',', '.');
  if (!/^(\d{1,2}|\d{0,2}\.\d{1,2})$/.test(hours))
    return fractionReadings(hours).map((part) => round(part * 60));
  const asClock = /\.[0-5]\d$/.test(hours) ? breakReadings(hours.replace('.', ':')) : [];
  return uniq([...asClock, round(Number(hours) * 60)]);
}

/** In minutes. An empty field is no break. */
export const parseBreak = (typed: string | number) => onlyOne(breakReadings(typed));

const QUANTITY = /^(\d{0,9}|\d{1,3}(?:['’\s]\d{3}){1,2})(?:[.,](\d{0,3}))?$/;
// The app prints no trailing zeros, so none of its own figures looks like this.
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]000$/;

/** 1.000 can be one or a thousand. */
export function quantityReadings(typed: string | number): number[] {
  const text = String(typed).trim();
  const match = QUANTITY.exec(text);
  const readings = match
    ? [Number(`0${match[1]?.replace(/\D/g, '')}.${match[2] ?? ''}`)]
    : fractionReadings(text).map((quantity) => round(quantity, 3));
  if (MAYBE_THOUSANDS.test(text)) readings.push(Number(text.replace(/\D/, '')));
  return readings.filter((quantity) => quantity > 0);
}

/** Above 0: a simple fraction, or up to three decimals after a comma or a point. */
export const parseQuantity = (typed: string | number) => onlyOne(quantityReadings(typed));
