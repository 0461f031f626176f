import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/Rows';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { setupOf, useSession } from '@/stores/session';
import { whenCompanyFits } from '@/stores/settings';

import type { RouteProps } from '../routes';

export function CompanyList({ navigation: { navigate, goBack } }: RouteProps<'Companies'>) {
  const t = useTranslate();
  const { companies } = useSession(setupOf);
  return (
    <ScreenLayout
      title={t('settings.companies')}
      onBack={goBack}
      footer={
        <ActionButton
          testID="add-company"
          icon="add"
          label={t('company.add')}
          lock={{ limit: 'companies', count: companies.length + 1 }}
          onPress={() => whenCompanyFits(() => navigate('Company'))}
        />
      }
    >
      <ScrollBody>
        <Card>
          {companies.map(({ id, name, address }) => (
            <LinkRow
              key={id}
              testID="company-row"
              icon="business"
              title={name}
              detail={address}
              onPress={() => navigate('Company', { id })}
            />
          ))}
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
