import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorLogButton } from '@/components/ErrorLogButton';
import { ListRow } from '@/components/ListRow';
import { FullScreenModal, ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { appVersion } from '@/platform/device';
import { loggedErrors } from '@/services/errorLog';

import type { RouteProps } from '../routes';

const POLICY_PARTS = ['data', 'sharing', 'permissions', 'purchase', 'deleting'] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>) {
  const t = useTranslate();
  const [showsPolicy, setShowsPolicy] = useState(false);
  return (
    <ScreenLayout title={t('settings.about')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card icon="document-text" title={t('settings.version', { version: appVersion() })}>
          <AppText>{t('about.disclaimer')}</AppText>
          <ListRow testID="privacy-policy" title={t('privacy.title')} onPress={() => setShowsPolicy(true)} />
        </Card>
        {loggedErrors().length > 0 && <ErrorLogButton />}
      </ScrollBody>
      {showsPolicy && (
        <FullScreenModal title={t('privacy.title')} onClose={() => setShowsPolicy(false)}>
          <ScrollBody>
            {POLICY_PARTS.map((part) => (
              <Card key={part} title={t(`privacy.${part}Title`)}>
                <AppText variant="detail">{t(`privacy.${part}`)}</AppText>
              </Card>
            ))}
          </ScrollBody>
        </FullScreenModal>
      )}
    </ScreenLayout>
  );
}
