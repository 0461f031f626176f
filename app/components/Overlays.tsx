import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { useFeedback } from '@/stores/feedback';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { HStack, contentWidth } from './Stack';
import { IconCircle } from './Icon';

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim, padding: SPACE.md, justifyContent: 'center' },
  panel: {
    ...contentWidth,
    maxWidth: 420,
    flexGrow: 0,
    backgroundColor: palette.card,
    borderRadius: RADIUS.dialog,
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
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: top + SPACE.md, paddingBottom: bottom + SPACE.md },
          low && { justifyContent: 'flex-end' },
        ]}
      >
        {low && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="sheet-backdrop"
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        )}
        <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={{ padding: SPACE.lg, gap: 12 }}>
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
  const t = useTranslate();
  return (
    <Overlay low title={title} onClose={onClose}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
      <ActionButton testID="sheet-done" label={t('common.done')} onPress={onClose} />
    </Overlay>
  );
}

export function ConfirmDialog() {
  const t = useTranslate();
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const tone = question.destructive ? 'error' : 'primary';
  return (
    <Overlay title={question.title} onClose={() => question.answer(false)}>
      <View style={{ alignSelf: 'center' }}>
        <IconCircle name={question.destructive ? 'warning' : 'help'} color={tone} size={64} />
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
      <HStack wrap>
        <ActionButton
          half
          kind="tinted"
          testID="dialog-cancel"
          label={t('common.cancel')}
          onPress={() => question.answer(false)}
        />
        <ActionButton
          half
          tone={tone}
          testID="dialog-confirm"
          label={question.confirm}
          onPress={() => question.answer(true)}
        />
      </HStack>
    </Overlay>
  );
}
