import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, Platform, ScrollView, View, type ScrollViewProps } from 'react-native';

import { contentWidth } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import type { SearchQuery } from '@/domain/search';
import { makeStyles } from '@/hooks/usePalette';
import type { HistoryOverview } from '@/stores/history';
import { BATCH_SIZE, type ReportBatchData } from '@/stores/reportList';

import { TabListEnd } from '../TabLayout';
import { ItemLayouts } from './itemLayouts';
import { PinnedMonth, type PinnedMonthHandle } from './MonthHeadings';
import { ReportBatch } from './ReportBatch';
import type { CardActions } from './ReportCard';

const ESTIMATED_CARD_HEIGHT = 96;
/** In screen heights, of which one is in view. */
const MOUNTED_SCREENS = 7;
const SCROLL_EVENT_MS = 32;

/** The cursor of each batch that has been reached. The first has none. */
type Cursors = (string | undefined)[];
const FIRST_BATCH: Cursors = [undefined];

const useStyles = makeStyles(() => ({
  // No `gap` or vertical padding: at an offset that lies in no item, the list mounts from its first and goes blank.
  content: { ...contentWidth, paddingHorizontal: SPACE.md },
}));

/** A browser would keep the list's end in view while rows load above it, and so scroll through the whole history. */
const unanchored = Platform.select<object>({ web: { overflowAnchor: 'none' } });

/**
 * A browser reports the end of a scroll late. If another screen covers the list by then, the report says
 * offset 0, which the list must not hear: it would drop the rows at its real place.
 */
const renderScroller = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

type ReportListProps = CardActions & {
  query?: SearchQuery;
  /** Rises when a report is added, which brings the top of the list into view. */
  additions: number;
  header: ReactNode;
  onOverview: (overview: HistoryOverview) => void;
};

/** Of a batch that is out of view only its cursor and height are kept, however long the history is. */
export function ReportList({ query, additions, header, onOverview, ...actions }: ReportListProps) {
  const styles = useStyles();
  const list = useRef<FlatList<string | undefined>>(null);
  const lastItem = useRef<View>(null);
  const pinnedMonth = useRef<PinnedMonthHandle>(null);
  const updateMonth = () => pinnedMonth.current?.remeasure();
  const [layouts] = useState(() => new ItemLayouts(BATCH_SIZE * ESTIMATED_CARD_HEIGHT));
  const [reached, setReached] = useState({ query, cursors: FIRST_BATCH });
  if (reached.query !== query) setReached({ query, cursors: FIRST_BATCH });
  const { cursors } = reached;

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, additions]);

  const lastIndex = cursors.length - 1;
  const onLoad = useCallback(
    (after: string | undefined, { next, overview }: ReportBatchData) => {
      onOverview(overview);
      // A quick scroll can pass a batch before its `onLayout`, and its real height would later shift the rows below.
      layouts.measured(lastIndex, {
        width: lastItem.current?.offsetWidth ?? 0,
        height: lastItem.current?.offsetHeight ?? 0,
      });
      setReached((old) =>
        next && old.query === query && old.cursors.at(-1) === after
          ? { query, cursors: [...old.cursors, next.after] }
          : old,
      );
    },
    [layouts, lastIndex, onOverview, query],
  );

  return (
    <PinnedMonth ref={pinnedMonth}>
      <FlatList
        ref={list}
        testID="report-list"
        data={cursors}
        keyExtractor={(after) => after ?? 'first'}
        getItemLayout={(_, index) => layouts.layoutOf(index)}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={MOUNTED_SCREENS}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        // In a browser `keyboardDismissMode` would also end typing when the list returns to its top.
        onScrollBeginDrag={Keyboard.dismiss}
        scrollEventThrottle={SCROLL_EVENT_MS}
        renderScrollComponent={renderScroller}
        onScroll={updateMonth}
        onMomentumScrollEnd={updateMonth}
        onContentSizeChange={updateMonth}
        style={unanchored}
        contentContainerStyle={styles.content}
        ListFooterComponent={TabListEnd}
        renderItem={({ item: after, index }) => (
          <View
            ref={index === lastIndex ? lastItem : undefined}
            onLayout={({ nativeEvent }) => layouts.measured(index, nativeEvent.layout)}
          >
            {index === 0 && header}
            <ReportBatch
              after={after}
              through={cursors[index + 1]}
              query={query}
              loadingHeight={layouts.heightOf(index)}
              onLoad={onLoad}
              {...actions}
            />
          </View>
        )}
      />
    </PinnedMonth>
  );
}
