import sumBy from 'lodash/sumBy';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Card, EmptyState, Notice } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { bodyPadding } from '@/components/ScreenLayout';
import { TotalFigures } from '@/components/TotalFigures';
import { SPACE } from '@/constants/tokens';
import { groupBySite, hasClient, summariseClients, type ClientSummary } from '@/domain/clients';
import { formatShortHours } from '@/domain/formats';
import { entriesOf, hasGaps, hasUnfinishedTime, type MonthSheet } from '@/domain/month';
import { sumEntries } from '@/domain/totals';
import { makeStyles } from '@/hooks/usePalette';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import { setupOf, useSession } from '@/stores/session';

import type { TabProps } from '../routes';
import { TabListEnd } from '../TabLayout';
import { CardSlice } from './CardSlice';
import { DetailLine } from './DetailLine';

const useStyles = makeStyles(() => ({
  list: { ...bodyPadding, gap: 0 },
  spaced: { marginTop: SPACE.gutter },
}));

type ClientRowProps = TabProps & { client: ClientSummary; sheet: MonthSheet; divided: boolean };

function ClientRow({ client, sheet, divided, navigation }: ClientRowProps) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const { companies } = useSession(setupOf);
  const { companyId, reports, unbilled } = client;
  const sites = groupBySite(reports).filter(({ name }) => name !== '').length;
  const unfinished = reports.some(hasUnfinishedTime);
  const company = sheet.companies.length > 1 ? companies.find(({ id }) => id === companyId) : undefined;
  const counts = [t('count.reports', { count: reports.length }), sites > 1 && t('clients.sites', { sites })];
  return (
    <ListRow
      strong
      testID="client-row"
      divided={divided}
      title={client.name}
      detail={company?.name}
      figure={formatShortHours(client.totals.raw, language)}
      figureTone={unfinished ? 'warning' : undefined}
      onPress={() =>
        navigation.navigate('Client', {
          choice: { month: sheet.month, companyId, technicianId: sheet.technicianId },
          clientKey: client.key,
        })
      }
    >
      <DetailLine
        text={counts.filter(Boolean).join(' · ')}
        tags={[
          unbilled > 0
            ? { label: t('clients.open', { count: unbilled }) }
            : { label: t('billed.yes'), tone: 'success' },
          unfinished && { label: t('month.incompleteShort') },
        ]}
      />
    </ListRow>
  );
}

/** The hours that no client is billed for, so that the rows add up to the month's total. */
function WithoutClient({ sheet }: { sheet: MonthSheet }) {
  const t = useTranslate();
  const styles = useStyles();
  const language = useDisplayLanguage();
  const reports = sheet.reports.filter((report) => !hasClient(report));
  if (reports.length === 0) return null;
  return (
    <Card flush style={styles.spaced}>
      <ListRow
        testID="no-client-row"
        divided={false}
        tone="secondary"
        title={t('clients.noClient')}
        detail={t('count.reports', { count: reports.length })}
        figure={formatShortHours(sumEntries(entriesOf(reports)).raw, language)}
        figureTone="secondary"
      />
    </Card>
  );
}

type ClientsViewProps = TabProps & { sheet: MonthSheet | undefined; header: ReactElement };

export function ClientsView({ sheet, header, navigation }: ClientsViewProps) {
  const t = useTranslate();
  const styles = useStyles();
  const clients = useMemo(() => summariseClients(sheet?.reports ?? []), [sheet]);
  const unbilled = sumBy(clients, 'unbilled');
  const totals = sheet && (
    <Card style={styles.spaced}>
      <TotalFigures
        idPrefix="month-"
        totals={sheet.totals}
        hideRates
        more={[
          {
            testID: 'month-unbilled',
            value: String(unbilled),
            label: t('clients.unbilled'),
            tone: unbilled > 0 ? 'warning' : 'success',
          },
        ]}
      />
      {hasGaps(sheet.gaps) && <Notice text={t('month.incompleteShort')} />}
    </Card>
  );
  return (
    <FlatList
      data={clients}
      keyExtractor={({ companyId, key }) => `${companyId} ${key}`}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View>
          {header}
          {totals}
        </View>
      }
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === clients.length - 1}>
          {sheet && <ClientRow client={item} sheet={sheet} divided={index > 0} navigation={navigation} />}
        </CardSlice>
      )}
      ListFooterComponent={
        <View>
          {sheet && <WithoutClient sheet={sheet} />}
          {sheet?.reports.length === 0 && !hasGaps(sheet.gaps) && (
            <EmptyState icon="people-outline" text={t('clients.empty')} />
          )}
          <TabListEnd />
        </View>
      }
    />
  );
}
