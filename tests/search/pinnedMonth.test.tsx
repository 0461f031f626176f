import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { MonthSection, PinnedMonth } from '@/screens/home/MonthHeadings';

import { setUpPhone } from '../stores/phone';

test('cards that load after the scroll has ended bring their month to the top', async () => {
  await setUpPhone();
  jest.mocked(View.prototype.measureInWindow).mockImplementation(function (this: View, report) {
    const isSection = !this.props.style;
    report(0, isSection ? -200 : 0, 360, 600);
  });
  render(
    <PinnedMonth ref={null}>
      <MonthSection month="2026-08">
        <View testID="cards" />
      </MonthSection>
    </PinnedMonth>,
  );
  fireEvent(screen.getByTestId('cards'), 'layout');
  expect(await screen.findByText('August 2026', { includeHiddenElements: true })).toBeTruthy();
});
