import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SOFT_SHADOW, SPACE, type Tone } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { FlexItem, HStack } from './Stack';
import { Icon, IconCircle, type IconName } from './Icon';

export const useCardStyles = makeStyles((palette) => ({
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
}: ViewProps & { title?: string; icon?: IconName; aside?: ReactNode }) {
  return (
    <View {...view} style={[useCardStyles().card, style]}>
      {title !== undefined && (
        <HStack wrap>
          {icon && <IconCircle name={icon} size={36} />}
          <FlexItem minWidth={110}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
          </FlexItem>
          {aside}
        </HStack>
      )}
      {children}
    </View>
  );
}

export function Notice({ text, tone = 'warning', testID }: { text: string; tone?: Tone; testID?: string }) {
  return (
    <HStack testID={testID} role={tone === 'error' ? 'alert' : undefined}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'information-circle'} color={tone} size={20} />
      <AppText variant="detail" tone={tone}>
        {text}
      </AppText>
    </HStack>
  );
}

export function EmptyState({ icon, text, testID }: { icon: IconName; text: string; testID?: string }) {
  return (
    <View testID={testID} style={{ alignItems: 'center', gap: SPACE.md, padding: SPACE.xl }}>
      <IconCircle name={icon} size={96} />
      <AppText variant="heading" centered>
        {text}
      </AppText>
    </View>
  );
}
