import { expect, test } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { messages } from '@/locales';

import { pickedBackups } from './support/app';
import { LEGS, settle } from './support/tour';

/** The fields of a backup that hold what users typed. */
const USER_FIELDS = /name$|address$|text$|reference$|email$|^notes$|^label$/i;

const wordsIn = (text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

const leaves = (value, keys = /./, key = '') =>
  typeof value === 'object' && value
    ? Object.entries(value).flatMap(([name, inner]) => leaves(inner, keys, name))
    : keys.test(key)
      ? [value]
      : [];

/** All that is shown or read aloud, in the PDF too. */
function readPage() {
  const spoken = [...document.querySelectorAll('[aria-label], [placeholder], [title]')].flatMap((element) =>
    ['aria-label', 'placeholder', 'title'].map((name) => element.getAttribute(name)),
  );
  const pdf = document.querySelector('iframe')?.contentDocument.body?.innerText;
  return [document.body.innerText, pdf, ...spoken].join(' ');
}

test.setTimeout(120_000);

for (const { name, walk } of LEGS) {
  for (const language of ['de', 'fr', 'it']) {
    test(`${name} leg, ${language}: every word is the language's or the user's`, async ({ page }) => {
      const typed = [];
      await page.exposeFunction('noteTyped', (text) => typed.push(text));
      await page.addInitScript("addEventListener('input', ({ target }) => noteTyped(target.value), true)");
      const shown = new Set();
      await walk(page, language, async () => {
        await settle(page);
        for (const word of wordsIn(await page.evaluate(readPage))) shown.add(word);
      });
      const restored = (pickedBackups.get(page) ?? []).flatMap((text) =>
        leaves(JSON.parse(text), USER_FIELDS),
      );
      const phrases = leaves(messages[language]).map((phrase) => phrase.replace(/%\{\w+\}/g, ''));
      const known = new Set(
        wordsIn([...phrases, ...typed, ...restored, ...leaves(LANGUAGE_NAMES)].join(' ')),
      );
      expect([...shown].filter((word) => !known.has(word))).toEqual([]);
    });
  }
}
