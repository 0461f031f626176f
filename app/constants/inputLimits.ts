export const MEGABYTE = 2 ** 20;

/** Technical ceilings for every user. The free tier's limits are in domain/limits.ts. */
export const INPUT_LIMITS = {
  name: 200,
  unit: 20,
  address: 1000,
  letterText: 500,
  notes: 20_000,
  rows: 1000,
  typedNumber: 16,
  numberPrefix: 8,
  reportNumber: 999_999_990,
  imageBase64: 2_000_000,
} as const;

/** Beyond these a file could fill a phone's memory, so the import stops at once. */
export const BACKUP_LIMITS = {
  fileBytes: 500 * MEGABYTE,
  /** Logos, collections, and any reports that stand before the file's version and setup. */
  waitingBytes: 64 * MEGABYTE,
  recordBytes: 32 * MEGABYTE,
  recordTokens: 2_000_000,
  textBytes: 4 * MEGABYTE,
  depth: 32,
  records: 100_000,
};
