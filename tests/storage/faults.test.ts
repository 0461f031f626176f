/** @jest-environment node */

import { z } from 'zod';

import { Repository } from '@/services/storage/repository';
import { ChunkedJsonStore } from '@/services/storage/chunkedJsonStore';

import { FaultyStore } from '../support/faultyStore';
import {
  allReports,
  exportBackup,
  fileOf,
  generator,
  importBackup,
  openWith,
  replaceWith,
} from '../support/generate';

const DAMAGE = '{"half';

async function filled(count, platform = 'android', options = {}) {
  const random = generator(1);
  const history = random.history(count, options);
  const store = new FaultyStore(platform);
  return { random, history, setup: history.setup, store, repository: await openWith(store, history) };
}

const reopened = async (store) => allReports(await Repository.open(store.restarted()));

describe.each(['android', 'ios'])('a full disk on %s', (platform) => {
  test('rejects the save, and a later try stores it once', async () => {
    for (let allowed = 0; ; allowed++) {
      const { random, history, setup, store, repository } = await filled(25, platform);
      const report = random.sign(random.report(setup), setup);
      store.failFrom = store.writes + allowed;
      const failure = await repository.reports.create(report).catch((error) => error.message);
      if (allowed > 2 && failure.number === 26) break;
      expect(failure).toBe('The disk is full');
      expect(await reopened(store)).toEqual(history.reports);
      store.failFrom = Infinity;
      await repository.reports.create(report);
      expect(await reopened(store)).toEqual([...history.reports, { ...report, number: 26 }]);
    }
  });

  test('keeps a long value whose second try was confirmed', async () => {
    const text = 'a'.repeat(2000);
    for (const allowed of [0, 1]) {
      const store = new FaultyStore(platform);
      const values = new ChunkedJsonStore(store);
      store.failFrom = allowed;
      await values.write('key', text).catch(() => {});
      store.failFrom = Infinity;
      await values.write('key', text);
      expect(await new ChunkedJsonStore(store.restarted()).read('key', z.string())).toBe(text);
    }
  });

  test('never loses a long value that a short one replaces', async () => {
    for (const allowed of [0, 1, 2]) {
      const store = new FaultyStore(platform);
      const values = new ChunkedJsonStore(store);
      await values.write('key', 'a'.repeat(2000));
      store.failFrom = store.writes + allowed;
      await values.write('key', 'b').catch(() => {});
      expect(await new ChunkedJsonStore(store.restarted()).read('key', z.string())).toMatch(/^(a{2000}|b)$/);
    }
  });

  test('keeps the old data wherever it stops an import, also after further writes', async () => {
    const other = generator(2).history(2);
    for (let allowed = 0; ; allowed++) {
      const { history, store, repository } = await filled(3, platform);
      const { text } = await exportBackup(await openWith(new FaultyStore(), other));
      store.failFrom = store.writes + allowed;
      const done = await importBackup(repository, fileOf(text)).catch(() => false);
      store.failFrom = Infinity;
      await repository.saveEntitlement({ proUnlocked: true });
      expect((await reopened(store)).map(({ id }) => id)).toEqual(
        (done ? other : history).reports.map(({ id }) => id),
      );
      if (done) break;
    }
  });

  test('followed by a power cut never mixes the pieces of a long value', async () => {
    const texts = ['a', 'b', 'c'].map((letter) => letter.repeat(200_000));
    for (let full = 0; full < 4; full++) {
      for (let cut = 0; cut < 7; cut++) {
        const store = new FaultyStore(platform);
        const values = new ChunkedJsonStore(store);
        await values.write('key', texts[0]);
        store.failFrom = store.writes + full;
        await values.write('key', texts[1]).catch(() => {});
        store.failFrom = store.writes + cut;
        await values.write('key', texts[2]).catch(() => {});
        const read = await new ChunkedJsonStore(store.restarted()).read('key', z.string());
        expect({ full, cut, isWhole: texts.includes(read) }).toEqual({ full, cut, isWhole: true });
      }
    }
  });
});

describe('one damaged value', () => {
  async function damaged(findKey) {
    const base = await filled(60);
    const key = [...base.store.disk.keys()].find(findKey);
    base.store.disk.set(key, DAMAGE);
    const repository = await Repository.open(base.store);
    const reports = await allReports(repository);
    const backup = await exportBackup(repository);
    const damage = repository.reports.damage();

    const fresh = base.random.report(base.setup);
    expect((await repository.reports.create(fresh)).number).toBe(61);
    await repository.live.updateSetup((setup) => ({
      ...setup,
      template: { ...setup.template, footerText: 'New' },
    }));
    expect(base.store.disk.get(key)).toBe(DAMAGE);
    const next = await Repository.open(base.store.restarted());
    expect(next.setup.template.footerText).toBe('New');
    expect((await allReports(next)).at(-1).id).toBe(fresh.id);

    const restored = await Repository.open(new FaultyStore());
    await importBackup(restored, fileOf(backup.text));
    expect(restored.reports.count).toBe(reports.length);
    return { history: base.history, reports, backup, damage };
  }

  test.each(['root', 'g1:setup', 'g1:setup-spare', 'g1:catalog'])('in %s loses nothing', async (name) => {
    const { history, reports, damage } = await damaged((key) => key === name);
    expect(reports).toEqual(history.reports);
    expect(damage).toBeUndefined();
  });

  test.each([
    ['g1:page:0', 25],
    ['g1:page:2', 10],
  ])('in %s hides only its %i reports, and says so', async (name, lost) => {
    const { reports, damage, backup } = await damaged((key) => key === name);
    expect(reports).toHaveLength(60 - lost);
    expect(damage).toEqual({ reports: lost, months: ['2027-01'] });
    expect(backup.lostRecords).toBe(true);
  });

  test('in a signature costs only that image', async () => {
    const { reports, backup } = await damaged((key) => key.includes(':signature:'));
    expect(reports).toHaveLength(60);
    expect(reports.filter((report) => report.signaturePng)).toHaveLength(29);
    expect(backup.lostSignatures).toBe(1);
  });

  test.each(['g1:setup', 'g1:catalog'])(
    'that %s only seemed to be loses nothing once it can be read again',
    async (key) => {
      const { random, history, setup, store } = await filled(50);
      const before = store.disk.get(key);
      store.spoilt.add(key);
      const repository = await Repository.open(store);
      const fresh = { ...random.report(setup, { date: '2027-03-01' }), number: 51 };
      await repository.reports.create(fresh);
      await repository.live.updateSetup((old) => ({
        ...old,
        template: { ...old.template, footerText: 'New' },
      }));
      expect(store.disk.get(key)).toBe(before);

      const next = await Repository.open(store.restarted());
      expect(next.setup).toEqual(repository.setup);
      expect(await next.reports.inMonth('2027-03')).toEqual([fresh]);
      expect(await allReports(next)).toEqual([...history.reports, fresh]);
    },
  );

  test.each([
    ['garbled', (disk) => disk.set('g1:catalog', DAMAGE)],
    ['missing', (disk) => disk.delete('g1:catalog')],
  ])('as a %s catalog slows opening only until the next save', async (_, spoil) => {
    const { random, setup, store } = await filled(500);
    spoil(store.disk);
    await (await Repository.open(store)).reports.create(random.report(setup));
    const restarted = store.restarted();
    expect((await Repository.open(restarted)).reports.count).toBe(501);
    expect(restarted.reads).toBeLessThan(10);
  });

  test('in the entitlement reads as free', async () => {
    const repository = await Repository.open(new FaultyStore('ios', [['entitlement', DAMAGE]]));
    expect(await repository.readEntitlement()).toEqual({ proUnlocked: false });
  });
});

describe('opening', () => {
  test('never takes a failed read for an empty store, and writes nothing', async () => {
    const { history, store } = await filled(3);
    const clean = store.restarted();
    await Repository.open(clean);
    for (let read = 0; read < clean.reads; read++) {
      const failing = store.restarted();
      failing.failReadsFrom = read;
      await expect(Repository.open(failing)).rejects.toThrow('read failed');
      failing.failReadsFrom = Infinity;
      expect(await allReports(await Repository.open(failing))).toEqual(history.reports);
      expect(failing.writes).toBe(0);
    }
  });

  test.each(['g1:setup', 'g1:catalog'])('does not take one failed read of %s for damage', async (key) => {
    const { store } = await filled(3);
    const get = store.get.bind(store);
    store.spoilt.add(key);
    store.get = (name) => get(name).finally(() => store.spoilt.delete(name));
    await expect(Repository.open(store)).rejects.toThrow('unreadable');
  });

  test('refuses a newer format untouched', async () => {
    const store = new FaultyStore('ios', [['root', '{"version":3,"generation":1}']]);
    await expect(Repository.open(store)).rejects.toMatchObject({ reason: 'newer' });
    expect(store.writes).toBe(0);
  });

  test('refuses a store that another tab holds', async () => {
    const store = new FaultyStore();
    store.claimed = true;
    await expect(Repository.open(store)).rejects.toMatchObject({ reason: 'otherTab' });
  });
});

test('a deleted number stays used through a backup, and a second company starts at 1', async () => {
  const { random, setup, repository } = await filled(0);
  const reports = [1, 2, 3].map(() => random.report(setup));
  expect(await Promise.all(reports.map((report) => repository.reports.create(report)))).toMatchObject(
    [1, 2, 3].map((number) => ({ number })),
  );
  await repository.reports.remove(reports[2].id);
  const other = await Repository.open(new FaultyStore());
  await importBackup(other, fileOf((await exportBackup(repository)).text));
  expect(await other.reports.create(random.report(setup))).toHaveProperty('number', 4);
  expect(
    await other.reports.create(random.report(setup, { companyId: setup.companies[1].id })),
  ).toHaveProperty('number', 1);
});

test('replacing the data keeps the purchase', async () => {
  const { random, repository } = await filled(1);
  await repository.saveEntitlement({ proUnlocked: true });
  await replaceWith(repository, random.history(1));
  expect(await repository.readEntitlement()).toEqual({ proUnlocked: true });
});

test('1,000 signed reports and a very large image survive a restart on Android', async () => {
  const { random, setup, store, repository } = await filled(1000, 'android', {
    signEvery: 1,
    imageLength: 8000,
  });
  await repository.reports.create(random.sign(random.report(setup), setup, 1_900_000));
  expect((await reopened(store)).filter((report) => report.signaturePng)).toHaveLength(1001);
  expect(Math.max(...[...store.disk.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    500_000,
  );
});
