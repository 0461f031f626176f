import type { Language } from '@/constants/languages';

// Formatted without Intl, so that every phone prints the same.

const twoDigits = (value: number) => String(value).padStart(2, '0');
const withDecimalMark = (figure: string, language: Language) =>
  language === 'fr' ? figure.replace('.', ',') : figure;

export const printDay = (day: string) => day.split('-').reverse().join('.');
export const printDuration = (minutes: number) => `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
export const printClock = (minutes: number) => printDuration(minutes).padStart(5, '0');
export const printNumber = (number: number) => String(number).padStart(4, '0');
export const printRate = (rate: number) => `${rate}%`;

/** Hours with two places, from hundredths of an hour. */
export const printHours = (hundredths: number, language: Language) =>
  withDecimalMark(`${Math.floor(hundredths / 100)}.${twoDigits(hundredths % 100)}`, language);

/** Hours without trailing zeros, with their unit. */
export const printShortHours = (hundredths: number, language: Language) =>
  `${printHours(hundredths, language).replace(/[.,]?0{1,2}$/, '')} h`;

export function printQuantity(quantity: number, language: Language): string {
  const grouped = String(quantity).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, "'"));
  return withDecimalMark(grouped, language);
}

export const isBlank = (text: string) => text.trim() === '';
export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();
