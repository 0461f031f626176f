import { useState } from 'react';

import { LANGUAGE_NAMES, type Language } from '@/constants/languages';
import { useTranslate } from '@/hooks/useTranslate';
import { setDetails } from '@/stores/reportEdits';
import { runAction } from '@/stores/runAction';

import { Chip } from './Chips';
import { LANGUAGE_OPTIONS } from './languageOptions';
import { OptionSheet } from './Menus';

interface ReportLanguageProps {
  reportId: string;
  language: Language;
  disabled?: boolean;
}

/** Switches the language of this report's signing screen and PDF. */
export function ReportLanguage({ reportId, language, disabled }: ReportLanguageProps) {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const title = t('sign.language');
  const pick = (picked: Language) =>
    picked !== language && runAction(() => setDetails(reportId, { language: picked }), 'failure.save', t);
  return (
    <>
      <Chip
        testID="report-language"
        aria-label={`${title}: ${LANGUAGE_NAMES[language]}`}
        label={language.toUpperCase()}
        trailingIcon="chevron-down"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={title}
          options={LANGUAGE_OPTIONS}
          value={language}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
