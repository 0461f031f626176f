import { printDuration, printHours, printRate, printShortHours } from '@/domain/formats';
import type { Totals } from '@/domain/totals';
import { useAppLanguage, useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Fill, Inline, Stacked } from './Arrangement';

export function TotalFigures({ totals, idPrefix = '' }: { totals: Totals; idPrefix?: string }) {
  const t = useWords();
  const language = useAppLanguage();
  return (
    <Stacked>
      <Inline style={{ alignItems: 'flex-start' }}>
        {(['raw', 'weighted'] as const).map((kind) => (
          <Fill key={kind}>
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
          </Fill>
        ))}
      </Inline>
      {totals.byRate.map(({ rate, minutes, raw, weighted }) => (
        <AppText key={rate} centered variant="detail" tone="secondary">
          {`${printRate(rate)} · ${printDuration(minutes)} · ${printHours(raw, language)} → ${printHours(weighted, language)}`}
        </AppText>
      ))}
    </Stacked>
  );
}
