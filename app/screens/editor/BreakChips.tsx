import { Chip, ChipStrip } from '@/components/Chips';
import { useTranslate } from '@/hooks/useTranslate';

const PRESETS = [15, 30, 45, 60];

/** A tap on the chosen one takes the break away again. */
export function BreakChips({ minutes, onPick }: { minutes?: number; onPick: (minutes: number) => void }) {
  const t = useTranslate();
  return (
    <ChipStrip contained>
      {PRESETS.map((preset) => (
        <Chip
          // Another control once chosen, so that a double tap does not take it back.
          key={`${preset}:${preset === minutes}`}
          testID="break-suggestion"
          aria-label={`${t('field.breakMinutes')} ${preset}`}
          label={String(preset)}
          selected={preset === minutes}
          onPress={() => onPick(preset === minutes ? 0 : preset)}
        />
      ))}
    </ChipStrip>
  );
}
