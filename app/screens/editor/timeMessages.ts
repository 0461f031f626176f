import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';

import { formatClock, formatDay } from '@/domain/formats';
import { reportNumber } from '@/domain/numbering';
import { breakReadings, clockReadings } from '@/domain/parsing';
import type { TimeEntry } from '@/domain/schemas';
import { companyNameIfSeveral } from '@/domain/setup';
import { normalizeTimes, validateEntry, type TimeField } from '@/domain/timeEntry';
import type { TimeHints } from '@/domain/timeHints';
import type { Translate } from '@/locales';
import { setDetails } from '@/stores/reportEdits';
import { currentSetup } from '@/stores/session';

import { askEither, rowError, type Offer, type RowMessage } from './RowMessages';

export const formatRange = ({ start, end }: Pick<TimeEntry, 'start' | 'end'>) =>
  `${start.trim() || '…'} – ${end.trim() || '…'}`;

interface RowContext {
  t: Translate;
  reportId: string;
  entry: TimeEntry;
  change: (patch: Partial<TimeEntry>) => void;
}

/** An open row shows it under the clock times, unless it is about the break. */
type TimeMessage = RowMessage & { aboutBreak?: boolean };

function errorsAt(fields: readonly TimeField[], { t, entry, change }: RowContext): TimeMessage[] {
  const { problems } = validateEntry(entry);
  const offer = (label: string, patch: Partial<TimeEntry>) => ({
    label,
    testID: 'time-reading',
    onPress: () => change(patch),
  });
  const errors = fields.flatMap<TimeMessage>((field) => {
    const problem = problems[field];
    if (!problem) return [];
    const text = t(`problem.${problem}`);
    if (field !== 'breakMin') {
      const clocks = clockReadings(entry[field]).map(formatClock);
      const offers = clocks.map((clock) => offer(clock, { [field]: clock }));
      return rowError('time-error', askEither(t, clocks) ?? text, offers);
    }
    const readings = problem === 'badBreak' ? breakReadings(entry.breakMin) : [];
    const offers = readings.map((minutes) => offer(t('rows.minutes', { minutes }), { breakMin: minutes }));
    const question = askEither(t, [readings[0], offers[1]?.label]);
    return { ...rowError('time-error', question ?? text, offers), aboutBreak: true };
  });
  return uniqBy(errors, 'text');
}

function overlapText(t: Translate, overlap: NonNullable<TimeHints['overlap']>): string {
  if (overlap === 'here') return t('hint.overlapHere');
  const company = companyNameIfSeveral(currentSetup().companies, overlap.companyId);
  const number = reportNumber(overlap);
  return company ? t('hint.overlapCompany', { number, company }) : t('hint.overlapOther', { number });
}

const rowHint = (text: string, ...offers: Omit<Offer, 'testID'>[]): RowMessage => ({
  testID: 'time-hint',
  text,
  offers: offers.map((offer) => ({ ...offer, testID: 'accept-hint' })),
});

function hintMessages(hints: TimeHints, { t, reportId, entry, change }: RowContext): TimeMessage[] {
  const { long, tinyBreak, yesterday, clockChange, overlap } = hints;
  return compact([
    long &&
      rowHint(
        t('hint.long'),
        ...long.map((range) => ({ label: formatRange(range), onPress: () => change(range) })),
      ),
    tinyBreak && {
      ...rowHint(t('hint.shortBreak', { minutes: normalizeTimes(entry).breakMin }), {
        label: t('rows.break', { minutes: tinyBreak }),
        onPress: () => change({ breakMin: tinyBreak }),
      }),
      aboutBreak: true,
    },
    yesterday &&
      rowHint(t('hint.notYet'), {
        label: t('rows.yesterday', { day: formatDay(yesterday) }),
        onPress: () => setDetails(reportId, { date: yesterday }),
      }),
    clockChange && rowHint(t('hint.clockChange')),
    overlap && rowHint(overlapText(t, overlap)),
  ]);
}

/** The errors of `fields`, then the hints. */
export const timeMessages = (context: RowContext, fields: readonly TimeField[], hints: TimeHints = {}) => [
  ...errorsAt(fields, context),
  ...hintMessages(hints, context),
];
