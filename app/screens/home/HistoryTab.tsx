import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Column, Inline, Stacked } from '@/components/Arrangement';
import { EmptyState, useCardLook } from '@/components/Card';
import { ProBadge } from '@/components/ProBadge';
import { RetryNotice } from '@/components/RetryNotice';
import { SaveFailure } from '@/components/SaveFailure';
import { bodyPadding } from '@/components/ScreenFrame';
import { Tappable } from '@/components/Tappable';
import { monthOf } from '@/domain/calendar';
import { monthTitle } from '@/domain/wording';
import { useStoredReports } from '@/hooks/useStoredReports';
import { useWords } from '@/hooks/useWords';
import { loadHistory } from '@/stores/history';
import { startReport } from '@/stores/reportLifecycle';
import { restartApp } from '@/stores/startup';
import { promptUpgrade } from '@/stores/upgrade';

import type { TabProps } from '../routes';
import { TAB_CLEARANCE, TabFrame } from '../TabFrame';
import { ReportCard } from './ReportCard';

const BATCH = 30;

export function HistoryTab({ navigation }: TabProps) {
  const t = useWords();
  const { card } = useCardLook();
  const [wanted, setWanted] = useState(BATCH);
  const history = useStoredReports(useCallback(() => loadHistory(wanted), [wanted]));
  const { reports = [], damage, hidden } = history ?? {};
  const affected = damage?.reports
    ? t('home.damageDetail', {
        reports: t('count.reports', { count: damage.reports }),
        months: damage.months.map((month) => monthTitle(month, t)).join(', '),
      })
    : '';
  const beginReport = async () => (await startReport()) && navigation.navigate('Editor');

  const notices = (
    <Stacked>
      <SaveFailure />
      {damage && (
        <RetryNotice testID="damage-notice" text={`${t('home.damage')} ${affected}`} onRetry={restartApp} />
      )}
      {hidden !== undefined && (
        <Tappable testID="history-banner" style={card} onPress={() => promptUpgrade('history')}>
          <Inline wrap>
            <Column least={160}>
              <AppText variant="label">{t('home.banner')}</AppText>
              {hidden > 0 && (
                <AppText variant="detail" tone="secondary">
                  {t('home.hidden', { count: hidden })}
                </AppText>
              )}
            </Column>
            <ProBadge limit="history" count={Infinity} />
          </Inline>
        </Tappable>
      )}
    </Stacked>
  );
  return (
    <TabFrame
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
        onEndReached={() => history?.hasMore && setWanted(reports.length + BATCH)}
        ListHeaderComponent={notices}
        ListEmptyComponent={
          history && !damage ? (
            <EmptyState testID="empty-state" icon="document-text-outline" text={t('home.empty')} />
          ) : null
        }
        renderItem={({ item, index }) => (
          <Stacked>
            {monthOf(item.date) !== monthOf(reports[index - 1]?.date ?? '') && (
              <AppText role="heading" variant="label" tone="secondary">
                {monthTitle(monthOf(item.date), t)}
              </AppText>
            )}
            <ReportCard navigation={navigation} report={item} />
          </Stacked>
        )}
      />
    </TabFrame>
  );
}
