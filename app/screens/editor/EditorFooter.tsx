import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { SaveFailure } from '@/components/SaveFailure';
import { isSigned } from '@/domain/report';
import { useTranslate } from '@/hooks/useTranslate';
import { confirmReopen } from '@/stores/reportQuestions';

import { useReportId, useReportSelector } from './editorState';

interface EditorFooterProps {
  short: boolean;
  onCreatePdf: () => unknown;
  onSign: () => unknown;
  onDone: () => unknown;
}

export function EditorFooter({ short, onCreatePdf, onSign, onDone }: EditorFooterProps) {
  const t = useTranslate();
  const id = useReportId();
  const kind = useReportSelector((report) => (isSigned(report) ? 'signed' : report.type));
  const createPdf = { testID: 'create-pdf', label: t('editor.createPdf'), onPress: onCreatePdf };
  const sign = { testID: 'sign', label: t('editor.sign'), onPress: onSign };
  return (
    <>
      <SaveFailure />
      {kind === 'signed' && (
        <ButtonRow>
          <ActionButton
            narrow
            kind="tinted"
            testID="edit-signed"
            label={t('editor.edit')}
            onPress={() => confirmReopen(id)}
          />
          <ActionButton wide {...createPdf} />
        </ButtonRow>
      )}
      {kind === 'site' && (
        <ButtonRow>
          <ActionButton narrow kind="tinted" {...createPdf} />
          <ActionButton wide {...sign} />
        </ButtonRow>
      )}
      {kind === 'day' && !short && (
        <ButtonRow>
          <ActionButton half kind="tinted" {...createPdf} />
          <ActionButton half kind="tinted" {...sign} />
        </ButtonRow>
      )}
      {kind === 'day' && <ActionButton testID="day-done" label={t('common.done')} onPress={onDone} />}
    </>
  );
}
