import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { absenceEffect, sumByKind } from '@/domain/absences';
import { daysOf, shiftDay, shiftMonth } from '@/domain/calendar';
import { ABSENCE_KINDS, RATES } from '@/domain/enums';
import { formatClock } from '@/domain/formats';
import { sheetDays } from '@/domain/month';
import { weekTitle } from '@/domain/monthLabels';
import { hourReadings, readTarget, targetInputOf } from '@/domain/targetInput';
import { spreadOverWeek } from '@/domain/targets';
import { translator } from '@/locales';

import { crewJanuary, firm, FULL_DAY, ordinaryJanuary, weekly } from './samples';

const HOUR = 60;
const daysByKind = ({ absences }) =>
  Object.fromEntries(sumByKind(absences).map(({ kind, days }) => [kind, days]));
const missed = (sheet) =>
  sheetDays(sheet).flatMap((entry) => (entry.missed ? Number(entry.day.slice(8)) : []));

test('an ordinary January adds up, and absences are no hours worked', () => {
  const sheet = ordinaryJanuary().sheet();
  expect(sheet.totals).toMatchObject({ minutes: 121 * HOUR, weighted: 12350 });
  expect(daysByKind(sheet)).toEqual({ holiday: 5, publicHoliday: 1, sickness: 0.5 });
  expect(sheet.person.account).toMatchObject({ target: 168 * HOUR, balance: 5 * HOUR });
  expect(missed(sheet)).toEqual([]);
});

describe('narrowing', () => {
  const crew = crewJanuary();
  const [anna, beat] = crew.setup.technicians;
  const [first, second] = crew.setup.companies;

  test('the month counts only the chosen technician, also on a shared report', () => {
    expect(crew.sheet().totals.minutes).toBe(30 * HOUR);
    expect(crew.sheet({ technicianId: beat.id }).totals.minutes).toBe(8 * HOUR);
  });

  test('the month counts only the chosen company', () => {
    const sheet = crew.sheet({ companyId: second.id });
    expect([sheet.totals.minutes, sheet.people[0].totals.minutes]).toEqual([345, 345]);
  });

  test('an unfinished row flags the month, and only its own person and company', () => {
    expect(crew.sheet().gaps.unfinished).toBe(1);
    expect(crew.sheet().people.map(({ gaps }) => gaps.unfinished)).toEqual([0, 1, 0]);
    expect(crew.sheet({ companyId: second.id }).gaps.unfinished).toBe(0);
  });

  test('a sheet that lacks some of the hours shows no balance', () => {
    const balance = (choice, source = {}) => crew.sheet(choice, source).person.account.balance;
    expect(balance({ technicianId: anna.id })).toBe(22 * HOUR - 21 * 504);
    expect(balance({ technicianId: anna.id, companyId: first.id })).toBeUndefined();
    expect(balance({ technicianId: beat.id })).toBeUndefined();
    expect(balance({ technicianId: anna.id }, { isVisible: ({ number }) => number > 1 })).toBeUndefined();
    expect(balance({ technicianId: anna.id }, { unreadable: 1 })).toBeUndefined();
  });

  test("a company's month leaves out the absences of someone who works only for another", () => {
    expect(daysByKind(crew.sheet({ companyId: first.id })).service).toBe(2);
    expect(daysByKind(crew.sheet({ companyId: second.id })).service).toBeUndefined();
  });
});

test.each([
  ['2027-01', ['Week 53 (January only)', 'Week 1', 'Week 2', 'Week 3', 'Week 4']],
  ['2025-12', ['Week 49', 'Week 50', 'Week 51', 'Week 52', 'Week 1 (December only)']],
])('the weeks of %s follow the calendar over the turn of the year', (month, titles) => {
  expect(
    firm()
      .sheet({ month })
      .weeks.map((week) => weekTitle(week, translator('en'))),
  ).toEqual(titles);
});

describe('absences', () => {
  test('a range counts working days of this month, and a single day always counts', () => {
    const own = firm();
    own.away('holiday', '2026-12-24', '2027-01-05');
    own.away('service', '2027-01-09');
    expect(daysByKind(own.sheet())).toEqual({ holiday: 3, service: 1 });
    expect(own.sheet().person.account).toBeUndefined();
  });

  test("a part-timer's range counts the days that have a target, Saturday too", () => {
    const own = firm({ targets: [{ from: '2027-01-01', minutes: [480, 0, 240, 0, 0, 300, 0] }] });
    own.away('holiday', '2027-01-11', '2027-01-17');
    expect(sumByKind(own.sheet().absences)).toEqual([{ kind: 'holiday', days: 3, minutes: 1020 }]);
  });

  test('a public holiday keeps its day, and otherwise the later entry does', () => {
    const own = firm();
    own.away('publicHoliday', '2027-01-04');
    own.away('holiday', '2027-01-04', '2027-01-08');
    own.away('sickness', '2027-01-07');
    own.away('accident', '2027-01-08', '2027-01-08', { halfDays: true });
    expect(daysByKind(own.sheet())).toEqual({ publicHoliday: 1, holiday: 2.5, sickness: 1, accident: 0.5 });
  });

  test('two halves credit exactly an odd target, and time off in lieu credits nothing', () => {
    const own = firm({ targets: [{ from: '2027-01-01', minutes: spreadOverWeek(5 * 505) }] });
    own.away('holiday', '2027-01-04', '2027-01-04', { halfDays: true });
    own.away('training', '2027-01-04', '2027-01-04', { halfDays: true });
    own.away('inLieu', '2027-01-05');
    expect(own.sheet().person.account.credited).toBe(505);
  });

  test('a call-out on a holiday is worked on top of it', () => {
    const own = firm({ targets: [weekly(42)] });
    own.away('holiday', '2027-01-01');
    own.work('2027-01-01', [{ start: '10:00', end: '12:00' }]);
    const sheet = own.sheet({}, { today: '2027-01-02' });
    expect([sheet.totals.minutes, daysByKind(sheet), sheet.person.account.balance]).toEqual([
      120,
      { holiday: 1 },
      120,
    ]);
  });

  test.each([
    ['2027-01-08', '2027-01-07', { problem: 'absenceOrder' }],
    ['2027-01-08', '2072-01-08', { problem: 'absenceTooLong' }],
    ['2027-01-09', '2027-01-10', { problem: 'absenceNoWorkingDay' }],
    ['2027-01-01', '2027-01-01', { problem: 'absenceCovered' }],
    ['2027-01-14', '2027-01-18', { days: 3, replaces: 2 }],
  ])('an accident from %s to %s gives %j', (from, to, effect) => {
    const { absences, setup } = ordinaryJanuary();
    const accident = { ...absences[0], id: 'new', kind: 'accident', from, to };
    expect(absenceEffect(accident, absences, setup.technicians)).toMatchObject(effect);
  });
});

describe('targets', () => {
  test('new working hours leave earlier months alone, and a day of holiday stays one day', () => {
    const own = firm({ targets: [weekly(20, '2027-03-01'), weekly(40)] });
    own.away('holiday', '2027-02-26', '2027-03-01');
    const [february, march] = ['2027-02', '2027-03'].map((month) => own.sheet({ month }));
    expect([february.person.account.target, march.person.account.target]).toEqual([160 * HOUR, 92 * HOUR]);
    expect([...february.absences, ...march.absences]).toMatchObject([
      { days: 1, minutes: 480 },
      { days: 1, minutes: 240 },
    ]);
  });

  test('the running month counts to yesterday, and today once it has an entry', () => {
    const own = firm({ targets: [weekly(40)] });
    const sheet = () => own.sheet({}, { today: '2027-01-06' });
    own.work('2027-01-04');
    own.away('holiday', '2027-01-25', '2027-01-29');
    expect(sheet().person.account).toMatchObject({
      to: '2027-01-05',
      target: 24 * HOUR,
      balance: -16 * HOUR,
    });
    expect(missed(sheet())).toEqual([1, 5]);
    own.work('2027-01-06', [{ start: '7', end: '9' }]);
    expect(sheet().person.account).toMatchObject({
      to: '2027-01-06',
      target: 32 * HOUR,
      balance: -22 * HOUR,
    });
  });

  test('a sheet handed in on the last working day covers the whole month', () => {
    const own = ordinaryJanuary();
    const lastDay = (today) => own.sheet({}, { today }).person.account.to;
    expect(['2027-01-28', '2027-01-29', '2027-01-31'].map(lastDay)).toEqual([
      '2027-01-28',
      '2027-01-31',
      '2027-01-31',
    ]);
  });

  test('a public holiday does not bring back someone who has left, but sick leave keeps their sheet', () => {
    const own = firm({ people: ['Stays', 'Left'], targets: [weekly(40)] });
    const [stays, left] = own.setup.technicians;
    left.active = false;
    for (const person of [0, 1]) own.away('publicHoliday', '2027-01-01', '2027-01-01', { person });
    expect(own.sheet().person.technicianId).toBe(stays.id);
    expect(own.sheet({ technicianId: left.id }).absences).toHaveLength(1);
    own.away('sickness', '2027-01-04', '2027-01-29', { person: 1 });
    expect(own.sheet().people).toHaveLength(2);
  });

  test('hours from before the first target are no overtime', () => {
    const own = firm({ targets: [weekly(40, '2027-01-29')] });
    own.work('2027-01-28');
    own.work('2027-01-29');
    expect(own.sheet().person.account).toMatchObject({ from: '2027-01-29', balance: 0 });
  });

  test("a day whose report is hidden, unreadable or another company's is not forgotten", () => {
    const own = firm({ targets: [weekly(40, '2027-01-28')], companies: ['One', 'Two'] });
    own.work('2027-01-28', FULL_DAY, { company: 1 });
    expect(missed(own.sheet({}, { isVisible: () => false }))).toEqual([29]);
    expect(missed(own.sheet({ companyId: own.setup.companies[0].id }))).toEqual([29]);
    expect(missed(own.sheet({}, { unreadable: 1 }))).toEqual([]);
  });

  test.each([
    [['42', ' 42 h', '42.', '42.00', '42 Std.', '42:00'], [2520]],
    [['42.5', '42,5', '42:30', '42h30', '42 h 30', '42.500'], [2550]],
    [['8:24', '8,4', '8.4h', '08:24'], [504]],
    [['8.75'], [525]],
    [
      ['8.30', '8,30'],
      [510, 498],
    ],
    [['8:60', '8:4', '-8', 'eight', '8,4,2', '80%'], []],
  ])('%j are read as %j minutes', (texts, readings) => {
    expect(texts.map(hourReadings)).toEqual(texts.map(() => readings));
  });

  test('every period comes back from the form unchanged, and a week keeps its minutes', () => {
    const uneven = fc.array(fc.nat(24 * HOUR), { minLength: 7, maxLength: 7 });
    const property = fc.property(uneven, fc.nat(120 * HOUR), (byWeekday, perWeek) => {
      expect(sumBy(spreadOverWeek(perWeek))).toBe(perWeek);
      for (const minutes of [byWeekday, spreadOverWeek(perWeek)]) {
        expect(readTarget(targetInputOf({ from: '2027-01-01', minutes }))?.minutes).toEqual(minutes);
      }
    });
    fc.assert(property, { seed: 16 });
  });
});

test('days, weeks, people and companies each add up to the month', () => {
  const row = fc.record({
    person: fc.nat(2),
    from: fc.nat(1439),
    length: fc.integer({ min: 61, max: 900 }),
    breakMin: fc.nat(60),
    rate: fc.constantFrom(...RATES),
    finished: fc.nat(9).map(Boolean),
  });
  const report = fc.record({ day: fc.nat(30), company: fc.nat(1), rows: fc.array(row, { maxLength: 4 }) });
  const absence = fc.record({
    person: fc.nat(2),
    kind: fc.constantFrom(...ABSENCE_KINDS),
    start: fc.integer({ min: -10, max: 35 }),
    length: fc.nat(14),
    halfDays: fc.boolean(),
  });
  const months = fc.nat(120).map((offset) => shiftMonth('2024-01', offset));
  const reportLists = fc.array(report, { maxLength: 40, size: 'max' });

  const property = fc.property(months, reportLists, fc.array(absence), (month, reports, absences) => {
    const own = firm({ people: ['A', 'B', 'C'], companies: ['X', 'Y'], targets: [weekly(42)] });
    const days = daysOf(month);
    for (const { day, company, rows } of reports) {
      const times = rows.map(({ from, length, finished, ...rest }) => ({
        ...rest,
        start: formatClock(from),
        end: finished ? formatClock((from + length) % 1440) : '',
      }));
      own.work(days[day % days.length], times, { company });
    }
    for (const { kind, start, length, ...rest } of absences) {
      own.away(kind, shiftDay(days[0], start), shiftDay(days[0], start + length), rest);
    }
    const expected = sumBy(
      reports.flatMap(({ rows }) => rows),
      (one) => (one.finished ? one.length - one.breakMin : 0),
    );
    const sheet = own.sheet({ month });
    const parts = {
      month: [sheet.totals],
      days: sheetDays(sheet),
      weeks: sheet.weeks,
      rates: sheet.totals.byRate,
      people: sheet.people.map(({ totals }) => totals),
      "people's days": sheet.people.flatMap(sheetDays),
      companies: sheet.companies.map(({ totals }) => totals),
      'each person chosen': own.setup.technicians.map(
        ({ id }) => own.sheet({ month, technicianId: id }).totals,
      ),
      'each company chosen': own.setup.companies.map(({ id }) => own.sheet({ month, companyId: id }).totals),
    };
    for (const [name, list] of Object.entries(parts))
      expect([name, sumBy(list, 'minutes')]).toEqual([name, expected]);
    expect(sheetDays(sheet).map(({ day }) => day)).toEqual(days);
    expect(parts["people's days"].filter((entry) => sumBy(entry.absences, 'days') > 1)).toEqual([]);
  });
  fc.assert(property, { seed: 16, numRuns: 60 });
});
