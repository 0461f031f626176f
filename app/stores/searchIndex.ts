import { recordError } from '@/services/errorLog';
import { ReportIndex } from '@/services/search/reportIndex';

import { createViewStore, repository, useSession } from './session';

/** `percent` is set while the index is built from many reports, as after an import. */
export const useIndexBuild = createViewStore<{ percent?: number }>({});

let current: ReportIndex | undefined;

useSession.subscribe((session, old) => {
  if (session.repository !== old.repository) current?.close();
});

export function reportIndex(): ReportIndex {
  const { reports, queue } = repository();
  if (current?.reports !== reports) {
    current?.close();
    current = new ReportIndex(reports, {
      onProgress: (share) => useIndexBuild.setState({ percent: share && Math.round(share * 100) }),
      savesDone: () => queue.withoutWrites(async () => {}),
    });
  }
  return current;
}

/** Nobody waits for it. After a delete, it takes the report's text out of the stored index. */
export function refreshIndex(): void {
  reportIndex().catchUp().catch(recordError);
}
