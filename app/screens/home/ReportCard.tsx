import { AppText } from '@/components/AppText';
import { Fill, Inline } from '@/components/Arrangement';
import { useCardLook } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { SPACE } from '@/constants/tokens';
import { printNumber, printShortHours } from '@/domain/formats';
import type { Report } from '@/domain/schemas';
import { sumEntries } from '@/domain/totals';
import { dayTitle, statusTitle } from '@/domain/wording';
import { usePalette } from '@/hooks/usePalette';
import { useAppLanguage, useWords } from '@/hooks/useWords';
import { openReport } from '@/stores/reportLifecycle';

import type { TabProps } from '../routes';

export const STATUS_TONES = { draft: 'warning', signed: 'success', exported: 'primary' } as const;

export function ReportCard({
  navigation,
  report,
  testID,
  detail,
}: TabProps & { report: Report; testID: string; detail?: string }) {
  const t = useWords();
  const tone = STATUS_TONES[report.status];
  const hours = printShortHours(sumEntries(report.timeEntries).raw, useAppLanguage());
  const open = async () => (await openReport(report.id)) && navigation.navigate('Editor');
  return (
    <Tappable
      testID={testID}
      onPress={open}
      style={[useCardLook().card, { gap: SPACE.xs, borderLeftWidth: 5, borderColor: usePalette()[tone] }]}
    >
      <Inline>
        <Fill>
          <AppText variant="strong">{report.clientName.trim() || t(`reportType.${report.type}`)}</AppText>
        </Fill>
        <AppText variant="strong">{hours}</AppText>
      </Inline>
      <Inline wrap style={{ justifyContent: 'space-between', rowGap: SPACE.xs }}>
        <AppText
          variant="detail"
          tone="secondary"
        >{`${t('report.number', { number: printNumber(report.number) })} · ${dayTitle(report.date, t)}`}</AppText>
        <AppText variant="tag" tone={tone}>
          {statusTitle(report, t)}
        </AppText>
      </Inline>
      {!!detail && (
        <AppText variant="detail" tone="secondary">
          {detail}
        </AppText>
      )}
    </Tappable>
  );
}
