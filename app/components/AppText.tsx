import { Text, type TextProps } from 'react-native';

import { TYPE_SCALE, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

type AppTextProps = TextProps & { variant?: keyof typeof TYPE_SCALE; tone?: Tone; centered?: boolean };

export function AppText({ variant = 'body', tone = 'text', centered, style, ...text }: AppTextProps) {
  const color = usePalette()[tone];
  const textAlign = centered ? 'center' : undefined;
  // Inter's tabular set also widens hyphens, so words go without it.
  const hasFigures = typeof text.children === 'string' && /\d/.test(text.children);
  return (
    <Text
      {...text}
      style={[
        TYPE_SCALE[variant],
        { color, textAlign, flexShrink: 1, fontVariant: hasFigures ? ['tabular-nums'] : undefined },
        style,
      ]}
    />
  );
}
