import { INPUT_LIMITS } from '@/constants/inputLimits';
import { editReport } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { addMaterial, addTimeEntry, openRow, removeTimeEntry } from '@/stores/rowEdits';
import { useSession } from '@/stores/session';
import { useUpgrade } from '@/stores/upgrade';

import { generator } from '../support/generate';
import { currentReport, setUpPhone, share, writeReport } from './phone';

const data = generator(1);

beforeEach(setUpPhone);

test.each([false, true])('Undo keeps the hours of someone who was replaced since (Pro: %s)', async (pro) => {
  useSession.setState({ pro });
  const { id, timeEntries, technicianIds } = await writeReport();
  const successor = data.id();
  removeTimeEntry(id, timeEntries[0].id);
  editReport(id, () => ({ technicianIds: [successor] }));
  useFeedback.getState().toast.undo();
  expect(currentReport()).toMatchObject({
    technicianIds: pro ? [successor, ...technicianIds] : [successor],
    timeEntries: [{ start: '07:00', technicianId: pro ? technicianIds[0] : successor }],
  });
  expect(useUpgrade.getState().prompt).toBeUndefined();
});

test('adding empty rows and opening another leaves a shared report as it was', async () => {
  const { id, timeEntries } = await writeReport();
  await share();
  addTimeEntry(id);
  addMaterial(id);
  openRow(id, timeEntries[0].id);
  expect(currentReport()).toMatchObject({ status: 'exported', revision: 1, timeEntries, materials: [] });
});

test('a full report refuses a further row and keeps its own', async () => {
  const { id, timeEntries } = await writeReport();
  const full = Array.from({ length: INPUT_LIMITS.rows }, () => ({ ...timeEntries[0], id: data.id() }));
  editReport(id, () => ({ timeEntries: full }));
  for (const add of [addTimeEntry, addMaterial]) expect(() => add(id)).toThrow('tooManyRows');
  expect(currentReport().timeEntries).toBe(full);
});
