import { LANGUAGES } from '@/constants/languages';
import { STANDARD_LAYOUT } from '@/domain/setup';
import { renderHtml } from '@/services/pdf/renderHtml';
import { reportBlocks } from '@/services/pdf/reportBlocks';
import { reportDocument } from '@/services/pdf/reportDocument';

import { crewJob, LONG_WORDS, shift } from './crew';
import { linesOf, pagesOf } from './pages';
import { documentOf, draft, LOGO, materials, sampleSetup, signed } from './samples';

const html = (document) => renderHtml(document, { watermark: false });
const printed = (report, setup) => html(documentOf(report, setup, LOGO));
/** The `count` lines from the first that reads `first`. */
const linesFrom = (lines, first, count) => lines.slice(lines.indexOf(first)).slice(0, count);

describe.each(LANGUAGES)('a crew of six in %s', (language) => {
  const { setup, job } = crewJob(language);

  test('fits one page with five materials, five ticks and a note, signed or not', () => {
    expect(pagesOf(printed(signed(setup, job), setup))).toHaveLength(1);
    expect(pagesOf(printed(draft(setup, job), setup))).toHaveLength(1);
  });

  test('has its long names whole', () => {
    const words = linesOf(printed(signed(setup, job), setup)).flatMap((line) => line.split(' '));
    expect(words).toEqual(expect.arrayContaining(LONG_WORDS));
  });

  test('is listed once, each with their function and times', () => {
    const lines = linesOf(printed(signed(setup, job), setup));
    for (const { name, label } of setup.technicians) {
      expect(lines.filter((line) => line.includes(name))).toHaveLength(1);
      expect(linesFrom(lines, name, 4)).toEqual([name, label, '07:00', '12:00']);
    }
  });
});

test('someone on the crew without hours is still named', () => {
  const { setup, job } = crewJob();
  const lines = linesOf(printed(signed(setup, { ...job, timeEntries: job.timeEntries.slice(0, 5) }), setup));
  expect(linesFrom(lines, 'Other technicians', 2)).toEqual(['Other technicians', 'Luca Meier (Lernender)']);

  const alone = sampleSetup();
  const withoutHours = linesOf(printed(signed(alone, { timeEntries: [] }), alone));
  expect(linesFrom(withoutHours, 'Technician', 2)).toEqual(['Technician', 'Luca Meier']);
});

describe('totals', () => {
  const setup = sampleSetup();
  const [luca] = setup.technicians;
  const HEADINGS = ['h:mm', 'Hours worked (decimal)', 'Weighted hours (decimal)'];
  const totalsOf = (timeEntries) => {
    const lines = linesOf(printed(signed(setup, { timeEntries }), setup));
    return lines.slice(lines.indexOf('h:mm'), lines.indexOf('Material'));
  };

  test('a single rate has one line, its decimals under headings that say so', () => {
    expect(totalsOf([shift(luca, '07:00', '07:30', 150)])).toEqual([
      ...HEADINGS,
      'Total at 150%',
      '0:30',
      '0.50',
      '0.75',
    ]);
  });

  test('several rates have a line each, and their sum', () => {
    expect(totalsOf([shift(luca, '07:00', '07:30'), shift(luca, '20:00', '21:00', 200)])).toEqual(
      [
        HEADINGS,
        ['100%', '0:30', '0.50', '0.50'],
        ['200%', '1:00', '1.00', '2.00'],
        ['Total', '1:30', '1.50', '2.50'],
      ].flat(),
    );
  });
});

test('rows print in time order, and a row that continues the night comes last', () => {
  const setup = sampleSetup();
  const typed = [
    ['22:00', '02:00'],
    ['02:00', '04:00'],
    ['13:00', '17:00'],
    ['07:00', '12:00'],
  ];
  const timeEntries = typed.map(([start, end]) => shift(setup.technicians[0], start, end));
  const clocks = linesOf(printed(signed(setup, { timeEntries }), setup)).filter((line) =>
    /^\d\d:00( \+1)?$/.test(line),
  );
  expect(clocks.slice(0, 8).join()).toBe('07:00,12:00,13:00,17:00,22:00,02:00 +1,02:00 +1,04:00 +1');
});

test('the head gives client and site, then number, date and order reference', () => {
  const setup = sampleSetup();
  const report = signed(setup, { numberPrefix: 'MM-', orderReference: 'A-118' });
  expect(linesFrom(linesOf(printed(report, setup)), 'Client', 11)).toEqual(
    [
      ['Client', 'Favre'],
      ['Site', 'Rue du Lac 4', '1003 Lausanne'],
      ['Report', 'No. MM-0042'],
      ['Date', 'Tue 26.01.2027'],
      ['Order reference', 'A-118'],
    ].flat(),
  );
});

test('an unsigned report says so on every page, and a signed one on none', () => {
  const setup = sampleSetup();
  const saysSo = (report) =>
    pagesOf(printed(report, setup)).map((page) => linesOf(page).includes('Not signed'));
  expect(saysSo(draft(setup, { materials: materials(40) }))).toEqual([true, true]);
  expect(saysSo(signed(setup, { materials: materials(40) }))).toEqual([false, false]);
});

test('an unsigned report says so on page 1 under the longest letterhead', () => {
  const setup = sampleSetup();
  const wide = (length) => 'W'.repeat(length);
  Object.assign(setup.companies[0], { name: wide(200), address: wide(1000), uid: wide(200) });
  Object.assign(setup.template, { headerText: wide(500), footerText: wide(500) });
  expect(linesOf(pagesOf(printed(draft(setup), setup))[0])).toContain('Not signed');
});

test('a signature on a further page brings along the total and the last row of hours', () => {
  const setup = sampleSetup();
  for (let count = 20; count <= 40; count++) {
    const timeEntries = Array.from({ length: count }, () => shift(setup.technicians[0], '07:00', '08:00'));
    const last = linesOf(pagesOf(printed(signed(setup, { timeEntries, materials: [] }), setup)).at(-1));
    expect(last).toEqual(expect.arrayContaining(['Start', '07:00', 'Total at 100%', 'R. Keller']));
  }
});

test('file name and subject carry the prefix, and the revision from the second on', () => {
  const setup = sampleSetup();
  const named = (changes) => documentOf(signed(setup, { numberPrefix: 'MM-', ...changes }), setup);
  expect(named({})).toMatchObject({
    fileName: 'Report-MM-0042_2027-01-26_Favre.pdf',
    subject: 'Report MM-0042 – Favre',
  });
  expect(named({ revision: 2 })).toMatchObject({
    fileName: 'Report-MM-0042-Rev2_2027-01-26_Favre.pdf',
    subject: 'Report MM-0042 (Revision 2) – Favre',
  });
  expect(named({ type: 'day', clientName: '' }).subject).toBe('Report MM-0042');
});

test('an earlier version is marked as superseded on every page, in its file name and in its subject', () => {
  const report = signed(sampleSetup(), { materials: materials(40) });
  const document = reportDocument(report, report.frozen, 'en', undefined, { superseded: true });
  const [first, second] = pagesOf(html(document)).map(linesOf);
  expect(first).toEqual(expect.arrayContaining(['Superseded', expect.stringMatching(/^Earlier version/)]));
  expect(second).toEqual(expect.arrayContaining(['Superseded', 'R. Keller']));
  expect(document).toMatchObject({
    fileName: 'Report-0042_Superseded_2027-01-26_Favre.pdf',
    subject: 'Report 0042 (Superseded) – Favre',
  });
});

test("the app's units print in the report's language, and the user's own as typed", () => {
  const units = ['Stk.', 'Kübel'];
  const report = signed(sampleSetup('de'), {
    materials: materials(2).map((line, index) => ({ ...line, unit: units[index] })),
  });
  const lines = linesOf(html(reportDocument(report, report.frozen, 'fr')));
  expect(linesFrom(lines, 'Copper pipe 1', 6)).toEqual([
    'Copper pipe 1',
    '1,5',
    'pce',
    'Copper pipe 2',
    '1,5',
    'Kübel',
  ]);
});

test('ticks print in the sections and under the headings that the layout gives them', () => {
  const setup = sampleSetup();
  const [repair, maintenance] = setup.slots;
  setup.template.layout = {
    ...STANDARD_LAYOUT,
    headings: { billing: 'To invoice' },
    slotSections: { [repair.id]: 'billing' },
  };
  const checks = [repair, maintenance].map(({ id }) => ({ slotId: id, checked: true }));
  const lines = linesOf(printed(signed(setup, { checks }), setup));
  expect(linesFrom(lines, 'Type of work', 4)).toEqual([
    'Type of work',
    'Maintenance',
    'To invoice',
    'Repair',
  ]);
});

test('a block that the layout hides is kept apart from those that print', () => {
  const setup = sampleSetup();
  setup.template.layout = { ...STANDARD_LAYOUT, hidden: ['materials', 'notes'] };
  const report = signed(setup);
  const blocks = reportBlocks(report, report.frozen, 'en');
  const headings = (listed) => listed.flatMap(({ heading }) => heading ?? []);
  expect(headings(blocks.printed)).toEqual(['Working time']);
  expect(headings(blocks.hidden)).toEqual(['Material']);
  expect(printed(report, setup)).not.toContain('Copper pipe');
});
