import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { LIFTED_SHADOW, RADIUS, SPACE } from '@/constants/tokens';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

const useStyles = makeStyles((palette) => ({
  frame: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  more: {
    position: 'absolute',
    bottom: SPACE.gutter,
    right: SPACE.md + SPACE.xs,
    backgroundColor: palette.card,
    borderRadius: RADIUS.pill,
    boxShadow: LIFTED_SHADOW,
  },
}));

interface SummaryScrollerProps {
  /** Keeps the end in view while the room or the content changes. */
  showEnd: boolean;
  children: ReactNode;
}

/** As tall as its content. On the smallest screens and in large text it scrolls, and an arrow says so. */
export function SummaryScroller({ showEnd, children }: SummaryScrollerProps) {
  const t = useTranslate();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const extent = useRef({ offset: 0, frame: 0, length: 0 });
  const [hasMore, setHasMore] = useState(false);
  function track(change: Partial<typeof extent.current>) {
    const { offset, frame, length } = Object.assign(extent.current, change);
    setHasMore(frame > 0 && length - offset - frame > SPACE.md);
    if (showEnd && change.offset === undefined) scroller.current?.scrollToEnd();
  }
  useEffect(() => {
    if (showEnd) scroller.current?.scrollToEnd();
  }, [showEnd]);
  const pageDown = () =>
    scroller.current?.scrollTo({ y: extent.current.offset + extent.current.frame - SPACE.xxl });
  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.frame}
        contentContainerStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => track({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => track({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_width, length) => track({ length })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <IconButton testID="summary-more" icon="arrow-down" label={t('sign.more')} onPress={pageDown} />
        </View>
      )}
    </View>
  );
}
