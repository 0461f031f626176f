import type { Language } from '@/constants/languages';
import { isComplete } from '@/domain/clients';
import { leftOutNotice } from '@/domain/clientSums';
import { monthTitle } from '@/domain/labels';
import { isUnfinishedMaterial } from '@/domain/material';
import { customerLanguage } from '@/domain/report';
import type { Company, Report, Setup } from '@/domain/schemas';
import { translator } from '@/locales';

import { clientSummaryBlocks, type ClientReports } from './clientSummary';
import type { PrintDocument, Sheet } from './document';
import { reportSheet } from './reportDocument';
import { pdfName } from './sharedBlocks';

interface ClientSource extends ClientReports {
  name: string;
  month: string;
  company: Company;
  /** By `logoUri`. */
  logos: Map<string | undefined, string | undefined>;
}

/** A draft that could not be printed on its own says so, and has no line to sign on. */
function enclosedSheet(report: Report, { contextFor, logos }: ClientSource, language: Language): Sheet {
  const context = contextFor(report);
  const logoPng = logos.get(context.company.logoUri);
  if (isComplete(report, context)) return reportSheet(report, context, language, logoPng);
  const t = translator(language);
  const materials = report.materials.filter((line) => !isUnfinishedMaterial(line));
  const sheet = reportSheet({ ...report, materials }, context, language, logoPng);
  const blocks = sheet.blocks.filter(({ kind }) => kind !== 'signature');
  const text = leftOutNotice([report], { hidden: 0, unreadable: 0 }, t);
  return {
    ...sheet,
    stamp: t('month.incompleteShort'),
    blocks: text ? [...blocks, { kind: 'notice', text }] : blocks,
  };
}

/** A summary in the language of the client's latest report, then each report as it prints on its own. */
export function clientDocument(source: ClientSource, setup: Setup): PrintDocument {
  const { name, month, company, reports, logos } = source;
  const latest = reports.at(-1);
  const language = latest ? customerLanguage(latest, setup) : setup.settings.language;
  const t = translator(language);
  const notice = leftOutNotice(reports, source.missing, t);
  const summary: Sheet = {
    company,
    logoPng: logos.get(company.logoUri),
    title: t('clients.summary'),
    subtitle: name,
    reference: monthTitle(month, t),
    stamp: notice && t('month.incompleteShort'),
    blocks: clientSummaryBlocks(source, language, notice),
  };
  return {
    language,
    template: setup.template,
    sheets: [
      summary,
      ...reports.map((report) => enclosedSheet(report, source, customerLanguage(report, setup))),
    ],
    fileName: pdfName(t('home.reports'), month, name, setup.companies.length > 1 ? company.name : ''),
    subject: `${t('home.reports')} ${monthTitle(month, t)} – ${name}`,
  };
}
