/** @jest-environment node */
import * as fc from 'fast-check';

import { dayOf, monthOf, shiftDay, shiftMonth } from '@/domain/calendar';
import { formatClock, formatDuration, formatDecimalHours } from '@/domain/formats';
import { summariseMonth } from '@/domain/month';
import { validateEntry, endsNextDay, normalizeTimes } from '@/domain/timeEntry';
import { sumEntries } from '@/domain/totals';

import { entry } from './entry';

test.each([
  ['three times 50 minutes', Array(3).fill(entry('08:00', '08:50')), '2:30', '2.50', '2.50'],
  ['three times 20 minutes', Array(3).fill(entry('08:00', '08:20')), '1:00', '1.00', '1.00'],
  ['29 minutes at 150%', [entry('08:00', '08:29', { rate: 150 })], '0:29', '0.48', '0.73'],
  ['a night shift', [entry('22:00', '02:00', { breakMin: 30, rate: 200 })], '3:30', '3.50', '7.00'],
  ['four people at 8:15', Array(4).fill(entry('07:00', '15:15')), '33:00', '33.00', '33.00'],
  ['an unfinished row', [entry('08:00', '09:00'), entry('10:00', '')], '1:00', '1.00', '1.00'],
])('totals of %s', (_, entries, ...expected) => {
  const { minutes, raw, weighted } = sumEntries(entries);
  expect([
    formatDuration(minutes),
    formatDecimalHours(raw, 'de'),
    formatDecimalHours(weighted, 'de'),
  ]).toEqual(expected);
});

test('totals are the exact sum, rounded once', () => {
  const row = fc.record({
    from: fc.nat(1439),
    length: fc.integer({ min: 1, max: 1439 }),
    rate: fc.constantFrom(100, 150, 200),
  });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 40 }), (rows) => {
      const totals = sumEntries(
        rows.map(({ from, length, rate }) =>
          entry(formatClock(from), formatClock((from + length) % 1440), { rate }),
        ),
      );
      expect(totals.minutes).toBe(rows.reduce((sum, { length }) => sum + length, 0));
      expect(totals.weighted).toBe(
        Math.round(rows.reduce((sum, { length, rate }) => sum + length * rate, 0) / 60),
      );
      expect(totals.byRate.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(totals.minutes);
    }),
    { seed: 1 },
  );
});

test.each([
  [entry('', '09:00'), { start: 'missingStart' }],
  [entry('24:00', '09:00'), { start: 'badClock' }],
  [entry('08:00', '08:00'), { end: 'sameClock' }],
  [entry('08:00', '09:00', { breakMin: 60 }), { breakMin: 'longBreak' }],
  [entry('08:00', '09:00', { breakMin: '-5' }), { breakMin: 'badBreak' }],
])('%j has the problem %j', (row, problems) => {
  expect(validateEntry(row)).toEqual({ problems });
});

test('a night shift on the last of the month counts whole in that month', () => {
  const night = entry('22:00', '02:00');
  const reports = [{ date: '2027-01-31', timeEntries: [night] }];
  const sheet = summariseMonth(
    { month: monthOf('2027-01-31') },
    { reports, isVisible: () => true, unreadable: 0 },
  );
  expect(sheet).toMatchObject({ month: '2027-01', totals: { minutes: 240 } });
  expect(endsNextDay(night)).toBe(true);
});

test('the end of summer time shifts nothing', () => {
  const night = entry('22:00', '06:00');
  expect(normalizeTimes(night)).toEqual({ start: '22:00', end: '06:00', breakMin: 0 });
  expect(sumEntries([night]).minutes).toBe(480);
});

test('days follow the clock in Zurich, not UTC', () => {
  expect(dayOf(new Date('2027-01-31T23:30:00Z'))).toBe('2027-02-01');
  expect(dayOf(new Date(2027, 0, 31, 23, 30))).toBe('2027-01-31');
  expect(shiftDay('2027-03-28', 1)).toBe('2027-03-29');
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
