import { setBilled } from '@/stores/billed';
import { deleteReport, flushDrafts, getReport, openReport } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { setDetails } from '@/stores/reportEdits';
import { startApp } from '@/stores/startup';

import storage from '../mocks/asyncStorage';
import { monthOfReports } from '../pdf/samples';
import { NOW, restoreSampleMonth, stored } from './billingPhone';
import { MONTH } from './sampleMonth';

const toast = () => useFeedback.getState().toast;

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));

test('the mark changes nothing else on a signed report or a draft, and outlives a restart', async () => {
  const { ids } = await restoreSampleMonth();
  const before = await stored(ids(2, 4));
  await setBilled(ids(2, 4), true);
  await startApp();
  expect(await stored(ids(2, 4))).toEqual(
    before.map((report) => ({ ...report, billedAt: expect.any(String) })),
  );
});

test.each([true, false])(
  'Undo after setting billed to %s restores exactly the earlier marks',
  async (billed) => {
    const { ids } = await restoreSampleMonth();
    const before = await stored(ids(1, 2, 4));
    await setBilled(ids(1, 2, 4), billed);
    expect(toast().message).toBe(billed ? '2 reports marked as billed.' : '1 report marked as not billed.');
    await setBilled(ids(1, 2, 4), billed);
    await toast().undo();
    expect(await stored(ids(1, 2, 4))).toEqual(before);
  },
);

test('Undo passes over a report that was deleted meanwhile', async () => {
  const { ids } = await restoreSampleMonth();
  await setBilled(ids(2, 4), true);
  const { undo } = toast();
  await deleteReport(ids(2)[0]);
  await undo();
  expect((await stored(ids(4)))[0].billedAt).toBeUndefined();
});

test('an open report keeps both the mark and what was just typed', async () => {
  const [id] = (await restoreSampleMonth()).ids(4);
  await openReport(id);
  setDetails(id, { notes: 'Just typed' });
  await setBilled([id], true);
  await flushDrafts();
  const expected = { notes: 'Just typed', billedAt: expect.any(String) };
  expect([getReport(id), ...(await stored([id]))]).toMatchObject([expected, expected]);
});

test('a report without a client cannot be billed', async () => {
  const { ids } = await restoreSampleMonth();
  await expect(setBilled(ids(9), true)).rejects.toThrow('billNeedsClient');
  expect((await stored(ids(9)))[0].billedAt).toBeUndefined();
});

test('a hundred reports are marked in a few writes', async () => {
  const { reports } = await restoreSampleMonth(
    (sample) => (sample.reports = monthOfReports(sample.setup, 100, MONTH)),
  );
  const ids = reports.map(({ id }) => id);
  storage.multiSet.mockClear();
  await setBilled(ids, true);
  expect(storage.multiSet.mock.calls.length).toBeLessThan(15);
  expect((await stored(ids)).filter((report) => report.billedAt)).toHaveLength(100);
});
