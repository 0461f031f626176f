import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorLogButton } from '@/components/ErrorLogButton';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { appVersion } from '@/platform/device';
import { loggedErrors } from '@/services/errorLog';

import type { RouteProps } from '../routes';

export function AboutScreen({ navigation }: RouteProps<'About'>) {
  const t = useTranslate();
  return (
    <ScreenLayout title={t('settings.about')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card icon="document-text" title={t('settings.version', { version: appVersion() })}>
          <AppText>{t('about.disclaimer')}</AppText>
          <AppText>{t('about.privacy')}</AppText>
        </Card>
        {loggedErrors().length > 0 && <ErrorLogButton />}
      </ScrollBody>
    </ScreenLayout>
  );
}
