import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE, TARGET, tint } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Inline } from './Arrangement';
import { Glyph, GlyphCircle, type GlyphName } from './Glyph';
import { ProBadge, type Lock } from './ProBadge';
import { Tappable, type TappableProps } from './Tappable';

type ButtonProps = TappableProps & { label: string; icon?: GlyphName; tone?: 'primary' | 'error' };
type ActionButtonProps = ButtonProps & {
  kind?: 'filled' | 'tinted' | 'gradient';
  /** One of two in a wrapping row: they halve it, or take a line each where a label needs more. */
  half?: boolean;
  busy?: boolean;
  lock?: Lock;
};

export function ActionButton({
  label,
  icon,
  tone = 'primary',
  kind = 'filled',
  half,
  busy,
  lock,
  ...tappable
}: ActionButtonProps) {
  const palette = usePalette();
  const color = kind === 'tinted' ? tone : 'onFilled';
  const backgroundColor =
    kind !== 'tinted' ? palette[tone] : tone === 'error' ? palette.card : tint(palette[tone]);
  return (
    <Tappable
      aria-busy={busy}
      {...tappable}
      style={{
        backgroundColor,
        minHeight: TARGET.main,
        borderRadius: RADIUS.card,
        padding: SPACE.sm,
        overflow: 'hidden',
        ...(half && { flexGrow: 1, flexShrink: 1, minWidth: '48%' }),
      }}
    >
      {kind === 'gradient' && (
        <LinearGradient
          colors={[palette.primary, palette.accent]}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Inline style={{ justifyContent: 'center' }}>
        {busy ? (
          <ActivityIndicator aria-label={label} color={palette[color]} />
        ) : (
          icon && <Glyph name={icon} color={color} />
        )}
        <AppText variant={half ? 'label' : 'strong'} centered style={{ color: palette[color] }}>
          {label}
        </AppText>
        {lock && <ProBadge {...lock} />}
      </Inline>
    </Tappable>
  );
}

export function RoundButton({ label, icon, tone, ...tappable }: ButtonProps & { icon: GlyphName }) {
  return (
    <Tappable aria-label={label} {...tappable}>
      <GlyphCircle name={icon} color={tone} />
    </Tappable>
  );
}
