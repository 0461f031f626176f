import range from 'lodash/range';

import { renderHtml } from '@/services/pdf/renderHtml';
import { pdfName } from '@/services/pdf/sharedBlocks';

import { linesOf, pagesOf } from './pages';
import { documentOf, drawPng, LOGO, materials, sampleSetup, signed } from './samples';

const { template, companies } = sampleSetup();
const HEAD = { title: 'Timesheet', reference: 'March 2027', blocks: [] };

const render = (...sheets) =>
  renderHtml(
    {
      language: 'en',
      template,
      sheets: sheets.map((sheet) => ({ ...HEAD, ...sheet })),
      fileName: 'x.pdf',
      subject: '',
    },
    { watermark: true },
  );
const table = (labels, rows, more = {}) => ({
  kind: 'table',
  columns: labels.map((label) => ({ label })),
  rows,
  ...more,
});
const pageWith = (html, line) => pagesOf(html).findIndex((page) => linesOf(page).includes(line)) + 1;

test('each sheet of a file has its own language, template and page numbers', () => {
  const [french, german] = [sampleSetup('fr'), sampleSetup('de')];
  french.template = { headerText: '', footerText: 'Pied de page', accentColor: '#aa0000' };
  german.template = { headerText: '', footerText: 'Fusszeile', accentColor: '#00aa00' };
  const html = render(
    ...documentOf(signed(french, { materials: materials(40) }), french).sheets,
    ...documentOf(signed(german), german).sheets,
  );
  expect(pagesOf(html).map((page) => linesOf(page).slice(-4))).toEqual([
    ['Pied de page', 'N° 0042', '1 / 2', 'Version gratuite'],
    ['Pied de page', 'N° 0042', '2 / 2', 'Version gratuite'],
    ['Fusszeile', 'Nr. 0042', '1 / 1', 'Gratisversion'],
  ]);
  expect(html.match(/--accent:#\w+/g)).toEqual(['--accent:#aa0000', '--accent:#00aa00']);
});

test('a logo on a hundred sheets is in the file once', () => {
  const html = render(...range(100).map(() => ({ company: companies[0], logoPng: LOGO })));
  expect(html.split(LOGO)).toHaveLength(2);
  expect(html.match(/<img class="logo"/g)).toHaveLength(100);
});

test.each([
  [600, 150],
  [130, 520],
])('a logo of %i × %i pixels keeps its proportions', (pixelsWide, pixelsHigh) => {
  const html = render({ company: companies[0], logoPng: drawPng(pixelsWide, pixelsHigh, () => true) });
  const [, width, height] = html.match(/<img class="logo"[^>]*width:([\d.]+)px;height:([\d.]+)px/);
  expect(width / height).toBeCloseTo(pixelsWide / pixelsHigh);
});

test.each([true, false])('a sheet without a company opens with its title (compact: %s)', (compact) => {
  expect(linesOf(render({ compact, subtitle: 'Luca Meier' })).slice(0, 3)).toEqual([
    'Timesheet',
    'Luca Meier',
    'March 2027',
  ]);
});

test('run-on pages repeat whose sheet it is, the stamp and the head of the table', () => {
  const blocks = [
    table(
      ['Day'],
      range(150).map((day) => [`Day ${day}`]),
      { dense: true },
    ),
  ];
  const further = pagesOf(render({ subtitle: 'Luca Meier', stamp: 'Incomplete', blocks })).slice(1);
  expect(further).toHaveLength(2);
  for (const page of further) {
    expect(linesOf(page).filter(Boolean).slice(0, 3)).toEqual([
      'Timesheet March 2027 · Luca Meier',
      'Incomplete',
      'Day',
    ]);
  }
});

test('no page break parts a row from its group, its note, its continuation or its sum', () => {
  const pagesMet = new Set();
  for (let filler = 70; filler < 90; filler++) {
    const rows = [
      ...range(filler).map(() => ['filler']),
      { cells: ['group'], style: 'group' },
      { cells: ['morning'], note: 'note' },
      { cells: ['afternoon'], continues: true },
      { cells: ['sum'], style: 'subtotal' },
    ];
    const html = render({ blocks: [table(['Day'], rows)] });
    const pages = ['group', 'morning', 'note', 'afternoon', 'sum'].map((line) => pageWith(html, line));
    expect(new Set(pages).size).toBe(1);
    pagesMet.add(pages[0]);
  }
  expect([...pagesMet]).toEqual([2, 3]);
});

test('a note, a cell or a pair taller than a page runs on', () => {
  const lines = range(200).map((index) => `line ${index}`);
  const text = lines.join('\n');
  const tall = [
    table(['Day'], [{ cells: ['Monday'], note: text }]),
    table(['Day'], [[text]]),
    { kind: 'pair', left: [{ kind: 'text', text }], right: [] },
  ];
  for (const block of tall) {
    const html = render({ blocks: [block] });
    expect(linesOf(html).filter((line) => line.startsWith('line'))).toEqual(lines);
    expect(pageWith(html, 'line 0')).toBe(1);
    expect(pageWith(html, 'line 199')).toBeGreaterThan(2);
  }
});

test('a long text wraps so that the names and times beside it stay on one line', () => {
  const short = ['Meier-Hofstetter', '07:00–12:00', 'Verpackungseinheiten'];
  const rows = [
    ['Replaced the valve. '.repeat(10), ...short],
    [{ text: 'One long caption over all of the columns', span: 4 }],
  ];
  expect(linesOf(render({ blocks: [table(['a', 'b', 'c', 'd'], rows)] }))).toEqual(
    expect.arrayContaining([...short, 'One long caption over all of the columns']),
  );
});

test('a compact page holds 31 days with two lines a working day, weeks, totals and two signature lines', () => {
  const rows = range(31).flatMap((day) => [
    day % 7 > 4
      ? { cells: [`${day + 1}`], style: 'muted' }
      : [`${day + 1}`, 'Favre\nZünd', '07:00–12:00\n13:00–16:00'],
    ...(day % 7 === 6 || day === 30
      ? [{ cells: [{ text: 'Week', span: 2 }, '40:00'], style: 'subtotal' }]
      : []),
  ]);
  const figures = table(
    ['Kind', 'Hours'],
    range(5).map(() => ['Holiday', '8:00']),
    { heading: 'Sums', dense: true },
  );
  const blocks = [
    table(['Day', 'Client', 'Time'], rows, { dense: true }),
    { kind: 'pair', left: [figures], right: [figures] },
    { kind: 'signature', lines: [{ caption: 'Employee' }, { caption: 'Supervisor' }] },
  ];
  const html = render({
    compact: true,
    company: companies[0],
    logoPng: LOGO,
    subtitle: 'Luca Meier',
    blocks,
  });
  expect(pagesOf(html)).toHaveLength(1);
  expect(linesOf(html)).toEqual(expect.arrayContaining(['31', 'Employee', 'Supervisor']));
});

test('a long name in a file name is cut between graphemes', () => {
  expect(pdfName(`${'a'.repeat(39)}மூர்`)).toBe(`${'a'.repeat(39)}.pdf`);
});

test('two long Tamil names make a file name that a file system accepts', () => {
  const name = 'கிருஷ்ணமூர்த்தி'.repeat(5);
  expect(Buffer.byteLength(pdfName('Monatsrapport', '2027-01', name, name))).toBeLessThanOrEqual(255);
});
