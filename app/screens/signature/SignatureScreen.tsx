import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Inline } from '@/components/Arrangement';
import { BlockCards } from '@/components/BlockCards';
import { NameChips } from '@/components/Chips';
import { bodyPadding, ScreenFrame } from '@/components/ScreenFrame';
import { TextField } from '@/components/TextField';
import { isBlank } from '@/domain/formats';
import { contextOf } from '@/domain/signing';
import { findClient, narrow } from '@/domain/suggestions';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMemory } from '@/hooks/useMemory';
import { translator } from '@/locales';
import { haptics } from '@/platform/haptics';
import { confirmedBlocks } from '@/services/pdf/reportDocument';
import { attempt } from '@/stores/attempt';
import { reportOf, useDraft } from '@/stores/draft';
import { signReport } from '@/stores/reportLifecycle';
import { isPro, setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';
import { createDrawing } from './drawing';
import { ReportLanguage } from './ReportLanguage';
import { SignaturePad, type PadHandle } from './SignaturePad';

const PAD_SHARE_OF_SCREEN = 0.26;

export function SignatureScreen({ navigation }: RouteProps<'Signature'>) {
  const report = useDraft(reportOf);
  const setup = useSession(setupOf);
  const language = report.language ?? setup.settings.language;
  const t = translator(language);
  const [drawing] = useState(createDrawing);
  const hasRealInk = useStore(drawing, (ink) => ink.hasRealInk);
  const [signerName, setSignerName] = useState('');
  const pad = useRef<PadHandle>(null);
  const padHeight = useWindowDimensions().height * PAD_SHARE_OF_SCREEN;
  const liftGuard = useLeaveGuard(navigation, hasRealInk, 'sign.leave');
  const memory = useMemory(report.id);
  const signers = findClient(memory, report.clientName)?.signers ?? [];

  const confirm = () =>
    attempt(async () => {
      await signReport({ signerName, signaturePng: (await pad.current?.snapshot()) ?? '' });
      haptics.success();
      liftGuard();
      navigation.replace('Preview');
    }, 'sign.failed');

  // The pad lies outside the scrolling summary, which would take its strokes.
  const footer = (
    <>
      <AppText variant="label">{t('sign.sentence')}</AppText>
      <TextField
        testID="signer-name"
        autoCapitalize="words"
        autoCorrect={false}
        label={t('sign.name')}
        value={signerName}
        error={hasRealInk && isBlank(signerName)}
        onChangeText={setSignerName}
      />
      <NameChips
        testID="signer-suggestion"
        items={narrow(signers, signerName)}
        onPick={({ name }) => setSignerName(name)}
      />
      <SignaturePad ref={pad} drawing={drawing} label={t('sign.pad')} maxHeight={padHeight} />
      <Inline>
        <ActionButton
          grow
          kind="tinted"
          testID="signature-clear"
          label={t('sign.clear')}
          onPress={drawing.getState().clear}
        />
        <ActionButton
          grow
          testID="signature-confirm"
          disabled={!hasRealInk || isBlank(signerName)}
          label={t('sign.confirm')}
          onPress={confirm}
        />
      </Inline>
    </>
  );
  return (
    // The keyboard may cover the pad, but never the name above it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-padHeight} style={{ flex: 1 }}>
      <ScreenFrame
        title={t('sign.title')}
        onBack={navigation.goBack}
        footer={footer}
        action={<ReportLanguage language={language} />}
      >
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={bodyPadding}
        >
          <BlockCards blocks={confirmedBlocks(report, contextOf(report, setup, isPro()), language)} />
        </ScrollView>
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}
