import { useFocusEffect } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';

import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { VStack } from '@/components/Stack';
import { monthOf, startDayOf } from '@/domain/calendar';
import { hasHoursOrAbsences, type MonthChoice } from '@/domain/month';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { FILLED_DAY, loadRepeatable } from '@/stores/emptyDays';
import { dismissToast } from '@/stores/feedback';
import { loadMonth, useMonthChoice, useMonthView } from '@/stores/month';
import { setupOf, useSession } from '@/stores/session';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';
import { TabLayout } from '../TabLayout';
import { DaysView } from './DaysView';
import { IncompleteNotice } from './IncompleteNotice';
import { MonthFilter } from './MonthFilter';
import { MonthStepper } from './MonthStepper';

const VIEWS = ['days', 'clients'] as const;

async function loadSheetAndSources(choice: MonthChoice) {
  const sheet = await loadMonth(choice);
  return { sheet, repeatable: await loadRepeatable(sheet) };
}

const endUndoOnLeaving = () => () => dismissToast(FILLED_DAY);

export function MonthlyTab({ navigation }: TabProps) {
  const t = useTranslate();
  const { companies, technicians } = useSession(setupOf);
  const today = useSession((session) => session.today);
  const { view } = useMonthView();
  const { month = monthOf(today), companyId, technicianId } = useMonthChoice();
  const choice = { month, companyId, technicianId };
  const query = useStoredQuery(['monthly', choice, today], () => loadSheetAndSources(choice));
  const loaded = query.isError ? undefined : query.data;
  const sheet = loaded?.sheet;
  useFocusEffect(endUndoOnLeaving);

  const header = (
    <VStack>
      <MonthStepper month={month} />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`month.${value}`), testID: `month-view-${value}` }))}
        value={view}
        onPick={(picked) => useMonthView.setState({ view: picked })}
      />
      <MonthFilter
        field="companyId"
        testID="month-company"
        allLabel={t('month.allCompanies')}
        options={companies}
      />
      <MonthFilter
        field="technicianId"
        testID="month-technician"
        allLabel={t('month.all')}
        options={sortBy(technicians, ({ active }) => !active)}
      />
      <QueryState query={query} />
      {sheet && <IncompleteNotice sheet={sheet} onOpen={(report) => openInEditor(navigation, report)} />}
    </VStack>
  );
  const buttons = (
    <ButtonRow>
      <ActionButton
        narrow
        kind="tinted"
        testID="add-absence"
        label={t('absence.title')}
        onPress={() =>
          navigation.navigate('Absence', {
            day: month === monthOf(today) ? today : startDayOf(month),
            technicianId,
          })
        }
      />
      <ActionButton
        wide
        testID="month-export"
        disabled={!sheet || !hasHoursOrAbsences(sheet)}
        label={t('month.export')}
        onPress={() => navigation.navigate('Preview', { kind: 'month', choice })}
      />
    </ButtonRow>
  );
  return (
    <TabLayout navigation={navigation} icon="calendar" title={t('month.title')} mainAction={buttons}>
      <DaysView {...loaded} header={header} navigation={navigation} />
    </TabLayout>
  );
}
