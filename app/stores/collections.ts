import type { CollectionName, Collections } from '@/domain/schemas';

import { invalidateStored } from './queryClient';
import { repository } from './session';

export const loadCollection = <Name extends CollectionName>(name: Name) =>
  repository().live.collections.list(name);

export async function updateCollection<Name extends CollectionName>(
  name: Name,
  change: (items: Collections[Name]) => Collections[Name],
): Promise<void> {
  await repository().live.collections.update(name, change);
  invalidateStored();
}
