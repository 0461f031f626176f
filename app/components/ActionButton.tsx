import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE, TARGET, tint } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { HStack } from './Stack';
import { Icon, IconCircle, type IconName } from './Icon';
import { ProBadge, type Lock } from './ProBadge';
import { AppPressable, type AppPressableProps } from './AppPressable';

type ButtonProps = AppPressableProps & { label: string; icon?: IconName; tone?: 'primary' | 'error' };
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
  ...pressable
}: ActionButtonProps) {
  const palette = usePalette();
  const color = kind === 'tinted' ? tone : 'onFilled';
  const backgroundColor =
    kind !== 'tinted' ? palette[tone] : tone === 'error' ? palette.card : tint(palette[tone]);
  return (
    <AppPressable
      aria-busy={busy}
      {...pressable}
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
      <HStack style={{ justifyContent: 'center' }}>
        {busy ? (
          <ActivityIndicator aria-label={label} color={palette[color]} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <AppText variant={half ? 'label' : 'strong'} centered style={{ color: palette[color] }}>
          {label}
        </AppText>
        {lock && <ProBadge {...lock} />}
      </HStack>
    </AppPressable>
  );
}

export function IconButton({ label, icon, tone, ...pressable }: ButtonProps & { icon: IconName }) {
  return (
    <AppPressable aria-label={label} {...pressable}>
      <IconCircle name={icon} color={tone} />
    </AppPressable>
  );
}
