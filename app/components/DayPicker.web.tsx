import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, TARGET, tint } from '@/constants/tokens';
import { formatDay } from '@/domain/formats';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import type { DayPickerProps } from './DayPicker';

/** The browser's input lies unseen over the date, since it would spell it in the browser's own format. */
export function DayPicker({ label, day, onPick }: DayPickerProps) {
  const { primary } = usePalette();
  // While a year is typed, the input passes through values that are no day.
  const [typed, setTyped] = useState<string>();
  return (
    <View
      style={{
        flexGrow: 1,
        justifyContent: 'center',
        height: TARGET.min,
        paddingHorizontal: SPACE.sm,
        backgroundColor: tint(primary),
        borderRadius: RADIUS.control,
        outlineColor: primary,
        outlineStyle: 'solid',
        outlineWidth: typed === undefined ? 0 : 2,
      }}
    >
      <AppText centered variant="label" tone="primary">
        {formatDay(day)}
      </AppText>
      <input
        type="date"
        data-testid="report-date"
        aria-label={label}
        value={typed ?? day}
        onFocus={() => setTyped(day)}
        onBlur={() => setTyped(undefined)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          setTyped(target.value);
          onPick(target.value);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          padding: 0,
          border: 0,
          opacity: 0,
        }}
      />
    </View>
  );
}
