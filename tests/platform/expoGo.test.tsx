import { screen } from '@testing-library/react-native';

import { failed } from '@/platform/billing/contract';
import { ScriptedBilling } from '@/platform/billing/scriptedBilling';

import { byId, launch, tap, type, wait } from '../screens/user';
import { setUpPhone } from '../stores/phone';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = (name) =>
    ['ExpoIap', 'ExpoSpeechRecognition'].includes(name) ? null : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});
// The real package, which must bear being imported without its native half.
jest.mock('expo-iap', () => jest.requireActual('expo-iap'));
jest.mock('expo-speech-recognition', () => {
  throw new Error("Cannot find native module 'ExpoSpeechRecognition'");
});

beforeEach(() => jest.useFakeTimers());

describe('without the native modules for speech and purchases', () => {
  beforeEach(async () => {
    await setUpPhone();
    await launch();
  });

  test('dictation says that it needs a full build, and typing works', async () => {
    await tap('new-report', 'dictate');
    expect(byId('toast')).toHaveTextContent(/needs a full build/);
    await type('notes', 'Typed instead');
    expect(byId('notes')).toHaveDisplayValue('Typed instead');
  });

  test('the test store sells Pro', async () => {
    await tap('open-settings', 'settings-technicians', 'add-technician');
    await wait(1000);
    expect(screen.getByText(/This is a test store/)).toBeOnTheScreen();
    await tap('upgrade-buy');
    await wait(1000);
    expect(byId('technician-name')).toBeOnTheScreen();
  });
});

describe('the test store', () => {
  const OWNED = expect.objectContaining({ status: 'owned' });
  const answerTo = (call) => jest.advanceTimersByTimeAsync(300).then(() => call);

  test('answers after a delay', async () => {
    const heard = jest.fn();
    void new ScriptedBilling().buy().then(heard);
    await jest.advanceTimersByTimeAsync(299);
    expect(heard).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(heard).toHaveBeenCalledWith(OWNED);
  });

  test('follows its script, then sells and restores', async () => {
    const store = new ScriptedBilling();
    store.script = [{ status: 'cancelled' }, failed('offline')];
    expect(await answerTo(store.buy())).toEqual({ status: 'cancelled' });
    expect(await answerTo(store.restore())).toEqual(failed('offline'));
    expect(await answerTo(store.restore())).toEqual(failed('nothingToRestore'));
    expect(await answerTo(store.buy())).toEqual(OWNED);
    expect(await answerTo(store.restore())).toEqual(OWNED);
  });

  test('delivers a pending purchase once it is approved', async () => {
    const store = new ScriptedBilling();
    const arrived = jest.fn();
    store.onArrival(arrived);
    store.script = [failed('pending')];
    expect(await answerTo(store.buy())).toEqual(failed('pending'));
    expect(arrived).not.toHaveBeenCalled();
    store.approve();
    expect(arrived).toHaveBeenCalledWith(OWNED);
    expect(await answerTo(store.readOwnership())).toEqual(OWNED);
  });
});
