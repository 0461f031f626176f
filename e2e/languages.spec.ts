import { expect, test } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/constants/languages';
import de from '@/locales/de.json';
import fr from '@/locales/fr.json';
import it from '@/locales/it.json';

import { backupOf } from './support/app';
import { tour, TYPED } from './support/tour';

const wordsIn = (text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
const leaves = (value) => (typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value]);

function userData() {
  const { companies, technicians, template, reports } = JSON.parse(backupOf(1));
  const [{ clientName, siteAddress, materials }] = reports;
  const names = [...companies, ...technicians, ...materials].map(({ name, address }) => [
    name,
    address ?? '',
  ]);
  return [TYPED, LANGUAGE_NAMES, names, clientName, siteAddress, template.footerText];
}

/** All that is shown or read aloud, in the PDF too. */
function readPage() {
  const spoken = [...document.querySelectorAll('[aria-label], [placeholder], [title]')].flatMap((element) =>
    ['aria-label', 'placeholder', 'title'].map((name) => element.getAttribute(name)),
  );
  const pdf = document.querySelector('iframe')?.contentDocument.body?.innerText;
  return [document.body.innerText, pdf, ...spoken].join(' ');
}

test.setTimeout(120_000);

for (const [language, phrases] of Object.entries({ de, fr, it })) {
  test(`every word in ${language} is its own or the user's`, async ({ page }) => {
    const known = new Set(
      wordsIn(
        leaves([phrases, userData()])
          .join(' ')
          .replace(/%\{\w+\}/g, ''),
      ),
    );
    const foreign = new Set();
    await tour(page, language, async () => {
      for (const word of wordsIn(await page.evaluate(readPage))) if (!known.has(word)) foreign.add(word);
    });
    expect([...foreign]).toEqual([]);
  });
}
