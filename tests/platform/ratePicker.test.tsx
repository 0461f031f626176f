import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RatePicker } from '@/components/RatePicker';

import { setUpPhone } from '../stores/phone';

// Jest resolves the iOS files, so the library's Android half is named here.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () =>
  jest.requireActual('@react-native-picker/picker/js/PickerAndroid.android'),
);

const onPick = jest.fn();
const spinner = () => screen.getByTestId('time-rate');

beforeEach(async () => {
  await setUpPhone();
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<RatePicker rate={100} onPick={onPick} />);
});

test("Android's spinner has a name and picks a rate", () => {
  expect(spinner().props.accessibilityLabel).toBe('Rate');
  const position = spinner().props.items.findIndex(({ label }) => label.startsWith('150'));
  fireEvent(spinner(), 'select', { nativeEvent: { position } });
  expect(onPick).toHaveBeenCalledWith(150);
});

test("Android's spinner lies unseen over a field that shows the label and the rate", () => {
  expect(screen.getByText('Rate')).toBeVisible();
  expect(screen.getByText('100%')).toBeVisible();
  expect(spinner()).toHaveStyle({ position: 'absolute', width: '100%', height: '100%', opacity: 0 });
});
