import unescape from 'lodash/unescape';

export const pagesOf = (html) => html.split('<section class="page">').slice(1);

/** The lines of text in rendered pages, as a reader sees them. */
export const linesOf = (html) =>
  [...html.matchAll(/<p class="\w+"(?: dir="rtl")?>([^<]*)<\/p>/g)].map(([, line]) => unescape(line));
