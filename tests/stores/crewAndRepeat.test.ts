import { setBilled } from '@/stores/billed';
import { toggleTechnician } from '@/stores/crewEdits';
import { closeDrafts, editReport, getReport, openReport } from '@/stores/draft';
import { newId } from '@/platform/ids';
import { buyPro } from '@/stores/purchase';
import { setDetails, toggleTask } from '@/stores/reportEdits';
import { reopenSigned, repeatForToday } from '@/stores/reportLifecycle';
import { addMaterial, updateTimeEntries } from '@/stores/rowEdits';
import { useSession } from '@/stores/session';
import { resolvePrompt, useUpgrade } from '@/stores/upgrade';

import { changePerson, currentToast, hire, moveToNewPhone, restartAndOpen, slotId } from './editorSteps';
import { answering, setUpPhone, sign, writeReport } from './phone';

let id;
let anna;
const report = () => getReport(id);
const workers = () => report().timeEntries.map(({ technicianId }) => technicianId);
const upgradePrompt = () => useUpgrade.getState().prompt;
const repeat = () => repeatForToday(id, (copyId) => (id = copyId));

async function joinWithHours(name) {
  const technicianId = await hire(name);
  await toggleTechnician(id, technicianId);
  editReport(id, ({ timeEntries }) => ({
    timeEntries: [...timeEntries, { ...timeEntries[0], id: newId(), technicianId }],
  }));
  return technicianId;
}

async function continueOnFree() {
  await moveToNewPhone();
  await openReport(id);
}

beforeEach(async () => {
  await setUpPhone();
  resolvePrompt();
  ({ id } = await writeReport());
  [anna] = report().technicianIds;
});
afterEach(closeDrafts);

describe('on free', () => {
  test('a draft goes from the technician who left to the new one, hours and all', async () => {
    await changePerson(anna, { active: false });
    const beat = await hire('Beat');
    await toggleTechnician(id, beat);
    expect(currentToast().message).toBe('Beat takes over from Anna Muster, hours included.');
    currentToast().undo();
    expect([report().technicianIds, workers()]).toEqual([[anna], [anna]]);
    await toggleTechnician(id, beat);
    await restartAndOpen(id);
    expect([report().technicianIds, workers()]).toEqual([[beat], [beat]]);
    expect(upgradePrompt()).toBeUndefined();
  });

  test('a second active technician can take over, while both together need Pro', async () => {
    await buyPro();
    const beat = await hire('Beat');
    await continueOnFree();
    await answering(false, () => toggleTechnician(id, beat));
    expect([report().technicianIds, upgradePrompt()]).toEqual([[anna], undefined]);
    await answering(true, () => toggleTechnician(id, beat));
    expect([workers(), upgradePrompt()]).toEqual([[beat], undefined]);
    await answering('alternative', () => toggleTechnician(id, anna));
    expect([report().technicianIds, upgradePrompt().limit]).toEqual([[beat], 'technicians']);
  });
});

test.each([
  ['Pro', async () => {}],
  ['free', continueOnFree],
])(
  'taking a person off names them, and Undo puts them and their hours back, on %s',
  async (_, changeTier) => {
    await buyPro();
    const beat = await joinWithHours('Beat');
    await changeTier();
    const { technicianIds, timeEntries } = report();
    await toggleTechnician(id, anna);
    expect(workers()).toEqual([beat]);
    expect(currentToast().message).toBe('Anna Muster is off the report, hours included.');
    setDetails(id, { notes: 'Typed meanwhile' });
    currentToast().undo();
    expect(report()).toMatchObject({ technicianIds, timeEntries, notes: 'Typed meanwhile' });
  },
);

test('the last person stays on the report', async () => {
  await toggleTechnician(id, anna);
  expect(workers()).toEqual([anna]);
  expect(currentToast().message).toMatch(/needs one person/);
});

describe('Repeat', () => {
  test('copies client, hours and material, and nothing that belonged to the original', async () => {
    setDetails(id, {
      date: '2026-12-27',
      notes: 'Lamp broken',
      orderReference: 'PO-77',
      siteAddress: 'Hall',
    });
    updateTimeEntries(id, [report().timeEntries[0].id], { rate: 200 });
    addMaterial(id, { name: 'Lamp', unit: 'pc' });
    toggleTask(id, slotId(0));
    await sign(id);
    await reopenSigned(id);
    await sign(id);
    await setBilled([id], true);
    closeDrafts();
    await repeat();
    await restartAndOpen(id);
    expect(report()).toMatchObject({
      number: 2,
      status: 'draft',
      revision: 1,
      date: useSession.getState().today,
      clientName: 'Keller AG',
      siteAddress: 'Hall',
      timeEntries: [{ start: '07:00', rate: 200 }],
      materials: [{ name: 'Lamp' }],
      notes: '',
      orderReference: '',
      checks: [],
      earlierVersions: [],
    });
    expect([report().billedAt, report().signerName]).toEqual([undefined, undefined]);
  });

  test('says whose hours it left out', async () => {
    await buyPro();
    for (const name of ['Beat', 'Carla']) await changePerson(await joinWithHours(name), { active: false });
    await repeat();
    expect(workers()).toEqual([anna]);
    expect(currentToast().message).toMatch(/Left out: the hours of Beat, Carla/);
  });

  test('says who takes over when the whole crew has left', async () => {
    await changePerson(anna, { active: false });
    const beat = await hire('Beat');
    await repeat();
    expect(workers()).toEqual([beat]);
    expect(currentToast().message).toMatch(/Beat takes over from Anna Muster/);
  });
});
