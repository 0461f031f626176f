import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import { recordError } from '../errorLog';
import { CorruptValueError, type ChunkedJsonStore } from './chunkedJsonStore';

const editionSchema = z.object({ edition: z.int().default(0) });

/** An object kept under two keys, of which the higher edition counts. A damaged copy is never written over. */
export class MirroredValue<Value extends object> {
  private constructor(
    private json: ChunkedJsonStore,
    private soundKeys: string[],
    private edition: number,
    public value: Value,
  ) {}

  /** `initial` stands for a value that has never been written. */
  static async open<Value extends object>(
    json: ChunkedJsonStore,
    keys: string[],
    schema: z.ZodType<Value>,
    initial?: Value,
  ): Promise<MirroredValue<Value>> {
    const copySchema = z
      .unknown()
      .transform((copy) => ({ ...editionSchema.parse(copy), value: schema.parse(copy) }));
    const copies = await Promise.all(keys.map((key) => json.readReplaceable(key, copySchema)));
    const latest = maxBy(
      copies.filter((copy) => typeof copy === 'object'),
      'edition',
    );
    const value = latest?.value ?? (copies.includes('damaged') ? undefined : initial);
    if (!value) throw new CorruptValueError(keys.join());
    const soundKeys = keys.filter((_, index) => copies[index] !== 'damaged');
    return new MirroredValue(json, soundKeys, latest?.edition ?? 0, value);
  }

  async write(value: Value): Promise<void> {
    const [first, ...spares] = this.soundKeys;
    const copy = { ...value, edition: ++this.edition };
    if (first) await this.json.write(first, copy);
    this.value = value;
    // The change is committed; a spare that lags catches up with the next one.
    for (const key of spares) await this.json.write(key, copy).catch(recordError);
  }
}
