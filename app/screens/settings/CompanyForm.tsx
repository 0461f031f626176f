import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Notice } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import type { Company } from '@/domain/schemas';
import { isValidUid } from '@/domain/uid';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useTranslate } from '@/hooks/useTranslate';
import { newId } from '@/platform/ids';
import { dismissToast, showToast } from '@/stores/feedback';
import { currentSetup } from '@/stores/session';
import { checkCompanyIsUnused, deleteCompany, saveCompany } from '@/stores/settings';

import type { RouteProps } from '../routes';
import { RecordForm } from './RecordForm';
import { useCompanyLogo } from './useCompanyLogo';
import { useCompanyNumbering } from './useCompanyNumbering';

const ODD_UID = 'oddUid';

export function CompanyForm({ navigation, route }: RouteProps<'Company'>) {
  const t = useTranslate();
  const [original] = useState(
    (): Company =>
      currentSetup().companies.find(({ id }) => id === route.params?.id) ?? {
        id: newId(),
        name: '',
        address: '',
        createdAt: new Date().toISOString(),
      },
  );
  const [company, setCompany] = useState(original);
  const [typingUid, uidFocus] = useFieldFocus();
  const addressField = useRef<TextInput>(null);
  const logo = useCompanyLogo(original);
  const numbering = useCompanyNumbering(original);
  const name = company.name.trim();
  const uid = company.uid?.trim() || undefined;
  const isEdited =
    name !== original.name || company.address !== original.address || uid !== (original.uid || undefined);
  const isOddUid = !!uid && !isValidUid(uid);
  const renamesTechnician =
    name !== original.name && currentSetup().technicians.some((person) => person.name === original.name);
  useEffect(() => dismissToast(ODD_UID), []);

  async function save() {
    await saveCompany({ ...company, name, uid, numberPrefix: numbering.numberPrefix }, await logo.finalPng());
    await numbering.saveNumber();
    // Save can close the form before the hint under the field has shown.
    if (isOddUid && uid !== original.uid)
      showToast({ message: t('company.savedOddUid', { uid }), tone: 'secondary', subject: ODD_UID });
  }

  return (
    <RecordForm
      navigation={navigation}
      kind="company"
      name={company.name}
      changed={isEdited || logo.changed || numbering.changed}
      extra={
        <>
          {logo.card}
          {numbering.card}
        </>
      }
      onRename={(text) => setCompany({ ...company, name: text })}
      nextField={addressField}
      scroller={numbering.scroller}
      canSave={numbering.canSave}
      onSave={save}
      removal={
        route.params && {
          check: () => checkCompanyIsUnused(company.id),
          run: () => deleteCompany(company.id),
        }
      }
    >
      {renamesTechnician && (
        <Notice tone="secondary" text={t('company.renamesTechnician', { name: original.name })} />
      )}
      <TextField
        multiline
        ref={addressField}
        testID="company-address"
        maxLength={INPUT_LIMITS.address}
        label={t('field.address')}
        value={company.address}
        onChangeText={(address) => setCompany({ ...company, address })}
      />
      <TextField
        testID="company-uid"
        autoCapitalize="characters"
        label={t('common.optional', { label: t('field.uid') })}
        value={company.uid ?? ''}
        {...uidFocus}
        onChangeText={(text) => setCompany({ ...company, uid: text })}
      />
      {isOddUid && !typingUid && <Notice testID="uid-hint" text={t('company.uidHint')} />}
    </RecordForm>
  );
}
