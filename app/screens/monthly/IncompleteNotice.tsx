import { AppPressable } from '@/components/AppPressable';
import { Card, Notice } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProBadge } from '@/components/ProBadge';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { hasGaps, hasUnfinishedTime, type Gaps, type MonthSheet } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { promptUpgrade } from '@/stores/upgrade';

const useStyles = makeStyles(() => ({ reason: { paddingVertical: SPACE.sm, justifyContent: 'flex-end' } }));

/** Each reason leads to what mends it: Upgrade, or the first report with an unfinished row. */
export function IncompleteNotice({
  sheet: { gaps, reports },
  onOpen,
}: {
  sheet: MonthSheet;
  onOpen: (report: Report) => unknown;
}) {
  const t = useTranslate();
  const styles = useStyles();
  if (!hasGaps(gaps)) return null;
  const unfinished = reports.find(hasUnfinishedTime);
  const reason = (gap: keyof Gaps) => (
    <Notice text={t('month.incomplete', { reasons: t(`month.${gap}`, { count: gaps[gap] }) })} />
  );
  const link = (gap: keyof Gaps, onPress: () => unknown) => (
    <AppPressable testID={`month-${gap}`} onPress={onPress}>
      <HStack wrap style={styles.reason}>
        <FlexItem minWidth={160}>{reason(gap)}</FlexItem>
        {gap === 'hidden' && <ProBadge limit="history" count={Infinity} />}
        <Icon name="chevron-forward" color="secondary" size={18} />
      </HStack>
    </AppPressable>
  );
  return (
    <Card flush testID="month-incomplete">
      {gaps.hidden > 0 && link('hidden', () => promptUpgrade('history'))}
      {unfinished && link('unfinished', () => onOpen(unfinished))}
      {gaps.unreadable > 0 && (
        <HStack style={styles.reason}>
          <Fill>{reason('unreadable')}</Fill>
        </HStack>
      )}
    </Card>
  );
}
