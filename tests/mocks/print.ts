import { randomUUID } from 'node:crypto';

import { File, Paths } from './fileSystem';

/** The "PDF" holds its HTML, so that a test can read what was shared. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
