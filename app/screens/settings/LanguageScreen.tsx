import { Card } from '@/components/Card';
import { LANGUAGE_OPTIONS } from '@/components/languageOptions';
import { OptionList } from '@/components/Menus';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { switchLanguage } from '@/stores/settings';

import type { RouteProps } from '../routes';

export function LanguageScreen({ navigation }: RouteProps<'Language'>) {
  const t = useTranslate();
  return (
    <ScreenLayout title={t('field.language')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card flush>
          <OptionList
            label={t('field.language')}
            options={LANGUAGE_OPTIONS}
            value={useAppLanguage()}
            onPick={switchLanguage}
          />
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
