import { AppText } from '@/components/AppText';
import { BlockCards } from '@/components/BlockCards';
import { Card } from '@/components/Card';
import { PaperImage } from '@/components/PaperImage';
import { TotalFigures } from '@/components/TotalFigures';
import { formatDay } from '@/domain/formats';
import { isSigned } from '@/domain/report';
import { STANDARD_LAYOUT } from '@/domain/setup';
import { sumEntries } from '@/domain/totals';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { confirmedBlocks } from '@/services/pdf/reportDocument';

import { useDraftSelector } from './editorState';

/** The whole report, also the blocks that its layout keeps off the PDF. */
export function SignedReport() {
  const t = useTranslate();
  const language = useAppLanguage();
  const report = useDraftSelector((draft) => draft.report);
  if (!isSigned(report)) return null;
  const { frozen, signaturePng, signerName } = report;
  const context = { ...frozen, template: { ...frozen.template, layout: STANDARD_LAYOUT } };
  return (
    <>
      <Card
        icon="lock-closed"
        title={t('editor.signedBy', {
          name: signerName,
          day: formatDay(frozen.signedDay),
          clock: frozen.signedClock,
        })}
      >
        {signaturePng ? (
          <PaperImage label={t('sign.title')} png={signaturePng} />
        ) : (
          <AppText tone="error">{t('pdf.imageUnreadable')}</AppText>
        )}
        <TotalFigures totals={sumEntries(report.timeEntries)} />
      </Card>
      <BlockCards blocks={confirmedBlocks(report, context, language)} />
    </>
  );
}
