import { reportNumber } from '@/domain/numbering';

// For Home's list in German. What takes the list's element runs inside the page.

export const captionOf = (report) => `Nr. ${reportNumber(report)} `;

export const scrollToReport = (locator, report) =>
  locator.evaluate(scrollUntil, { caption: captionOf(report), date: report.date });

/** The text of each card in view, from the top. */
export function cardsInView(list) {
  const { top, bottom } = list.getBoundingClientRect();
  const covered = document.querySelector('[data-testid="pinned-month"]')?.offsetHeight ?? 0;
  return [...list.querySelectorAll('[data-testid="report-row"]')]
    .filter(
      (row) => row.getBoundingClientRect().bottom > top + covered && row.getBoundingClientRect().top < bottom,
    )
    .map((row) => row.innerText);
}

/** Scrolls a screen every frame until this card is at the top. Resolves to the most cards that were mounted. */
async function scrollUntil(list, { caption, date }) {
  const dateOf = (row) => /\d\d\.\d\d\.\d{4}/.exec(row.textContent)[0].split('.').reverse().join('-');
  let most = 0;
  const deadline = performance.now() + 180_000;
  while (performance.now() < deadline) {
    const rows = [...list.querySelectorAll('[data-testid="report-row"]')];
    const wanted = rows.find((row) => row.textContent.includes(caption));
    most = Math.max(most, rows.length);
    if (wanted) {
      const before = list.scrollTop;
      list.scrollTop += wanted.getBoundingClientRect().top - list.getBoundingClientRect().top;
      if (Math.abs(list.scrollTop - before) < 1) return most;
      await new Promise((resolve) => setTimeout(resolve, 300));
    } else {
      const isPast = dateOf(rows.at(-1)) < date;
      list.scrollTop += isPast ? -list.clientHeight / 4 : list.clientHeight;
      await new Promise(requestAnimationFrame);
    }
  }
  throw new Error(`The list did not reach ${caption}`);
}
