import { statusTitle } from '@/domain/labels';
import { shownStatus } from '@/domain/report';
import type { Report } from '@/domain/schemas';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';

export const STATUS_TONES = {
  draft: 'warning',
  recorded: 'success',
  signed: 'success',
  exported: 'primary',
} as const;

export const statusTone = (report: Report) => STATUS_TONES[shownStatus(report)];

export function StatusTag({ report, testID }: { report: Report; testID?: string }) {
  return (
    <AppText testID={testID} variant="tag" tone={statusTone(report)}>
      {statusTitle(report, useTranslate())}
    </AppText>
  );
}
