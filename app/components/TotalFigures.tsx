import { formatDuration, formatDecimalHours, formatRate, formatShortHours } from '@/domain/formats';
import type { Totals } from '@/domain/totals';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { FlexItem, HStack, VStack } from './Stack';

export function TotalFigures({ totals, idPrefix = '' }: { totals: Totals; idPrefix?: string }) {
  const t = useTranslate();
  const language = useAppLanguage();
  return (
    <VStack>
      <HStack wrap style={{ alignItems: 'flex-start' }}>
        {(['raw', 'weighted'] as const).map((kind) => (
          <FlexItem key={kind} minWidth={110}>
            <AppText
              centered
              variant="figure"
              tone={kind === 'raw' ? 'text' : 'primary'}
              testID={`${idPrefix}total-${kind}`}
            >
              {formatShortHours(totals[kind], language)}
            </AppText>
            <AppText centered variant="small" tone="secondary">
              {t(`field.${kind}`)}
            </AppText>
          </FlexItem>
        ))}
      </HStack>
      {totals.byRate.map(({ rate, minutes, raw, weighted }) => (
        <AppText key={rate} centered variant="detail" tone="secondary">
          {`${formatDuration(minutes)} (${formatDecimalHours(raw, language)}) × ${formatRate(rate)} = ${formatDecimalHours(weighted, language)}`}
        </AppText>
      ))}
    </VStack>
  );
}
