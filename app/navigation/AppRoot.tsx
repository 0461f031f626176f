import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from '@/components/Icon';
import { ConfirmDialog } from '@/components/Overlays';
import { ToastBar } from '@/components/ToastBar';
import { FONTS, PALETTES } from '@/constants/tokens';
import { PaletteContext } from '@/hooks/usePalette';
import { ErrorScreen } from '@/screens/ErrorScreen';
import { MigrationScreen } from '@/screens/MigrationScreen';
import { recordError } from '@/services/errorLog';
import { flushDrafts } from '@/stores/draft';
import { queryClient } from '@/stores/queryClient';
import { refreshToday, useSession } from '@/stores/session';
import { restartApp, resumeApp, startApp } from '@/stores/startup';

import { MainStack } from './MainStack';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...ICON_FONT,
};
const MIDNIGHT_CHECK_MS = 30_000;

function useAppLifetime() {
  useEffect(() => {
    void startApp();
    const clock = setInterval(refreshToday, MIDNIGHT_CHECK_MS);
    const presence = AppState.addEventListener('change', (state) =>
      state === 'active' ? resumeApp() : void flushDrafts(),
    );
    return () => {
      clearInterval(clock);
      presence.remove();
    };
  }, []);
}

export function AppRoot() {
  useAppLifetime();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const backgroundColor = palette.background;
  const repository = useSession((session) => session.repository);
  const failure = useSession((session) => session.failure);
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <StatusBar style="auto" />
            <MigrationScreen />
            {failure && <ErrorScreen onRetry={startApp} />}
            {repository && (fontsLoaded || fontError) && (
              <ErrorBoundary
                onError={recordError}
                resetKeys={[repository]}
                fallback={<ErrorScreen onRetry={restartApp} />}
              >
                <QueryClientProvider client={queryClient}>
                  <MainStack />
                </QueryClientProvider>
              </ErrorBoundary>
            )}
            <ConfirmDialog />
            <ToastBar />
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
