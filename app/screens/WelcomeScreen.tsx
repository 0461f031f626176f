import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BackupProgress } from '@/components/BackupProgress';
import { Card } from '@/components/Card';
import { LanguageChips } from '@/components/Chips';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { isBlank } from '@/domain/formats';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { importBackup, useBackupRun } from '@/stores/backup';
import { useSession } from '@/stores/session';
import { finishOnboarding } from '@/stores/startup';

export function WelcomeScreen() {
  const t = useTranslate();
  const language = useAppLanguage();
  const importing = useBackupRun((run) => run.task === 'import');
  const nameField = useRef<TextInput>(null);
  const addressField = useRef<TextInput>(null);
  const [companyName, setCompanyName] = useState('');
  const [address, setAddress] = useState('');
  const [ownName, setOwnName] = useState('');
  const [tried, setTried] = useState(false);
  async function finish() {
    if (!isBlank(companyName)) return finishOnboarding({ language, companyName, address, ownName });
    setTried(true);
    nameField.current?.focus();
  }
  return (
    <ScreenLayout
      icon="document-text"
      title={t('onboarding.title')}
      footer={
        <ActionButton
          kind="gradient"
          testID="onboarding-done"
          disabled={importing}
          label={t('onboarding.done')}
          onPress={finish}
        />
      }
    >
      <ScrollBody>
        <Card>
          <AppText>{t('onboarding.lead')}</AppText>
          <LanguageChips
            value={language}
            onPick={(onboardingLanguage) => useSession.setState({ onboardingLanguage })}
          />
          <TextField
            ref={nameField}
            testID="onboarding-company"
            onNext={() => addressField.current?.focus()}
            label={t('field.companyName')}
            value={companyName}
            onChangeText={setCompanyName}
            error={tried && isBlank(companyName) && t('common.required')}
          />
          <TextField
            multiline
            ref={addressField}
            testID="onboarding-address"
            maxLength={INPUT_LIMITS.address}
            label={t('common.optional', { label: t('field.address') })}
            value={address}
            onChangeText={setAddress}
          />
          <TextField
            testID="onboarding-name"
            label={t('common.optional', { label: t('onboarding.ownName') })}
            value={ownName}
            onChangeText={setOwnName}
          />
          <AppText variant="small" tone="secondary">
            {t('about.disclaimer')}
          </AppText>
        </Card>
        <ActionButton
          kind="tinted"
          testID="onboarding-restore"
          busy={importing}
          label={t('onboarding.restore')}
          onPress={importBackup}
        />
        <BackupProgress />
      </ScrollBody>
    </ScreenLayout>
  );
}
