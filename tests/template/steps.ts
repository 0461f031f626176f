import { fireEvent, screen, within } from '@testing-library/react-native';

import { byId, launch, tap, wait } from '../screens/user';

export async function openTemplate() {
  await launch();
  await tap('open-settings', 'settings-template');
}

export const nameField = (name) => screen.getByDisplayValue(name);

export const namesIn = (section) =>
  within(byId(`section-${section}`))
    .queryAllByTestId('slot-label')
    .map((field) => field.props.value);

export async function rename(name, text) {
  const field = nameField(name);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await wait(0);
}

export async function moveTo(section, name) {
  fireEvent(nameField(name), 'focus');
  await tap('slot-section', `move-to-${section}`);
}

export const tapLabel = (label) => tap(screen.getByLabelText(label));

export const sampleHtml = () =>
  screen.getByTestId('sample-page', { includeHiddenElements: true }).props.source.html;
