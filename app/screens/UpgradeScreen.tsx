import union from 'lodash/union';
import { useEffect, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Fill, Inline, Stacked } from '@/components/Arrangement';
import { Card, Notice } from '@/components/Card';
import { Glyph, GlyphCircle } from '@/components/Glyph';
import { ScreenFrame, ScrollBody } from '@/components/ScreenFrame';
import { LIMITS } from '@/domain/limits';
import { useWords } from '@/hooks/useWords';
import { billing } from '@/platform/billing';
import { buyPro, loadProduct, restorePro, usePurchase } from '@/stores/purchase';
import { isPro, useSession } from '@/stores/session';
import { settlePrompt, useUpgrade } from '@/stores/upgrade';

import type { RouteProps } from './routes';

export function UpgradeScreen({ navigation }: RouteProps<'Upgrade'>) {
  const t = useWords();
  const pro = useSession((session) => session.pro);
  const { price, busy, failure } = usePurchase();
  const [limit] = useState(() => useUpgrade.getState().prompt?.limit);

  useEffect(() => {
    if (!isPro()) void loadProduct();
    return settlePrompt;
  }, []);
  useEffect(() => {
    if (pro && limit) navigation.goBack();
  }, [pro, limit, navigation]);

  const footer = !pro && (
    <>
      {failure && (
        <Notice
          testID="upgrade-message"
          tone={failure === 'pending' ? 'warning' : 'error'}
          text={t(`billing.${failure}`)}
        />
      )}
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
    <ScreenFrame
      testID="upgrade-screen"
      title={t('upgrade.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody>
        <Stacked style={{ alignItems: 'center' }}>
          <GlyphCircle name="star" color="pro" size={72} />
          <AppText role="heading" variant="title" centered>
            {t(pro ? 'upgrade.active' : limit ? `limitMet.${limit}` : 'upgrade.general')}
          </AppText>
          <AppText tone="secondary" centered>
            {t('upgrade.oneTime')}
          </AppText>
        </Stacked>
        <Card>
          {union(limit ? [limit] : [], LIMITS).map((benefit) => (
            <Inline key={benefit} testID="upgrade-benefit">
              <Glyph name="checkmark-circle" color="success" />
              <Fill>
                <AppText variant="label">{t(`withPro.${benefit}`)}</AppText>
                <AppText variant="small" tone="secondary">
                  {t('upgrade.free', { allowance: t(`withFree.${benefit}`) })}
                </AppText>
              </Fill>
            </Inline>
          ))}
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}
