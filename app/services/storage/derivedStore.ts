import type { z } from 'zod';

import { recordError } from '../errorLog';
import type { ChunkedJsonStore } from './chunkedJsonStore';
import type { GenerationKeys } from './layout';

/**
 * For indexes, which can be worked out again from the pages. They end with their generation, and a failure
 * is only logged. A name is read before it is written, and has one writer at a time.
 */
export class DerivedStore {
  private closed = false;

  constructor(
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
  ) {}

  /** Undefined where it is missing or damaged. */
  read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return this.json.read(this.keys.index(name), schema).catch(recordError);
  }

  async write(name: string, value: unknown): Promise<void> {
    if (!this.closed) await this.json.write(this.keys.index(name), value).catch(recordError);
  }

  /** An index that is still being built must leave nothing of data that has been replaced. */
  close(): void {
    this.closed = true;
  }
}
