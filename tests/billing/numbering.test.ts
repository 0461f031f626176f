import { reportNumber } from '@/domain/numbering';
import { readNumbering } from '@/domain/numberingInput';
import { isValidUid } from '@/domain/uid';
import { nextNumberOf, setNextNumber } from '@/stores/numbering';
import { currentSetup } from '@/stores/session';
import { startApp } from '@/stores/startup';

import { exportedFile, importFile, setUpPhone, writeReport } from '../stores/phone';

function read(numberPrefix, number, current = { numberPrefix: '', number: 7 }) {
  const { numbering, problem } = readNumbering({ numberPrefix, number }, current);
  return numbering ? reportNumber(numbering) : problem.error.reason;
}

test.each([
  ['MM-', '1543', 'MM-1543'],
  [' MM- ', " 1'543 ", 'MM-1543'],
  ['', 'MM-1543', 'MM-1543'],
  ['MM', 'MM-1543', 'MM-1543'],
  ['MM-1543', '7', 'MM-1543'],
  ['MM-1543', '', 'MM-1543'],
  ['MM-1543', 'MM-1543', 'MM-1543'],
  ['', 'MM 1’543', 'MM 1543'],
  ['', 'MM1543', 'MM1543'],
  ['', '2027/12', '2027/0012'],
  ['', 'Nr. 1543', '1543'],
  ['', 'No. MM-1543', 'MM-1543'],
  ['', '1.543', '1543'],
  ['', '0042', '0042'],
  ['R27', '7', 'R270007'],
  ['2027-', '7', '2027-0007'],
  ['', '6', 'numberUsed'],
  ['NEW-', '1', 'numberUsed'],
  ['', '', 'numberUnreadable'],
  ['', '0', 'numberUnreadable'],
  ['', '-1543', 'numberUnreadable'],
  ['', '15.5', 'numberUnreadable'],
  ['', '1543a', 'numberUnreadable'],
  ['', '9'.repeat(30), 'numberTooHigh'],
  ['SANITAER-', '7', 'prefixTooLong'],
  ['MM-1543', '1600', 'numberTwice'],
  ['AB-', 'MM-1543', 'prefixTwice'],
])('the prefix "%s" with the number "%s" gives %s', (prefix, number, expected) => {
  expect(read(prefix, number)).toBe(expected);
});

test('a stored prefix that ends in digits is left whole', () => {
  expect(read('A-27', '8', { numberPrefix: 'A-27', number: 7 })).toBe('A-270008');
});

test('a raised counter outlives a restart and a move to a new phone, and never falls', async () => {
  await setUpPhone();
  const [{ id }] = currentSetup().companies;
  await setNextNumber(id, 1543);
  await startApp();
  await expect(setNextNumber(id, 1542)).rejects.toThrow('numberUsed');
  const backup = await exportedFile();
  await setUpPhone();
  await importFile(backup);
  expect(nextNumberOf(id)).toBe(1543);
  expect((await writeReport()).number).toBe(1543);
});

test('a UID may end in the Romansh TPV', () => {
  expect(['CHE-123.456.788 TPV', 'CHE-123.456.789 TPV'].map(isValidUid)).toEqual([true, false]);
});
