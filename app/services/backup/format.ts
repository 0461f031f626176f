import { z } from 'zod';

import { companySchema, pngSchema, reportNumberSchema, setupSchema } from '@/domain/schemas';

// The backup file, as docs/formats.md describes it.

export const BACKUP_FORMAT = 'timesheet-service-report';
export const BACKUP_VERSION = 1;

export const backupSetupSchema = setupSchema.omit({ lastExportAt: true }).extend({
  companies: z.array(companySchema.extend({ nextNumber: reportNumberSchema.optional() })).min(1),
});

export const backupLogoSchema = z.object({ name: z.string(), png: pngSchema });

export type BackupFault =
  | { kind: 'tooLarge' | 'notBackup' | 'cutOff' | 'garbled' | 'newer' }
  | {
      kind: 'invalid' | 'duplicate' | 'dangling';
      /** From the top of the file, such as ['reports', 3, 'date']. */
      path: PropertyKey[];
    };

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(JSON.stringify(fault));
  }
}
