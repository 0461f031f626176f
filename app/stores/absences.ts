import { absenceEffect } from '@/domain/absences';
import { absenceCaption } from '@/domain/monthLabels';
import { RuleError } from '@/domain/ruleError';
import type { Absence } from '@/domain/schemas';
import { upsert } from '@/domain/setup';
import { recordError } from '@/services/errorLog';

import { loadCollection, updateCollection } from './collections';
import { showToast } from './feedback';
import { MONTH_CHANGE } from './month';
import { currentSetup, currentTranslator } from './session';

const READ_AHEAD_DELAY = 2000;

/** Years of absences take a moment to read, so that is done once Home stands. Returns a function that cancels it. */
export function readAbsencesAhead(): () => void {
  const timer = setTimeout(() => loadCollection('absences').catch(recordError), READ_AHEAD_DELAY);
  return () => clearTimeout(timer);
}

export async function loadAbsence(id: string): Promise<Absence> {
  const absence = (await loadCollection('absences')).find((stored) => stored.id === id);
  if (!absence) throw new RuleError('notFound');
  return absence;
}

/** Undo returns each absence to its old place in the list, since the later of two takes a day that both claim. */
async function changeAbsences(
  changed: Absence[],
  message: 'absence.saved' | 'absence.removed',
  change: (stored: Absence[]) => Absence[],
): Promise<void> {
  const [first] = changed;
  if (!first) return;
  const isChanged = (absence: Absence) => changed.some(({ id }) => id === absence.id);
  let before: Absence[] = [];
  await updateCollection('absences', (stored) => {
    before = stored;
    return change(stored);
  });
  const restore = (stored: Absence[]) => {
    const restored = stored.filter((absence) => !isChanged(absence));
    for (const old of before.filter(isChanged)) restored.splice(before.indexOf(old), 0, old);
    return restored;
  };
  const t = currentTranslator();
  showToast({
    message: t(message, { absence: absenceCaption(first, t) }),
    tone: 'success',
    subject: MONTH_CHANGE,
    undo: () => updateCollection('absences', restore),
  });
}

/** One absence for each person, in one write. Someone for whom it would count nothing is left out. */
export const saveAbsences = (absences: Absence[]) =>
  changeAbsences(absences, 'absence.saved', (stored) => {
    const problems = absences.map(
      (absence) => absenceEffect(absence, stored, currentSetup().technicians).problem,
    );
    const counting = absences.filter((_, index) => !problems[index]);
    if (counting.length === 0 && problems[0]) throw new RuleError(problems[0]);
    return counting.reduce(upsert, stored);
  });

export const removeAbsence = (absence: Absence) =>
  changeAbsences([absence], 'absence.removed', (stored) => stored.filter(({ id }) => id !== absence.id));
