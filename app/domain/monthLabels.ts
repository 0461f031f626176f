import type { Language } from '@/constants/languages';
import { translator, type Translate } from '@/locales';

import { sumByKind, type AbsenceDay } from './absences';
import { endDayOf, monthOf, placeInWeek, startDayOf } from './calendar';
import { formatDay, formatDuration, formatQuantity, formatShortDay, oneLine } from './formats';
import { monthName } from './labels';
import { hasGaps, type PersonSheet, type SheetWeek } from './month';
import type { Absence, Company } from './schemas';
import type { TimeAccount } from './timeAccount';

// Phrases that the Monthly screen and its PDF share.

export const nameOfCompany = (companies: Company[], companyId: string | undefined) =>
  oneLine(companies.find(({ id }) => id === companyId)?.name ?? '');

/** `place` 0 is Monday. */
export const weekdayAt = (place: number, t: Translate) =>
  t('calendar.weekdays').split(',')[(place + 1) % 7] ?? '';
export const weekdayName = (day: string, t: Translate) => weekdayAt(placeInWeek(day), t);
export const shortDayTitle = (day: string, t: Translate) => `${weekdayName(day, t)} ${formatShortDay(day)}`;

export function weekTitle({ number, days }: SheetWeek, t: Translate): string {
  const title = t('month.week', { number });
  const [first] = days;
  return first && days.length < 7
    ? t('month.cutWeek', { week: title, month: monthName(monthOf(first.day), t) })
    : title;
}

export function dayCount(days: number, language: Language): string {
  const isSingular = language === 'fr' ? days < 2 : days === 1;
  return translator(language)('absence.days', {
    count: isSingular ? 1 : 2,
    days: formatQuantity(days, language),
  });
}

export const absenceDayTitle = ({ kind, days }: AbsenceDay, t: Translate) =>
  t(`absenceKind.${kind}`) + (days < 1 ? `, ${t('absence.halfDay')}` : '');

export const absenceCaption = ({ kind, from, to }: Absence, t: Translate) =>
  `${t(`absenceKind.${kind}`)}, ${from === to ? '' : `${formatShortDay(from)}–`}${formatDay(to)}`;

/** Kind, days and credited hours; the hours are empty without a target. */
export const absenceLines = (absences: AbsenceDay[], language: Language) =>
  sumByKind(absences).map(({ kind, days, minutes }) => ({
    label: translator(language)(`absenceKind.${kind}`),
    days: dayCount(days, language),
    hours: minutes > 0 ? formatDuration(minutes) : '',
  }));

/** The days that an account covers; undefined where that is the whole month. */
export function accountSpan({ from, to }: TimeAccount): string | undefined {
  if (from === startDayOf(monthOf(from)) && to === endDayOf(monthOf(to))) return undefined;
  return from === to ? formatShortDay(to) : `${formatShortDay(from)}–${formatShortDay(to)}`;
}

/** What the balance is made of. */
export const accountLines = (account: TimeAccount, t: Translate) =>
  (['worked', 'credited', 'target'] as const)
    .filter((part) => part !== 'credited' || account.credited > 0)
    .map((part) => ({ label: t(`month.${part}`), hours: formatDuration(account[part]) }));

export const accountTitle = (account: TimeAccount, t: Translate) =>
  `${t('target.title')} ${accountSpan(account) ?? ''}`.trim();

/** Why a person with a target has no balance, or one that leaves out some of the month's hours. Empty otherwise. */
export function accountNotes({ account, gaps }: PersonSheet, t: Translate): string {
  if (!account) return '';
  if (account.balance === undefined)
    return t(hasGaps(gaps) ? 'month.noBalanceGaps' : 'month.noBalanceElsewhere');
  return (['withoutTarget', 'upcoming'] as const)
    .filter((part) => account[part] > 0)
    .map((part) => t(`month.${part}`, { hours: formatDuration(account[part]) }))
    .join(' ');
}
