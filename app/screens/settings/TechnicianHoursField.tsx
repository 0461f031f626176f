import { Chip } from '@/components/Chips';
import { HStack, VStack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { formatDuration } from '@/domain/formats';
import { hourReadings } from '@/domain/targetInput';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useTranslate } from '@/hooks/useTranslate';

interface HoursFieldProps {
  testID: string;
  label: string;
  value: string;
  maxMinutes: number;
  /** Save was tapped, so a fault shows even while the field has the focus. */
  tried: boolean;
  onChange: (typed: string) => void;
}

/** Takes 42, 42.5, 8,4 and 8:24, and offers both readings of 8.30. */
export function TechnicianHoursField({ maxMinutes, tried, onChange, ...field }: HoursFieldProps) {
  const t = useTranslate();
  const [focused, focus] = useFieldFocus();
  const readings = hourReadings(field.value);
  const isAmbiguous = readings.length > 1;
  const error =
    (readings.length === 0 && t('target.unreadable')) ||
    (Math.min(...readings) > maxMinutes && t('target.tooMany', { hours: maxMinutes / 60 })) ||
    (isAmbiguous && t('target.ambiguous'));
  return (
    <VStack>
      <TextField
        {...field}
        selectTextOnFocus
        // A number pad has no colon.
        keyboardType="numbers-and-punctuation"
        maxLength={INPUT_LIMITS.typedNumber}
        error={(tried || !focused) && error}
        onChangeText={onChange}
        {...focus}
      />
      {isAmbiguous && (
        <HStack wrap>
          {readings.map(formatDuration).map((reading) => (
            <Chip key={reading} testID="target-reading" label={reading} onPress={() => onChange(reading)} />
          ))}
        </HStack>
      )}
    </VStack>
  );
}
