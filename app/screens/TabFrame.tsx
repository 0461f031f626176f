import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ActionButton';
import { readingWidth } from '@/components/Arrangement';
import type { GlyphName } from '@/components/Glyph';
import { ScreenFrame } from '@/components/ScreenFrame';
import { RADIUS, SPACE, TAB_BAR_HEIGHT } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

import type { TabProps } from './routes';

/** Room at the end of a tab's list for the main action and the tab bar. */
export const TAB_CLEARANCE = 200;

export function TabFrame({
  navigation,
  title,
  icon,
  mainAction,
  children,
}: TabProps & { title: string; icon: GlyphName; mainAction: ReactNode; children: ReactNode }) {
  const t = useWords();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 12;
  return (
    <ScreenFrame
      title={title}
      icon={icon}
      action={
        <RoundButton
          testID="open-settings"
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {children}
      <View style={[readingWidth, { position: 'absolute', bottom, paddingHorizontal: SPACE.md }]}>
        {/* The list must not show through a disabled button. */}
        <View style={{ backgroundColor: usePalette().background, borderRadius: RADIUS.card }}>
          {mainAction}
        </View>
      </View>
    </ScreenFrame>
  );
}
