import type { KeyValueStore } from '@/platform/contracts';
import { guardIosWrites, MAX_INLINE_LENGTH } from '@/platform/iosWrites';

const ANDROID_READ_LIMIT = 1024 * 1024;

type Change = [string, string | undefined];
const isLong = (value) => value?.length > MAX_INLINE_LENGTH;

/**
 * AsyncStorage as each phone has it. Android commits a batch whole and cannot read a large value back.
 * iOS writes long values to files one by one and then, if it changed, its list of keys and short values.
 * A change to that list which could not be stored stays in memory until the list is next stored.
 */
export class FaultyStore implements KeyValueStore {
  /** Atomic writes so far. */
  writes = 0;
  bytesWritten = 0;
  /** Every write from this count on fails: a full disk, or a power cut if a restart follows. */
  failFrom = Infinity;
  /** Every read from this count on fails. */
  failReadsFrom = Infinity;
  /** Keys whose every read is rejected, as a spoilt row is on Android. */
  spoilt = new Set<string>();
  reads = 0;
  claimed = false;
  disk: Map<string, string>;
  private unflushed = new Map<string, string | undefined>();
  private cachedOnly = new Map<string, string>();
  private setOnIos = guardIosWrites((entries) => this.applyOnIos(entries));

  constructor(
    readonly platform: 'android' | 'ios' = 'android',
    entries: Iterable<[string, string]> = [],
  ) {
    this.disk = new Map(entries);
  }

  /** What a new process finds. */
  restarted() {
    return new FaultyStore(this.platform, this.disk);
  }

  async claim() {
    return !this.claimed;
  }

  async get(key: string) {
    this.countRead();
    if (this.spoilt.has(key)) throw new Error('The row is unreadable');
    const value = this.cachedOnly.get(key) ?? this.listed(key);
    if (this.platform === 'android' && value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async keys() {
    this.countRead();
    return [...new Set([...this.disk.keys(), ...this.unflushed.keys()])].filter(
      (key) => this.listed(key) !== undefined,
    );
  }

  async set(entries: [string, string][]) {
    await (this.platform === 'ios' ? this.setOnIos(entries) : this.applyOnAndroid(entries));
  }

  async remove(keys: string[]) {
    const changes = keys.map((key): Change => [key, undefined]);
    await (this.platform === 'ios' ? this.applyOnIos(changes) : this.applyOnAndroid(changes));
  }

  private listed(key: string) {
    return this.unflushed.has(key) ? this.unflushed.get(key) : this.disk.get(key);
  }

  private countRead() {
    if (this.reads++ >= this.failReadsFrom) throw new Error('The read failed');
  }

  /** Whether the next atomic write happens. */
  private nextWriteWorks() {
    return this.writes++ < this.failFrom;
  }

  private store(key: string, value: string | undefined) {
    if (value === undefined) this.disk.delete(key);
    else this.disk.set(key, value);
    this.bytesWritten += Buffer.byteLength(value ?? '');
  }

  private async applyOnAndroid(changes: Change[]) {
    if (!this.nextWriteWorks()) throw new Error('The disk is full');
    for (const [key, value] of changes) this.store(key, value);
  }

  private async applyOnIos(changes: Change[]) {
    let failed = false;
    let listChanged = false;
    for (const [key, value] of changes) {
      const hasFile = isLong(this.listed(key));
      this.cachedOnly.delete(key);
      if (!isLong(value)) {
        if (hasFile && this.nextWriteWorks() && isLong(this.disk.get(key))) this.disk.delete(key);
        listChanged ||= value !== undefined || this.listed(key) !== undefined || hasFile;
        this.unflushed.set(key, value);
      } else if (!this.nextWriteWorks()) {
        failed = true;
        if (hasFile) this.cachedOnly.set(key, value);
      } else if (hasFile && !this.unflushed.has(key)) this.store(key, value);
      else {
        listChanged ||= !hasFile;
        this.unflushed.set(key, value);
      }
    }
    if (listChanged && this.nextWriteWorks()) {
      this.unflushed.forEach((value, key) => this.store(key, value));
      this.unflushed.clear();
    } else failed ||= listChanged;
    if (failed) throw new Error('The disk is full');
  }
}
