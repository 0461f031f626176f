import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { NestedReorderableList } from 'react-native-reorderable-list';

import { currentSetup } from '@/stores/session';
import { switchLanguage } from '@/stores/settings';

import storage from '../mocks/asyncStorage';
import { allById, byId, relaunch, tap, wait } from '../screens/user';
import { setUpPhone } from '../stores/phone';
import { nameField, namesIn, openTemplate, rename, tapLabel } from './steps';

const mockDrag = jest.fn();
jest.mock('react-native-reorderable-list', () => ({
  ...jest.requireActual('react-native-reorderable-list'),
  useReorderableDrag: () => mockDrag,
}));

const firstSlot = () => currentSetup().slots[0];
const lists = () => screen.UNSAFE_getAllByType(NestedReorderableList);

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpPhone();
  await openTemplate();
});

test('a renamed checkbox returns to its default after a restart, and follows the language again', async () => {
  await rename('Repair', 'Descaling');
  await rename('Descaling', 'Flushing');
  await relaunch();
  await tap('open-settings', 'settings-template');
  await tapLabel('Drag: Flushing');
  await tap(screen.getByText('Back to “Repair”'));
  expect(allById('slot-reset')).toHaveLength(0);
  screen.unmount();
  await switchLanguage('de');
  await openTemplate();
  expect(namesIn('typeOfWork')[0]).toBe('Reparatur');
});

test('the default comes back while the field is still being typed in', async () => {
  fireEvent(nameField('Repair'), 'focus');
  fireEvent.changeText(nameField('Repair'), 'Descaling');
  await tap('slot-reset');
  expect(namesIn('typeOfWork')[0]).toBe('Repair');
});

test('typing through the default never changes what is in the field', async () => {
  const field = nameField('Repair');
  for (const [text, defaultKey] of [
    ['Repai', undefined],
    ['Repair', 'repair'],
    ['Repair ', 'repair'],
    ['Repair roof', undefined],
    [' Reparatur', 'repair'],
  ]) {
    fireEvent.changeText(field, text);
    await wait(0);
    expect([field.props.value, firstSlot().defaultKey]).toEqual([text, defaultKey]);
  }
  fireEvent(field, 'blur');
  expect(field.props.value).toBe('Repair');
});

test('a name that is deleted letter by letter and left stays as it last was', async () => {
  await rename('Repair', 'Tap');
  const field = nameField('Tap');
  for (const text of ['Ta', 'T', '']) fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await wait(0);
  expect([field.props.value, firstSlot().label]).toEqual(['Tap', 'Tap']);
});

test('free chooses its six with the switches and the order, and the rest are marked Pro', async () => {
  expect(within(byId('section-control')).getByText('Show')).toBeVisible();
  await tap(screen.getByRole('switch', { name: 'Show: Maintenance', checked: true }));
  await tapLabel('Drag: Safety checked');
  await tapLabel('Move up: Safety checked');
  const six = [
    'Repair',
    'Installation',
    'Emergency call-out',
    'Cleaning',
    'Work completed',
    'Safety checked',
  ];
  const switches = screen
    .getAllByRole('switch', { checked: true })
    .filter(({ props }) => props.testID === 'slot-enabled');
  expect(switches.slice(0, 6).map(({ props }) => props.accessibilityLabel)).toEqual(
    six.map((name) => `Show: ${name}`),
  );
  expect(screen.getAllByLabelText(/^Show with Pro: /)).toHaveLength(12);
  await relaunch();
  await tap('new-report');
  expect(allById('task').map((task) => task.props.accessibilityLabel)).toEqual(six);
});

test('a name that could not be saved stays, and Retry saves it', async () => {
  storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await rename('Repair', 'Descaling');
  expect([namesIn('typeOfWork')[0], firstSlot().label]).toEqual(['Descaling', 'Repair']);
  await tap('retry');
  expect(firstSlot().label).toBe('Descaling');
  expect(allById('retry')).toHaveLength(0);
});

test('neither the page nor a list in it takes the first tap to close the keyboard', () => {
  const modes = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((view) => within(view).queryAllByTestId('slot-row').length > 0)
    .map((view) => view.props.keyboardShouldPersistTaps);
  expect(modes).toEqual(Array(5).fill('handled'));
});

test('the drag waits for no long press, which Android fails on a quick move, and listens only over the grips', () => {
  const ANDROID_TOUCH_SLOP = 8;
  expect(lists()).toHaveLength(4);
  for (const list of lists()) {
    const { config } = list.props.panGesture;
    expect(config.activateAfterLongPress).toBeUndefined();
    expect(config.hitSlop).toEqual({ left: 0, width: 48 });
    expect(config.activeOffsetYEnd).toBeLessThan(ANDROID_TOUCH_SLOP);
  }
});

test('a press that arrives after the finger has left the grip begins no drag', () => {
  const { onTouchesDown, onTouchesUp } = lists()[0].props.panGesture.handlers;
  onTouchesDown();
  onTouchesUp();
  fireEvent(allById('slot-grip')[0], 'pressIn');
  expect(mockDrag).not.toHaveBeenCalled();
  onTouchesDown();
  fireEvent(allById('slot-grip')[0], 'pressIn');
  expect(mockDrag).toHaveBeenCalledTimes(1);
});
