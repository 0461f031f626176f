import memoize from 'lodash/memoize';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';

import type { Language } from '@/constants/languages';

import { clientKey } from './clientKey';
import { oneLine } from './formats';
import type { DismissedSuggestion, Report, TimeEntry } from './schemas';
import { foldText, holdsWord, spellingsOf, typedWords } from './textMatch';
import { normalizeTimes, spanOf } from './timeEntry';

const MAX_SUGGESTIONS = 8;

export type SuggestionKind = DismissedSuggestion['kind'];

export interface NameSuggestion {
  name: string;
  /** The name without case and spacing, by which two are the same. */
  key: string;
  /** `foldText` of the name, kept where a list is long. */
  folded?: string;
}

export interface ClientSuggestion extends NameSuggestion {
  sites: (NameSuggestion & { lastReportId: string })[];
  signers: (NameSuggestion & { siteKey: string })[];
  email?: string;
  language?: Language;
  lastReportId: string;
}

export type MaterialSuggestion = NameSuggestion & { unit: string };
export type SpanSuggestion = Pick<TimeEntry, 'start' | 'end' | 'breakMin' | 'rate'>;

/** Every list has the last used first. */
export interface Suggestions {
  clients: ClientSuggestion[];
  materials: MaterialSuggestion[];
  spans: SpanSuggestion[];
  clientsByKey: ReadonlyMap<string, ClientSuggestion>;
}

/** What one report has to offer. */
export const namesOf = (report: Report) => ({
  id: report.id,
  usedAt: Date.parse(report.createdAt),
  client: oneLine(report.clientName),
  site: report.siteAddress.trim(),
  signer: report.signerName?.trim(),
  email: report.clientEmail.trim() || undefined,
  language: report.language,
  materials: report.materials
    .map(({ name, unit }) => [oneLine(name), unit] as const)
    .filter(([name]) => name),
});

export type ReportNames = ReturnType<typeof namesOf>;

/** Gathers the names of reports that are added newest first, in as many steps as needed. */
export function suggestionCollector(dismissed: DismissedSuggestion[] = []) {
  const clientsByKey = new Map<string, ClientSuggestion>();
  const suggestions: Suggestions = { clients: [], materials: [], spans: [], clientsByKey };
  const dismissedSince = new Map(
    dismissed.map(({ kind, name, dismissedAt }) => [
      `${kind}\n${clientKey(name)}`,
      dismissedAt ? Date.parse(dismissedAt) : Infinity,
    ]),
  );
  const seen = new Set<string>();
  const keyOf = memoize(clientKey);

  /** A name that is used again after it was dismissed was no misspelling. */
  function isNew(usedAt: number, kind: SuggestionKind, name: string, scope = ''): boolean {
    const id = `${kind}\n${keyOf(name)}`;
    if (seen.has(`${id}\n${scope}`) || usedAt <= (dismissedSince.get(id) ?? -Infinity)) return false;
    seen.add(`${id}\n${scope}`);
    return true;
  }

  const named = (name: string) => ({ name, key: keyOf(name) });

  function addVisit({ id, usedAt, client: name, site, signer, email, language }: ReportNames): void {
    const key = keyOf(name);
    let client = clientsByKey.get(key);
    if (!client) {
      client = { name, key, folded: foldText(name), sites: [], signers: [], language, lastReportId: id };
      clientsByKey.set(key, client);
      if (isNew(usedAt, 'client', name)) suggestions.clients.push(client);
    }
    client.email ??= email;
    if (site && isNew(usedAt, 'site', site, key)) client.sites.push({ ...named(site), lastReportId: id });
    if (signer && isNew(usedAt, 'signer', signer, `${key}\n${keyOf(site)}`)) {
      client.signers.push({ ...named(signer), siteKey: keyOf(site) });
    }
  }

  function add(names: ReportNames): void {
    if (names.client) addVisit(names);
    for (const [name, unit] of names.materials) {
      if (isNew(names.usedAt, 'material', name))
        suggestions.materials.push({ ...named(name), folded: foldText(name), unit });
    }
  }

  return { suggestions, add };
}

/** What is worth offering again, from reports given newest first. */
export function buildSuggestions(reports: Report[], dismissed?: DismissedSuggestion[]): Suggestions {
  const { suggestions, add } = suggestionCollector(dismissed);
  for (const report of reports) add(namesOf(report));
  const spans = reports
    .flatMap((report) => report.timeEntries)
    .filter(spanOf)
    .map((entry) => ({ ...normalizeTimes(entry), rate: entry.rate }));
  return {
    ...suggestions,
    spans: uniqBy(spans, (span) => Object.values(span).join()).slice(0, MAX_SUGGESTIONS),
  };
}

const withOlderVisits = (client: ClientSuggestion, older = client): ClientSuggestion => ({
  ...client,
  email: client.email ?? older.email,
  sites: unionBy(client.sites, older.sites, 'key'),
  signers: unionBy(client.signers, older.signers, ({ key, siteKey }) => `${key}\n${siteKey}`),
});

/** Not `unionBy`, which is four times slower on the thousands of names in a long history. */
function recentFirst<Item extends NameSuggestion>(recent: Item[], older: Item[]): Item[] {
  const keys = new Set(recent.map(({ key }) => key));
  return recent.concat(older.filter(({ key }) => !keys.has(key)));
}

export function withOlderSuggestions(recent: Suggestions, older: Suggestions): Suggestions {
  const clientsByKey = new Map(older.clientsByKey);
  for (const [key, client] of recent.clientsByKey) {
    clientsByKey.set(key, withOlderVisits(client, clientsByKey.get(key)));
  }
  const recentClients = recent.clients.map((client) => clientsByKey.get(client.key) ?? client);
  return {
    clients: recentFirst(recentClients, older.clients),
    materials: recentFirst(recent.materials, older.materials),
    spans: recent.spans,
    clientsByKey,
  };
}

export const findClient = (suggestions: Suggestions, clientName: string) =>
  suggestions.clientsByKey.get(clientKey(clientName));

/** The last report at this site, or else the client's last. */
export function lastReportFor(suggestions: Suggestions, clientName: string, siteAddress: string) {
  const client = findClient(suggestions, clientName);
  const wanted = clientKey(siteAddress);
  return (client?.sites.find(({ key }) => key === wanted) ?? client)?.lastReportId;
}

/** A property manager has other tenants at every site, so only those who signed at this one. */
export function signersFor(suggestions: Suggestions, clientName: string, siteAddress: string) {
  const wanted = clientKey(siteAddress);
  return findClient(suggestions, clientName)?.signers.filter(({ siteKey }) => siteKey === wanted) ?? [];
}

/** The first items that hold every typed word, but for the one that is typed out already. */
export function filterByQuery<Item extends { name: string; folded?: string }>(
  items: Item[],
  typed: string,
  limit = MAX_SUGGESTIONS,
): Item[] {
  const words = typedWords(typed).map(spellingsOf);
  const typedOut = typed.trim();
  const found: Item[] = [];
  for (const item of items) {
    if (found.length === limit) break;
    const folded = item.folded ?? foldText(item.name);
    if (words.every((word) => holdsWord(folded, word)) && item.name !== typedOut) found.push(item);
  }
  return found;
}
