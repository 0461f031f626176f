import { INPUT_LIMITS } from '@/constants/inputLimits';
import { RuleError } from '@/domain/ruleError';
import type { MessageKey } from '@/locales';
import { describeFault } from '@/services/backup/describeFault';
import { BackupError } from '@/services/backup/format';

import { showToast } from './feedback';
import { currentTranslator } from './session';

function describe(error: unknown, fallback: MessageKey): string {
  const t = currentTranslator();
  if (error instanceof RuleError) return t(`rule.${error.reason}`, { rows: INPUT_LIMITS.rows });
  return error instanceof BackupError ? describeFault(error.fault, t) : t(fallback);
}

/** Runs something that the user asked for, and tells them if it fails. Resolves to whether it worked. */
export async function runAction(
  action: () => unknown,
  fallback: MessageKey = 'failure.save',
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    showToast({ message: describe(error, fallback), tone: 'error' });
    return false;
  }
}
