import { Card } from '@/components/Card';
import { LanguageChips } from '@/components/Chips';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { switchLanguage } from '@/stores/settings';

import type { RouteProps } from '../routes';

export function LanguageScreen({ navigation }: RouteProps<'Language'>) {
  const t = useTranslate();
  return (
    <ScreenLayout title={t('field.language')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card>
          <LanguageChips value={useAppLanguage()} onPick={switchLanguage} />
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
