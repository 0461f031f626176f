import type { Language } from '@/constants/languages';

// Formatted without Intl, so that every phone prints the same.

const twoDigits = (value: number) => String(value).padStart(2, '0');
const withDecimalMark = (figure: string, language: Language) =>
  language === 'fr' ? figure.replace('.', ',') : figure;

export const formatDay = (day: string) => day.split('-').reverse().join('.');
/** Without the year, such as 26.01. */
export const formatShortDay = (day: string) => formatDay(day).slice(0, 6);
export const formatDuration = (minutes: number) => `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
export const formatBalance = (minutes: number) =>
  (minutes < 0 ? '−' : minutes > 0 ? '+' : '') + formatDuration(Math.abs(minutes));
export const formatClock = (minutes: number) => formatDuration(minutes).padStart(5, '0');
export const formatNumber = (number: number) => String(number).padStart(4, '0');
export const formatRate = (rate: number) => `${rate}%`;

/** Hours with two places, from hundredths of an hour. */
export const formatDecimalHours = (hundredths: number, language: Language) =>
  withDecimalMark(`${Math.floor(hundredths / 100)}.${twoDigits(hundredths % 100)}`, language);

/** Hours without trailing zeros, with their unit. */
export const formatShortHours = (hundredths: number, language: Language) =>
  `${formatDecimalHours(hundredths, language).replace(/[.,]?0{1,2}$/, '')} h`;

export function formatQuantity(quantity: number, language: Language): string {
  const grouped = String(quantity).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, "'"));
  return withDecimalMark(grouped, language);
}

export const isBlank = (text: string) => text.trim() === '';
export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();
