import { useFocusEffect } from '@react-navigation/native';

import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { VStack } from '@/components/Stack';
import { monthOf, startDayOf } from '@/domain/calendar';
import { hasHoursOrAbsences, type MonthChoice } from '@/domain/month';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { loadRepeatable } from '@/stores/emptyDays';
import { dismissToast } from '@/stores/feedback';
import { loadMonth, MONTH_CHANGE, useMonthChoice, useMonthView } from '@/stores/month';
import { useSession } from '@/stores/session';

import { ClientsView } from '../clients/ClientsView';
import { ExcelButton } from '../clients/ExcelButton';
import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';
import { TabLayout } from '../TabLayout';
import { DaysView } from './DaysView';
import { IncompleteNotice } from './IncompleteNotice';
import { MonthFilters } from './MonthFilters';
import { MonthStepper } from './MonthStepper';

const VIEWS = ['days', 'clients'] as const;

async function loadSheetAndSources(choice: MonthChoice) {
  const sheet = await loadMonth(choice);
  return { sheet, repeatable: await loadRepeatable(sheet) };
}

const endUndoOnLeaving = () => () => dismissToast(MONTH_CHANGE);

export function MonthlyTab({ navigation }: TabProps) {
  const t = useTranslate();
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
      <MonthFilters />
      <QueryState query={query} />
      {sheet && <IncompleteNotice sheet={sheet} onOpen={(report) => openInEditor(navigation, report)} />}
    </VStack>
  );
  const day = month === monthOf(today) ? today : startDayOf(month);
  const buttons = (
    <ButtonRow>
      {view === 'days' ? (
        <ActionButton
          narrow
          kind="tinted"
          testID="add-absence"
          label={t('absence.title')}
          onPress={() => navigation.navigate('Absence', { day, technicianId })}
        />
      ) : (
        <ExcelButton sheet={sheet} />
      )}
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
      {view === 'days' ? (
        <DaysView {...loaded} header={header} navigation={navigation} />
      ) : (
        <ClientsView sheet={sheet} header={header} navigation={navigation} />
      )}
    </TabLayout>
  );
}
