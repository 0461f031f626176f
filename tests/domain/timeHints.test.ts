/** @jest-environment node */
import * as fc from 'fast-check';

import { formatClock } from '@/domain/formats';
import { dayOffsets, inTimeOrder, overlaps, placeEntries } from '@/domain/night';
import { findTimeHints } from '@/domain/timeHints';

import { BEN, entry } from './entry';

const NIGHT = entry('22:00', '02:30');

function hintsOf(timeEntries, { date = '2027-02-01', others = [], now = '2028-01-01T12:00' } = {}) {
  const hints = findTimeHints({ date, timeEntries }, others, new Date(now));
  return timeEntries.map(({ id }) => hints.get(id));
}
const overlapsOf = (...args) => hintsOf(...args).map(({ overlap }) => overlap);

test.each([
  ['inside the night', [NIGHT, entry('00:00', '02:30')], [0, 1]],
  ['at its end, and on from there', [NIGHT, entry('02:30', '04:00'), entry('04:00', '')], [0, 1, 1]],
  ['after an evening that ends at midnight', [entry('20:00', '24:00'), entry('00:00', '02:00')], [0, 1]],
  ['after its end', [NIGHT, entry('08:00', '12:00')], [0, 0]],
  ['entered before it', [entry('00:00', '02:30'), NIGHT], [0, 0]],
  ['of someone else', [NIGHT, entry('00:00', '02:30', BEN)], [0, 0]],
])('the day of a row %s', (_, entries, offsets) => {
  expect([...dayOffsets(entries).values()]).toEqual(offsets);
});

test('the rest of a night is ordered after its evening', () => {
  const entries = [entry('x', ''), NIGHT, entry('02:30', '04:00'), entry('08:00', '12:00')];
  expect(inTimeOrder(entries).map(({ start }) => start)).toEqual(['08:00', '22:00', '02:30', 'x']);
});

describe('overlaps', () => {
  test.each([
    [entry('11:00', '13:00'), 'here'],
    [entry('12:00', '13:00'), undefined],
    [entry('11:00', '13:00', BEN), undefined],
  ])('of 08:00–12:00 with %j: %s', (other, overlap) => {
    expect(overlapsOf([entry('08:00', '12:00'), other])).toEqual([overlap, overlap]);
  });

  test('the rest of a night meets its own evening, not the night before', () => {
    const others = [{ date: '2027-01-31', timeEntries: [entry('22:00', '04:00')] }];
    expect(overlapsOf([NIGHT, entry('00:00', '02:30')], { others })).toEqual(['here', 'here']);
    expect(overlapsOf([NIGHT, entry('02:30', '04:00')], { others })).toEqual([undefined, undefined]);
  });

  test('the rest of a night meets the next morning, seen from either report', () => {
    const evening = { date: '2027-01-31', timeEntries: [NIGHT, entry('02:30', '06:00')] };
    const morning = { date: '2027-02-01', timeEntries: [entry('05:00', '09:00')] };
    expect(overlapsOf(morning.timeEntries, { others: [evening] })).toEqual([evening]);
    expect(overlapsOf(evening.timeEntries, { date: evening.date, others: [morning] })).toEqual([
      undefined,
      morning,
    ]);
  });

  test('are those that comparing every pair finds', () => {
    const row = fc.tuple(fc.nat(23), fc.integer({ min: 1, max: 6 }), fc.constantFrom('anna', 'ben'));
    const rows = fc
      .array(row, { maxLength: 6 })
      .map((all) =>
        all.map(([hour, hours, technicianId], id) =>
          entry(formatClock(hour * 60), formatClock(((hour + hours) % 24) * 60), { technicianId, id }),
        ),
      );
    fc.assert(
      fc.property(rows, rows, (own, earlier) => {
        const blocks = [...placeEntries(own), ...placeEntries(earlier, -1)];
        const meetsAnother = (block) =>
          blocks.some(
            (other) =>
              other !== block &&
              other.entry.technicianId === block.entry.technicianId &&
              overlaps(block, other),
          );
        const found = overlapsOf(own, { others: [{ date: '2027-01-31', timeEntries: earlier }] });
        expect(found.map(Boolean)).toEqual(blocks.slice(0, own.length).map(meetsAnother));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('a change of the clocks is pointed out on the row that lies in it', () => {
  const night = [entry('22:00', '01:00'), entry('01:00', '06:00')];
  const changes = (date) => hintsOf(night, { date }).map(({ clockChange }) => clockChange);
  expect(changes('2027-10-30')).toEqual([undefined, true]);
  expect(changes('2027-10-31')).toEqual([undefined, undefined]);
});

test.each([
  ['08:00', '5', ['08:00 17:00']],
  ['17:00', '08:00', ['08:00 17:00', '17:00 20:00']],
  ['17:00', '13:00', ['13:00 17:00']],
  ['06:00', '19:00', []],
  ['18:00', '06:00', undefined],
])('%s to %s may mean %j', (start, end, meant) => {
  expect(hintsOf([entry(start, end)])[0].long?.map((range) => `${range.start} ${range.end}`)).toEqual(meant);
});

test.each([
  ['02:30', NIGHT, '2027-01-31'],
  ['15:00', NIGHT, '2027-01-31'],
  ['00:15', entry('19:00', '23:45'), '2027-01-31'],
  ['02:30', entry('22:00', ''), '2027-01-31'],
  ['21:45', NIGHT, undefined],
  ['02:30', entry('00:30', '02:30'), undefined],
  ['07:00', entry('13:00', '17:00'), undefined],
])('at %s, today’s %j is offered the date %s', (clock, row, day) => {
  expect(hintsOf([row], { now: `2027-02-01T${clock}` })[0].yesterday).toBe(day);
});
