import type { KeyValueStore } from '@/platform/contracts';

const ANDROID_READ_LIMIT = 1024 * 1024;

/**
 * AsyncStorage as each phone has it. Android commits a batch whole and cannot read a large value back.
 * iOS stores a batch key by key, and keeps a failed write in memory until the next one succeeds.
 */
export class FaultyStore implements KeyValueStore {
  /** Atomic writes so far. */
  writes = 0;
  bytesWritten = 0;
  /** Every write from this count on fails: a full disk, or a power cut if a restart follows. */
  failFrom = Infinity;
  /** Every read from this count on fails. */
  failReadsFrom = Infinity;
  /** Keys whose every read is rejected, as a spoilt file is on iOS. */
  spoilt = new Set<string>();
  reads = 0;
  claimed = false;
  disk: Map<string, string>;
  private unflushed = new Map<string, string | undefined>();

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
    if (this.spoilt.has(key)) throw new Error('Failed to read storage file.');
    const value = this.unflushed.has(key) ? this.unflushed.get(key) : this.disk.get(key);
    if (this.platform === 'android' && value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async keys() {
    this.countRead();
    return [...new Set([...this.disk.keys(), ...this.unflushed.keys()])];
  }

  async set(entries: [string, string][]) {
    this.apply(entries);
  }

  async remove(keys: string[]) {
    this.apply(keys.map((key) => [key, undefined]));
  }

  private countRead() {
    if (this.reads++ >= this.failReadsFrom) throw new Error('The read failed');
  }

  private apply(changes: [string, string | undefined][]) {
    for (const step of this.platform === 'ios' ? changes.map((change) => [change]) : [changes]) {
      if (this.writes++ >= this.failFrom) {
        if (this.platform === 'ios') step.forEach(([key, value]) => this.unflushed.set(key, value));
        throw new Error('The disk is full');
      }
      for (const [key, value] of [...this.unflushed, ...step]) {
        if (value === undefined) this.disk.delete(key);
        else this.disk.set(key, value);
        this.bytesWritten += Buffer.byteLength(value ?? '');
      }
      this.unflushed.clear();
    }
  }
}
