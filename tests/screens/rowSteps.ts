import { act, screen } from '@testing-library/react-native';

import { closeDrafts, flushDrafts } from '@/stores/draft';
import { useSession } from '@/stores/session';
import { saveTechnician } from '@/stores/technicians';

import { setUpPhone } from '../stores/phone';
import { allById, launch, tap, type } from './user';

export const values = (id) => allById(id).map((field) => field.props.value);
export const tapText = (text) => tap(screen.getByText(text));
export const goPro = () => act(() => useSession.setState({ pro: true }));

export function phoneAt(moment) {
  jest.useFakeTimers({ now: new Date(moment) });
  return setUpPhone();
}

export async function newReport() {
  await launch();
  await tap('new-report');
}

export async function addTime(start, end) {
  await tap('add-time');
  await type('time-start', start);
  if (end) await type('time-end', end);
}

/** A new report on Pro with Anna, Luca and Beat. */
export async function newCrewReport() {
  await launch();
  goPro();
  for (const [index, name] of ['Luca', 'Beat'].entries()) {
    await act(() =>
      saveTechnician({ id: `00000002-0000-4000-8000-00000000000${index}`, name, active: true }),
    );
  }
  await tap('new-report');
  await tap(allById('report-technician')[1]);
  await tap(allById('report-technician')[2]);
}

/** Stores and closes the reports that were written without a screen. */
export const putAway = () => flushDrafts().then(closeDrafts);
