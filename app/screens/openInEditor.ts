import { openReport } from '@/stores/draft';

import type { TabProps } from './routes';

/** Loads the report first, so that the editor slides in whole. */
export async function openInEditor(
  navigation: TabProps['navigation'],
  { id }: { id: string },
): Promise<void> {
  await openReport(id);
  navigation.navigate('Editor', { reportId: id });
}
