import { useCallback, useEffect, useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';

import { TextButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { EmptyState, Notice } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { bodyPadding, ScreenLayout } from '@/components/ScreenLayout';
import { Fill, HStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { groupBySite } from '@/domain/clients';
import { formatDuration } from '@/domain/formats';
import { monthTitle } from '@/domain/labels';
import { entriesOf } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { companyNameIfSeveral, technicianName } from '@/domain/setup';
import { sumMinutes } from '@/domain/totals';
import { makeStyles } from '@/hooks/usePalette';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { setBilled } from '@/stores/billed';
import { loadClientMonth } from '@/stores/clientMonth';
import { dismissToast } from '@/stores/feedback';
import { MONTH_CHANGE } from '@/stores/month';
import { setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';
import { CardSlice } from './CardSlice';
import { ClientActions } from './ClientActions';
import { ClientReportRow } from './ClientReportRow';
import { FunctionSums, HoursSum, MaterialSums } from './ClientSums';

const useStyles = makeStyles(() => ({
  list: { ...bodyPadding, gap: 0 },
  header: { gap: SPACE.xs, marginBottom: -SPACE.gutter },
  footer: { gap: SPACE.gutter, marginTop: SPACE.gutter },
}));

/** A report is ticked while it is not billed, until the user says otherwise. */
function useTicks() {
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  const setTicks = useCallback(
    (reports: Report[], ticked: boolean) =>
      setChosen((old) => ({ ...old, ...Object.fromEntries(reports.map(({ id }) => [id, ticked])) })),
    [],
  );
  return { isTicked: (report: Report) => chosen[report.id] ?? !report.billedAt, setTicks };
}

export function ClientScreen({ navigation, route }: RouteProps<'Client'>) {
  const t = useTranslate();
  const styles = useStyles();
  const { companies, technicians } = useSession(setupOf);
  const { month, companyId, technicianId } = route.params.choice;
  const query = useStoredQuery(['client', route.params], () => loadClientMonth(route.params));
  const client = query.isError ? undefined : query.data;
  const sites = useMemo(
    () =>
      groupBySite(client?.reports ?? []).map(({ name, items }) => ({
        key: `site ${name}`,
        name,
        data: items,
      })),
    [client],
  );
  const { isTicked, setTicks } = useTicks();
  const reports = client?.reports ?? [];
  const ticked = reports.filter(isTicked);
  const allTicked = ticked.length === reports.length;
  const summed = ticked.length > 0 ? ticked : reports;
  const company = companyNameIfSeveral(companies, companyId);
  // Undo goes along back to Monthly, but not into a report or a PDF.
  useEffect(() => navigation.addListener('blur', () => dismissToast(MONTH_CHANGE)), [navigation]);

  function mark(billed: boolean) {
    // They stay ticked, so that their PDF can follow.
    setTicks(ticked, true);
    return setBilled(
      ticked.map(({ id }) => id),
      billed,
      MONTH_CHANGE,
    );
  }

  const header = client && reports.length > 0 && (
    <View style={styles.header}>
      <HoursSum reports={summed} client={client} />
      {technicianId && (
        <Notice
          tone="secondary"
          text={t('clients.wholeReports', { name: technicianName(technicians, technicianId) })}
        />
      )}
      <HStack>
        <Fill>
          <AppText variant="tag" tone="secondary">
            {t('clients.ticked', { ticked: ticked.length })}
          </AppText>
        </Fill>
        <TextButton
          testID="tick-all"
          label={t(allTicked ? 'clients.tickNone' : 'clients.tickAll')}
          onPress={() => setTicks(reports, !allTicked)}
        />
      </HStack>
    </View>
  );
  return (
    <ScreenLayout
      title={client?.name || t('field.client')}
      subtitle={
        <AppText variant="small" tone="secondary">
          {[monthTitle(month, t), company].filter(Boolean).join(' · ')}
        </AppText>
      }
      onBack={navigation.goBack}
      footer={<ClientActions navigation={navigation} route={route} ticked={ticked} onMark={mark} />}
    >
      <SectionList
        sections={sites}
        stickySectionHeadersEnabled={false}
        initialNumToRender={30}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header || <QueryState query={query} />}
        ListEmptyComponent={client && <EmptyState icon="people-outline" text={t('clients.noneLeft')} />}
        renderSectionHeader={({ section }) => (
          <CardSlice first last={false}>
            <ListRow
              strong
              testID="client-site"
              divided={false}
              title={section.name || t('clients.noSite')}
              figure={sites.length > 1 ? formatDuration(sumMinutes(entriesOf(section.data))) : undefined}
              figureTone="secondary"
            />
          </CardSlice>
        )}
        renderItem={({ item, index, section }) => (
          <CardSlice first={false} last={index === section.data.length - 1}>
            <ClientReportRow
              report={item}
              ticked={isTicked(item)}
              onTick={setTicks}
              navigation={navigation}
            />
          </CardSlice>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <FunctionSums reports={summed} />
            <MaterialSums reports={summed} />
          </View>
        }
      />
    </ScreenLayout>
  );
}
