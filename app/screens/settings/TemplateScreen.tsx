import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { Notice } from '@/components/Card';
import { RetryNotice } from '@/components/RetryNotice';
import { bodyPadding, ScreenLayout } from '@/components/ScreenLayout';
import { SPACE } from '@/constants/tokens';
import { groupBySection } from '@/domain/slots';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslate } from '@/hooks/useTranslate';
import { currentSetup, useSession } from '@/stores/session';
import { saveTemplate } from '@/stores/settings';

import type { RouteProps } from '../routes';
import { PdfOptions } from './PdfOptions';
import { SlotSection } from './SlotSection';

export function TemplateScreen({ navigation }: RouteProps<'Template'>) {
  const t = useTranslate();
  const pro = useSession((session) => session.pro);
  const [form, setForm] = useState(() => ({
    template: currentSetup().template,
    slots: currentSetup().slots,
  }));
  const [failed, setFailed] = useState(false);
  useLeaveGuard(navigation, failed);
  function change(patch: Partial<typeof form>) {
    const next = { ...form, ...patch };
    setForm(next);
    saveTemplate(next).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScreenLayout
        title={t('settings.template')}
        onBack={navigation.goBack}
        footer={failed && <RetryNotice text={t('editor.saveFailed')} onRetry={() => change({})} />}
      >
        <ScrollViewContainer
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[bodyPadding, { paddingBottom: SPACE.xxl }]}
        >
          <PdfOptions template={form.template} onChange={(template) => change({ template })} />
          {!pro && <Notice tone="secondary" text={t('template.freeHint')} />}
          {groupBySection(form.slots).map(({ section, slots }) => (
            <SlotSection
              key={section}
              title={t(`section.${section}`)}
              shown={slots}
              all={form.slots}
              onChange={(next) => change({ slots: next })}
            />
          ))}
        </ScrollViewContainer>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}
