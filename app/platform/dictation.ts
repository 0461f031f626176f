import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import attempt from 'lodash/attempt';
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

/**
 * `ready` is known to be recognised on the device; with any other locale, audio may go to Apple or Google.
 * `downloadable` can become so.
 */
async function findLocale(
  recognizer: Recognizer,
  language: string,
): Promise<{ ready?: string; downloadable?: string }> {
  const isOldAndroid = Platform.OS === 'android' && Number(Platform.Version) < FIRST_PRIVATE_ANDROID;
  if (isOldAndroid || !recognizer.supportsOnDeviceRecognition()) return {};
  const { languageCode, languageTag } = getLocales()[0];
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  // iOS answers the check above for its default locale only. That is the device's where the app speaks it.
  if (Platform.OS === 'ios') {
    return LANGUAGES.some((spoken) => spoken === languageCode) && locales.includes(languageTag)
      ? { ready: languageTag }
      : {};
  }
  const bestOf = (offered: string[]) =>
    [
      `${language}-CH`,
      `${language}-${language.toUpperCase()}`,
      `${language}-`,
      languageTag,
      `${languageCode}-`,
    ]
      .map((wanted) => offered.find((locale) => `${locale}-`.startsWith(wanted)))
      .find(Boolean);
  return { ready: bestOf(installedLocales), downloadable: bestOf(locales) };
}

/** The library never does, so other apps' sound would stay off. It works only once the audio has stopped. */
function releaseAudioSessionAtEnd(recognizer: Recognizer): void {
  const subscription = recognizer.addListener('audioend', () => {
    subscription.remove();
    // It throws where a call has taken the session, which then needs no release.
    attempt(() => recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }));
  });
}

export const startDictation: StartDictation = async (language, listener) => {
  // Importing the package throws where its native half is missing, as in Expo Go.
  if (!requireOptionalNativeModule('ExpoSpeechRecognition')) return void listener.onEnd('needsFullBuild');
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const recognizer = (require('expo-speech-recognition') as SpeechPackage).ExpoSpeechRecognitionModule;

  const { ready: locale, downloadable } = await findLocale(recognizer, language);
  if (!locale) {
    listener.onEnd(downloadable ? undefined : 'unavailable');
    if (downloadable)
      listener.onModelMissing(downloadable, () =>
        recognizer.androidTriggerOfflineModelDownload({ locale: downloadable }),
      );
    return undefined;
  }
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
  if (Platform.OS === 'ios') releaseAudioSessionAtEnd(recognizer);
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
