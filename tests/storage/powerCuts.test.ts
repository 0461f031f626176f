/** @jest-environment node */
import { isDeepStrictEqual } from 'node:util';

import { isSigned } from '@/domain/report';
import { withoutSignature } from '@/domain/signing';
import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import { allReports, generator, openWith, replaceWith } from '../support/generate';

const CUTS_PER_RUN = 520;
/** Long enough to be stored in pieces. */
const LARGE_IMAGE = 160_000;

async function start(store) {
  const repository = await Repository.open(store);
  const reports = await allReports(repository);
  return { repository, state: { setup: repository.setup, reports, damage: repository.reports.damage() } };
}

/** Each makes its random choices first, so that it can be replayed with every possible cut. */
function possibleActions(random, { setup, reports }) {
  const save = (report) => (repository) => repository.reports.save(report);
  const draft = random.pick(reports.filter((report) => !isSigned(report)));
  const signed = random.pick(reports.filter(isSigned));
  const any = random.pick(reports);
  const logoUri = `${random.id()}.png`;
  const imported = random.history(random.pick([1, 2, 3, 4, 5, 25]));
  const longLines = () =>
    Array.from({ length: 600 }, () => ({ id: random.id(), name: '🔧'.repeat(100), qty: 1, unit: '' }));
  return Object.entries({
    create: save(random.report(setup, { companyId: random.pick(setup.companies).id })),
    edit: draft && save({ ...draft, notes: random.id(), materials: random.below(5) ? [] : longLines() }),
    changeDate: draft && save({ ...draft, date: `2026-0${1 + random.below(9)}-15` }),
    changeCompany: draft && save({ ...draft, companyId: random.pick(setup.companies).id }),
    sign: draft && save(random.sign(draft, setup, random.pick([0, LARGE_IMAGE]))),
    editSigned: signed && save(withoutSignature(signed)),
    remove: any && ((repository) => repository.reports.remove(any.id)),
    changeLogo: (repository) =>
      repository.updateSetup((old) => ({
        ...old,
        companies: old.companies.map((company) => ({ ...company, logoUri })),
      })),
    import: (repository) => replaceWith(repository, imported),
  }).filter(([, action]) => action);
}

test.each([
  ['android', 1],
  ['android', 2],
  ['ios', 3],
  ['ios', 4],
])('a power cut at any write leaves the old state or the new (%s, seed %i)', async (platform, seed) => {
  const random = generator(seed);
  let store = new FaultyStore(platform);
  await openWith(store, random.history(3));
  const tried = new Set();
  let issued = [];

  for (let cuts = 0; cuts < CUTS_PER_RUN;) {
    const whole = store.restarted();
    const { repository, state: before } = await start(whole);
    const [name, action] = random.pick(possibleActions(random, before));
    await action(repository);
    const { state: after } = await start(whole.restarted());
    expect(after.damage).toBeUndefined();
    tried.add(name);

    const outcomes = [whole];
    for (let write = 0; write < whole.writes; write++, cuts++) {
      const cut = store.restarted();
      cut.failFrom = write;
      const confirmed = await action((await start(cut)).repository).then(
        () => true,
        () => false,
      );
      const { repository: next, state } = await start(cut.restarted());
      const isWhole = isDeepStrictEqual(state, after) || (!confirmed && isDeepStrictEqual(state, before));
      expect({ name, write, isWhole }).toEqual({ name, write, isWhole: true });

      const used = [...state.reports, ...(name === 'import' ? [] : [...issued, ...before.reports])];
      expect(used.filter(({ companyId, number }) => !(number < next.reports.counters[companyId]))).toEqual(
        [],
      );
      if (name !== 'import') outcomes.push(cut);
    }
    issued = name === 'import' ? [] : [...issued, ...before.reports];
    // Half of the time, carry on from what a cut left behind.
    store = random.below(2) ? whole : random.pick(outcomes);
  }
  expect(tried.size).toBe(9);
});

test.each(['android', 'ios'])(
  'a cut during the first setup leaves nothing or everything (%s)',
  async (platform) => {
    const history = generator(9).history(2);
    const whole = new FaultyStore(platform);
    await openWith(whole, history);
    for (let write = 0; write < whole.writes; write++) {
      const store = new FaultyStore(platform);
      store.failFrom = write;
      await expect(openWith(store, history)).rejects.toThrow();
      const repository = await Repository.open(store.restarted());
      expect([undefined, history.reports]).toContainEqual(repository.setup && (await allReports(repository)));
    }
  },
);
