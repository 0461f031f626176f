import { ActionButton } from '@/components/ActionButton';
import { VStack } from '@/components/Stack';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { LinkRow } from '@/components/Rows';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { activeTechnicians } from '@/domain/setup';
import { useTranslate } from '@/hooks/useTranslate';
import { setupOf, useSession } from '@/stores/session';
import { reactivateTechnician, whenTechnicianFits } from '@/stores/technicians';

import type { RouteProps } from '../routes';

export function TechnicianList({ navigation: { navigate, goBack } }: RouteProps<'Technicians'>) {
  const t = useTranslate();
  const setup = useSession(setupOf);
  const lock = { limit: 'technicians', count: activeTechnicians(setup).length + 1 } as const;
  const add = (
    <ActionButton
      testID="add-technician"
      icon="add"
      label={t('editor.addTechnician')}
      lock={lock}
      onPress={() => whenTechnicianFits(() => navigate('Technician'))}
    />
  );
  return (
    <ScreenLayout title={t('settings.technicians')} onBack={goBack} footer={add}>
      <ScrollBody>
        <Card>
          {setup.technicians.map((person) => (
            <VStack key={person.id}>
              <LinkRow
                testID="technician-row"
                icon="person"
                title={person.name}
                detail={person.active ? person.label : t('technician.inactive')}
                onPress={() => navigate('Technician', { id: person.id })}
              />
              {!person.active && (
                <Chip
                  grow
                  testID="reactivate"
                  label={t('technician.reactivate')}
                  lock={lock}
                  onPress={() => reactivateTechnician(person)}
                />
              )}
            </VStack>
          ))}
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
