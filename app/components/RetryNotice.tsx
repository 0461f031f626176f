import { useWords } from '@/hooks/useWords';

import { Column, Inline } from './Arrangement';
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
    <Inline wrap testID={testID}>
      <Column least={150}>
        <Notice tone="error" text={text} />
      </Column>
      <Chip testID="retry" label={t('common.retry')} onPress={onRetry} />
    </Inline>
  );
}
