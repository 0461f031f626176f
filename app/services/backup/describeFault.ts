import { BACKUP_MEGABYTES } from '@/constants/inputLimits';
import type { Translate } from '@/locales';

import type { BackupFault } from './format';

const RECORD_LISTS = ['reports', 'companies', 'technicians', 'slots', 'logos'] as const;

/** Such as "Report 3, field timeEntries.1.rate". People count from one. */
function describePlace(path: PropertyKey[], t: Translate): string {
  const counted = path.map((step) => (typeof step === 'number' ? step + 1 : String(step)));
  const list = RECORD_LISTS.find((name) => name === path[0]);
  const [, position, ...field] = counted;
  if (!list || position === undefined) return t('backupFault.field', { field: counted.join('.') });
  const record = t(`backupFault.${list}`, { position });
  return field.length > 0 ? `${record}, ${t('backupFault.field', { field: field.join('.') })}` : record;
}

export function describeFault(fault: BackupFault, t: Translate): string {
  const cause = t(`backupFault.${fault.kind}`, {
    place: 'path' in fault ? describePlace(fault.path, t) : '',
    megabytes: BACKUP_MEGABYTES,
  });
  return `${cause} ${t('backupFault.unchanged')}`;
}
