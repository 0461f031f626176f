import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import { Fragment, memo, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/QueryState';
import { SPACE } from '@/constants/tokens';
import { monthOf } from '@/domain/calendar';
import type { SearchQuery } from '@/domain/search';
import { makeStyles } from '@/hooks/usePalette';
import { STORED } from '@/stores/queryClient';
import { loadBatch, type BatchRange, type ListedReport, type ReportBatchData } from '@/stores/reportList';
import { useIndexBuild } from '@/stores/searchIndex';

import { IndexProgress, NoReports } from './ListNotices';
import { MonthHeading, MonthSection } from './MonthHeadings';
import { ReportCard, type CardActions } from './ReportCard';

/** What fits above the keyboard. */
const URGENT_CARDS = 3;

const useStyles = makeStyles(() => ({ cards: { gap: SPACE.sm, paddingBottom: SPACE.sm } }));

type ReportBatchProps = BatchRange &
  CardActions & {
    query?: SearchQuery;
    /** Held while it loads, so that the rows around it stay where they are. */
    loadingHeight: number;
    onLoad: (after: string | undefined, batch: ReportBatchData) => void;
  };

/** A few cards that load themselves, and whose data goes when they are scrolled far out of view. */
export const ReportBatch = memo(function ReportBatch({
  after,
  through,
  query,
  loadingHeight,
  onLoad,
  ...actions
}: ReportBatchProps) {
  const styles = useStyles();
  const isFirst = after === undefined;
  const batch = useQuery({
    // Without `through`, which is set from this batch's own last row.
    queryKey: [STORED, 'history', query, after],
    queryFn: () => loadBatch({ after, through }, query),
    // Not `subscribed`: behind another screen the rows must stay, or the place would be lost.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { data, error, isPlaceholderData } = batch;
  const drawn = useDeferredValue(data);
  const buildPercent = useIndexBuild(({ percent }) => (query && isPlaceholderData ? percent : undefined));

  useEffect(() => {
    if (data && !isPlaceholderData) onLoad(after, data);
  }, [after, data, isPlaceholderData, onLoad]);

  if (buildPercent !== undefined) return <IndexProgress percent={buildPercent} />;
  if (!data || error) {
    return (
      <View style={!isFirst && { height: loadingHeight }}>
        <QueryState query={batch} />
      </View>
    );
  }

  const { numbered, reports, next, overview } = data;
  if (isFirst && numbered.length + reports.length === 0 && !next) {
    return <NoReports overview={overview} searching={!!query} />;
  }

  const cards = (listed: ListedReport[]) => (
    <View style={styles.cards}>
      {listed.map((report) => (
        <ReportCard key={report.id} report={report} {...actions} />
      ))}
    </View>
  );
  // A search's further cards are drawn in a second pass, which the next keystroke can interrupt.
  const shown = reports.filter(
    ({ id }, index) =>
      !query ||
      !drawn ||
      numbered.length + index < URGENT_CARDS ||
      drawn.reports.some((old) => old.id === id),
  );
  const sections = Object.entries(groupBy(shown, ({ date }) => monthOf(date)));
  const monthAt = (index: number) =>
    sections[index]?.[0] ?? (shown.at(-1) === reports.at(-1) ? next?.month : undefined);
  // A heading follows the last card of the month before, since a batch knows only what comes after it.
  return (
    <>
      {numbered.length > 0 && cards(numbered)}
      {isFirst && <MonthHeading month={monthAt(0)} />}
      {sections.map(([month, listed], index) => (
        <Fragment key={month}>
          <MonthSection month={month}>{cards(listed)}</MonthSection>
          {monthAt(index + 1) !== month && <MonthHeading month={monthAt(index + 1)} />}
        </Fragment>
      ))}
    </>
  );
});
