import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { Fill } from '@/components/Stack';
import { bodyPadding } from '@/components/ScreenLayout';
import { LIFTED_SHADOW, RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';

const useStyles = makeStyles((palette) => ({
  more: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    backgroundColor: palette.card,
    borderRadius: RADIUS.pill,
    boxShadow: LIFTED_SHADOW,
  },
}));

interface SummaryScrollerProps {
  moreLabel: string;
  /** Keeps the end in view while the room or the content changes. */
  showEnd: boolean;
  children: ReactNode;
}

/** Shows an arrow while the customer has not seen all that they confirm. */
export function SummaryScroller({ moreLabel, showEnd, children }: SummaryScrollerProps) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const extent = useRef({ offset: 0, frame: 0, length: 0 });
  const [hasMore, setHasMore] = useState(false);
  function note(change: Partial<typeof extent.current>) {
    const { offset, frame, length } = Object.assign(extent.current, change);
    setHasMore(frame > 0 && length - offset - frame > SPACE.lg);
  }
  const followEnd = () => showEnd && scroller.current?.scrollToEnd();
  const pageDown = () =>
    scroller.current?.scrollTo({ y: extent.current.offset + extent.current.frame - SPACE.xxl });
  return (
    <Fill>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyPadding}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => {
          note({ frame: nativeEvent.layout.height });
          followEnd();
        }}
        onContentSizeChange={(_width, length) => {
          note({ length });
          followEnd();
        }}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <IconButton testID="summary-more" icon="arrow-down" label={moreLabel} onPress={pageDown} />
        </View>
      )}
    </Fill>
  );
}
