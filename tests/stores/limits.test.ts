import fc from 'fast-check';

import { enabledSlots } from '@/domain/slots';
import { activeTechnicians, STANDARD_LAYOUT } from '@/domain/setup';
import { newId } from '@/platform/ids';
import { runAction } from '@/stores/runAction';
import { toggleTechnician } from '@/stores/crewEdits';
import { closeDrafts } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { loadHistory } from '@/stores/history';
import { chooseMonth, useMonthChoice } from '@/stores/month';
import { buildPages } from '@/stores/printing';
import { buyPro } from '@/stores/purchase';
import { toggleTask } from '@/stores/reportEdits';
import { repeatForToday } from '@/stores/reportLifecycle';
import { addMaterial, removeMaterial } from '@/stores/rowEdits';
import { currentSetup, isPro, repository, useSession } from '@/stores/session';
import { saveCompany } from '@/stores/settings';
import { saveTechnician } from '@/stores/technicians';
import { saveTemplate } from '@/stores/template';
import { resolvePrompt, useUpgrade } from '@/stores/upgrade';

import { answering, currentReport, exportedFile, importFile, openId, setUpPhone, writeReport } from './phone';

const settled = () => new Promise((resolve) => setImmediate(resolve));
const slotIds = () => enabledSlots(currentSetup().slots).map(({ id }) => id);
const addPipe = () => addMaterial(openId(), { name: 'Pipe', unit: 'm' });
const addCompany = () =>
  saveCompany({ id: newId(), name: 'Second AG', address: '', createdAt: new Date().toISOString() });
const addTechnician = (active = true) => saveTechnician({ id: newId(), name: 'Beat', active });

beforeEach(async () => {
  await setUpPhone();
  await writeReport();
});
afterEach(closeDrafts);

describe.each([
  {
    limit: 'materials',
    fill: addPipe,
    exceed: addPipe,
    read: () => currentReport().materials.length,
    free: 1,
    pro: 2,
  },
  {
    limit: 'tasks',
    fill: () =>
      slotIds()
        .slice(0, 6)
        .forEach((slotId) => toggleTask(openId(), slotId)),
    exceed: () => toggleTask(openId(), slotIds()[6]),
    read: () => currentReport().checks.length,
    free: 6,
    pro: 7,
  },
  { limit: 'companies', exceed: addCompany, read: () => currentSetup().companies.length, free: 1, pro: 2 },
  {
    limit: 'technicians',
    exceed: addTechnician,
    read: () => currentSetup().technicians.length,
    free: 1,
    pro: 2,
  },
  {
    limit: 'otherMonths',
    exceed: () => chooseMonth('2020-05'),
    read: () => useMonthChoice.getState().month,
    free: undefined,
    pro: '2020-05',
  },
  {
    limit: 'ownLayout',
    exceed() {
      const { template, slots } = currentSetup();
      return saveTemplate({ slots, template: { ...template, layout: STANDARD_LAYOUT } });
    },
    read: () => currentSetup().template.layout,
    free: undefined,
    pro: STANDARD_LAYOUT,
  },
])('the free limit on $limit', ({ limit, fill, exceed, read, free, pro }) => {
  beforeEach(() => fill?.());

  test('prompts only beyond the allowance, and declining changes nothing', async () => {
    expect(useUpgrade.getState().prompt).toBeUndefined();
    await exceed();
    expect(useUpgrade.getState().prompt.limit).toBe(limit);
    resolvePrompt();
    await settled();
    expect(read()).toEqual(free);
  });

  test('buying completes the interrupted action, once', async () => {
    await exceed();
    await buyPro();
    resolvePrompt();
    resolvePrompt();
    await settled();
    expect(read()).toEqual(pro);
  });
});

test('the eleventh report hides the first from history and month, and Pro brings it back', async () => {
  const month = useSession.getState().today.slice(0, 7);
  for (let made = 1; made < 11; made++) await writeReport();
  const history = await loadHistory(50);
  expect(history.hidden).toBe(1);
  expect(history.reports.map(({ number }) => number)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  expect((await buildPages({ kind: 'month', choice: { month } })).html).toContain(
    '1 hidden report is left out.',
  );
  await buyPro();
  expect((await loadHistory(50)).reports).toHaveLength(11);
  expect((await buildPages({ kind: 'month', choice: { month } })).html).not.toContain('left out');
});

test('a backup made with Pro keeps its data on a free phone but unlocks nothing', async () => {
  await buyPro();
  addPipe();
  addPipe();
  const { id } = currentReport();
  const file = await exportedFile();
  await setUpPhone();
  await importFile(file);
  expect(isPro()).toBe(false);
  expect((await repository().reports.get(id)).materials).toHaveLength(2);
});

test('no sequence of actions takes a free user past a limit', async () => {
  const pick = (items, n) => items[n % items.length];
  const actions = {
    addPipe,
    addCompany,
    repeat: () => repeatForToday(openId(), () => {}),
    resolvePrompt,
    newReport: () => writeReport(),
    addTechnician: (n) => addTechnician(n % 2 === 0),
    removeMaterial: () => removeMaterial(openId(), currentReport().materials[0]?.id),
    undo: () => useFeedback.getState().toast?.undo?.(),
    tick: (n) => toggleTask(openId(), pick(slotIds(), n)),
    joinCrew: (n) =>
      answering(pick([true, false, 'alternative'], n), () =>
        toggleTechnician(openId(), pick(currentSetup().technicians, n).id),
      ),
    toggleActive(n) {
      const technician = pick(currentSetup().technicians, n);
      return saveTechnician({ ...technician, active: !technician.active });
    },
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(18)), {
    minLength: 20,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      await setUpPhone();
      await writeReport();
      for (const [name, n] of sequence) {
        await runAction(() => actions[name](n));
        const { materials, technicianIds, checks } = currentReport();
        expect(materials.length).toBeLessThanOrEqual(1);
        expect(technicianIds).toHaveLength(1);
        expect(slotIds().slice(0, 6)).toEqual(expect.arrayContaining(checks.map(({ slotId }) => slotId)));
        expect(currentSetup().companies).toHaveLength(1);
        expect(activeTechnicians(currentSetup()).length).toBeLessThanOrEqual(1);
        expect((await loadHistory(50)).reports.length).toBeLessThanOrEqual(10);
      }
    }),
    { seed: 20270106, numRuns: 60 },
  );
});
