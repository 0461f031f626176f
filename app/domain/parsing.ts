// Reads numbers as people type them. Each function gives undefined for what it cannot read.

export const MINUTES_PER_DAY = 24 * 60;

const CLOCK = /^(\d{1,2}?)(?:\s*[:.,h ]?\s*(\d{2}))?\s*(?:h|uhr|[:.,])?$/i;

/** Minutes since midnight, up to 24:00. */
export function parseClock(text: string): number | undefined {
  const match = CLOCK.exec(text.trim());
  if (!match) return undefined;
  const minutes = Number(match[2] ?? 0);
  const total = Number(match[1]) * 60 + minutes;
  return minutes < 60 && total <= MINUTES_PER_DAY ? total : undefined;
}

/** Whole minutes, or h:mm. An empty field is no break. */
export function parseBreak(typed: string | number): number | undefined {
  const text = String(typed).trim();
  if (/^\d+\s*[:h]/i.test(text)) return parseClock(text);
  const match = /^(\d{0,4})\s*(?:min\.?|['’])?$/i.exec(text);
  return match ? Number(match[1]) : undefined;
}

const QUANTITY = /^(\d{0,9}|\d{1,3}(?:['’\s]\d{3}){1,2})(?:[.,](\d{0,3}))?$/;

/** Above 0, with up to three decimals after a comma or a point. */
export function parseQuantity(typed: string | number): number | undefined {
  const match = QUANTITY.exec(String(typed).trim());
  if (!match) return undefined;
  const quantity = Number(`0${match[1]?.replace(/\D/g, '')}.${match[2] ?? ''}`);
  return quantity > 0 ? quantity : undefined;
}
