import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { haptics } from '@/platform/haptics';

const THUMB_SIZE = 22;

export const useRowStyles = makeStyles((palette) => ({
  // The controls go below the name where large text needs the width.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  group: { flexDirection: 'row', alignItems: 'center' },
  icon: { alignItems: 'center' },
  track: {
    width: TARGET.min - SPACE.xs,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  trackLocked: { backgroundColor: palette.hairline },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.paper,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbLocked: { backgroundColor: palette.pro },
}));

type ControlProps = AppPressableProps & { name: string };

export function MoveButton({ name, direction, ...pressable }: ControlProps & { direction: 'up' | 'down' }) {
  const t = useTranslate();
  return (
    <AppPressable
      testID={`move-${direction}`}
      aria-label={t(direction === 'up' ? 'common.moveUp' : 'common.moveDown', { name })}
      style={useRowStyles().icon}
      {...pressable}
    >
      <Icon name={`arrow-${direction}`} color={pressable.disabled ? 'secondary' : 'primary'} size={20} />
    </AppPressable>
  );
}

type ShowSwitchProps = ControlProps & {
  on: boolean;
  /** Switched on, but shown only with Pro. */
  locked?: boolean;
};

/** Drawn, because the platforms' own switches are smaller than a gloved finger needs. */
export function ShowSwitch({ name, on, locked, onPress, ...pressable }: ShowSwitchProps) {
  const t = useTranslate();
  const styles = useRowStyles();
  function flip() {
    haptics.tick();
    return onPress();
  }
  return (
    <AppPressable
      role="switch"
      aria-checked={on}
      aria-label={t(locked ? 'template.showWithPro' : 'template.show', { name })}
      style={styles.icon}
      onPress={flip}
      {...pressable}
    >
      <View style={[styles.track, on && styles.trackOn, locked && styles.trackLocked]}>
        <View style={[styles.thumb, locked && styles.thumbLocked]}>
          {locked && <Icon name="lock-closed" color="onPro" size={13} />}
        </View>
      </View>
    </AppPressable>
  );
}

/** Stands above a column of switches. */
export function SwitchCaption() {
  const t = useTranslate();
  return (
    <AppText variant="tag" tone="secondary">
      {t('template.showColumn')}
    </AppText>
  );
}
