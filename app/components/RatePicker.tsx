import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { RATES, type Rate } from '@/domain/enums';
import { formatRate } from '@/domain/formats';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { runAction } from '@/stores/runAction';

import { FieldButton, FieldFrame, FieldValue, INVISIBLE_COVER } from './FieldFrame';
import { BottomSheet } from './Overlays';

const useStyles = makeStyles((palette) => ({ cover: INVISIBLE_COVER, item: { color: palette.text } }));

export function RatePicker({ rate, onPick }: { rate: Rate; onPick: (rate: Rate) => void }) {
  const label = useTranslate()('field.rate');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const picker = {
    // The library drops aria-label on phones.
    accessibilityLabel: label,
    selectedValue: String(rate),
    onValueChange: (value: string) =>
      void runAction(() => onPick(RATES.find((known) => String(known) === value) ?? rate)),
    children: RATES.map((known) => (
      <Picker.Item key={known} label={formatRate(known)} value={String(known)} />
    )),
  };
  if (Platform.OS !== 'ios')
    return (
      <FieldFrame focused={open}>
        <FieldValue label={label} value={formatRate(rate)} />
        <Picker
          {...picker}
          testID="time-rate"
          mode="dropdown"
          style={styles.cover}
          onFocus={() => setOpen(true)}
          onBlur={() => setOpen(false)}
        />
      </FieldFrame>
    );
  return (
    <>
      <FieldButton testID="time-rate" label={label} value={formatRate(rate)} onPress={() => setOpen(true)} />
      {open && (
        <BottomSheet title={label} onClose={() => setOpen(false)}>
          <Picker {...picker} testID="rate-wheel" itemStyle={styles.item} />
        </BottomSheet>
      )}
    </>
  );
}
