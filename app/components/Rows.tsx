import { haptics } from '@/platform/haptics';

import { AppText } from './AppText';
import { Fill, Inline } from './Arrangement';
import { Glyph, GlyphCircle, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

export function LinkRow({
  icon,
  title,
  detail,
  ...tappable
}: TappableProps & { icon: GlyphName; title: string; detail?: string }) {
  return (
    <Tappable {...tappable}>
      <Inline style={{ gap: 12 }}>
        <GlyphCircle name={icon} />
        <Fill>
          <AppText variant="strong">{title}</AppText>
          {!!detail && (
            <AppText variant="detail" tone="secondary">
              {detail}
            </AppText>
          )}
        </Fill>
        <Glyph name="chevron-forward" color="secondary" size={20} />
      </Inline>
    </Tappable>
  );
}

export function CheckRow({
  label,
  checked,
  hideLabel,
  onPress,
  ...tappable
}: TappableProps & { label: string; checked: boolean; hideLabel?: boolean }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      {...tappable}
      onPress={() => {
        haptics.tick();
        return onPress();
      }}
    >
      <Inline style={{ gap: 12 }}>
        <Glyph
          name={checked ? 'checkbox' : 'square-outline'}
          color={checked ? 'success' : 'secondary'}
          size={34}
        />
        {!hideLabel && <AppText variant={checked ? 'strong' : 'body'}>{label}</AppText>}
      </Inline>
    </Tappable>
  );
}
