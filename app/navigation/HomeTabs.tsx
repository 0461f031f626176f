import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { contentWidth } from '@/components/Stack';
import { Icon } from '@/components/Icon';
import { AppPressable } from '@/components/AppPressable';
import { RADIUS, SPACE, TAB_BAR_HEIGHT, tint } from '@/constants/tokens';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { ReportsTab } from '@/screens/home/ReportsTab';
import { MonthlyTab } from '@/screens/monthly/MonthlyTab';

const Tabs = createBottomTabNavigator();
const TABS = [
  ['reports', 'document-text'],
  ['monthly', 'calendar'],
] as const;

const useStyles = makeStyles((palette) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { ...contentWidth, flexDirection: 'row', height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center' },
  tile: { paddingHorizontal: SPACE.md, paddingVertical: 2, borderRadius: RADIUS.control },
  activeTile: { backgroundColor: tint(palette.accent) },
}));

/** It lies on the backing that each tab's `TabLayout` draws. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslate();
  const styles = useStyles();
  useBrowserBack(state.index > 0 ? () => navigation.navigate('reports') : undefined);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(([name, icon], index) => {
          const active = index === state.index;
          const tone = active ? 'accent' : 'secondary';
          return (
            <AppPressable
              key={name}
              role="tab"
              aria-selected={active}
              testID={`tab-${name}`}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.tile, active && styles.activeTile]}>
                <Icon name={active ? icon : `${icon}-outline`} color={tone} />
              </View>
              <AppText variant="tab" tone={tone}>
                {t(`home.${name}`)}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

export const HomeTabs = () => (
  <Tabs.Navigator tabBar={(bar) => <TabBar {...bar} />} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="reports" component={ReportsTab} />
    <Tabs.Screen name="monthly" component={MonthlyTab} />
  </Tabs.Navigator>
);
