import { skipToken, useQuery } from '@tanstack/react-query';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { SPACE } from '@/constants/tokens';
import { clientKey } from '@/domain/clientKey';
import { tickedSlotIds } from '@/domain/slots';
import { lastReportFor, type Suggestions } from '@/domain/suggestions';
import { useOnceTrue } from '@/hooks/useOnceTrue';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { loadIfVisible } from '@/stores/history';
import { fillAsLastTime, missingFromLastTime } from '@/stores/reportEdits';
import { useSession } from '@/stores/session';

import { useDraftSelector, useReportId, useReportSelector } from './editorState';
import { HiddenBlockTag } from './HiddenBlockTag';
import { NotesField } from './NotesField';
import { TaskList } from './TaskList';

const useStyles = makeStyles(() => ({
  headingChip: { marginVertical: -SPACE.xs },
  endsInRows: { paddingBottom: SPACE.xs },
}));

/** The report that this one repeats while its client is the same, or else the last visit. */
function useLastVisit(suggestions: Suggestions) {
  const { repeated, lastId } = useDraftSelector(({ report, repeatedFrom }) =>
    repeatedFrom && clientKey(repeatedFrom.clientName) === clientKey(report.clientName)
      ? { repeated: repeatedFrom }
      : { lastId: lastReportFor(suggestions, report.clientName, report.siteAddress) },
  );
  const pro = useSession((session) => session.pro);
  const { data } = useQuery({
    queryKey: ['lastVisit', lastId, pro],
    queryFn: lastId ? () => loadIfVisible(lastId) : skipToken,
    gcTime: 0,
  });
  return repeated ?? data;
}

function AsLastTimeChip({ suggestions }: { suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const styles = useStyles();
  const last = useLastVisit(suggestions);
  const addsSomething = useReportSelector((report) => {
    const missing = last && missingFromLastTime(report, last);
    return !!missing && (missing.notes !== '' || missing.slotIds.length > 0);
  });
  if (!last || !addsSomething) return null;
  return (
    <Chip
      testID="as-last-time"
      style={styles.headingChip}
      label={t('editor.asLastTime')}
      onPress={() => fillAsLastTime(reportId, last)}
    />
  );
}

/** The `short` form leaves out the checkboxes until one is ticked. */
export function WorkCard({ suggestions, short }: { suggestions: Suggestions; short: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const hasTicks = useOnceTrue(useReportSelector((report) => tickedSlotIds(report.checks).length > 0));
  const showTasks = !short || hasTicks;
  return (
    <Card
      style={showTasks && styles.endsInRows}
      icon="checkmark-done"
      title={t('block.tasks')}
      aside={<AsLastTimeChip suggestions={suggestions} />}
    >
      <NotesField />
      {showTasks && <HiddenBlockTag block="tasks" />}
      {showTasks && <TaskList />}
    </Card>
  );
}
