import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { dayOf, noonOf } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { useAppLanguage } from '@/hooks/useTranslate';

import { Chip } from './Chips';
import { BottomSheet } from './Overlays';

export interface DayPickerProps {
  label: string;
  day: string;
  onPick: (day: string) => void;
}

export function DayPicker({ label, day, onPick }: DayPickerProps) {
  const [open, setOpen] = useState(false);
  const language = useAppLanguage();
  const picker = {
    mode: 'date',
    value: noonOf(day),
    onValueChange: (_event: unknown, date: Date) => onPick(dayOf(date)),
  } as const;
  // On Android the component would reopen its dialog at each render, losing the day tapped in it.
  const show = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true));
  return (
    <>
      <Chip
        grow
        testID="report-date"
        aria-label={`${label} ${formatDay(day)}`}
        label={formatDay(day)}
        onPress={show}
      />
      {open && (
        <BottomSheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="inline" locale={`${language}-CH`} />
        </BottomSheet>
      )}
    </>
  );
}
