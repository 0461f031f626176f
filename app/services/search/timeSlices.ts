const SLICE_MS = 8;

/** For long work on the screen's thread: awaiting the result between steps lets taps and saves go first. */
export function timeSlicer(savesDone?: () => Promise<void>): () => Promise<void> {
  let started = Date.now();
  return async () => {
    const isUsedUp = Math.abs(Date.now() - started) >= SLICE_MS;
    if (isUsedUp) await new Promise((resolve) => setTimeout(resolve));
    await savesDone?.();
    if (isUsedUp) started = Date.now();
  };
}
