import type { PdfHandle } from '@/platform/contracts';

import { pagesQuery, pdfFileQuery, type PrintTarget } from './printing';
import { queryClient } from './queryClient';
import { runAction } from './runAction';
import { withinLimit } from './upgrade';

async function send(
  target: PrintTarget,
  via: (file: PdfHandle, subject: string) => Promise<void>,
): Promise<void> {
  const pages = await queryClient.fetchQuery(pagesQuery(target));
  const shared = await runAction(
    async () => via(await queryClient.fetchQuery(pdfFileQuery(pages)), pages.subject),
    'failure.share',
  );
  if (shared) await pages.onShared?.();
}

export const sharePdf = (target: PrintTarget) => send(target, (file) => file.share());

export const smartShare = (target: PrintTarget) =>
  withinLimit('smartShare', 1, () => send(target, (file, subject) => file.mail(subject)));
