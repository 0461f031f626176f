import { useTranslate } from '@/hooks/useTranslate';
import { flushDraft, useDraft } from '@/stores/draft';

import { RetryNotice } from './RetryNotice';

/** Stays until the open report is stored. */
export function SaveFailure() {
  const t = useTranslate();
  const failed = useDraft((draft) => draft.saveFailed);
  return failed ? (
    <RetryNotice testID="save-failed" text={t('editor.saveFailed')} onRetry={flushDraft} />
  ) : null;
}
