import type { KeyValueStore } from './contracts';

/** AsyncStorage on iOS keeps values up to this length in its list of keys, and longer ones in files. */
export const MAX_INLINE_LENGTH = 1024;

/** Being short, it makes iOS store its list of keys. */
const NUDGE: [string, string] = ['key-list-nudge', '1'];

/**
 * Closes two ways in which AsyncStorage on iOS loses a key. Replacing a long value by a short one deletes
 * the file before the list is stored, so values, which are JSON, are padded. And once storing the list has
 * failed, writing the same file again succeeds without it.
 */
export function guardIosWrites(write: KeyValueStore['set']): KeyValueStore['set'] {
  let listMayLag = false;
  return async (entries) => {
    const padded = entries.map(([key, value]): [string, string] => [
      key,
      value.padEnd(MAX_INLINE_LENGTH + 1),
    ]);
    const nudges = listMayLag;
    try {
      await write(nudges ? [...padded, NUDGE] : padded);
      if (nudges) listMayLag = false;
    } catch (error) {
      listMayLag = true;
      throw error;
    }
  };
}
