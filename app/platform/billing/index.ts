import { requireOptionalNativeModule } from 'expo';

import type { Billing } from './contract';
import { StoreBilling } from './storeBilling';

function chooseBilling(): Billing {
  // Expo Go has no store. Behind __DEV__, so that release bundles do not contain the scripted one.
  if (__DEV__ && !requireOptionalNativeModule('ExpoIap')) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { ScriptedBilling } = require('./scriptedBilling') as typeof import('./scriptedBilling');
    return new ScriptedBilling();
  }
  return new StoreBilling();
}

export const billing = chooseBilling();
