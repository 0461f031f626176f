import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { RoundButton } from '@/components/ActionButton';
import { Fill } from '@/components/Arrangement';
import { bodyPadding } from '@/components/ScreenFrame';
import { LIFTED_SHADOW, RADIUS, SPACE } from '@/constants/tokens';
import { themed } from '@/hooks/usePalette';

const useLook = themed((palette) => ({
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
  /** The content ends in a field, which the keyboard must not hide. */
  endsInField: boolean;
  /** That field is waiting for the customer. */
  showEnd: boolean;
  children: ReactNode;
}

/** Shows an arrow while the customer has not seen all that they confirm. */
export function SummaryScroller({ moreLabel, endsInField, showEnd, children }: SummaryScrollerProps) {
  const look = useLook();
  const scroller = useRef<ScrollView>(null);
  const extent = useRef({ offset: 0, frame: 0, length: 0 });
  const [hasMore, setHasMore] = useState(false);
  function note(change: Partial<typeof extent.current>) {
    const { offset, frame, length } = Object.assign(extent.current, change);
    setHasMore(frame > 0 && length - offset - frame > SPACE.lg);
  }
  const toEndIf = (wanted: boolean) => endsInField && wanted && scroller.current?.scrollToEnd();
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
          toEndIf(Keyboard.isVisible());
        }}
        onContentSizeChange={(_width, length) => {
          note({ length });
          toEndIf(showEnd);
        }}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View style={look.more}>
          <RoundButton testID="summary-more" icon="arrow-down" label={moreLabel} onPress={pageDown} />
        </View>
      )}
    </Fill>
  );
}
