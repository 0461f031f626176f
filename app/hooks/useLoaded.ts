import { useEffect, useState } from 'react';

import { runAction } from '@/stores/runAction';

/** The latest result of `load`, kept while it loads again: when `load` or `version` changes. */
export function useLoaded<Value>(load: (() => Promise<Value>) | undefined, version?: unknown) {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    let current = true;
    if (load) void runAction(() => load().then((loaded) => current && setValue(loaded)), 'failure.load');
    return () => {
      current = false;
    };
  }, [load, version]);
  return value;
}
