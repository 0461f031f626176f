import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TotalFigures, TotalLine } from '@/components/TotalFigures';
import { sumEntries } from '@/domain/totals';

const totalsAt = (rate) => sumEntries([{ start: '07:00', end: '12:00', breakMin: 30, rate }]);
const setFontScale = (fontScale) =>
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

describe.each([
  ['the line', TotalLine],
  ['the figures', TotalFigures],
])('%s', (_name, Total) => {
  test('plain hours need no table of rates', () => {
    render(<Total totals={totalsAt(100)} />);
    expect(screen.getByTestId('total-raw')).toHaveTextContent('4.5 h');
    expect(screen.queryByTestId('rate-table')).toBeNull();
  });

  test.each([
    [1, 'Rateh:mmHours workedWeighted hours150%4:304.50 h6.75 h'],
    [2, '150% · 4:30Hours worked 4.50 hWeighted hours 6.75 h'],
  ])('at text size %i every decimal of a higher rate has its heading and unit', (fontScale, text) => {
    setFontScale(fontScale);
    render(<Total totals={totalsAt(150)} />);
    expect(screen.getByTestId('total-weighted')).toHaveTextContent('6.75 h');
    expect(screen.getByTestId('rate-table')).toHaveTextContent(text);
  });
});
