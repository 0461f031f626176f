import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { describeError } from '@/stores/runAction';

import { RetryNotice } from './RetryNotice';

const useStyles = makeStyles(() => ({ spinner: { padding: SPACE.lg } }));

/** A spinner while a query has nothing to show yet, and its error with Retry. */
export function QueryState({
  query,
}: {
  query: Pick<UseQueryResult, 'isPending' | 'error'> & { refetch(): unknown };
}) {
  const t = useTranslate();
  const styles = useStyles();
  const { secondary } = usePalette();
  if (query.error) {
    return (
      <RetryNotice
        testID="load-failed"
        text={describeError(query.error, 'failure.load', t)}
        onRetry={() => query.refetch()}
      />
    );
  }
  return query.isPending ? (
    <ActivityIndicator
      testID="loading"
      aria-label={t('common.loading')}
      color={secondary}
      style={styles.spinner}
    />
  ) : null;
}
