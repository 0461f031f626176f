import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HeaderMenu, SelectField } from '@/components/Menus';
import { BottomSheet, ConfirmDialog } from '@/components/Overlays';
import { ToastBar } from '@/components/ToastBar';
import { useBottomBarHeight } from '@/hooks/useBottomBar';
import { LanguageOverride } from '@/hooks/useTranslate';
import { ask, askToChoose, dismissToast, showToast, useFeedback } from '@/stores/feedback';

const QUESTION = { title: 'Change the time?', message: 'Three share it.', confirm: 'For all' };
const press = (id) => act(async () => fireEvent.press(screen.getByTestId(id)));

beforeEach(() => useFeedback.setState({}, true));

describe('dialogs and sheets', () => {
  test.each(['confirm', 'alternative', 'cancel'])('a choice can end in "%s"', async (answer) => {
    const chosen = askToChoose({ ...QUESTION, alternative: 'Only Maria' });
    render(<ConfirmDialog />);
    await press(`dialog-${answer}`);
    expect(await chosen).toBe(answer);
    expect(screen.queryByText(QUESTION.title)).toBeNull();
  });

  test('their own words follow the language that they are given', () => {
    void ask({ ...QUESTION, language: 'fr' });
    render(
      <>
        <LanguageOverride value="de">
          <BottomSheet title="Sprache" onClose={jest.fn()} />
        </LanguageOverride>
        <ConfirmDialog />
      </>,
    );
    expect(screen.getByTestId('dialog-cancel')).toHaveTextContent('Annuler');
    expect(screen.getByTestId('sheet-done')).toHaveTextContent('Fertig');
  });

  test("a menu's item closes the menu and can ask a question, with no Modal that iOS would refuse", async () => {
    const items = [false, { testID: 'delete', label: 'Delete', onPress: () => ask(QUESTION) }];
    render(
      <>
        <HeaderMenu testID="menu" title="Report" items={items} />
        <ConfirmDialog />
      </>,
    );
    await press('menu');
    await press('delete');
    expect(screen.queryByTestId('delete')).toBeNull();
    expect(screen.getByText(QUESTION.title)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });

  test('a select field shows its value, and its sheet closes with the choice', async () => {
    const onPick = jest.fn();
    const options = ['Anna', 'Luca'].map((name) => ({ value: name, label: name, testID: name }));
    render(<SelectField testID="person" label="Person" options={options} value="Anna" onPick={onPick} />);
    expect(screen.getByTestId('person')).toHaveAccessibleName('Person Anna');
    await press('person');
    expect(screen.getByTestId('Anna')).toBeChecked();
    await press('Luca');
    expect(onPick).toHaveBeenCalledWith('Luca');
    expect(screen.queryByTestId('Luca')).toBeNull();
  });

  test('a sheet puts the keyboard away, and no tap in it is spent on that', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    render(<BottomSheet title="Rate" onClose={jest.fn()} />);
    expect(dismiss).toHaveBeenCalled();
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
  });
});

describe('the toast', () => {
  function position() {
    let view = screen.getByTestId('toast');
    while (StyleSheet.flatten(view.props.style)?.position !== 'absolute') view = view.parent;
    return StyleSheet.flatten(view.props.style);
  }

  test('ends with its subject, and not with another', () => {
    showToast({ message: 'Row removed.', tone: 'secondary', subject: 'report 1' });
    render(<ToastBar />);
    act(() => dismissToast('report 2'));
    expect(screen.getByTestId('toast')).toBeVisible();
    act(() => dismissToast('report 1'));
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('an error shows in front of an open sheet', () => {
    showToast({ message: 'Not saved.', tone: 'error' });
    render(
      <>
        <BottomSheet title="Rate" onClose={jest.fn()} />
        <ToastBar />
      </>,
    );
    expect(position().top).toBe(8);
  });

  test('stays above the bottom bar, and above the keyboard', () => {
    useBottomBarHeight.setState(77);
    showToast({ message: 'Saved.', tone: 'success' });
    render(<ToastBar />);
    expect(position().bottom).toBe(85);
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
    screen.rerender(<ToastBar />);
    expect(position().bottom).toBe(308);
  });
});
