import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Notice } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TotalFigures } from '@/components/TotalFigures';
import { SPACE, type Tone } from '@/constants/tokens';
import { formatBalance, formatDuration } from '@/domain/formats';
import { hasGaps, type MonthSheet, type PersonSheet } from '@/domain/month';
import { absenceLines, accountSum, noBalanceReason } from '@/domain/monthLabels';
import { technicianName } from '@/domain/setup';
import { makeStyles } from '@/hooks/usePalette';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import { setMonthFilter } from '@/stores/month';
import { setupOf, useSession } from '@/stores/session';

const useStyles = makeStyles((palette) => ({
  part: { borderTopWidth: 1, borderColor: palette.hairline, paddingTop: SPACE.sm, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
}));

const balanceTone = (minutes: number): Tone => (minutes < 0 ? 'warning' : 'success');

/** The month's hours, with absences and target only for those who have them. */
export function MonthTotals({ sheet }: { sheet: MonthSheet }) {
  const t = useTranslate();
  const styles = useStyles();
  const absences = absenceLines(sheet.absences, useDisplayLanguage());
  const account = sheet.person?.account;
  const balance = account?.balance;
  const noBalance = sheet.person && noBalanceReason(sheet.person, t);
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
      <TotalFigures idPrefix="month-" totals={sheet.totals} more={more} />
      {hasGaps(sheet.gaps) && <Notice text={t('month.incompleteShort')} />}
      {absences.length > 0 && (
        <View style={styles.part}>
          {absences.map(({ label, days, hours }) => (
            <View key={label} testID="month-absence-total" style={styles.line}>
              <AppText variant="small" tone="secondary">
                {label}
              </AppText>
              <AppText variant="small">{hours ? `${days} · ${hours}` : days}</AppText>
            </View>
          ))}
        </View>
      )}
      {account && (
        <View testID="month-account" style={styles.part}>
          <AppText variant="small" tone="secondary">
            {accountSum(account, t)}
          </AppText>
          {noBalance && (
            <AppText variant="small" tone="secondary">
              {noBalance}
            </AppText>
          )}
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
