import { act, screen } from '@testing-library/react-native';

import { buyPro } from '@/stores/purchase';
import { toggleTask } from '@/stores/reportEdits';
import { currentSetup } from '@/stores/session';

import { linesOf } from '../pdf/pages';
import { allById, byId, relaunch, tap, type, wait } from '../screens/user';
import { exportedFile, importFile, pdfHtml, setUpPhone, sign, writeReport } from '../stores/phone';
import { moveTo, namesIn, openTemplate, rename, sampleHtml, tapLabel } from './steps';

const headingsInEditor = () => allById('task-section').map((heading) => heading.props.children);
const tasksInEditor = () => allById('task').map((task) => task.props.accessibilityLabel);

async function setHeading(section, text) {
  await tap(`heading-${section}`);
  await type('heading-text', text);
  await tap('sheet-done');
}

async function writeRepair() {
  const { id } = await writeReport();
  toggleTask(id, currentSetup().slots[0].id);
  return id;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpPhone();
});

describe('on Pro', () => {
  beforeEach(() => buyPro());

  test('a moved checkbox and a new heading reach the editor and the PDF, but not a signed report', async () => {
    const signed = await writeRepair();
    await sign(signed);
    const asSigned = await pdfHtml(signed);
    const draft = await writeRepair();
    await wait(600);
    await openTemplate();
    await moveTo('billing', 'Repair');
    await setHeading('billing', '  Costs  <b> ');
    await relaunch();
    await tap('new-report');
    expect(headingsInEditor()).toEqual(['Type of work', 'Control', 'Next steps', 'Costs <b>']);
    expect(tasksInEditor().at(-1)).toBe('Repair');
    screen.unmount();
    const lines = linesOf(await pdfHtml(draft));
    expect(lines).toContain('Costs <b>');
    expect(lines).not.toContain('Type of work');
    expect(linesOf(asSigned)).toContain('Type of work');
    expect(await pdfHtml(signed)).toBe(asSigned);
  });

  test('a section can be emptied and filled again', async () => {
    await openTemplate();
    const moved = namesIn('middleBlock');
    for (const name of moved) await moveTo('control', name);
    expect(namesIn('control').slice(5)).toEqual(moved);
    expect(byId('section-middleBlock')).toHaveTextContent(/Empty, so it does not print/);
    await relaunch();
    await tap('new-report');
    expect(headingsInEditor()).toEqual(['Type of work', 'Control', 'Billing']);
    await tap('back', 'open-settings', 'settings-template');
    await moveTo('middleBlock', 'Warranty');
    await moveTo('middleBlock', 'Quote requested');
    await tapLabel('Move down: Warranty');
    expect(namesIn('middleBlock')).toEqual(['Quote requested', 'Warranty']);
  });

  test('Undo puts a moved checkbox back in its place, and ends with the screen', async () => {
    await openTemplate();
    const before = namesIn('typeOfWork');
    await moveTo('billing', 'Maintenance');
    await tap(screen.getByText('Undo'));
    expect(namesIn('typeOfWork')).toEqual(before);
    await moveTo('billing', 'Maintenance');
    await tap('back');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a section says what prints, and an emptied heading is the default again', async () => {
    await openTemplate();
    await setHeading('middleBlock', 'To do');
    expect(byId('heading-middleBlock')).toHaveTextContent(/Middle Block.*Prints as “To do”/);
    await setHeading('middleBlock', ' ');
    expect(byId('heading-middleBlock')).toHaveTextContent(/Prints as “Next steps”/);
    expect(currentSetup().template.layout.headings).toEqual({});
  });

  test('blocks move and hide, but the hours cannot be hidden', async () => {
    await openTemplate();
    await tapLabel('Move up: Notes');
    await tapLabel('Move down: Working time');
    await tapLabel('Show: Material');
    expect(screen.getByLabelText('Show: Working time')).toBeDisabled();
    expect(currentSetup().template.layout).toEqual({
      order: ['materials', 'time', 'notes', 'tasks'],
      hidden: ['materials'],
    });
    await wait(600);
    expect(sampleHtml()).not.toContain('Copper pipe');
    expect(linesOf(sampleHtml()).join()).toMatch(/Working time.*Notes.*Work carried out/);
  });

  test('restored on free, the layout is shown as not in effect, survives edits and returns with Pro', async () => {
    await openTemplate();
    await moveTo('typeOfWork', 'Warranty');
    await setHeading('typeOfWork', 'Job');
    await tapLabel('Show: Material');
    screen.unmount();
    const file = await exportedFile();
    await setUpPhone();
    await importFile(file);
    await openTemplate();
    expect(byId('layout-not-in-effect')).toHaveTextContent(/not in effect/);
    expect(namesIn('billing')).toContain('Warranty');
    expect(screen.getByLabelText('Show: Material')).toBeChecked();
    expect(linesOf(sampleHtml())).toEqual(expect.arrayContaining(['Type of work', 'Copper pipe 15 mm']));
    await rename('Repair', 'Descaling');
    await tap('back', 'back', 'new-report');
    expect(tasksInEditor()).toEqual([
      'Descaling',
      'Maintenance',
      'Installation',
      'Emergency call-out',
      'Cleaning',
      'Work completed',
    ]);
    await tap('back', 'open-settings', 'settings-template');
    await act(() => buyPro());
    await wait();
    expect(allById('layout-not-in-effect')).toHaveLength(0);
    expect(namesIn('typeOfWork').at(-1)).toBe('Warranty');
    expect(linesOf(sampleHtml())).toContain('Job');
  });
});

describe.each([
  ['moving a checkbox', () => moveTo('billing', 'Repair'), () => namesIn('billing').includes('Repair')],
  ['changing a heading', () => tap('heading-billing'), () => allById('heading-text').length > 0],
  ['hiding a block', () => tapLabel('Show: Notes'), () => !!screen.queryByRole('switch', { checked: false })],
])('on free, %s', (_, attempt, isDone) => {
  test('opens Upgrade: declining changes nothing, and buying carries on', async () => {
    await openTemplate();
    await attempt();
    expect(byId('upgrade-screen')).toBeVisible();
    await tap('back');
    expect(isDone()).toBe(false);
    expect(currentSetup().template.layout).toBeUndefined();
    expect(allById('layout-not-in-effect')).toHaveLength(0);
    await attempt();
    await tap('upgrade-buy');
    expect(isDone()).toBe(true);
  });
});
