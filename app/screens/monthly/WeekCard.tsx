import partition from 'lodash/partition';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Card, useCardStyles } from '@/components/Card';
import { Fill } from '@/components/Stack';
import { RADIUS, SPACE, TARGET, tint, type Tone } from '@/constants/tokens';
import { isWeekendDay } from '@/domain/calendar';
import { formatDuration } from '@/domain/formats';
import { dayTitle } from '@/domain/labels';
import { isEmptyDay, type MonthSheet, type SheetDay, type SheetWeek } from '@/domain/month';
import { weekdayName, weekTitle } from '@/domain/monthLabels';
import { timesheetsToRepeat } from '@/domain/sameDay';
import type { Report } from '@/domain/schemas';
import { isWorkingDay } from '@/domain/targets';
import { makeStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { useTranslate } from '@/hooks/useTranslate';
import { setupOf, useSession } from '@/stores/session';

import { EmptyDayRow, FilledDayRows, type DayActions } from './DayRows';

/** Of the longest weekday's name, at the standard text size. */
const DATE_WIDTH = 32;

const useStyles = makeStyles((palette) => ({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: 6,
  },
  sum: { flexShrink: 0 },
  card: { paddingHorizontal: 0 },
  day: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs, paddingRight: SPACE.gutter },
  strip: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  // Seven targets are a little wider than the card on a 360 pt phone.
  wholeWeek: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  dateCell: { padding: SPACE.xs },
  date: { borderRadius: RADIUS.control },
  today: { backgroundColor: tint(palette.primary) },
}));

function DateLabel({ day, tone }: { day: string; tone: Tone }) {
  const t = useTranslate();
  const styles = useStyles();
  const width = Math.max(TARGET.min, DATE_WIDTH * useTextScale() + 2 * SPACE.xs);
  const current = useSession((session) => session.today === day);
  return (
    <View style={[styles.dateCell, { width }]}>
      <View style={[styles.date, current && styles.today]}>
        <AppText centered variant="small" tone={current ? 'primary' : 'secondary'}>
          {weekdayName(day, t)}
        </AppText>
        <AppText centered variant="strong" tone={current ? 'primary' : tone}>
          {String(Number(day.slice(8)))}
        </AppText>
      </View>
    </View>
  );
}

/** Days off and days to come share a line. Where a week is too wide, its weekend moves down in one piece. */
function QuietDays({ days, onPick }: { days: string[]; onPick: (day: string) => unknown }) {
  const t = useTranslate();
  const styles = useStyles();
  const isTight = useTextScale() <= 1 && days.length === 7;
  return (
    <View style={isTight ? styles.wholeWeek : styles.strip}>
      {partition(days, (day) => !isWeekendDay(day)).map((part, index) => (
        <View key={index} style={styles.strip}>
          {part.map((day) => (
            <AppPressable
              key={day}
              testID="month-day"
              aria-label={t('month.addHours', { day: dayTitle(day, t) })}
              onPress={() => onPick(day)}
            >
              <DateLabel day={day} tone="secondary" />
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A line for each day, but one for each run of quiet days. */
function inLines(days: SheetDay[], isQuiet: (entry: SheetDay) => boolean): (SheetDay | string[])[] {
  const lines: (SheetDay | string[])[] = [];
  for (const entry of days) {
    const last = lines.at(-1);
    if (!isQuiet(entry)) lines.push(entry);
    else if (Array.isArray(last)) last.push(entry.day);
    else lines.push([entry.day]);
  }
  return lines;
}

interface WeekCardProps {
  week: SheetWeek;
  sheet: MonthSheet;
  repeatable: Report[];
  actions: DayActions;
}

export function WeekCard({ week, sheet, repeatable, actions }: WeekCardProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { hairline } = useCardStyles();
  const today = useSession((session) => session.today);
  const targets = useSession(setupOf).technicians.find(
    ({ id }) => id === sheet.person?.technicianId,
  )?.targets;
  const isQuiet = (entry: SheetDay) =>
    isEmptyDay(entry) && (entry.day > today || !isWorkingDay(targets, entry.day));

  function dayLine(entry: SheetDay) {
    const { day, missed } = entry;
    const date = <DateLabel day={day} tone={missed ? 'warning' : 'text'} />;
    return (
      <View testID="month-day" style={styles.day}>
        {!isEmptyDay(entry) && date}
        <Fill>
          {isEmptyDay(entry) ? (
            <EmptyDayRow
              day={day}
              missed={missed}
              date={date}
              source={timesheetsToRepeat(repeatable, day)[0]?.date}
              actions={actions}
            />
          ) : (
            <FilledDayRows entry={entry} named={!sheet.person} actions={actions} />
          )}
        </Fill>
      </View>
    );
  }

  return (
    <View>
      <View testID="month-week" style={styles.heading}>
        <AppText role="heading" variant="tag" tone="secondary">
          {weekTitle(week, t)}
        </AppText>
        <AppText variant="tag" tone={week.minutes > 0 ? 'text' : 'secondary'} style={styles.sum}>
          {formatDuration(week.minutes)}
        </AppText>
      </View>
      <Card flush style={styles.card}>
        {inLines(week.days, isQuiet).map((line, index) => (
          <View key={Array.isArray(line) ? line[0] : line.day} style={index > 0 && hairline}>
            {Array.isArray(line) ? <QuietDays days={line} onPick={actions.addHours} /> : dayLine(line)}
          </View>
        ))}
      </Card>
    </View>
  );
}
