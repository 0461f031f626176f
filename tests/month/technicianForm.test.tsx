import { screen } from '@testing-library/react-native';

import { loadMonthDocument } from '@/stores/month';
import { currentSetup, repository } from '@/stores/session';

import { allById, byId, tap, type } from '../screens/user';
import { firm, weekly } from './samples';
import { launchWith, pickDay } from './steps';

const people = () => currentSetup().technicians;

async function openForm(own) {
  await launchWith(own, { today: '2027-01-26', pro: false });
  await tap('open-settings', 'settings-technicians');
  await tap(allById('technician-row')[0]);
}

describe('target hours', () => {
  test('hours a week are spread over Monday to Friday, from the start of the month', async () => {
    await openForm(firm());
    await tap('add-target');
    await type('target-hours', '42');
    expect(byId('target-summary')).toHaveTextContent('8:24 a day, Monday to Friday.');
    await tap('save');
    expect(people()[0].targets).toEqual([{ from: '2027-01-01', minutes: [504, 504, 504, 504, 504, 0, 0] }]);
  });

  test('a change starts a new period, and can differ by weekday', async () => {
    await openForm(firm({ targets: [weekly(40)] }));
    await tap('add-target', 'target-by-weekday');
    await type('target-weekday-0', '8,4');
    await type('target-weekday-4', '');
    await pickDay('target-from', '2027-03-01');
    await tap('save');
    expect(people()[0].targets).toEqual([
      weekly(40),
      { from: '2027-03-01', minutes: [504, 480, 480, 480, 0, 0, 0] },
    ]);
  });

  test('a period can be corrected and removed', async () => {
    await openForm(firm({ targets: [weekly(24)] }));
    await tap('target-period');
    await type('target-hours', '42.5');
    await tap('save');
    expect(people()[0].targets).toEqual([weekly(42.5)]);
    await tap('technician-row', 'target-period', 'target-remove', 'save');
    expect(people()[0].targets).toBeUndefined();
  });

  test('hours that cannot be read, or in two ways, are not saved until they are put right', async () => {
    await openForm(firm());
    await tap('add-target');
    for (const [typed, error] of [
      ['80%', /such as 42/],
      ['420', /At most 120 hours/],
      ['42.30', /two ways/],
    ] as const) {
      await type('target-hours', typed);
      await tap('save');
      expect(screen.getByText(error)).toBeOnTheScreen();
    }
    await tap('back', 'dialog-cancel');
    expect(people()[0].targets).toEqual([]);
    await tap(screen.getByText('42:30'), 'save');
    expect(people()[0].targets).toEqual([weekly(42.5, '2027-01-01')]);
  });

  test('leaving ends the target, and reactivating at once lets it run on', async () => {
    await openForm(firm({ targets: [weekly(40)] }));
    await tap('delete-technician', 'dialog-confirm');
    expect(people()[0].targets).toEqual([weekly(40), weekly(0, '2027-01-26')]);
    await tap('reactivate');
    expect(people()[0]).toMatchObject({ active: true, targets: [weekly(40)] });
  });
});

describe('renaming', () => {
  async function rename(name, own = firm({ targets: [weekly(40)] })) {
    own.work('2027-01-04');
    await openForm(own);
    await type('technician-name', name);
    await tap('save');
  }
  const sheetHeadings = async () =>
    (await loadMonthDocument({ month: '2027-01' })).sheets.map(({ subtitle }) => subtitle);

  test('the same person keeps their hours under the new name, and Cancel saves nothing', async () => {
    await rename('Anna Keller');
    await tap('dialog-cancel');
    expect(people()).toMatchObject([{ name: 'Anna Muster' }]);
    await tap('save', 'dialog-confirm');
    expect(await sheetHeadings()).toEqual(['Anna Keller']);
  });

  test('someone who takes over is added in the write that retires the other, on free too', async () => {
    await rename('Beat Neu');
    const writes = jest.spyOn(repository().live, 'updateSetup');
    await tap('dialog-alternative');
    expect(writes).toHaveBeenCalledTimes(1);
    expect(people()).toMatchObject([
      { name: 'Anna Muster', active: false, targets: [weekly(40), weekly(0, '2027-01-26')] },
      { name: 'Beat Neu', active: true, targets: [weekly(40, '2027-01-26')] },
    ]);
    expect(await sheetHeadings()).toEqual(['Anna Muster']);
  });

  test('taking over from someone who has left is adding, which free refuses', async () => {
    const own = firm({ people: ['Anna', 'Beat'] });
    own.setup.technicians[0].active = false;
    await rename('Carla', own);
    await tap('dialog-alternative');
    expect(byId('upgrade-screen')).toHaveTextContent(/Free allows 1 technician/);
    expect(people()).toHaveLength(2);
  });

  test('mending capitals and spaces does not ask', async () => {
    await rename(' Anna  MUSTER');
    expect(people()).toMatchObject([{ name: 'Anna  MUSTER' }]);
  });

  test('someone without hours is renamed without a question', async () => {
    await openForm(firm());
    await type('technician-name', 'Beat Neu');
    await tap('save');
    expect(people()).toMatchObject([{ name: 'Beat Neu' }]);
  });
});
