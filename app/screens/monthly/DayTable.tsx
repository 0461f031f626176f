import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FlexItem, HStack } from '@/components/Stack';
import { useCardStyles } from '@/components/Card';
import { StatusTag } from '@/components/StatusTag';
import { AppPressable } from '@/components/AppPressable';
import { SPACE } from '@/constants/tokens';
import { formatDuration, formatNumber, formatRate } from '@/domain/formats';
import { entriesOf } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { sumEntries } from '@/domain/totals';
import type { Rate } from '@/domain/enums';
import { reportTitle } from '@/domain/labels';
import { useTextScale } from '@/hooks/useTextScale';
import { useTranslate } from '@/hooks/useTranslate';

const RATE_COLUMN_WIDTH = 52;

/** The figures keep their columns, under the name where both do not fit on one line. */
function TableRow({ figures, children }: { figures: ReactNode[]; children: ReactNode }) {
  const width = RATE_COLUMN_WIDTH * useTextScale() * figures.length;
  return (
    <HStack wrap style={{ justifyContent: 'flex-end', rowGap: 0 }}>
      <FlexItem minWidth={130}>{children}</FlexItem>
      <View style={{ flexDirection: 'row', width, maxWidth: '100%' }}>
        {figures.map((figure, index) => (
          <View key={index} style={{ flex: 1, alignItems: 'flex-end' }}>
            {figure}
          </View>
        ))}
      </View>
    </HStack>
  );
}

function hoursByRate(reports: Report[], rates: Rate[], variant: 'label' | 'detail') {
  const { byRate } = sumEntries(entriesOf(reports));
  return rates.map((rate) => {
    const minutes = byRate.find((hours) => hours.rate === rate)?.minutes;
    const text = minutes ? formatDuration(minutes) : '–';
    return (
      <AppText key={rate} variant={variant} tone={minutes ? 'text' : 'secondary'}>
        {text}
      </AppText>
    );
  });
}

interface DayTableProps {
  title: string;
  reports: Report[];
  /** The month's rates, so that all days have the same columns. */
  rates: Rate[];
  onOpen: (report: Report) => unknown;
}

export function DayTable({ title, reports, rates, onOpen }: DayTableProps) {
  const t = useTranslate();
  const { card, divided } = useCardStyles();
  const row = [divided, { paddingTop: SPACE.sm }];
  const heads = rates.map((rate) => (
    <AppText key={rate} variant="tag" tone="secondary">
      {formatRate(rate)}
    </AppText>
  ));
  return (
    <View testID="month-day" style={[card, { gap: SPACE.sm }]}>
      <TableRow figures={heads}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      </TableRow>
      {reports.map((report) => (
        <AppPressable key={report.id} testID="month-row" style={row} onPress={() => onOpen(report)}>
          <TableRow figures={hoursByRate([report], rates, 'detail')}>
            <AppText variant="detail">{reportTitle(report, t)}</AppText>
            <HStack wrap style={{ rowGap: 0 }}>
              <AppText variant="small" tone="secondary">
                {t('report.number', { number: formatNumber(report.number) })}
              </AppText>
              <StatusTag report={report} />
            </HStack>
          </TableRow>
        </AppPressable>
      ))}
      {reports.length > 1 && (
        <View testID="day-total" style={row}>
          <TableRow figures={hoursByRate(reports, rates, 'label')}>
            <AppText variant="label">{t('field.total')}</AppText>
          </TableRow>
        </View>
      )}
    </View>
  );
}
