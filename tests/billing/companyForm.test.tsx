import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { reportNumber } from '@/domain/numbering';
import { loadLogo } from '@/services/logos';
import { nextNumberOf } from '@/stores/numbering';
import { currentSetup, repository } from '@/stores/session';
import { changeSetup, saveCompany } from '@/stores/settings';

import { LOGO_PNG } from '../mocks/images';
import { allById, byId, launch, tap, type, wait } from '../screens/user';
import { setUpPhone, writeReport, writeReports } from '../stores/phone';

const company = () => currentSetup().companies[0];
const isFormOpen = () => allById('company-name').length > 0;

async function openForm() {
  await launch();
  await tap('open-settings', 'settings-companies', 'company-row');
}

function pickSlowly(outcome) {
  launchImageLibraryAsync.mockImplementationOnce(() =>
    new Promise((resolve) => setTimeout(resolve, 2000)).then(outcome),
  );
  return tap('choose-logo');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  await setUpPhone();
});

test.each(['company-prefix', 'company-next-number'])(
  'MM-1543 in %s continues the paper numbers, and older reports keep theirs',
  async (field) => {
    await writeReport();
    await openForm();
    fireEvent.changeText(byId(field), 'MM-1543');
    expect(byId('next-number-preview')).toHaveTextContent('The next report is No. MM-1543.');
    expect(screen.getByText(/Numbers only go up/)).toBeOnTheScreen();
    await tap('save');
    screen.unmount();
    await writeReports(2);
    expect((await repository().reports.lastCreated(3)).map(reportNumber)).toEqual([
      'MM-1544',
      'MM-1543',
      '0001',
    ]);
  },
);

test('a number already used is refused with the cause, and nothing is saved', async () => {
  await writeReports(3);
  await openForm();
  await type('company-name', 'Renamed AG');
  fireEvent.changeText(byId('company-next-number'), '3');
  expect(screen.queryByText(/already used/)).toBeNull();
  await tap('save');
  expect(
    screen.getByText('Numbers up to 3 are already used or skipped. Type 4 or higher.'),
  ).toBeOnTheScreen();
  expect(company().name).toBe('Muster Sanitär');
});

test('a huge number is asked about, and can still be put right', async () => {
  await openForm();
  await type('company-next-number', '15433');
  await tap('save');
  expect(screen.getByText("Skip 15'432 numbers?")).toBeOnTheScreen();
  await tap('dialog-cancel');
  expect(nextNumberOf(company().id)).toBe(1);
  await type('company-next-number', '270001');
  await tap('save', 'dialog-confirm');
  expect(nextNumberOf(company().id)).toBe(270001);
});

test('leaving with a changed number asks first', async () => {
  await openForm();
  await type('company-next-number', '1543');
  await tap('back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await tap('dialog-confirm');
  expect(nextNumberOf(company().id)).toBe(1);
});

test('Save waits for a logo that is still being processed', async () => {
  await openForm();
  await pickSlowly(() => ({ assets: [{ uri: 'file:///photo.heic' }] }));
  await tap('save');
  expect(isFormOpen()).toBe(true);
  await wait(2000);
  expect(isFormOpen()).toBe(false);
  expect(await loadLogo(company().logoUri)).toBe(LOGO_PNG);
});

test.each([
  [LOGO_PNG, /The previous logo stays/],
  [undefined, /The PDF prints the company name/],
])(
  'an unusable photo keeps the form open and tells the truth about the logo (%#)',
  async (oldLogo, message) => {
    await saveCompany(company(), oldLogo);
    await openForm();
    await pickSlowly(() => Promise.reject(new Error('not an image')));
    await tap('save');
    await wait(2000);
    expect(byId('toast')).toHaveTextContent(message);
    await tap('save');
    expect(isFormOpen()).toBe(false);
    expect(await loadLogo(company().logoUri)).toBe(oldLogo);
  },
);

test('a wrong UID is saved and gets its hint, also when Save follows at once', async () => {
  await openForm();
  fireEvent(byId('company-uid'), 'focus');
  fireEvent.changeText(byId('company-uid'), 'CHE-123.456.789');
  await tap('save');
  expect(company().uid).toBe('CHE-123.456.789');
  expect(byId('toast')).toHaveTextContent(/CHE-123.456.789 does not look like a valid UID/);
  await tap('company-row');
  expect(allById('toast')).toHaveLength(0);
});

test.each([
  ['Muster Sanitär', 'Muster Haustechnik'],
  ['Anna Muster', 'Anna Muster'],
])('after the company is renamed, the technician %s is called %s', async (name, expected) => {
  await changeSetup(({ technicians }) => ({ technicians: [{ ...technicians[0], name }] }));
  await openForm();
  await type('company-name', 'Muster Haustechnik ');
  expect(screen.queryAllByText(/gets the new name too/)).toHaveLength(name === expected ? 0 : 1);
  await tap('save');
  expect(currentSetup().technicians[0].name).toBe(expected);
});

test('a slip that was put right leaves without a question', async () => {
  await openForm();
  await type('company-uid', 'x');
  await type('company-uid', '');
  await tap('back');
  expect(isFormOpen()).toBe(false);
  await tap('back', 'settings-technicians', 'technician-row');
  await type('technician-label', 'x');
  await type('technician-label', '');
  await tap('back');
  expect(allById('technician-label')).toHaveLength(0);
});
