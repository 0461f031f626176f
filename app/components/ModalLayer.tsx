import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useBrowserBack } from '@/hooks/useBrowserBack';

import { LayerToast } from './ToastBar';

const FADE_MS = 180;

interface ModalLayerProps {
  /** For screen readers. */
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window, for a sheet, a dialog or a full-screen modal. */
export function ModalLayer({ title, onClose, children }: ModalLayerProps) {
  const reducedMotion = useReducedMotion();
  useBrowserBack(onClose);
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  // iOS does not present a Modal while another is open or closing, as when a menu's item asks a question.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay>
        <Animated.View
          aria-modal
          entering={FadeIn.duration(FADE_MS)}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={onClose}
          onStartShouldSetResponder={() => true}
        >
          {children}
          <LayerToast />
        </Animated.View>
      </FullWindowOverlay>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
      <LayerToast />
    </Modal>
  );
}
