import { readFileSync } from 'node:fs';

import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import omit from 'lodash/omit';

export const fixture = (name) => readFileSync(`tests/fixtures/${name}.json`, 'utf8');

/** A generated history under the keys of format 1, for sizes that the fixtures written by 1.1.0 do not have. */
export function format1Store({ setup, reports, counters }) {
  const records = reports.map((report) =>
    omit(report, ['signaturePng', 'orderReference', 'clientEmail', 'earlierVersions']),
  );
  const pages = chunk(records, 25);
  const months = pages.map((page) => countBy(page, ({ date }) => date.slice(0, 7)));
  return [
    ['root', { version: 1, generation: 1 }],
    ['g1:setup', setup],
    ['g1:setup-spare', setup],
    ['g1:catalog', { counters, pages: months, unsettled: [] }],
    ...pages.map((page, index) => [`g1:page:${index}`, { counters, reports: page }]),
    ...reports
      .filter(({ signaturePng }) => signaturePng)
      .map(({ id, revision, signaturePng }) => [`g1:signature:${id}:${revision}`, signaturePng]),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}
