import upperFirst from 'lodash/upperFirst';

import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import type { Translate } from '@/locales';

import { clockOf, dayOf, weekdayOf } from './calendar';
import { formatDay } from './formats';
import type { MonthSheet } from './month';
import { reportNumber } from './numbering';
import { statusOf, type StatusView } from './report';
import type { Report, Setup, SignedVersion } from './schemas';

// Phrases that several screens and PDFs share.

const listItem = (list: string, index: number) => list.split(',')[index] ?? '';

export const monthName = (month: string, t: Translate) =>
  listItem(t('calendar.months'), Number(month.slice(5)) - 1);
export const monthTitle = (month: string, t: Translate) =>
  `${upperFirst(monthName(month, t))} ${month.slice(0, 4)}`;
export const dayTitle = (day: string, t: Translate) =>
  `${listItem(t('calendar.weekdays'), weekdayOf(day))} ${formatDay(day)}`;

export const reportTitle = (report: Pick<Report, 'clientName' | 'type'>, t: Translate) =>
  report.clientName.trim() || t(`reportType.${report.type}`);

export function reportReference(
  report: Pick<Report, 'number' | 'numberPrefix' | 'revision'>,
  t: Translate,
): string {
  const number = t('report.number', { number: reportNumber(report) });
  return report.revision > 1 ? `${number} · ${t('report.revision', { number: report.revision })}` : number;
}

export function statusText({ status, signed }: StatusView, t: Translate): string {
  if (status !== 'exported') return t(`status.${status}`);
  return `${t('status.exported')} · ${t(signed ? 'status.signed' : 'status.unsigned')}`;
}

export const statusTitle = (report: Report, t: Translate) => statusText(statusOf(report), t);

export const signedByTitle = ({ signerName, frozen }: SignedVersion, t: Translate) =>
  t('editor.signedBy', { name: signerName, day: formatDay(frozen.signedDay), clock: frozen.signedClock });

export function spokenLanguage(locale: string): string {
  const known = LANGUAGES.find((language) => locale.startsWith(language));
  return known ? LANGUAGE_NAMES[known] : locale;
}

export const momentTitle = (instant: string) =>
  `${formatDay(dayOf(new Date(instant)))}, ${clockOf(new Date(instant))}`;

export const lastExportText = ({ lastExportAt }: Setup, t: Translate) =>
  lastExportAt ? t('backup.last', { moment: momentTitle(lastExportAt) }) : t('backup.never');

/** Why a month's total is partial, or undefined where it is whole. */
export function incompleteNotice({ gaps }: Pick<MonthSheet, 'gaps'>, t: Translate): string | undefined {
  const reasons = (['hidden', 'unfinished', 'unreadable'] as const)
    .filter((gap) => gaps[gap] > 0)
    .map((gap) => t(`month.${gap}`, { count: gaps[gap] }));
  return reasons.length > 0 ? t('month.incomplete', { reasons: reasons.join(' ') }) : undefined;
}
