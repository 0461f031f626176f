const taken = new Map();

/** With PICTURES set to a folder, saves a numbered screenshot there for a person to look at. */
export async function picture(page, series, name) {
  if (!process.env.PICTURES) return;
  taken.set(series, (taken.get(series) ?? 0) + 1);
  const number = String(taken.get(series)).padStart(2, '0');
  await page.screenshot({ path: `${process.env.PICTURES}/${series}-${number}-${name}.png` });
}
