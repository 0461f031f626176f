import takeWhile from 'lodash/takeWhile';

import { dayOf, shiftDay } from './calendar';
import type { Report, Setup } from './schemas';

export const REMIND_AT_REPORTS = 25;
const REMIND_AFTER_DAYS = 30;
const SNOOZE_DAYS = 7;

/** Whether to ask for a backup, given the last created reports, newest first. */
export function isBackupDue(
  latest: Report[],
  { backedUpIds, lastExportAt, reminderSnoozedOn }: Setup,
  today: string,
): boolean {
  if (reminderSnoozedOn && reminderSnoozedOn <= today && today < shiftDay(reminderSnoozedOn, SNOOZE_DAYS))
    return false;
  // An export made in format 1 noted only its time.
  const isBackedUp = ({ id, createdAt }: Report) =>
    backedUpIds?.includes(id) ?? (!!lastExportAt && Date.parse(createdAt) <= Date.parse(lastExportAt));
  const unsaved = takeWhile(latest, (report) => !isBackedUp(report));
  return (
    unsaved.length >= REMIND_AT_REPORTS ||
    unsaved.some(({ createdAt }) => shiftDay(dayOf(new Date(createdAt)), REMIND_AFTER_DAYS) <= today)
  );
}
