import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ActionButton';
import { contentWidth } from '@/components/Stack';
import type { IconName } from '@/components/Icon';
import { ScreenLayout } from '@/components/ScreenLayout';
import { RADIUS, SPACE, TAB_BAR_HEIGHT } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import type { TabProps } from './routes';

/** Room at the end of a tab's list for the main action and the tab bar. */
export const TAB_CLEARANCE = 200;

export function TabLayout({
  navigation,
  title,
  icon,
  mainAction,
  children,
}: TabProps & { title: string; icon: IconName; mainAction: ReactNode; children: ReactNode }) {
  const t = useTranslate();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 12;
  return (
    <ScreenLayout
      title={title}
      icon={icon}
      action={
        <IconButton
          testID="open-settings"
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {children}
      <View style={[contentWidth, { position: 'absolute', bottom, paddingHorizontal: SPACE.md }]}>
        {/* The list must not show through a disabled button. */}
        <View style={{ backgroundColor: usePalette().background, borderRadius: RADIUS.card }}>
          {mainAction}
        </View>
      </View>
    </ScreenLayout>
  );
}
