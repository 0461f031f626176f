import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/tokens';
import { formatShortHours } from '@/domain/formats';
import type { Totals } from '@/domain/totals';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { CardSection } from './Card';
import { RateTable } from './RateTable';
import { VStack } from './Stack';

const KINDS = ['raw', 'weighted'] as const;
const TONES = { raw: 'text', weighted: 'primary' } as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
  onBaseline: { paddingBottom: 1 },
  figure: { flexGrow: 1, flexShrink: 1 },
  phrase: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.xs,
  },
});

interface Figure {
  value: string;
  label: string;
  tone?: Tone;
  testID?: string;
}

/** Large figures over small labels. */
function FigureRow({ figures }: { figures: (Figure | false | undefined)[] }) {
  const shown = figures.filter((figure) => !!figure);
  return (
    <View style={styles.row}>
      {shown.map(({ value, label, tone, testID }) => (
        <View key={label} style={styles.figure}>
          <AppText centered variant={shown.length > 2 ? 'total' : 'figure'} tone={tone} testID={testID}>
            {value}
          </AppText>
          <AppText centered variant="small" tone="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Raw and weighted hours as large figures, with any `more` beside them and the hours per rate below. */
export function TotalFigures({
  totals,
  idPrefix = '',
  more = [],
  hideRates,
}: {
  totals: Totals;
  idPrefix?: string;
  more?: Figure[];
  hideRates?: boolean;
}) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const hours = KINDS.map((kind) => ({
    value: formatShortHours(totals[kind], language),
    label: more.length > 0 ? upperFirst(t(`field.${kind}Short`)) : t(`field.${kind}`),
    tone: TONES[kind],
    testID: `${idPrefix}total-${kind}`,
  }));
  return (
    <VStack>
      <FigureRow figures={[...hours, ...more]} />
      {!hideRates && <RateTable totals={totals} />}
    </VStack>
  );
}

/** The live total that ends a `flush` card. */
export function TotalLine({ totals }: { totals: Totals }) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  return (
    <CardSection>
      <View style={styles.row}>
        {KINDS.map((kind) => (
          <View key={kind} style={styles.phrase}>
            <AppText variant="strong" tone={TONES[kind]} testID={`total-${kind}`}>
              {formatShortHours(totals[kind], language)}
            </AppText>
            <AppText variant="small" tone="secondary" style={styles.onBaseline}>
              {t(`field.${kind}Short`)}
            </AppText>
          </View>
        ))}
      </View>
      <RateTable totals={totals} />
    </CardSection>
  );
}
