import fc from 'fast-check';

import { newestFirst } from '@/domain/reportOrder';
import { summaryOf } from '@/domain/reportSummary';
import { matchesQuery, parseQuery } from '@/domain/search';
import { findHits, indexPage } from '@/services/search/indexedPage';

import { variedHistory } from '../support/variedHistory';

const reports = newestFirst(variedHistory(25).reports).map(summaryOf);
const page = indexPage(0, 1, reports);
const wordsOf = ({ clientName, notes }) => `${clientName} ${notes}`.trim().split(' ');
const keysOf = (found) => found.map(({ sortKey }) => sortKey);

test.each([
  ['one report', fc.constantFrom(...reports.map(wordsOf))],
  ['different reports', fc.constant(reports.flatMap(wordsOf))],
])('words of %s, in any order, find what reading every report finds', (_name, vocabulary) => {
  const typed = vocabulary.chain((words) =>
    fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 4 }),
  );
  fc.assert(
    fc.property(typed, (words) => {
      const query = parseQuery(words.join(' '), {}, 'de');
      expect(keysOf(findHits([page], query, Infinity))).toEqual(
        keysOf(reports.filter((report) => matchesQuery(report, query))),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
