import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

import type { Language } from '@/constants/languages';

import { clientKey } from './clientKey';
import type { DismissedSuggestion, Report, TimeEntry } from './schemas';
import { foldText, holdsWords, spellingsOf, typedWords } from './textMatch';
import { spanOf, timesOf } from './timeEntry';
import { namesOf, UsedNames, type NameList, type Use } from './usedNames';

export const MAX_SUGGESTIONS = 8;

export type SuggestionKind = DismissedSuggestion['kind'];
export type SpanSuggestion = Pick<TimeEntry, 'start' | 'end' | 'breakMin' | 'rate'>;

export interface ClientSuggestion {
  sites: { name: string; key: string; lastReportId: string }[];
  signers: { name: string; siteKey: string }[];
  email?: string;
  language?: Language;
  lastReportId: string;
}

function matcherFor(typed: string) {
  const words = typedWords(typed).map(spellingsOf);
  return (folded: string) => holdsWords(folded, words);
}

/** The first of these matches, but for the one that is typed out already. */
function firstOffers<Item extends { name: string }>(
  matches: Iterable<Item>,
  typed: string,
  limit = MAX_SUGGESTIONS,
): Item[] {
  const found: Item[] = [];
  for (const item of matches) {
    if (item.name !== typed.trim()) found.push(item);
    if (found.length === limit) break;
  }
  return found;
}

/** The first items to offer among those that hold every typed word. */
export function filterByQuery<Item extends { name: string }>(
  items: Item[],
  typed: string,
  limit?: number,
): Item[] {
  const matches = matcherFor(typed);
  function* matching() {
    for (const item of items) if (matches(foldText(item.name))) yield item;
  }
  return firstOffers(matching(), typed, limit);
}

function latestSpans(reports: Report[]): SpanSuggestion[] {
  const spans = new Map<string, SpanSuggestion>();
  for (const entry of reports.flatMap((report) => report.timeEntries)) {
    const span = timesOf(entry);
    if (spanOf(entry)) spans.set(Object.values(span).join(), span);
    if (spans.size === MAX_SUGGESTIONS) break;
  }
  return [...spans.values()];
}

interface SuggestionOptions {
  /** From the rest of the history. */
  older?: UsedNames;
  dismissed?: DismissedSuggestion[];
  /** It suggests nothing to itself. */
  openReportId?: string;
}

/**
 * What is worth offering again, the last used first, from the `latest` reports given newest first.
 * The older names are looked up and never copied, since there are thousands.
 */
export function buildSuggestions(
  latest: Report[],
  { older = new UsedNames(), dismissed = [], openReportId }: SuggestionOptions = {},
) {
  const others = latest.filter(({ id }) => id !== openReportId);
  const recent = new UsedNames();
  for (const report of others) recent.add(namesOf(report));
  const clients = [recent.clients, older.clients];
  const materials = [recent.materials, older.materials];
  const dismissedSince = new Map(
    dismissed.map(({ kind, name, dismissedAt }) => [
      `${kind}\n${clientKey(name)}`,
      dismissedAt ? Date.parse(dismissedAt) : Infinity,
    ]),
  );

  /** A name that is used again after it was dismissed was no misspelling. */
  const isOffered = (kind: SuggestionKind, key: string, { usedAt }: Use) =>
    key !== '' && usedAt > (dismissedSince.get(`${kind}\n${key}`) ?? -Infinity);

  const usesOf = <Kept extends Use>(lists: NameList<Kept>[], key: string) =>
    lists.flatMap((list) => list.usesOf(key)).filter(({ id }) => id !== openReportId);

  function* matching<Kept extends Use>(kind: SuggestionKind, lists: NameList<Kept>[], typed: string) {
    const matches = matcherFor(typed);
    for (const list of lists) {
      for (const entry of list.filter(matches)) {
        const last = usesOf(lists, entry.key).find((use) => isOffered(kind, entry.key, use));
        // A name that is in both lists comes once.
        if (last && entry.uses.includes(last)) yield last;
      }
    }
  }

  const clientByKey = memoize((key: string): ClientSuggestion | undefined => {
    const visits = usesOf(clients, key);
    const [last] = visits;
    const withSite = visits.filter((visit) => isOffered('site', visit.siteKey, visit));
    const signed = visits.filter((visit) => isOffered('signer', visit.signerKey, visit));
    return (
      last && {
        sites: uniqBy(withSite, 'siteKey').map(({ id, site, siteKey }) => ({
          name: site,
          key: siteKey,
          lastReportId: id,
        })),
        signers: uniqBy(signed, ({ signerKey, siteKey }) => `${signerKey}\n${siteKey}`).map(
          ({ signer = '', siteKey }) => ({ name: signer, siteKey }),
        ),
        email: visits.find(({ email }) => email)?.email,
        language: last.language,
        lastReportId: last.id,
      }
    );
  });

  return {
    spans: latestSpans(others),
    matchClients: (typed: string) => firstOffers(matching('client', clients, typed), typed),
    matchMaterials: (typed: string, limit?: number) =>
      firstOffers(matching('material', materials, typed), typed, limit),
    /** Gives the same object each time. */
    findClient: (name: string) => clientByKey(clientKey(name)),
  };
}

export type Suggestions = ReturnType<typeof buildSuggestions>;

/** The last report at this site, or else the client's last. */
export function lastReportFor(suggestions: Suggestions, clientName: string, siteAddress: string) {
  const client = suggestions.findClient(clientName);
  const wanted = clientKey(siteAddress);
  return (client?.sites.find(({ key }) => key === wanted) ?? client)?.lastReportId;
}

/** A property manager has other tenants at every site, so only those who signed at this one. */
export function signersFor(suggestions: Suggestions, clientName: string, siteAddress: string) {
  const wanted = clientKey(siteAddress);
  return suggestions.findClient(clientName)?.signers.filter(({ siteKey }) => siteKey === wanted) ?? [];
}
