import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { iconTint, RADIUS, TARGET, type Palette } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;
interface IconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});

export function Icon({ name, color = 'primary', size = 24 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} style={styles.icon} />;
}

export function IconCircle({ name, color = 'primary', size = TARGET.min }: IconProps) {
  const palette = usePalette();
  const gold = color === 'pro';
  const backgroundColor = gold ? palette.pro : iconTint(palette[color], palette);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={gold ? 'onPro' : color} size={Math.max(18, size / 2)} />
    </View>
  );
}
