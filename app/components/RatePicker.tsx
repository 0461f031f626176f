import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { printRate } from '@/domain/formats';
import { RATES, type Rate } from '@/domain/vocabulary';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { BottomSheet } from './Overlays';
import { Tappable } from './Tappable';
import { useFieldLook } from './TextField';

const UNPADDED = { paddingHorizontal: 0, paddingVertical: 0, justifyContent: 'center' } as const;

export function RatePicker({ rate, onPick }: { rate: Rate; onPick: (rate: Rate) => void }) {
  const label = useWords()('field.rate');
  const { text } = usePalette();
  const { box } = useFieldLook();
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
        <Picker.Item key={known} label={printRate(known)} value={String(known)} />
      ))}
    </Picker>
  );
  return (
    <View style={{ gap: SPACE.xs }}>
      <AppText variant="tag" tone="secondary">
        {label}
      </AppText>
      {ios && (
        <Tappable
          testID="time-rate"
          aria-label={`${label} ${printRate(rate)}`}
          style={box}
          onPress={() => setOpen(true)}
        >
          <AppText>{printRate(rate)}</AppText>
        </Tappable>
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
