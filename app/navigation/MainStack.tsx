import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { Routes } from '@/screens/routes';
import { AbsenceForm } from '@/screens/absence/AbsenceForm';
import { ClientScreen } from '@/screens/clients/ClientScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { PreviewScreen } from '@/screens/preview/PreviewScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { BackupScreen } from '@/screens/settings/BackupScreen';
import { CompanyForm } from '@/screens/settings/CompanyForm';
import { CompanyList } from '@/screens/settings/CompanyList';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { SettingsMenu } from '@/screens/settings/SettingsMenu';
import { TechnicianForm } from '@/screens/settings/TechnicianForm';
import { TechnicianList } from '@/screens/settings/TechnicianList';
import { TemplateScreen } from '@/screens/template/TemplateScreen';
import { SignatureScreen } from '@/screens/signature/SignatureScreen';
import { UpgradeScreen } from '@/screens/UpgradeScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { readAbsencesAhead } from '@/stores/absences';
import { useSession } from '@/stores/session';
import { useUpgrade } from '@/stores/upgrade';

import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<Routes>();

export function MainStack() {
  const backgroundColor = usePalette().background;
  const navigator = useNavigationContainerRef<Routes>();
  const onboarded = useSession((session) => !!session.setup);
  useEffect(() => useUpgrade.subscribe(({ prompt }) => prompt && navigator.navigate('Upgrade')), [navigator]);
  useEffect(() => (onboarded ? readAbsencesAhead() : undefined), [onboarded]);
  return (
    <NavigationContainer ref={navigator} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Editor" component={EditorScreen} />
            {/* Swipe-back would take strokes. */}
            <Stack.Screen name="Signature" component={SignatureScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen name="Client" component={ClientScreen} />
            <Stack.Screen name="Absence" component={AbsenceForm} />
            <Stack.Screen name="Settings" component={SettingsMenu} />
            <Stack.Screen name="Companies" component={CompanyList} />
            <Stack.Screen name="Company" component={CompanyForm} />
            <Stack.Screen name="Technicians" component={TechnicianList} />
            <Stack.Screen name="Technician" component={TechnicianForm} />
            <Stack.Screen name="Template" component={TemplateScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen
              name="Upgrade"
              component={UpgradeScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
