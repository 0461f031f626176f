import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, View } from 'react-native';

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

test("a view around Android's spinner draws the field's border", () => {
  const frame = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => StyleSheet.flatten(props.style)?.borderWidth);
  expect(frame.findAllByProps({ testID: 'time-rate' })).toContain(spinner());
  expect(StyleSheet.flatten(frame.props.style).paddingVertical).toBe(0);
  expect(Object.keys(spinner().props.style)).toEqual(['color']);
});
