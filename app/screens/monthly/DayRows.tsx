import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { useCardStyles } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { ProBadge } from '@/components/ProBadge';
import { FlexItem, HStack } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { SPACE } from '@/constants/tokens';
import type { AbsenceDay } from '@/domain/absences';
import { shiftDay } from '@/domain/calendar';
import { formatDuration, formatShortDay } from '@/domain/formats';
import { dayTitle } from '@/domain/labels';
import type { SheetDay } from '@/domain/month';
import { absenceDayTitle, weekdayName } from '@/domain/monthLabels';
import type { Report } from '@/domain/schemas';
import { technicianName } from '@/domain/setup';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { setupOf, useSession } from '@/stores/session';
import { promptUpgrade } from '@/stores/upgrade';

import { ReportLine } from './ReportLine';

// What stands beside a day's date.

export interface DayActions {
  openReport: (report: Report) => unknown;
  openAbsence: (id: string) => unknown;
  addHours: (day: string) => unknown;
  repeatHours: (day: string) => unknown;
}

const useStyles = makeStyles(() => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingVertical: 6,
  },
  absence: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  plus: { alignItems: 'flex-end' },
  empty: { rowGap: 0, justifyContent: 'flex-end' },
  add: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.xs },
  repeat: { marginVertical: SPACE.xs, flexShrink: 1, paddingHorizontal: SPACE.gutter },
}));

interface EmptyDayProps {
  day: string;
  /** Hours were due on it. */
  missed: boolean;
  /** The day that it can be filled from. */
  source?: string;
  date: ReactNode;
  actions: DayActions;
}

export function EmptyDayRow({ day, missed, source, date, actions }: EmptyDayProps) {
  const t = useTranslate();
  const styles = useStyles();
  const text = t(missed ? 'month.missing' : 'month.noEntry');
  // A weekday's name says which day is meant only within the week before.
  const nameOf = (other: string) =>
    other < day && other > shiftDay(day, -7) ? weekdayName(other, t) : formatShortDay(other);
  return (
    <HStack wrap style={styles.empty}>
      <FlexItem minWidth={148}>
        <AppPressable
          testID="day-add"
          aria-label={`${text}. ${t('month.addHours', { day: dayTitle(day, t) })}`}
          style={styles.add}
          onPress={() => actions.addHours(day)}
        >
          {date}
          <Icon name="add-circle" color={missed ? 'warning' : 'primary'} size={22} />
          <AppText
            testID={missed ? 'day-missed' : undefined}
            variant={missed ? 'label' : 'detail'}
            tone={missed ? 'warning' : 'secondary'}
          >
            {text}
          </AppText>
        </AppPressable>
      </FlexItem>
      {source && (
        <Chip
          testID="day-repeat"
          label={t('month.sameAs', { day: nameOf(source) })}
          style={styles.repeat}
          onPress={() => actions.repeatHours(day)}
        />
      )}
    </HStack>
  );
}

interface AbsenceLineProps {
  absence: AbsenceDay;
  named: boolean;
  /** Nothing stands above it, so it offers to enter work, which a day off can have too. */
  opensDay: boolean;
  actions: DayActions;
}

function AbsenceLine({ absence, named, opensDay, actions }: AbsenceLineProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { hairline } = useCardStyles();
  const { technicians } = useSession(setupOf);
  return (
    <View style={[styles.absence, !opensDay && hairline]}>
      <AppPressable
        testID="month-absence"
        style={[styles.line, styles.fill]}
        onPress={() => actions.openAbsence(absence.absenceId)}
      >
        <Tag tone="accent" label={absenceDayTitle(absence, t)} />
        {named ? (
          <AppText variant="small" tone="secondary">
            {technicianName(technicians, absence.technicianId)}
          </AppText>
        ) : (
          absence.minutes > 0 && <AppText tone="secondary">{formatDuration(absence.minutes)}</AppText>
        )}
      </AppPressable>
      {opensDay && (
        <AppPressable
          testID="day-add"
          aria-label={t('month.addHours', { day: dayTitle(absence.day, t) })}
          style={styles.plus}
          onPress={() => actions.addHours(absence.day)}
        >
          <Icon name="add-circle-outline" size={24} />
        </AppPressable>
      )}
    </View>
  );
}

export function FilledDayRows({
  entry,
  named,
  actions,
}: {
  entry: SheetDay;
  named: boolean;
  actions: DayActions;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const { hairline } = useCardStyles();
  const { reports, absences, hidden, minutes } = entry;
  return (
    <>
      {reports.map((report, index) => (
        <ReportLine
          key={report.id}
          report={report}
          named={named}
          divided={index > 0}
          onPress={() => actions.openReport(report)}
        />
      ))}
      {reports.length > 1 && (
        <View testID="day-total" style={[styles.line, hairline]}>
          <AppText variant="label" tone="secondary">
            {t('field.total')}
          </AppText>
          <AppText variant="strong">{formatDuration(minutes)}</AppText>
        </View>
      )}
      {hidden > 0 && (
        <AppPressable
          testID="day-hidden"
          style={[styles.line, reports.length > 0 && hairline]}
          onPress={() => promptUpgrade('history')}
        >
          <AppText variant="detail" tone="secondary">
            {t('month.hiddenOnDay', { count: hidden })}
          </AppText>
          <ProBadge limit="history" count={Infinity} />
        </AppPressable>
      )}
      {absences.map((absence, index) => (
        <AbsenceLine
          key={absence.absenceId}
          absence={absence}
          named={named}
          opensDay={reports.length + hidden + index === 0}
          actions={actions}
        />
      ))}
    </>
  );
}
