import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';

import { isAllowed } from '@/domain/limits';
import { technicianName } from '@/domain/setup';
import { isEmptyEntry } from '@/domain/timeEntry';

import { editReport, getDraft, getReport, updateDraft } from './draft';
import { askToChoose, showToast, useFeedback } from './feedback';
import { currentSetup, currentTranslator, isPro } from './session';
import { withinLimit } from './upgrade';

const nameOf = (id: string) => technicianName(currentSetup().technicians, id);
const isOnStaff = (id: string) =>
  currentSetup().technicians.some((person) => person.id === id && person.active);

const notify = (reportId: string, message: string, undo?: () => unknown) =>
  showToast({ message, tone: 'secondary', subject: reportId, undo });

function replaceTechnician(reportId: string, from: string, to: string, onApplied?: () => void): void {
  editReport(
    reportId,
    ({ technicianIds, timeEntries }) => ({
      technicianIds: uniq(technicianIds.map((id) => (id === from ? to : id))),
      timeEntries: timeEntries.map((entry) =>
        entry.technicianId === from ? { ...entry, technicianId: to } : entry,
      ),
    }),
    onApplied,
  );
}

/** Swapping is not adding, so the free tier can do it. The hours go along. */
export function handOver(reportId: string, from: string, to: string): void {
  if (from === to) return;
  const message = currentTranslator()('editor.handedOver', { from: nameOf(from), to: nameOf(to) });
  replaceTechnician(reportId, from, to, () =>
    notify(reportId, message, () => replaceTechnician(reportId, to, from)),
  );
}

/** Where the tier has no room for one more, the newcomer takes over: at once from someone who has left. */
async function addTechnician(reportId: string, id: string): Promise<void> {
  const { technicianIds } = getReport(reportId);
  const size = technicianIds.length + 1;
  if (!isAllowed('technicians', isPro(), size)) {
    const retired = technicianIds.find((other) => !isOnStaff(other));
    if (retired) return handOver(reportId, retired, id);
    const [only, second] = technicianIds;
    if (only && !second) {
      const t = currentTranslator();
      const answer = await askToChoose({
        title: t('editor.handOverTitle'),
        message: t('editor.handOverQuestion', { from: nameOf(only), to: nameOf(id) }),
        confirm: t('editor.handOver'),
        alternative: t('editor.addWithPro'),
      });
      if (answer === 'confirm') handOver(reportId, only, id);
      if (answer !== 'alternative') return;
    }
  }
  withinLimit('technicians', size, () =>
    editReport(reportId, (report) => ({ technicianIds: union(report.technicianIds, [id]) })),
  );
}

function removeTechnician(reportId: string, id: string): void {
  const t = currentTranslator();
  const { technicianIds: crew, timeEntries } = getReport(reportId);
  if (crew.length === 1) return notify(reportId, t('editor.lastPerson'));

  const hours = timeEntries.filter((entry) => entry.technicianId === id);
  function undo() {
    // Going back to as many people as there were is not adding.
    const size = union(getReport(reportId).technicianIds, [id]).length;
    withinLimit('technicians', size > crew.length ? size : 0, () =>
      editReport(reportId, (report) => ({
        technicianIds: inFormerOrder(union(report.technicianIds, [id]), crew, String),
        timeEntries: inFormerOrder(
          unionBy(report.timeEntries, hours, 'id'),
          timeEntries,
          (entry) => entry.id,
        ),
      })),
    );
  }
  const message = t(hours.every(isEmptyEntry) ? 'editor.takenOff' : 'editor.takenOffWithHours', {
    name: nameOf(id),
  });
  editReport(
    reportId,
    (report) => ({
      technicianIds: report.technicianIds.filter((other) => other !== id),
      timeEntries: report.timeEntries.filter((entry) => entry.technicianId !== id),
    }),
    () => {
      updateDraft(reportId, { takenOff: { id, undo } });
      notify(reportId, message, undo);
    },
  );
}

/** What is new since `former` comes last. */
function inFormerOrder<Item>(items: Item[], former: Item[], idOf: (item: Item) => string): Item[] {
  const positions = new Map(former.map((item, position) => [idOf(item), position]));
  return sortBy(items, (item) => positions.get(idOf(item)) ?? former.length);
}

/** Adds a person, or takes one off along with their hours. The last one stays. Tapping them again is Undo. */
export async function toggleTechnician(reportId: string, id: string): Promise<void> {
  const { report, takenOff } = getDraft(reportId);
  if (report.technicianIds.includes(id)) return removeTechnician(reportId, id);
  if (takenOff?.id !== id || takenOff.undo !== useFeedback.getState().toast?.undo)
    return addTechnician(reportId, id);
  showToast(undefined);
  takenOff.undo();
}
