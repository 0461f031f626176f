import { useEffect, useRef, useState } from 'react';

import { ActionButton, IconButton } from '@/components/ActionButton';
import { HStack } from '@/components/Stack';
import { Chip } from '@/components/Chips';
import { PdfPages } from '@/components/PdfPages';
import { ReportLanguage } from '@/components/ReportLanguage';
import { RetryNotice } from '@/components/RetryNotice';
import { ScreenLayout } from '@/components/ScreenLayout';
import { customerLanguage, isSigned } from '@/domain/report';
import { useTranslate } from '@/hooks/useTranslate';
import type { PdfHandle } from '@/platform/contracts';
import { makePdf } from '@/platform/pdfFile';
import { runAction } from '@/stores/runAction';
import { useDraft } from '@/stores/draft';
import { buildPages } from '@/stores/printing';
import { markExported } from '@/stores/reportLifecycle';
import { setupOf, useSession } from '@/stores/session';
import { promptUpgrade, withinLimit } from '@/stores/upgrade';

import type { RouteProps } from '../routes';

interface PrintRun {
  pages: ReturnType<typeof buildPages>;
  file: Promise<PdfHandle>;
}

export function PreviewScreen({ navigation, route }: RouteProps<'Preview'>) {
  const t = useTranslate();
  const month = route.params?.month;
  const pro = useSession((session) => session.pro);
  const setup = useSession(setupOf);
  // Without a signing screen, this is the place to choose the customer's language.
  const openLanguage = useDraft(({ report }) =>
    !month && report && !isSigned(report) ? customerLanguage(report, setup) : undefined,
  );
  const [html, setHtml] = useState<string>();
  const [failed, setFailed] = useState(false);
  const [tries, setTries] = useState(0);
  const latest = useRef<PrintRun>(undefined);

  // The pages show at once, while the file is made behind them.
  useEffect(() => {
    const pages = buildPages(month);
    const own = { pages, file: pages.then((built) => makePdf(built.html, built.fileName)) };
    latest.current = own;
    pages.then(
      (built) => latest.current === own && setHtml(built.html),
      () => {},
    );
    own.file.catch(() => latest.current === own && setFailed(true));
  }, [month, pro, openLanguage, tries]);

  async function handOver(send: (file: PdfHandle, subject: string) => Promise<void>) {
    const shared = await runAction(async () => {
      if (!latest.current) throw new Error('No pages yet');
      const [file, { subject }] = await Promise.all([latest.current.file, latest.current.pages]);
      await send(file, subject);
    }, 'failure.share');
    if (shared && !month) await markExported();
  }

  const footer = failed ? (
    <RetryNotice
      testID="print-failed"
      text={t('preview.failed')}
      onRetry={() => {
        setFailed(false);
        setTries(tries + 1);
      }}
    />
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
      <HStack wrap>
        <ActionButton
          half
          kind="tinted"
          testID="smart-share"
          label={t('preview.smartShare')}
          lock={{ limit: 'smartShare' }}
          onPress={() => withinLimit('smartShare', 1, () => handOver((file, subject) => file.mail(subject)))}
        />
        <ActionButton
          half
          testID="share"
          icon="share-outline"
          label={t('preview.share')}
          onPress={() => handOver((file) => file.share())}
        />
      </HStack>
    </>
  );
  const actions = !month && (
    <>
      {openLanguage && <ReportLanguage language={openLanguage} />}
      <IconButton
        testID="preview-done"
        icon="checkmark"
        label={t('common.done')}
        onPress={navigation.popToTop}
      />
    </>
  );
  return (
    <ScreenLayout title={t('preview.title')} onBack={navigation.goBack} action={actions} footer={footer}>
      {html && <PdfPages html={html} title={t('preview.title')} />}
    </ScreenLayout>
  );
}
