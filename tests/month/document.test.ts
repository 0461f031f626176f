import { renderHtml } from '@/services/pdf/renderHtml';

import { linesOf, pagesOf } from '../pdf/pages';
import { crewJanuary, firm, FULL_DAY, weekly } from './samples';

const pageTexts = (document) =>
  pagesOf(renderHtml(document, { watermark: false })).map((page) => linesOf(page).join(' '));

const crew = crewJanuary();
const [anna, beat] = crew.setup.technicians;
const [first, second] = crew.setup.companies;

test("no report stands under another company's letterhead", () => {
  const own = firm({ people: ['Both', 'First', 'Second'], companies: ['One AG', 'Two AG'] });
  own.work('2027-01-04');
  own.work('2027-01-05', FULL_DAY, { company: 1 });
  own.work('2027-01-06', FULL_DAY, { person: 1 });
  own.work('2027-01-07', FULL_DAY, { person: 2, company: 1 });
  const letterheads = (choice) => own.document(choice).sheets.map(({ company }) => company?.name);
  expect(letterheads({})).toEqual([undefined, undefined, 'One AG', 'Two AG']);
  expect(letterheads({ companyId: own.setup.companies[1].id })).toEqual(['Two AG', 'Two AG', 'Two AG']);
});

test('with two companies, rows name theirs and the last total is the whole month', () => {
  const [text] = pageTexts(crew.document({ technicianId: anna.id }));
  expect(text).toContain('Meier <Bau> & Co Muster Sanitär 0004 22:00–02:00 +1 0:30');
  expect(text).toMatch(
    /Sanitär 16:15 16.25 19.75 .* GmbH 5:45 5.75 7.00 .* Total 22:00 22.00 26.75(?!.*Total)/,
  );
});

test('the summary has a row a person, the grand total, and the days and weeks of all together', () => {
  const [summary, ...sheets] = pageTexts(crew.document());
  expect(summary).toMatch(/Anna Muster 22:00 22.00 26.75.*Total \(incomplete\) 30:00 30.00 34.75 22 days/);
  expect(summary).toMatch(/Week 1 04.01. 16:00 10:30 +3:30 +30:00/);
  expect(sheets).toHaveLength(3);
  expect([summary, ...sheets].join()).not.toContain('Dario');
});

test('a sheet is incomplete only for its own gaps, and says so above and beside its total', () => {
  const notices = (choice) =>
    pageTexts(crew.document(choice)).map((text) => text.split('is left out').length - 1);
  expect(notices({})).toEqual([2, 0, 2, 0]);
  expect(pageTexts(crew.document({ companyId: second.id })).join()).not.toMatch(/incomplete/i);
});

test('someone whose only report is hidden gets no sheet, but the PDF says what is missing', () => {
  const own = firm({ people: ['Anna', 'Beat'] });
  own.work('2027-01-04');
  own.work('2027-01-05', FULL_DAY, { person: 1, clientName: 'Secret AG' });
  const pages = pageTexts(own.document({}, { isVisible: ({ number }) => number === 1 }));
  expect(pages.map((text) => text.includes('1 hidden report is left out'))).toEqual([true, false]);
  expect(pages.join()).not.toContain('Secret');
});

test('a month of absences alone prints', () => {
  const own = firm();
  own.away('service', '2026-12-01', '2027-03-31');
  expect(pageTexts(own.document())).toEqual([expect.stringMatching(/Muster Sanitär.*civil service 21 days/)]);
});

test('only unsigned work reports are starred, and only a daily timesheet prints its note', () => {
  const own = firm();
  own.work('2027-01-04', FULL_DAY, { notes: 'Rain <all> day' });
  expect(pageTexts(own.document())[0]).not.toMatch(/\*|Absence|Target|Balance|No entry/);
  own.work('2027-01-05', FULL_DAY, { type: 'site', notes: 'Valve replaced' });
  const [text] = pageTexts(own.document());
  expect(text).toMatch(/0001 .*Rain <all> day.*0002\*.*\* Draft/);
  expect(text).not.toContain('Valve');
});

test('a forgotten day says so, and the rest of a night follows its evening', () => {
  const own = firm({ targets: [weekly(40, '2027-01-29')] });
  own.work('2027-01-31', [
    { start: '22', end: '1' },
    { start: '1', end: '3' },
    { start: '8', end: '9' },
  ]);
  const [text] = pageTexts(own.document());
  expect(text).toContain('Thu 28.01. Fri 29.01. No entry');
  expect(text).toContain('08:00–09:00, 22:00–01:00 +1, 01:00 +1–03:00 +1');
});

test('file names tell companies and people apart', () => {
  const choices = [{}, { companyId: first.id }, { technicianId: anna.id }, { technicianId: beat.id }];
  expect(choices.map((choice) => crew.document(choice).fileName)).toEqual([
    'Monthly-report_2027-01.pdf',
    'Monthly-report_2027-01_Muster-Sanitär.pdf',
    'Monthly-report_2027-01_Anna-Muster.pdf',
    'Monthly-report_2027-01_Muster-Sanitär_Beat-Meier-Hofstetter.pdf',
  ]);
});
