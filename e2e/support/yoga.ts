import path from 'node:path';

import { buildSync } from 'esbuild';
import once from 'lodash/once';

const script = once(
  () =>
    buildSync({
      entryPoints: [path.join(__dirname, 'yogaFaults.ts')],
      bundle: true,
      write: false,
      globalName: 'yogaCheck',
      logLevel: 'error',
    }).outputFiles[0].text,
);

/** Lists the boxes on show that a phone would lay out differently from the browser. */
export async function yogaFaults(page) {
  if (await page.evaluate(() => !('yogaCheck' in window))) await page.addScriptTag({ content: script() });
  return page.evaluate('yogaCheck.findYogaFaults()');
}
