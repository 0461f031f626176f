import type { Language } from '@/constants/languages';
import { formatClock, formatDuration, formatDecimalHours, formatRate } from '@/domain/formats';
import { MINUTES_PER_DAY } from '@/domain/parsing';
import type { TimeEntry } from '@/domain/schemas';
import { endsNextDay, spanOf } from '@/domain/timeEntry';
import type { Hours, Totals } from '@/domain/totals';
import { translator, type Translate } from '@/locales';

import type { Column, TableBlock } from './document';

export const timeColumns = (t: Translate): Column[] => [
  { label: t('field.start'), width: 52, role: 'detail' },
  { label: t('field.end'), width: 68, role: 'detail' },
  { label: t('field.break'), width: 54, role: 'detail', align: 'right' },
  { label: t('field.rate'), width: 58, role: 'detail', align: 'right' },
  { label: t('field.hours'), width: 68, role: 'figure', align: 'right' },
];

/** The cells under `timeColumns`; undefined for an unfinished row. */
export function timeCells(entry: TimeEntry): string[] | undefined {
  const span = spanOf(entry);
  if (!span) return undefined;
  return [
    formatClock(span.from),
    endsNextDay(entry) ? `${formatClock(span.to - MINUTES_PER_DAY)} +1` : formatClock(span.to),
    formatDuration(span.breakMin),
    formatRate(entry.rate),
    formatDuration(span.minutes),
  ];
}

export function totalsTable(totals: Totals, language: Language, totalLabel: string): TableBlock {
  const t = translator(language);
  const figures = (hours: Hours) => [
    formatDuration(hours.minutes),
    formatDecimalHours(hours.raw, language),
    formatDecimalHours(hours.weighted, language),
  ];
  return {
    kind: 'table',
    columns: [
      { label: t('field.rate'), role: 'title' },
      { label: t('field.hoursMinutes'), width: 90, role: 'figure', align: 'right' },
      { label: t('field.raw'), width: 160, role: 'detail', align: 'right' },
      { label: t('field.weighted'), width: 190, role: 'detail', align: 'right' },
    ],
    rows: totals.byRate.map((hours) => [formatRate(hours.rate), ...figures(hours)]),
    total: [totalLabel, ...figures(totals)],
  };
}

const MAX_NAME_LENGTH = 40;

/** The parts as typed, but for what a file system or a file URL would take for something else. */
export function pdfName(...parts: string[]): string {
  const safe = parts.map((part) =>
    [
      ...part.replace(
        /[\s\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]+/g,
        '-',
      ),
    ]
      .slice(0, MAX_NAME_LENGTH)
      .join('')
      .replace(/^[-.]+|[-.]+$/g, ''),
  );
  return `${safe.filter(Boolean).join('_')}.pdf`;
}
