import type { ExpoConfig } from 'expo/config';

import de from './assets/permissions/de.json';
import en from './assets/permissions/en.json';
import fr from './assets/permissions/fr.json';
import it from './assets/permissions/it.json';
import project from './package.json';

const APP_ID = 'ch.timesheetservicereport.app';
const BRAND_BLUE = '#0056CC';
const PERMISSION_TEXTS = { de, en, fr, it };

const config: ExpoConfig = {
  name: 'Timesheet Service Report',
  slug: 'timesheet-service-report',
  version: project.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: PERMISSION_TEXTS,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '4',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 4,
    // Android would otherwise copy the reports and signatures to Google Drive.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withStorageCap',
    // Without scene support, a build made with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-image-picker',
      {
        // The picker's code refers to the camera, and Apple may refuse a build that has no text for it.
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        // `false` here would remove the microphone from dictation too.
        microphonePermission: en.ios.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: en.ios.NSMicrophoneUsageDescription,
        speechRecognitionPermission: en.ios.NSSpeechRecognitionUsageDescription,
      },
    ],
    'expo-iap',
  ],
};

export default config;
