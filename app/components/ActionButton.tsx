import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TARGET, tint, type Palette } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { ProBadge, type Lock } from './ProBadge';

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TARGET.main,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    overflow: 'hidden',
  },
  half: { flexGrow: 1, flexShrink: 1, minWidth: '48.6%', paddingHorizontal: SPACE.sm },
  narrow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  wide: { flexGrow: 3, flexShrink: 1, paddingHorizontal: SPACE.sm },
  // With the gap a share too, two halves leave nothing over and stay equal at any width.
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm, columnGap: '2.5%' },
  text: { paddingHorizontal: SPACE.sm, alignItems: 'center' },
});

type ButtonProps = AppPressableProps & { label: string; tone?: 'primary' | 'error' };
type ActionButtonProps = ButtonProps & {
  icon?: IconName;
  kind?: 'filled' | 'tinted' | 'gradient';
  /** Its share of a `ButtonRow`: two halves, or a narrow one beside a wide one. */
  half?: boolean;
  narrow?: boolean;
  wide?: boolean;
  busy?: boolean;
  lock?: Lock;
};

export function ActionButton({
  label,
  icon,
  tone = 'primary',
  kind = 'filled',
  half,
  narrow,
  wide,
  busy,
  lock,
  style,
  ...pressable
}: ActionButtonProps) {
  const palette = usePalette();
  const color = kind === 'tinted' ? tone : 'onFilled';
  // Red on its own tint falls short of the contrast that text needs.
  const tinted = tone === 'error' ? palette.card : tint(palette[tone]);
  return (
    <AppPressable
      aria-busy={busy}
      {...pressable}
      style={[
        styles.button,
        half && styles.half,
        narrow && styles.narrow,
        wide && styles.wide,
        { backgroundColor: kind === 'tinted' ? tinted : palette[tone] },
        style,
      ]}
    >
      {kind === 'gradient' && (
        <LinearGradient
          colors={[palette.primary, palette.accent]}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-label={label} color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={half ? 'label' : 'strong'} tone={color} centered>
        {label}
      </AppText>
      {lock && <ProBadge {...lock} />}
    </AppPressable>
  );
}

/** Buttons side by side, or a line each where their labels need it. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

export function IconButton({ label, icon, tone, ...pressable }: ButtonProps & { icon: IconName }) {
  return (
    <AppPressable aria-label={label} {...pressable}>
      <IconCircle name={icon} color={tone} />
    </AppPressable>
  );
}

/** A word to tap, as at the end of a field or a toast. */
export function TextButton({
  label,
  tone = 'primary',
  style,
  ...pressable
}: AppPressableProps & { label: string; tone?: keyof Palette }) {
  return (
    <AppPressable {...pressable} style={[styles.text, style]}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </AppPressable>
  );
}
