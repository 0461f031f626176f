import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from './ActionButton';
import { AppText } from './AppText';
import { Fill, HStack, longColumn, contentWidth } from './Stack';
import { Icon, type IconName } from './Icon';

export const bodyPadding = { ...contentWidth, padding: SPACE.md, paddingTop: SPACE.sm, gap: 12 };

interface ScreenLayoutProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  onBack?: () => void;
  action?: ReactNode;
  /** The main actions, fixed within reach of the thumb. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

export function ScreenLayout({
  title,
  subtitle,
  icon,
  onBack,
  action,
  footer,
  testID,
  children,
}: ScreenLayoutProps) {
  const t = useTranslate();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <Fill testID={testID} style={{ backgroundColor: palette.background, paddingTop: insets.top }}>
      <HStack
        style={[
          contentWidth,
          { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: 12, minHeight: 64 },
        ]}
      >
        {onBack && (
          <IconButton
            testID={focused ? 'back' : undefined}
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {icon && <Icon name={icon} color="accent" size={28} />}
        <Fill>
          <AppText role="heading" variant={onBack ? 'heading' : 'title'}>
            {title}
          </AppText>
          {subtitle}
        </Fill>
        {focused && action}
      </HStack>
      <Fill>{children}</Fill>
      {footer && (
        <View
          style={{
            backgroundColor: palette.card,
            borderTopWidth: 1,
            borderColor: palette.hairline,
            paddingBottom: insets.bottom,
          }}
        >
          <View style={[contentWidth, { paddingHorizontal: SPACE.md, paddingVertical: 12, gap: SPACE.sm }]}>
            {footer}
          </View>
        </View>
      )}
    </Fill>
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
      contentContainerStyle={[bodyPadding, longColumn, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
