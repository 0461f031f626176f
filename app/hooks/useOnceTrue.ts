import { useState } from 'react';

/** True from the first time that `condition` holds, so that a field does not vanish as it is emptied. */
export function useOnceTrue(condition: boolean): boolean {
  const [held, setHeld] = useState(condition);
  if (condition && !held) setHeld(true);
  return held || condition;
}
