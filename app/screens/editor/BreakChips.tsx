import { Chip, ChipStrip } from '@/components/Chips';
import { useTranslate } from '@/hooks/useTranslate';

const STEP = 15;
const PRESETS = [0, 15, 30, 45, 60];

export function BreakChips({ minutes, onPick }: { minutes: number; onPick: (minutes: number) => void }) {
  const t = useTranslate();
  const name = t('field.break');
  return (
    <ChipStrip>
      {PRESETS.map((preset) => (
        <Chip
          key={preset}
          aria-label={`${t('field.breakMinutes')} ${preset}`}
          label={String(preset)}
          selected={preset === minutes}
          onPress={() => onPick(preset)}
        />
      ))}
      <Chip
        aria-label={t('editor.more', { name })}
        label={`+${STEP}`}
        onPress={() => onPick(minutes + STEP)}
      />
      <Chip
        aria-label={t('editor.less', { name })}
        label={`−${STEP}`}
        onPress={() => onPick(Math.max(0, minutes - STEP))}
      />
    </ChipStrip>
  );
}
