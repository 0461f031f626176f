import { useEffect, useRef, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Inline } from '@/components/Arrangement';
import { Chip } from '@/components/Chips';
import { PdfPages } from '@/components/PdfPages';
import { RetryNotice } from '@/components/SaveFailure';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useWords } from '@/hooks/useWords';
import type { PdfHandle } from '@/platform/contracts';
import { makePdf } from '@/platform/pdfFile';
import { attempt } from '@/stores/attempt';
import { buildPages } from '@/stores/printing';
import { markExported } from '@/stores/reportLifecycle';
import { useSession } from '@/stores/session';
import { promptUpgrade, withinLimit } from '@/stores/upgrade';

import type { RouteProps } from '../routes';

interface PrintRun {
  pages: ReturnType<typeof buildPages>;
  file: Promise<PdfHandle>;
}

export function PreviewScreen({ navigation, route }: RouteProps<'Preview'>) {
  const t = useWords();
  const month = route.params?.month;
  const pro = useSession((session) => session.pro);
  const [html, setHtml] = useState<string>();
  const [failed, setFailed] = useState(false);
  const [tries, setTries] = useState(0);
  const job = useRef<PrintRun>(undefined);

  // The pages show at once, while the file is made behind them.
  useEffect(() => {
    const pages = buildPages(month);
    const own = { pages, file: pages.then((built) => makePdf(built.html, built.fileName)) };
    job.current = own;
    pages.then(
      (built) => job.current === own && setHtml(built.html),
      () => {},
    );
    own.file.catch(() => job.current === own && setFailed(true));
  }, [month, pro, tries]);

  async function handOver(send: (file: PdfHandle, subject: string) => Promise<void>) {
    const shared = await attempt(async () => {
      if (!job.current) throw new Error('No pages yet');
      const [file, { subject }] = await Promise.all([job.current.file, job.current.pages]);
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
      <Inline>
        <ActionButton
          grow
          kind="tinted"
          testID="smart-share"
          label={t('preview.smartShare')}
          lock={{ limit: 'smartShare' }}
          onPress={() => withinLimit('smartShare', 1, () => handOver((file, subject) => file.mail(subject)))}
        />
        <ActionButton
          grow
          testID="share"
          icon="share-outline"
          label={t('preview.share')}
          onPress={() => handOver((file) => file.share())}
        />
      </Inline>
    </>
  );
  return (
    <ScreenFrame title={t('preview.title')} onBack={navigation.goBack} footer={footer}>
      {html && <PdfPages html={html} title={t('preview.title')} />}
    </ScreenFrame>
  );
}
