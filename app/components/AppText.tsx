import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { TYPOGRAPHY } from './typography';

const variants = StyleSheet.create(
  mapValues(TYPOGRAPHY, ({ style }) => ({ ...style, flexShrink: 1, minWidth: 0 })),
);
export const useTones = makeStyles((palette) => mapValues(palette, (color) => ({ color })));
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

type AppTextProps = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: keyof Palette;
  centered?: boolean;
};

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...text
}: AppTextProps) {
  // Inter's tabular set also widens hyphens, so texts with one go without it.
  const hasFigures =
    typeof text.children === 'string' && /\d/.test(text.children) && !text.children.includes('-');
  return (
    <Text
      maxFontSizeMultiplier={TYPOGRAPHY[variant].maxFontSizeMultiplier}
      {...text}
      style={[
        variants[variant],
        useTones()[tone],
        centered && styles.centered,
        hasFigures && styles.tabular,
        style,
      ]}
    />
  );
});
