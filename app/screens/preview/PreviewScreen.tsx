import { useQuery } from '@tanstack/react-query';

import { ActionButton, ButtonRow, IconButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chips';
import { PdfPages } from '@/components/PdfPages';
import { QueryState } from '@/components/QueryState';
import { ReportLanguage } from '@/components/ReportLanguage';
import { RetryNotice } from '@/components/RetryNotice';
import { ScreenLayout } from '@/components/ScreenLayout';
import { customerLanguage, isSigned } from '@/domain/report';
import { useTranslate } from '@/hooks/useTranslate';
import { useDrafts } from '@/stores/draft';
import { pagesQuery, pdfFileQuery } from '@/stores/printing';
import { setupOf, useSession } from '@/stores/session';
import { sharePdf, smartShare } from '@/stores/sharing';
import { promptUpgrade } from '@/stores/upgrade';

import type { RouteProps } from '../routes';

export function PreviewScreen({ navigation, route }: RouteProps<'Preview'>) {
  const t = useTranslate();
  const target = route.params;
  const reportId = target.kind === 'report' && !target.earlierRevision ? target.reportId : undefined;
  const pro = useSession((session) => session.pro);
  const setup = useSession(setupOf);
  // Without a signing screen, this is the place to choose the customer's language.
  const openLanguage = useDrafts((drafts) => {
    const report = drafts[reportId ?? '']?.report;
    return report && !isSigned(report) ? customerLanguage(report, setup) : undefined;
  });
  // The pages show at once, while the file is made behind them.
  const pages = useQuery(pagesQuery(target));
  const file = useQuery(pdfFileQuery(pages.data));

  const footer = file.isError ? (
    <RetryNotice testID="print-failed" text={t('preview.failed')} onRetry={() => file.refetch()} />
  ) : (
    <>
      {!pro && (
        <Chip
          grow
          testID="remove-watermark"
          label={t('preview.removeWatermark')}
          lock={{ limit: 'cleanPdfs' }}
          onPress={() => promptUpgrade('cleanPdfs')}
        />
      )}
      <ButtonRow>
        <ActionButton
          half
          kind="tinted"
          testID="smart-share"
          label={t('preview.smartShare')}
          lock={{ limit: 'smartShare' }}
          onPress={() => smartShare(target)}
        />
        <ActionButton
          half
          testID="share"
          icon="share-outline"
          label={t('preview.share')}
          onPress={() => sharePdf(target)}
        />
      </ButtonRow>
    </>
  );
  const actions = reportId && (
    <>
      {openLanguage && <ReportLanguage reportId={reportId} language={openLanguage} />}
      <IconButton
        testID="preview-done"
        icon="checkmark"
        label={t('common.done')}
        onPress={navigation.popToTop}
      />
    </>
  );
  const subtitle = target.kind === 'report' && !reportId && (
    <AppText testID="preview-superseded" variant="tag" tone="warning">
      {t('preview.earlierVersion')}
    </AppText>
  );
  return (
    <ScreenLayout
      title={t('preview.title')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      action={actions}
      footer={footer}
    >
      <QueryState query={pages} />
      {pages.data && <PdfPages html={pages.data.html} title={t('preview.title')} />}
    </ScreenLayout>
  );
}
