import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { dayOf, noonOf } from '@/domain/calendar';
import { printDay } from '@/domain/formats';
import { useAppLanguage } from '@/hooks/useWords';

import { Chip } from './Chips';
import { BottomSheet } from './Overlays';

export interface DayPickerProps {
  label: string;
  day: string;
  onPick: (day: string) => void;
}

export function DayPicker({ label, day, onPick }: DayPickerProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const ios = Platform.OS === 'ios';
  // Android's picker is a dialog of its own; iOS's is a view that needs a sheet.
  const picker = (
    <DateTimePicker
      mode="date"
      display={ios ? 'inline' : 'default'}
      locale={`${useAppLanguage()}-CH`}
      value={noonOf(day)}
      onDismiss={close}
      onValueChange={(_event, date) => {
        if (!ios) close();
        onPick(dayOf(date));
      }}
    />
  );
  return (
    <>
      <Chip
        grow
        testID="report-date"
        aria-label={`${label} ${printDay(day)}`}
        label={printDay(day)}
        onPress={() => setOpen(true)}
      />
      {open &&
        (ios ? (
          <BottomSheet title={label} onClose={close}>
            {picker}
          </BottomSheet>
        ) : (
          picker
        ))}
    </>
  );
}
