import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProBadge, type Lock } from '@/components/ProBadge';
import { HStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.gutter, paddingHorizontal: SPACE.xs, gap: 2 },
});

/** Names and explains the cards below it. */
export const GroupHeading = ({ title, hint, lock }: { title: string; hint: string; lock?: Lock }) => (
  <View style={styles.heading}>
    <HStack>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {lock && <ProBadge {...lock} />}
    </HStack>
    <AppText variant="small" tone="secondary">
      {hint}
    </AppText>
  </View>
);
