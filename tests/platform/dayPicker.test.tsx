import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DayPicker } from '@/components/DayPicker';

import { setUpPhone } from '../stores/phone';

test("Android's date dialog opens once, whatever renders behind it", async () => {
  await setUpPhone();
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onPick = jest.fn();
  const picker = () => <DayPicker label="Date" day="2027-01-15" onPick={(day) => onPick(day)} />;
  render(picker());
  fireEvent.press(screen.getByTestId('report-date'));
  screen.rerender(picker());
  expect(open).toHaveBeenCalledTimes(1);
  open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 12, 0, 30));
  expect(onPick).toHaveBeenCalledWith('2027-01-12');
});
