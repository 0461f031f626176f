import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { DayPicker } from '@/components/DayPicker';
import { dayOf, shiftDay } from '@/domain/calendar';
import { daySchema } from '@/domain/schemas';
import { useSession } from '@/stores/session';

import { setUpPhone } from '../stores/phone';

beforeEach(() => setUpPhone());
afterEach(() => jest.restoreAllMocks());

test("Android's date dialog opens once, whatever renders behind it", () => {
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

test.each([
  ['2027-01-26', 'Today, 26.01.2027'],
  ['2027-01-25', 'Yesterday, 25.01.2027'],
  ['2027-01-22', 'Fri 22.01.2027'],
])('%s shows as "%s"', (day, caption) => {
  useSession.setState({ today: '2027-01-26' });
  render(<DayPicker testID="absence-from" label="From" day={day} onPick={jest.fn()} />);
  expect(screen.getByTestId('absence-from')).toHaveAccessibleName(`From ${caption}`);
});

test.each([
  [375, 1],
  [320, 320 / 340],
])("iOS's calendar, which sets its own width, fits a window of %i pt", (width, scale) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 667, scale: 2, fontScale: 1 });
  render(<DayPicker label="Date" day="2027-01-15" onPick={jest.fn()} />);
  fireEvent.press(screen.getByTestId('report-date'));
  fireEvent(screen.getByTestId('calendar'), 'layout', { nativeEvent: { layout: { width: 340 } } });
  expect(screen.getByTestId('calendar')).toHaveStyle({ alignSelf: 'center', transform: [{ scale }] });
});

test("iOS's calendar ends at the first and last day that can be stored", () => {
  render(<DayPicker label="Date" day="2027-01-15" onPick={jest.fn()} />);
  fireEvent.press(screen.getByTestId('report-date'));
  const { minimumDate, maximumDate } = screen.getByTestId('calendar').props;
  const [first, last] = [minimumDate, maximumDate].map((limit) => dayOf(new Date(limit)));
  const days = [shiftDay(first, -1), first, last, shiftDay(last, 1)];
  expect(days.map((day) => daySchema.safeParse(day).success)).toEqual([false, true, true, false]);
});
