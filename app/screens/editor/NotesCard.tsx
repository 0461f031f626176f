import { RoundButton } from '@/components/ActionButton';
import { Card, Notice } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { CEILINGS } from '@/constants/ceilings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useDictation } from '@/hooks/useDictation';
import { useWords } from '@/hooks/useWords';
import { setDetails } from '@/stores/reportEdits';

import { useReportPart } from './editorState';

function spokenLanguage(locale: string): string {
  const known = LANGUAGES.find((language) => locale.startsWith(language));
  return known ? LANGUAGE_NAMES[known] : locale;
}

export function NotesCard() {
  const t = useWords();
  const notes = useReportPart((report) => report.notes);
  const { run, partial, listen } = useDictation();
  const microphone = (
    <RoundButton
      testID="dictate"
      icon={run ? 'stop' : 'mic'}
      tone={run ? 'error' : 'primary'}
      label={t(run ? 'dictation.stop' : 'dictation.start')}
      onPress={run?.stop ?? listen}
    />
  );
  return (
    <Card icon="create-outline" title={t('block.notes')} aside={microphone}>
      {run && (
        <Notice
          testID="listening"
          tone="primary"
          text={`${t('dictation.listening', { language: spokenLanguage(run.locale) })} ${partial}`}
        />
      )}
      <TextField
        multiline
        hideLabel
        testID="notes"
        style={{ minHeight: 96 }}
        most={CEILINGS.notes}
        label={t('block.notes')}
        value={notes}
        onChangeText={(text) => setDetails({ notes: text })}
      />
    </Card>
  );
}
