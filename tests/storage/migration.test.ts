/** @jest-environment node */
import { restoreReplaced } from '@/services/backup/restore';
import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import { allReports, generator, replaceWith } from '../support/generate';
import { fixture, format1Store } from '../support/released';

const RELEASED = Object.entries(JSON.parse(fixture('phone-1.1.0')).store);

async function contentsOf(store) {
  const repository = await Repository.open(store);
  const { setup, format, reports } = repository.live;
  return {
    setup,
    format,
    reports: await allReports(repository),
    counters: reports.counters,
    damage: reports.damage(),
    entitlement: await repository.readEntitlement(),
  };
}

function oldStore(count) {
  const random = generator(1);
  const history = random.history(count);
  return { random, history, store: new FaultyStore('android', format1Store(history)) };
}

test.each([
  ['1.0.0', Object.entries(JSON.parse(fixture('store-v1'))), 'backup-v1-signed'],
  ['1.1.0', RELEASED, 'backup-1.1.0'],
])('a store of %s keeps every field that its own backup shows', async (_, entries, backup) => {
  const expected = JSON.parse(fixture(backup), (key, value) => (key === 'minutes' ? undefined : value));
  const store = new FaultyStore('ios', entries);
  const { setup, reports, counters, format } = await contentsOf(store);
  expect(reports).toMatchObject(expected.reports);
  expect(setup).toMatchObject({
    template: expected.template,
    technicians: expected.technicians,
    slots: expected.slots,
  });
  expect(setup.companies.map((company) => ({ ...company, nextNumber: counters[company.id] }))).toEqual(
    expected.companies,
  );
  expect([format, JSON.parse(store.disk.get('root')).version]).toEqual([2, 2]);
  expect([...store.disk.keys()].filter((key) => key.startsWith('g1:'))).toEqual([]);
});

test('the migration reports rising progress, and runs once', async () => {
  const { store } = oldStore(80);
  const shares = [];
  await Repository.open(store, (share) => shares.push(share));
  expect(shares).toEqual([0, 1, 2, 3, 4, 5, 6].map((step) => step / 6));
  const again = store.restarted();
  await Repository.open(again);
  expect(again.writes).toBe(0);
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  test.each([
    ['a power cut', (store) => store.restarted()],
    ['a full disk', (store) => Object.assign(store, { failFrom: Infinity })],
  ])('%s at any write of the migration loses nothing', async (_, recover) => {
    const whole = new FaultyStore(platform, RELEASED);
    const expected = await contentsOf(whole);
    const outcomes = new Set();
    for (let write = 0; write < whole.writes; write++) {
      const store = new FaultyStore(platform, RELEASED);
      store.failFrom = write;
      outcomes.add(
        await Repository.open(store).then(
          () => 'done',
          ({ reason }) => reason,
        ),
      );
      const recovered = recover(store);
      expect(await contentsOf(recovered)).toEqual(expected);
      expect(await contentsOf(recovered.restarted())).toEqual(expected);
    }
    expect(outcomes).toEqual(new Set(['migration', 'done']));
  });
});

test('reads that fail from any point of the migration on lose nothing', async () => {
  const whole = new FaultyStore('android', RELEASED);
  await Repository.open(whole);
  const expected = await contentsOf(whole.restarted());
  for (let read = 0; read < whole.reads; read++) {
    const store = new FaultyStore('android', RELEASED);
    store.failReadsFrom = read;
    await Repository.open(store).catch(() => {});
    expect(await contentsOf(store.restarted())).toEqual(expected);
  }
});

test('a garbled page stops nothing, and outlasts the migration and an import that is taken back', async () => {
  const { random, history, store } = oldStore(60);
  store.disk.set('g1:page:2', '{"half');
  const repository = await Repository.open(store);
  expect(await repository.reports.create(random.report(history.setup))).toHaveProperty('number', 61);
  await replaceWith(repository, generator(2).history(1));
  await restoreReplaced(repository, async () => true);

  const { reports, damage } = await contentsOf(store.restarted());
  expect(reports.slice(0, -1)).toEqual(history.reports.slice(0, 50));
  expect(damage).toEqual({ reports: 10, months: ['2027-01'] });
  expect(store.disk.get('g1:page:2')).toBe('{"half');
});

test('a page and a signature that only seemed damaged come back, and can be changed', async () => {
  const { history, store } = oldStore(60);
  const [first] = history.reports;
  store.spoilt.add('g1:page:1').add(`g1:signature:${first.id}:1`);
  expect((await contentsOf(store)).reports).toHaveLength(35);

  const mended = store.restarted();
  expect(await contentsOf(mended)).toMatchObject({ reports: history.reports, damage: undefined });
  const { reports } = await Repository.open(mended);
  await reports.update({ ...history.reports[27], notes: 'Changed' });
  await reports.remove(first.id);
  expect((await contentsOf(mended.restarted())).reports[26].notes).toBe('Changed');
  expect([...mended.disk.values()].join()).not.toContain(first.signaturePng);
});

test('one unreadable report comes along as it is, and hides no other', async () => {
  const { history, store } = oldStore(25);
  const page = JSON.parse(store.disk.get('g1:page:0'));
  page.reports[4].timeEntries = 'spoilt';
  store.disk.set('g1:page:0', JSON.stringify(page));
  const { reports, damage } = await contentsOf(store);
  expect(reports).toEqual(history.reports.filter((_, index) => index !== 4));
  expect(damage.reports).toBe(1);
  expect(JSON.parse(store.disk.get('g2:page:0')).unreadable).toEqual([page.reports[4]]);
  expect(store.disk.has(`g2:signature:${page.reports[4].id}:1`)).toBe(true);
});

test('a break and a quantity left as typed keep the reading that they had', async () => {
  const history = generator(1).history(2);
  Object.assign(history.reports[1].timeEntries[0], { breakMin: '0100' });
  Object.assign(history.reports[1].materials[0], { qty: '2,000' });
  const [, { timeEntries, materials }] = (await contentsOf(new FaultyStore('ios', format1Store(history))))
    .reports;
  expect([timeEntries[0].breakMin, materials[0].qty]).toEqual([100, 2]);
});
