import { ActionButton } from '@/components/ActionButton';
import { Stacked } from '@/components/Arrangement';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { LinkRow } from '@/components/Rows';
import { ScreenFrame, ScrollBody } from '@/components/ScreenFrame';
import { activeTechnicians } from '@/domain/setup';
import { useWords } from '@/hooks/useWords';
import { setupOf, useSession } from '@/stores/session';
import { saveTechnician, whenTechnicianFits } from '@/stores/settings';

import type { RouteProps } from '../routes';

export function TechnicianList({ navigation: { navigate, goBack } }: RouteProps<'Technicians'>) {
  const t = useWords();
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
    <ScreenFrame title={t('settings.technicians')} onBack={goBack} footer={add}>
      <ScrollBody>
        <Card>
          {setup.technicians.map((person) => (
            <Stacked key={person.id}>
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
                  onPress={() => saveTechnician({ ...person, active: true })}
                />
              )}
            </Stacked>
          ))}
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}
