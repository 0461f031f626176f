import { pngSchema, setupSchema, type Setup } from '@/domain/schemas';

import { recordError } from '../errorLog';
import { CURRENT_FORMAT, migrateReport, migrateSetup } from '../formats/migrations';
import type { ChunkedJsonStore } from './chunkedJsonStore';
import { CollectionRepository } from './collectionRepository';
import { DerivedStore } from './derivedStore';
import { generationKeys, pageSchema, stampSchema, type Stamp } from './layout';
import { MirroredValue } from './mirroredValue';
import { parsePage } from './page';
import { PageStore } from './pageStore';
import { ReportRepository, type ImageStore } from './reportRepository';
import type { StoreQueue } from './storeQueue';

const stampedSetupSchema = stampSchema
  .loose()
  .transform(({ format, leftBehind, ...setup }): Stamp & Setup => ({
    format,
    leftBehind,
    ...migrateSetup(setup, format),
  }));

const withoutStamp = ({ format: _format, leftBehind: _leftBehind, ...setup }: Stamp & Setup): Setup => setup;

/** One whole set of the app's data. One of an earlier format reads as today's, but must not be written to. */
export async function openGeneration(number: number, json: ChunkedJsonStore, queue: StoreQueue) {
  const keys = generationKeys(number);
  const stored = await MirroredValue.open(json, keys.setups, stampedSetupSchema);
  const { format, leftBehind } = stored.value;
  let setup = withoutStamp(stored.value);

  /** What a migration left behind may have become readable since. */
  async function readOrInherit<Value>(
    key: string,
    read: (key: string, format: number) => Promise<Value | undefined>,
  ) {
    const old = leftBehind[key];
    return (await read(key, format)) ?? (old && read(old.key, old.format));
  }

  const pages = new PageStore(json, keys, (pageKey) =>
    readOrInherit(pageKey, async (key, pageFormat) => {
      const page = await json.read(key, pageSchema);
      return page && parsePage(page, (record) => migrateReport(record, pageFormat, setup));
    }),
  );
  await pages.open();

  const images: ImageStore = {
    read: (id, revision) =>
      readOrInherit(keys.signature(id, revision), (key) => json.read(key, pngSchema)).catch(recordError),
    write: (id, revision, png) => json.write(keys.signature(id, revision), png),
    async discard(id, revision) {
      const key = keys.signature(id, revision);
      // Reading shows whether it is stored in pieces.
      await images.read(id, revision);
      await json.discard([key, leftBehind[key]?.key ?? []].flat());
    },
  };

  return {
    number,
    format,
    leftBehind,
    pages,
    reports: new ReportRepository(pages, images, new DerivedStore(json, keys), queue, () => setup.companies),
    collections: new CollectionRepository(json, keys, queue),
    get setup() {
      return setup;
    },
    updateSetup: (change: (setup: Setup) => Setup) =>
      queue.write(async () => {
        const changed = setupSchema.parse(change(setup));
        await stored.write({ ...changed, format: CURRENT_FORMAT, leftBehind });
        return (setup = changed);
      }),
  };
}

export type Generation = Awaited<ReturnType<typeof openGeneration>>;
