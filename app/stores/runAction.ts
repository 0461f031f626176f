import { RuleError } from '@/domain/ruleError';
import type { MessageKey, Translate } from '@/locales';
import { describeFault } from '@/services/backup/describeFault';
import { BackupError } from '@/services/backup/format';
import { recordError } from '@/services/errorLog';

import { showToast } from './feedback';
import { currentTranslator } from './session';

export function describeError(error: unknown, fallback: MessageKey, t: Translate): string {
  if (error instanceof RuleError) return t(`rule.${error.reason}`, error.values);
  if (error instanceof BackupError) return describeFault(error.fault, t);
  // A fault of ours must not pass for a full disk.
  return t(error instanceof TypeError || error instanceof ReferenceError ? 'failure.bug' : fallback);
}

/** Runs something that the user asked for, and tells them if it fails. Resolves to whether it worked. */
export async function runAction(
  action: () => unknown,
  fallback: MessageKey = 'failure.save',
  t?: Translate,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    if (!(error instanceof RuleError || error instanceof BackupError)) recordError(error);
    showToast({ message: describeError(error, fallback, t ?? currentTranslator()), tone: 'error' });
    return false;
  }
}
