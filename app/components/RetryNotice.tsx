import { useTranslate } from '@/hooks/useTranslate';

import { FlexItem, HStack } from './Stack';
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
  const t = useTranslate();
  return (
    <HStack wrap testID={testID}>
      <FlexItem minWidth={150}>
        <Notice tone="error" text={text} />
      </FlexItem>
      <Chip testID="retry" label={t('common.retry')} onPress={onRetry} />
    </HStack>
  );
}
