import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { HStack } from '@/components/Stack';
import { BlockCards } from '@/components/BlockCards';
import { NameChips } from '@/components/Chips';
import { ReportLanguage } from '@/components/ReportLanguage';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TextField } from '@/components/TextField';
import { isBlank } from '@/domain/formats';
import { customerLanguage } from '@/domain/report';
import { contextOf } from '@/domain/signing';
import { findClient, filterByQuery } from '@/domain/suggestions';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTextScale } from '@/hooks/useTextScale';
import { translator } from '@/locales';
import { haptics } from '@/platform/haptics';
import { confirmedBlocks } from '@/services/pdf/reportDocument';
import { runAction } from '@/stores/runAction';
import { getReport, useDrafts } from '@/stores/draft';
import { signReport } from '@/stores/reportLifecycle';
import { isPro, setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';
import { createDrawing } from './drawing';
import { SignaturePad, type PadHandle } from './SignaturePad';
import { SummaryScroller } from './SummaryScroller';

const PAD_SHARE_OF_SCREEN = 0.26;
/** Below this height at the standard text size, a fixed name field would leave no room for the summary. */
const ROOMY_HEIGHT = 720;

export function SignatureScreen({ navigation, route }: RouteProps<'Signature'>) {
  const { reportId } = route.params;
  const report = useDrafts(() => getReport(reportId));
  const setup = useSession(setupOf);
  const language = customerLanguage(report, setup);
  const t = translator(language);
  const [drawing] = useState(createDrawing);
  const hasRealInk = useStore(drawing, (ink) => ink.hasRealInk);
  const [signerName, setSignerName] = useState('');
  const [typingName, setTypingName] = useState(false);
  const pad = useRef<PadHandle>(null);
  const { height } = useWindowDimensions();
  const padHeight = height * PAD_SHARE_OF_SCREEN;
  const cramped = height < ROOMY_HEIGHT * useTextScale();
  const nameMissing = hasRealInk && isBlank(signerName);
  const saveAndUnguard = useLeaveGuard(navigation, hasRealInk, 'sign.leave');
  const suggestions = useSuggestions(report.id);
  const signers = findClient(suggestions, report.clientName)?.signers ?? [];

  const confirm = () =>
    runAction(async () => {
      await saveAndUnguard(async () =>
        signReport(reportId, { signerName, signaturePng: (await pad.current?.snapshot()) ?? '' }),
      );
      haptics.success();
      navigation.replace('Preview', { kind: 'report', reportId });
    }, 'sign.failed');

  const signer = (
    <>
      <AppText variant="label">{t('sign.sentence')}</AppText>
      <TextField
        testID="signer-name"
        autoCapitalize="words"
        autoCorrect={false}
        label={t('sign.name')}
        value={signerName}
        error={nameMissing && t('common.required')}
        onFocus={() => setTypingName(true)}
        onBlur={() => setTypingName(false)}
        onChangeText={setSignerName}
      />
      <NameChips
        testID="signer-suggestion"
        items={filterByQuery(signers, signerName)}
        onPick={({ name }) => setSignerName(name)}
      />
    </>
  );
  // The pad lies outside the scrolling summary, which would take its strokes.
  const footer = (
    <>
      {!cramped && signer}
      <SignaturePad ref={pad} drawing={drawing} label={t('sign.pad')} maxHeight={padHeight} />
      <HStack wrap>
        <ActionButton
          half
          kind="tinted"
          testID="signature-clear"
          label={t('sign.clear')}
          onPress={drawing.getState().clear}
        />
        <ActionButton
          half
          testID="signature-confirm"
          disabled={!hasRealInk || isBlank(signerName)}
          label={t('sign.confirm')}
          onPress={confirm}
        />
      </HStack>
    </>
  );
  return (
    // The keyboard may cover the pad, but never the name above it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-padHeight} style={{ flex: 1 }}>
      <ScreenLayout
        title={t('sign.title')}
        onBack={navigation.goBack}
        footer={footer}
        action={<ReportLanguage reportId={reportId} language={language} />}
      >
        <SummaryScroller moreLabel={t('sign.more')} showEnd={cramped && (nameMissing || typingName)}>
          <BlockCards blocks={confirmedBlocks(report, contextOf(report, setup, isPro()), language)} />
          {cramped && signer}
        </SummaryScroller>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}
