import { useTranslate } from '@/hooks/useTranslate';
import { flushDrafts, useDrafts } from '@/stores/draft';

import { RetryNotice } from './RetryNotice';

/** Stays until every open report is stored. */
export function SaveFailure() {
  const t = useTranslate();
  const failed = useDrafts((drafts) => Object.values(drafts).some((draft) => draft.saveFailed));
  return failed ? (
    <RetryNotice testID="save-failed" text={t('editor.saveFailed')} onRetry={flushDrafts} />
  ) : null;
}
