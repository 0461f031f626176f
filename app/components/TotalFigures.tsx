import { printDuration, printHours, printRate, printShortHours } from '@/domain/formats';
import type { Totals } from '@/domain/totals';
import { useAppLanguage, useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Column, Inline, Stacked } from './Arrangement';

export function TotalFigures({ totals, idPrefix = '' }: { totals: Totals; idPrefix?: string }) {
  const t = useWords();
  const language = useAppLanguage();
  return (
    <Stacked>
      <Inline wrap style={{ alignItems: 'flex-start' }}>
        {(['raw', 'weighted'] as const).map((kind) => (
          <Column key={kind} least={110}>
            <AppText
              centered
              variant="figure"
              tone={kind === 'raw' ? 'text' : 'primary'}
              testID={`${idPrefix}total-${kind}`}
            >
              {printShortHours(totals[kind], language)}
            </AppText>
            <AppText centered variant="small" tone="secondary">
              {t(`field.${kind}`)}
            </AppText>
          </Column>
        ))}
      </Inline>
      {totals.byRate.map(({ rate, minutes, raw, weighted }) => (
        <AppText key={rate} centered variant="detail" tone="secondary">
          {`${printDuration(minutes)} (${printHours(raw, language)}) × ${printRate(rate)} = ${printHours(weighted, language)}`}
        </AppText>
      ))}
    </Stacked>
  );
}
