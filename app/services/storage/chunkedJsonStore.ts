import range from 'lodash/range';
import { z } from 'zod';

import type { KeyValueStore } from '@/platform/contracts';

import { recordError } from '../errorLog';
import { ROOT_KEY } from './layout';

/** At three bytes a character this stays under 500 KB. Some Android phones cannot read 1 MB back. */
const PIECE_LENGTH = 150_000;

const splitSchema = z.object({ splitInto: z.int().min(1).max(1000), side: z.enum(['a', 'b']) });
type Split = z.infer<typeof splitSchema>;

const pieceKeys = (key: string, { splitInto, side }: Split) =>
  range(splitInto).map((n) => `${key}#${side}${n}`);

/** The store answered, but not with what was written. */
export class CorruptValueError extends Error {
  override name = 'CorruptValueError';
}

function decode<Value>(key: string, text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new CorruptValueError(key, { cause });
  }
}

function cut(json: string): string[] {
  // Escaped, so that no cut falls between the two halves of an emoji.
  const safe = json.replace(/[\ud800-\udfff]/g, (half) => `\\u${half.charCodeAt(0).toString(16)}`);
  return range(0, safe.length, PIECE_LENGTH).map((start) => safe.slice(start, start + PIECE_LENGTH));
}

/** Outlives the repository, which Retry opens again. */
const storesThatFailed = new WeakSet<KeyValueStore>();

/**
 * JSON values of any size, each replaced atomically. A long one is written in pieces beside the old
 * pieces, and its own key, written last, switches over. A key is read before it is replaced.
 */
export class ChunkedJsonStore {
  private splits = new Map<string, Split>();
  private failedSwitches = new Map<string, Split>();

  constructor(private store: KeyValueStore) {}

  /** On iOS, reads show even a write that failed, until the app ends. */
  get hasFailedWrite(): boolean {
    return storesThatFailed.has(this.store);
  }

  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    let text = await this.store.get(key);
    if (text === undefined) return undefined;
    if (text.startsWith('{"splitInto"')) {
      const split = decode(key, text, splitSchema);
      this.splits.set(key, split);
      text = (await Promise.all(pieceKeys(key, split).map((piece) => this.store.get(piece)))).join('');
    }
    return decode(key, text, schema);
  }

  /**
   * For a value that has a stand-in. A key that fails twice while the store answers is damaged.
   * Any other failure may pass, and stays an error.
   */
  readReplaceable<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined | 'damaged'> {
    return this.read(key, schema).catch(async (error: unknown) => {
      const failsAgain = await this.read(key, schema).then(
        () => false,
        () => true,
      );
      if (!failsAgain) throw error;
      await this.store.get(ROOT_KEY);
      recordError(error);
      return 'damaged' as const;
    });
  }

  async write(key: string, value: unknown): Promise<void> {
    // iOS may yet carry out a failed switch, so its pieces must not be reused before it is settled.
    const unsettled = this.failedSwitches.get(key);
    if (unsettled) await this.switchOver(key, [[key, JSON.stringify(unsettled)]], unsettled);
    const { entries, split } = this.encode(key, value);
    if (split) await this.store.set(entries.slice(0, -1));
    await this.switchOver(key, entries.slice(-1), split);
  }

  /** In one batch, which is not atomic: only for keys that nothing points to yet. */
  async writeBatch(values: (readonly [string, unknown])[]): Promise<void> {
    if (values.length > 0)
      await this.store.set(values.flatMap(([key, value]) => this.encode(key, value).entries));
  }

  /** For values that nothing points to any more, so a failure only leaves litter. */
  async discard(keys: string[]): Promise<void> {
    const pieces = keys.flatMap((key) => {
      const split = this.splits.get(key);
      this.forget(key);
      return split ? pieceKeys(key, split) : [];
    });
    if (keys.length > 0) await this.store.remove([...keys, ...pieces]).catch(recordError);
  }

  keys(): Promise<readonly string[]> {
    return this.store.keys();
  }

  /** Each with its pieces. */
  async removeWhere(matches: (key: string) => boolean): Promise<void> {
    const keys = (await this.store.keys()).filter((key) => matches(key.replace(/#.*/, '')));
    for (const key of keys) this.forget(key);
    if (keys.length > 0) await this.store.remove(keys);
  }

  private forget(key: string): void {
    this.splits.delete(key);
    this.failedSwitches.delete(key);
  }

  private async switchOver(key: string, head: [string, string][], split?: Split): Promise<void> {
    const old = this.splits.get(key);
    if (split) this.failedSwitches.set(key, split);
    await this.store.set(head).catch((error: unknown) => {
      storesThatFailed.add(this.store);
      throw error;
    });
    this.failedSwitches.delete(key);
    if (split) this.splits.set(key, split);
    else this.splits.delete(key);
    // A read after a failed switch may already have seen the new side.
    if (old && old.side !== split?.side) await this.discard(pieceKeys(key, old));
  }

  private encode(key: string, value: unknown): { entries: [string, string][]; split?: Split } {
    const json = JSON.stringify(value);
    if (json.length <= PIECE_LENGTH) return { entries: [[key, json]] };
    const pieces = cut(json);
    const split: Split = { splitInto: pieces.length, side: this.splits.get(key)?.side === 'a' ? 'b' : 'a' };
    const entries = pieceKeys(key, split).map((name, n): [string, string] => [name, pieces[n] ?? '']);
    return { entries: [...entries, [key, JSON.stringify(split)]], split };
  }
}

/** For `.catch`: damage becomes a result, while a failed read stays an error. */
export function asDamaged(error: unknown): 'damaged' {
  if (!(error instanceof CorruptValueError)) throw error;
  recordError(error);
  return 'damaged';
}
