import type { StartDictation } from './contracts';

/** Browsers send the audio to a server. */
export const startDictation: StartDictation = async (_language, listener) =>
  void listener.onEnd('unavailable');
