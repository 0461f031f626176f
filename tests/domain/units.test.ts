import { LANGUAGES } from '@/constants/languages';
import { standardUnits, unitIn } from '@/domain/units';

test.each([
  ['Stk.', 'fr', 'pce'],
  [' stk ', 'fr', 'pce'],
  ['pce', 'de', 'Stk.'],
  ['a corpo', 'en', 'lump sum'],
  ['Pauschal', 'it', 'a corpo'],
  ['lfm', 'fr', 'm lin.'],
])('"%s" on a sheet in %s is "%s"', (unit, language, expected) => {
  expect(unitIn(unit, language)).toBe(expected);
});

test.each(['Kübel', 'm²', 'L', 'M', '', 'constructor'])('"%s" stays as typed', (unit) => {
  for (const language of LANGUAGES) expect(unitIn(unit, language)).toBe(unit);
});

test('every offered unit has one counterpart in each other language', () => {
  for (const from of LANGUAGES) {
    for (const to of LANGUAGES) {
      expect(standardUnits(from).map((unit) => unitIn(unit, to))).toEqual(standardUnits(to));
    }
  }
});
