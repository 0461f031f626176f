import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { spokenLanguage } from '@/domain/labels';
import type { DictationRun } from '@/platform/contracts';
import { startDictation } from '@/platform/dictation';
import { runAction } from '@/stores/runAction';
import { useDrafts } from '@/stores/draft';
import { ask, showToast } from '@/stores/feedback';
import { appendToNotes } from '@/stores/reportEdits';

import { useAppLanguage, useTranslate } from './useTranslate';

export function useDictation(reportId: string) {
  const t = useTranslate();
  const language = useAppLanguage();
  const navigation = useNavigation();
  const [run, setRun] = useState<DictationRun>();
  const [partial, setPartial] = useState('');
  const starting = useRef(false);
  useFocusEffect(useCallback(() => run?.stop, [run]));

  async function offerDownload(locale: string, download: () => Promise<unknown>) {
    const wanted = await ask({
      title: t('dictation.downloadTitle'),
      subject: spokenLanguage(locale),
      message: t('dictation.downloadHint'),
      confirm: t('dictation.download'),
    });
    if (!wanted) return showToast({ message: t('dictation.unavailable'), tone: 'error' });
    showToast({ message: t('dictation.downloading'), tone: 'secondary' });
    await download();
  }

  async function listen() {
    if (starting.current) return;
    starting.current = true;

    await runAction(async () => {
      const started = await startDictation(language, {
        onPartial: setPartial,
        onModelMissing: (locale, download) =>
          void runAction(() => offerDownload(locale, download), 'dictation.downloadFailed'),
        onResult: (text) =>
          void runAction(() => reportId in useDrafts.getState() && appendToNotes(reportId, text)),
        onEnd(failure) {
          setRun(undefined);
          setPartial('');
          if (failure) showToast({ message: t(`dictation.${failure}`), tone: 'error' });
        },
      });
      setRun(started);
      // Starting takes a moment, in which the screen may have been left.
      if (!navigation.isFocused()) started?.stop();
    }, 'dictation.failed');
    starting.current = false;
  }
  return { run, partial, listen };
}
