import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SOFT_SHADOW, SPACE, type Tone } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { FlexItem, HStack } from './Stack';

export const useCardStyles = makeStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.gutter,
    gap: SPACE.sm,
    boxShadow: SOFT_SHADOW,
  },
  flush: { paddingVertical: 0, gap: 0 },
  flushHeading: { paddingVertical: 10 },
  hairline: { borderTopWidth: 1, borderColor: palette.hairline },
  section: { paddingVertical: SPACE.gutter, gap: SPACE.sm },
  empty: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl },
}));

type CardProps = ViewProps & {
  title?: string;
  icon?: IconName;
  aside?: ReactNode;
  /** For rows and sections, which bring their own hairlines and spacing. */
  flush?: boolean;
};

export function Card({ title, icon, aside, flush, children, style, ...view }: CardProps) {
  const styles = useCardStyles();
  return (
    <View {...view} style={[styles.card, flush && styles.flush, style]}>
      {title !== undefined && (
        <HStack wrap={!!aside} style={flush && styles.flushHeading}>
          {icon && <IconCircle name={icon} size={32} />}
          <FlexItem minWidth={aside ? 100 : 0}>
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

/** Free content among the rows of a `flush` card, under a hairline. */
export function CardSection({ style, ...view }: ViewProps & { ref?: Ref<View> }) {
  const styles = useCardStyles();
  return <View {...view} style={[styles.hairline, styles.section, style]} />;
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

interface EmptyStateProps {
  icon: IconName;
  text: string;
  detail?: string;
  testID?: string;
}

export function EmptyState({ icon, text, detail, testID }: EmptyStateProps) {
  return (
    <View testID={testID} style={useCardStyles().empty}>
      <IconCircle name={icon} size={96} />
      <AppText variant="heading" centered>
        {text}
      </AppText>
      {!!detail && <AppText centered>{detail}</AppText>}
    </View>
  );
}
