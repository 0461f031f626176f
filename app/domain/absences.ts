import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { daysBetween, shiftDay } from './calendar';
import { ABSENCE_KINDS, type AbsenceKind } from './enums';
import type { Absence, Technician } from './schemas';
import { upsert } from './setup';
import { isWorkingDay, targetOn } from './targets';

export const MAX_ABSENCE_DAYS = 366;

export interface AbsenceSum {
  kind: AbsenceKind;
  days: number;
  /** What it credits towards the target. */
  minutes: number;
}

/** A whole or half day that an absence counts. */
export interface AbsenceDay extends AbsenceSum {
  day: string;
  technicianId: string;
  absenceId: string;
}

type Person = Pick<Technician, 'id' | 'targets'>;

export const absencesWithin = (absences: Absence[], first: string, last: string) =>
  absences.filter(({ from, to }) => from <= last && to >= first);

/** Shares one day out among the absences that claim it, the strongest first. */
function shareDay(day: string, claims: Absence[], target: number): AbsenceDay[] {
  let taken = 0;
  return claims.flatMap(({ id, technicianId, kind, halfDays }) => {
    const days = Math.min(halfDays ? 0.5 : 1, 1 - taken);
    // Two halves of an odd target still add up to it.
    const share = Math.round(target * (taken + days)) - Math.round(target * taken);
    taken += days;
    const minutes = kind === 'inLieu' ? 0 : share;
    return days > 0 ? [{ day, technicianId, absenceId: id, kind, days, minutes }] : [];
  });
}

/** What a person's absences count on `days`, which are in order. A public holiday keeps its day, else the later entry. */
export function countAbsences(absences: Absence[], { id, targets }: Person, days: string[]): AbsenceDay[] {
  const own = absences.filter(({ technicianId }) => technicianId === id);
  const ranked = sortBy(own.reverse(), ({ kind }) => kind !== 'publicHoliday');
  return days.flatMap((day) => {
    const claims = ranked.filter(
      ({ from, to }) => from <= day && day <= to && (from === to || isWorkingDay(targets, day)),
    );
    return claims.length > 0 ? shareDay(day, claims, targetOn(targets, day)) : [];
  });
}

/** Only the kinds that occur. */
export const sumByKind = (counted: AbsenceDay[]): AbsenceSum[] =>
  ABSENCE_KINDS.map((kind) => {
    const own = counted.filter((part) => part.kind === kind);
    return { kind, days: sumBy(own, 'days'), minutes: sumBy(own, 'minutes') };
  }).filter(({ days }) => days > 0);

export interface AbsenceEffect {
  problem?: 'absenceOrder' | 'absenceTooLong' | 'absenceNoWorkingDay' | 'absenceCovered';
  /** The days that it would count, and those that other absences would lose to it. */
  days: number;
  replaces: number;
}

/** What saving `absence` among the stored ones would do. */
export function absenceEffect(absence: Absence, stored: Absence[], technicians: Person[]): AbsenceEffect {
  const nothing = { days: 0, replaces: 0 };
  if (absence.to < absence.from) return { ...nothing, problem: 'absenceOrder' };
  if (absence.to >= shiftDay(absence.from, MAX_ABSENCE_DAYS))
    return { ...nothing, problem: 'absenceTooLong' };

  const person = technicians.find(({ id }) => id === absence.technicianId) ?? { id: absence.technicianId };
  const span = daysBetween(absence.from, absence.to);
  const count = (absences: Absence[]) =>
    countAbsences(absencesWithin(absences, absence.from, absence.to), person, span);
  if (count([absence]).length === 0) return { ...nothing, problem: 'absenceNoWorkingDay' };

  const after = count(upsert(stored, absence));
  const days = sumBy(after, (part) => (part.absenceId === absence.id ? part.days : 0));
  if (days === 0) return { ...nothing, problem: 'absenceCovered' };
  const others = count(stored.filter(({ id }) => id !== absence.id));
  return { days, replaces: sumBy(others, 'days') + days - sumBy(after, 'days') };
}
