import { z } from 'zod';

import { COLLECTION_NAMES, COLLECTIONS, type CollectionName, type Collections } from '@/domain/schemas';

import type { ChunkedJsonStore } from './chunkedJsonStore';
import type { GenerationKeys } from './layout';
import { MirroredValue } from './mirroredValue';
import type { StoreQueue } from './storeQueue';

const listSchema = (name: CollectionName) => z.object({ items: z.array(COLLECTIONS[name]) });

/** The collections of one generation. Each is read when it is first needed. */
export class CollectionRepository {
  private opened = new Map<CollectionName, MirroredValue<{ items: unknown[] }>>();

  constructor(
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
    private queue: StoreQueue,
  ) {}

  list<Name extends CollectionName>(name: Name): Promise<Collections[Name]> {
    return this.queue.read(async () => (await this.open(name)).value.items as Collections[Name]);
  }

  async all(): Promise<Collections> {
    const lists = await Promise.all(COLLECTION_NAMES.map(async (name) => [name, await this.list(name)]));
    return Object.fromEntries(lists);
  }

  update<Name extends CollectionName>(
    name: Name,
    change: (items: Collections[Name]) => Collections[Name],
  ): Promise<void> {
    return this.queue.write(async () => {
      const stored = await this.open(name);
      await stored.write(listSchema(name).parse({ items: change(stored.value.items as Collections[Name]) }));
    });
  }

  private async open(name: CollectionName) {
    const stored =
      this.opened.get(name) ??
      (await MirroredValue.open<{ items: unknown[] }>(
        this.json,
        this.keys.collection(name),
        listSchema(name),
        { items: [] },
      ));
    this.opened.set(name, stored);
    return stored;
  }
}
