import { Card } from '@/components/Card';
import { LinkRow } from '@/components/Rows';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { activeTechnicians } from '@/domain/setup';
import { lastExportText } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';
import { appVersion } from '@/platform/device';
import { setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';

export function SettingsMenu({ navigation: { navigate, goBack } }: RouteProps<'Settings'>) {
  const t = useTranslate();
  const setup = useSession(setupOf);
  const pro = useSession((session) => session.pro);
  const joinNames = (items: { name: string }[]) => items.map(({ name }) => name).join(', ');
  return (
    <ScreenLayout title={t('settings.title')} onBack={goBack}>
      <ScrollBody>
        <Card>
          <LinkRow
            testID="settings-companies"
            icon="business"
            title={t('settings.companies')}
            detail={joinNames(setup.companies)}
            onPress={() => navigate('Companies')}
          />
          <LinkRow
            testID="settings-technicians"
            icon="people"
            title={t('settings.technicians')}
            detail={joinNames(activeTechnicians(setup))}
            onPress={() => navigate('Technicians')}
          />
          <LinkRow
            testID="settings-template"
            icon="color-palette"
            title={t('settings.template')}
            detail={t('settings.templateDetail')}
            onPress={() => navigate('Template')}
          />
        </Card>
        <Card>
          <LinkRow
            testID="settings-language"
            icon="language"
            title={t('field.language')}
            detail={LANGUAGE_NAMES[setup.settings.language]}
            onPress={() => navigate('Language')}
          />
          <LinkRow
            testID="settings-backup"
            icon="archive"
            title={t('settings.backup')}
            detail={lastExportText(setup, t)}
            onPress={() => navigate('Backup')}
          />
        </Card>
        <Card>
          <LinkRow
            testID="settings-upgrade"
            icon="star"
            title={t('settings.upgrade')}
            detail={t(pro ? 'upgrade.active' : 'settings.upgradeDetail')}
            onPress={() => navigate('Upgrade')}
          />
          <LinkRow
            testID="settings-about"
            icon="information-circle"
            title={t('settings.about')}
            detail={t('settings.version', { version: appVersion() })}
            onPress={() => navigate('About')}
          />
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
