import pTimeout from 'p-timeout';

import { isSigned } from '@/domain/report';
import type { Report } from '@/domain/schemas';
import { openReport } from '@/stores/draft';
import { neighboursQuery } from '@/stores/history';
import { queryClient } from '@/stores/queryClient';
import { recentNamesQuery } from '@/stores/suggestions';

import type { TabProps } from './routes';

/** After this the form opens without its chips and hints, which follow. */
const MAX_WAIT_MS = 100;
/** Read anew at each opening, and kept until the form takes over. */
const AHEAD = { staleTime: 0, gcTime: 1000 };

const prefetchForm = ({ id, date }: Report) =>
  Promise.all([
    queryClient.prefetchQuery({ ...recentNamesQuery(id), ...AHEAD }),
    queryClient.prefetchQuery({ ...neighboursQuery(id, date), ...AHEAD }),
  ]);

/** Loads first, so that the editor is drawn once and no chip or hint moves a field under the finger. */
export async function prepareEditor(id: string): Promise<void> {
  const report = await openReport(id);
  if (!isSigned(report)) await pTimeout(prefetchForm(report), { milliseconds: MAX_WAIT_MS, message: false });
}

export async function openInEditor(
  navigation: TabProps['navigation'],
  { id }: { id: string },
): Promise<void> {
  await prepareEditor(id);
  navigation.navigate('Editor', { reportId: id });
}
