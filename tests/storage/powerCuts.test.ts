/** @jest-environment node */
import { isDeepStrictEqual } from 'node:util';

import { isSigned } from '@/domain/report';
import { withoutSignature } from '@/domain/signing';
import { restoreReplaced } from '@/services/backup/restore';
import { Repository } from '@/services/storage/repository';

import { FaultyStore } from '../support/faultyStore';
import { allReports, exportBackup, fileOf, generator, importBackup, openWith } from '../support/generate';

const CUTS_PER_RUN = 250;
const KINDS_OF_ACTION = 14;
/** Long enough to be stored in pieces. */
const LARGE_IMAGE = 160_000;

async function start(store) {
  const repository = await Repository.open(store);
  const reports = await allReports(repository);
  const { setup, collections } = repository.live;
  const byId = await Promise.all(reports.map(({ id }) => repository.reports.get(id)));
  const replaced = await repository.openReplaced().then((old) => old && allReports(old));
  return {
    repository,
    state: {
      setup,
      reports,
      byId,
      replaced,
      lists: await collections.all(),
      damage: repository.reports.damage(),
    },
  };
}

/** Each makes its random choices first, so that it can be replayed with every possible cut. */
async function possibleActions(random, { setup, reports, replaced }) {
  const save = (report) => (repository) => repository.reports.update(report);
  const fresh = random.report(setup, { companyId: random.pick(setup.companies).id });
  const absence = {
    id: random.id(),
    technicianId: setup.technicians[0].id,
    kind: 'holiday',
    from: '2027-01-11',
    to: '2027-01-15',
    halfDays: false,
  };
  const draft = random.pick(reports.filter((report) => !isSigned(report)));
  const signed = random.pick(reports.filter(isSigned));
  const any = random.pick(reports);
  const logoUri = `${random.id()}.png`;
  const imported = await exportBackup(
    await openWith(new FaultyStore(), random.history(random.pick([1, 1, 2, 2, 3, 3, 4, 5, 25]))),
  );
  const longLines = () =>
    Array.from({ length: 600 }, () => ({ id: random.id(), name: '🔧'.repeat(100), qty: 1, unit: '' }));
  return Object.entries({
    create: (repository) => repository.reports.create(fresh),
    edit: draft && save({ ...draft, notes: random.id(), materials: random.below(5) ? [] : longLines() }),
    changeDate: draft && save({ ...draft, date: `2026-0${1 + random.below(9)}-15` }),
    changeCompany: draft?.revision === 1 && save({ ...draft, companyId: random.pick(setup.companies).id }),
    sign: draft && save(random.sign(draft, setup, random.pick([0, LARGE_IMAGE]))),
    editSigned: signed && save(withoutSignature(signed)),
    remove: any && ((repository) => repository.reports.remove(any.id)),
    bill:
      any &&
      ((repository) =>
        repository.reports.updateEach([any.id], (report) => ({ ...report, billedAt: report.createdAt }))),
    raiseCounter: ({ reports: stored }) =>
      stored.raiseCounters({ [fresh.companyId]: stored.counters[fresh.companyId] + 7 }),
    changeLogo: (repository) =>
      repository.live.updateSetup((old) => ({
        ...old,
        companies: old.companies.map((company) => ({ ...company, logoUri })),
      })),
    import: (repository) => importBackup(repository, fileOf(imported.text)),
    undoImport: replaced && ((repository) => restoreReplaced(repository, async () => true)),
    deleteReplaced: replaced && ((repository) => repository.deleteReplaced()),
    addAbsence: (repository) =>
      repository.live.collections.update('absences', (items) => [...items, absence]),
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

  for (let cuts = 0; cuts < CUTS_PER_RUN || tried.size < KINDS_OF_ACTION;) {
    const whole = store.restarted();
    const { repository, state: before } = await start(whole);
    const possible = await possibleActions(random, before);
    const [name, action] =
      random.pick(possible.filter(([kind]) => !tried.has(kind))) ?? random.pick(possible);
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

      const used = [...state.reports, ...issued, ...before.reports];
      expect(used.filter(({ companyId, number }) => !(number < next.reports.counters[companyId]))).toEqual(
        [],
      );
      outcomes.push(cut);
    }
    issued = [...issued, ...before.reports];
    // Half of the time, carry on from what a cut left behind.
    store = random.below(2) ? whole : random.pick(outcomes);
  }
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
      const confirmed = await openWith(store, history).catch(() => false);
      const repository = await Repository.open(store.restarted());
      expect(confirmed ? [history.reports] : [undefined, history.reports]).toContainEqual(
        repository.setup && (await allReports(repository)),
      );
    }
  },
);
