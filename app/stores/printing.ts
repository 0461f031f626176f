import { queryOptions, skipToken } from '@tanstack/react-query';

import { isAllowed } from '@/domain/limits';
import { mailAddresses } from '@/domain/mail';
import type { MonthChoice } from '@/domain/month';
import { customerLanguage } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import { afterSharing, contextOf, earlierVersion } from '@/domain/signing';
import { newId } from '@/platform/ids';
import { makePdf } from '@/platform/pdfFile';
import { loadLogo } from '@/services/logos';
import type { PrintDocument } from '@/services/pdf/document';
import { renderHtml } from '@/services/pdf/renderHtml';
import { reportDocument } from '@/services/pdf/reportDocument';

import { loadClientPrintable, type ClientTarget } from './clientPrinting';
import { commitReport, loadReport, useDrafts } from './draft';
import { loadMonthDocument } from './month';
import { currentSetup, isPro } from './session';

interface ReportTarget {
  kind: 'report';
  reportId: string;
  /** For a signed version that Edit has superseded. */
  earlierRevision?: number;
}

export type PrintTarget = ReportTarget | ClientTarget | { kind: 'month'; choice: MonthChoice };

export interface Printable {
  document: PrintDocument;
  /** To whom Smart Share addresses the mail, as typed. */
  recipient?: string;
  /** Printing takes a while, and the user may delete its subject meanwhile. */
  isDeleted?: () => Promise<boolean>;
  onShared?: () => Promise<void>;
}

async function isReportDeleted(id: string): Promise<boolean> {
  try {
    await loadReport(id);
    return !!useDrafts.getState()[id]?.removed;
  } catch (error) {
    if (error instanceof RuleError && error.reason === 'notFound') return true;
    throw error;
  }
}

async function loadReportPrintable({ reportId, earlierRevision }: ReportTarget): Promise<Printable> {
  const current = await loadReport(reportId);
  const superseded = earlierRevision !== undefined;
  const printed = superseded ? earlierVersion(current, earlierRevision) : current;
  const setup = currentSetup();
  const context = contextOf(printed, setup, isPro());
  const logo = await loadLogo(context.company.logoUri);
  return {
    document: reportDocument(printed, context, customerLanguage(printed, setup), logo, { superseded }),
    recipient: current.clientEmail,
    isDeleted: () => isReportDeleted(reportId),
    onShared: superseded
      ? undefined
      : () => commitReport(reportId, (report) => afterSharing(report, printed, context)),
  };
}

async function loadPrintable(target: PrintTarget): Promise<Printable> {
  if (target.kind === 'month') return { document: await loadMonthDocument(target.choice) };
  return target.kind === 'client' ? loadClientPrintable(target) : loadReportPrintable(target);
}

export async function buildPages(target: PrintTarget) {
  const { document, recipient = '', ...sharing } = await loadPrintable(target);
  return {
    ...sharing,
    id: newId(),
    html: renderHtml(document, { watermark: !isAllowed('cleanPdfs', isPro()) }),
    fileName: document.fileName,
    subject: document.subject,
    recipients: mailAddresses(recipient),
  };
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
