import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';

import { AppPressable } from '@/components/AppPressable';
import { ConfirmDialog } from '@/components/Overlays';
import { TextField } from '@/components/TextField';
import { ask } from '@/stores/feedback';

let clock = 0;

function touchAfter(pause, pageY = 400) {
  clock += pause;
  return { nativeEvent: { pageX: 300, pageY, timestamp: clock } };
}

/** The first control with the id is the one under the finger. */
async function fingerTap(id, pause = 1000, pageY = undefined) {
  const [control] = screen.getAllByTestId(id);
  fireEvent(control, 'pressIn', touchAfter(pause, pageY));
  await act(async () => fireEvent.press(control, touchAfter(80, pageY)));
}

function Bins() {
  const [rows, setRows] = useState([1, 2, 3, 4]);
  return rows.map((row) => (
    <AppPressable key={row} testID="bin" onPress={() => setRows(rows.filter((other) => other !== row))} />
  ));
}

test.each([
  ['a double tap', [[120, 405]], 1],
  ['a triple tap', [[250], [250]], 1],
  ['a second tap after a pause', [[400]], 2],
  ['a double tap and a tap after a pause', [[120], [400]], 2],
  ['a quick second tap somewhere else', [[120, 448]], 2],
])('%s on bins that slide up removes the right number of rows', async (_name, laterTaps, removed) => {
  render(<Bins />);
  await fingerTap('bin');
  for (const [pause, pageY] of laterTaps) await fingerTap('bin', pause, pageY);
  expect(screen.getAllByTestId('bin')).toHaveLength(4 - removed);
});

test('quick taps on one stepper all count', async () => {
  const step = jest.fn();
  render(<AppPressable testID="more" onPress={step} />);
  for (const pause of [1000, 100, 100]) await fingerTap('more', pause);
  expect(step).toHaveBeenCalledTimes(3);
});

test('a double tap on Delete does not confirm the dialog', async () => {
  const remove = jest.fn();
  const askFirst = async () => (await ask({ title: 'Delete?', message: '', confirm: 'Delete' })) && remove();
  render(
    <>
      <AppPressable testID="delete" onPress={askFirst} />
      <ConfirmDialog />
    </>,
  );
  await fingerTap('delete');
  await fingerTap('dialog-confirm', 150);
  expect(remove).not.toHaveBeenCalled();
  await fingerTap('dialog-confirm');
  expect(remove).toHaveBeenCalledTimes(1);
});

test('a button that has turned into another does not take the second tap', async () => {
  const share = jest.fn();
  render(<AppPressable testID="confirm" onPress={jest.fn()} />);
  await fingerTap('confirm');
  screen.rerender(<AppPressable testID="share" onPress={share} />);
  await fingerTap('share', 150);
  expect(share).not.toHaveBeenCalled();
});

test.each([
  [150, 0],
  [500, 1],
])('a field under the finger %i ms after a tap takes the focus %i times', async (pause, times) => {
  const ref = createRef();
  const onFocus = jest.fn();
  render(
    <>
      <AppPressable testID="row" onPress={jest.fn()} />
      <TextField ref={ref} testID="field" label="Start" onChangeText={jest.fn()} onFocus={onFocus} />
    </>,
  );
  ref.current.blur = jest.fn();
  await fingerTap('row');
  fireEvent(screen.getByTestId('field'), 'pressIn', touchAfter(pause));
  fireEvent(screen.getByTestId('field'), 'focus');
  expect(onFocus).toHaveBeenCalledTimes(times);
  expect(ref.current.blur).toHaveBeenCalledTimes(1 - times);
});
