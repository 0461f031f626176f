import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isMatch from 'lodash/isMatch';
import union from 'lodash/union';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import { fillClientDetails, filledDetails, rememberedDetails } from '@/domain/clientDetails';
import { clientKey } from '@/domain/clientKey';
import { formatDay, isBlank } from '@/domain/formats';
import { customerLanguage } from '@/domain/report';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';
import { enabledSlots, tickedSlotIds, usableSlots, withTicks } from '@/domain/slots';
import type { ClientSuggestion, Suggestions } from '@/domain/suggestions';

import { editReport, getDraft, getReport, updateDraft } from './draft';
import { showToast } from './feedback';
import { currentSetup, currentTranslator, isPro } from './session';
import { withinLimit } from './upgrade';

type Details = Pick<
  Report,
  'type' | 'date' | 'clientName' | 'siteAddress' | 'orderReference' | 'clientEmail' | 'notes' | 'language'
>;

/** Sets what the user typed or picked, which from then on no longer follows the client. */
export function setDetails(reportId: string, details: Partial<Details>): void {
  const report = getReport(reportId);
  if (isMatch({ ...report, language: customerLanguage(report, currentSetup()) }, details)) return;
  editReport(reportId, ({ autoFilled }) => ({
    ...details,
    autoFilled: autoFilled?.filter((field) => !(field in details)),
  }));
}

/** For a chip and for each keystroke alike: site, e-mail and language follow the name. */
export function setClient(reportId: string, suggestions: Suggestions, clientName: string): void {
  const { report, filledFor = new Map() } = getDraft(reportId);
  const [oldKey, newKey] = [clientKey(report.clientName), clientKey(clientName)];
  if (oldKey === newKey) return setDetails(reportId, { clientName });

  // A slip of the finger that is deleted again must not cost the one site of many that was chosen.
  updateDraft(reportId, { filledFor: new Map(filledFor).set(oldKey, filledDetails(report)) });
  const details = { ...rememberedDetails(suggestions.findClient(clientName)), ...filledFor.get(newKey) };
  editReport(reportId, (current) => ({ clientName, ...fillClientDetails(current, details) }));
}

/** For a name that was typed before the suggestions knew it. */
export const recogniseClient = (reportId: string, client: ClientSuggestion) =>
  editReport(reportId, (report) =>
    fillClientDetails(report, { ...rememberedDetails(client), ...filledDetails(report) }),
  );

/** One of the client's own sites, so it follows the client like one that the app filled in. */
export const chooseSite = (reportId: string, siteAddress: string) =>
  editReport(reportId, ({ autoFilled }) => ({ siteAddress, autoFilled: union(autoFilled, ['siteAddress']) }));

export function appendToNotes(reportId: string, text: string): void {
  editReport(reportId, ({ notes }) => {
    const longer = `${notes}${notes === '' || /\s$/.test(notes) ? '' : ' '}${text}`;
    if (longer.length > INPUT_LIMITS.notes) throw new RuleError('notesFull');
    return { notes: longer };
  });
}

export function toggleTask(reportId: string, slotId: string): void {
  const { report, untickedIds = [] } = getDraft(reportId);
  const setTick = (checked: boolean) =>
    editReport(reportId, ({ checks }) => ({ checks: withTicks(checks, [slotId], checked) }));
  if (tickedSlotIds(report.checks).includes(slotId)) {
    updateDraft(reportId, { untickedIds: union(untickedIds, [slotId]) });
    return setTick(false);
  }
  // Putting a tick back is not adding one.
  if (untickedIds.includes(slotId)) return setTick(true);
  const position = enabledSlots(currentSetup().slots).findIndex(({ id }) => id === slotId) + 1;
  if (position > 0) withinLimit('tasks', position, () => setTick(true));
}

/** The notes and ticks of `last` that `report` lacks, and how many of those ticks cannot be given today. */
export function missingFromLastTime(report: Report, last: Report) {
  const wanted = difference(tickedSlotIds(last.checks), tickedSlotIds(report.checks));
  const usableIds = usableSlots(currentSetup().slots, isPro()).map(({ id }) => id);
  const slotIds = intersection(wanted, usableIds);
  const notes = report.notes.includes(last.notes.trim()) ? '' : last.notes.trimEnd();
  return { notes, slotIds, leftOut: wanted.length - slotIds.length };
}

/** Adds to what is there, and Undo takes back only what was added. */
export function fillAsLastTime(reportId: string, last: Report): void {
  const report = getReport(reportId);
  const { notes, slotIds, leftOut } = missingFromLastTime(report, last);
  if (!notes && slotIds.length === 0) return;
  const added = notes && !isBlank(report.notes) && !report.notes.endsWith('\n') ? `\n${notes}` : notes;
  if (report.notes.length + added.length > INPUT_LIMITS.notes) throw new RuleError('notesTooLong');

  const t = currentTranslator();
  const sentences = [t('editor.lastTimeAdded', { day: formatDay(last.date) })];
  if (leftOut > 0) sentences.push(t('editor.ticksLeftOut', { count: leftOut }));
  const undo = () =>
    editReport(reportId, (current) => ({
      notes: current.notes.replace(added, ''),
      checks: withTicks(current.checks, slotIds, false),
    }));
  editReport(
    reportId,
    (current) => ({ notes: current.notes + added, checks: withTicks(current.checks, slotIds, true) }),
    () => showToast({ message: sentences.join(' '), tone: 'secondary', subject: reportId, undo }),
  );
}
