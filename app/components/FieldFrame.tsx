import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Notice } from './Card';
import { Icon, type IconName } from './Icon';

const useFieldStyles = makeStyles((palette) => ({
  field: { gap: SPACE.xs, maxWidth: '100%' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET.main,
    backgroundColor: palette.well,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  low: { minHeight: TARGET.min },
  unframed: { backgroundColor: 'transparent', borderColor: 'transparent' },
  // A ring, not a wider border, so that the text inside is not laid out anew while it is typed.
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  content: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { paddingTop: 6, paddingLeft: SPACE.gutter, pointerEvents: 'none' },
  value: { paddingLeft: SPACE.gutter, paddingBottom: SPACE.sm, fontVariant: ['proportional-nums'] },
  icon: { paddingLeft: 2, paddingRight: SPACE.sm },
}));

/** For a platform's own control that takes the taps on a field which the app draws. */
export const INVISIBLE_COVER = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
} as const;

export interface FieldState {
  focused?: boolean;
  /** True marks the field, for an error that is spelled out elsewhere. */
  error?: string | boolean;
}

/** The box of every field, with its error below. */
export function FieldFrame({
  focused,
  error,
  bare,
  children,
}: FieldState & { bare?: boolean; children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <View
        collapsable={false}
        style={[
          styles.box,
          bare && styles.low,
          bare && !focused && styles.unframed,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {children}
      </View>
      {!!error && error !== true && <Notice tone="error" text={error} />}
    </View>
  );
}

export const FieldLabel = ({ label }: { label: string }) => (
  <AppText variant="tag" tone="secondary" style={useFieldStyles().label}>
    {label}
  </AppText>
);

interface FieldValueProps {
  label: string;
  value: string;
  icon?: IconName;
}

/** The inside of a field whose value is picked, not typed. */
export function FieldValue({ label, value, icon = 'chevron-down' }: FieldValueProps) {
  const styles = useFieldStyles();
  return (
    <>
      <View style={styles.content}>
        <FieldLabel label={label} />
        <AppText style={styles.value}>{value}</AppText>
      </View>
      <View style={styles.icon}>
        <Icon name={icon} color={icon === 'chevron-down' ? 'secondary' : 'primary'} size={20} />
      </View>
    </>
  );
}

type FieldButtonProps = FieldValueProps & FieldState & { testID?: string; onPress: () => unknown };

/** A field that opens a picker. */
export function FieldButton({ focused, error, testID, onPress, ...shown }: FieldButtonProps) {
  const styles = useFieldStyles();
  return (
    <FieldFrame focused={focused} error={error}>
      <AppPressable
        testID={testID}
        aria-label={`${shown.label} ${shown.value}`}
        style={styles.button}
        onPress={onPress}
      >
        <FieldValue {...shown} />
      </AppPressable>
    </FieldFrame>
  );
}
