import { renderHtml } from '@/services/pdf/renderHtml';

import { linesOf, pagesOf } from './pages';
import {
  allTicked,
  documentOf,
  draft,
  INK,
  materials,
  monthDocumentOf,
  monthOfReports,
  sampleSetup,
  signed,
} from './samples';

const render = (report, setup) => renderHtml(documentOf(report, setup), { watermark: true });

test('a signed PDF ignores later changes in Settings', () => {
  const setup = sampleSetup();
  const report = signed(setup, { checks: allTicked(setup) });
  const changed = {
    ...setup,
    companies: [{ ...setup.companies[0], name: 'Other firm', logoUri: 'other.png' }],
    technicians: [{ ...setup.technicians[0], name: 'Other person' }],
    slots: setup.slots.map((slot) => ({ ...slot, defaultKey: undefined, label: 'Other task' })),
    template: { headerText: 'Other header', footerText: 'Other footer', accentColor: '#aa0000' },
  };
  expect(render(report, changed)).toBe(render(report, setup));
  expect(documentOf(report, changed).sheets[0].company.logoUri).toBeUndefined();
  expect(linesOf(render(draft(setup), changed))).toContain('Other firm');
});

test('the signature is never split or alone, and each page names the report', () => {
  const setup = sampleSetup();
  for (let count = 1; count <= 60; count++) {
    const pages = pagesOf(render(signed(setup, { materials: materials(count) }), setup));
    for (const part of ['I confirm', INK, 'R. Keller', 'Signed on', `Copper pipe ${count}<`, 'Quantity'])
      expect(pages.at(-1)).toContain(part);
    pages.forEach((page, index) => {
      expect(page).toContain('No. 0042');
      expect(linesOf(page)).toContain(`${index + 1} / ${pages.length}`);
    });
  }
});

test('a short signed report with a watermark is one page', () => {
  const setup = sampleSetup();
  expect(pagesOf(render(signed(setup), setup))).toHaveLength(1);
});

test.each([
  ['Kovačević & Şahin', 'Kovačević-&-Şahin'],
  ['Петровић', 'Петровић'],
  ["D'Angelo", "D'Angelo"],
])('%s stays as typed in page, file name and subject', (clientName, inFileName) => {
  const setup = sampleSetup();
  const report = signed(setup, { clientName });
  expect(linesOf(render(report, setup))).toContain(clientName);
  expect(documentOf(report, setup)).toMatchObject({
    fileName: `Report-0042_2027-01-26_${inFileName}.pdf`,
    subject: `Report 0042 – ${clientName}`,
  });
});

test('text is not taken for markup', () => {
  const setup = sampleSetup();
  setup.template.footerText = '%{x} $& {{y}}';
  const html = render(signed(setup, { clientName: 'Meier <Bau> & Co', notes: 'Rohr <20 mm' }), setup);
  expect(linesOf(html)).toEqual(expect.arrayContaining(['Meier <Bau> & Co', 'Rohr <20 mm', '%{x} $& {{y}}']));
  expect(html).not.toContain('<Bau>');
});

test('a month prints all 45 reports and their totals', () => {
  const setup = sampleSetup();
  const reports = monthOfReports(setup, 45);
  const lines = linesOf(renderHtml(monthDocumentOf(reports, setup), { watermark: false }));
  const clients = reports.map(({ clientName }) => clientName);
  expect(lines).toEqual(expect.arrayContaining([...clients, 'December 2026', '202:30', '202.50', '303.75']));
});

test('an unsigned PDF says so, and leaves out empty blocks', () => {
  const setup = sampleSetup();
  const html = render(draft(setup, { materials: [] }), setup);
  expect(linesOf(html)).toContain('Not signed');
  expect(html).not.toMatch(/<img|>Material<|>Notes<|>Work carried out</);
});
