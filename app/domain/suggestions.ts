import deburr from 'lodash/deburr';
import uniqBy from 'lodash/uniqBy';

import type { Language } from '@/constants/languages';

import { isBlank, oneLine } from './formats';
import type { Report, TimeEntry } from './schemas';
import { spanOf, normalizeTimes } from './timeEntry';

const MAX_SUGGESTIONS = 8;

const fold = (text: string) => deburr(oneLine(text)).toLowerCase();

interface Named {
  name: string;
  /** The name without case and accents. */
  key: string;
}

export type SpanSuggestion = Pick<TimeEntry, 'start' | 'end' | 'breakMin' | 'rate'>;

export interface Suggestions {
  clients: (Named & { sites: Named[]; signers: Named[]; language?: Language })[];
  materials: (Named & { unit: string })[];
  spans: SpanSuggestion[];
}

const named = (name: string): Named => ({ name: name.trim(), key: fold(name) });
const distinct = <Item extends Named>(items: Item[]) => uniqBy(items, 'key').filter(({ key }) => key !== '');

/** What is worth offering again, from reports given newest first. */
export function buildSuggestions(reports: Report[]): Suggestions {
  const visits = reports.map((report) => ({ ...named(report.clientName), report }));
  const spans = reports
    .flatMap((report) => report.timeEntries)
    .filter(spanOf)
    .map((entry) => ({ ...normalizeTimes(entry), rate: entry.rate }));
  return {
    clients: distinct(visits).map(({ name, key, report }) => {
      const own = visits.filter((visit) => visit.key === key).map((visit) => visit.report);
      return {
        name,
        key,
        language: report.language,
        sites: distinct(own.map(({ siteAddress }) => named(siteAddress))),
        signers: distinct(own.map(({ signerName }) => named(signerName ?? ''))),
      };
    }),
    materials: distinct(
      reports.flatMap((report) => report.materials).map(({ name, unit }) => ({ ...named(name), unit })),
    ),
    spans: uniqBy(spans, (span) => Object.values(span).join()).slice(0, MAX_SUGGESTIONS),
  };
}

export function findClient(suggestions: Suggestions, clientName: string) {
  const wanted = fold(clientName);
  return suggestions.clients.find(({ key }) => key === wanted);
}

/** The items that hold every typed word; none once the text is exactly one of them. */
export function filterByQuery<Item extends Named>(items: Item[], typed: string): Item[] {
  if (!isBlank(typed) && items.some(({ name }) => name === typed)) return [];
  const words = fold(typed).split(' ');
  return items.filter(({ key }) => words.every((word) => key.includes(word))).slice(0, MAX_SUGGESTIONS);
}
