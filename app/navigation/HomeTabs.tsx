import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { readingWidth } from '@/components/Arrangement';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE, TAB_BAR_HEIGHT, tint } from '@/constants/tokens';
import { themed } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { HistoryTab } from '@/screens/home/HistoryTab';
import { MonthlyTab } from '@/screens/monthly/MonthlyTab';

const Tabs = createBottomTabNavigator();
const TABS = [
  ['reports', 'document-text'],
  ['monthly', 'calendar'],
] as const;

const useLook = themed((palette) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  glass: { backgroundColor: palette.glass, borderTopWidth: 1, borderColor: palette.hairline },
  tabs: { ...readingWidth, flexDirection: 'row', height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center' },
  tile: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.control },
  activeTile: { backgroundColor: tint(palette.accent) },
}));

function GlassTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useWords();
  const look = useLook();
  return (
    <BlurView style={look.bar}>
      <View style={[look.glass, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={look.tabs}>
          {TABS.map(([name, icon], index) => {
            const active = index === state.index;
            const tone = active ? 'accent' : 'secondary';
            return (
              <Tappable
                key={name}
                role="tab"
                aria-selected={active}
                testID={`tab-${name}`}
                style={look.tab}
                onPress={() => navigation.navigate(name)}
              >
                <View style={[look.tile, active && look.activeTile]}>
                  <Glyph name={active ? icon : `${icon}-outline`} color={tone} />
                </View>
                <AppText variant="tab" tone={tone}>
                  {t(`home.${name}`)}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </View>
    </BlurView>
  );
}

export const HomeTabs = () => (
  <Tabs.Navigator tabBar={(bar) => <GlassTabBar {...bar} />} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="reports" component={HistoryTab} />
    <Tabs.Screen name="monthly" component={MonthlyTab} />
  </Tabs.Navigator>
);
