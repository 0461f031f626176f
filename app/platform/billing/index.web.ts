import type { Billing } from './contract';
import { ScriptedBilling } from './scriptedBilling';

export const billing: Billing = new ScriptedBilling();
