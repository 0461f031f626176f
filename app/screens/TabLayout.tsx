import { useIsFocused } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ActionButton';
import type { IconName } from '@/components/Icon';
import { barPadding, ScreenLayout } from '@/components/ScreenLayout';
import { SPACE, TAB_BAR_HEIGHT } from '@/constants/tokens';
import { useBottomBar } from '@/hooks/useBottomBar';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import type { TabProps } from './routes';

const UNMEASURED_HEIGHT = 200;

const BarHeight = createContext(UNMEASURED_HEIGHT);

const useStyles = makeStyles((palette) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  glass: {
    // Android draws no blur, so text would show through.
    backgroundColor: Platform.OS === 'android' ? palette.card : palette.glass,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  actions: { ...barPadding, paddingBottom: SPACE.xs },
}));

/** Ends a tab's list, so that its last row can scroll clear of the bar. */
export const TabListEnd = () => <View style={{ height: useContext(BarHeight) }} />;

type TabLayoutProps = TabProps & {
  title: string;
  icon: IconName;
  mainAction: ReactNode;
  children: ReactNode;
};

/** A tab's screen. It draws the one backing that its main action shares with the tabs. */
export function TabLayout({ navigation, title, icon, mainAction, children }: TabLayoutProps) {
  const t = useTranslate();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;
  const [barHeight, setBarHeight] = useState(UNMEASURED_HEIGHT);
  const onBarLayout = useBottomBar(useIsFocused());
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
      <BarHeight value={barHeight}>{children}</BarHeight>
      <BlurView intensity={80} style={styles.bar}>
        <View
          style={[styles.glass, { paddingBottom }]}
          onLayout={(event) => {
            onBarLayout(event);
            setBarHeight(event.nativeEvent.layout.height || barHeight);
          }}
        >
          <View style={styles.actions}>{mainAction}</View>
        </View>
      </BlurView>
    </ScreenLayout>
  );
}
