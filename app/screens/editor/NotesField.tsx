import { memo } from 'react';

import { IconButton } from '@/components/ActionButton';
import { Notice } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { spokenLanguage } from '@/domain/labels';
import { useDictation } from '@/hooks/useDictation';
import { useTranslate } from '@/hooks/useTranslate';
import { setDetails } from '@/stores/reportEdits';

import { useReportId, useReportSelector } from './editorState';
import { HiddenBlockTag } from './HiddenBlockTag';

export const NotesField = memo(function NotesField() {
  const t = useTranslate();
  const reportId = useReportId();
  const notes = useReportSelector((report) => report.notes);
  const { run, partial, listen } = useDictation(reportId);
  const microphone = (
    <IconButton
      testID="dictate"
      icon={run ? 'stop' : 'mic'}
      tone={run ? 'error' : 'primary'}
      label={t(run ? 'dictation.stop' : 'dictation.start')}
      onPress={run?.stop ?? listen}
    />
  );
  return (
    <>
      <HiddenBlockTag block="notes" />
      <TextField
        multiline
        testID="notes"
        maxLength={INPUT_LIMITS.notes}
        label={t('block.notes')}
        value={notes}
        trailing={microphone}
        onChangeText={(text) => setDetails(reportId, { notes: text })}
      />
      {run && (
        <Notice
          testID="listening"
          tone="primary"
          text={`${t('dictation.listening', { language: spokenLanguage(run.locale) })} ${partial}`}
        />
      )}
    </>
  );
});
