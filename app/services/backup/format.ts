import { COLLECTION_NAMES } from '@/domain/schemas';

// The backup file, as docs/formats.md describes it.

export const BACKUP_FORMAT = 'timesheet-service-report';

export const SETUP_FIELDS = ['settings', 'template', 'companies', 'technicians', 'slots'] as const;

/** The top-level lists, which are read and written a record at a time. */
export const LISTS = [...COLLECTION_NAMES, 'reports', 'logos'] as const;
export type ListName = (typeof LISTS)[number];

/** From the top of the file, such as ['reports', 3, 'date']. */
export type Path = PropertyKey[];

export type BackupFault =
  | {
      kind:
        | 'tooLarge'
        | 'tooDeep'
        | 'textTooLong'
        | 'recordTooLarge'
        | 'tooManyRecords'
        | 'listsTooLarge'
        | 'notBackup'
        | 'cutOff'
        | 'garbled'
        | 'newer';
    }
  | {
      kind: 'invalid' | 'duplicate' | 'dangling' | 'damagedImage' | 'tooManyRows';
      path: Path;
      /** The record at fault, to name it by. */
      record?: unknown;
    };

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(fault.kind);
  }
}

/** Where the phone keeps logos. */
export interface LogoStore {
  nameOf(png: string): Promise<string>;
  load(name: string): Promise<string | undefined>;
  save(png: string): Promise<unknown>;
  remove(names: string[]): Promise<void>;
}
