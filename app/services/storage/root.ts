import { recordError } from '../errorLog';
import { CURRENT_FORMAT } from '../formats/migrations';
import { asDamaged, type ChunkedJsonStore } from './chunkedJsonStore';
import { generationOfKey, isSetupKey, ROOT_KEY, rootSchema, SPARE_ROOT_KEY, type Root } from './layout';

// The root says which generation is live, so writing it commits an import or a migration.

export async function readRoot(json: ChunkedJsonStore): Promise<Root> {
  for (const key of [ROOT_KEY, SPARE_ROOT_KEY]) {
    const root = await json.read(key, rootSchema).catch(asDamaged);
    if (typeof root === 'object' && (root.generation || root.version > CURRENT_FORMAT)) return root;
  }
  // Without a root the oldest whole generation is the live one; a later one was still being filled.
  const whole = (await json.keys()).filter(isSetupKey).flatMap((key) => generationOfKey(key) ?? []);
  return { version: CURRENT_FORMAT, generation: whole.length > 0 ? Math.min(...whole) : undefined };
}

export async function writeRoot(json: ChunkedJsonStore, root: Root, old: Root): Promise<void> {
  try {
    await json.write(ROOT_KEY, root);
  } catch (error) {
    // iOS keeps a failed write in memory and stores it with the next one, so take it back.
    await json.write(ROOT_KEY, old).catch(recordError);
    throw error;
  }
  // A spare that lags would name data that is about to be removed.
  await json.write(SPARE_ROOT_KEY, root).catch(() => json.discard([SPARE_ROOT_KEY]));
}
