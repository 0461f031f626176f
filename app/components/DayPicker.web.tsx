import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { FONTS, RADIUS, TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import type { DayPickerProps } from './DayPicker';

export function DayPicker({ label, day, onPick }: DayPickerProps) {
  const palette = usePalette();
  // While a year is typed, the input passes through values that are no day.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="date"
      data-testid="report-date"
      aria-label={label}
      value={typed ?? day}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value);
        onPick(target.value);
      }}
      style={{
        flexGrow: 1,
        boxSizing: 'border-box',
        height: TARGET.min,
        padding: '0 8px',
        font: `15px ${FONTS.regular}`,
        color: palette.text,
        background: palette.well,
        border: `1px solid ${palette.outline}`,
        borderRadius: RADIUS.control,
        colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
      }}
    />
  );
}
