import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { formatRate } from '@/domain/formats';
import { RATES, type Rate } from '@/domain/enums';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { BottomSheet } from './Overlays';
import { AppPressable } from './AppPressable';
import { useFieldStyles } from './TextField';

const UNPADDED = { paddingHorizontal: 0, paddingVertical: 0, justifyContent: 'center' } as const;

export function RatePicker({ rate, onPick }: { rate: Rate; onPick: (rate: Rate) => void }) {
  const label = useTranslate()('field.rate');
  const { text } = usePalette();
  const { box } = useFieldStyles();
  const [open, setOpen] = useState(false);
  const ios = Platform.OS === 'ios';
  const picker = (
    <Picker
      testID={ios ? 'rate-wheel' : 'time-rate'}
      // The library drops aria-label on phones.
      accessibilityLabel={label}
      mode="dropdown"
      dropdownIconColor={text}
      itemStyle={{ color: text }}
      style={Platform.OS === 'web' ? box : { color: text }}
      selectedValue={String(rate)}
      onValueChange={(value) => onPick(RATES.find((known) => String(known) === value) ?? rate)}
    >
      {RATES.map((known) => (
        <Picker.Item key={known} label={formatRate(known)} value={String(known)} />
      ))}
    </Picker>
  );
  return (
    <View style={{ gap: SPACE.xs }}>
      <AppText variant="tag" tone="secondary">
        {label}
      </AppText>
      {ios && (
        <AppPressable
          testID="time-rate"
          aria-label={`${label} ${formatRate(rate)}`}
          style={box}
          onPress={() => setOpen(true)}
        >
          <AppText>{formatRate(rate)}</AppText>
        </AppPressable>
      )}
      {/* Android's spinner draws no border and brings its own padding. */}
      {Platform.OS === 'android' && <View style={[box, UNPADDED]}>{picker}</View>}
      {Platform.OS === 'web' && picker}
      {open && (
        <BottomSheet title={label} onClose={() => setOpen(false)}>
          {picker}
        </BottomSheet>
      )}
    </View>
  );
}
