import { create } from 'zustand';

import { isAllowed, type Limit } from '@/domain/limits';
import { haptics } from '@/platform/haptics';

import { runAction } from './runAction';
import { isPro } from './session';

interface UpgradePrompt {
  limit: Limit;
  /** What the user was about to do. */
  resume?: () => unknown;
}

/** While there is a prompt, the Upgrade screen is open. */
export const useUpgrade = create<{ prompt?: UpgradePrompt }>(() => ({}));

export function promptUpgrade(limit: Limit, resume?: () => unknown): void {
  haptics.warning();
  useUpgrade.setState({ prompt: { limit, resume } });
}

/** Runs `action` if the tier allows having `count` of the thing. If not, Upgrade opens and buying runs it. */
export function withinLimit<Result>(limit: Limit, count: number, action: () => Result): Result | undefined {
  if (isAllowed(limit, isPro(), count)) return action();
  promptUpgrade(limit, action);
  return undefined;
}

/** Upgrade has closed. With Pro the interrupted action is completed; without it nothing changes. */
export function resolvePrompt(): void {
  const resume = useUpgrade.getState().prompt?.resume;
  useUpgrade.setState({ prompt: undefined });
  if (resume && isPro()) void runAction(resume);
}
