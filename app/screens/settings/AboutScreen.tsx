import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ScreenFrame, ScrollBody } from '@/components/ScreenFrame';
import { useWords } from '@/hooks/useWords';
import { releaseVersion } from '@/platform/device';

import type { RouteProps } from '../routes';

export function AboutScreen({ navigation }: RouteProps<'About'>) {
  const t = useWords();
  return (
    <ScreenFrame title={t('settings.about')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card icon="document-text" title={t('settings.version', { version: releaseVersion() })}>
          <AppText>{t('about.disclaimer')}</AppText>
          <AppText>{t('about.privacy')}</AppText>
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}
