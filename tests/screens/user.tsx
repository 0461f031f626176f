import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppRoot } from '@/navigation/AppRoot';

import { writeReport } from '../stores/phone';

export { draw, resizePad, scribble } from './pen';

export const WATERMARK = 'Free version';

export const byId = (id) => screen.getByTestId(id);
export const allById = (id) => screen.queryAllByTestId(id);
export const previewHtml = () => byId('pdf-pages').props.source.html;

/** In several turns, since React renders only at the end of each, and a render may start a query. */
export async function wait(ms = 100) {
  const third = Math.floor(ms / 3);
  for (const turn of [ms - 2 * third, third, third]) await act(() => jest.advanceTimersByTimeAsync(turn));
}

export async function launch() {
  render(<AppRoot />);
  await wait();
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

export async function tap(...targets) {
  for (const target of targets) {
    fireEvent.press(typeof target === 'string' ? byId(target) : target);
    await wait();
  }
}

export async function openStoredReport() {
  await writeReport();
  await launch();
  await tap('report-row');
}

export async function doubleTap(id) {
  const button = byId(id);
  fireEvent.press(button);
  fireEvent.press(button);
  await wait();
}

export async function type(id, text) {
  fireEvent(byId(id), 'focus');
  fireEvent.changeText(byId(id), text);
  fireEvent(byId(id), 'blur');
  await wait(0);
}

export async function moveApp(state) {
  act(() => AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change')[1](state));
  await wait(0);
}
