import { initialSetup, type OnboardingAnswers } from '@/domain/setup';
import { newId } from '@/platform/ids';
import { keyValueStore } from '@/platform/keyValueStore';
import { recordError, persistErrorLog } from '@/services/errorLog';
import { Repository, StoreUnavailableError } from '@/services/storage/repository';

import { expireReplacedData } from './backupImport';
import { useBackupTask } from './backupTask';
import { closeDrafts, flushDrafts } from './draft';
import { askToDiscard, useFeedback } from './feedback';
import { settleOpenPurchase, usePurchase } from './purchase';
import { queryClient } from './queryClient';
import {
  currentTranslator,
  initialSession,
  refreshToday,
  repository,
  resetViews,
  useSession,
} from './session';
import { useUpgrade } from './upgrade';

/** Also for a restart. A failure leaves the data untouched, and never passes for an empty history. */
export async function startApp(): Promise<void> {
  queryClient.clear();
  useSession.setState(initialSession(), true);
  closeDrafts();
  resetViews();
  useFeedback.setState({}, true);
  useUpgrade.setState({}, true);
  usePurchase.setState({}, true);
  useBackupTask.setState({}, true);
  await persistErrorLog(undefined);
  try {
    const opened = await Repository.open(keyValueStore, (share) =>
      useSession.setState({ migrationPercent: Math.round(share * 100) }),
    );
    const { proUnlocked } = await opened.readEntitlement();
    await persistErrorLog(keyValueStore);
    useSession.setState({
      repository: opened,
      setup: opened.setup,
      replacedAt: opened.replacedAt,
      pro: proUnlocked,
    });
    resumeApp();
  } catch (error) {
    recordError(error);
    useSession.setState({ failure: error instanceof StoreUnavailableError ? error.reason : 'unreadable' });
  }
  useSession.setState({ migrationPercent: undefined });
}

export async function restartApp(): Promise<void> {
  if ((await flushDrafts()) || (await askToDiscard(currentTranslator()))) await startApp();
}

export function resumeApp(): void {
  refreshToday();
  if (!useSession.getState().repository) return;
  // Nobody asked for these, and the next resume repeats them.
  settleOpenPurchase().catch(recordError);
  expireReplacedData().catch(recordError);
}

export async function finishOnboarding(answers: OnboardingAnswers): Promise<void> {
  const contents = { setup: initialSetup(answers, newId, new Date()), reports: [], counters: {} };
  await repository().replace((staging) => staging.fill(contents).then(() => true));
  useSession.setState({ setup: repository().setup });
}
