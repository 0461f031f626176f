import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

/** As gesture-handler's native halves number them. Its own test helper sends no single touches. */
const TOUCH_EVENTS = { down: 1, move: 2, up: 3, cancel: 4 };

/** One event of the touch `id`, at a place on the signature pad. */
export function touch(kind, id, [x, y]) {
  const { handlerTag, config } = getByGestureTestId('signature-stroke');
  if (config.enabled === false) return;
  const event = { handlerTag, eventType: TOUCH_EVENTS[kind], changedTouches: [{ id, x, y }] };
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

export async function draw(first, ...rest) {
  touch('down', 0, first);
  for (const point of rest) touch('move', 0, point);
  touch('up', 0, rest.at(-1) ?? first);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export const scribble = () => draw([20, 80], [40, 30], [90, 90], [150, 40], [220, 70], [260, 50]);

export const resizePad = (width, height = width * 0.6) =>
  fireEvent(screen.getByTestId('signature-pad'), 'layout', { nativeEvent: { layout: { width, height } } });

export const strokes = () =>
  within(screen.getByTestId('signature-pad'))
    .UNSAFE_queryAllByType(Path)
    .map(({ props }) => props.d);
