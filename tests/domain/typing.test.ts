/** @jest-environment node */
import * as fc from 'fast-check';

import { formatClock, formatQuantity } from '@/domain/formats';
import { stepQuantity } from '@/domain/material';
import {
  breakReadings,
  clockReadings,
  parseBreak,
  parseClock,
  parseQuantity,
  quantityReadings,
} from '@/domain/parsing';
import { isValidUid } from '@/domain/uid';

test.each([
  ...['7', '07', '7h', '7 Uhr'].map((text) => [text, 420]),
  ...['730', '0730', '7.30', '7,30', '7h30', '7:30', ' 07:30 '].map((text) => [text, 450]),
  ['12', 720],
  ['24:00', 1440],
  ...['', '25', '24:01', '7:60', '7.5', '-7', '12345', 'abc'].map((text) => [text, undefined]),
])('the clock time "%s" is %s', (text, minutes) => expect(parseClock(text)).toBe(minutes));

test.each([
  ['', 0],
  ...[
    '30',
    '30 min',
    ':30',
    '30m',
    "30'",
    '30 Min.',
    '0.5',
    '0,5',
    '.5',
    '0.5 h',
    '½',
    '1/2 h',
    '0:30',
    '0030',
    '030',
    '30.0',
  ].map((text) => [text, 30]),
  ...['0100', '1 Std', '1 Std.', '1h', '1 heure', '1 ora', '1.0', '1.00', '1:00 h', '60 Minuten'].map(
    (text) => [text, 60],
  ),
  ...['1:30', '1h30', '1 h 30 min', '1 Std 30', '1.5', '1½', '0130'].map((text) => [text, 90]),
  ['0.75', 45],
  ['1', 1],
  ['100', 100],
  ...['0.30', '-5', '1:75', '0.5 min', '1.2.3', 'h', 'abc'].map((text) => [text, undefined]),
])('the break "%s" is %s', (text, minutes) => expect(parseBreak(text)).toBe(minutes));

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ["1'250", 1250],
  ['1’250.125', 1250.125],
  [',5', 0.5],
  ['1.250', 1.25],
  ['1000', 1000],
  ['1/3', 0.333],
  ...['1/2', '½', '1 / 2'].map((text) => [text, 0.5]),
  ...['1½', '1 ½', '1 1/2', '1-1/2', '3/2'].map((text) => [text, 1.5]),
  ...['1.000', '1/0', '0/2', '1 3/2', '1,2,3', '0', '-1', '1.2345', '1e3', '', "1'25"].map((text) => [
    text,
    undefined,
  ]),
])('the quantity "%s" is %s', (text, quantity) => expect(parseQuantity(text)).toBe(quantity));

test.each([
  [quantityReadings, '1,000', [1, 1000]],
  [quantityReadings, '1.000', [1, 1000]],
  [quantityReadings, '25.000', [25, 25_000]],
  [quantityReadings, '11/2', [1.5, 5.5]],
  [breakReadings, '0.30', [30, 18]],
  [breakReadings, '1,25 h', [85, 75]],
  [clockReadings, '17.5', [17 * 60 + 30, 17 * 60 + 50]],
  [clockReadings, '7:5', [7 * 60 + 5, 7 * 60 + 50]],
  [clockReadings, '7.75', [7 * 60 + 45]],
  [clockReadings, '7.30', []],
  [clockReadings, '25.5', []],
])('%p of "%s" are %j', (read, text, readings) => expect(read(text)).toEqual(readings));

test('a break that the app prints back reads as the same minutes', () => {
  for (let minutes = 0; minutes < 1440; minutes++) expect(parseBreak(String(minutes))).toBe(minutes);
});

test.each([
  [1, 1, 2],
  [1.1, -1, 0.1],
  [1, -1, undefined],
  ['', 1, 1],
  ['1.000', 1, undefined],
])('the quantity %j stepped by %d is %s', (qty, step, next) => expect(stepQuantity(qty, step)).toBe(next));

test('every minute of the day reads back in every spelling', () => {
  for (let minutes = 0; minutes <= 1440; minutes++) {
    const spellings = ['', ':', '.', ',', 'h'].map((mark) => formatClock(minutes).replace(':', mark));
    const short = spellings.map((text) => text.replace(/^0/, ''));
    expect([...spellings, ...short].map(parseClock)).toEqual(Array(10).fill(minutes));
  }
});

test('a printed quantity reads back', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 1, max: 2e9 }), fc.integer({ min: 1, max: 9999 }), fc.constant(1000)),
      fc.constantFrom('de', 'fr'),
      (thousandths, language) => {
        expect(parseQuantity(formatQuantity(thousandths / 1000, language))).toBe(thousandths / 1000);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('no text reads as a value out of range', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,:h' -e/½m"), maxLength: 6 }), (text) => {
      expect(parseClock(text) ?? 0).toBeLessThanOrEqual(1440);
      expect(parseBreak(text) ?? 0).toBeGreaterThanOrEqual(0);
      expect(parseQuantity(text) ?? 1).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['CHE-123.456.788', true],
  ['che 123 456 788 MWST', true],
  ['123456788', true],
  ['CHE-123.456.789', false],
  ['CHE-123.456.78', false],
  ['', false],
])('the UID "%s" is valid: %s', (text, valid) => expect(isValidUid(text)).toBe(valid));
