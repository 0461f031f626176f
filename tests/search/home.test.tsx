import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { keyValueStore } from '@/platform/keyValueStore';
import { deleteReport } from '@/stores/draft';
import { loadBatch } from '@/stores/reportList';
import { reportIndex } from '@/stores/searchIndex';
import { repository } from '@/stores/session';

import { values } from '../mocks/asyncStorage';
import { allById, byId, launch, relaunch, tap, type, wait } from '../screens/user';
import { setUpPhone, wipePhone } from '../stores/phone';
import { generator, openWith } from '../support/generate';
import { variedHistory } from '../support/variedHistory';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T15:00:00') }));

/** `changes` are by position, the oldest first. Those at odd positions are unsigned. */
async function launchWith(count, changes = {}, { pro = true } = {}) {
  wipePhone();
  const history = variedHistory(count);
  history.setup.settings.language = 'en';
  history.reports = history.reports.map((report, index) => ({
    ...report,
    billedAt: undefined,
    ...changes[index],
  }));
  await (await openWith(keyValueStore, history)).saveEntitlement({ proUnlocked: pro });
  await launch();
  return history;
}

async function enter(id, text) {
  await type(id, text);
  await wait();
}

async function longPress(element) {
  fireEvent(element, 'longPress');
  await wait();
}

const rows = () => allById('report-row');

describe('the list', () => {
  test('a newcomer sees no search field', async () => {
    await setUpPhone();
    await launch();
    expect(byId('empty-state')).toBeOnTheScreen();
    expect(allById('search')).toEqual([]);
  });

  test('a card shows prefix, revision, company, billing and unfinished time', async () => {
    const { timeEntries, createdAt } = variedHistory(2).reports[1];
    await launchWith(2, {
      1: {
        date: '2027-02-01',
        numberPrefix: 'MM-',
        revision: 2,
        billedAt: createdAt,
        timeEntries: [
          { ...timeEntries[0], breakMin: 30 },
          { ...timeEntries[1], end: '17.5' },
        ],
      },
    });
    for (const text of [
      /No\. MM-000\d · Revision 2/,
      /Muster Sanitär|Zweite GmbH/,
      /Billed/,
      /4\.5 h/,
      /not counted/,
    ]) {
      expect(rows()[0]).toHaveTextContent(text);
    }
    expect(rows()[1]).not.toHaveTextContent(/Revision|Billed|not counted/);
  });

  test('a long press repeats a report for today, and the copy is not hidden by the search', async () => {
    await launchWith(60, { 0: { clientName: 'Zaunkönig AG', notes: 'Jahreswartung' } });
    await enter('search', 'jahreswartung');
    await longPress(rows()[0]);
    await tap('repeat-report');
    expect(byId('client-name')).toHaveDisplayValue('Zaunkönig AG');
    await enter('notes', 'Filter');
    await tap('back');
    await wait();
    expect(byId('search')).toHaveDisplayValue('');
    expect(rows()[0]).toHaveTextContent(/Zaunkönig AG.*31\.01\.2027/);
  });

  test('batches neither skip nor repeat a report when others are added and deleted', async () => {
    const { setup } = await launchWith(25);
    const first = await loadBatch({});
    const second = await loadBatch(first.next);
    const data = generator(5);
    await act(async () => {
      await deleteReport(first.reports.at(-1).id);
      for (let n = 0; n < 15; n++) {
        await repository().reports.create(data.report(setup, { date: second.reports[4].date }));
      }
    });
    const cursors = [undefined, first.next.after, second.next.after];
    const batches = await Promise.all(
      cursors.map((after, n) => loadBatch({ after, through: cursors[n + 1] })),
    );
    const ids = (reports) => reports.map(({ id }) => id);
    expect(batches.flatMap(({ reports }) => ids(reports))).toEqual(
      ids((await repository().reports.listByDate(100)).reports),
    );
  });
});

describe('search', () => {
  test('finds the oldest report by a word in its notes, says why, and is still there after it', async () => {
    await launchWith(120, { 1: { clientName: 'Favre', notes: 'Nest vom Zaunkönig im Kamin' } });
    await enter('search', 'kamin zaunkoenig');
    expect(rows()).toHaveLength(1);
    expect(within(rows()[0]).getByTestId('match-reason')).toHaveTextContent(/Nest vom Zaunkönig im Kamin/);
    await tap('report-row');
    await enter('client-name', 'Garage Favre');
    await tap('back');
    await wait();
    expect(byId('search')).toHaveDisplayValue('kamin zaunkoenig');
    expect(byId('report-row')).toHaveTextContent(/Garage Favre/);
  });

  test('puts the report with the typed number before those that only mention it', async () => {
    await launchWith(120, { 119: { siteAddress: 'Seestrasse 42' } });
    await enter('search', '42');
    expect(rows()[0]).toHaveTextContent(/No\. 0042/);
    expect(screen.getAllByText(/No\. 0042/)).toHaveLength(1);
    expect(screen.getByText('Seestrasse 42')).toBeOnTheScreen();
  });

  test('says when nothing matches, and offers the way back', async () => {
    await launchWith(3);
    await enter('search', 'xyzzy');
    expect(byId('no-matches')).toBeOnTheScreen();
    await tap('search-reset');
    expect(rows()).toHaveLength(3);
  });

  test('filters show as chips that take them off again', async () => {
    await launchWith(8, { 3: { type: 'day', clientName: '' } });
    await tap('search-filter', 'filter-recorded', 'sheet-done');
    expect(byId('report-row')).toHaveTextContent(/Daily timesheet.*Recorded/);
    await tap('active-filter');
    expect(rows()).toHaveLength(8);
  });

  test('on free covers the ten visible reports, and counts the others', async () => {
    await launchWith(
      14,
      { 1: { clientName: 'Zaunkönig Alt' }, 13: { clientName: 'Zaunkönig Neu' } },
      { pro: false },
    );
    expect(rows()).toHaveLength(10);
    await enter('search', 'zaunkönig');
    expect(byId('report-row')).toHaveTextContent(/Zaunkönig Neu/);
    expect(byId('history-banner')).toHaveTextContent(/4 hidden reports were not searched/);
    await tap('history-banner');
    expect(byId('upgrade-screen')).toBeOnTheScreen();
  });

  test('is prepared after start-up, and keeps nothing of a deleted report', async () => {
    const storedIndex = () => [...values].filter(([key]) => key.includes(':index:')).join();
    await launchWith(60, { 1: { clientName: 'Zaunkönig AG' } });
    expect(/zaunk/i.test(storedIndex())).toBe(false);
    await wait(2000);
    expect(/zaunk/i.test(storedIndex())).toBe(true);
    await enter('search', 'zaunk');
    await tap('report-row', 'report-menu', 'delete-report', 'dialog-confirm');
    await wait();
    expect(rows()).toEqual([]);
    expect(/zaunk/i.test(storedIndex())).toBe(false);
  });
});

describe('suggestions', () => {
  async function offeredFor(typed) {
    await tap('new-report');
    await wait();
    fireEvent(byId('client-name'), 'focus');
    fireEvent.changeText(byId('client-name'), typed);
    await wait(600);
    return allById('client-suggestion');
  }

  test('come from the oldest report too, never from the open one, and follow a correction', async () => {
    await launchWith(200, { 1: { clientName: 'Zaunkönik AG' } });
    await offeredFor('Zaun');
    expect(byId('client-suggestion')).toHaveTextContent('Zaunkönik AG');
    await enter('client-name', 'Favre');
    await tap('back');
    await enter('search', 'zaun');
    await tap('report-row');
    await enter('client-name', 'Zaun');
    await wait(600);
    expect(allById('client-suggestion')).toEqual([]);
    await enter('client-name', 'Zaunkönig AG');
    await tap('back');
    await offeredFor('Zaun');
    expect(byId('client-suggestion')).toHaveTextContent('Zaunkönig AG');
  });

  test('are not gathered again for an old report that is opened, nor for a dismissed name', async () => {
    await launchWith(200, { 1: { clientName: 'Zaunkönig AG' }, 3: { clientName: 'Favre SA' } });
    await wait(2000);
    const gather = jest.spyOn(reportIndex(), 'forEachNames');
    await enter('search', 'zaun');
    await tap('report-row');
    await enter('client-name', 'Favre S');
    await longPress(byId('client-suggestion'));
    expect(allById('client-suggestion')).toEqual([]);
    expect(gather).not.toHaveBeenCalled();
  });

  test('end with the report that they came from', async () => {
    const { reports } = await launchWith(100, { 1: { clientName: 'Zaunkönig AG' } });
    await wait(2000);
    await act(() => deleteReport(reports[1].id));
    expect(await offeredFor('Zaun')).toEqual([]);
  });

  test('can be dismissed, with Undo, and stay dismissed after a restart, whatever the clock', async () => {
    jest.setSystemTime(new Date('2026-06-01T10:00:00'));
    await launchWith(100, { 1: { clientName: 'Zaunkönik AG' } });
    await longPress((await offeredFor('Zaunk'))[0]);
    expect(allById('client-suggestion')).toEqual([]);
    await tap('undo');
    fireEvent(byId('client-suggestion'), 'accessibilityAction', { nativeEvent: { actionName: 'dismiss' } });
    await wait();
    await relaunch();
    expect(await offeredFor('Zaunkö')).toEqual([]);
  });
});
