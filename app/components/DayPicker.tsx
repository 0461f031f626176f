import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SHEET_WIDTH } from '@/constants/tokens';
import { dayOf, noonOf } from '@/domain/calendar';
import { useDayCaption } from '@/hooks/useDayCaption';
import { useDisplayLanguage } from '@/hooks/useTranslate';
import { runAction } from '@/stores/runAction';

import { FieldButton, type FieldState } from './FieldFrame';
import { BottomSheet } from './Overlays';

export interface DayPickerProps {
  label: string;
  day: string;
  error?: FieldState['error'];
  testID?: string;
  onPick: (day: string) => void;
}

/** The years that `daySchema` takes. Android's dialog stays within them by itself. */
const IOS_RANGE = { minimumDate: noonOf('1900-01-01'), maximumDate: noonOf('2199-12-31') };

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

/** iOS's calendar sets its own width whatever its style says. It may use the sheet's margins, and shrinks beyond them. */
function useCalendarFit() {
  const room = Math.min(useWindowDimensions().width, SHEET_WIDTH);
  const [width, setWidth] = useState(room);
  return {
    style: [styles.calendar, { transform: [{ scale: Math.min(1, room / width) }] }],
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width),
  };
}

export function DayPicker({ label, day, error, testID = 'report-date', onPick }: DayPickerProps) {
  const [open, setOpen] = useState(false);
  const language = useDisplayLanguage();
  const fit = useCalendarFit();
  const picker = {
    mode: 'date',
    value: noonOf(day),
    onValueChange: (_event: unknown, date: Date) => void runAction(() => onPick(dayOf(date))),
  } as const;
  // On Android the component would reopen its dialog at each render, losing the day tapped in it.
  const show = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true));
  return (
    <>
      <FieldButton
        testID={testID}
        icon="calendar-outline"
        label={label}
        value={useDayCaption(day)}
        error={error}
        onPress={show}
      />
      {open && (
        <BottomSheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            {...IOS_RANGE}
            {...fit}
            testID="calendar"
            display="inline"
            locale={`${language}-CH`}
          />
        </BottomSheet>
      )}
    </>
  );
}
