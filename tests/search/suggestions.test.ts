import fc from 'fast-check';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';

import { buildSuggestions, filterByQuery, signersFor } from '@/domain/suggestions';
import { namesOf, UsedNames } from '@/domain/usedNames';

import { generator } from '../support/generate';
import { variedHistory } from '../support/variedHistory';

const data = generator(1);
const setup = data.setup();
const reports = [
  { clientName: 'Müller AG', siteAddress: 'Neu 1', signerName: 'A. Frei' },
  { clientName: 'Meier', siteAddress: 'Hof 2' },
  { clientName: 'müller  ag', siteAddress: 'Alt 3', signerName: 'B. Graf', clientEmail: 'm@example.com' },
  { clientName: 'Muller AG', siteAddress: 'Alt 3', signerName: 'C. Ott' },
  { clientName: 'Meier Bau AG' },
  { clientName: '' },
].map((fields) => data.report(setup, fields));
const suggestions = buildSuggestions(reports);
const names = (items) => items.map(({ name }) => name);

test('each client is offered once, in the latest spelling, with their own sites and e-mail', () => {
  expect(names(suggestions.matchClients(''))).toEqual(['Müller AG', 'Meier', 'Muller AG', 'Meier Bau AG']);
  const client = suggestions.findClient(' MÜLLER AG');
  expect(names(client.sites)).toEqual(['Neu 1', 'Alt 3']);
  expect(client).toMatchObject({ email: 'm@example.com', lastReportId: reports[0].id });
});

test('signers are those of this client at this site', () => {
  expect(names(signersFor(suggestions, 'Müller AG', 'alt  3'))).toEqual(['B. Graf']);
  expect(signersFor(suggestions, 'Müller AG', 'Hof 2')).toEqual([]);
});

test('typed words match in any order without accents, and a whole name still offers longer ones', () => {
  expect(names(suggestions.matchClients('ag mul'))).toEqual(['Müller AG', 'Muller AG']);
  expect(names(suggestions.matchClients('Meier'))).toEqual(['Meier Bau AG']);
  expect(suggestions.matchMaterials('', 2)).toHaveLength(2);
});

test('a dismissed name is not offered, but only as its own kind', () => {
  const dismissed = [
    { kind: 'client', name: 'muller ag' },
    { kind: 'site', name: 'Neu 1' },
    { kind: 'material', name: 'Meier' },
  ];
  const left = buildSuggestions(reports, { dismissed });
  expect(names(left.matchClients(''))).toEqual(['Müller AG', 'Meier', 'Meier Bau AG']);
  expect(names(left.findClient('Müller AG').sites)).toEqual(['Alt 3']);
});

test('a dismissed name comes back once a later report uses it', () => {
  const offered = (dismissedAt) =>
    names(
      buildSuggestions(reports, { dismissed: [{ kind: 'client', name: 'Meier', dismissedAt }] }).matchClients(
        '',
      ),
    );
  expect(offered(reports[2].createdAt)).not.toContain('Meier');
  expect(offered(reports[0].createdAt)).toContain('Meier');
});

test('whichever report is open, the suggestions are those of all the others, recent or old', () => {
  const visit = fc.record({
    clientName: fc.constantFrom('Meier', 'Frei'),
    siteAddress: fc.constantFrom('', 'Hof 2', 'Alt 3'),
    clientEmail: fc.constantFrom('', '', 'a@example.com', 'b@example.com'),
    signerName: fc.constantFrom(undefined, 'A. Ott', 'B. Graf'),
    materials: fc.array(
      fc.record({ name: fc.constantFrom('Rohr', 'Sieb'), unit: fc.constantFrom('m', 'Stk.') }),
      {
        maxLength: 2,
      },
    ),
  });
  const property = fc.property(
    fc.array(visit, { minLength: 1, maxLength: 40, size: 'max' }),
    fc.nat(6),
    fc.nat(),
    (visits, recent, open) => {
      const all = visits.map((fields) => data.report(setup, fields));
      const older = new UsedNames();
      // The latest reports reach into the older pages.
      for (const report of all.slice(Math.max(0, recent - 2))) older.add(namesOf(report));
      const openReportId = all[open % all.length].id;
      const offered = buildSuggestions(all.slice(0, recent), { older, openReportId });

      const others = all.filter(({ id }) => id !== openReportId);
      const meier = others.filter(({ clientName }) => clientName === 'Meier');
      const distinct = (list, field) =>
        uniqBy(
          list.filter((item) => item[field]),
          field,
        );
      const lines = (list) => list.map(({ name, unit }) => `${name} ${unit}`).sort();
      expect(names(offered.matchClients('')).sort()).toEqual(
        map(distinct(others, 'clientName'), 'clientName').sort(),
      );
      expect(lines(offered.matchMaterials(''))).toEqual(
        lines(
          distinct(
            others.flatMap(({ materials }) => materials),
            'name',
          ),
        ),
      );
      const client = offered.findClient('Meier');
      expect([client?.lastReportId, client?.email]).toEqual([
        meier[0]?.id,
        distinct(meier, 'clientEmail')[0]?.clientEmail,
      ]);
      expect(map(client?.sites, 'lastReportId')).toEqual(map(distinct(meier, 'siteAddress'), 'id'));
      expect(names(signersFor(offered, 'Meier', 'Hof 2'))).toEqual(
        map(
          distinct(
            meier.filter(({ siteAddress }) => siteAddress === 'Hof 2'),
            'signerName',
          ),
          'signerName',
        ),
      );
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('among hundreds of names, typing finds what a comparison with each of them finds', () => {
  const all = variedHistory(400).reports.reverse();
  const lines = uniqBy(
    all.flatMap(({ materials }) => materials),
    'name',
  );
  const offered = buildSuggestions(all);
  for (const typed of [
    '',
    'rohr 15',
    '22 füll',
    'fuellventil',
    'pumpe sieb',
    lines.at(-1).name.toLowerCase(),
  ]) {
    expect(names(offered.matchMaterials(typed, Infinity))).toEqual(
      names(filterByQuery(lines, typed, Infinity)),
    );
  }
});
