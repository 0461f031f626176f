import { CEILINGS } from '@/constants/ceilings';
import { Refusal } from '@/domain/refusal';
import type { MessageKey } from '@/locales';
import { describeFault } from '@/services/backup/describeFault';
import { BackupRefused } from '@/services/backup/format';

import { showToast } from './feedback';
import { currentTranslator } from './session';

function describe(error: unknown, fallback: MessageKey): string {
  const t = currentTranslator();
  if (error instanceof Refusal) return t(`refusal.${error.reason}`, { rows: CEILINGS.rows });
  return error instanceof BackupRefused ? describeFault(error.fault, t) : t(fallback);
}

/** Runs something that the user asked for, and tells them if it fails. Resolves to whether it worked. */
export async function attempt(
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
