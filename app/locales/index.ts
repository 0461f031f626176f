import { I18n } from 'i18n-js';
import memoize from 'lodash/memoize';

import type { Language } from '@/constants/languages';

import de from './de.json';
import en from './en.json';
import fr from './fr.json';
import it from './it.json';

type Messages = typeof en;
export type MessageKey = {
  [Group in keyof Messages]: `${Group}.${keyof Messages[Group] & string}`;
}[keyof Messages];
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

// This type makes a key that one language lacks fail the type check.
export const messages: Record<Language, Messages> = { de, en, fr, it };

const i18n = new I18n(messages);

// In one pass: the library's own version would also fill placeholders inside users' text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export const translator = memoize(
  (locale: Language): Translate =>
    (key, values) =>
      i18n.t(key, { ...values, locale }),
);
