export const BACKUP_MEGABYTES = 500;

/** Technical ceilings for every user. The free tier's limits are in domain/limits.ts. */
export const INPUT_LIMITS = {
  name: 200,
  unit: 20,
  address: 1000,
  letterText: 500,
  notes: 20_000,
  rows: 1000,
  typedNumber: 16,
  imageBase64: 2_000_000,
  backupBytes: BACKUP_MEGABYTES * 2 ** 20,
} as const;
