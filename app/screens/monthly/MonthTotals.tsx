import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Notice } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RateTable } from '@/components/RateTable';
import { TotalFigures } from '@/components/TotalFigures';
import { SPACE, type Tone } from '@/constants/tokens';
import { formatBalance, formatDuration } from '@/domain/formats';
import { hasGaps, type MonthSheet, type PersonSheet } from '@/domain/month';
import { absenceLines, accountLines, accountNotes, accountSpan, accountTitle } from '@/domain/monthLabels';
import { technicianName } from '@/domain/setup';
import type { TimeAccount } from '@/domain/timeAccount';
import { hasSurcharge } from '@/domain/totals';
import { makeStyles } from '@/hooks/usePalette';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/locales';
import { setMonthFilter } from '@/stores/month';
import { setupOf, useSession } from '@/stores/session';

const useStyles = makeStyles((palette) => ({
  part: { borderTopWidth: 1, borderColor: palette.hairline, paddingTop: SPACE.sm, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
}));

const balanceTone = (minutes: number): Tone => (minutes < 0 ? 'warning' : 'success');

/** What the balance is measured against, so that it can be followed without scrolling to the month's end. */
function targetCaption(account: TimeAccount, t: Translate): string {
  const parts = (['target', 'credited'] as const)
    .filter((part) => part === 'target' || account[part] > 0)
    .map((part) => `${t(`month.${part}`)}\u00a0${formatDuration(account[part])}`);
  return [accountSpan(account), ...parts].filter(Boolean).join(' · ');
}

export function MonthTotals({ sheet }: { sheet: MonthSheet }) {
  const t = useTranslate();
  const { person } = sheet;
  const balance = person?.account?.balance;
  const more =
    balance === undefined
      ? []
      : [
          {
            value: formatBalance(balance),
            label: t('month.balance'),
            tone: balanceTone(balance),
            testID: 'month-balance',
          },
        ];
  return (
    <Card>
      <TotalFigures hideRates idPrefix="month-" totals={sheet.totals} more={more} />
      {hasGaps(sheet.gaps) && <Notice text={t('month.incompleteShort')} />}
      {person?.account && !hasGaps(sheet.gaps) && (
        <AppText centered testID="month-target" variant="small" tone="secondary">
          {`${targetCaption(person.account, t)}\n${accountNotes(person, t)}`.trim()}
        </AppText>
      )}
    </Card>
  );
}

/** Under the last week, as on paper: rates, absences and target, each only for those who have them. */
export function MonthBreakdown({ sheet: { totals, absences, person, gaps } }: { sheet: MonthSheet }) {
  const t = useTranslate();
  const styles = useStyles();
  const language = useDisplayLanguage();
  const account = person?.account;
  if (!account && absences.length === 0 && !hasSurcharge(totals)) return null;
  const notes = person && accountNotes(person, t);
  const figureLine = (label: string, figure: string, testID?: string) => (
    <View key={label} testID={testID} style={styles.line}>
      <AppText variant="detail" tone="secondary">
        {label}
      </AppText>
      <AppText variant="detail">{figure}</AppText>
    </View>
  );
  return (
    <Card
      title={t(hasGaps(gaps) ? 'month.partialTotal' : 'field.total')}
      aside={<AppText variant="strong">{formatDuration(totals.minutes)}</AppText>}
    >
      <RateTable totals={totals} />
      {absences.length > 0 && (
        <View style={styles.part}>
          {absenceLines(absences, language).map(({ label, days, hours }) =>
            figureLine(label, hours ? `${days} · ${hours}` : days, 'month-absence-total'),
          )}
        </View>
      )}
      {account && (
        <View testID="month-account" style={styles.part}>
          <AppText variant="tag">{accountTitle(account, t)}</AppText>
          {accountLines(account, t).map(({ label, hours }) => figureLine(label, hours))}
          {account.balance !== undefined && figureLine(t('month.balance'), formatBalance(account.balance))}
          {!!notes && <Notice tone="secondary" text={notes} />}
        </View>
      )}
    </Card>
  );
}

/** A row for each person. A tap narrows the month to them. */
export function PeopleTotals({ people }: { people: PersonSheet[] }) {
  const t = useTranslate();
  const { technicians } = useSession(setupOf);
  function detailOf({ gaps, account }: PersonSheet) {
    if (hasGaps(gaps)) return t('month.incompleteShort');
    return account?.balance === undefined
      ? undefined
      : `${t('month.balance')} ${formatBalance(account.balance)}`;
  }
  return (
    <Card flush>
      {people.map((person, index) => (
        <ListRow
          key={person.technicianId}
          testID="month-person"
          divided={index > 0}
          title={technicianName(technicians, person.technicianId)}
          detail={detailOf(person)}
          figure={formatDuration(person.totals.minutes)}
          onPress={() => setMonthFilter({ technicianId: person.technicianId })}
        />
      ))}
    </Card>
  );
}
