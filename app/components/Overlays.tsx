import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHEET_WIDTH, SPACE } from '@/constants/tokens';
import { useKeyboardOverlap } from '@/hooks/useKeyboardOverlap';
import { makeStyles } from '@/hooks/usePalette';
import { LanguageOverride, useTranslate } from '@/hooks/useTranslate';
import { useFeedback, type OpenQuestion } from '@/stores/feedback';

import { ActionButton, ButtonRow } from './ActionButton';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconCircle } from './Icon';
import { ModalLayer } from './ModalLayer';
import { VStack } from './Stack';

const DIALOG_WIDTH = 420;

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', paddingHorizontal: SPACE.md },
  panel: { width: '100%', alignSelf: 'center', flexGrow: 0, backgroundColor: palette.card },
  sheet: {
    maxWidth: SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  sheetBody: { flexGrow: 0 },
  sheetContent: { padding: SPACE.md, paddingTop: 20, paddingBottom: SPACE.xs, gap: SPACE.gutter },
  sheetButton: { marginHorizontal: SPACE.md, marginTop: SPACE.sm, marginBottom: SPACE.gutter },
  dialog: { maxWidth: DIALOG_WIDTH, borderRadius: RADIUS.dialog },
  dialogContent: { padding: SPACE.lg, gap: SPACE.gutter },
  dialogIcon: { alignSelf: 'center' },
}));

interface BottomSheetProps {
  title: string;
  /** Ends in a tinted Cancel instead of Done, for a sheet that a choice closes. */
  cancellable?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, cancellable, onClose, children }: BottomSheetProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, useKeyboardOverlap());
  return (
    <ModalLayer title={title} onClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top + SPACE.xxl }]}>
        <AppPressable
          aria-hidden
          role="none"
          tabIndex={-1}
          testID="sheet-backdrop"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={[styles.panel, styles.sheet, { paddingBottom }]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.sheetBody}
            contentContainerStyle={styles.sheetContent}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <ActionButton
            testID="sheet-done"
            kind={cancellable ? 'tinted' : 'filled'}
            label={t(cancellable ? 'common.cancel' : 'common.done')}
            style={styles.sheetButton}
            onPress={onClose}
          />
        </View>
      </View>
    </ModalLayer>
  );
}

function DialogAnswers({ confirm, cancel, alternative, destructive, answer }: OpenQuestion) {
  const t = useTranslate();
  const half = alternative === undefined;
  const cancelButton = (
    <ActionButton
      half={half}
      kind="tinted"
      testID="dialog-cancel"
      label={cancel ?? t('common.cancel')}
      onPress={() => answer(false)}
    />
  );
  const confirmButton = (
    <ActionButton
      half={half}
      tone={destructive ? 'error' : 'primary'}
      testID="dialog-confirm"
      label={confirm}
      onPress={() => answer(true)}
    />
  );
  return half ? (
    <ButtonRow>
      {cancelButton}
      {confirmButton}
    </ButtonRow>
  ) : (
    <VStack>
      {confirmButton}
      <ActionButton
        kind="tinted"
        testID="dialog-alternative"
        label={alternative}
        onPress={() => answer('alternative')}
      />
      {cancelButton}
    </VStack>
  );
}

export function ConfirmDialog() {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const { title, subject, message, destructive, language, answer } = question;
  return (
    <LanguageOverride value={language}>
      <ModalLayer title={title} onClose={() => answer(false)}>
        <View
          style={[
            styles.scrim,
            styles.centered,
            { paddingTop: top + SPACE.md, paddingBottom: bottom + SPACE.md },
          ]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={[styles.panel, styles.dialog]}
            contentContainerStyle={styles.dialogContent}
          >
            <View style={styles.dialogIcon}>
              <IconCircle
                name={destructive ? 'warning' : 'help'}
                color={destructive ? 'error' : 'primary'}
                size={64}
              />
            </View>
            <AppText role="heading" variant="heading" centered>
              {title}
            </AppText>
            {!!subject && (
              <AppText variant="strong" centered>
                {subject}
              </AppText>
            )}
            <AppText variant="detail" tone="secondary" centered>
              {message}
            </AppText>
            <DialogAnswers key={title} {...question} />
          </ScrollView>
        </View>
      </ModalLayer>
    </LanguageOverride>
  );
}
