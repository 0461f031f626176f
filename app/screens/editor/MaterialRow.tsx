import { memo } from 'react';

import { ListRow } from '@/components/ListRow';
import { materialProblems, normalizeQuantity } from '@/domain/material';
import type { MaterialLine } from '@/domain/schemas';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { openRow, updateMaterial } from '@/stores/rowEdits';

import { MessageOffers, MessageTexts } from './RowMessages';
import { useReportId } from './editorState';
import { quantityError, quantityText } from './materialMessages';

/** A closed line. */
export const MaterialRow = memo(function MaterialRow({ line }: { line: MaterialLine }) {
  const t = useTranslate();
  const reportId = useReportId();
  const language = useAppLanguage();
  const problems = materialProblems(line);
  const messages = problems.qty
    ? [quantityError(line.qty, language, (qty) => updateMaterial(reportId, line.id, { qty }))]
    : [];
  return (
    <>
      <ListRow
        testID="material-row"
        title={problems.name ? t('problem.missingName') : line.name}
        tone={problems.name ? 'error' : undefined}
        figure={`${quantityText(normalizeQuantity(line.qty), language)} ${line.unit}`.trim()}
        onPress={() => openRow(reportId, line.id)}
      >
        <MessageTexts messages={messages} />
      </ListRow>
      <MessageOffers underLine messages={messages} />
    </>
  );
});
