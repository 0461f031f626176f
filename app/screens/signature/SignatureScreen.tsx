import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ScreenLayout } from '@/components/ScreenLayout';
import { contentWidth, Fill, VStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { isBlank } from '@/domain/formats';
import { customerLanguage } from '@/domain/report';
import type { Report } from '@/domain/schemas';
import { contextOf } from '@/domain/signing';
import { useBottomBarHeight } from '@/hooks/useBottomBar';
import { useKeyboardOverlap } from '@/hooks/useKeyboardOverlap';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMeasured } from '@/hooks/useMeasured';
import { LanguageOverride, useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import type { MessageKey } from '@/locales';
import { haptics } from '@/platform/haptics';
import { reportBlocks } from '@/services/pdf/reportBlocks';
import { useDrafts } from '@/stores/draft';
import { showToast } from '@/stores/feedback';
import { signReport } from '@/stores/reportLifecycle';
import { runAction } from '@/stores/runAction';
import { setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';
import { createDrawing, type Drawing } from './drawing';
import { ReportSummary } from './ReportSummary';
import { SignaturePad, type PadHandle } from './SignaturePad';
import { SignerName } from './SignerName';
import { SigningHeader } from './SigningHeader';
import { SummaryScroller } from './SummaryScroller';
import { useLargeText } from './useLargeText';
import { WholeReport } from './WholeReport';

/** The summary gets briefer to leave the pad this share of the room, and scrolls to leave it its least height. */
const PAD_SHARE = 0.27;
const MIN_PAD_HEIGHT = { standard: 128, largeText: 168 };
/** A pad that is taller than wide invites a signature that prints tiny. */
const MAX_PAD_HEIGHT = 480;
/** Around and between the header, the summary and the name. */
const SPACING = 4 * SPACE.sm;

const styles = StyleSheet.create({
  padArea: {
    flexGrow: 1,
    flexShrink: 0,
    maxHeight: MAX_PAD_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});

const inkOf = ({ hasSignature, bounds }: Drawing) => (hasSignature ? 'signature' : bounds ? 'dots' : 'none');

/** What is still missing for Confirm. */
function padCaption(ink: ReturnType<typeof inkOf>, hasName: boolean): MessageKey {
  if (ink === 'none') return hasName ? 'sign.pad' : 'sign.nameAndPad';
  if (ink === 'dots') return 'sign.tooShort';
  return hasName ? 'sign.title' : 'sign.nameMissing';
}

const hideToast = () => showToast(undefined);

type Navigation = RouteProps<'Signature'>['navigation'];

function SignatureForm({ report, navigation }: { report: Report; navigation: Navigation }) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const setup = useSession(setupOf);
  const pro = useSession((session) => session.pro);
  const context = useMemo(() => contextOf(report, setup, pro), [report, setup, pro]);
  const blocks = useMemo(() => reportBlocks(report, context, language).printed, [report, context, language]);

  const pad = useRef<PadHandle>(null);
  const [drawing] = useState(createDrawing);
  const ink = useStore(drawing, inkOf);
  const [signerName, setSignerName] = useState('');
  const [typing, setTyping] = useState(false);
  const [reading, setReading] = useState(false);
  const [saving, setSaving] = useState(false);
  const hasName = !isBlank(signerName);
  const nameMissing = ink === 'signature' && !hasName;
  const saveAndUnguard = useLeaveGuard(navigation, ink === 'signature', 'sign.leave');

  const [body, measureBody] = useMeasured();
  const [header, measureHeader] = useMeasured();
  const [signer, measureSigner] = useMeasured();
  const summaryRoom =
    body && header && signer ? body.height * (1 - PAD_SHARE) - header.height - signer.height - SPACING : 0;
  const minPadHeight = MIN_PAD_HEIGHT[useLargeText() ? 'largeText' : 'standard'];
  // The keyboard may cover the pad, but never the name above it.
  const padHeight = Math.max(minPadHeight, useKeyboardOverlap() - useBottomBarHeight());

  // The editor's messages are not for the customer, nor these for the next screen.
  useEffect(() => {
    hideToast();
    return hideToast;
  }, []);

  async function confirm() {
    hideToast();
    setSaving(true);
    drawing.getState().endTouches();
    const save = async () => {
      if (!pad.current) throw new Error('The pad is not shown');
      await signReport(report.id, { signerName, signaturePng: await pad.current.snapshot() });
    };
    if (!(await runAction(() => saveAndUnguard(save), 'sign.failed', t))) return setSaving(false);
    haptics.success();
    navigation.replace('Preview', { kind: 'report', reportId: report.id });
  }

  const isPalm = () => drawing.getState().isWriting();
  const footer = (
    <ButtonRow>
      <ActionButton
        narrow
        kind="tinted"
        testID="signature-clear"
        disabled={saving}
        label={t('sign.clear')}
        onPress={() => isPalm() || drawing.getState().clear()}
      />
      <ActionButton
        wide
        testID="signature-confirm"
        disabled={ink !== 'signature' || !hasName}
        busy={saving}
        label={t('sign.confirm')}
        onPress={() => isPalm() || confirm()}
      />
    </ButtonRow>
  );
  return (
    <ScreenLayout footer={footer}>
      <Fill style={contentWidth} onLayout={measureBody}>
        <SummaryScroller showEnd={nameMissing || typing}>
          <SigningHeader
            report={report}
            company={context.company}
            disabled={saving}
            onBack={navigation.goBack}
            onLayout={measureHeader}
          />
          <ReportSummary
            report={report}
            blocks={blocks}
            room={summaryRoom}
            onReadAll={() => setReading(!saving)}
          />
          <VStack onLayout={measureSigner}>
            <AppText variant="detail">{t('sign.sentence')}</AppText>
            <SignerName
              report={report}
              name={signerName}
              isMissing={nameMissing}
              disabled={saving}
              onChange={setSignerName}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
            />
          </VStack>
        </SummaryScroller>
        {/* Outside the scrolling part, which would take the strokes. */}
        <View testID="signature-area" style={[styles.padArea, { flexBasis: padHeight }]}>
          <SignaturePad
            ref={pad}
            drawing={drawing}
            caption={t(padCaption(ink, hasName))}
            isError={nameMissing || ink === 'dots'}
            disabled={saving}
          />
        </View>
      </Fill>
      {reading && (
        <WholeReport report={report} context={context} blocks={blocks} onClose={() => setReading(false)} />
      )}
    </ScreenLayout>
  );
}

/** The customer's screen, all of it in the report's language. */
export function SignatureScreen({ navigation, route }: RouteProps<'Signature'>) {
  const report = useDrafts((drafts) => drafts[route.params.reportId]?.report);
  const setup = useSession(setupOf);
  if (!report) return null;
  return (
    <LanguageOverride value={customerLanguage(report, setup)}>
      <SignatureForm report={report} navigation={navigation} />
    </LanguageOverride>
  );
}
