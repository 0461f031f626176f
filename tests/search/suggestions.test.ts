import {
  buildSuggestions,
  filterByQuery,
  findClient,
  signersFor,
  withOlderSuggestions,
} from '@/domain/suggestions';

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
  expect(names(suggestions.clients)).toEqual(['Müller AG', 'Meier', 'Muller AG', 'Meier Bau AG']);
  const client = findClient(suggestions, ' MÜLLER AG');
  expect(names(client.sites)).toEqual(['Neu 1', 'Alt 3']);
  expect(client).toMatchObject({ email: 'm@example.com', lastReportId: reports[0].id });
});

test('signers are those of this client at this site', () => {
  expect(names(signersFor(suggestions, 'Müller AG', 'alt  3'))).toEqual(['B. Graf']);
  expect(signersFor(suggestions, 'Müller AG', 'Hof 2')).toEqual([]);
});

test('typed words match in any order without accents, and a whole name still offers longer ones', () => {
  expect(names(filterByQuery(suggestions.clients, 'ag mul'))).toEqual(['Müller AG', 'Muller AG']);
  expect(names(filterByQuery(suggestions.clients, 'Meier'))).toEqual(['Meier Bau AG']);
  expect(filterByQuery(suggestions.clients, '', 2)).toHaveLength(2);
});

test('a dismissed name is not offered, but only as its own kind', () => {
  const dismissed = [
    { kind: 'client', name: 'muller ag' },
    { kind: 'site', name: 'Neu 1' },
    { kind: 'material', name: 'Meier' },
  ];
  const left = buildSuggestions(reports, dismissed);
  expect(names(left.clients)).toEqual(['Müller AG', 'Meier', 'Meier Bau AG']);
  expect(names(findClient(left, 'Müller AG').sites)).toEqual(['Alt 3']);
});

test('a dismissed name comes back once a later report uses it', () => {
  const offered = (dismissedAt) =>
    names(buildSuggestions(reports, [{ kind: 'client', name: 'Meier', dismissedAt }]).clients);
  expect(offered(reports[2].createdAt)).not.toContain('Meier');
  expect(offered(reports[0].createdAt)).toContain('Meier');
});

test('recent and older suggestions together are those of the whole history', () => {
  const all = variedHistory(200).reports.reverse();
  expect(withOlderSuggestions(buildSuggestions(all.slice(0, 50)), buildSuggestions(all.slice(30)))).toEqual(
    buildSuggestions(all),
  );
});
