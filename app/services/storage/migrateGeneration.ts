import chunk from 'lodash/chunk';
import union from 'lodash/union';
import { z } from 'zod';

import { recordError } from '../errorLog';
import type { ChunkedJsonStore } from './chunkedJsonStore';
import type { Generation } from './generation';
import { generationKeys, isSignatureKey } from './layout';
import type { OnProgress, Staging } from './staging';

const IMAGES_PER_BATCH = 25;

/** Copies a generation of an earlier format, which is only read. What cannot be read stays where it is. */
export async function migrateGeneration(
  old: Generation,
  staging: Staging,
  json: ChunkedJsonStore,
  onProgress?: OnProgress,
): Promise<void> {
  const { prefix, page: pageKey } = generationKeys(old.number);
  const newKey = (key: string) => key.replace(prefix, staging.keys.prefix);
  const sourceOf = (key: string) => old.leftBehind[key] ?? { key, format: old.format };
  const leaveBehind = (key: string) => staging.leaveBehind(newKey(key), sourceOf(key));

  // By key and not by report, so that the images of an unreadable report come along.
  const imageKeys = union(await json.keys(), Object.keys(old.leftBehind)).filter(
    (key) => key.startsWith(prefix) && isSignatureKey(key),
  );
  const batches = chunk(imageKeys, IMAGES_PER_BATCH);
  let done = 0;
  const step = () => onProgress?.(++done / (old.pages.count + batches.length));

  for (let index = 0; index < old.pages.count; index++) {
    const page = await old.pages.read(index, { keep: false });
    if (page) await staging.addPage(page);
    else {
      staging.skipPage(old.pages.months[index] ?? {});
      leaveBehind(pageKey(index));
    }
    step();
  }

  for (const keys of batches) {
    const images = await Promise.all(
      keys.map(async (key) => ({
        key,
        png: await json.read(sourceOf(key).key, z.string()).catch(recordError),
      })),
    );
    await json.writeBatch(images.filter(({ png }) => png).map(({ key, png }) => [newKey(key), png]));
    for (const { key, png } of images) if (!png) leaveBehind(key);
    step();
  }

  await staging.finish({
    setup: old.setup,
    counters: old.pages.counters,
    collections: await old.collections.all(),
  });
}
