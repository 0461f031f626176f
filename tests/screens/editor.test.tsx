import { screen } from '@testing-library/react-native';

import { buyPro } from '@/stores/purchase';
import { addMaterial } from '@/stores/rowEdits';
import { useSession } from '@/stores/session';

import { moveToNewPhone } from '../stores/editorSteps';
import { currentReport, MORNING, setUpPhone, sign, writeReport } from '../stores/phone';
import { allById, launch, tap, wait } from './user';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-26T10:00:00') });
  await setUpPhone();
});

test('Repeat for today copies a signed report without number, signature or ticks', async () => {
  const checks = [{ slotId: useSession.getState().setup.slots[0].id, checked: true }];
  await writeReport({ date: '2027-01-20', checks });
  await sign();
  await launch();
  await tap('report-row', 'report-menu', 'repeat-report');
  await wait(500);
  expect(currentReport()).toMatchObject({
    number: 2,
    date: '2027-01-26',
    status: 'draft',
    clientName: 'Keller AG',
    checks: [],
    timeEntries: [MORNING],
  });
  expect(currentReport().signaturePng).toBeUndefined();
});

test('Repeat of a report beyond the free limits opens the copy once Pro is bought', async () => {
  await buyPro();
  const { id } = await writeReport({ date: '2027-01-20' });
  for (const name of ['Pipe', 'Seal']) addMaterial(id, { name, unit: 'm' });
  await moveToNewPhone();
  await launch();
  await tap('report-row', 'report-menu', 'repeat-report', 'upgrade-buy');
  await wait(500);
  expect(screen.getByRole('heading', { name: /0002/ })).toBeOnTheScreen();
  expect(allById('material-row')).toHaveLength(2);
});

test('signing offers only this client’s signers, and switches only this report’s language', async () => {
  await writeReport();
  await sign();
  await writeReport({ clientName: 'Favre' });
  await launch();
  await tap(screen.getByText('Favre'), 'sign');
  expect(allById('signer-suggestion')).toHaveLength(0);
  await tap('report-language', 'language-fr');
  expect(screen.getByText(/^Je confirme/)).toBeTruthy();
  expect(useSession.getState().setup.settings.language).toBe('en');
});

test.each(['more-tasks', 'remove-watermark'])(
  'the lock on %s opens Upgrade and goes after buying',
  async (lock) => {
    await writeReport();
    await launch();
    await tap('report-row', ...(lock === 'remove-watermark' ? ['create-pdf'] : []), lock);
    expect(allById('upgrade-benefit')[0]).toHaveTextContent(
      lock === 'more-tasks' ? /19 checkboxes/ : /No watermark/,
    );
    await tap('upgrade-buy');
    await wait(1000);
    expect(allById('upgrade-screen')).toHaveLength(0);
    expect(allById(lock)).toHaveLength(0);
  },
);
