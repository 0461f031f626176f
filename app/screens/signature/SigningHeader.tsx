import { StyleSheet, type ViewProps } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ReportLanguage } from '@/components/ReportLanguage';
import { Fill, HStack, VStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { oneLine } from '@/domain/formats';
import { reportReference } from '@/domain/labels';
import type { Company, Report } from '@/domain/schemas';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';

import { shorten } from './briefs';
import { useLargeText } from './useLargeText';

/** A longer company's name is set smaller. */
const SHORT_NAME_LENGTH = 17;
const MAX_NAME_LENGTH = 48;

const styles = StyleSheet.create({ header: { gap: 0 }, row: { gap: SPACE.gutter } });

interface SigningHeaderProps {
  report: Report;
  company: Company;
  disabled: boolean;
  onBack: () => void;
  onLayout: ViewProps['onLayout'];
}

/** Names the company. Unlike other headers it scrolls, so that a long name in large text leaves the pad its room. */
export function SigningHeader({ report, company, disabled, onBack, onLayout }: SigningHeaderProps) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  // Large words do not fit between the two buttons.
  const stacked = useLargeText();
  const name = oneLine(company.name);
  const titles = (
    <>
      <AppText role="heading" variant={name.length > SHORT_NAME_LENGTH ? 'label' : 'heading'}>
        {shorten(name, MAX_NAME_LENGTH)}
      </AppText>
      <AppText variant="small" tone="secondary">
        {`${t(`reportType.${report.type}`)} ${reportReference(report, t)}`}
      </AppText>
    </>
  );
  return (
    <VStack style={styles.header} onLayout={onLayout}>
      <HStack style={styles.row}>
        <IconButton
          testID="back"
          icon="chevron-back"
          label={t('common.back')}
          disabled={disabled}
          onPress={onBack}
        />
        <Fill>{!stacked && titles}</Fill>
        <ReportLanguage reportId={report.id} language={language} disabled={disabled} />
      </HStack>
      {stacked && titles}
    </VStack>
  );
}
