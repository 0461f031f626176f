import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Card';
import { RetryNotice } from '@/components/RetryNotice';
import { bodyPadding, ScreenLayout } from '@/components/ScreenLayout';
import { SPACE } from '@/constants/tokens';
import { layoutInEffect } from '@/domain/setup';
import { isStandardLayout } from '@/domain/templateEdits';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslate } from '@/hooks/useTranslate';
import { useSession } from '@/stores/session';

import type { RouteProps } from '../routes';
import { FieldLayoutCard } from './FieldLayoutCard';
import { LetterheadCard } from './LetterheadCard';
import { SlotSections } from './SlotSections';
import { useTemplateSettings } from './useTemplateSettings';

const styles = StyleSheet.create({ screen: { flex: 1 } });

export function TemplateScreen({ navigation }: RouteProps<'Template'>) {
  const t = useTranslate();
  const pro = useSession((session) => session.pro);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  const { settings, failed, edit } = useTemplateSettings();
  const { template, slots } = settings;
  const layout = layoutInEffect(template, pro);
  useLeaveGuard(navigation, failed);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenLayout
        title={t('settings.template')}
        onBack={navigation.goBack}
        footer={failed && <RetryNotice text={t('editor.saveFailed')} onRetry={() => edit((same) => same)} />}
      >
        <ScrollViewContainer
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[bodyPadding, { paddingBottom }]}
        >
          <LetterheadCard settings={settings} edit={edit} />
          {layout !== template.layout && !isStandardLayout(template.layout) && (
            <Notice testID="layout-not-in-effect" text={t('template.notInEffect')} />
          )}
          <SlotSections slots={slots} layout={layout} edit={edit} />
          <FieldLayoutCard layout={layout} edit={edit} />
        </ScrollViewContainer>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}
