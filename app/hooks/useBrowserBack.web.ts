import pull from 'lodash/pull';
import { useEffect, useEffectEvent } from 'react';

// React Navigation's linking would put reports into the address and reopen them; the app always starts on Home.

const steps: (() => void)[] = [];
const historyDepth = (): number => history.state?.depth ?? 0;
let lastDepth = historyDepth();

/** An entry for each step, made at the user's tap: browsers skip entries that a page adds by itself. */
function fillHistory(): void {
  while (historyDepth() < steps.length) history.pushState({ depth: historyDepth() + 1 }, '');
  lastDepth = historyDepth();
}

addEventListener('popstate', () => {
  if (historyDepth() < lastDepth) {
    const goBack = steps.at(-1);
    if (goBack) goBack();
    // On Home, past the entries of screens that were left by their own button.
    else history.go(-historyDepth() - 1);
  }
  lastDepth = historyDepth();
  // A guard may have kept the screen.
  requestAnimationFrame(() => setTimeout(fillHistory));
});

/** Makes the browser's Back call `onBack`, as long as nothing opened later wants it. */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  const goBack = useEffectEvent(() => onBack?.());
  const enabled = !!onBack;
  useEffect(() => {
    if (!enabled) return;
    const step = () => goBack();
    steps.push(step);
    fillHistory();
    return () => void pull(steps, step);
  }, [enabled]);
}
