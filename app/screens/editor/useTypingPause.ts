import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

/** Long enough for a finger in a glove to find the next key. */
const PAUSE_MS = 1500;

export interface Typing {
  keystroke(): void;
  finish(): void;
}

/** Gives `value` as it was before the typing began, until that is finished or pauses, so that no hint flickers. */
export function useTypingPause<Value>(value: Value): [settled: Value, typing: Typing] {
  const [held, setHeld] = useState<{ value: Value }>();
  const [finishSoon] = useState(() => debounce(() => setHeld(undefined), PAUSE_MS));
  useEffect(() => finishSoon.cancel, [finishSoon]);
  const typing = {
    keystroke() {
      if (!held) setHeld({ value });
      finishSoon();
    },
    finish: finishSoon.flush,
  };
  return [held ? held.value : value, typing];
}
