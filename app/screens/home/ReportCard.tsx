import { AppText } from '@/components/AppText';
import { FlexItem, HStack } from '@/components/Stack';
import { useCardStyles } from '@/components/Card';
import { STATUS_TONES, StatusTag } from '@/components/StatusTag';
import { AppPressable } from '@/components/AppPressable';
import { SPACE } from '@/constants/tokens';
import { isBlank, formatNumber, formatShortHours } from '@/domain/formats';
import type { Report } from '@/domain/schemas';
import { sumEntries } from '@/domain/totals';
import { dayTitle, reportTitle } from '@/domain/labels';
import { usePalette } from '@/hooks/usePalette';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';

export function ReportCard({ navigation, report }: TabProps & { report: Report }) {
  const t = useTranslate();
  const tone = STATUS_TONES[report.status];
  const hours = formatShortHours(sumEntries(report.timeEntries).raw, useAppLanguage());
  return (
    <AppPressable
      testID="report-row"
      onPress={() => openInEditor(navigation, report)}
      style={[useCardStyles().card, { gap: SPACE.xs, borderLeftWidth: 5, borderColor: usePalette()[tone] }]}
    >
      <HStack wrap style={{ alignItems: 'flex-start', rowGap: 0 }}>
        <FlexItem minWidth={160}>
          <AppText variant="strong">{reportTitle(report, t)}</AppText>
        </FlexItem>
        <AppText variant="strong">{hours}</AppText>
      </HStack>
      {!isBlank(report.siteAddress) && (
        <AppText variant="detail">{report.siteAddress.trim().replace(/,?\s*\n\s*/g, ', ')}</AppText>
      )}
      <HStack wrap style={{ justifyContent: 'space-between', rowGap: SPACE.xs }}>
        <AppText
          variant="detail"
          tone="secondary"
        >{`${t('report.number', { number: formatNumber(report.number) })} · ${dayTitle(report.date, t)}`}</AppText>
        <StatusTag report={report} />
      </HStack>
    </AppPressable>
  );
}
