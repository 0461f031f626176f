import fc from 'fast-check';
import set from 'lodash/set';

import { MEGABYTE } from '@/constants/inputLimits';
import { newId } from '@/platform/ids';
import { closeDrafts } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { reopenSigned, signReport } from '@/stores/reportLifecycle';
import { currentSetup, repository } from '@/stores/session';
import { saveCompany } from '@/stores/settings';

import { values } from '../mocks/asyncStorage';
import { exportedFile, importFile, setUpPhone, writeReport } from '../stores/phone';
import { generator, importBackup } from '../support/generate';
import { fixture } from '../support/released';

const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/=';
const files = { 1: fixture('backup-1.1.0') };

const changed = (text, changes) =>
  JSON.stringify(
    Object.entries(changes).reduce((file, [path, value]) => set(file, path, value), JSON.parse(text)),
  );

/** Resolves to the message, having checked that nothing was asked or changed. */
async function refusalOf(text) {
  const before = new Map(values);
  expect(await importFile(text)).toBeUndefined();
  expect(values).toEqual(before);
  return useFeedback.getState().toast.message;
}

beforeAll(async () => {
  // Of three lengths, so that each kind of base64 padding occurs.
  const [logo, first, second] = [100, 102, 103].map((length) => generator(length).png(length));
  await setUpPhone();
  await saveCompany(currentSetup().companies[0], logo);
  const { id } = await writeReport({ clientName: 'Kovačević & Şahin' });
  await signReport(id, { signerName: 'R. Keller', signaturePng: first });
  await reopenSigned(id);
  await signReport(id, { signerName: 'R. Keller', signaturePng: second });
  await writeReport({ clientName: 'Favre' });
  files[2] = await exportedFile();
});
afterAll(closeDrafts);

describe.each([1, 2])('a backup of format %i', (format) => {
  const file = () => JSON.parse(files[format]);
  const images = () => [...files[format].matchAll(/iVBORw0KGgo[^"]+/g)];
  const withCharacter = (at, character) =>
    files[format].slice(0, at) + character + files[format].slice(at + 1);

  test('is refused with any one character of an image changed', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...images()),
        fc.nat(),
        fc.constantFrom(...BASE64),
        async (image, n, character) => {
          const at = image.index + (n % image[0].length);
          fc.pre(files[format][at] !== character);
          expect(await refusalOf(withCharacter(at, character))).toMatch(/the image is damaged/);
        },
      ),
      { seed: 20270107, numRuns: 150 },
    );
  });

  test('is refused with a change in the last characters of an image, which no checksum covers', async () => {
    for (const { 0: png, index } of images()) {
      for (let at = index + png.length - 3; at < index + png.length; at++) {
        const own = files[format][at];
        for (const character of ['A', 'Q', '=', BASE64[BASE64.indexOf(own) + 1] ?? 'B'].filter(
          (other) => other !== own,
        )) {
          expect(await refusalOf(withCharacter(at, character))).toMatch(/the image is damaged/);
        }
      }
    }
  });

  const rows = (row) => Array.from({ length: 1000 }, () => ({ ...row, id: newId() }));
  test.each([
    [
      'a signature cut short',
      () => ({ 'reports.0.signaturePng': file().reports[0].signaturePng.slice(0, -16) }),
      'Report 0001 – Kovačević & Şahin, Signature: the image is damaged.',
    ],
    [
      'a signature left out',
      () => ({ 'reports.0.signaturePng': undefined }),
      'Report 0001 – Kovačević & Şahin, Signature: missing or not valid.',
    ],
    [
      'a logo cut short',
      () => ({ 'logos.0.png': file().logos[0].png.slice(0, 40) }),
      'Logo 1 in the file: the image is damaged.',
    ],
    ['a damaged logos key', () => ({ logos: undefined, logoz: file().logos }), 'Logo: missing or not valid.'],
    [
      'a damaged logo name',
      () => ({ 'logos.0.name': 'x.png' }),
      'Logo 1 in the file, Name: missing or not valid.',
    ],
    [
      'reports only nested elsewhere',
      () => ({ reports: undefined, 'old.reports': file().reports }),
      'Reports: missing or not valid.',
    ],
    [
      'too high a number',
      () => ({ 'reports.1.number': 999_999_999 }),
      'Report 999999999 – Favre, Report number: missing or not valid.',
    ],
    [
      'too high a next number',
      () => ({ 'companies.0.nextNumber': 999_999_999 }),
      'Company 1 in the file, Report number: missing or not valid.',
    ],
    [
      'a signature of the year 1',
      () => ({ 'reports.0.frozen': undefined, 'reports.0.signedAt': '0001-01-01T10:00:00Z' }),
      'Report 0001 – Kovačević & Şahin, Time of signing: missing or not valid.',
    ],
    [
      'two reports of one number',
      () => ({ 'reports.1.number': 1 }),
      'Report 0001 – Favre, Report number: occurs twice.',
    ],
    [
      '2,000 rows',
      () => ({
        'reports.1.timeEntries': rows(file().reports[1].timeEntries[0]),
        'reports.1.materials': rows({ name: 'Pipe', qty: 1, unit: '' }),
      }),
      'Report 0002 – Favre: more than 1000 rows.',
    ],
    [
      'an unknown rate',
      () => ({ 'reports.1.timeEntries.0.rate': 125 }),
      'Report 0002 – Favre, Working time 1, Rate: missing or not valid.',
    ],
  ])('with %s is refused in the user’s words', async (_, changes, message) => {
    expect(await refusalOf(changed(files[format], changes()))).toBe(`${message} Nothing was changed.`);
  });
});

test.each([
  [
    'a damaged name in the list of lists',
    { 'lists.0': 'absenses', absenses: [] },
    /^Table of contents, entry 1/,
  ],
  ['a damaged absences key', { absences: undefined }, /^Absence: missing/],
  [
    'an absence of nobody',
    {
      absences: [
        {
          id: newId(),
          technicianId: newId(),
          kind: 'holiday',
          from: '2027-01-04',
          to: '2027-01-04',
          halfDays: false,
        },
      ],
    },
    /^Absence 1 in the file, Technician: refers to/,
  ],
  [
    'a signed report without its frozen copy',
    { 'reports.0.frozen': undefined },
    /Details at signing: missing/,
  ],
  [
    'an earlier version of the current revision',
    { 'reports.0.earlierVersions.0.revision': 2 },
    /Earlier version 1, Status: missing or not valid/,
  ],
  [
    'a damaged key of the earlier versions',
    { 'reports.0.earlierVersions': undefined },
    /Earlier version: missing/,
  ],
])('%s is refused', async (_, changes, message) => {
  expect(await refusalOf(changed(files[2], changes))).toMatch(message);
});

test.each([
  ['brackets', '', '[', 'tooDeep', 1],
  ['one string', '{"notes":"', 'a', 'textTooLong', 5],
  ['one number', '{"version":', '1', 'textTooLong', 5],
  ['one record of long strings', '{"slots":[', `"${'a'.repeat(1021)}",`, 'recordTooLarge', 33],
  ['one record of empty lists', '{"slots":[', '[], ', 'recordTooLarge', 3],
  ['logos', '{"format":"timesheet-service-report","version":2,"logos":[', '{}, ', 'tooManyRecords', 1],
  [
    'large logos',
    '{"format":"timesheet-service-report","version":2,"logos":[',
    `"${'a'.repeat(65_533)}",`,
    'listsTooLarge',
    65,
  ],
])('300 MB of %s are refused after the first few', async (_, start, filler, kind, megabytes) => {
  const piece = Buffer.alloc(MEGABYTE / 2, filler);
  let read = 0;
  async function* pieces() {
    yield Buffer.from(start);
    while ((read += piece.length) < 300 * MEGABYTE) yield piece;
  }
  await expect(importBackup(repository(), { size: 300 * MEGABYTE, pieces })).rejects.toMatchObject({
    fault: { kind },
  });
  expect(read).toBeLessThanOrEqual(megabytes * MEGABYTE);
});
