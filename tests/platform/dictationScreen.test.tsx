import { act } from '@testing-library/react-native';

import { ExpoSpeechRecognitionModule as recognizer } from '../mocks/speech';
import { launch, tap } from '../screens/user';
import { setUpPhone } from '../stores/phone';

test('leaving the editor while dictation starts closes the microphone', async () => {
  jest.useFakeTimers();
  await setUpPhone();
  await launch();
  let allow;
  recognizer.requestMicrophonePermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (allow = resolve)),
  );
  await tap('new-report', 'dictate', 'back');
  await act(async () => allow({ granted: true }));
  expect(recognizer.start).toHaveBeenCalledTimes(1);
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});
