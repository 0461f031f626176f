import { pagesQuery, pdfFileQuery, type PrintTarget } from './printing';
import { queryClient } from './queryClient';
import { runAction } from './runAction';
import { withinLimit } from './upgrade';

/** Hands over what the preview showed at the tap, also if the user has moved on by the time it is printed. */
async function send(target: PrintTarget, via: 'share' | 'mail'): Promise<void> {
  const pages = await queryClient.fetchQuery(pagesQuery(target));
  const { subject, recipients, isDeleted, onShared } = pages;
  let handedOver = false;
  await runAction(async () => {
    const file = await queryClient.fetchQuery(pdfFileQuery(pages));
    handedOver = !(await isDeleted?.()) && (await file[via]({ subject, recipients }));
  }, 'failure.share');
  if (handedOver && !(await isDeleted?.())) await onShared?.();
}

export const sharePdf = (target: PrintTarget) => send(target, 'share');

export const smartShare = (target: PrintTarget) => withinLimit('smartShare', 1, () => send(target, 'mail'));
