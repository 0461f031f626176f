import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIFTED_SHADOW, RADIUS, SPACE } from '@/constants/tokens';
import { themed } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { showToast, useFeedback } from '@/stores/feedback';

import { AppText } from './AppText';
import { Column, Inline, readingWidth } from './Arrangement';
import { Chip } from './Chips';
import { Glyph } from './Glyph';

const TOAST_MS = { plain: 3000, lingering: 7000 };

const useLook = themed((palette) => ({
  layer: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  toast: {
    ...readingWidth,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    padding: 12,
    boxShadow: LIFTED_SHADOW,
  },
}));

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
    <View style={[look.layer, { top: top + 64 }]}>
      <Inline
        wrap
        testID="toast"
        role="alert"
        style={[look.toast, { pointerEvents: undo ? 'auto' : 'none' }]}
      >
        <Column least={130}>
          <Inline>
            <Glyph name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color={toast.tone} />
            <AppText variant="label">{toast.message}</AppText>
          </Inline>
        </Column>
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
