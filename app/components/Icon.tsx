import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'lodash/memoize';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { iconTint, RADIUS, TARGET, type Palette } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import { useTones } from './AppText';

export const ICON_FONT = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;
interface IconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

const stylesAt = memoize((size: number) =>
  StyleSheet.create({
    icon: { fontFamily: Ionicons.getFontFamily(), fontSize: size, flexShrink: 0, userSelect: 'none' },
    circle: {
      width: size,
      height: size,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);

/** A letter of the font that the root loads. The library's component would look for that font at every mount. */
export const Icon = memo(function Icon({ name, color = 'primary', size = 24 }: IconProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[stylesAt(size).icon, useTones()[color]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

export const IconCircle = memo(function IconCircle({
  name,
  color = 'primary',
  size = TARGET.min,
}: IconProps) {
  const palette = usePalette();
  const gold = color === 'pro';
  const backgroundColor = gold ? palette.pro : iconTint(palette[color], palette);
  return (
    <View style={[stylesAt(size).circle, { backgroundColor }]}>
      <Icon name={name} color={gold ? 'onPro' : color} size={Math.max(18, size / 2)} />
    </View>
  );
});
