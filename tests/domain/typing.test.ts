/** @jest-environment node */
import * as fc from 'fast-check';

import { formatClock, formatQuantity } from '@/domain/formats';
import { parseBreak, parseClock, parseQuantity } from '@/domain/parsing';
import { findClient, filterByQuery, buildSuggestions } from '@/domain/suggestions';
import { isValidUid } from '@/domain/uid';

import { generator } from '../support/generate';

test.each([
  ...['7', '07', '7h', '7 Uhr'].map((text) => [text, 420]),
  ...['730', '0730', '7.30', '7,30', '7h30', '7:30', ' 07:30 '].map((text) => [text, 450]),
  ['12', 720],
  ['24:00', 1440],
  ...['', '25', '24:01', '7:60', '7.5', '-7', '12345', 'abc'].map((text) => [text, undefined]),
])('the clock time "%s" is %s', (text, minutes) => expect(parseClock(text)).toBe(minutes));

test.each([
  ['', 0],
  ['30', 30],
  ['30 min', 30],
  ['1:15', 75],
  ['0.5', undefined],
])('the break "%s" is %s', (text, minutes) => expect(parseBreak(text)).toBe(minutes));

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ["1'250", 1250],
  ['1’250.125', 1250.125],
  [',5', 0.5],
  ...['1,2,3', '0', '-1', '1.2345', '1e3', '', "1'25"].map((text) => [text, undefined]),
])('the quantity "%s" is %s', (text, quantity) => expect(parseQuantity(text)).toBe(quantity));

test('every minute of the day reads back in every spelling', () => {
  for (let minutes = 0; minutes <= 1440; minutes++) {
    const spellings = ['', ':', '.', ',', 'h'].map((mark) => formatClock(minutes).replace(':', mark));
    const short = spellings.map((text) => text.replace(/^0/, ''));
    expect([...spellings, ...short].map(parseClock)).toEqual(Array(10).fill(minutes));
  }
});

test('a printed quantity reads back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2e9 }), fc.constantFrom('de', 'fr'), (thousandths, language) => {
      expect(parseQuantity(formatQuantity(thousandths / 1000, language))).toBe(thousandths / 1000);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no text reads as a value out of range', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,:h' -e"), maxLength: 6 }), (text) => {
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

describe('suggestions', () => {
  const random = generator(1);
  const setup = random.setup();
  const suggestions = buildSuggestions(
    [
      ['Müller AG', 'Neu 1'],
      ['Keller', 'Hof 2'],
      ['müller  ag', 'Alt 3'],
      ['', ''],
    ].map(([clientName, siteAddress]) => random.report(setup, { clientName, siteAddress })),
  );
  const names = (items) => items.map(({ name }) => name);

  test('offer each client once, in the latest spelling, with their own sites', () => {
    expect(names(suggestions.clients)).toEqual(['Müller AG', 'Keller']);
    expect(names(findClient(suggestions, 'MULLER AG').sites)).toEqual(['Neu 1', 'Alt 3']);
  });

  test('match words in any order without accents, and end at an exact match', () => {
    expect(names(filterByQuery(suggestions.clients, 'ag mul'))).toEqual(['Müller AG']);
    expect(filterByQuery(suggestions.clients, 'Keller')).toEqual([]);
  });
});
