import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { MenuSheet } from '@/components/Menus';
import { SaveFailure } from '@/components/SaveFailure';
import { VStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { reportCaption } from '@/domain/report';
import { parseQuery } from '@/domain/search';
import { makeStyles } from '@/hooks/usePalette';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import { historyOverview, type HistoryOverview } from '@/stores/history';
import { repeatForToday, startReport } from '@/stores/reportLifecycle';
import { resetSearch, useSearch, type ListedReport } from '@/stores/reportList';
import { useSession } from '@/stores/session';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';
import { TabLayout } from '../TabLayout';
import { BackupReminder } from './BackupReminder';
import { DamageNotice, HistoryBanner } from './ListNotices';
import { ReportList } from './ReportList';
import { ReportSearch } from './ReportSearch';
import { RunningJobs } from './RunningJobs';
import { useIndexUpkeep } from './useIndexUpkeep';

const useStyles = makeStyles(() => ({ notices: { paddingVertical: SPACE.xs } }));

/** Also counts how often the history has grown since Home appeared. */
function useOverview() {
  const [state, setState] = useState(() => ({ overview: historyOverview(), additions: 0 }));
  const setOverview = useCallback(
    (overview: HistoryOverview) =>
      setState((old) =>
        isEqual(old.overview, overview)
          ? old
          : { overview, additions: old.additions + Number(overview.count > old.overview.count) },
      ),
    [],
  );
  return { ...state, setOverview };
}

function ReportHistory({ navigation }: TabProps) {
  const t = useTranslate();
  const styles = useStyles();
  const language = useAppLanguage();
  const { typed, filters } = useSearch();
  const query = useMemo(() => parseQuery(typed, filters, language), [typed, filters, language]);
  const { overview, additions, setOverview } = useOverview();
  const [menuReport, setMenuReport] = useState<ListedReport>();
  const open = useCallback((id: string) => openInEditor(navigation, { id }), [navigation]);
  const hasReports = overview.count > 0;

  // A new report must not seem lost behind an old search, nor a search stay on without its field.
  useEffect(resetSearch, [additions, hasReports]);

  const notices = (
    <VStack style={styles.notices}>
      <SaveFailure />
      <DamageNotice damage={overview.damage} />
      {!query && <RunningJobs onOpen={open} />}
      <HistoryBanner overview={overview} searching={!!query} />
      {!query && <BackupReminder />}
    </VStack>
  );
  return (
    <>
      {hasReports && <ReportSearch />}
      <ReportList
        query={query}
        additions={additions}
        header={notices}
        onOverview={setOverview}
        onOpen={open}
        onMenu={setMenuReport}
      />
      {menuReport && (
        <MenuSheet
          title={reportCaption(menuReport)}
          onClose={() => setMenuReport(undefined)}
          items={[
            {
              testID: 'open-report',
              icon: 'document-text-outline',
              label: t('home.open'),
              onPress: () => open(menuReport.id),
            },
            {
              testID: 'repeat-report',
              icon: 'copy-outline',
              label: t('editor.repeat'),
              onPress: () => repeatForToday(menuReport.id, open),
            },
          ]}
        />
      )}
    </>
  );
}

export function ReportsTab({ navigation }: TabProps) {
  const t = useTranslate();
  // An import brings another history, in which the place in the old one means nothing.
  const generation = useSession((session) => session.setup && session.repository?.live.number);
  const beginReport = async () => openInEditor(navigation, { id: await startReport() });
  useIndexUpkeep(generation);
  return (
    <TabLayout
      navigation={navigation}
      icon="document-text"
      title={t('home.reports')}
      mainAction={
        <ActionButton testID="new-report" icon="add" label={t('home.newReport')} onPress={beginReport} />
      }
    >
      <ReportHistory key={generation} navigation={navigation} />
    </TabLayout>
  );
}
