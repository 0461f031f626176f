import { useEffect, useId } from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { LIFTED_SHADOW, RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { useBottomBarHeight } from '@/hooks/useBottomBar';
import { useKeyboardOverlap } from '@/hooks/useKeyboardOverlap';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast, useFeedback, type Toast } from '@/stores/feedback';

import { TextButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { FlexItem, HStack, contentWidth } from './Stack';

const TOAST_MS = { plain: 3000, lingering: 7000 };
const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  secondary: 'information-circle',
} as const;

const useStyles = makeStyles((palette) => ({
  layer: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  toast: {
    ...contentWidth,
    justifyContent: 'flex-end',
    rowGap: 0,
    minHeight: TARGET.min,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: palette.toast,
    borderRadius: RADIUS.card,
    boxShadow: LIFTED_SHADOW,
  },
  error: { backgroundColor: palette.errorToast },
  passive: { pointerEvents: 'none' },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.gutter },
}));

/** The sheets and dialogs that are open, the one in front last. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Taps pass through it unless it offers Undo. */
function ToastCard({ toast: { message, tone, undo }, position }: { toast: Toast; position: ViewStyle }) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={[styles.layer, !undo && styles.passive, position]}>
      <HStack wrap testID="toast" role="alert" style={[styles.toast, tone === 'error' && styles.error]}>
        <FlexItem minWidth={130} style={styles.message}>
          <Icon name={ICONS[tone]} color="onToast" />
          <AppText variant="label" tone="onToast">
            {message}
          </AppText>
        </FlexItem>
        {undo && (
          <TextButton
            testID="undo"
            tone="toastAction"
            label={t('common.undo')}
            onPress={() => {
              showToast(undefined);
              return undo();
            }}
          />
        )}
      </HStack>
    </View>
  );
}

function BottomToast({ toast }: { toast: Toast }) {
  const covered = Math.max(useSafeAreaInsets().bottom, useBottomBarHeight(), useKeyboardOverlap());
  return <ToastCard toast={toast} position={{ bottom: covered + SPACE.sm }} />;
}

/** Above the bottom bar, or above the keyboard while that is open. */
export function ToastBar() {
  const toast = useFeedback((feedback) => feedback.toast);
  const covered = useLayers(({ ids }) => ids.length > 0);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const brief = toast.tone === 'success' && !toast.undo;
    const timer = setTimeout(() => showToast(undefined), brief ? TOAST_MS.plain : TOAST_MS.lingering);
    return () => clearTimeout(timer);
  }, [toast]);
  return !toast || (covered && toast.tone === 'error') ? null : <BottomToast toast={toast} />;
}

/** A sheet covers the toast's usual place, so it shows an error itself, at the top. */
export function LayerToast() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const toast = useFeedback((feedback) => feedback.toast);
  const inFront = useLayers(({ ids }) => ids[ids.length - 1] === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return inFront && toast?.tone === 'error' ? (
    <ToastCard toast={toast} position={{ top: top + SPACE.sm }} />
  ) : null;
}
