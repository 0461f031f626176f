import { statusText } from '@/domain/labels';
import { statusOf, type StatusView } from '@/domain/report';
import type { Report } from '@/domain/schemas';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';

export const STATUS_TONES = {
  draft: 'warning',
  recorded: 'success',
  signed: 'success',
  exported: 'primary',
} as const;

export function StatusLabel({ testID, ...view }: StatusView & { testID?: string }) {
  return (
    <AppText testID={testID} variant="tag" tone={STATUS_TONES[view.status]}>
      {statusText(view, useTranslate())}
    </AppText>
  );
}

export const StatusTag = ({ report }: { report: Report }) => <StatusLabel {...statusOf(report)} />;
