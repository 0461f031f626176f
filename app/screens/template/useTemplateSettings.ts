import pick from 'lodash/pick';
import { useCallback, useRef, useState } from 'react';

import type { TemplateSettings } from '@/domain/templateEdits';
import { recordError } from '@/services/errorLog';
import { currentSetup } from '@/stores/session';
import { saveTemplate, whenTemplateFits } from '@/stores/template';

export type EditTemplate = (change: (settings: TemplateSettings) => TemplateSettings) => void;

/** Shows each change at once and saves it. What could not be saved stays, and goes with the next change. */
export function useTemplateSettings() {
  const [settings, setSettings] = useState<TemplateSettings>(() => pick(currentSetup(), 'template', 'slots'));
  const [failed, setFailed] = useState(false);
  // Keeps `edit` the same function, so that typing in one card does not render the others.
  const latest = useRef(settings);
  const edit: EditTemplate = useCallback((change) => {
    const next = change(latest.current);
    void whenTemplateFits(next, async () => {
      latest.current = next;
      setSettings(next);
      try {
        await saveTemplate(next);
        setFailed(false);
      } catch (error) {
        recordError(error);
        setFailed(true);
      }
    });
  }, []);
  return { settings, failed, edit };
}
