import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProBadge } from '@/components/ProBadge';
import { FlexItem, HStack } from '@/components/Stack';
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
    <FlexItem minWidth={160}>
      <AppText variant="label" tone="warning">
        {t('month.incompleteShort')}
      </AppText>
      <AppText variant="small">{t(`month.${gap}`, { count: gaps[gap] })}</AppText>
    </FlexItem>
  );
  const link = (gap: keyof Gaps, onPress: () => unknown) => (
    <AppPressable testID={`month-${gap}`} onPress={onPress}>
      <HStack wrap style={styles.reason}>
        {reason(gap)}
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
        <HStack wrap style={styles.reason}>
          {reason('unreadable')}
        </HStack>
      )}
    </Card>
  );
}
