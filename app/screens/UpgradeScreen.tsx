import union from 'lodash/union';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Fill, HStack, VStack } from '@/components/Stack';
import { Card, Notice } from '@/components/Card';
import { Icon, IconCircle } from '@/components/Icon';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { SPACE } from '@/constants/tokens';
import { LIMITS } from '@/domain/limits';
import { useTranslate } from '@/hooks/useTranslate';
import { billing } from '@/platform/billing';
import { buyPro, loadProduct, restorePro, usePurchase } from '@/stores/purchase';
import { isPro, useSession } from '@/stores/session';
import { resolvePrompt, useUpgrade } from '@/stores/upgrade';

import type { RouteProps } from './routes';

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingBottom: SPACE.xs } });

export function UpgradeScreen({ navigation }: RouteProps<'Upgrade'>) {
  const t = useTranslate();
  const pro = useSession((session) => session.pro);
  const { price, busy, failure, awaitsApproval } = usePurchase();
  const [limit] = useState(() => useUpgrade.getState().prompt?.limit);

  useEffect(() => {
    if (!isPro()) void loadProduct();
    return resolvePrompt;
  }, []);
  useEffect(() => {
    if (pro && limit) navigation.goBack();
  }, [pro, limit, navigation]);

  const footer = !pro && (
    <>
      {awaitsApproval && <Notice testID="upgrade-message" text={t('billing.pending')} />}
      {failure && <Notice testID="upgrade-message" tone="error" text={t(`billing.${failure}`)} />}
      {billing.isTestStore && <Notice tone="secondary" text={t('upgrade.testStore')} />}
      <ActionButton
        kind="gradient"
        testID="upgrade-buy"
        disabled={!!busy}
        busy={busy === 'buy'}
        label={price ? t('upgrade.buyFor', { price }) : t('upgrade.buy')}
        onPress={buyPro}
      />
      <ActionButton
        kind="tinted"
        testID="upgrade-restore"
        disabled={!!busy}
        busy={busy === 'restore'}
        label={t('upgrade.restore')}
        onPress={restorePro}
      />
    </>
  );
  return (
    <ScreenLayout
      testID="upgrade-screen"
      title={t('upgrade.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody>
        <VStack style={styles.hero}>
          <IconCircle name="star" color="pro" size={72} />
          <AppText role="heading" variant="title" centered>
            {t(pro ? 'upgrade.active' : limit ? `limitMet.${limit}` : 'upgrade.general')}
          </AppText>
          <AppText tone="secondary" centered>
            {t('upgrade.oneTime')}
          </AppText>
        </VStack>
        <Card>
          {union(limit ? [limit] : [], LIMITS).map((benefit) => (
            <HStack key={benefit} testID="upgrade-benefit">
              <Icon name="checkmark-circle" color="success" />
              <Fill>
                <AppText variant="label">{t(`withPro.${benefit}`)}</AppText>
                <AppText variant="small" tone="secondary">
                  {t('upgrade.free', { allowance: t(`withFree.${benefit}`) })}
                </AppText>
              </Fill>
            </HStack>
          ))}
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
