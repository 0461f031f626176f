import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE, TARGET, type Tone } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { FlexItem, HStack } from './Stack';
import { Tag, type TagProps } from './Tag';

const useStyles = makeStyles(() => ({
  row: { minHeight: TARGET.min, justifyContent: 'center', paddingVertical: 6, gap: SPACE.xs },
  dense: { paddingVertical: 3 },
  fill: { flex: 1 },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
}));

interface ListRowProps {
  title: string;
  tone?: Tone;
  /** Sets the title in semibold. */
  strong?: boolean;
  detail?: string;
  tag?: TagProps | false;
  figure?: string;
  figureTone?: Tone;
  /** At the end. A row that can be tapped has a chevron unless this says otherwise. */
  icon?: IconName | false;
  /** A control of its own, outside what a tap on the row covers. */
  before?: ReactNode;
  /** Fits title and detail into the smallest target, for long lists. */
  dense?: boolean;
  /** The hairline above it. */
  divided?: boolean;
  /** Under the line, such as a hint. */
  children?: ReactNode;
  testID?: string;
  'aria-label'?: string;
  onPress?: () => unknown;
}

/** One line of a `flush` card. Nothing is cut: a long title wraps, and tag and figure move below it if they must. */
export function ListRow({
  title,
  tone,
  strong,
  detail,
  tag,
  figure,
  figureTone,
  onPress,
  icon = onPress && 'chevron-forward',
  before,
  dense,
  divided = true,
  children,
  ...view
}: ListRowProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const hairline = divided && cardStyles.hairline;
  const style = [styles.row, dense && styles.dense, before ? styles.fill : hairline];
  const content = (
    <>
      <HStack>
        <View style={styles.line}>
          <FlexItem minWidth={112}>
            <AppText variant={strong ? 'strong' : 'body'} tone={tone}>
              {title}
            </AppText>
            {!!detail && (
              <AppText variant="small" tone="secondary">
                {detail}
              </AppText>
            )}
          </FlexItem>
          {tag && <Tag {...tag} />}
          {!!figure && (
            <AppText variant="strong" tone={figureTone}>
              {figure}
            </AppText>
          )}
        </View>
        {icon && (
          <Icon
            name={icon}
            color={icon === 'chevron-forward' ? 'secondary' : 'primary'}
            size={icon === 'chevron-forward' ? 18 : 26}
          />
        )}
      </HStack>
      {children}
    </>
  );
  const row = onPress ? (
    <AppPressable {...view} style={style} onPress={onPress}>
      {content}
    </AppPressable>
  ) : (
    <View {...view} style={style}>
      {content}
    </View>
  );
  if (!before) return row;
  return (
    <HStack style={hairline}>
      {before}
      {row}
    </HStack>
  );
}
