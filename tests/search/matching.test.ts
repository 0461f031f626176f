import { clientKey } from '@/domain/clientKey';
import { matchReasons } from '@/domain/matchReasons';
import { summaryOf } from '@/domain/reportSummary';
import { matchesQuery, parseQuery } from '@/domain/search';

import { generator } from '../support/generate';

const data = generator(1);
const setup = data.setup();
const material = (name) => ({ id: data.id(), name, qty: 1, unit: 'm' });
const report = (fields) =>
  data.report(setup, {
    number: 7,
    date: '2027-01-26',
    clientName: 'Favre',
    siteAddress: '',
    notes: '',
    materials: [],
    ...fields,
  });
const finds = (typed, fields, filters = {}) =>
  matchesQuery(summaryOf(report(fields)), parseQuery(typed, filters, 'de'));

test.each([
  ['mueller', 'Müller'],
  ['muller', 'Müller'],
  ['MÜLLER', 'Mueller'],
  ['mueller', 'Mu\u0308ller'],
  ['nguyen', 'Nguyễn'],
  ['stefanescu', 'Ștefănescu'],
  ["d'angelo", 'D’Angelo'],
  ['dangelo', "D'Angelo"],
  ['sahin kovacevic', 'Kovačević & Şahin'],
  ['петровић', 'Петровић'],
  ['strasse', 'Seestraße'],
  ['ismail', 'İsmail'],
  ['coeur', 'Sacré-Cœur'],
  ['meier bau', 'Meier <Bau> & Co'],
  ['bosch-mueller', 'Müller-Bösch'],
  ['einsatz', 'Elektroeinsatz'],
  ['  zünd,  ', 'Bäckerei Zünd'],
  ['🔧', 'Müller 🔧'],
])('"%s" finds %s', (typed, clientName) => expect(finds(typed, { clientName })).toBe(true));

test('every word must match, in any order and any field', () => {
  const fields = {
    siteAddress: 'Lindenweg 12\n8004 Zürich',
    orderReference: 'A-4500123456',
    signerName: 'R. Keller',
    notes: 'Boiler entkalkt',
    materials: [material('Kupferrohr 15 mm'), material('Hahn 3/4"')],
  };
  expect(finds('15mm keller 3/4 boiler zurich 123456 favre', fields)).toBe(true);
  expect(finds('boiler favre meier', fields)).toBe(false);
});

test.each(['42', '042', '0042', 'MM-0042', 'mm-42', 'MM0042', 'Nr. 42', 'No. MM-0042', 'N° 42', '#42'])(
  '"%s" finds report MM-0042',
  (typed) => {
    expect(finds(typed, { number: 42, numberPrefix: 'MM-' })).toBe(true);
    expect(finds(typed, { number: 142, numberPrefix: 'MM-' })).toBe(false);
  },
);

test.each(['27-0042', '27-42', '42'])('"%s" finds a report whose prefix is a year', (typed) =>
  expect(finds(typed, { number: 42, numberPrefix: '27-' })).toBe(true),
);

test.each([
  ...['26.01.2027', '26.1.27', '2027-01-26', '26/1/2027', '26.1.', '26.01.20', '1.2027', '2027-01'],
  ...['Januar', 'jan', 'janvier', 'gennaio', 'January 2027', '26. Januar 2027'],
])('"%s" finds the 26th of January', (typed) => {
  expect(finds(typed, {})).toBe(true);
  expect(finds(typed, { date: '2026-11-26' })).toBe(false);
});

test('a figure or a word is not taken for a part of the date', () => {
  expect(finds('lindenweg 12', { siteAddress: 'Lindenweg 5', date: '2026-12-12' })).toBe(false);
  expect(finds('0126', {})).toBe(false);
  expect(finds('set', { date: '2026-09-01' })).toBe(false);
  expect(finds('maerz', { date: '2026-03-01' })).toBe(true);
});

test('punctuation alone asks for nothing', () => expect(parseQuery(' .*( \\ ', {}, 'de')).toBeUndefined());

test('filters narrow by status, billing, company and technician', () => {
  const exported = { ...data.sign(report({}), setup), status: 'exported' };
  const passes = (fields, filters) => finds('', fields, filters);
  expect(['draft', 'signed', 'exported'].map((status) => passes(exported, { status }))).toEqual([
    false,
    true,
    true,
  ]);
  expect(['draft', 'recorded'].map((status) => passes({ type: 'day' }, { status }))).toEqual([false, true]);
  expect(
    [{}, { billedAt: exported.createdAt }, { clientName: '' }].map((own) =>
      passes(own, { billing: 'unbilled' }),
    ),
  ).toEqual([true, false, false]);
  expect(setup.companies.map(({ id }) => passes({}, { companyId: id }))).toEqual([true, false]);
  expect([setup.technicians[0].id, data.id()].map((id) => passes({}, { technicianId: id }))).toEqual([
    true,
    false,
  ]);
});

test('a hit that the card would not show comes with the words around it', () => {
  const summary = summaryOf(
    report({
      notes: 'Bei Favre im Bad war der Spülkasten undicht, darum haben wir heute alles zerlegt und geprüft.',
      materials: [material('Kupferrohr'), material('Füllventil Typ 380')],
    }),
  );
  const reasons = (typed) =>
    matchReasons(summary, parseQuery(typed, {}, 'de')).map(
      ({ field, excerpt }) =>
        `${field}: ${excerpt.map(({ text, isHit }) => (isHit ? `[${text}]` : text)).join(' ')}`,
    );
  expect(reasons('spuelkasten ventil')).toEqual([
    'materials: [Füllventil] Typ 380',
    'notes: … Bad war der [Spülkasten] undicht, darum haben wir heute …',
  ]);
  expect(reasons('favre')).toEqual([]);
});

test('names that differ only in case or spacing are one client', () => {
  expect(clientKey(' müller\u00a0 ag ')).toBe(clientKey('Mu\u0308ller AG'));
  expect(clientKey('Muller AG')).not.toBe(clientKey('Müller AG'));
});
