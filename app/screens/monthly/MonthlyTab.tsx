import groupBy from 'lodash/groupBy';
import { FlatList } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { VStack } from '@/components/Stack';
import { Card, EmptyState, Notice } from '@/components/Card';
import { Chip, ChipStrip } from '@/components/Chips';
import { QueryState } from '@/components/QueryState';
import { bodyPadding } from '@/components/ScreenLayout';
import { TotalFigures } from '@/components/TotalFigures';
import { monthOf } from '@/domain/calendar';
import { dayTitle, incompleteNotice } from '@/domain/labels';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { loadMonth, setMonthFilter, useMonthChoice } from '@/stores/month';
import { setupOf, useSession } from '@/stores/session';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';
import { TAB_CLEARANCE, TabLayout } from '../TabLayout';
import { DayTable } from './DayTable';
import { MonthStepper } from './MonthStepper';

function MonthFilter({
  field,
  options,
}: {
  field: 'companyId' | 'technicianId';
  options: { id?: string; name: string }[];
}) {
  const t = useTranslate();
  const chosen = useMonthChoice((choice) => options.find(({ id }) => id === choice[field])?.id);
  if (options.length < 2) return null;
  return (
    <ChipStrip>
      {[{ id: undefined, name: t('month.all') }, ...options].map(({ id, name }) => (
        <Chip
          key={id ?? ''}
          label={name}
          selected={id === chosen}
          onPress={() => setMonthFilter({ [field]: id })}
        />
      ))}
    </ChipStrip>
  );
}

export function MonthlyTab({ navigation }: TabProps) {
  const t = useTranslate();
  const { companies, technicians } = useSession(setupOf);
  const thisMonth = useSession((session) => monthOf(session.today));
  const { month = thisMonth, companyId, technicianId } = useMonthChoice();
  const choice = { month, companyId, technicianId };
  const query = useStoredQuery(['month', choice], () => loadMonth(choice));
  const sheet = query.isError ? undefined : query.data;
  const incomplete = sheet && incompleteNotice(sheet, t);
  const rates = sheet?.totals.byRate.map(({ rate }) => rate) ?? [];
  const head = (
    <VStack style={{ gap: 12 }}>
      <MonthStepper month={month} />
      <MonthFilter field="companyId" options={companies} />
      <MonthFilter field="technicianId" options={technicians} />
      <QueryState query={query} />
      {incomplete && <Notice testID="month-incomplete" text={incomplete} />}
      {sheet && (
        <Card>
          <TotalFigures idPrefix="month-" totals={sheet.totals} />
          {incomplete && <Notice text={t('month.incompleteShort')} />}
        </Card>
      )}
    </VStack>
  );
  return (
    <TabLayout
      navigation={navigation}
      icon="calendar"
      title={t('month.title')}
      mainAction={
        <ActionButton
          testID="month-export"
          icon="document-outline"
          disabled={!sheet?.reports.length}
          label={t('month.export')}
          onPress={() => navigation.navigate('Preview', { kind: 'month', choice })}
        />
      }
    >
      <FlatList
        data={Object.entries(groupBy(sheet?.reports, 'date'))}
        keyExtractor={([day]) => day}
        initialNumToRender={5}
        contentContainerStyle={[bodyPadding, { paddingBottom: TAB_CLEARANCE }]}
        ListHeaderComponent={head}
        ListEmptyComponent={sheet && <EmptyState icon="calendar-outline" text={t('month.empty')} />}
        renderItem={({ item: [day, reports] }) => (
          <DayTable
            title={dayTitle(day, t)}
            reports={reports}
            rates={rates}
            onOpen={(report) => openInEditor(navigation, report)}
          />
        )}
      />
    </TabLayout>
  );
}
