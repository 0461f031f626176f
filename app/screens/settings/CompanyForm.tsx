import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Card, Notice } from '@/components/Card';
import { PaperImage } from '@/components/PaperImage';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import type { Company } from '@/domain/schemas';
import { isValidUid } from '@/domain/uid';
import { useTranslate } from '@/hooks/useTranslate';
import { newId } from '@/platform/ids';
import { pickLogo } from '@/platform/images';
import { loadLogo } from '@/services/logos';
import { runAction } from '@/stores/runAction';
import { currentSetup } from '@/stores/session';
import { checkCompanyIsUnused, deleteCompany, saveCompany } from '@/stores/settings';

import type { RouteProps } from '../routes';
import { RecordForm } from './RecordForm';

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
  const [newLogo, setNewLogo] = useState<{ png?: string }>();
  const [typingUid, setTypingUid] = useState(false);
  const addressField = useRef<TextInput>(null);
  const storedLogo = useQuery({
    queryKey: ['logo', original.logoUri],
    queryFn: async () => (await loadLogo(original.logoUri)) ?? null,
  }).data;
  const logo = newLogo ? newLogo.png : storedLogo;
  const uid = company.uid?.trim() || undefined;
  const choose = () =>
    runAction(() => pickLogo().then((png) => png && setNewLogo({ png })), 'company.logoFailed');
  const save = async () =>
    saveCompany(
      { ...company, name: company.name.trim(), uid },
      newLogo ? newLogo.png : await loadLogo(original.logoUri),
    );
  const logoCard = (
    <Card icon="image-outline" title={t('company.logo')}>
      {logo && <PaperImage label={t('company.logo')} png={logo} />}
      <ActionButton kind="tinted" testID="choose-logo" label={t('company.chooseLogo')} onPress={choose} />
      {logo && (
        <ActionButton
          kind="tinted"
          tone="error"
          label={t('company.removeLogo')}
          onPress={() => setNewLogo({})}
        />
      )}
    </Card>
  );
  return (
    <RecordForm
      navigation={navigation}
      kind="company"
      name={company.name}
      changed={company !== original || !!newLogo}
      extra={logoCard}
      onRename={(name) => setCompany({ ...company, name })}
      nextField={addressField}
      onSave={save}
      removal={
        route.params && {
          check: () => checkCompanyIsUnused(company.id),
          run: () => deleteCompany(company.id),
        }
      }
    >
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
        onFocus={() => setTypingUid(true)}
        onBlur={() => setTypingUid(false)}
        onChangeText={(text) => setCompany({ ...company, uid: text })}
      />
      {uid && !typingUid && !isValidUid(uid) && <Notice testID="uid-hint" text={t('company.uidHint')} />}
    </RecordForm>
  );
}
