import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { newId } from './ids';

/** A mail app may read its attachment well after the share sheet has closed. */
const KEEP_MS = 24 * 60 * 60 * 1000;

/** A fresh place for a file that leaves the app. In the cache, which no cloud backs up. */
export function outboxFile(name: string): File {
  const outbox = new Directory(Paths.cache, 'outbox');
  outbox.create({ idempotent: true });
  for (const old of outbox.list()) if (Date.now() - parseInt(old.name, 10) > KEEP_MS) old.delete();
  const folder = new Directory(outbox, `${Date.now()}-${newId()}`);
  folder.create();
  // The library leaves these unescaped, and Android's URI parser then throws.
  return new File(Paths.join(folder, name).replace(/[[\]|^]/g, encodeURIComponent));
}

/** Android rejects a second call while a sheet is open. */
const sheet = new Mutex();
const waiting = new Map<string, Promise<void>>();

/** Another file waits for its turn, and the same file joins its sheet. */
export function shareFile({ uri }: File, options: SharingOptions): Promise<void> {
  const shared =
    waiting.get(uri) ?? sheet.runExclusive(() => shareAsync(uri, options)).finally(() => waiting.delete(uri));
  waiting.set(uri, shared);
  return shared;
}
