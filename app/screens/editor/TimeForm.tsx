import isMatch from 'lodash/isMatch';
import partition from 'lodash/partition';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton, TextButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Chip, ChipStrip } from '@/components/Chips';
import { RatePicker } from '@/components/RatePicker';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { SPACE } from '@/constants/tokens';
import { clockOf } from '@/domain/calendar';
import { sharedChange } from '@/domain/crewTimes';
import { formatDuration, isBlank } from '@/domain/formats';
import { parseBreak } from '@/domain/parsing';
import type { Technician, TimeEntry } from '@/domain/schemas';
import {
  isEmptyEntry,
  isOpenEnded,
  normalizeTimes,
  spanOf,
  TIME_FIELDS,
  validateEntry,
  type TimeField,
} from '@/domain/timeEntry';
import type { TimeHints } from '@/domain/timeHints';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { afterPress } from '@/platform/afterPress';
import { removeTimeEntry, updateTimeEntries } from '@/stores/rowEdits';

import { BreakChips } from './BreakChips';
import { RowContainer, useRowIssue } from './RowContainer';
import { MessageOffers, MessageTexts } from './RowMessages';
import { useReportId } from './editorState';
import { timeMessages } from './timeMessages';
import type { Typing } from './useTypingPause';

const TEST_IDS = { start: 'time-start', end: 'time-end', breakMin: 'time-break' } as const;
/** 0730 or 7:30, to which no digit can be added. */
const TYPED_OUT = /^(\d{4}|\d+\D\d\d)$/;

const useStyles = makeStyles(() => ({ now: { paddingHorizontal: SPACE.xs } }));

interface TimeFormProps {
  entry: TimeEntry;
  /** The report's entries without the keystrokes under way. Errors and offers go by these. */
  settledEntries: TimeEntry[];
  typing: Typing;
  hints?: TimeHints;
  crew: Technician[];
}

/** The open entry. */
export function TimeForm({ entry, settledEntries, typing, hints, crew }: TimeFormProps) {
  const t = useTranslate();
  const styles = useStyles();
  const reportId = useReportId();
  const blocked = !!useRowIssue(entry.id);
  const endField = useRef<TextInput>(null);
  const breakField = useRef<TextInput>(null);
  const [firstFocus] = useState(() => isEmptyEntry(entry) && (isBlank(entry.start) ? 'start' : 'end'));
  // A missing time is no error while a new row is being filled in.
  const [visited, setVisited] = useState<readonly TimeField[]>(firstFocus ? [] : TIME_FIELDS);
  const [lastShared, setLastShared] = useState(entry);

  const settled = settledEntries.find(({ id }) => id === entry.id) ?? entry;
  const { followers } = sharedChange(settledEntries, lastShared, settled);
  const nameOf = ({ technicianId }: TimeEntry) => crew.find(({ id }) => id === technicianId)?.name ?? '';

  function write(fields: Partial<TimeEntry>) {
    if (followers.length === 0) setLastShared(settled);
    updateTimeEntries(reportId, [entry.id], fields);
  }
  function change(fields: Partial<TimeEntry>) {
    typing.finish();
    write(fields);
  }

  const { problems } = validateEntry(settled);
  const faulty = TIME_FIELDS.filter((field) => {
    if (!problems[field] || isEmptyEntry(settled) || spanOf(entry)) return false;
    if (!isBlank(String(settled[field]))) return true;
    return blocked || (visited.includes(field) && !hints?.running);
  });
  // Each stands right under its field, where the keyboard does not cover it.
  const [breakMessages, clockMessages] = partition(
    timeMessages({ t, reportId, entry: settled, change }, faulty, hints),
    'aboutBreak',
  );
  const span = spanOf(entry);

  const input = (field: TimeField) => ({
    testID: TEST_IDS[field],
    inputMode: 'decimal' as const,
    selectTextOnFocus: true,
    maxLength: INPUT_LIMITS.typedNumber,
    autoFocus: firstFocus === field,
    value: String(entry[field]),
    error: faulty.includes(field),
    onChangeText(text: string) {
      if (TYPED_OUT.test(text)) typing.finish();
      else typing.keystroke();
      write({ [field]: text });
    },
    onBlur() {
      afterPress(() => {
        typing.finish();
        setVisited((fields) => [...fields, field]);
      });
      const tidy = { [field]: normalizeTimes(entry)[field] };
      if (!isMatch(entry, tidy)) updateTimeEntries(reportId, [entry.id], tidy);
    },
  });

  return (
    <RowContainer id={entry.id}>
      {crew.length > 1 && (
        <ChipStrip>
          {crew.map(({ id, name }) => (
            <Chip
              key={id}
              testID="time-technician"
              label={name}
              selected={id === entry.technicianId}
              onPress={() => change({ technicianId: id })}
            />
          ))}
        </ChipStrip>
      )}
      <HStack wrap>
        {(['start', 'end'] as const).map((field) => (
          <FlexItem key={field} minWidth={120}>
            <TextField
              large
              ref={field === 'end' ? endField : undefined}
              label={t(`field.${field}`)}
              placeholder="––:––"
              {...input(field)}
              onNext={() => (field === 'start' ? endField : breakField).current?.focus()}
              trailing={
                (isBlank(entry[field]) || entry.prefilled) && (
                  <TextButton
                    testID={`now-${field}`}
                    style={styles.now}
                    aria-label={`${t(`field.${field}`)}: ${t('editor.now')}`}
                    label={t('rows.now')}
                    onPress={() => change({ [field]: clockOf(new Date()) })}
                  />
                )
              }
            />
          </FlexItem>
        ))}
      </HStack>
      <MessageTexts messages={clockMessages} />
      <MessageOffers messages={clockMessages} />
      <HStack wrap>
        <FlexItem minWidth={120}>
          <TextField ref={breakField} label={t('field.breakMinutes')} {...input('breakMin')} />
        </FlexItem>
        <FlexItem minWidth={120}>
          <RatePicker rate={entry.rate} onPick={(rate) => change({ rate })} />
        </FlexItem>
      </HStack>
      <MessageTexts messages={breakMessages} />
      <MessageOffers messages={breakMessages} />
      <HStack>
        <Fill>
          <BreakChips minutes={parseBreak(entry.breakMin)} onPick={(breakMin) => change({ breakMin })} />
        </Fill>
        <IconButton
          testID="remove-time"
          tone="error"
          icon="trash-outline"
          label={t('editor.removeTime')}
          onPress={() => removeTimeEntry(reportId, entry.id)}
        />
      </HStack>
      {followers[0] && (spanOf(settled) || isOpenEnded(settled)) && (
        <Chip
          grow
          testID="change-for-crew"
          icon="people-outline"
          label={
            followers.length === 1
              ? t('rows.changeFor', { name: nameOf(followers[0]) })
              : t('rows.changeForOthers', { people: followers.length })
          }
          onPress={() => {
            typing.finish();
            const latest = sharedChange(settledEntries, lastShared, entry);
            updateTimeEntries(
              reportId,
              latest.followers.map(({ id }) => id),
              latest.patch,
            );
          }}
        />
      )}
      <HStack>
        <Fill>
          <AppText variant="detail" tone="secondary">
            {crew.length > 1 ? nameOf(entry) : t('rows.duration')}
          </AppText>
        </Fill>
        <AppText testID="time-duration" variant="strong">
          {span
            ? formatDuration(span.minutes) + (hints?.nextDay ? '  +1' : '')
            : hints?.running
              ? t('rows.running')
              : '–:––'}
        </AppText>
      </HStack>
    </RowContainer>
  );
}
