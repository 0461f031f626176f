import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { startDictation } from '@/platform/dictation';

import { emit, ExpoSpeechRecognitionModule as recognizer } from '../mocks/speech';

const listener = { onResult: jest.fn(), onPartial: jest.fn(), onEnd: jest.fn(), onModelMissing: jest.fn() };
const hear = (transcript, isFinal) => emit('result', { isFinal, results: [{ transcript }] });

function runOn(system, version) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  emit('audioend');
  emit('end');
  jest.clearAllMocks();
  runOn('android', 34);
});

test.each([
  ['android', ['en-GB', 'fr-FR', 'fr-CH'], 'fr-CH'],
  ['android', ['en-GB', 'fr-FR'], 'fr-FR'],
  ['android', ['en-GB'], 'en-GB'],
  ['ios', ['fr-CH'], 'en-GB'],
])('French on %s with %j listens in %s, on the device', async (system, installedLocales, lang) => {
  runOn(system, 34);
  recognizer.getSupportedLocales.mockResolvedValue({
    locales: ['en-GB', ...installedLocales],
    installedLocales,
  });
  await startDictation('fr', listener);
  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang, requiresOnDeviceRecognition: true }),
  );
});

test.each([
  [
    'with no model',
    'unavailable',
    () => recognizer.getSupportedLocales.mockResolvedValueOnce({ locales: ['ja-JP'], installedLocales: [] }),
  ],
  ['on Android 12', 'unavailable', () => runOn('android', 32)],
  [
    'on an iPhone in a language that the app lacks',
    'unavailable',
    () => {
      runOn('ios', 26);
      getLocales.mockReturnValueOnce([{ languageCode: 'pt', languageTag: 'pt-PT' }]);
    },
  ],
  [
    'on an iPhone whose language and region Apple does not list',
    'unavailable',
    () => {
      runOn('ios', 26);
      getLocales.mockReturnValueOnce([{ languageCode: 'en', languageTag: 'en-CH' }]);
    },
  ],
  ['in Expo Go', 'needsFullBuild', () => requireOptionalNativeModule.mockReturnValueOnce(null)],
  [
    'without the microphone',
    'denied',
    () => recognizer.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false }),
  ],
])('%s nothing is recorded', async (_, failure, arrange) => {
  arrange();
  await startDictation('fr', listener);
  expect(listener.onEnd.mock.calls).toEqual([[failure]]);
  expect(recognizer.start).not.toHaveBeenCalled();
  expect(recognizer.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(failure === 'denied' ? 1 : 0);
});

test('each segment is heard once, and an error keeps the last words', async () => {
  await startDictation('fr', listener);
  hear('valve', false);
  hear('valve replaced', true);
  hear('', true);
  hear('tested', false);
  emit('error', { error: 'audio-capture' });
  emit('end');
  expect(listener.onResult.mock.calls).toEqual([['valve replaced'], ['tested']]);
  expect(listener.onEnd.mock.calls).toEqual([['failed']]);
});

test('stopping in mid-sentence on Android keeps the words and is no failure', async () => {
  const run = await startDictation('fr', listener);
  hear('valve replaced', false);
  run.stop();
  expect(listener.onResult.mock.calls).toEqual([['valve replaced']]);
  expect(listener.onEnd.mock.calls).toEqual([[undefined]]);
});

test('the same error without a stop is a failure', async () => {
  await startDictation('fr', listener);
  emit('error', { error: 'client' });
  expect(listener.onEnd.mock.calls).toEqual([['failed']]);
});

test('a stop waits for the microphone to open', async () => {
  runOn('ios', 26);
  recognizer.start.mockImplementationOnce(() => {});
  (await startDictation('fr', listener)).stop();
  expect(recognizer.stop).not.toHaveBeenCalled();
  emit('audiostart');
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
  expect(listener.onEnd.mock.calls).toEqual([[undefined]]);
});

test('iOS gets its audio session back once the audio has stopped, also after an error', async () => {
  runOn('ios', 26);
  await startDictation('fr', listener);
  emit('error', { error: 'audio-capture' });
  expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  emit('audioend');
  expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual([
    [false, { notifyOthersOnDeactivation: true }],
  ]);
});
