import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import once from 'lodash/once';
import { Platform } from 'react-native';

import { LANGUAGES } from '@/constants/languages';

import type { DictationFailure, StartDictation } from './contracts';

type SpeechPackage = typeof import('expo-speech-recognition');
type Recognizer = SpeechPackage['ExpoSpeechRecognitionModule'];

/** Below this, Android takes "on the device" as a hint. */
const FIRST_PRIVATE_ANDROID = 33;

const QUIET_ENDS = ['aborted', 'no-speech', 'speech-timeout', 'interrupted'];
const FAILURES: Partial<Record<string, DictationFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

/** A locale that is known to be recognised on the device. With any other, audio may go to Apple or Google. */
async function privateLocale(recognizer: Recognizer, language: string): Promise<string | undefined> {
  if (!recognizer.supportsOnDeviceRecognition()) return undefined;
  const device = getLocales()[0];
  // iOS answers the check above for its default locale only. That is the device's where the app speaks it.
  if (Platform.OS === 'ios')
    return LANGUAGES.some((spoken) => spoken === device.languageCode) ? device.languageTag : undefined;
  if (Number(Platform.Version) < FIRST_PRIVATE_ANDROID) return undefined;
  const { installedLocales } = await recognizer.getSupportedLocales({});
  return [`${language}-CH`, `${language}-`, device.languageTag, `${device.languageCode}-`]
    .map((wanted) => installedLocales.find((locale) => `${locale}-`.startsWith(wanted)))
    .find(Boolean);
}

export const startDictation: StartDictation = async (language, listener) => {
  // Importing the package throws where its native half is missing, as in Expo Go.
  if (!requireOptionalNativeModule('ExpoSpeechRecognition')) return void listener.onEnd('needsFullBuild');
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const recognizer = (require('expo-speech-recognition') as SpeechPackage).ExpoSpeechRecognitionModule;

  const locale = await privateLocale(recognizer, language);
  if (!locale) return void listener.onEnd('unavailable');
  // On the device, iOS needs no speech permission, whose prompt would say that audio goes to Apple.
  if (!(await recognizer.requestMicrophonePermissionsAsync()).granted) return void listener.onEnd('denied');

  // Interim results replace each other; a final one closes a segment and may be empty.
  let heard = '';
  const closeSegment = () => {
    if (heard) listener.onResult(heard);
    heard = '';
  };
  const finish = once((failure?: DictationFailure) => {
    subscriptions.forEach((subscription) => subscription.remove());
    closeSegment();
    listener.onEnd(failure);
  });
  // On iOS a stop can overtake the start: it reports the end, and then the microphone opens.
  let microphoneOpen = false;
  let stopWanted = false;
  const stopOnceOpen = () => microphoneOpen && stopWanted && recognizer.stop();
  const subscriptions = [
    recognizer.addListener('audiostart', () => {
      microphoneOpen = true;
      stopOnceOpen();
    }),
    recognizer.addListener('result', ({ isFinal, results }) => {
      heard = results[0]?.transcript.trim() || heard;
      if (isFinal) closeSegment();
      listener.onPartial(heard);
    }),
    // iOS can send an error with no end after it.
    recognizer.addListener('error', ({ error }) => {
      // Android answers a stop in mid-sentence with this error instead of a final result.
      const quiet = QUIET_ENDS.includes(error) || (stopWanted && error === 'client');
      finish(quiet ? undefined : (FAILURES[error] ?? 'failed'));
    }),
    recognizer.addListener('end', () => finish()),
  ];
  recognizer.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    continuous: true,
    addsPunctuation: true,
  });
  function askToStop() {
    stopWanted = true;
    stopOnceOpen();
  }
  return { locale, stop: askToStop };
};
