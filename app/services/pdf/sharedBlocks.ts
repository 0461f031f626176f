import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Language } from '@/constants/languages';
import { formatClock, formatDuration, formatDecimalHours, formatRate } from '@/domain/formats';
import { MINUTES_PER_DAY } from '@/domain/parsing';
import type { TimeEntry } from '@/domain/schemas';
import { endsNextDay, spanOf } from '@/domain/timeEntry';
import type { Hours, Totals } from '@/domain/totals';
import { translator, type Translate } from '@/locales';

import type { Column, TableBlock } from './document';

export const titleColumn = (label: string): Column => ({ label, role: 'title' });
export const figureColumn = (label: string): Column => ({ label, align: 'right' });

export const timeColumns = (t: Translate): Column[] => [
  { label: t('field.start'), role: 'detail' },
  { label: t('field.end'), role: 'detail' },
  { label: t('field.break'), role: 'detail', align: 'right' },
  { label: t('field.rate'), role: 'detail', align: 'right' },
  { label: t('field.hours'), role: 'figure', align: 'right' },
];

const clockOnDay = (minutes: number, days: number) => formatClock(minutes) + (days > 0 ? ` +${days}` : '');

/** The cells under `timeColumns`; undefined for an unfinished row. `dayOffset` is 1 where it continues a night. */
export function timeCells(entry: TimeEntry, dayOffset = 0): string[] | undefined {
  const span = spanOf(entry);
  if (!span) return undefined;
  const nights = endsNextDay(entry) ? 1 : 0;
  return [
    clockOnDay(span.from, dayOffset),
    clockOnDay(span.to - nights * MINUTES_PER_DAY, dayOffset + nights),
    formatDuration(span.breakMin),
    formatRate(entry.rate),
    formatDuration(span.minutes),
  ];
}

/** h:mm, and raw and weighted hours under labels that say they are decimal. */
export const hoursColumns = (t: Translate): Column[] => [
  { label: t('field.hoursMinutes'), role: 'figure', align: 'right' },
  { label: t('pdf.decimal', { label: t('field.raw') }), role: 'detail', align: 'right' },
  { label: t('pdf.decimal', { label: t('field.weighted') }), role: 'detail', align: 'right' },
];

export const hoursCells = (hours: Hours, language: Language) => [
  formatDuration(hours.minutes),
  formatDecimalHours(hours.raw, language),
  formatDecimalHours(hours.weighted, language),
];

/** A line for each rate and their total. A single rate is named in the total's line, and has none of its own. */
export function totalsTable(totals: Totals, language: Language, totalLabel: string): TableBlock {
  const t = translator(language);
  const only = totals.byRate.length === 1 ? totals.byRate[0] : undefined;
  const rates = only ? [] : totals.byRate;
  return {
    kind: 'table',
    summary: true,
    columns: [titleColumn(rates.length > 0 ? t('field.rate') : ''), ...hoursColumns(t)],
    rows: rates.map((hours) => [formatRate(hours.rate), ...hoursCells(hours, language)]),
    total: [
      only ? t('pdf.totalAt', { total: totalLabel, rate: formatRate(only.rate) }) : totalLabel,
      ...hoursCells(totals, language),
    ],
  };
}

const MAX_NAME_LENGTH = 40;
/** File systems allow 255 bytes, and a file's name can hold two names that the user typed. */
const MAX_NAME_BYTES = 80;
const UNSAFE_IN_NAMES = /[\s\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]+/g;

function shortened(part: string): string {
  let kept = '';
  for (const grapheme of splitGraphemes(part)) {
    const longer = kept + grapheme;
    if (longer.length > MAX_NAME_LENGTH || new TextEncoder().encode(longer).length > MAX_NAME_BYTES) break;
    kept = longer;
  }
  return kept;
}

/** The parts as typed, but for what a file system or a file URL would take for something else. */
export function fileStem(...parts: string[]): string {
  const safe = parts.map((part) =>
    shortened(part.replace(UNSAFE_IN_NAMES, '-')).replace(/^[-.]+|[-.]+$/g, ''),
  );
  return safe.filter(Boolean).join('_');
}

export const pdfName = (...parts: string[]) => `${fileStem(...parts)}.pdf`;
