import { screen, within } from '@testing-library/react-native';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { fillLikeLastDay } from '@/stores/emptyDays';
import { loadMonthDocument } from '@/stores/month';
import { repository } from '@/stores/session';

import { allById, byId, doubleTap, previewHtml, tap, type, wait } from '../screens/user';
import { currentReport } from '../stores/phone';
import { crewJanuary, firm, FULL_DAY, ordinaryJanuary, weekdaysOf, weekly } from './samples';
import { dayCell, onDay, openMonthly } from './steps';

const undo = () => tap(screen.getByText('Undo'));
const reportsOn = async (day) =>
  (await repository().reports.inMonth('2027-01')).filter(({ date }) => date === day);

test.each(LANGUAGES)('an ordinary January shows its hours, absences and balance, %s', async (language) => {
  const t = translator(language);
  await openMonthly(ordinaryJanuary(language));
  expect(byId('month-total-raw')).toHaveTextContent('121 h');
  expect(byId('month-total-weighted')).toHaveTextContent(language === 'fr' ? '123,5 h' : '123.5 h');
  expect(byId('month-balance')).toHaveTextContent('+5:00');
  expect(byId('month-account')).toHaveTextContent(/121:00.*52:00.*168:00/);
  const [holiday, publicHoliday, sickness] = allById('month-absence-total');
  expect(holiday).toHaveTextContent(new RegExp(`^${t('absenceKind.holiday')}5 `));
  expect(publicHoliday).toHaveTextContent(new RegExp(`^${t('absenceKind.publicHoliday')}1 `));
  expect(sickness).toHaveTextContent(new RegExp(`^${t('absenceKind.sickness')}0[.,]5 `));
  expect(allById('month-day')).toHaveLength(31);
  expect(allById('month-week')[3]).toHaveTextContent(/341:00$/);
  expect(dayCell(23)).toHaveTextContent(/Garage Favre.*5:00 .* 150%/);
});

test('without absences or a target neither shows, and no day is called missing', async () => {
  const own = firm();
  own.work('2027-01-04');
  await openMonthly(own);
  expect(
    ['month-balance', 'month-target', 'month-account', 'month-absence-total', 'day-missed'].flatMap(allById),
  ).toEqual([]);
  expect(dayCell(4)).toHaveTextContent(/07:00–12:00, 13:00–16:15Recorded/);
});

test('the balance names its target, and the hours that it leaves out, on screen and on paper', async () => {
  const own = firm({ targets: [weekly(40, '2027-01-18')] });
  for (const day of ['14', '15', '18', '22']) own.work(`2027-01-${day}`);
  own.away('sickness', '2027-01-19');
  await openMonthly(own, { today: '2027-01-20' });
  expect(byId('month-total-raw')).toHaveTextContent('32 h');
  expect(byId('month-balance')).toHaveTextContent('0:00');
  expect(byId('month-target')).toHaveTextContent(
    /^18.01.–19.01. · Target 16:00 · Credited 8:00.*16:00 on days without a target.*8:00 on days to come/,
  );
  await tap('month-export');
  expect(previewHtml()).toContain('Not in the balance: 16:00');
});

test('an empty day opens a daily timesheet for its date, person and company', async () => {
  const own = firm({
    people: ['Anna', 'Beat'],
    companies: ['One', 'Two'],
    targets: [weekly(40, '2027-01-25')],
  });
  await openMonthly(own, { today: '2027-01-26' });
  for (const filter of ['month-technician', 'month-company']) {
    await tap(filter);
    await tap(allById(`${filter}-option`)[2]);
  }
  expect(allById('day-missed')).toHaveLength(1);
  await tap(onDay(25, 'day-missed'));
  expect(currentReport()).toMatchObject({
    type: 'day',
    date: '2027-01-25',
    companyId: own.setup.companies[1].id,
    technicianIds: [own.setup.technicians[1].id],
  });
  await tap('back');
  await tap(dayCell(30));
  expect(currentReport().date).toBe('2027-01-30');
  expect(repository().reports.count).toBe(0);
});

test('an unfinished row marks its day, and the notice leads to it', async () => {
  await openMonthly(crewJanuary());
  expect(onDay(13, 'day-unfinished')).toBeOnTheScreen();
  expect(onDay(5, 'day-total')).toHaveTextContent('Total10:30');
  await tap('month-unfinished');
  await type('time-end', '9');
  await tap('back');
  expect([...allById('month-incomplete'), ...allById('day-unfinished')]).toHaveLength(0);
  await tap(allById('month-person')[1]);
  expect(byId('month-total-raw')).toHaveTextContent('10 h');
});

describe('"Same as"', () => {
  test('fills a day in one tap with the clients and hours alone, and Undo empties it and frees its numbers', async () => {
    const own = firm();
    own.work('2027-01-05', [FULL_DAY[0]], {
      notes: 'Rain',
      materials: [{ id: own.setup.slots[0].id, name: 'Pipe', qty: 1, unit: 'm' }],
    });
    own.work('2027-01-05', [FULL_DAY[1]], { clientName: 'Favre' });
    own.work('2027-01-06', FULL_DAY, { type: 'site' });
    await openMonthly(own);
    expect(onDay(7, 'day-repeat')).toHaveTextContent('Same as Tue');
    expect(onDay(12, 'day-repeat')).toHaveTextContent('Same as 05.01.');
    await tap(onDay(7, 'day-repeat'));
    expect(onDay(7, 'day-total')).toHaveTextContent('Total8:00');
    expect(await reportsOn('2027-01-07')).toMatchObject([
      { number: 4, notes: '', materials: [] },
      { clientName: 'Favre' },
    ]);
    await undo();
    expect(await reportsOn('2027-01-07')).toEqual([]);
    expect(byId('month-total-raw')).toHaveTextContent('16 h');
    await tap(onDay(8, 'day-repeat'));
    expect(await reportsOn('2027-01-08')).toMatchObject([{ number: 4 }, { number: 5 }]);
  });

  test('reaches back into last month, and fills once however often it is tapped', async () => {
    const own = firm();
    own.work('2026-12-31');
    await openMonthly(own, { today: '2027-01-01' });
    await doubleTap('day-repeat');
    await fillLikeLastDay({ month: '2027-01' }, '2027-01-01');
    expect(await reportsOn('2027-01-01')).toHaveLength(1);
  });

  test("copies only the chosen person's rows of a shared timesheet", async () => {
    const own = crewJanuary();
    await openMonthly(own);
    await tap(allById('month-person')[1]);
    await tap(onDay(14, 'day-repeat'));
    const technicianId = own.setup.technicians[1].id;
    expect(await reportsOn('2027-01-14')).toMatchObject([
      { technicianIds: [technicianId], timeEntries: [{ technicianId }, { technicianId }] },
    ]);
  });

  test('leaves no half day behind when storage fails midway', async () => {
    const own = firm();
    for (const times of FULL_DAY) own.work('2027-01-05', [times]);
    await openMonthly(own);
    const { reports } = repository();
    const create = reports.create.bind(reports);
    jest
      .spyOn(reports, 'create')
      .mockImplementationOnce(create)
      .mockRejectedValueOnce(new Error('Disk full'));
    await tap(onDay(6, 'day-repeat'));
    expect(byId('toast')).toHaveTextContent(/could not be saved/);
    expect(await reportsOn('2027-01-06')).toEqual([]);
  });

  test('no longer offers Undo once the copy has been opened', async () => {
    const own = firm();
    own.work('2027-01-05');
    await openMonthly(own);
    await tap(onDay(6, 'day-repeat'));
    await tap(onDay(6, 'month-row'));
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('on free', () => {
  test('an eleventh report says that it hides one, whose day does not look forgotten, and Undo brings it back', async () => {
    const own = firm({ targets: [weekly(40)] });
    for (const day of weekdaysOf('2027-01').slice(0, 10)) own.work(day);
    await openMonthly(own, { pro: false, today: '2027-01-15' });
    await tap('day-repeat');
    expect(byId('toast')).toHaveTextContent(/Free now hides an older report/);
    expect(onDay(1, 'day-hidden')).toHaveTextContent(/1 hidden report/);
    expect(['day-missed', 'day-repeat', 'month-balance'].flatMap(allById)).toHaveLength(0);
    await undo();
    expect(allById('month-incomplete')).toHaveLength(0);
    expect(byId('month-balance')).toHaveTextContent('0:00');
  });

  test('a month of hidden reports is not called empty, copies none of them, and leads to Upgrade', async () => {
    const own = firm();
    for (const day of ['04', '05', '06']) own.work(`2027-01-${day}`);
    for (const day of weekdaysOf('2026-12').slice(0, 10)) own.work(day, FULL_DAY, { type: 'site' });
    await openMonthly(own, { pro: false });
    expect(screen.queryByText(/No reports/)).toBeNull();
    expect(allById('day-repeat')).toHaveLength(0);
    await tap(screen.getByText('3 hidden reports are left out.'));
    expect(byId('upgrade-screen')).toHaveTextContent(/your last 10 reports/);
    await tap('upgrade-buy');
    expect(byId('month-total-raw')).toHaveTextContent('24 h');
  });

  test("last month's PDF is refused by the store too", async () => {
    await openMonthly(ordinaryJanuary(), { pro: false, today: '2027-02-01' });
    await expect(loadMonthDocument({ month: '2027-01' })).rejects.toThrow('monthLocked');
  });

  test('the other months wear the Pro badge, and the current one does not', async () => {
    await openMonthly(firm(), { pro: false });
    const isBadged = (element) => !!within(element).queryByTestId('pro-badge');
    expect(['month-previous', 'month-title', 'month-next'].map(byId).map(isBadged)).toEqual([
      true,
      false,
      true,
    ]);
    expect(byId('month-empty')).toHaveTextContent(/No reports in this month/);
    await tap('month-title');
    expect(allById('month-option').map(isBadged)).toEqual([false, ...Array(11).fill(true)]);
  });
});

test.each(['days', 'clients'])(
  "the %s view never shows last month's totals under the new title, and a failed load offers Retry",
  async (view) => {
    const own = firm();
    own.work('2026-12-15', [{ start: '7', end: '9' }]);
    own.work('2027-01-04');
    await openMonthly(own);
    await tap(`month-view-${view}`);
    expect(byId('month-total-raw')).toHaveTextContent('8 h');
    const slowFailure = () =>
      new Promise<never>((_, reject) => setTimeout(reject, 5000, new Error('Unreadable')));
    jest.spyOn(repository().reports, 'inMonth').mockImplementationOnce(slowFailure);

    await tap('month-previous');
    expect(byId('month-title')).toHaveTextContent(/December 2026/);
    expect(byId('loading')).toBeOnTheScreen();
    expect(allById('month-total-raw')).toHaveLength(0);
    expect(byId('month-export')).toBeDisabled();

    await wait(5000);
    expect(byId('load-failed')).toHaveTextContent(/could not be read/);
    expect(screen.queryByText(/No reports/)).toBeNull();
    await tap(screen.getByText('Retry'));
    expect(byId('month-total-raw')).toHaveTextContent('2 h');
  },
);
