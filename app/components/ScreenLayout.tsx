import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/tokens';
import { useBottomBar } from '@/hooks/useBottomBar';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ModalLayer } from './ModalLayer';
import { Fill, HStack, longColumn, contentWidth } from './Stack';

export const bodyPadding = { ...contentWidth, padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.gutter };
export const barPadding = {
  ...contentWidth,
  paddingHorizontal: SPACE.md,
  paddingVertical: 10,
  gap: SPACE.sm,
};

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    ...contentWidth,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    gap: SPACE.gutter,
    minHeight: 64,
  },
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.hairline },
  barContent: barPadding,
  body: { ...bodyPadding, ...longColumn },
}));

interface PageProps {
  /** Without one there is no header. */
  title?: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  /** The main actions, fixed within reach of the thumb. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

type PageFrameProps = PageProps & {
  leading: ReactNode;
  large?: boolean;
  onBarLayout?: ViewProps['onLayout'];
};

function PageFrame({
  title,
  large,
  subtitle,
  leading,
  action,
  footer,
  onBarLayout,
  testID,
  children,
}: PageFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View testID={testID} style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && (
        <HStack style={styles.header}>
          {leading}
          <Fill>
            <AppText role="heading" variant={large ? 'title' : 'heading'}>
              {title}
            </AppText>
            {subtitle}
          </Fill>
          {action}
        </HStack>
      )}
      <Fill>{children}</Fill>
      {footer && (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]} onLayout={onBarLayout}>
          <View style={styles.barContent}>{footer}</View>
        </View>
      )}
    </View>
  );
}

export function ScreenLayout({
  icon,
  onBack,
  action,
  ...page
}: PageProps & { icon?: IconName; onBack?: () => void }) {
  const t = useTranslate();
  const focused = useIsFocused();
  const onBarLayout = useBottomBar(focused, !!page.footer);
  useBrowserBack(onBack);
  const leading = onBack ? (
    <IconButton
      testID={focused ? 'back' : undefined}
      icon="chevron-back"
      label={t('common.back')}
      onPress={onBack}
    />
  ) : (
    icon && <Icon name={icon} color="accent" size={28} />
  );
  return (
    <PageFrame
      {...page}
      large={!onBack}
      leading={leading}
      action={focused && action}
      onBarLayout={onBarLayout}
    />
  );
}

/** A page over the screen, which stays mounted and keeps its state. */
export function FullScreenModal({ onClose, ...page }: PageProps & { title: string; onClose: () => void }) {
  const t = useTranslate();
  return (
    <ModalLayer title={page.title} onClose={onClose}>
      <PageFrame
        {...page}
        leading={<IconButton testID="modal-close" icon="close" label={t('common.back')} onPress={onClose} />}
      />
    </ModalLayer>
  );
}

export function ScrollBody({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={80}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().body, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
