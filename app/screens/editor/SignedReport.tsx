import { AppText } from '@/components/AppText';
import { BlockCards } from '@/components/BlockCards';
import { Card } from '@/components/Card';
import { PaperImage } from '@/components/PaperImage';
import { TotalFigures } from '@/components/TotalFigures';
import { signedByTitle } from '@/domain/labels';
import { isSigned } from '@/domain/report';
import { sumEntries } from '@/domain/totals';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { reportBlocks } from '@/services/pdf/reportBlocks';

import { CompanyLine } from './CompanyLine';
import { useDraftSelector } from './editorState';

/** What was signed, and set apart below it what the field layout kept off the PDF. */
export function SignedReport() {
  const t = useTranslate();
  const language = useAppLanguage();
  const report = useDraftSelector((draft) => draft.report);
  if (!isSigned(report)) return null;
  const { frozen, signaturePng } = report;
  const { printed, hidden } = reportBlocks(report, frozen, language);
  // The totals stand under the signature already.
  const blocks = printed.filter((block) => block.kind !== 'table' || !block.summary);
  return (
    <>
      <Card icon="lock-closed" title={signedByTitle(report, t)}>
        <CompanyLine />
        {signaturePng ? (
          <PaperImage label={t('sign.title')} png={signaturePng} />
        ) : (
          <AppText tone="error">{t('pdf.imageUnreadable')}</AppText>
        )}
        <TotalFigures totals={sumEntries(report.timeEntries)} />
      </Card>
      <BlockCards blocks={blocks} />
      {hidden.length > 0 && (
        <AppText variant="tag" tone="secondary">
          {t('editor.notSignedFor')}
        </AppText>
      )}
      <BlockCards blocks={hidden} tag={t('editor.notOnPdf')} />
    </>
  );
}
