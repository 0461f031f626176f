import { Card } from '@/components/Card';
import { LanguageChips } from '@/components/Chips';
import { ScreenFrame, ScrollBody } from '@/components/ScreenFrame';
import { useAppLanguage, useWords } from '@/hooks/useWords';
import { switchLanguage } from '@/stores/settings';

import type { RouteProps } from '../routes';

export function LanguageScreen({ navigation }: RouteProps<'Language'>) {
  const t = useWords();
  return (
    <ScreenFrame title={t('field.language')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card>
          <LanguageChips value={useAppLanguage()} onPick={switchLanguage} />
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}
