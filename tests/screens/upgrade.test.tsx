import { act } from '@testing-library/react-native';

import { isPro } from '@/stores/session';

import { deliver, requestPurchase, restorePurchases, store } from '../mocks/iap';
import { setUpPhone } from '../stores/phone';
import { allById, byId, launch, relaunch, tap, wait } from './user';

const DAY_MS = 24 * 60 * 60 * 1000;
const openUpgrade = () => tap('open-settings', 'settings-upgrade');

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpPhone();
  await launch();
  await openUpgrade();
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    store.outcome = 'pending';
    await tap('upgrade-buy');
  });

  test('still shows when Upgrade is reopened, also after a restart, until it arrives', async () => {
    await tap('back', 'settings-upgrade');
    expect(byId('upgrade-message')).toHaveTextContent(/waiting for approval/);
    await relaunch();
    await openUpgrade();
    expect(byId('upgrade-message')).toHaveTextContent(/waiting for approval/);
    act(() => void deliver());
    await wait();
    expect(isPro()).toBe(true);
    expect(allById('upgrade-message')).toHaveLength(0);
  });

  test('stops showing once it has lapsed', async () => {
    store.purchases = [];
    jest.setSystemTime(Date.now() + 4 * DAY_MS);
    await relaunch();
    await openUpgrade();
    expect(allById('upgrade-message')).toHaveLength(0);
  });
});

test.each([
  ['upgrade-buy', requestPurchase],
  ['upgrade-restore', restorePurchases],
])('a store that never answers %s frees both buttons, and a late payment still unlocks', async (id, call) => {
  call.mockReturnValueOnce(new Promise(() => {}));
  const buttons = () => ['upgrade-buy', 'upgrade-restore'].map(byId);
  await tap(id);
  await wait(10_000);
  for (const button of buttons()) expect(button).toBeDisabled();
  await wait(40_000);
  for (const button of buttons()) expect(button).toBeEnabled();
  expect(byId('upgrade-message')).toHaveTextContent(/has not answered/);
  expect(isPro()).toBe(false);
  act(() => void deliver());
  await wait();
  expect(isPro()).toBe(true);
});
