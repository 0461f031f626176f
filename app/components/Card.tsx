import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SOFT_SHADOW, SPACE, type Tone } from '@/constants/tokens';
import { themed } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Column, Inline } from './Arrangement';
import { Glyph, GlyphCircle, type GlyphName } from './Glyph';

export const useCardLook = themed((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    padding: SPACE.md,
    gap: 12,
    boxShadow: SOFT_SHADOW,
  },
  divided: { borderTopWidth: 1, borderColor: palette.hairline, paddingTop: 12 },
}));

export function Card({
  title,
  icon,
  aside,
  children,
  style,
  ...view
}: ViewProps & { title?: string; icon?: GlyphName; aside?: ReactNode }) {
  return (
    <View {...view} style={[useCardLook().card, style]}>
      {title !== undefined && (
        <Inline wrap>
          {icon && <GlyphCircle name={icon} size={36} />}
          <Column least={110}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
          </Column>
          {aside}
        </Inline>
      )}
      {children}
    </View>
  );
}

export function Notice({ text, tone = 'warning', testID }: { text: string; tone?: Tone; testID?: string }) {
  return (
    <Inline testID={testID} role={tone === 'error' ? 'alert' : undefined}>
      <Glyph name={tone === 'error' ? 'alert-circle' : 'information-circle'} color={tone} size={20} />
      <AppText variant="detail" tone={tone}>
        {text}
      </AppText>
    </Inline>
  );
}

export function EmptyState({ icon, text, testID }: { icon: GlyphName; text: string; testID?: string }) {
  return (
    <View testID={testID} style={{ alignItems: 'center', gap: SPACE.md, padding: SPACE.xl }}>
      <GlyphCircle name={icon} size={96} />
      <AppText variant="heading" centered>
        {text}
      </AppText>
    </View>
  );
}
