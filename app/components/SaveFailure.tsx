import { useWords } from '@/hooks/useWords';
import { flushDraft, useDraft } from '@/stores/draft';

import { Fill, Inline } from './Arrangement';
import { Notice } from './Card';
import { Chip } from './Chips';

export function RetryNotice({
  text,
  testID,
  onRetry,
}: {
  text: string;
  testID?: string;
  onRetry: () => unknown;
}) {
  const t = useWords();
  return (
    <Inline testID={testID}>
      <Fill>
        <Notice tone="error" text={text} />
      </Fill>
      <Chip testID="retry" label={t('common.retry')} onPress={onRetry} />
    </Inline>
  );
}

/** Stays until the open report is stored. */
export function SaveFailure() {
  const t = useWords();
  const failed = useDraft((draft) => draft.saveFailed);
  return failed ? (
    <RetryNotice testID="save-failed" text={t('editor.saveFailed')} onRetry={flushDraft} />
  ) : null;
}
