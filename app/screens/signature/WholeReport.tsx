import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BlockCards } from '@/components/BlockCards';
import { Card } from '@/components/Card';
import { PaperImage } from '@/components/PaperImage';
import { FullScreenModal, ScrollBody } from '@/components/ScreenLayout';
import { isBlank } from '@/domain/formats';
import { reportReference } from '@/domain/labels';
import type { Report, ReportContext } from '@/domain/schemas';
import { useLogo } from '@/hooks/useLogo';
import { useTranslate } from '@/hooks/useTranslate';
import type { Block } from '@/services/pdf/document';

function Letterhead({ company, template }: ReportContext) {
  const t = useTranslate();
  const logo = useLogo(company.logoUri);
  const sender = [company.address.trim(), company.uid && `${t('field.uid')} ${company.uid}`].filter(Boolean);
  return (
    <Card>
      {!!logo && <PaperImage label={t('company.logo')} png={logo} />}
      <AppText variant="strong">{company.name}</AppText>
      {sender.length > 0 && (
        <AppText variant="detail" tone="secondary">
          {sender.join('\n')}
        </AppText>
      )}
      {!isBlank(template.headerText) && <AppText variant="detail">{template.headerText.trim()}</AppText>}
    </Card>
  );
}

interface WholeReportProps {
  report: Report;
  context: ReportContext;
  blocks: Block[];
  onClose: () => void;
}

/** Everything that the PDF will print, in type that can be read on a phone. The footer may hold terms. */
export function WholeReport({ report, context, blocks, onClose }: WholeReportProps) {
  const t = useTranslate();
  const { footerText } = context.template;
  return (
    <FullScreenModal
      testID="whole-report"
      title={t(`reportType.${report.type}`)}
      subtitle={
        <AppText variant="small" tone="secondary">
          {reportReference(report, t)}
        </AppText>
      }
      footer={<ActionButton testID="sheet-done" label={t('sign.backToPad')} onPress={onClose} />}
      onClose={onClose}
    >
      <ScrollBody>
        <Letterhead {...context} />
        <BlockCards blocks={blocks} />
        {!isBlank(footerText) && (
          <Card>
            <AppText variant="detail">{footerText.trim()}</AppText>
          </Card>
        )}
      </ScrollBody>
    </FullScreenModal>
  );
}
