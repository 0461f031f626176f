/** @jest-environment node */
import fc from 'fast-check';
import uniq from 'lodash/uniq';

import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import { generator, openWith } from '../support/generate';

const reportsOn = async (store) => (await Repository.open(store)).reports;

/** A phone on which one report has been written since `count` were imported. */
async function inUse(count, platform = 'android') {
  const random = generator(1);
  const history = random.history(count, { signEvery: Infinity });
  const store = new FaultyStore(platform);
  const { reports } = await openWith(store, history);
  const newReport = (fields) => random.report(history.setup, fields);
  await reports.create(newReport());
  return { history, store, reports, newReport };
}

test('a new report writes as little in a long history as in a short one, also after an old one has changed', async () => {
  const bytes = [];
  for (const count of [110, 2010]) {
    const { history, store, reports, newReport } = await inUse(count);
    await reports.update({ ...history.reports[1], notes: 'Changed' });
    const restarted = store.restarted();
    await (await reportsOn(restarted)).create(newReport());
    const page = restarted.disk.get(`g1:page:${Math.floor(count / 25)}`);
    expect(restarted.disk.get('g1:catalog')).toBe(store.disk.get('g1:catalog'));
    bytes.push(restarted.bytesWritten / Buffer.byteLength(page));
  }
  expect(bytes[1] / bytes[0]).toBeLessThan(1.25);
});

test.each([
  ['its page', 'g1:page:2'],
  ['the counters', 'g1:counters'],
])('the number of a new report stays used after damage to %s', async (_, key) => {
  const { store, reports, newReport } = await inUse(60);
  await reports.create(newReport());
  store.disk.set(key, '{"half');
  expect(await (await reportsOn(store.restarted())).create(newReport())).toHaveProperty('number', 63);
});

test('a number that began a page and was given back is free after a restart', async () => {
  const { store, reports, newReport } = await inUse(49);
  const { id, number } = await reports.create(newReport());
  await reports.remove(id, { releaseNumber: true });
  expect(await (await reportsOn(store.restarted())).create(newReport())).toHaveProperty('number', number);
});

test('a catalog that iOS shows but failed to store is not relied on after Retry', async () => {
  const { store, reports, newReport } = await inUse(49, 'ios');
  const report = newReport({ date: '2027-03-01' });
  store.failFrom = store.writes + 1;
  await expect(reports.create(report)).rejects.toThrow('full');
  expect(await store.get('g1:catalog')).not.toBe(store.disk.get('g1:catalog'));
  store.failFrom = Infinity;
  await (await reportsOn(store)).create(report);
  expect(await (await reportsOn(store.restarted())).inMonth('2027-03')).toMatchObject([{ id: report.id }]);
});

test('a new date that iOS shows but failed to store does not take the report out of its month', async () => {
  const { history, store, reports, newReport } = await inUse(60, 'ios');
  const report = await reports.update({ ...history.reports[1], date: '2025-03-15' });
  store.failFrom = store.writes;
  await expect(reports.update({ ...report, date: '2025-04-15' })).rejects.toThrow('full');
  store.failFrom = Infinity;
  await (await reportsOn(store)).create(newReport());
  expect(await (await reportsOn(store.restarted())).inMonth('2025-03')).toEqual([report]);
});

test.each(['android', 'ios'])(
  'through full disks, retries and restarts on %s, every confirmed save is in its month under its own number',
  async (platform) => {
    const step = fc.record({
      /** The imported report to change, or else a new one. */
      changed: fc.option(fc.integer({ min: 1, max: 46 }), { freq: 2 }),
      month: fc.constantFrom('2025-03', '2025-04', '2025-05'),
      writesLeft: fc.constantFrom(0, 1, 2, Infinity, Infinity),
      next: fc.constantFrom('go on', 'go on', 'retry', 'restart'),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 12 }), async (steps) => {
      let { history, store, reports, newReport } = await inUse(47, platform);
      for (const { changed, month, writesLeft, next } of steps) {
        const report = { ...(changed ? history.reports[changed] : newReport()), date: `${month}-15` };
        store.failFrom = store.writes + writesLeft;
        const saved = await reports[changed ? 'update' : 'create'](report).catch(() => false);
        store.failFrom = Infinity;
        if (writesLeft === Infinity) expect(saved).toBeTruthy();
        if (saved) expect(await (await reportsOn(store.restarted())).inMonth(month)).toContainEqual(saved);
        if (next === 'restart') store = store.restarted();
        if (next !== 'go on') reports = await reportsOn(store);
      }
      const numbers = (await reports.lastCreated(Infinity)).map(({ number }) => number);
      expect(numbers).toEqual(uniq(numbers));
    });
    await fc.assert(property, { seed: 7, numRuns: 15 });
  },
);
