/** @jest-environment node */
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { newestFirst } from '@/domain/reportOrder';
import { withoutSignature } from '@/domain/signing';
import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import { allReports, exportBackup, fileOf, generator, importBackup, openWith } from '../support/generate';

/** A newly started app, in which no list has shown anything. */
async function started(count, spoil = (_disk) => {}) {
  const random = generator(1);
  const history = random.history(count);
  const filled = new FaultyStore();
  await openWith(filled, history);
  spoil(filled.disk);
  const store = filled.restarted();
  const repository = await Repository.open(store);
  return { random, history, store, repository, reports: repository.reports };
}

const keysWith = (disk, part) => [...disk.keys()].filter((key) => key.includes(part));

describe.each([
  ['sound', () => {}],
  ['missing', (disk, key) => disk.delete(key)],
  ['garbled', (disk, key) => disk.set(key, '{"half')],
  ['wrong', (disk, key) => disk.set(key, disk.get(key).replace(/:\d+/g, ':3'))],
])('with a %s id index, a report that no list has shown', (_, spoil) => {
  const start = () => started(100, (disk) => keysWith(disk, ':index:').forEach((key) => spoil(disk, key)));

  test('is read, and quickly from then on', async () => {
    const { history, reports, store } = await start();
    expect(await reports.get(history.reports[2].id)).toEqual(history.reports[2]);
    const next = store.restarted();
    const reopened = await Repository.open(next);
    next.reads = 0;
    await reopened.reports.get(history.reports[2].id);
    expect(next.reads).toBe(3);
  });

  test('is updated in its place, so that the next backup imports', async () => {
    const { history, reports, repository } = await start();
    await reports.update({ ...history.reports[1], notes: 'Changed' });
    const other = await Repository.open(new FaultyStore());
    await importBackup(other, fileOf((await exportBackup(repository)).text));
    expect(other.reports.count).toBe(100);
    expect((await allReports(other))[1]).toMatchObject({ number: 2, notes: 'Changed' });
  });

  test('is removed', async () => {
    const { history, reports } = await start();
    await reports.remove(history.reports[1].id);
    expect(reports.count).toBe(99);
    await expect(reports.get(history.reports[1].id)).rejects.toMatchObject({ reason: 'notFound' });
  });
});

test('create refuses a stored report, and update an unknown one', async () => {
  const { random, history, reports } = await started(60);
  await expect(reports.create(history.reports[1])).rejects.toThrow('exists already');
  await expect(reports.update(random.report(history.setup))).rejects.toMatchObject({ reason: 'notFound' });
  expect(reports.count).toBe(60);
});

test.each(['signerName', 'signedAt', 'frozen', 'signaturePng'])(
  'a signed report without %s is never stored',
  async (field) => {
    const { random, history, reports, store } = await started(2);
    await expect(
      reports.update({ ...random.sign(history.reports[1], history.setup), [field]: undefined }),
    ).rejects.toThrow();
    expect(store.writes).toBe(0);
  },
);

test('deleting a report removes the images of all its signed versions', async () => {
  const { random, history, reports, store } = await started(1);
  const [first] = history.reports;
  await reports.update(random.sign(await reports.update(withoutSignature(first)), history.setup));
  expect(keysWith(store.disk, ':signature:')).toHaveLength(2);
  await reports.remove(first.id);
  expect(keysWith(store.disk, ':signature:')).toEqual([]);
});

test('deleting a draft removes the image of a signing that failed', async () => {
  const { random, history, reports, store } = await started(2);
  const [, draft] = history.reports;
  store.failFrom = 1;
  await expect(reports.update(random.sign(draft, history.setup))).rejects.toThrow();
  store.failFrom = Infinity;
  expect(keysWith(store.disk, draft.id)).toHaveLength(1);
  await reports.remove(draft.id);
  expect(keysWith(store.disk, draft.id)).toEqual([]);
});

test('the last possible number is given, backed up and then refused', async () => {
  const { random, history, reports, repository } = await started(0);
  await reports.raiseCounters({ [history.setup.companies[0].id]: INPUT_LIMITS.reportNumber });
  await reports.create(random.report(history.setup));
  await expect(reports.create(random.report(history.setup))).rejects.toMatchObject({
    reason: 'noNumbersLeft',
  });
  await importBackup(repository, fileOf((await exportBackup(repository)).text));
  expect(await allReports(repository)).toMatchObject([{ number: INPUT_LIMITS.reportNumber }]);
});

test('the cursor reaches every report once, whatever is added or removed meanwhile, and old pages leave memory', async () => {
  const { random, history, reports, store } = await started(2500);
  const listed = [];
  for (let cursor; listed.length === 0 || cursor;) {
    const batch = await reports.listByDate(170, cursor);
    listed.push(...batch.reports.map(({ id }) => id));
    cursor = batch.next;
    await reports.remove(listed.at(-1));
    await reports.create(random.report(history.setup));
  }
  expect(listed).toEqual(newestFirst(history.reports).map(({ id }) => id));
  store.reads = 0;
  await reports.inMonth('2026-12');
  expect(store.reads).toBeGreaterThan(0);
});

test('one unreadable report hides none of the other 24, is named, and is kept through later saves', async () => {
  const { history, reports, repository, store } = await started(25, (disk) =>
    disk.set('g1:page:0', disk.get('g1:page:0').replace('"number":7,', '"number":"seven",')),
  );
  expect(await allReports(repository)).toHaveLength(24);
  await reports.update({ ...history.reports[1], notes: 'Changed' });
  expect(reports.damage()).toEqual({ reports: 1, months: ['2027-01'] });
  await expect(reports.get(history.reports[6].id)).rejects.toMatchObject({ reason: 'unreadable' });
  expect(store.disk.get('g1:page:0')).toContain('"number":"seven"');
});
