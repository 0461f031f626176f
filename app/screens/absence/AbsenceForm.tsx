import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { useState } from 'react';

import { ActionButton, IconButton } from '@/components/ActionButton';
import { Card, Notice } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { SelectField } from '@/components/Menus';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FlexItem, HStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { absenceEffect } from '@/domain/absences';
import { monthOf } from '@/domain/calendar';
import { ABSENCE_KINDS } from '@/domain/enums';
import { isAllowed, otherMonthCount } from '@/domain/limits';
import { dayCount } from '@/domain/monthLabels';
import { RuleError } from '@/domain/ruleError';
import type { Absence } from '@/domain/schemas';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { makeStyles } from '@/hooks/usePalette';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import { newId } from '@/platform/ids';
import { removeAbsence, saveAbsences } from '@/stores/absences';
import { loadCollection } from '@/stores/collections';
import { setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';

/** In place of a person's id. */
const NOBODY = '';
const EVERYONE = 'everyone';

const useStyles = makeStyles(() => ({ kind: { paddingHorizontal: SPACE.sm } }));

export function AbsenceForm({ navigation, route: { params } }: RouteProps<'Absence'>) {
  const t = useTranslate();
  const styles = useStyles();
  const language = useDisplayLanguage();
  const stored = 'absence' in params ? params.absence : undefined;
  const presetId = 'absence' in params ? params.absence.technicianId : params.technicianId;
  const people = useSession(setupOf).technicians.filter(({ id, active }) => active || id === presetId);
  const [original] = useState((): Absence => {
    if ('absence' in params) return params.absence;
    const technicianId = presetId ?? (people.length === 1 ? people[0]?.id : undefined) ?? NOBODY;
    return { id: newId(), technicianId, kind: 'holiday', from: params.day, to: params.day, halfDays: false };
  });
  const [absence, setAbsence] = useState(original);
  const [tried, setTried] = useState(false);
  const change = (patch: Partial<Absence>) => setAbsence({ ...absence, ...patch });
  const { technicianId, kind, from, to, halfDays } = absence;
  const reachesLockedMonth = useSession(({ pro, today }) =>
    [from, to].some((day) => !isAllowed('otherMonths', pro, otherMonthCount(monthOf(day), today))),
  );

  const others = useStoredQuery(['absences'], () => loadCollection('absences')).data ?? [];
  const entries =
    technicianId === EVERYONE ? people.map(({ id }) => ({ ...absence, technicianId: id })) : [absence];
  const effect = maxBy(
    entries.map((entry) => absenceEffect(entry, others, people)),
    'days',
  );

  const saveAndUnguard = useLeaveGuard(navigation, !isEqual(absence, original));
  const leaveAfter = (work: () => Promise<void>) => saveAndUnguard(work).then(() => navigation.goBack());
  async function save() {
    setTried(true);
    if (people.length === 0) throw new RuleError('noTechnician');
    if (technicianId === NOBODY) return;
    await leaveAfter(() =>
      saveAbsences(entries.map((entry, index) => (index > 0 ? { ...entry, id: newId() } : entry))),
    );
  }

  return (
    <ScreenLayout
      title={t('absence.title')}
      onBack={navigation.goBack}
      action={
        stored && (
          <IconButton
            testID="delete-absence"
            icon="trash-outline"
            tone="error"
            label={t('common.delete')}
            onPress={() => leaveAfter(() => removeAbsence(stored))}
          />
        )
      }
      footer={<ActionButton testID="save" label={t('common.save')} onPress={save} />}
    >
      <ScrollBody>
        <Card>
          {people.length > 1 && (
            <SelectField
              testID="absence-person"
              label={t('field.technician')}
              options={[
                ...people.map(({ id, name }) => ({
                  value: id,
                  label: name,
                  testID: 'absence-person-option',
                })),
                ...(stored
                  ? []
                  : [{ value: EVERYONE, label: t('month.everyone'), testID: 'absence-everyone' }]),
              ]}
              value={technicianId}
              error={tried && technicianId === NOBODY && t('common.required')}
              onPick={(id) => change({ technicianId: id })}
            />
          )}
          <HStack wrap role="radiogroup" aria-label={t('absence.title')}>
            {ABSENCE_KINDS.map((option) => (
              <FlexItem key={option} minWidth={132}>
                <Chip
                  grow
                  testID={`absence-${option}`}
                  label={t(`absenceKind.${option}`)}
                  selected={option === kind}
                  style={styles.kind}
                  onPress={() => change({ kind: option })}
                />
              </FlexItem>
            ))}
          </HStack>
        </Card>
        <Card>
          <DayPicker
            testID="absence-from"
            label={t('absence.from')}
            day={from}
            onPick={(day) => change({ from: day, to: from === to || to < day ? day : to })}
          />
          <DayPicker
            testID="absence-to"
            label={t('absence.to')}
            day={to}
            error={effect?.problem && t(`rule.${effect.problem}`)}
            onPick={(day) => change({ to: day })}
          />
          <SegmentedControl
            options={[
              { value: false, label: t('absence.wholeDays'), testID: 'absence-whole' },
              { value: true, label: t('absence.halfDays'), testID: 'absence-half' },
            ]}
            value={halfDays}
            onPick={(half) => change({ halfDays: half })}
          />
          {!!effect?.days && (
            <Notice
              testID="absence-count"
              tone="secondary"
              text={t('absence.counts', { days: dayCount(effect.days, language) })}
            />
          )}
          {!!effect?.replaces && (
            <Notice
              testID="absence-replaces"
              text={t('absence.replaces', { days: dayCount(effect.replaces, language) })}
            />
          )}
          {reachesLockedMonth && <Notice testID="absence-locked" text={t('absence.lockedMonth')} />}
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
