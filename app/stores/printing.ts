import { queryOptions, skipToken } from '@tanstack/react-query';

import { isAllowed } from '@/domain/limits';
import type { MonthChoice } from '@/domain/month';
import { customerLanguage } from '@/domain/report';
import { afterSharing, contextOf, earlierVersion } from '@/domain/signing';
import { newId } from '@/platform/ids';
import { makePdf } from '@/platform/pdfFile';
import { loadLogo } from '@/services/logos';
import type { PrintDocument } from '@/services/pdf/document';
import { renderHtml } from '@/services/pdf/renderHtml';
import { reportDocument } from '@/services/pdf/reportDocument';

import { commitReport, loadReport, useDrafts } from './draft';
import { loadMonthDocument } from './month';
import { currentSetup, isPro } from './session';

export type PrintTarget =
  | {
      kind: 'report';
      reportId: string;
      /** For a signed version that Edit has superseded. */
      earlierRevision?: number;
    }
  | { kind: 'month'; choice: MonthChoice };

interface Printable {
  document: PrintDocument;
  onShared?: () => Promise<void>;
}

async function loadPrintable(target: PrintTarget): Promise<Printable> {
  if (target.kind === 'month') return { document: await loadMonthDocument(target.choice) };
  const { reportId, earlierRevision } = target;
  const current = await loadReport(reportId);
  const printed = earlierRevision ? earlierVersion(current, earlierRevision) : current;
  const setup = currentSetup();
  const context = contextOf(printed, setup, isPro());
  return {
    document: reportDocument(
      printed,
      context,
      customerLanguage(printed, setup),
      await loadLogo(context.company.logoUri),
    ),
    onShared: earlierRevision
      ? undefined
      : () => commitReport(reportId, (report) => afterSharing(report, printed, context)),
  };
}

export async function buildPages(target: PrintTarget) {
  const { document, onShared } = await loadPrintable(target);
  const html = renderHtml(document, { watermark: !isAllowed('cleanPdfs', isPro()) });
  return { id: newId(), html, fileName: document.fileName, subject: document.subject, onShared };
}

/** Only the tier and the language can change under an open preview, and nothing is kept once it closes. */
export const pagesQuery = (target: PrintTarget) =>
  queryOptions({
    queryKey: [
      'pages',
      target,
      isPro(),
      target.kind === 'report' && useDrafts.getState()[target.reportId]?.report.language,
    ],
    queryFn: () => buildPages(target),
    gcTime: 0,
  });

export const pdfFileQuery = (pages?: Awaited<ReturnType<typeof buildPages>>) =>
  queryOptions({
    queryKey: ['pdfFile', pages?.id],
    queryFn: pages ? () => makePdf(pages.html, pages.fileName) : skipToken,
    gcTime: 0,
  });
