import { useState, type CSSProperties } from 'react';

import { daySchema } from '@/domain/schemas';
import { useDayCaption } from '@/hooks/useDayCaption';
import { runAction } from '@/stores/runAction';

import type { DayPickerProps } from './DayPicker';
import { FieldFrame, FieldValue, INVISIBLE_COVER } from './FieldFrame';

const INPUT_STYLE: CSSProperties = { ...INVISIBLE_COVER, padding: 0, border: 0, cursor: 'pointer' };

/** The browser's input lies unseen over the date, since it would spell it in the browser's own format. */
export function DayPicker({ label, day, error, testID = 'report-date', onPick }: DayPickerProps) {
  // While a year is typed, the input passes through values that are no day.
  const [typed, setTyped] = useState<string>();
  return (
    <FieldFrame focused={typed !== undefined} error={error}>
      <FieldValue icon="calendar-outline" label={label} value={useDayCaption(day)} />
      <input
        type="date"
        data-testid={testID}
        aria-label={label}
        value={typed ?? day}
        onFocus={() => setTyped(day)}
        onBlur={() => setTyped(undefined)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          setTyped(target.value);
          if (daySchema.safeParse(target.value).success) void runAction(() => onPick(target.value));
        }}
        style={INPUT_STYLE}
      />
    </FieldFrame>
  );
}
