import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { RADIUS, TARGET, tint, type Palette } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

export type GlyphName = keyof typeof Ionicons.glyphMap;
interface GlyphProps {
  name: GlyphName;
  color?: keyof Palette;
  size?: number;
}

export function Glyph({ name, color = 'primary', size = 24 }: GlyphProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function GlyphCircle({ name, color = 'primary', size = TARGET.min }: GlyphProps) {
  const palette = usePalette();
  const gold = color === 'pro';
  const backgroundColor = gold ? palette.pro : tint(palette[color]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph name={name} color={gold ? 'onPro' : color} size={size / 2} />
    </View>
  );
}
