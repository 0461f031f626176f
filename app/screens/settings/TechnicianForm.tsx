import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/TextField';
import type { Technician } from '@/domain/schemas';
import { useTranslate } from '@/hooks/useTranslate';
import { newId } from '@/platform/ids';
import { currentSetup } from '@/stores/session';
import { saveTechnician } from '@/stores/settings';

import type { RouteProps } from '../routes';
import { RecordForm } from './RecordForm';

export function TechnicianForm({ navigation, route }: RouteProps<'Technician'>) {
  const t = useTranslate();
  const [original] = useState(
    (): Technician =>
      currentSetup().technicians.find(({ id }) => id === route.params?.id) ?? {
        id: newId(),
        name: '',
        active: true,
      },
  );
  const [person, setPerson] = useState(original);
  const labelField = useRef<TextInput>(null);
  return (
    <RecordForm
      navigation={navigation}
      kind="technician"
      name={person.name}
      changed={person !== original}
      onRename={(name) => setPerson({ ...person, name })}
      nextField={labelField}
      onSave={() =>
        saveTechnician({ ...person, name: person.name.trim(), label: person.label?.trim() || undefined })
      }
      removal={
        route.params && original.active
          ? { run: () => saveTechnician({ ...original, active: false }) }
          : undefined
      }
    >
      <TextField
        ref={labelField}
        testID="technician-label"
        label={t('common.optional', { label: t('field.function') })}
        value={person.label ?? ''}
        onChangeText={(label) => setPerson({ ...person, label })}
      />
    </RecordForm>
  );
}
