import { isAllowed } from '@/domain/limits';
import type { MonthChoice } from '@/domain/month';
import { customerLanguage } from '@/domain/report';
import { contextOf } from '@/domain/signing';
import { loadLogo } from '@/services/logos';
import type { PrintDocument } from '@/services/pdf/document';
import { monthDocument } from '@/services/pdf/monthDocument';
import { renderHtml } from '@/services/pdf/renderHtml';
import { reportDocument } from '@/services/pdf/reportDocument';

import { currentReport } from './draft';
import { loadMonth } from './month';
import { currentSetup, isPro } from './session';

async function openReportDocument(): Promise<PrintDocument> {
  const report = currentReport();
  const setup = currentSetup();
  const context = contextOf(report, setup, isPro());
  return reportDocument(
    report,
    context,
    customerLanguage(report, setup),
    await loadLogo(context.company.logoUri),
  );
}

async function chosenMonthDocument(choice: MonthChoice): Promise<PrintDocument> {
  const setup = currentSetup();
  const logos = await Promise.all(
    setup.companies.map(async ({ id, logoUri }) => [id, await loadLogo(logoUri)] as const),
  );
  return monthDocument(await loadMonth(choice), setup, new Map(logos));
}

/** The pages of a month or, without one, of the open report. */
export async function buildPages(month?: MonthChoice) {
  const printed = await (month ? chosenMonthDocument(month) : openReportDocument());
  const html = renderHtml(printed, { watermark: !isAllowed('cleanPdfs', isPro()) });
  return { html, fileName: printed.fileName, subject: printed.subject };
}
