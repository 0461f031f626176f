import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { PaperImage } from '@/components/PaperImage';
import { RuleError } from '@/domain/ruleError';
import type { Company } from '@/domain/schemas';
import { useLogo } from '@/hooks/useLogo';
import { useTranslate } from '@/hooks/useTranslate';
import { pickLogo } from '@/platform/images';
import { recordError } from '@/services/errorLog';
import { loadLogo } from '@/services/logos';

/** The company form's card for the logo, with its part in Save. */
export function useCompanyLogo({ logoUri }: Company) {
  const t = useTranslate();
  const [chosen, setChosen] = useState<{ png?: string }>();
  const [picking, setPicking] = useState<Promise<string | undefined>>();
  const stored = useLogo(logoUri);
  const shown = chosen ? chosen.png : stored;

  async function choose() {
    const picked = pickLogo().catch((error: unknown) => {
      recordError(error);
      throw new RuleError(shown ? 'logoKept' : 'logoUnusable');
    });
    setPicking(picked);
    try {
      const png = await picked;
      if (png) setChosen({ png });
    } finally {
      setPicking(undefined);
    }
  }

  const card = (
    <Card icon="image-outline" title={t('company.logo')}>
      {shown && <PaperImage label={t('company.logo')} png={shown} />}
      <ActionButton
        kind="tinted"
        testID="choose-logo"
        busy={!!picking}
        label={t('company.chooseLogo')}
        onPress={choose}
      />
      {shown && (
        <ActionButton
          kind="tinted"
          tone="error"
          disabled={!!picking}
          label={t('company.removeLogo')}
          onPress={() => setChosen({})}
        />
      )}
    </Card>
  );
  return {
    card,
    changed: !!chosen || !!picking,
    /** Waits for a photo that is still being processed, and fails with it. */
    finalPng: async () => (await picking) ?? (chosen ? chosen.png : loadLogo(logoUri)),
  };
}
