import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, tint, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';

const styles = StyleSheet.create({
  tag: { flexShrink: 1, borderRadius: RADIUS.control, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
});

export interface TagProps {
  label: string;
  tone?: Tone;
  testID?: string;
}

/** Informs, and cannot be tapped. */
export function Tag({ label, tone = 'warning', testID }: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor: tint(usePalette()[tone]) }]}>
      <AppText testID={testID} variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
