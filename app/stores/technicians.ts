import { entriesOf } from '@/domain/month';
import type { Technician } from '@/domain/schemas';
import { activeTechnicians, upsert } from '@/domain/setup';
import { periodOn, targetsSince, targetsUntil } from '@/domain/targets';
import { newId } from '@/platform/ids';

import { loadCollection } from './collections';
import { currentSetup, refreshToday, repository } from './session';
import { changeSetup } from './settings';
import { withinLimit } from './upgrade';

const stillWorks = (id: string) => activeTechnicians(currentSetup()).some((person) => person.id === id);

const storeTechnicians = (...people: Technician[]) =>
  changeSetup(({ technicians }) => ({ technicians: people.reduce(upsert, technicians) }));

export const whenTechnicianFits = <Result>(action: () => Result) =>
  withinLimit('technicians', activeTechnicians(currentSetup()).length + 1, action);

/** Only active technicians count, so reactivating one is adding. */
export async function saveTechnician(technician: Technician): Promise<void> {
  const save = () => storeTechnicians(technician);
  await (technician.active && !stillWorks(technician.id) ? whenTechnicianFits(save) : save());
}

/** Someone who has left owes no more hours. */
const retired = (person: Technician): Technician => ({
  ...person,
  active: false,
  targets: targetsUntil(person.targets, refreshToday()),
});

export const retireTechnician = (person: Technician) => storeTechnicians(retired(person));

/** On the day of leaving this puts a wrong tap right, so the target runs on. */
export function reactivateTechnician(person: Technician): Promise<void> {
  const today = refreshToday();
  const targets = person.targets?.filter(({ from }) => from !== today || periodOn(person.targets, today));
  return saveTechnician({ ...person, active: true, targets });
}

/** Retires one and adds the other in one write. It is a swap, so the free tier allows it. */
export async function replaceTechnician(
  leaving: Technician,
  successor: Omit<Technician, 'id' | 'active'>,
): Promise<void> {
  const targets = targetsSince(successor.targets, refreshToday());
  const joining = { ...successor, id: newId(), active: true, targets };
  await (stillWorks(leaving.id) ? storeTechnicians(retired(leaving), joining) : saveTechnician(joining));
}

/** Whether a monthly sheet bears the person's name, or one that cannot be read may. */
export async function hasTimeOnRecord(id: string): Promise<boolean> {
  const { reports } = repository();
  const isOwn = ({ technicianId }: { technicianId: string }) => technicianId === id;
  if (reports.damage() || (await loadCollection('absences')).some(isOwn)) return true;
  // From the end, where the hours of someone who still works here are.
  for (let index = reports.pageEditions.length - 1; index >= 0; index--) {
    const page = await reports.readPage(index, { keep: false });
    if (entriesOf(page?.reports ?? []).some(isOwn)) return true;
  }
  return false;
}
