import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/TextField';
import { RuleError } from '@/domain/ruleError';
import { LanguageOverride } from '@/hooks/useTranslate';
import { translator } from '@/locales';
import { useFeedback } from '@/stores/feedback';

const field = (props) => (
  <TextField testID="field" label="End" value="2500" onChangeText={jest.fn()} {...props} />
);
const input = () => screen.getByTestId('field');

test('the text is selected once, at focus, and not by the prop that Android applies again at a later layout', () => {
  const ref = createRef();
  render(field({ ref, selectTextOnFocus: true, error: true }));
  ref.current.setSelection = jest.fn();
  fireEvent(input(), 'focus');
  screen.rerender(field({ ref, selectTextOnFocus: true, value: '1' }));
  expect(ref.current.setSelection.mock.calls).toEqual([[0, 4]]);
  expect(input().props.selectTextOnFocus).toBe(false);
});

test('neither focus nor an error changes the width of the border', () => {
  const borders = () =>
    screen
      .UNSAFE_getAllByType(View)
      .flatMap(({ props }) => StyleSheet.flatten(props.style)?.borderWidth ?? []);
  render(field({}));
  expect(borders()).toEqual([1]);
  fireEvent(input(), 'focus');
  expect(borders()).toEqual([1]);
  screen.rerender(field({ error: 'Wrong' }));
  expect(borders()).toEqual([1]);
});

test.each([
  ['de', { inputMode: 'numeric', onNext: jest.fn() }, 'Weiter'],
  ['fr', { inputMode: 'decimal', onNext: jest.fn() }, 'Suivant'],
  ['de', { inputMode: 'decimal' }, 'Fertig'],
  ['de', { onNext: jest.fn() }, undefined],
])("the button over iOS's number pad, in %s with %j, is %s", (language, props, label) => {
  render(<LanguageOverride value={language}>{field(props)}</LanguageOverride>);
  expect(input().props.inputAccessoryViewButtonLabel).toBe(label);
});

test('text that is too long is refused in the language on show', () => {
  const onChangeText = jest.fn();
  render(<LanguageOverride value="fr">{field({ maxLength: 4, onChangeText })}</LanguageOverride>);
  fireEvent.changeText(input(), '12345');
  expect(screen.getByText(/4 caractères/)).toBeVisible();
  expect(onChangeText).not.toHaveBeenCalled();
});

test('a change that is refused shows its reason and does not crash the app', () => {
  function onChangeText() {
    throw new RuleError('notFound');
  }
  render(<LanguageOverride value="fr">{field({ onChangeText })}</LanguageOverride>);
  fireEvent.changeText(input(), '1700');
  expect(useFeedback.getState().toast).toMatchObject({ message: translator('fr')('rule.notFound') });
});
