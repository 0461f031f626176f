import { initialSetup, type OnboardingAnswers } from '@/domain/setup';
import { newId } from '@/platform/ids';
import { keyValueStore } from '@/platform/keyValueStore';
import { Repository, StoreUnavailableError } from '@/services/storage/repository';

import { closeDraft } from './draft';
import { useFeedback } from './feedback';
import { useMonthChoice } from './month';
import { settleOpenPurchase, usePurchase } from './purchase';
import { mayReplaceDraft } from './reportLifecycle';
import { initialSession, refreshToday, repository, useSession } from './session';
import { useUpgrade } from './upgrade';

/** Also for a restart. A failure leaves the store untouched, and never passes for an empty history. */
export async function startApp(): Promise<void> {
  useSession.setState(initialSession(), true);
  closeDraft();
  useFeedback.setState({}, true);
  useUpgrade.setState({}, true);
  usePurchase.setState({}, true);
  useMonthChoice.setState({}, true);
  try {
    const opened = await Repository.open(keyValueStore);
    const { proUnlocked } = await opened.readEntitlement();
    useSession.setState({ repository: opened, setup: opened.setup, pro: proUnlocked });
    resumeApp();
  } catch (error) {
    useSession.setState({ failure: error instanceof StoreUnavailableError ? error.reason : 'unreadable' });
  }
}

export async function restartApp(): Promise<void> {
  if (await mayReplaceDraft()) await startApp();
}

export function resumeApp(): void {
  refreshToday();
  // Nobody asked for this check, and the next resume repeats it.
  settleOpenPurchase().catch(() => {});
}

export async function finishOnboarding(answers: OnboardingAnswers): Promise<void> {
  const replacement = await repository().beginReplacement();
  await replacement.commit({ setup: initialSetup(answers, newId, new Date()), reports: [], counters: {} });
  useSession.setState({ setup: repository().setup });
}
