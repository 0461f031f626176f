import type { Report } from '@/domain/schemas';
import { openReport } from '@/stores/reportLifecycle';

import type { TabProps } from './routes';

export async function openInEditor(navigation: TabProps['navigation'], { id }: Report): Promise<void> {
  if (await openReport(id)) navigation.navigate('Editor');
}
