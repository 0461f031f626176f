import { AppText } from '@/components/AppText';
import { Column, Inline } from '@/components/Arrangement';
import { useCardLook } from '@/components/Card';
import { STATUS_TONES, StatusTag } from '@/components/StatusTag';
import { Tappable } from '@/components/Tappable';
import { SPACE } from '@/constants/tokens';
import { isBlank, printNumber, printShortHours } from '@/domain/formats';
import type { Report } from '@/domain/schemas';
import { sumEntries } from '@/domain/totals';
import { dayTitle, reportTitle } from '@/domain/wording';
import { usePalette } from '@/hooks/usePalette';
import { useAppLanguage, useWords } from '@/hooks/useWords';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';

export function ReportCard({ navigation, report }: TabProps & { report: Report }) {
  const t = useWords();
  const tone = STATUS_TONES[report.status];
  const hours = printShortHours(sumEntries(report.timeEntries).raw, useAppLanguage());
  return (
    <Tappable
      testID="report-row"
      onPress={() => openInEditor(navigation, report)}
      style={[useCardLook().card, { gap: SPACE.xs, borderLeftWidth: 5, borderColor: usePalette()[tone] }]}
    >
      <Inline wrap style={{ alignItems: 'flex-start', rowGap: 0 }}>
        <Column least={160}>
          <AppText variant="strong">{reportTitle(report, t)}</AppText>
        </Column>
        <AppText variant="strong">{hours}</AppText>
      </Inline>
      {!isBlank(report.siteAddress) && (
        <AppText variant="detail">{report.siteAddress.trim().replace(/,?\s*\n\s*/g, ', ')}</AppText>
      )}
      <Inline wrap style={{ justifyContent: 'space-between', rowGap: SPACE.xs }}>
        <AppText
          variant="detail"
          tone="secondary"
        >{`${t('report.number', { number: printNumber(report.number) })} · ${dayTitle(report.date, t)}`}</AppText>
        <StatusTag report={report} />
      </Inline>
    </Tappable>
  );
}
