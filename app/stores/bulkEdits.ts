import type { Report } from '@/domain/schemas';

import { commitReport, useDrafts } from './draft';
import { invalidateStored } from './queryClient';
import { repository } from './session';

function isOpen(id: string): boolean {
  const draft = useDrafts.getState()[id];
  return !!draft && !draft.removed;
}

/** `commitReport` for many at once, with a step that leaves numbers and signatures alone. */
export async function commitReports(ids: string[], step: (report: Report) => Report): Promise<void> {
  const closed = ids.filter((id) => !isOpen(id));
  await repository().reports.updateEach(closed, step).finally(invalidateStored);
  for (const id of ids.filter(isOpen)) await commitReport(id, step);
}
