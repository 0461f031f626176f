import fc from 'fast-check';

import { newestFirst } from '@/domain/reportOrder';
import { summaryOf } from '@/domain/reportSummary';
import { matchesQuery, parseQuery } from '@/domain/search';
import { namesOf } from '@/domain/usedNames';
import { ReportIndex } from '@/services/search/reportIndex';
import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import { exportBackup, generator, openWith } from '../support/generate';
import { variedHistory } from '../support/variedHistory';

// Two groups of pages, the last of which is about to fill.
const history = variedHistory(224);
const query = (typed, filters = {}) => parseQuery(typed, filters, 'de');
const QUERIES = [
  ...['e', 'ventil 15', 'zaunkönig', 'mm-12', 'dezember keller', 'xyzzy'].map((typed) => query(typed)),
  query(history.reports[0].clientName),
  query('', { billing: 'unbilled', status: 'draft' }),
  query('rohr', { companyId: history.setup.companies[1].id, technicianId: history.setup.technicians[1].id }),
];

const indexKeys = (store) =>
  [...store.disk.keys()].filter((key) => /:index:(words|summaries|names):/.test(key));
const storedIndex = (store) =>
  indexKeys(store)
    .map((key) => store.disk.get(key))
    .join();

async function launch(disk, platform = 'android') {
  const store = new FaultyStore(platform, disk);
  const { reports } = await Repository.open(store);
  return { store, reports, index: new ReportIndex(reports) };
}

async function expectPlainScan({ reports, index }) {
  const all = await reports.lastCreated(Infinity);
  const summaries = newestFirst(all).map(summaryOf);
  for (const asked of QUERIES) {
    const expected = summaries.filter((summary) => matchesQuery(summary, asked));
    expect(JSON.stringify(await index.search(asked, Infinity))).toBe(JSON.stringify(expected));
  }
  const names = [];
  await index.forEachNames(reports.pageEditions.length, (found) => names.push(found));
  expect(JSON.stringify(names)).toBe(JSON.stringify(all.map(namesOf)));
}

let unindexed;
let indexed;
beforeAll(async () => {
  const store = new FaultyStore();
  await openWith(store, history);
  unindexed = store.disk;
  const phone = await launch(unindexed);
  await phone.index.catchUp();
  indexed = phone.store.disk;
});

test('a missing index is built by the first search', async () => expectPlainScan(await launch(unindexed)));

test('a search with an index that is up to date reads no page and writes nothing', async () => {
  const { store, reports, index } = await launch(indexed);
  const readPage = jest.spyOn(reports, 'readPage');
  await index.verify();
  expect(await index.search(query('ventil'), 10)).toHaveLength(10);
  expect(readPage).not.toHaveBeenCalled();
  expect(store.writes).toBe(0);
});

test('the index is not in a backup', async () => {
  const sizeOfBackup = async (disk) =>
    (await exportBackup(await Repository.open(new FaultyStore('android', disk)))).text.length;
  expect(await sizeOfBackup(indexed)).toBe(await sizeOfBackup(unindexed));
});

test('batch after batch gives every hit once, back-dated ones in their place', async () => {
  const { index } = await launch(indexed);
  const found = [];
  for (let more; (more = await index.search(query('rohr'), 3, found.at(-1)?.sortKey)).length > 0;)
    found.push(...more);
  expect(found.length).toBeGreaterThan(30);
  expect(found).toEqual(await index.search(query('rohr'), Infinity));
});

describe.each(['words', 'summaries', 'names'])('damaged %s are mended', (kind) => {
  test.each([
    ['gone', () => undefined],
    ['cut short', (text) => text.slice(0, 500)],
    ['of another shape', () => '{"version":1,"items":[null,7]}'],
    ['of another version', (text) => text.replace(/"version":\d+/, '"version":0')],
    ['changed within', (text) => text.replaceAll('ventil', 'vxntil')],
  ])('when %s', async (_, damage) => {
    const phone = await launch(indexed);
    for (const key of indexKeys(phone.store).filter((name) => name.includes(kind))) {
      phone.store.disk.set(key, damage(indexed.get(key)));
    }
    await phone.index.verify();
    await expectPlainScan(phone);
    await phone.index.catchUp();
    expect(storedIndex(phone.store) === storedIndex({ disk: indexed })).toBe(true);
  });
});

test('an unreadable page is left out, and the others are still searched', async () => {
  const phone = await launch(unindexed);
  phone.store.spoilt.add('g1:page:2');
  await expectPlainScan(phone);
  expect(phone.reports.damage().reports).toBe(25);
  phone.store.spoilt.clear();
  await expectPlainScan(phone);
});

test('search works on a full disk', async () => {
  const phone = await launch(unindexed);
  phone.store.failFrom = 0;
  await expectPlainScan(phone);
});

test('a save does not wait for a build, and is found after it', async () => {
  const phone = await launch(unindexed);
  const order = [];
  await Promise.all([
    phone.index.catchUp().then(() => order.push('built')),
    phone.reports.update({ ...history.reports[1], notes: 'Zaunkönig' }).then(() => order.push('saved')),
  ]);
  expect(order).toEqual(['saved', 'built']);
  expect(await phone.index.search(query('zaunkoenig'), 10)).toHaveLength(1);
});

test('a build rests while a save is under way', async () => {
  const { reports } = await launch(unindexed);
  let now = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  const readPage = jest.spyOn(reports, 'readPage');
  let endSave;
  const save = new Promise((resolve) => (endSave = resolve));
  const built = new ReportIndex(reports, { savesDone: () => save }).catchUp();
  for (let turn = 0; turn < 10; turn++) await new Promise((resolve) => setTimeout(resolve));
  const readDuringSave = readPage.mock.calls.length;
  endSave();
  await built;
  clock.mockRestore();
  expect([readDuringSave, readPage.mock.calls.length]).toEqual([1, 9]);
});

test('nothing of a deleted report stays in the stored index, wherever the power is cut', async () => {
  const first = await launch(indexed);
  await first.reports.update({ ...history.reports[1], clientName: 'Zaunkönig' });
  await first.index.catchUp();
  expect(storedIndex(first.store)).toMatch(/zaunk/i);
  for (let writes = 0; writes <= 3; writes++) {
    const phone = await launch(first.store.disk);
    await phone.reports.remove(history.reports[1].id);
    phone.store.failFrom = phone.store.writes + writes;
    await phone.index.catchUp();
    const restarted = await launch(phone.store.disk);
    await restarted.index.catchUp();
    expect(/zaunk/i.test(storedIndex(restarted.store))).toBe(false);
  }
});

test.each(['android', 'ios'])(
  'on %s, search equals a plain scan after any edits and power cuts',
  (platform) => {
    const data = generator(9);
    const step = fc.record({
      action: fc.constantFrom('create', 'edit', 'remove', 'search', 'search'),
      choice: fc.nat(),
    });
    const session = fc.record({ steps: fc.array(step, { minLength: 2, maxLength: 6 }), cutAt: fc.nat(18) });

    async function perform({ reports, index }, { action, choice }) {
      const drafts = (await reports.lastCreated(Infinity)).filter(({ status }) => status === 'draft');
      const chosen = drafts[choice % drafts.length];
      const fields = { clientName: `Zaunkönig ${choice}`, date: `2026-1${choice % 3}-15` };
      if (action === 'create') await reports.create(data.report(history.setup, fields));
      if (action === 'edit') await reports.update({ ...chosen, ...fields });
      if (action === 'remove') await reports.remove(chosen.id);
      if (action === 'search') await index.search(QUERIES[choice % QUERIES.length], 10);
    }

    return fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(session, { minLength: 1, maxLength: 3 }),
        async (built, sessions) => {
          let phone = await launch(built ? indexed : unindexed, platform);
          for (const { steps, cutAt } of sessions) {
            phone.store.failFrom = cutAt;
            for (const next of steps) {
              await perform(phone, next).catch((error) => expect(error.message).toBe('The disk is full'));
            }
            phone = await launch(phone.store.disk, platform);
          }
          await expectPlainScan(phone);
        },
      ),
      { seed: 17, numRuns: 20 },
    );
  },
  120_000,
);
