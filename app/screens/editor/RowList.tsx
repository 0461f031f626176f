import { useEffect, useState, type ReactElement } from 'react';

import { AddRow } from '@/components/Rows';
import { useTranslate } from '@/hooks/useTranslate';
import { getDraft } from '@/stores/draft';
import { openRow } from '@/stores/rowEdits';

import { useDraftSelector, useReportId } from './editorState';

const FOLD_ABOVE = 24;
const SHOWN_AT_EACH_END = 5;
const UNFOLD_STEP = 100;

/** A card with several rows, all closed, looks finished and keeps its suggestions until a row is opened or added. */
export const wantsSuggestions = (rows: { id: string }[], openId?: string) =>
  rows.length < 2 || rows.some(({ id }) => id === openId);

interface RowListProps<Row> {
  kind: 'time' | 'material';
  rows: Row[];
  isUnfinished: (row: Row) => boolean;
  /** Gives an element with a key. */
  renderRow: (row: Row, open: boolean) => ReactElement;
}

/**
 * A card's rows. The first unfinished one starts open, and so does one that blocks Sign. A very long list starts
 * with its middle folded away, so that a report opens equally fast whatever its size.
 */
export function RowList<Row extends { id: string }>({
  kind,
  rows,
  isUnfinished,
  renderRow,
}: RowListProps<Row>) {
  const t = useTranslate();
  const reportId = useReportId();
  const { openId, issue } = useDraftSelector((draft) => ({
    openId: draft.activeRowId,
    issue: draft.validationIssue,
  }));
  const [unfinishedId] = useState(() => rows.find(isUnfinished)?.id);
  const [folded, setFolded] = useState(() => {
    const middle = rows.length > FOLD_ABOVE ? rows.slice(SHOWN_AT_EACH_END, -SHOWN_AT_EACH_END) : [];
    return new Set(middle.filter((row) => !isUnfinished(row)).map(({ id }) => id));
  });

  useEffect(() => {
    if (unfinishedId && !getDraft(reportId).activeRowId) openRow(reportId, unfinishedId);
  }, [reportId, unfinishedId]);
  useEffect(() => {
    if (issue?.kind === kind && issue.rowId) openRow(reportId, issue.rowId);
  }, [reportId, kind, issue]);

  const isHidden = ({ id }: Row) => folded.has(id) && id !== openId;
  const hidden = rows.filter(isHidden);
  return rows.flatMap((row) => {
    if (!isHidden(row)) return renderRow(row, row.id === openId);
    if (row !== hidden[0]) return [];
    return (
      <AddRow
        key="fold"
        testID={`more-${kind}-rows`}
        icon="chevron-expand"
        label={t('rows.showMore', { rows: hidden.length })}
        onPress={() => setFolded(new Set(hidden.slice(UNFOLD_STEP).map(({ id }) => id)))}
      />
    );
  });
}
