import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { DictationRun } from '@/platform/contracts';
import { startDictation } from '@/platform/dictation';
import { attempt } from '@/stores/attempt';
import { currentReport } from '@/stores/draft';
import { showToast } from '@/stores/feedback';
import { appendToNotes } from '@/stores/reportEdits';

import { useAppLanguage, useWords } from './useWords';

export function useDictation() {
  const t = useWords();
  const language = useAppLanguage();
  const [run, setRun] = useState<DictationRun>();
  const [partial, setPartial] = useState('');
  const starting = useRef(false);
  useFocusEffect(useCallback(() => run?.stop, [run]));

  async function start() {
    if (starting.current) return;
    starting.current = true;
    const { id } = currentReport();
    await attempt(async () => {
      const started = await startDictation(language, {
        onPartial: setPartial,
        onHeard: (text) => void attempt(() => currentReport().id === id && appendToNotes(text)),
        onEnd(failure) {
          setRun(undefined);
          setPartial('');
          if (failure) showToast({ message: t(`dictation.${failure}`), tone: 'error' });
        },
      });
      setRun(started);
    }, 'dictation.failed');
    starting.current = false;
  }
  return { run, partial, start };
}
