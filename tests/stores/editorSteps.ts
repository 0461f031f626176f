import { STANDARD_LAYOUT } from '@/domain/setup';
import { newId } from '@/platform/ids';
import { closeDrafts, flushDrafts, openReport } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { currentSetup } from '@/stores/session';
import { saveCompany } from '@/stores/settings';
import { startApp } from '@/stores/startup';
import { saveTechnician } from '@/stores/technicians';
import { saveTemplate } from '@/stores/template';

import { exportedFile, importFile, setUpPhone } from './phone';

export const currentToast = () => useFeedback.getState().toast;
export const slotId = (index) => currentSetup().slots[index].id;

export async function hire(name) {
  const id = newId();
  await saveTechnician({ id, name, active: true });
  return id;
}

export const changePerson = (id, changes) =>
  saveTechnician({ ...currentSetup().technicians.find((person) => person.id === id), ...changes });

export async function addSecondCompany() {
  const id = newId();
  await saveCompany({ ...currentSetup().companies[0], id, name: 'Second AG' });
  return id;
}

export function setLayout(layout) {
  const { template, slots } = currentSetup();
  return saveTemplate({ slots, template: { ...template, layout: { ...STANDARD_LAYOUT, ...layout } } });
}

export function renameFirstTask(label) {
  const {
    template,
    slots: [first, ...rest],
  } = currentSetup();
  return saveTemplate({ template, slots: [{ ...first, label, defaultKey: undefined }, ...rest] });
}

export async function restartAndOpen(id) {
  await flushDrafts();
  closeDrafts();
  await startApp();
  await openReport(id);
}

/** The new phone is on the free tier. */
export async function moveToNewPhone() {
  const file = await exportedFile();
  await setUpPhone();
  await importFile(file);
}
