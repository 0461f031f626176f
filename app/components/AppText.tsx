import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import { TYPOGRAPHY } from './typography';

type AppTextProps = TextProps & { variant?: keyof typeof TYPOGRAPHY; tone?: Tone; centered?: boolean };

export function AppText({ variant = 'body', tone = 'text', centered, style, ...text }: AppTextProps) {
  const color = usePalette()[tone];
  const textAlign = centered ? 'center' : undefined;
  // Inter's tabular set also widens hyphens, so words go without it.
  const hasFigures = typeof text.children === 'string' && /\d/.test(text.children);
  return (
    <Text
      {...TYPOGRAPHY[variant]}
      {...text}
      style={[
        TYPOGRAPHY[variant].style,
        { color, textAlign, flexShrink: 1, fontVariant: hasFigures ? ['tabular-nums'] : undefined },
        style,
      ]}
    />
  );
}
