import { Platform } from 'react-native';

import { ExpoSpeechRecognitionModule as recognizer } from '../mocks/speech';
import { byId, launch, tap } from '../screens/user';
import { setUpPhone } from '../stores/phone';

test('Android without a model offers the download, and records nothing meanwhile', async () => {
  jest.useFakeTimers();
  await setUpPhone();
  await launch();
  await tap('new-report');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['de-DE', 'en-GB'], installedLocales: [] });
  await tap('dictate', 'dialog-cancel');
  expect(byId('toast')).toHaveTextContent(/You can still type/);
  await tap('dictate', 'dialog-confirm');
  expect(recognizer.androidTriggerOfflineModelDownload.mock.calls).toEqual([[{ locale: 'en-GB' }]]);
  recognizer.androidTriggerOfflineModelDownload.mockRejectedValueOnce(new Error('error_12'));
  await tap('dictate', 'dialog-confirm');
  expect(byId('toast')).toHaveTextContent(/could not be downloaded/);
  expect(recognizer.start).not.toHaveBeenCalled();
});
