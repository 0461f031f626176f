// These run inside the page, on Home's list.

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

/** Scrolls as fast as the rows come, until a card with this text is mounted. Resolves to the most cards mounted. */
export async function scrollUntil(list, text) {
  let most = 0;
  for (;;) {
    const rows = [...list.querySelectorAll('[data-testid="report-row"]')];
    const wanted = rows.find((row) => row.textContent.includes(text));
    most = Math.max(most, rows.length);
    if (wanted) {
      list.scrollTop += wanted.getBoundingClientRect().top - list.getBoundingClientRect().top;
      return most;
    }
    list.scrollTop += list.clientHeight;
    await new Promise(requestAnimationFrame);
  }
}
