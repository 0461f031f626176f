import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { FlatList } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FlexItem, HStack, VStack } from '@/components/Stack';
import { EmptyState, useCardStyles } from '@/components/Card';
import { ProBadge } from '@/components/ProBadge';
import { QueryState } from '@/components/QueryState';
import { RetryNotice } from '@/components/RetryNotice';
import { SaveFailure } from '@/components/SaveFailure';
import { bodyPadding } from '@/components/ScreenLayout';
import { AppPressable } from '@/components/AppPressable';
import { monthOf } from '@/domain/calendar';
import { monthTitle } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';
import { loadHistory } from '@/stores/history';
import { STORED } from '@/stores/queryClient';
import { startReport } from '@/stores/reportLifecycle';
import { restartApp } from '@/stores/startup';
import { promptUpgrade } from '@/stores/upgrade';

import type { TabProps } from '../routes';
import { TAB_CLEARANCE, TabLayout } from '../TabLayout';
import { ReportCard } from './ReportCard';

const BATCH = 30;

export function ReportsTab({ navigation }: TabProps) {
  const t = useTranslate();
  const { card } = useCardStyles();
  const history = useInfiniteQuery({
    queryKey: [STORED, 'history'],
    queryFn: ({ pageParam }) => loadHistory(BATCH, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (batch) => batch.next,
    subscribed: useIsFocused(),
  });
  const reports = history.data?.pages.flatMap((batch) => batch.reports) ?? [];
  const { damage, hidden } = history.data?.pages.at(-1) ?? {};
  const affected = damage?.reports
    ? t('home.damageDetail', {
        reports: t('count.reports', { count: damage.reports }),
        months: damage.months.map((month) => monthTitle(month, t)).join(', '),
      })
    : '';
  const beginReport = async () => navigation.navigate('Editor', { reportId: await startReport() });

  const notices = (
    <VStack>
      <SaveFailure />
      <QueryState query={history} />
      {damage && (
        <RetryNotice testID="damage-notice" text={`${t('home.damage')} ${affected}`} onRetry={restartApp} />
      )}
      {hidden !== undefined && (
        <AppPressable testID="history-banner" style={card} onPress={() => promptUpgrade('history')}>
          <HStack wrap>
            <FlexItem minWidth={160}>
              <AppText variant="label">{t('home.banner')}</AppText>
              {hidden > 0 && (
                <AppText variant="detail" tone="secondary">
                  {t('home.hidden', { count: hidden })}
                </AppText>
              )}
            </FlexItem>
            <ProBadge limit="history" count={Infinity} />
          </HStack>
        </AppPressable>
      )}
    </VStack>
  );
  return (
    <TabLayout
      navigation={navigation}
      icon="document-text"
      title={t('home.reports')}
      mainAction={
        <ActionButton testID="new-report" icon="add" label={t('home.newReport')} onPress={beginReport} />
      }
    >
      <FlatList
        data={reports}
        initialNumToRender={12}
        contentContainerStyle={[bodyPadding, { paddingTop: 0, paddingBottom: TAB_CLEARANCE }]}
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        ListHeaderComponent={notices}
        ListEmptyComponent={
          history.data && !damage ? (
            <EmptyState testID="empty-state" icon="document-text-outline" text={t('home.empty')} />
          ) : null
        }
        renderItem={({ item, index }) => (
          <VStack>
            {monthOf(item.date) !== monthOf(reports[index - 1]?.date ?? '') && (
              <AppText role="heading" variant="label" tone="secondary">
                {monthTitle(monthOf(item.date), t)}
              </AppText>
            )}
            <ReportCard navigation={navigation} report={item} />
          </VStack>
        )}
      />
    </TabLayout>
  );
}
