import range from 'lodash/range';
import { useState } from 'react';

import { RoundButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Column, Fill, Inline } from '@/components/Arrangement';
import { Chip } from '@/components/Chips';
import { BottomSheet } from '@/components/Overlays';
import { shiftMonth } from '@/domain/calendar';
import { monthName, monthTitle } from '@/domain/wording';
import { useWords } from '@/hooks/useWords';
import { chooseMonth } from '@/stores/month';

export function MonthStepper({ month }: { month: string }) {
  const t = useWords();
  const [year, setYear] = useState<number>();
  const close = () => setYear(undefined);
  return (
    <Inline>
      <RoundButton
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
      <RoundButton
        testID="month-next"
        icon="chevron-forward"
        label={t('month.next')}
        onPress={() => chooseMonth(shiftMonth(month, 1))}
      />
      {year !== undefined && (
        <BottomSheet title={t('month.title')} onClose={close}>
          <Inline>
            <RoundButton
              icon="chevron-back"
              label={t('month.previousYear')}
              onPress={() => setYear(year - 1)}
            />
            <Fill>
              <AppText variant="title" centered>
                {year}
              </AppText>
            </Fill>
            <RoundButton
              icon="chevron-forward"
              label={t('month.nextYear')}
              onPress={() => setYear(year + 1)}
            />
          </Inline>
          <Inline wrap>
            {range(12)
              .map((offset) => shiftMonth(`${year}-01`, offset))
              .map((option) => (
                <Column key={option} least={96}>
                  <Chip
                    grow
                    label={monthName(option, t)}
                    selected={option === month}
                    onPress={() => {
                      close();
                      chooseMonth(option);
                    }}
                  />
                </Column>
              ))}
          </Inline>
        </BottomSheet>
      )}
    </Inline>
  );
}
