import { closeDrafts, commitReport, editReport, flushDrafts, getReport, openReport } from '@/stores/draft';
import { setBilled } from '@/stores/billed';
import { useFeedback } from '@/stores/feedback';
import { buildPages } from '@/stores/printing';
import { buyPro } from '@/stores/purchase';
import { setDetails, toggleTask } from '@/stores/reportEdits';
import { readyToIssue, reopenSigned, startReport } from '@/stores/reportLifecycle';
import { confirmDeletion, confirmReopen, moveToCompany } from '@/stores/reportQuestions';
import { addMaterial, updateTimeEntries } from '@/stores/rowEdits';
import { repository } from '@/stores/session';

import storage from '../mocks/asyncStorage';
import { SIGNATURE_PNG } from '../mocks/images';
import {
  addSecondCompany,
  changePerson,
  currentToast,
  moveToNewPhone,
  renameFirstTask,
  restartAndOpen,
  setLayout,
  slotId,
} from './editorSteps';
import { answering, pdfHtml, setUpPhone, share, sign, writeReport } from './phone';

let id;
const report = () => getReport(id);
const endAt = (end) => updateTimeEntries(id, [report().timeEntries[0].id], { end });
const settled = () => new Promise((resolve) => setImmediate(resolve));
const openQuestion = () => useFeedback.getState().question;

async function restoreAndOpen() {
  await moveToNewPhone();
  await openReport(id);
}

beforeEach(async () => {
  await setUpPhone();
  ({ id } = await writeReport());
});
afterEach(closeDrafts);

describe.each([
  ['at once', async () => {}],
  ['after a restart', () => restartAndOpen(id)],
  ['on a phone restored from a backup', restoreAndOpen],
])('%s', (_, interlude) => {
  test('each signed version prints as it was signed', async () => {
    for (const notes of ['First visit', 'Second visit']) {
      setDetails(id, { notes });
      await sign(id);
      await reopenSigned(id);
    }
    setDetails(id, { notes: 'Third visit' });
    await interlude();
    for (const [index, notes] of ['First visit', 'Second visit'].entries()) {
      const { html } = await buildPages({ kind: 'report', reportId: id, earlierRevision: index + 1 });
      expect(html.match(/\w+ visit/g)).toEqual([notes]);
      expect(html).toContain(SIGNATURE_PNG);
    }
    expect(await pdfHtml(id)).toContain('Revision 3');
    expect(await pdfHtml(id)).not.toContain(SIGNATURE_PNG);
  });

  test('a shared report keeps its checkbox labels and names until its content changes', async () => {
    toggleTask(id, slotId(0));
    await share(id);
    const handedOver = await pdfHtml(id);
    await renameFirstTask('Demolition');
    await changePerson(report().technicianIds[0], { name: 'Beat Huber' });
    await interlude();
    expect(await pdfHtml(id)).toBe(handedOver);
    endAt('13:00');
    expect(await pdfHtml(id)).toContain('Demolition');
  });

  test('editing returns an exported report to draft, and counts one revision', async () => {
    await share(id);
    await interlude();
    expect(report()).toMatchObject({ status: 'exported', revision: 1 });
    endAt('13:00');
    endAt('14:00');
    await flushDrafts();
    expect(await repository().reports.get(id)).toMatchObject({ status: 'draft', revision: 2, number: 1 });
  });

  test.each([
    ['shared', () => share(id)],
    ['shared and changed', () => share(id).then(() => endAt('13:00'))],
    ['signed and reopened', () => sign(id).then(() => reopenSigned(id))],
  ])('a report that was %s cannot move to another company', async (_name, issue) => {
    await buyPro();
    const companyId = await addSecondCompany();
    await issue();
    await interlude();
    await expect(moveToCompany(id, companyId)).rejects.toMatchObject({ reason: 'cannotMove' });
    expect(() => editReport(id, () => ({ companyId }))).toThrow('cannotMove');
    expect(report().companyId).not.toBe(companyId);
  });
});

test('picking the language already shown changes nothing', async () => {
  await share(id);
  const before = report();
  setDetails(id, { language: 'en' });
  expect(report()).toBe(before);
});

test('a numbered draft moves only after a question, and no number comes back', async () => {
  await buyPro();
  const [first, second] = [report().companyId, await addSecondCompany()];
  const question = await answering(false, () => moveToCompany(id, second));
  expect(question.message).toMatch(/Second AG.*0001/);
  expect(report()).toMatchObject({ companyId: first, number: 1 });
  expect(await answering(true, () => moveToCompany(id, first))).toBeUndefined();
  await answering(true, () => moveToCompany(id, second));
  expect(report()).toMatchObject({ companyId: second, number: 1 });
  await answering(true, () => moveToCompany(id, first));
  await restartAndOpen(id);
  expect(report()).toMatchObject({ companyId: first, number: 2 });
});

test('a report without a number moves without a question', async () => {
  await buyPro();
  const companyId = await addSecondCompany();
  id = await startReport();
  expect(await answering(false, () => moveToCompany(id, companyId))).toBeUndefined();
  expect(report().companyId).toBe(companyId);
});

test('deleting warns of the signatures that would go, also those of earlier versions', async () => {
  const warning = async () => (await answering(false, () => confirmDeletion(id))).message;
  expect(await warning()).not.toMatch(/proof/);
  await sign(id);
  expect(await warning()).toMatch(/proof/);
  await reopenSigned(id);
  expect(await warning()).toMatch(/1 earlier version.*proof/);
  expect(repository().reports.count).toBe(1);
});

test('nothing can be edited while the signature is being stored', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const write = storage.multiSet.getMockImplementation();
  storage.multiSet.mockImplementationOnce((entries) => held.then(() => write(entries)));
  const signing = sign(id);
  await settled();
  const edit = (async () => setDetails(id, { notes: 'Slipped in' }))();
  release();
  await expect(edit).rejects.toMatchObject({ reason: 'saving' });
  await signing;
  expect(report()).toMatchObject({ status: 'signed', notes: '' });
});

test('a work report needs a client, and a daily timesheet does not', async () => {
  setDetails(id, { clientName: ' ' });
  expect(await readyToIssue(id)).toBe(false);
  expect(currentToast().message).toBe('Enter the client first.');
  await expect(sign(id)).rejects.toMatchObject({ reason: 'incomplete' });
  setDetails(id, { type: 'day' });
  expect(currentToast()).toBeUndefined();
  expect(await readyToIssue(id)).toBe(true);
});

describe.each([
  ['materials', 'Copper pipe', () => addMaterial(id, { name: 'Copper pipe', unit: 'm' })],
  ['tasks', 'Repair', () => toggleTask(id, slotId(0))],
  ['notes', 'Valve leaks', () => setDetails(id, { notes: 'Valve leaks' })],
])('with %s hidden by the field layout', (block, text, enter) => {
  beforeEach(buyPro);

  test('they stay off the PDF, signed or not', async () => {
    enter();
    expect(await pdfHtml(id)).toContain(text);
    await setLayout({ hidden: [block] });
    expect(await pdfHtml(id)).not.toContain(text);
    await sign(id);
    await setLayout({ hidden: [] });
    expect(await pdfHtml(id)).not.toContain(text);
  });

  test('they alone are nothing to sign', async () => {
    await setLayout({ hidden: [block] });
    id = await startReport();
    setDetails(id, { clientName: 'Meier' });
    enter();
    expect(await readyToIssue(id)).toBe(false);
    expect(currentToast().message).toMatch(/field layout/);
    await expect(sign(id)).rejects.toMatchObject({ reason: 'incomplete' });
    await setLayout({ hidden: [] });
    expect(await readyToIssue(id)).toBe(true);
  });
});

describe('a billed report', () => {
  beforeEach(() => setBilled([id], true));

  test('stays as it is when the change is declined, and asks again next time', async () => {
    const before = report();
    for (const end of ['13:00', '14:00']) {
      endAt(end);
      openQuestion().answer(false);
      await settled();
      expect(report()).toBe(before);
    }
  });

  test('asks once for all that was typed meanwhile, keeps its mark, and asks again after a restart', async () => {
    setDetails(id, { notes: 'Va' });
    const question = openQuestion();
    endAt('13:00');
    expect(openQuestion()).toBe(question);
    question.answer(true);
    await settled();
    expect(report()).toMatchObject({ notes: 'Va', timeEntries: [{ end: '13:00' }] });
    setDetails(id, { notes: 'Valve' });
    await restartAndOpen(id);
    setDetails(id, { notes: 'Pipe' });
    openQuestion().answer(false);
    expect(report()).toMatchObject({ notes: 'Valve', billedAt: expect.any(String) });
  });

  test('asks also when it is not open', async () => {
    closeDrafts();
    await answering(false, () => commitReport(id, (stored) => ({ ...stored, timeEntries: [] })));
    expect((await repository().reports.get(id)).timeEntries).toHaveLength(1);
  });

  test('is translated, signed, shared and unmarked without a question', async () => {
    const asked = await answering(false, async () => {
      setDetails(id, { language: 'fr', clientEmail: 'info@example.ch' });
      await sign(id);
      await share(id);
      await setBilled([id], false);
    });
    expect(asked).toBeUndefined();
    expect(report()).toMatchObject({ status: 'exported', language: 'fr', revision: 1, billedAt: undefined });
  });

  test('that is signed asks a single question for Edit', async () => {
    await sign(id);
    expect((await answering(true, () => confirmReopen(id))).message).toMatch(/marked as billed/);
    endAt('13:00');
    expect(report().timeEntries).toMatchObject([{ end: '13:00' }]);
  });
});
