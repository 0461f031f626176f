import { BACKUP_FORMAT } from '@/services/backup/format';
import { CURRENT_FORMAT } from '@/services/formats/migrations';

/** A backup file of sample data, without going through a store. */
export const backupJson = ({ setup, ...fields }) =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: CURRENT_FORMAT,
    exportedAt: '2027-01-26T08:00:00.000Z',
    ...setup,
    ...fields,
  });
