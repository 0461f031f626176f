import type { Report } from '@/domain/schemas';
import { statusTitle } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';

export const STATUS_TONES = { draft: 'warning', signed: 'success', exported: 'primary' } as const;

export function StatusTag({ report, testID }: { report: Report; testID?: string }) {
  return (
    <AppText testID={testID} variant="tag" tone={STATUS_TONES[report.status]}>
      {statusTitle(report, useTranslate())}
    </AppText>
  );
}
