jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/asyncStorage'));
jest.mock('expo-crypto', () => require('./mocks/crypto'));
jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./mocks/fileSystem').legacy);
jest.mock('expo-iap', () => require('./mocks/iap'));
jest.mock('expo-image-manipulator', () => require('./mocks/images'));
jest.mock('expo-print', () => require('./mocks/print'));
jest.mock('expo-speech-recognition', () => require('./mocks/speech'));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
}));
jest.mock('expo-mail-composer', () => require('./mocks/mailComposer'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// A full build, with the native halves that Expo Go lacks.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = jest.fn((name) =>
    ['ExpoIap', 'ExpoSpeechRecognition'].includes(name) ? {} : expo.requireOptionalNativeModule(name),
  );
  return { ...expo, requireOptionalNativeModule };
});

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, WebView: View };
});
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: (_view, _size, done) => done(require('./mocks/images').SIGNATURE_PNG) },
}));

// Cached queries are collected after minutes, and their timers would keep Jest waiting.
afterAll(() => require('@/stores/queryClient').queryClient.clear());
