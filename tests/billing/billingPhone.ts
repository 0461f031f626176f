import { clientKey } from '@/domain/clientKey';
import { useFeedback } from '@/stores/feedback';
import { repository, useSession } from '@/stores/session';

import { importFile, setUpPhone } from '../stores/phone';
import { backupJson } from '../support/backupJson';
import { MANAGER, MONTH, sampleMonth } from './sampleMonth';

export const NOW = new Date(2027, 0, 26, 10);

/** A free phone that holds the sample month. */
export async function restoreSampleMonth(change = (_sample) => {}) {
  const sample = sampleMonth();
  change(sample);
  await setUpPhone();
  await importFile(backupJson(sample));
  expect(useFeedback.getState().toast.message).toMatch(/restored/);
  const ids = (...positions) => positions.map((position) => sample.reports[position - 1].id);
  const manager = (narrowed = {}) => ({
    choice: { month: MONTH, companyId: sample.setup.companies[0].id, ...narrowed },
    clientKey: clientKey(MANAGER),
  });
  return { ...sample, ids, manager };
}

export const unlockPro = () => useSession.setState({ pro: true });
export const stored = (ids) => Promise.all(ids.map((id) => repository().reports.get(id)));
