import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chips';
import { Icon, IconCircle } from '@/components/Icon';
import { BottomSheet } from '@/components/Overlays';
import { ProBadge, type Lock } from '@/components/ProBadge';
import { FlexItem, Fill, HStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { shiftMonth } from '@/domain/calendar';
import { monthName, monthTitle } from '@/domain/labels';
import { otherMonthCount } from '@/domain/limits';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { chooseMonth } from '@/stores/month';
import { useSession } from '@/stores/session';

const BADGE_OVERLAP = 12;

const useStyles = makeStyles(() => ({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  option: { paddingHorizontal: 2, gap: SPACE.xs },
  step: { alignItems: 'center' },
  badge: { marginTop: -BADGE_OVERLAP, minHeight: BADGE_OVERLAP },
}));

function useMonthLock(): (month: string) => Lock {
  const today = useSession((session) => session.today);
  return (month) => ({ limit: 'otherMonths', count: otherMonthCount(month, today) });
}

function StepButton({ direction, month }: { direction: 'previous' | 'next'; month: string }) {
  const t = useTranslate();
  const styles = useStyles();
  const lockOf = useMonthLock();
  return (
    <AppPressable
      testID={`month-${direction}`}
      aria-label={t(`month.${direction}`)}
      style={styles.step}
      onPress={() => chooseMonth(month)}
    >
      <IconCircle name={direction === 'next' ? 'chevron-forward' : 'chevron-back'} />
      <View style={styles.badge}>
        <ProBadge {...lockOf(month)} />
      </View>
    </AppPressable>
  );
}

function MonthPicker({ month, onClose }: { month: string; onClose: () => void }) {
  const t = useTranslate();
  const lockOf = useMonthLock();
  const styles = useStyles();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  return (
    <BottomSheet cancellable title={t('month.title')} onClose={onClose}>
      <HStack>
        <IconButton icon="chevron-back" label={t('month.previousYear')} onPress={() => setYear(year - 1)} />
        <Fill>
          <AppText variant="title" centered>
            {year}
          </AppText>
        </Fill>
        <IconButton icon="chevron-forward" label={t('month.nextYear')} onPress={() => setYear(year + 1)} />
      </HStack>
      <HStack wrap>
        {range(12)
          .map((offset) => shiftMonth(`${year}-01`, offset))
          .map((option) => (
            <FlexItem key={option} minWidth={140}>
              <Chip
                grow
                testID="month-option"
                label={upperFirst(monthName(option, t))}
                selected={option === month}
                lock={lockOf(option)}
                style={styles.option}
                onPress={() => {
                  onClose();
                  chooseMonth(option);
                }}
              />
            </FlexItem>
          ))}
      </HStack>
    </BottomSheet>
  );
}

export function MonthStepper({ month }: { month: string }) {
  const t = useTranslate();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  return (
    <HStack>
      <StepButton direction="previous" month={shiftMonth(month, -1)} />
      <AppPressable testID="month-title" style={styles.title} onPress={() => setPicking(true)}>
        <AppText variant="heading" centered>
          {monthTitle(month, t)}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </AppPressable>
      <StepButton direction="next" month={shiftMonth(month, 1)} />
      {picking && <MonthPicker month={month} onClose={() => setPicking(false)} />}
    </HStack>
  );
}
