import deburr from 'lodash/deburr';
import uniqBy from 'lodash/uniqBy';

import type { Language } from '@/constants/languages';

import { isBlank, oneLine } from './formats';
import type { Report, TimeEntry } from './schemas';
import { spanOf, tidyTimes } from './timeEntry';

const MOST_SUGGESTIONS = 8;

const fold = (text: string) => deburr(oneLine(text)).toLowerCase();

interface Named {
  name: string;
  /** The name without case and accents. */
  key: string;
}

export type SpanSuggestion = Pick<TimeEntry, 'start' | 'end' | 'breakMin' | 'rate'>;

export interface Memory {
  clients: (Named & { sites: Named[]; signers: Named[]; language?: Language })[];
  materials: (Named & { unit: string })[];
  spans: SpanSuggestion[];
}

const named = (name: string): Named => ({ name: name.trim(), key: fold(name) });
const distinct = <Item extends Named>(items: Item[]) => uniqBy(items, 'key').filter(({ key }) => key !== '');

/** What is worth offering again, from reports given newest first. */
export function recall(reports: Report[]): Memory {
  const visits = reports.map((report) => ({ ...named(report.clientName), report }));
  const spans = reports
    .flatMap((report) => report.timeEntries)
    .filter(spanOf)
    .map((entry) => ({ ...tidyTimes(entry), rate: entry.rate }));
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
    spans: uniqBy(spans, (span) => Object.values(span).join()).slice(0, MOST_SUGGESTIONS),
  };
}

export function findClient(memory: Memory, clientName: string) {
  const wanted = fold(clientName);
  return memory.clients.find(({ key }) => key === wanted);
}

/** The items that hold every typed word; none once the text is exactly one of them. */
export function narrow<Item extends Named>(items: Item[], typed: string): Item[] {
  if (!isBlank(typed) && items.some(({ name }) => name === typed)) return [];
  const words = fold(typed).split(' ');
  return items.filter(({ key }) => words.every((word) => key.includes(word))).slice(0, MOST_SUGGESTIONS);
}
