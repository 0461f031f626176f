import { screen } from '@testing-library/react-native';

import { closeDrafts, flushDrafts } from '@/stores/draft';
import { buyPro } from '@/stores/purchase';
import { toggleTask } from '@/stores/reportEdits';
import { addMaterial } from '@/stores/rowEdits';
import { repository } from '@/stores/session';

import storage from '../mocks/asyncStorage';
import { SIGNATURE_PNG } from '../mocks/images';
import {
  addSecondCompany,
  hire,
  moveToNewPhone,
  renameFirstTask,
  setLayout,
  slotId,
} from '../stores/editorSteps';
import { currentReport, setUpPhone, share, sign, writeReport } from '../stores/phone';
import { allById, byId, launch, openStoredReport, previewHtml, tap, type, wait } from './user';

const onShow = (...ids) => ids.filter((id) => allById(id).length > 0);
const box = (name) => screen.getByRole('checkbox', { name });
const chip = (name) => screen.getByRole('button', { name });
const ticks = () => screen.queryAllByRole('checkbox', { checked: true });

async function openLatest() {
  await flushDrafts();
  closeDrafts();
  await launch();
  await tap(allById('report-row')[0]);
}

async function writeWithTicks(positions, details = {}) {
  const { id } = await writeReport(details);
  for (const position of positions) toggleTask(id, slotId(position));
  await flushDrafts();
  return id;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 14) });
  await setUpPhone();
});

describe('the header', () => {
  test('says saved only of what is stored', async () => {
    await launch();
    await tap('new-report');
    expect(byId('report-state')).toHaveTextContent('Draft');
    await type('client-name', 'Meier');
    await wait(500);
    expect(byId('report-state')).toHaveTextContent('Draft · saved');
    expect(byId('report-status')).toHaveTextContent('Draft');
    storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
    await type('notes', 'Valve');
    await wait(500);
    expect(byId('report-state')).toHaveTextContent('Draft · not saved');
  });

  test('sets the language of the PDF, not of the app', async () => {
    await openStoredReport();
    await tap('report-menu', 'report-language', 'language-fr');
    expect(byId('sign')).toHaveTextContent('Sign');
    await tap('create-pdf');
    expect(previewHtml()).toContain('Temps de travail');
  });

  test('moves the report to another company, which the form then names', async () => {
    await buyPro();
    await addSecondCompany();
    await openStoredReport();
    expect(byId('report-company-name')).toHaveTextContent('Muster Sanitär');
    await tap('report-menu', 'report-company');
    await tap(allById('company-option')[1], 'dialog-confirm');
    expect(byId('report-company-name')).toHaveTextContent('Second AG');
  });

  test('hands the report over, with an Undo that ends with the report', async () => {
    await buyPro();
    const beat = await hire('Beat');
    await openStoredReport();
    await tap('report-menu', 'hand-over');
    await tap(allById('technician-option')[1]);
    expect(currentReport().timeEntries).toMatchObject([{ technicianId: beat }]);
    expect(onShow('undo')).toEqual(['undo']);
    await tap('back');
    expect(onShow('undo', 'toast')).toEqual([]);
  });

  test('marks the report as billed, after which a change waits for a yes', async () => {
    await openStoredReport();
    await tap('report-menu', 'mark-billed');
    expect(byId('report-state')).toHaveTextContent(/Billed/);
    await tap(box('Repair'), 'dialog-cancel');
    expect(box('Repair')).not.toBeChecked();
    await tap(box('Repair'), 'dialog-confirm');
    expect(box('Repair')).toBeChecked();
    await tap('back');
    expect(onShow('undo')).toEqual([]);
  });
});

describe('the client', () => {
  test('a second chip replaces the site, e-mail and language of the first', async () => {
    await writeReport({
      clientName: 'Favre',
      siteAddress: 'Rue du Lac 4',
      clientEmail: 'f@example.ch',
      language: 'fr',
    });
    await writeReport({ clientName: 'Meier', siteAddress: 'Werkhof 2' });
    await launch();
    await tap('new-report');
    await tap(chip('Favre'));
    expect(byId('client-email')).toHaveDisplayValue('f@example.ch');
    await type('client-name', '');
    await tap(chip('Meier'));
    expect(byId('site-address')).toHaveDisplayValue('Werkhof 2');
    expect(byId('client-email')).toHaveDisplayValue('');
    expect(currentReport().language).toBeUndefined();
  });

  test('a typed name fills in as its chip does, and still offers longer names', async () => {
    await writeReport({ clientName: 'Meier', siteAddress: 'Dorfplatz 3' });
    await writeReport({ clientName: 'Meier Bau AG', siteAddress: 'Werkhof 2' });
    await launch();
    await tap('new-report');
    await type('client-name', 'Meier');
    expect(byId('site-address')).toHaveDisplayValue('Dorfplatz 3');
    await tap(chip('Meier Bau AG'));
    expect(byId('site-address')).toHaveDisplayValue('Werkhof 2');
  });

  test('a name typed before the suggestions have loaded is filled in once they have', async () => {
    await writeReport({ clientName: 'Meier', siteAddress: 'Dorfplatz 3' });
    await launch();
    const { reports } = repository();
    const read = reports.lastCreated.bind(reports);
    jest.spyOn(reports, 'lastCreated').mockImplementation(async (count) => {
      if (count > 10) await new Promise((resolve) => setTimeout(resolve, 3000));
      return read(count);
    });
    await tap('new-report');
    await type('client-name', 'Meier');
    expect(byId('site-address')).toHaveDisplayValue('');
    await wait(6000);
    expect(byId('site-address')).toHaveDisplayValue('Dorfplatz 3');
  });

  test('all twelve sites are offered, narrow with typing, and come back after a wrong tap', async () => {
    await buyPro();
    for (let n = 1; n <= 12; n++)
      await writeReport({ siteAddress: `${n % 4 ? 'Ahornweg' : 'Lindenweg'} ${n}` });
    await launch();
    await tap('new-report', 'client-suggestion');
    expect(byId('site-address')).toHaveDisplayValue('');
    expect(allById('site-suggestion')).toHaveLength(12);
    await type('site-address', 'lind');
    expect(allById('site-suggestion')).toHaveLength(3);
    await tap(chip('Lindenweg 8'));
    expect(byId('site-address')).toHaveDisplayValue('Lindenweg 8');
    await tap('new-site');
    expect(allById('site-suggestion')).toHaveLength(12);
  });
});

test('More details opens on a tap or by itself, hints at a doubtful e-mail, and its order reference prints', async () => {
  await openStoredReport();
  expect(onShow('order-reference', 'client-email', 'report-company-name')).toEqual([]);
  await tap('more-details');
  await type('client-email', 'keller@example');
  expect(onShow('email-hint')).toEqual(['email-hint']);
  await type('client-email', ' keller@example.ch, büro@example.ch ');
  expect(onShow('email-hint')).toEqual([]);
  await type('client-email', '');
  await type('order-reference', 'PO-77');
  await tap('create-pdf');
  expect(previewHtml()).toContain('PO-77');
  await tap('back', 'back', 'report-row');
  await type('order-reference', '');
  expect(byId('order-reference')).toBeOnTheScreen();
});

test('a future date gets a hint', async () => {
  await writeReport({ date: '2027-01-16' });
  await openLatest();
  expect(byId('future-date')).toBeOnTheScreen();
  await tap('date-today');
  expect(onShow('future-date')).toEqual([]);
  await tap('date-yesterday');
  expect(currentReport().date).toBe('2027-01-14');
});

describe('letters typed and deleted', () => {
  beforeEach(launch);

  test.each(['client-name', 'site-address', 'notes'])('in %s leave no report and no gap', async (field) => {
    await tap('new-report');
    await type(field, 'Mei');
    await wait(500);
    expect(repository().reports.count).toBe(1);
    await type(field, '');
    await tap('back');
    expect(byId('empty-state')).toBeOnTheScreen();
    await tap('new-report');
    for (const text of ['Fav', '', 'Meier']) {
      await type(field, text);
      await wait(500);
    }
    expect(await repository().reports.lastCreated(5)).toMatchObject([{ number: 1 }]);
  });

  test('on a later visit leave no report either, but its number stays used', async () => {
    await tap('new-report');
    await type('client-name', 'Mei');
    await tap('back', 'report-row');
    await type('client-name', '');
    await wait(500);
    await tap('back', 'new-report');
    await type('client-name', 'Favre');
    await tap('back');
    expect(await repository().reports.lastCreated(5)).toMatchObject([{ number: 2 }]);
  });
});

describe('the checkboxes', () => {
  test('a seventh one unticked on free stays, and can be ticked again, until the report is left', async () => {
    await buyPro();
    await writeWithTicks([6]);
    await moveToNewPhone();
    await openLatest();
    await tap(box('Function tested'));
    expect(box('Function tested')).not.toBeChecked();
    await tap(box('Function tested'));
    expect(box('Function tested')).toBeChecked();
    await tap(box('Function tested'), 'back', 'report-row');
    expect(allById('task')).toHaveLength(6);
  });

  test('stand in the sections and under the headings that print', async () => {
    await buyPro();
    await setLayout({ headings: { control: 'Checks' }, slotSections: { [slotId(0)]: 'billing' } });
    await openStoredReport();
    const headings = allById('task-section').map(({ props }) => props.children);
    expect(headings).toEqual(['Type of work', 'Checks', 'Next steps', 'Billing']);
    expect(allById('task').indexOf(box('Repair'))).toBeGreaterThan(12);
  });

  test('of a shared report keep the label that was shared', async () => {
    await share(await writeWithTicks([0]));
    await renameFirstTask('Demolition');
    await openLatest();
    expect(box('Repair')).toBeChecked();
  });
});

describe('As last time', () => {
  test('adds the client’s last notes and ticks to what was typed, and Undo takes back only those', async () => {
    await writeWithTicks([0, 1], { notes: 'Stairs cleaned.' });
    await writeWithTicks([2], { clientName: 'Other', notes: 'Not this one.' });
    await launch();
    await tap('new-report');
    await type('notes', 'Key at no. 3.');
    await tap(box('Repair'));
    expect(onShow('as-last-time')).toEqual([]);
    await tap(chip('Keller AG'), 'as-last-time');
    expect(byId('notes').props.value).toBe('Key at no. 3.\nStairs cleaned.');
    expect(ticks()).toHaveLength(2);
    expect(onShow('as-last-time')).toEqual([]);
    await type('notes', 'Key at no. 3.\nStairs cleaned. Lamp broken.');
    await tap('undo');
    expect(byId('notes').props.value).toBe('Key at no. 3. Lamp broken.');
    expect(box('Repair')).toBeChecked();
    expect(ticks()).toHaveLength(1);
  });

  test('takes the repeated report, not the client’s newest', async () => {
    await writeWithTicks([4], { notes: 'Stairs cleaned.' });
    await writeWithTicks([0], { date: '2027-01-02', notes: 'Lamp broken.' });
    await openLatest();
    await tap('report-menu', 'repeat-report');
    expect(byId('notes')).toHaveDisplayValue('');
    expect(byId('toast')).toHaveTextContent(/Copied/);
    await tap('as-last-time');
    expect(byId('notes')).toHaveDisplayValue('Stairs cleaned.');
    expect(box('Cleaning')).toBeChecked();
  });

  test('stays within the six checkboxes of free, and says so', async () => {
    await buyPro();
    await writeWithTicks([0, 6, 7]);
    await moveToNewPhone();
    await launch();
    await tap('new-report', 'client-suggestion', 'as-last-time');
    expect(ticks()).toHaveLength(1);
    expect(allById('task')).toHaveLength(6);
    expect(byId('toast')).toHaveTextContent(/2 checkboxes are not available/);
  });
});

describe('a daily timesheet', () => {
  const THE_REST = ['site-address', 'more-details', 'add-material', 'task', 'sign', 'create-pdf'];

  async function enterTimes(start, end) {
    await launch();
    await tap('new-report', 'type-day', 'add-time');
    await type('time-start', start);
    await type('time-end', end);
  }

  test('is a short form that ends in Done, and is then recorded', async () => {
    await enterTimes('7', '12');
    expect(onShow('client-name', 'notes', ...THE_REST)).toEqual(['client-name', 'notes']);
    await tap('day-done');
    expect(byId('report-row')).toHaveTextContent(/Recorded/);
    expect(await repository().reports.lastCreated(1)).toMatchObject([{ status: 'draft' }]);
    await tap('report-row', 'whole-form');
    expect(onShow(...THE_REST)).toEqual(THE_REST);
  });

  test('Done stops at a faulty time, but lets a job run on as a draft', async () => {
    await enterTimes('13', '17.5');
    await tap('day-done');
    expect(byId('toast')).toHaveTextContent(/marked time entry/);
    await type('time-end', '');
    await tap('day-done');
    expect(byId('report-row')).toHaveTextContent(/Draft/);
  });

  test('is a draft again once Edit has removed its signature', async () => {
    await writeReport({ type: 'day' });
    await sign();
    await openLatest();
    await tap('edit-signed', 'dialog-confirm');
    expect(byId('report-status')).toHaveTextContent('Draft');
  });

  test('hides nothing that it holds', async () => {
    const id = await writeWithTicks([0], { type: 'day', siteAddress: 'Hall', orderReference: 'PO-77' });
    addMaterial(id, { name: 'Pipe', unit: 'm' });
    await openLatest();
    await tap(box('Repair'));
    await type('site-address', '');
    const held = ['site-address', 'order-reference', 'add-material', 'task'];
    expect(onShow(...held, 'sign')).toEqual(held);
  });
});

test('Edit says that the signed version stays, and the report then leads to its PDF', async () => {
  await writeReport();
  await sign();
  await openLatest();
  await tap('edit-signed');
  expect(screen.getByText(/stays under the report as an earlier version/)).toBeOnTheScreen();
  await tap('dialog-confirm');
  await type('client-name', '');
  expect(byId('earlier-version')).toHaveTextContent(/Revision 1.*R\. Keller.*Superseded/);
  await tap('earlier-version');
  expect(previewHtml()).toContain(SIGNATURE_PNG);
  expect(previewHtml()).toContain('Keller AG');
});

describe('blocks that the field layout hides', () => {
  beforeEach(async () => {
    await buyPro();
    await setLayout({ hidden: ['materials', 'tasks', 'notes'] });
    await writeReport({ notes: 'Pays late' });
  });

  test('are marked in the editor', async () => {
    await openLatest();
    expect(allById('not-on-pdf')).toHaveLength(3);
  });

  test('are not marked on free, where they print', async () => {
    await moveToNewPhone();
    await openLatest();
    expect(allById('not-on-pdf')).toHaveLength(0);
  });

  test('stand apart from what was signed', async () => {
    await sign();
    await setLayout({ hidden: [] });
    await openLatest();
    expect(byId('report-body')).toHaveTextContent(
      /Working time.*Not covered by the signature.*Not on the PDF.*Pays late/,
    );
    expect(screen.getAllByText('Pays late')).toHaveLength(1);
  });
});
