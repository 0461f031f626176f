import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FlexItem, Fill, HStack } from '@/components/Stack';
import { Notice } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { RatePicker } from '@/components/RatePicker';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { SPACE } from '@/constants/tokens';
import { clockOf } from '@/domain/calendar';
import { isBlank, formatDuration, formatNumber } from '@/domain/formats';
import { parseBreak } from '@/domain/parsing';
import type { Technician, TimeEntry } from '@/domain/schemas';
import { validateEntry, endsNextDay, isEmptyEntry, normalizeTimes, type TimeField } from '@/domain/timeEntry';
import type { TimeHints } from '@/domain/timeHints';
import { useTranslate } from '@/hooks/useTranslate';
import { getDraft } from '@/stores/draft';
import { activateRow, removeTimeEntry, updateRow } from '@/stores/rowEdits';

import { BreakChips } from './BreakChips';
import { RowContainer } from './RowContainer';
import { useDraftSelector, useReportId } from './editorState';

const FIELDS = { start: 'start', end: 'end', breakMin: 'break' } as const;

export const TimeRow = memo(function TimeRow({
  entry,
  crew,
  long,
  clockChange,
  overlap,
}: TimeHints & { entry: TimeEntry; crew: Technician[] }) {
  const t = useTranslate();
  const reportId = useReportId();
  const { id } = entry;
  const active = useDraftSelector((draft) => draft.activeRowId === id);
  const blocked = useDraftSelector((draft) => !!draft.validationIssue);
  const [firstFocus] = useState(
    () => getDraft(reportId).freshRowId === id && (isBlank(entry.start) ? 'start' : 'end'),
  );
  const [typingIn, setTypingIn] = useState<TimeField>();
  const [left, setLeft] = useState<TimeField[]>([]);
  const end = useRef<TextInput>(null);
  const pause = useRef<TextInput>(null);
  const update = (patch: Partial<TimeEntry>) => updateRow(reportId, 'timeEntries', id, patch);
  const { span, problems } = validateEntry(entry);
  const midTyping = typingIn !== undefined && typingIn !== 'breakMin' && entry[typingIn].length < 4;

  function errorAt(field: TimeField) {
    const problem = problems[field];
    if (!problem || isEmptyEntry(entry)) return undefined;
    const waits = problem.startsWith('missing')
      ? !left.includes(field) || typingIn === field
      : problem.startsWith('bad')
        ? typingIn === field
        : !!typingIn;
    return waits && !(blocked && !typingIn) ? undefined : t(`problem.${problem}`);
  }
  const input = (field: TimeField) => ({
    testID: `time-${FIELDS[field]}`,
    inputMode: 'decimal' as const,
    selectTextOnFocus: true,
    maxLength: INPUT_LIMITS.typedNumber,
    autoFocus: firstFocus === field,
    value: String(entry[field]),
    error: !!errorAt(field),
    onChangeText(text: string) {
      setTypingIn(field);
      update({ [field]: text });
    },
    onFocus: () => activateRow(reportId, id),
    onBlur() {
      setTypingIn(undefined);
      setLeft([...left, field]);
      update(normalizeTimes(entry));
    },
  });
  const errors = (['start', 'end', 'breakMin'] as const).flatMap((field) => errorAt(field) ?? []);
  const hints = [
    long && t('hint.long'),
    clockChange && t('hint.clockChange'),
    overlap &&
      (overlap === 'here'
        ? t('hint.overlapHere')
        : t('hint.overlapOther', { number: formatNumber(overlap) })),
  ].filter((hint) => typeof hint === 'string');

  return (
    <RowContainer id={id}>
      {crew.length > 1 && (
        <HStack wrap>
          {crew
            .filter((person) => active || person.id === entry.technicianId)
            .map((person) => (
              <Chip
                key={person.id}
                testID="time-technician"
                label={active ? person.name : `${person.name} ▾`}
                selected={person.id === entry.technicianId}
                onPress={() => (active ? update({ technicianId: person.id }) : activateRow(reportId, id))}
              />
            ))}
        </HStack>
      )}
      <HStack wrap>
        {(['start', 'end'] as const).map((field) => (
          <FlexItem key={field} minWidth={105} style={{ gap: SPACE.sm }}>
            <TextField
              large
              ref={field === 'end' ? end : undefined}
              label={t(`field.${field}`)}
              placeholder="––:––"
              {...input(field)}
              onNext={() => (field === 'start' ? end : pause).current?.focus()}
            />
            {active && (
              <Chip
                grow
                testID={`now-${field}`}
                aria-label={`${t(`field.${field}`)}: ${t('editor.now')}`}
                label={t('editor.now')}
                onPress={() => update({ [field]: clockOf(new Date()) })}
              />
            )}
          </FlexItem>
        ))}
      </HStack>
      <HStack wrap>
        <FlexItem minWidth={100}>
          <TextField ref={pause} label={t('field.breakMinutes')} {...input('breakMin')} />
        </FlexItem>
        <FlexItem minWidth={100}>
          <RatePicker rate={entry.rate} onPick={(rate) => update({ rate })} />
        </FlexItem>
      </HStack>
      {active && (
        <BreakChips minutes={parseBreak(entry.breakMin) ?? 0} onPick={(breakMin) => update({ breakMin })} />
      )}
      {[...new Set(errors)].map((text) => (
        <Notice key={text} testID="time-error" tone="error" text={text} />
      ))}
      {!midTyping && hints.map((text) => <Notice key={text} testID="time-hint" text={text} />)}
      <HStack>
        <Fill>
          <AppText testID="time-duration" variant="heading">
            {span ? `${formatDuration(span.minutes)}${endsNextDay(entry) ? '  +1' : ''}` : '–:––'}
          </AppText>
        </Fill>
        <IconButton
          testID="remove-time"
          tone="error"
          icon="trash-outline"
          label={t('editor.removeTime')}
          onPress={() => removeTimeEntry(reportId, id)}
        />
      </HStack>
    </RowContainer>
  );
});
