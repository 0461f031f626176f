import { Image } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockCards } from '@/components/BlockCards';
import { Card } from '@/components/Card';
import { TotalFigures } from '@/components/TotalFigures';
import { RADIUS } from '@/constants/tokens';
import { printDay } from '@/domain/formats';
import { STANDARD_LAYOUT } from '@/domain/setup';
import { sumEntries } from '@/domain/totals';
import { usePalette } from '@/hooks/usePalette';
import { useAppLanguage, useWords } from '@/hooks/useWords';
import { confirmedBlocks } from '@/services/pdf/reportDocument';
import { reportOf, useDraft } from '@/stores/draft';

/** The whole report, also the blocks that its layout keeps off the PDF. */
export function SignedReport() {
  const t = useWords();
  const language = useAppLanguage();
  const { paper } = usePalette();
  const report = useDraft(reportOf);
  const { frozen, signaturePng, signerName = '' } = report;
  if (!frozen) return null;
  const context = { ...frozen, template: { ...frozen.template, layout: STANDARD_LAYOUT } };
  return (
    <>
      <Card
        icon="lock-closed"
        title={t('editor.signedBy', {
          name: signerName,
          day: printDay(frozen.signedDay),
          clock: frozen.signedClock,
        })}
      >
        {signaturePng ? (
          <Image
            aria-label={t('sign.title')}
            resizeMode="contain"
            source={{ uri: `data:image/png;base64,${signaturePng}` }}
            style={{ height: 90, backgroundColor: paper, borderRadius: RADIUS.control }}
          />
        ) : (
          <AppText tone="error">{t('pdf.imageUnreadable')}</AppText>
        )}
        <TotalFigures totals={sumEntries(report.timeEntries)} />
      </Card>
      <BlockCards blocks={confirmedBlocks(report, context, language)} />
    </>
  );
}
