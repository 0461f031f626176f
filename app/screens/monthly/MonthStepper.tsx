import range from 'lodash/range';
import { useState } from 'react';

import { IconButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FlexItem, Fill, HStack } from '@/components/Stack';
import { Chip } from '@/components/Chips';
import { BottomSheet } from '@/components/Overlays';
import { shiftMonth } from '@/domain/calendar';
import { monthName, monthTitle } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';
import { chooseMonth } from '@/stores/month';

export function MonthStepper({ month }: { month: string }) {
  const t = useTranslate();
  const [year, setYear] = useState<number>();
  const close = () => setYear(undefined);
  return (
    <HStack>
      <IconButton
        testID="month-previous"
        icon="chevron-back"
        label={t('month.previous')}
        onPress={() => chooseMonth(shiftMonth(month, -1))}
      />
      <Fill>
        <Chip
          grow
          testID="month-title"
          label={monthTitle(month, t)}
          lock={{ limit: 'otherMonths' }}
          onPress={() => setYear(Number(month.slice(0, 4)))}
        />
      </Fill>
      <IconButton
        testID="month-next"
        icon="chevron-forward"
        label={t('month.next')}
        onPress={() => chooseMonth(shiftMonth(month, 1))}
      />
      {year !== undefined && (
        <BottomSheet title={t('month.title')} onClose={close}>
          <HStack>
            <IconButton
              icon="chevron-back"
              label={t('month.previousYear')}
              onPress={() => setYear(year - 1)}
            />
            <Fill>
              <AppText variant="title" centered>
                {year}
              </AppText>
            </Fill>
            <IconButton
              icon="chevron-forward"
              label={t('month.nextYear')}
              onPress={() => setYear(year + 1)}
            />
          </HStack>
          <HStack wrap>
            {range(12)
              .map((offset) => shiftMonth(`${year}-01`, offset))
              .map((option) => (
                <FlexItem key={option} minWidth={96}>
                  <Chip
                    grow
                    label={monthName(option, t)}
                    selected={option === month}
                    onPress={() => {
                      close();
                      chooseMonth(option);
                    }}
                  />
                </FlexItem>
              ))}
          </HStack>
        </BottomSheet>
      )}
    </HStack>
  );
}
