import { fireEvent, within } from '@testing-library/react-native';

import { noonOf } from '@/domain/calendar';
import { buyPro } from '@/stores/purchase';
import { repository } from '@/stores/session';

import { allById, byId, launch, tap } from '../screens/user';
import { setUpPhone } from '../stores/phone';
import { replaceWith } from '../support/generate';

/** Starts the app on the firm's data. */
export async function launchWith(own, { today = '2027-01-31', pro = true } = {}) {
  jest.useFakeTimers({ now: noonOf(today) });
  await setUpPhone();
  if (pro) await buyPro();
  await replaceWith(repository(), own.contents());
  await launch();
}

export async function openMonthly(own, options = {}) {
  await launchWith(own, options);
  await tap('tab-monthly');
}

export const dayCell = (number) => allById('month-day')[number - 1];
export const onDay = (number, id) => within(dayCell(number)).queryByTestId(id);

export async function pickDay(id, day) {
  await tap(id);
  fireEvent(byId('calendar'), 'valueChange', {}, noonOf(day));
  await tap('sheet-done');
}
