import sum from 'lodash/sum';

import { IconButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card, CardSection } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { ListRow } from '@/components/ListRow';
import { AddRow } from '@/components/Rows';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { monthOf, startDayOf } from '@/domain/calendar';
import { formatDay, formatDuration } from '@/domain/formats';
import { weekdayAt } from '@/domain/monthLabels';
import { MINUTES_PER_DAY } from '@/domain/parsing';
import type { Target } from '@/domain/schemas';
import {
  isEvenWeek,
  MAX_WEEKLY_MINUTES,
  readTarget,
  targetInputOf,
  typedHours,
  type TargetInput,
} from '@/domain/targetInput';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/locales';
import { useSession } from '@/stores/session';

import { TechnicianHoursField } from './TechnicianHoursField';

const useStyles = makeStyles(() => ({ weekdays: { alignItems: 'flex-start' } }));

const weeklyTitle = ({ minutes }: Target, t: Translate) =>
  sum(minutes) > 0 ? t('target.weekly', { hours: formatDuration(sum(minutes)) }) : t('target.none');

const weekdayList = ({ minutes }: Target, t: Translate) =>
  minutes
    .flatMap((due, place) => (due > 0 ? `${weekdayAt(place, t)}\u00a0${formatDuration(due)}` : []))
    .join(', ');

/** Says back how the typed hours were understood. */
function readBack({ hours }: TargetInput, period: Target, t: Translate): string {
  const [monday = 0, , , , friday] = period.minutes;
  if (typeof hours !== 'string') return weeklyTitle(period, t);
  if (monday === 0) return t('target.purpose');
  return monday === friday ? t('target.eachDay', { hours: formatDuration(monday) }) : weekdayList(period, t);
}

interface PeriodFieldsProps {
  input: TargetInput;
  tried: boolean;
  /** Undefined removes the period. */
  onChange: (input: TargetInput | undefined) => void;
}

function PeriodFields({ input, tried, onChange }: PeriodFieldsProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { from, hours } = input;
  const period = readTarget(input);
  return (
    <CardSection>
      {typeof hours === 'string' ? (
        <TechnicianHoursField
          testID="target-hours"
          label={t('target.perWeek')}
          value={hours}
          maxMinutes={MAX_WEEKLY_MINUTES}
          tried={tried}
          onChange={(typed) => onChange({ from, hours: typed })}
        />
      ) : (
        <HStack wrap style={styles.weekdays}>
          {hours.map((value, place) => (
            <FlexItem key={place} minWidth={120}>
              <TechnicianHoursField
                testID={`target-weekday-${place}`}
                label={weekdayAt(place, t)}
                value={value}
                maxMinutes={MINUTES_PER_DAY}
                tried={tried}
                onChange={(typed) =>
                  onChange({ from, hours: hours.map((old, index) => (index === place ? typed : old)) })
                }
              />
            </FlexItem>
          ))}
          {/* Keeps Sunday as wide as the other days. */}
          <FlexItem minWidth={120} />
        </HStack>
      )}
      {period && (
        <AppText testID="target-summary" variant="small" tone="secondary">
          {readBack(input, period, t)}
        </AppText>
      )}
      <DayPicker
        testID="target-from"
        label={t('target.validFrom')}
        day={from}
        onPick={(day) => onChange({ from: day, hours })}
      />
      <HStack>
        <Fill>
          {typeof hours === 'string' && (
            <Chip
              grow
              testID="target-by-weekday"
              label={t('target.byWeekday')}
              disabled={!period}
              onPress={() => period && onChange({ from, hours: period.minutes.map(typedHours) })}
            />
          )}
        </Fill>
        <IconButton
          testID="target-remove"
          icon="trash-outline"
          tone="error"
          label={t('target.remove')}
          onPress={() => onChange(undefined)}
        />
      </HStack>
    </CardSection>
  );
}

export interface TargetsState {
  /** In order, without the open one. */
  periods: Target[];
  open?: TargetInput;
}

interface TechnicianTargetsProps {
  state: TargetsState;
  /** Save was tapped. */
  tried: boolean;
  onChange: (state: TargetsState) => void;
}

/** A tap on a period corrects it. New hours start a period of their own, and leave the days before alone. */
export function TechnicianTargets({ state: { periods, open }, tried, onChange }: TechnicianTargetsProps) {
  const t = useTranslate();
  const today = useSession((session) => session.today);
  const latest = periods.at(-1);
  const fresh = latest
    ? targetInputOf({ ...latest, from: today })
    : { from: startDayOf(monthOf(today)), hours: '' };
  const correct = (period: Target) =>
    onChange({ periods: periods.filter((other) => other !== period), open: targetInputOf(period) });
  return (
    <Card flush icon="time-outline" title={t('common.optional', { label: t('target.title') })}>
      {periods.map((period) => (
        <ListRow
          key={period.from}
          testID="target-period"
          title={weeklyTitle(period, t)}
          detail={
            t('target.since', { day: formatDay(period.from) }) +
            (isEvenWeek(period.minutes) ? '' : ` · ${weekdayList(period, t)}`)
          }
          onPress={open ? undefined : () => correct(period)}
        />
      ))}
      {open ? (
        <PeriodFields input={open} tried={tried} onChange={(input) => onChange({ periods, open: input })} />
      ) : (
        <AddRow
          testID="add-target"
          label={t(latest ? 'target.change' : 'target.add')}
          onPress={() => onChange({ periods, open: fresh })}
        />
      )}
    </Card>
  );
}
