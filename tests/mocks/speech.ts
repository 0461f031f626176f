import { Platform } from 'react-native';

const listeners = new Set();

export const emit = (name, event) =>
  [...listeners].filter((entry) => entry.name === name).forEach(({ listener }) => listener(event));

export const ExpoSpeechRecognitionModule = {
  supportsOnDeviceRecognition: jest.fn(() => true),
  getSupportedLocales: jest.fn(async () => ({ locales: ['en-GB', 'fr-FR'], installedLocales: ['en-GB'] })),
  requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
  start: jest.fn(() => emit('audiostart')),
  stop: jest.fn(() => {
    if (Platform.OS === 'android') emit('error', { error: 'client' });
    emit('audioend');
    emit('end');
  }),
  setAudioSessionActiveIOS: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_scheduled' })),
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};
