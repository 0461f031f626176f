/** @jest-environment node */
import { readFileSync } from 'node:fs';

import { isPlainObject, omit, set, sortBy } from 'lodash';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { describeFault } from '@/services/backup/describeFault';
import { BackupError } from '@/services/backup/format';
import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import {
  allReports,
  exportBackup,
  fileOf,
  generator,
  importBackup,
  nameOfLogo,
  openWith,
} from '../support/generate';

const sample = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const signed = readFileSync('tests/fixtures/backup-v1-signed.json', 'utf8');
const STRANGER = '99999999-0000-4000-8000-000000000000';

async function restore(content, pieceSize?) {
  const store = new FaultyStore();
  const { logoPngs } = await importBackup(await Repository.open(store), fileOf(content, pieceSize));
  const repository = await Repository.open(store.restarted());
  return {
    setup: omit(repository.setup, 'backedUpIds'),
    reports: await allReports(repository),
    counters: repository.reports.counters,
    logoPngs,
  };
}

const changed = (path, value, text = sample) => JSON.stringify(set(JSON.parse(text), path, value));
const withKeys = (order) =>
  JSON.stringify(JSON.parse(sample), (_, value) =>
    isPlainObject(value) ? Object.fromEntries(order(sortBy(Object.entries(value), 0))) : value,
  );

test('the sample imports', async () => {
  const { setup, reports, counters } = await restore(sample);
  expect(setup.companies[0].name).toBe('Muster Sanitär');
  expect(setup.slots).toHaveLength(19);
  expect(reports.map(({ number, date }) => [number, date])).toEqual([
    [1, '2027-01-04'],
    [2, '2027-01-05'],
  ]);
  expect(Object.values(counters)).toEqual([3]);
});

test('a format-1 backup with signatures and a logo imports', async () => {
  const { setup, reports, logoPngs } = await restore(signed);
  expect(reports).toMatchObject(JSON.parse(signed).reports.map(({ id, status }) => ({ id, status })));
  expect(reports[0].signaturePng).toBe(JSON.parse(signed).reports[0].signaturePng);
  expect(setup.companies[0].logoUri).toBe(nameOfLogo(logoPngs[0]));
  expect(reports[0].frozen.company.logoUri).toBe(nameOfLogo(logoPngs[0]));
});

test.each([
  ['a byte order mark', `\ufeff${sample}`],
  ['Windows line ends', sample.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(sample), null, '\t')],
  ['blank lines around it', `\n\n${sample}\n \r\n`],
  ['sorted keys', withKeys((entries) => entries)],
  ['reversed keys', withKeys((entries) => entries.reverse())],
  ['escaped umlauts', sample.replaceAll('ü', '\\u00fc')],
  ['null for an unset field', changed('reports.0.signedAt', null)],
  ['an unknown field', changed('comment', { reports: [1] })],
  ['stale minutes', changed('reports.0.timeEntries.0.minutes', 1)],
  ['a counter behind the reports', changed('companies.0.nextNumber', 1)],
])('the sample reads the same with %s', async (_, text) => {
  const expected = await restore(sample);
  expect(await restore(text)).toEqual(expected);
  expect(await restore(text, 7)).toEqual(expected);
});

test.each([
  ['an empty file', '', { kind: 'notBackup' }],
  ['a PDF', '%PDF-1.7', { kind: 'notBackup' }],
  ['other JSON', '[{"name":"x"}]', { kind: 'notBackup' }],
  ['half a file', sample.slice(0, -500), { kind: 'cutOff' }],
  ['broken syntax', sample.replace('"reports":', '"reports"'), { kind: 'garbled' }],
  ['two files in one', sample + sample, { kind: 'garbled' }],
  ['another encoding', Buffer.from(sample, 'latin1'), { kind: 'garbled' }],
  ['a newer version', changed('version', 3), { kind: 'newer' }],
  [
    'a newer version named last',
    `{"reports":[{}],${' '.repeat(2000)}"format":"timesheet-service-report","version":3}`,
    { kind: 'newer' },
  ],
  ['no report list', changed('reports', undefined), { kind: 'invalid', path: ['reports'] }],
  [
    'an impossible day',
    changed('reports.1.date', '2027-02-30'),
    { kind: 'invalid', path: ['reports', 1, 'date'] },
  ],
  [
    'an unknown rate',
    changed('reports.0.timeEntries.0.rate', 125),
    { kind: 'invalid', path: ['reports', 0, 'timeEntries', 0, 'rate'] },
  ],
  [
    'overlong notes',
    changed('reports.0.notes', 'x'.repeat(20_001)),
    { kind: 'invalid', path: ['reports', 0, 'notes'] },
  ],
  [
    'half a signature',
    changed('reports.0.status', 'signed'),
    { kind: 'invalid', path: ['reports', 0, 'signaturePng'] },
  ],
  [
    'a logo that is no PNG',
    changed('logos.0.png', '"><b>', signed),
    { kind: 'damagedImage', path: ['logos', 0, 'png'] },
  ],
  [
    'a repeated id',
    changed('reports.1.id', JSON.parse(sample).reports[0].id),
    { kind: 'duplicate', path: ['reports', 1, 'id'] },
  ],
  [
    'an unknown company',
    changed('reports.1.companyId', STRANGER),
    { kind: 'dangling', path: ['reports', 1, 'companyId'] },
  ],
  [
    'an unknown task',
    changed('reports.0.checks.0.slotId', STRANGER),
    { kind: 'dangling', path: ['reports', 0, 'checks', 0, 'slotId'] },
  ],
])('%s is refused, explained and changes nothing', async (_, content, fault) => {
  const store = new FaultyStore();
  const repository = await openWith(store, generator(1).history(2));
  const before = new Map(store.disk);
  await expect(importBackup(repository, fileOf(content, 1000))).rejects.toMatchObject({ fault });
  expect(store.disk).toEqual(before);
  for (const language of LANGUAGES)
    expect(describeFault(fault, translator(language))).not.toMatch(/\[missing|%\{/);
});

test('a 1 GB file is refused unread', async () => {
  const file = { size: 2 ** 30, pieces: jest.fn() };
  await expect(importBackup(await Repository.open(new FaultyStore()), file)).rejects.toMatchObject({
    fault: { kind: 'tooLarge' },
  });
  expect(file.pieces).not.toHaveBeenCalled();
});

test.each([0, 1, 25, 26, 80])('%i reports come back with signatures, logo and counters', async (count) => {
  const history = generator(count + 1).history(count);
  history.counters[history.setup.companies[1].id] = 42;
  const { text } = await exportBackup(await openWith(new FaultyStore(), history), history.logoPngs);
  expect(await restore(text, 101)).toEqual(history);
});

test('a randomly damaged file is refused, or gives data that can be backed up again', async () => {
  const { below, pick } = generator(5);
  const outcomes = { refused: 0, accepted: 0 };
  for (let round = 0; round < 300; round++) {
    const at = below(signed.length);
    const text =
      signed.slice(0, at) +
      pick(['', '"', '0', '-', ',', '}', ']', 'null', '\\', 'é']) +
      signed.slice(at + below(4));
    const repository = await Repository.open(new FaultyStore());
    const result = await importBackup(repository, fileOf(text)).catch((error) => error);
    if (result instanceof BackupError) {
      outcomes.refused++;
      continue;
    }
    outcomes.accepted++;
    expect(result).toHaveProperty('logoPngs');
    const again = await restore((await exportBackup(repository, result.logoPngs)).text);
    expect(again.reports).toHaveLength(JSON.parse(signed).reports.length);
  }
  expect(Math.min(outcomes.refused, outcomes.accepted)).toBeGreaterThan(10);
});
