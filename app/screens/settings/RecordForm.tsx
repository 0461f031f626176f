import { useRef, useState, type ComponentProps, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { TextField } from '@/components/TextField';
import { isBlank } from '@/domain/formats';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslate } from '@/hooks/useTranslate';
import { ask } from '@/stores/feedback';

import type { RouteProps } from '../routes';

interface RecordFormProps {
  navigation: RouteProps<'Company' | 'Technician'>['navigation'];
  kind: 'company' | 'technician';
  name: string;
  changed: boolean;
  onRename: (name: string) => void;
  /** The field after the name. */
  nextField: RefObject<TextInput | null>;
  /** Checks the other fields, or asks; false keeps the form open. */
  canSave?: () => boolean | Promise<boolean>;
  onSave: () => Promise<void>;
  removal?: { check?: () => Promise<void>; run: () => Promise<void> };
  extra?: ReactNode;
  scroller?: ComponentProps<typeof ScrollBody>['ref'];
  children: ReactNode;
}

/** The form around a company or a technician: a required name, Save, Delete, and a question before leaving. */
export function RecordForm({
  navigation,
  kind,
  name,
  changed,
  onRename,
  nextField,
  canSave = () => true,
  onSave,
  removal,
  extra,
  scroller,
  children,
}: RecordFormProps) {
  const t = useTranslate();
  const [tried, setTried] = useState(false);
  const nameField = useRef<TextInput>(null);
  const saveAndUnguard = useLeaveGuard(navigation, changed);
  async function leaveAfter(work: () => Promise<void>) {
    await saveAndUnguard(work);
    navigation.goBack();
  }
  async function save() {
    setTried(true);
    // The focus brings the field and its error into view.
    if (isBlank(name)) nameField.current?.focus();
    else if (await canSave()) await leaveAfter(onSave);
  }
  async function remove() {
    await removal?.check?.();
    const question = {
      title: t('common.delete'),
      subject: name,
      message: t(`${kind}.deleteWarning`),
      confirm: t('common.delete'),
      destructive: true,
    };
    if (removal && (await ask(question))) await leaveAfter(removal.run);
  }
  return (
    <ScreenLayout
      title={t(`field.${kind}`)}
      onBack={navigation.goBack}
      footer={<ActionButton testID="save" label={t('common.save')} onPress={save} />}
    >
      <ScrollBody ref={scroller}>
        <Card>
          <TextField
            wrapping
            ref={nameField}
            testID={`${kind}-name`}
            label={t('field.name')}
            value={name}
            error={tried && isBlank(name) && t('common.required')}
            onChangeText={onRename}
            onNext={() => nextField.current?.focus()}
          />
          {children}
        </Card>
        {extra}
        {removal && (
          <ActionButton
            kind="tinted"
            tone="error"
            testID={`delete-${kind}`}
            icon="trash-outline"
            label={t('common.delete')}
            onPress={remove}
          />
        )}
      </ScrollBody>
    </ScreenLayout>
  );
}
