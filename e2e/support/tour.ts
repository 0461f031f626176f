import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const FOLDER = path.join(__dirname, 'tours');
const load = createRequire(__filename);

/**
 * The tour takes a user to every screen, dialog and sheet. Each file `tours/<name>.ts` is one leg of it, and
 * exports `<name>Tour(page, language, visit)`, which starts from a fresh app and calls `visit` at each stop.
 */
export const LEGS = readdirSync(FOLDER).map((file) => {
  const name = path.basename(file, '.ts');
  return { name, walk: load(path.join(FOLDER, file))[`${name}Tour`] };
});

/** Resolves once nothing on the page has changed for a moment. A spinner changes nothing. */
export const settle = (page) =>
  page.evaluate(async () => {
    const QUIET_MS = 50;
    let changed = true;
    const observer = new MutationObserver(() => (changed = true));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    await document.fonts.ready;
    for (let round = 0; changed && round < 40; round++) {
      changed = false;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, QUIET_MS)));
    }
    observer.disconnect();
  });
