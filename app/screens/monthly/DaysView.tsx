import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Notice } from '@/components/Card';
import { bodyPadding } from '@/components/ScreenLayout';
import { VStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { hasGaps, type MonthSheet } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { loadAbsence } from '@/stores/absences';
import { fillLikeLastDay, startTimesheet } from '@/stores/emptyDays';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';
import { TabListEnd } from '../TabLayout';
import type { DayActions } from './DayRows';
import { MonthBreakdown, MonthTotals, PeopleTotals } from './MonthTotals';
import { WeekCard } from './WeekCard';

/** A month with more reports draws its later weeks after the first frame. */
const BUSY_MONTH = 50;

const useStyles = makeStyles(() => ({ head: { gap: SPACE.gutter } }));

function dayActions(
  navigation: TabProps['navigation'],
  { month, companyId, technicianId }: MonthSheet,
): DayActions {
  const choice = { month, companyId, technicianId };
  return {
    openReport: (report) => openInEditor(navigation, report),
    openAbsence: async (id) => navigation.navigate('Absence', { absence: await loadAbsence(id) }),
    addHours: async (day) => openInEditor(navigation, { id: await startTimesheet(choice, day) }),
    repeatHours: (day) => fillLikeLastDay(choice, day),
  };
}

interface DaysViewProps extends TabProps {
  /** Undefined while it loads, or where that failed. */
  sheet?: MonthSheet;
  repeatable?: Report[];
  header: ReactElement;
}

export function DaysView({ sheet, repeatable = [], header, navigation }: DaysViewProps) {
  const t = useTranslate();
  const styles = useStyles();
  const isEmpty = sheet && sheet.reports.length + sheet.absences.length === 0 && !hasGaps(sheet.gaps);
  return (
    <FlatList
      data={sheet?.weeks}
      keyExtractor={({ number }) => `${sheet?.month} ${number}`}
      initialNumToRender={sheet && sheet.reports.length > BUSY_MONTH ? 2 : 6}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyPadding}
      ListHeaderComponent={
        <VStack style={styles.head}>
          {header}
          {sheet && <MonthTotals sheet={sheet} />}
          {sheet && !sheet.person && sheet.people.length > 0 && <PeopleTotals people={sheet.people} />}
          {isEmpty && (
            <Notice
              testID="month-empty"
              tone="secondary"
              text={`${t('month.empty')}. ${t('month.emptyHint')}`}
            />
          )}
        </VStack>
      }
      ListFooterComponent={
        <>
          {sheet && <MonthBreakdown sheet={sheet} />}
          <TabListEnd />
        </>
      }
      renderItem={({ item }) =>
        sheet ? (
          <WeekCard
            week={item}
            sheet={sheet}
            repeatable={repeatable}
            actions={dayActions(navigation, sheet)}
          />
        ) : null
      }
    />
  );
}
