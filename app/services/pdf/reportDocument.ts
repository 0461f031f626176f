import type { Language } from '@/constants/languages';
import { formatDay, oneLine } from '@/domain/formats';
import { reportReference } from '@/domain/labels';
import { reportNumber } from '@/domain/numbering';
import { isSigned } from '@/domain/report';
import type { Report, ReportContext } from '@/domain/schemas';
import { translator, type Translate } from '@/locales';

import type { Block, PrintDocument, Sheet, SignatureLine } from './document';
import { reportBlocks } from './reportBlocks';
import { pdfName } from './sharedBlocks';

export interface ReportPrintOptions {
  /** An earlier signed version, which a later revision has replaced. */
  superseded?: boolean;
}

function signatureLines(report: Report, t: Translate): SignatureLine[] {
  if (!isSigned(report)) return [{ caption: t('pdf.placeAndDate') }, { caption: t('pdf.nameAndSignature') }];
  const { frozen, signaturePng, signerName } = report;
  return [
    {
      text: t('pdf.signedOn', { day: formatDay(frozen.signedDay), clock: frozen.signedClock }),
      caption: t('field.date'),
    },
    {
      ...(signaturePng ? { png: signaturePng } : { text: t('pdf.imageUnreadable') }),
      name: signerName,
      caption: t('pdf.signature'),
    },
  ];
}

/** One report in its own language and template, whatever document it becomes part of. */
export function reportSheet(
  report: Report,
  context: ReportContext,
  language: Language,
  logoPng?: string,
  { superseded }: ReportPrintOptions = {},
): Sheet {
  const t = translator(language);
  const notice: Block[] = superseded ? [{ kind: 'notice', text: t('pdf.supersededNotice') }] : [];
  const unsigned = isSigned(report) ? undefined : t('status.unsigned');
  return {
    language,
    template: context.template,
    company: context.company,
    logoPng,
    title: t(`reportType.${report.type}`),
    reference: reportReference(report, t),
    referenceInFacts: true,
    stamp: superseded ? t('pdf.superseded') : unsigned,
    blocks: [
      ...notice,
      ...reportBlocks(report, context, language).printed,
      { kind: 'signature', sentence: t('sign.sentence'), lines: signatureLines(report, t) },
    ],
  };
}

export function reportDocument(
  report: Report,
  context: ReportContext,
  language: Language,
  logoPng?: string,
  options: ReportPrintOptions = {},
): PrintDocument {
  const t = translator(language);
  const { revision, date, clientName } = report;
  const name = `${t('report.word')} ${reportNumber(report)}`;
  const superseded = options.superseded ? t('pdf.superseded') : '';
  const remarks = [revision > 1 && t('report.revision', { number: revision }), superseded].filter(Boolean);
  const version = remarks.length > 0 ? `${name} (${remarks.join(', ')})` : name;
  return {
    language,
    template: context.template,
    sheets: [reportSheet(report, context, language, logoPng, options)],
    fileName: pdfName(revision > 1 ? `${name} Rev${revision}` : name, superseded, date, clientName),
    subject: [version, oneLine(clientName)].filter(Boolean).join(' – '),
  };
}
