import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BackupProgress } from '@/components/BackupProgress';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { LANGUAGE_OPTIONS } from '@/components/languageOptions';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { isBlank } from '@/domain/formats';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { importBackup } from '@/stores/backupImport';
import { useBackupTask } from '@/stores/backupTask';
import { useSession } from '@/stores/session';
import { finishOnboarding } from '@/stores/startup';

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, paddingVertical: SPACE.md, borderRadius: RADIUS.dialog },
  roomyCard: { marginTop: SPACE.md, gap: SPACE.gutter },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.gutter,
    rowGap: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  lead: { width: '100%' },
  stacked: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.md },
  restore: { minHeight: TARGET.min },
});

/** Below this height the greeting shrinks, so that the disclaimer is in view beside the button that accepts it. */
const ROOMY_HEIGHT = 800;

export function WelcomeScreen() {
  const t = useTranslate();
  const language = useAppLanguage();
  const importing = useBackupTask((run) => run.task === 'import');
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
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
      footer={
        <>
          <BackupProgress />
          <ActionButton
            kind="gradient"
            testID="onboarding-done"
            disabled={importing}
            label={t('onboarding.done')}
            onPress={finish}
          />
          <ActionButton
            kind="tinted"
            testID="onboarding-restore"
            busy={importing}
            label={t('onboarding.restore')}
            style={styles.restore}
            onPress={importBackup}
          />
        </>
      }
    >
      <ScrollBody>
        <Card style={[styles.card, roomy && styles.roomyCard]}>
          <View style={roomy ? styles.stacked : styles.sideBySide}>
            <IconCircle name="document-text" color="accent" size={roomy ? 96 : 64} />
            <AppText centered role="heading" variant="figure">
              {t('onboarding.title')}
            </AppText>
            <AppText centered variant="detail" tone="secondary" style={styles.lead}>
              {t('onboarding.lead')}
            </AppText>
          </View>
          <SegmentedControl
            label={t('field.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onPick={(onboardingLanguage) => useSession.setState({ onboardingLanguage })}
          />
          <TextField
            wrapping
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
      </ScrollBody>
    </ScreenLayout>
  );
}
