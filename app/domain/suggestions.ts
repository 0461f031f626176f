import type { Language } from '@/constants/languages';

import { clientKey } from './clientKey';
import { isBlank, oneLine } from './formats';
import type { DismissedSuggestion, Report, TimeEntry } from './schemas';
import { foldText, holdsWord, typedWords } from './textMatch';
import { normalizeTimes, spanOf } from './timeEntry';

const MAX_SUGGESTIONS = 8;

export type SuggestionKind = DismissedSuggestion['kind'];

export interface NameSuggestion {
  name: string;
  /** The name without case and spacing, by which two are the same. */
  key: string;
  /** The name as typed words are looked up in it. */
  folded: string;
}

export interface ClientSuggestion extends NameSuggestion {
  sites: NameSuggestion[];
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
export interface ReportNames {
  id: string;
  client?: NameSuggestion;
  site?: NameSuggestion;
  signer?: NameSuggestion;
  email?: string;
  language?: Language;
  materials: MaterialSuggestion[];
  spans: SpanSuggestion[];
}

const named = (name: string): NameSuggestion => ({ name, key: clientKey(name), folded: foldText(name) });
const namedIfAny = (name = '') => (isBlank(name) ? undefined : named(name.trim()));

export const namesOf = (report: Report): ReportNames => ({
  id: report.id,
  client: namedIfAny(oneLine(report.clientName)),
  site: namedIfAny(report.siteAddress),
  signer: namedIfAny(report.signerName),
  email: report.clientEmail.trim() || undefined,
  language: report.language,
  materials: report.materials
    .filter(({ name }) => !isBlank(name))
    .map(({ name, unit }) => ({ ...named(oneLine(name)), unit })),
  spans: report.timeEntries.filter(spanOf).map((entry) => ({ ...normalizeTimes(entry), rate: entry.rate })),
});

/** Gathers suggestions from reports that are added newest first, in as many steps as needed. */
export function suggestionCollector(dismissed: DismissedSuggestion[] = []) {
  const clientsByKey = new Map<string, ClientSuggestion>();
  const suggestions: Suggestions = { clients: [], materials: [], spans: [], clientsByKey };
  const unwanted = new Set(dismissed.map(({ kind, name }) => `${kind}\n${clientKey(name)}`));
  const seen = new Set<string>();

  function isNew(kind: SuggestionKind | 'span', key: string, scope = ''): boolean {
    const id = `${kind}\n${key}`;
    if (seen.has(`${id}\n${scope}`) || unwanted.has(id)) return false;
    seen.add(`${id}\n${scope}`);
    return true;
  }

  function addVisit(name: NameSuggestion, { id, site, signer, email, language }: ReportNames): void {
    const client = clientsByKey.get(name.key) ?? {
      ...name,
      sites: [],
      signers: [],
      language,
      lastReportId: id,
    };
    clientsByKey.set(name.key, client);
    client.email ??= email;
    if (isNew('client', name.key)) suggestions.clients.push(client);
    if (site && isNew('site', site.key, name.key)) client.sites.push(site);
    const siteKey = site?.key ?? '';
    if (signer && isNew('signer', signer.key, `${name.key}\n${siteKey}`)) {
      client.signers.push({ ...signer, siteKey });
    }
  }

  function add(names: ReportNames): void {
    if (names.client) addVisit(names.client, names);
    for (const material of names.materials) {
      if (isNew('material', material.key)) suggestions.materials.push(material);
    }
    for (const span of names.spans) {
      if (suggestions.spans.length < MAX_SUGGESTIONS && isNew('span', Object.values(span).join())) {
        suggestions.spans.push(span);
      }
    }
  }

  return { suggestions, add };
}

/** What is worth offering again, from reports given newest first. */
export function buildSuggestions(reports: Report[], dismissed?: DismissedSuggestion[]): Suggestions {
  const { suggestions, add } = suggestionCollector(dismissed);
  for (const report of reports) add(namesOf(report));
  return suggestions;
}

export const findClient = (suggestions: Suggestions, clientName: string) =>
  suggestions.clientsByKey.get(clientKey(clientName));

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
  const words = typedWords(typed);
  const typedOut = typed.trim();
  const found: Item[] = [];
  for (const item of items) {
    if (found.length === limit) break;
    const folded = item.folded ?? foldText(item.name);
    if (words.every((word) => holdsWord(folded, word)) && item.name !== typedOut) found.push(item);
  }
  return found;
}
