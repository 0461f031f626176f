import { str as crc32 } from 'crc-32';
import { z } from 'zod';

import type { ReportSummary } from '@/domain/reportSummary';
import { facetsOf, matchesText, searchText, type SearchQuery } from '@/domain/search';
import type { Spellings } from '@/domain/textMatch';

import { mayHoldWords, trigramFilter } from './trigramFilter';

// Not z.array and z.record, which would take longer than the rest of the first search.
const textsSchema = z.custom<string[]>(
  (value) => Array.isArray(value) && value.every((text) => typeof text === 'string'),
);
const facetsSchema = z.custom<Record<string, number[]>>(
  (value) => typeof value === 'object' && value !== null && Object.values(value).every(Array.isArray),
);

/** What a search needs of one page. Each report has a line, the newest first. */
export const indexedPageSchema = z.object({
  page: z.int(),
  edition: z.int(),
  sortKeys: textsSchema,
  text: z.string(),
  filter: z.string(),
  /** The lines that pass each filter value. */
  facets: facetsSchema,
  checksum: z.int(),
});

export type IndexedPage = z.infer<typeof indexedPageSchema>;

const checksumOf = ({ page, edition, sortKeys, text, filter, facets }: Omit<IndexedPage, 'checksum'>) =>
  crc32(JSON.stringify([page, edition, sortKeys, text, filter, facets]));

export const isIntact = (indexed: IndexedPage) => indexed.checksum === checksumOf(indexed);

export function indexPage(page: number, edition: number, reports: ReportSummary[]): IndexedPage {
  const text = reports.map(searchText).join('\n');
  const facets: IndexedPage['facets'] = {};
  reports.forEach((report, line) => {
    for (const facet of facetsOf(report)) (facets[facet] ??= []).push(line);
  });
  const sortKeys = reports.map(({ sortKey }) => sortKey);
  const indexed = { page, edition, sortKeys, text, filter: trigramFilter(text), facets };
  return { ...indexed, checksum: checksumOf(indexed) };
}

export interface Hit {
  indexed: IndexedPage;
  line: number;
  sortKey: string;
}

export const newestKey = ({ sortKeys }: IndexedPage) => sortKeys[0] ?? '';

/** Leaps to the next line that holds each word in turn, since common words are on every page but seldom meet. */
function hasLineWithAll(text: string, words: Spellings[], start = 0): boolean {
  let lineStart = start;
  for (const word of words) {
    let nearest = Infinity;
    for (const spelling of word) {
      const at = text.indexOf(spelling, lineStart);
      if (at >= 0 && at < nearest) nearest = at;
    }
    if (nearest === Infinity) return false;
    lineStart = text.lastIndexOf('\n', nearest) + 1;
  }
  return lineStart === start || hasLineWithAll(text, words, lineStart);
}

function hitsOn(indexed: IndexedPage, query: SearchQuery, cursor?: string): Hit[] {
  const { sortKeys, text, facets } = indexed;
  if (cursor && (sortKeys.at(-1) ?? '') >= cursor) return [];
  if (!query.facets.every((facet) => facets[facet])) return [];
  if (!hasLineWithAll(text, query.words)) return [];
  return text.split('\n').flatMap((lineText, line) => {
    const sortKey = sortKeys[line] ?? '';
    const isHit =
      (!cursor || sortKey < cursor) &&
      matchesText(lineText, query) &&
      query.facets.every((facet) => facets[facet]?.includes(line));
    return isHit ? { indexed, line, sortKey } : [];
  });
}

/** The newest hits after `cursor`. `pages` are sorted by their `newestKey`, so most searches end early. */
export function findHits(pages: IndexedPage[], query: SearchQuery, count: number, cursor?: string): Hit[] {
  const mayMatch = mayHoldWords(query.words);
  let hits: Hit[] = [];
  for (const indexed of pages) {
    const last = hits[count - 1];
    if (last && last.sortKey > newestKey(indexed)) break;
    if (!mayMatch(indexed.filter)) continue;
    const more = hitsOn(indexed, query, cursor);
    if (more.length === 0) continue;
    hits = [...hits, ...more].sort((a, b) => (a.sortKey < b.sortKey ? 1 : -1)).slice(0, count);
  }
  return hits;
}
