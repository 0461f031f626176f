import { View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { formatDecimalHours, formatDuration, formatRate } from '@/domain/formats';
import { hasSurcharge, type Totals } from '@/domain/totals';
import { makeStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';

/** Above this, four columns no longer fit a phone. */
const MAX_TABLE_SCALE = 1.15;

const useStyles = makeStyles((palette) => ({
  table: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  rate: { width: 50 },
  duration: { minWidth: 46, flexShrink: 0, textAlign: 'right' },
  raw: { flexGrow: 1, flexBasis: 64, textAlign: 'right' },
  weighted: { flexGrow: 1, flexBasis: 82, textAlign: 'right' },
  headings: { paddingBottom: 2, borderBottomWidth: 1, borderColor: palette.hairline },
}));
const COLUMNS = ['rate', 'duration', 'raw', 'weighted'] as const;

/** Hours per rate. It shows only when a rate is not 100%, since it would otherwise repeat the total. */
export function RateTable({ totals }: { totals: Totals }) {
  const t = useTranslate();
  const styles = useStyles();
  const language = useDisplayLanguage();
  const stacked = useTextScale() > MAX_TABLE_SCALE;
  if (!hasSurcharge(totals)) return null;
  const headings = [t('field.rate'), t('field.hoursMinutes'), t('field.raw'), t('field.weighted')];
  const rows = totals.byRate.map(({ rate, minutes, raw, weighted }) => [
    formatRate(rate),
    formatDuration(minutes),
    // With the unit, so that 0.50 is not read as 50 minutes.
    ...[raw, weighted].map((hours) => `${formatDecimalHours(hours, language)} h`),
  ]);
  return (
    <View testID="rate-table" style={styles.table}>
      {stacked
        ? rows.map(([rate, duration, raw, weighted]) => (
            <View key={rate}>
              <AppText variant="tag">{`${rate} · ${duration}`}</AppText>
              <AppText variant="small" tone="secondary">{`${t('field.raw')} ${raw}`}</AppText>
              <AppText variant="small" tone="secondary">{`${t('field.weighted')} ${weighted}`}</AppText>
            </View>
          ))
        : [headings, ...rows].map((cells) => (
            <View key={cells[0]} style={[styles.row, cells === headings && styles.headings]}>
              {COLUMNS.map((name, column) => (
                <AppText
                  key={name}
                  variant="small"
                  tone={cells === headings ? 'secondary' : 'text'}
                  style={styles[name]}
                >
                  {cells[column]}
                </AppText>
              ))}
            </View>
          ))}
    </View>
  );
}
