import dropWhile from 'lodash/dropWhile';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/TextField';
import { clientKey } from '@/domain/clientKey';
import type { Target, Technician } from '@/domain/schemas';
import { readTarget } from '@/domain/targetInput';
import { withPeriod } from '@/domain/targets';
import { useTranslate } from '@/hooks/useTranslate';
import { newId } from '@/platform/ids';
import { askToChoose } from '@/stores/feedback';
import { currentSetup } from '@/stores/session';
import {
  hasTimeOnRecord,
  replaceTechnician,
  retireTechnician,
  saveTechnician,
  whenTechnicianFits,
} from '@/stores/technicians';

import type { RouteProps } from '../routes';
import { RecordForm } from './RecordForm';
import { TechnicianTargets, type TargetsState } from './TechnicianTargets';

/** Undefined while the open period cannot be read. */
function targetsOf({ periods, open }: TargetsState): Target[] | undefined {
  if (!open) return periods;
  const period = readTarget(open);
  return period && dropWhile(withPeriod(periods, period), ({ minutes }) => sum(minutes) === 0);
}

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
  const storedTargets = sortBy(original.targets, 'from');
  const [person, setPerson] = useState(original);
  const [targetsState, setTargetsState] = useState<TargetsState>({ periods: storedTargets });
  const [tried, setTried] = useState(false);
  const takesOver = useRef(false);
  const labelField = useRef<TextInput>(null);
  const name = person.name.trim();
  const label = person.label?.trim() || undefined;
  const targets = targetsOf(targetsState);

  async function canSave() {
    setTried(true);
    takesOver.current = false;
    if (!targets) return false;
    const isRenamed = !!route.params && clientKey(name) !== clientKey(original.name);
    if (!isRenamed || !(await hasTimeOnRecord(original.id))) return true;
    const answer = await askToChoose({
      title: t('technician.renameTitle'),
      subject: name,
      message: t('technician.renameMessage', { old: original.name, name }),
      confirm: t('technician.samePerson'),
      alternative: t('technician.takesOver'),
    });
    takesOver.current = answer === 'alternative';
    // Taking over from someone who has left already is adding.
    if (takesOver.current && !original.active) return !!whenTechnicianFits(() => true);
    return answer !== 'cancel';
  }

  function save() {
    const details = { name, label, targets: targets?.length ? targets : undefined };
    return takesOver.current
      ? replaceTechnician(original, details)
      : saveTechnician({ ...original, ...details });
  }

  return (
    <RecordForm
      navigation={navigation}
      kind="technician"
      name={person.name}
      changed={
        name !== original.name || label !== (original.label || undefined) || !isEqual(targets, storedTargets)
      }
      onRename={(typed) => setPerson({ ...person, name: typed })}
      nextField={labelField}
      canSave={canSave}
      onSave={save}
      removal={route.params && original.active ? { run: () => retireTechnician(original) } : undefined}
      extra={<TechnicianTargets state={targetsState} tried={tried} onChange={setTargetsState} />}
    >
      <TextField
        ref={labelField}
        testID="technician-label"
        label={t('common.optional', { label: t('field.function') })}
        value={person.label ?? ''}
        onChangeText={(typed) => setPerson({ ...person, label: typed })}
      />
    </RecordForm>
  );
}
