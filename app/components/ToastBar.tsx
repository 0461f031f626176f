import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIFTED_SHADOW, RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast, useFeedback } from '@/stores/feedback';

import { AppText } from './AppText';
import { FlexItem, HStack, contentWidth } from './Stack';
import { Chip } from './Chips';
import { Icon } from './Icon';

const TOAST_MS = { plain: 3000, lingering: 7000 };

const useStyles = makeStyles((palette) => ({
  layer: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  toast: {
    ...contentWidth,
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
  const t = useTranslate();
  const styles = useStyles();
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
    <View style={[styles.layer, { top: top + 64 }]}>
      <HStack
        wrap
        testID="toast"
        role="alert"
        style={[styles.toast, { pointerEvents: undo ? 'auto' : 'none' }]}
      >
        <FlexItem minWidth={130}>
          <HStack>
            <Icon name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color={toast.tone} />
            <AppText variant="label">{toast.message}</AppText>
          </HStack>
        </FlexItem>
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
      </HStack>
    </View>
  );
}
