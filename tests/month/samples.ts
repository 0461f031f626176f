import { daysOf, isWeekendDay } from '@/domain/calendar';
import { summariseMonth } from '@/domain/month';
import { spreadOverWeek } from '@/domain/targets';
import { monthDocument } from '@/services/pdf/monthDocument';

import { generator } from '../support/generate';

export const FULL_DAY = [
  { start: '07:00', end: '12:00', breakMin: 15 },
  { start: '13:00', end: '16:15' },
];
export const weekly = (hours, from = '2020-01-01') => ({ from, minutes: spreadOverWeek(hours * 60) });
export const weekdaysOf = (month) => daysOf(month).filter((day) => !isWeekendDay(day));

/** A firm to fill with reports and absences. Its first person and company are used unless others are named. */
export function firm({
  language = 'en',
  people = ['Anna Muster'],
  companies = ['Muster Sanitär'],
  targets = [] as object[],
} = {}) {
  const make = generator(16);
  const base = make.setup();
  const setup: any = {
    ...base,
    settings: { ...base.settings, language },
    companies: companies.map((name) => ({
      ...base.companies[0],
      id: make.id(),
      name,
      address: 'Werkstrasse 12\n8004 Zürich',
    })),
    technicians: people.map((name) => ({ id: make.id(), name, active: true, targets })),
  };
  const reports: any[] = [];
  const absences: any[] = [];

  function work(date, times: object[] = FULL_DAY, { person = 0, company = 0, ...fields } = {} as any) {
    const timeEntries = times.map(({ person: own = person, ...typed }: any) => ({
      id: make.id(),
      technicianId: setup.technicians[own].id,
      breakMin: 0,
      rate: 100,
      ...typed,
    }));
    const report = make.report(setup, {
      type: 'day',
      date,
      number: reports.length + 1,
      companyId: setup.companies[company].id,
      technicianIds: [...new Set(timeEntries.map(({ technicianId }) => technicianId))],
      clientName: 'Überbauung Seeblick',
      notes: '',
      materials: [],
      checks: [],
      timeEntries,
      ...fields,
    });
    reports.push(report);
    return report;
  }

  function away(kind, from, to = from, { person = 0, halfDays = false } = {}) {
    absences.push({ id: make.id(), technicianId: setup.technicians[person].id, kind, from, to, halfDays });
    return absences.at(-1);
  }

  const sheet = (choice = {}, source = {}): any =>
    summariseMonth(
      { month: '2027-01', ...choice },
      { reports, absences, technicians: setup.technicians, isVisible: () => true, unreadable: 0, ...source },
    );
  const document = (choice = {}, source = {}, logo?: string): any =>
    monthDocument(sheet(choice, source), setup, new Map(setup.companies.map(({ id }) => [id, logo])));
  /** For `replaceWith`. */
  const contents = () => ({
    setup,
    reports,
    collections: { absences, dismissedSuggestions: [] },
    counters: Object.fromEntries(setup.companies.map(({ id }) => [id, reports.length + 1])),
  });

  return { setup, reports, absences, work, away, sheet, document, contents };
}

/** 8:00 a day, a public holiday, a week's holiday, half a day sick and a Saturday at 150%. */
export function ordinaryJanuary(language = 'en') {
  const own = firm({ language, targets: [weekly(40)] });
  own.away('publicHoliday', '2027-01-01');
  own.away('holiday', '2027-01-11', '2027-01-15');
  own.away('sickness', '2027-01-20', '2027-01-20', { halfDays: true });
  for (const day of weekdaysOf('2027-01')) {
    if (day === '2027-01-20')
      own.work(day, [{ start: '07:00', end: '11:00' }], { notes: 'Arzttermin um 14 Uhr' });
    else if (!own.absences.some(({ from, to }) => from <= day && day <= to)) own.work(day);
  }
  own.work('2027-01-23', [{ start: '08:00', end: '13:00', rate: 150 }], { clientName: 'Garage Favre' });
  return own;
}

/** Three people in two companies, with a night shift, an unsigned work report and an unfinished row. */
export function crewJanuary(language = 'en') {
  const own = firm({
    language,
    people: ['Anna Muster', 'Beat Meier-Hofstetter', 'Carla Петровић', 'Dario Idle'],
    companies: ['Muster Sanitär', 'Kovačević & Şahin GmbH'],
    targets: [weekly(42)],
  });
  own.away('holiday', '2027-01-04', '2027-01-29', { person: 2 });
  own.away('service', '2027-01-11', '2027-01-12', { person: 1 });
  own.work('2027-01-04', [...FULL_DAY, ...FULL_DAY.map((times) => ({ ...times, person: 1 }))]);
  own.work('2027-01-05', [FULL_DAY[0]], { type: 'site', clientName: 'Gemeindeverwaltung Schwarzenbach' });
  own.work('2027-01-05', [FULL_DAY[1], { start: '18:00', end: '20:30', rate: 150 }], { company: 1 });
  own.work('2027-01-09', [{ start: '22:00', end: '02:00', breakMin: 30, rate: 200 }], {
    clientName: 'Meier <Bau> & Co',
  });
  own.work('2027-01-13', [{ start: '07:00', end: '' }], { person: 1 });
  return own;
}
