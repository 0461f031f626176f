import countBy from 'lodash/countBy';
import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { clientKey } from './clientKey';
import { oneLine } from './formats';

/** The spelling that occurs most often, or the first of those that tie. */
export function usualSpelling(names: string[]): string {
  const spellings = names.map(oneLine);
  const counts = countBy(spellings);
  return maxBy(spellings, (spelling) => counts[spelling]) ?? '';
}

/** Gathers the items whose names differ only in case or spacing. Alphabetical, with the nameless last. */
export function groupByName<Item>(
  items: Item[],
  nameOf: (item: Item) => string,
  keyOf = clientKey,
): { name: string; items: Item[] }[] {
  const groups = Object.entries(groupBy(items, (item) => keyOf(nameOf(item))));
  return sortBy(groups, [([key]) => key === '', ([key]) => deburr(key)]).map(([, own]) => ({
    name: usualSpelling(own.map(nameOf)),
    items: own,
  }));
}
