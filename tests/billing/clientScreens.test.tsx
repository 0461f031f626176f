import { screen } from '@testing-library/react-native';

import { allById, byId, launch, previewHtml, tap } from '../screens/user';
import { writeReports } from '../stores/phone';
import { NOW, restoreSampleMonth, stored } from './billingPhone';

const ticks = () => allById('client-tick').map((box) => box.props.accessibilityState.checked);
const openManager = () => tap(allById('client-row')[0]);

let sample;
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  sample = await restoreSampleMonth();
  jest.useFakeTimers({ now: NOW });
  await launch();
  await tap('tab-monthly', 'month-view-clients');
});

test('the clients and the hours without one add up to the month', () => {
  const rows = allById('client-row');
  expect(rows).toHaveLength(4);
  expect(rows[0]).toHaveTextContent(
    /Verwaltung Beispiel AG.*Muster Sanitär.*15.73 h.*5 reports · 2 sites.*4 open.*Incomplete/,
  );
  expect(rows[1]).toHaveTextContent(/Zweite Hauswartung.*3 h.*1 open/);
  expect(rows[2]).toHaveTextContent(/Zünd.*1.75 h.*Billed/);
  expect(byId('no-client-row')).toHaveTextContent(/8 h/);
  expect(byId('month-total-raw')).toHaveTextContent('28.82 h');
  expect(byId('month-unbilled')).toHaveTextContent('6');
});

test('the unbilled reports start ticked, and the sums follow the ticks', async () => {
  await openManager();
  expect(ticks()).toEqual([true, true, false, true, true]);
  expect(allById('client-report')[1]).toHaveTextContent(/0005.*Incomplete/);
  expect(allById('client-report')[4]).toHaveTextContent(/0004.*Not signed/);
  expect(byId('client-summed')).toHaveTextContent('4 of 5 reports · Incomplete');

  await tap(allById('client-tick')[1]);
  expect(byId('client-summed')).toHaveTextContent('3 of 5 reports');
  expect(byId('client-total-raw')).toHaveTextContent('12.73 h');
  expect(allById('client-function')[1]).toHaveTextContent(/Monteur4.5 h at 100% · 2.48 h at 150%/);
  expect(allById('client-material')[2]).toHaveTextContent('Kupferrohr 15 mm0.3 m');

  await tap('tick-all', 'tick-all');
  expect(byId('client-total-raw')).toHaveTextContent('15.73 h');
  expect(byId('client-pdf')).toBeDisabled();
  expect(byId('mark-billed')).toBeDisabled();
});

test('marking keeps the ticks for the PDF, and Undo takes back only that marking', async () => {
  await openManager();
  await tap(allById('client-tick')[1], 'mark-billed');
  expect(allById('billed-tag')).toHaveLength(4);
  expect(ticks()).toEqual([true, false, false, true, true]);
  await tap(screen.getByText('Undo'));
  expect(allById('billed-tag')).toHaveLength(1);

  await tap('mark-billed', 'client-pdf');
  expect(previewHtml()).toMatch(/Summary of reports.*3 reports/s);
  await tap('back', 'back');
  expect(allById('client-row')[0]).toHaveTextContent(/1 open/);
});

test('a marking can be taken back after its toast has gone', async () => {
  await tap(allById('client-row')[2]);
  await tap('tick-all', 'unmark-billed');
  expect((await stored(sample.ids(7)))[0].billedAt).toBeUndefined();
});

test('an incomplete report is offered for finishing before it is billed or printed', async () => {
  await openManager();
  await tap('mark-billed', 'dialog-cancel');
  expect(allById('billed-tag')).toHaveLength(1);
  await tap('client-pdf', 'dialog-confirm');
  expect(previewHtml()).toContain('1 unfinished time entry is left out.');
  await tap('back', 'client-pdf', 'dialog-alternative');
  expect(byId('site-address')).toHaveDisplayValue('Ahornweg 1, 8004 Zürich');
});

test("on free a client's screen says how many of its reports are hidden", async () => {
  screen.unmount();
  await writeReports(3);
  await launch();
  await tap('tab-monthly', 'month-view-clients');
  await tap(screen.getByText('3 reports · 2 sites'));
  expect(ticks()).toHaveLength(3);
  expect(byId('client-incomplete')).toHaveTextContent(/2 hidden reports are left out/);
});

test('Undo of a marking goes along back to the clients, and nowhere else', async () => {
  await tap(allById('client-row')[1], 'mark-billed', 'back');
  expect(byId('undo')).toBeOnTheScreen();
  await tap(allById('client-row')[3]);
  expect(allById('undo')).toHaveLength(0);
  await tap('mark-billed', 'client-report');
  expect(allById('undo')).toHaveLength(0);
});
