import { useState } from 'react';

import { LANGUAGE_NAMES, type Language } from '@/constants/languages';
import { translator } from '@/locales';
import { setDetails } from '@/stores/reportEdits';

import { Chip, LanguageChips } from './Chips';
import { BottomSheet } from './Overlays';

/** Switches the language of this report's signing screen and PDF. */
export function ReportLanguage({ reportId, language }: { reportId: string; language: Language }) {
  const [open, setOpen] = useState(false);
  const title = translator(language)('field.language');
  function pick(picked: Language) {
    setOpen(false);
    if (picked !== language) setDetails(reportId, { language: picked });
  }
  return (
    <>
      <Chip
        testID="report-language"
        aria-label={`${title}: ${LANGUAGE_NAMES[language]}`}
        label={`${language.toUpperCase()} ▾`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={title} onClose={() => setOpen(false)}>
          <LanguageChips value={language} onPick={pick} />
        </BottomSheet>
      )}
    </>
  );
}
