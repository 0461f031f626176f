import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIFTED_SHADOW, RADIUS, SPACE } from '@/constants/tokens';
import { themed } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { showToast, useFeedback } from '@/stores/feedback';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Fill, Inline, readingWidth } from './Arrangement';
import { Chip } from './Chips';
import { Glyph, GlyphCircle } from './Glyph';

const TOAST_MS = { plain: 3000, lingering: 7000 };

const useLook = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim, padding: SPACE.md, justifyContent: 'center' },
  panel: {
    ...readingWidth,
    maxWidth: 420,
    flexGrow: 0,
    backgroundColor: palette.card,
    borderRadius: RADIUS.dialog,
  },
  toastLayer: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  toast: {
    ...readingWidth,
    backgroundColor: palette.raised,
    borderRadius: RADIUS.card,
    padding: 12,
    boxShadow: LIFTED_SHADOW,
  },
}));

function Overlay({
  title,
  onClose,
  low,
  children,
}: {
  title: string;
  onClose: () => void;
  low?: boolean;
  children: ReactNode;
}) {
  const look = useLook();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[look.scrim, low && { justifyContent: 'flex-end', paddingBottom: bottom + SPACE.md }]}>
        <ScrollView style={look.panel} contentContainerStyle={{ padding: SPACE.lg, gap: 12 }}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

export function BottomSheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const t = useWords();
  return (
    <Overlay low title={title} onClose={onClose}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
      <ActionButton label={t('common.done')} onPress={onClose} />
    </Overlay>
  );
}

export function QuestionDialog() {
  const t = useWords();
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const tone = question.destructive ? 'error' : 'primary';
  return (
    <Overlay title={question.title} onClose={() => question.answer(false)}>
      <View style={{ alignSelf: 'center' }}>
        <GlyphCircle name={question.destructive ? 'warning' : 'help'} color={tone} size={64} />
      </View>
      <AppText role="heading" variant="heading" centered>
        {question.title}
      </AppText>
      {!!question.subject && (
        <AppText variant="strong" centered>
          {question.subject}
        </AppText>
      )}
      <AppText variant="detail" tone="secondary" centered>
        {question.message}
      </AppText>
      <Inline>
        <ActionButton
          grow
          kind="tinted"
          testID="dialog-cancel"
          label={t('common.cancel')}
          onPress={() => question.answer(false)}
        />
        <ActionButton
          grow
          tone={tone}
          testID="dialog-confirm"
          label={question.confirm}
          onPress={() => question.answer(true)}
        />
      </Inline>
    </Overlay>
  );
}

/** At the top, where no keyboard hides it. Taps pass through unless it offers Undo. */
export function ToastBar() {
  const t = useWords();
  const look = useLook();
  const { top } = useSafeAreaInsets();
  const toast = useFeedback((feedback) => feedback.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => showToast(undefined),
      toast.tone === 'success' ? TOAST_MS.plain : TOAST_MS.lingering,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { undo } = toast;
  return (
    <View style={[look.toastLayer, { top: top + 64 }]}>
      <Inline testID="toast" role="alert" style={[look.toast, { pointerEvents: undo ? 'auto' : 'none' }]}>
        <Glyph name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color={toast.tone} />
        <Fill>
          <AppText variant="label">{toast.message}</AppText>
        </Fill>
        {undo && (
          <Chip
            testID="undo"
            label={t('common.undo')}
            onPress={() => {
              showToast(undefined);
              undo();
            }}
          />
        )}
      </Inline>
    </View>
  );
}
