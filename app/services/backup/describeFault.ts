import { z } from 'zod';

import { BACKUP_LIMITS, INPUT_LIMITS, MEGABYTE } from '@/constants/inputLimits';
import { reportCaption } from '@/domain/report';
import { numberPrefixSchema, shortTextSchema } from '@/domain/schemas';
import type { MessageKey, Translate } from '@/locales';

import type { BackupFault, Path } from './format';

/** The file's fields in the user's words. One that is not here is named by what holds it. */
const FIELD_NAMES: [MessageKey, ...string[]][] = [
  ['report.word', 'reports'],
  ['field.company', 'companies', 'company', 'companyId'],
  ['field.technician', 'technicians', 'technicianIds', 'technicianId'],
  ['backupField.checkbox', 'slots', 'checks'],
  ['company.logo', 'logos', 'logoUri'],
  ['backupField.absence', 'absences'],
  ['settings.title', 'settings', 'dismissedSuggestions'],
  ['settings.template', 'template'],
  ['template.header', 'headerText'],
  ['template.footer', 'footerText'],
  ['template.accent', 'accentColor'],
  ['template.layout', 'layout'],
  ['backupField.version', 'version'],
  ['backupField.contents', 'lists'],
  ['backupField.number', 'number', 'nextNumber', 'numberPrefix'],
  ['backupField.status', 'status', 'revision', 'billedAt'],
  ['backupField.type', 'type', 'kind'],
  ['backupField.earlierVersion', 'earlierVersions'],
  ['backupField.frozen', 'frozen'],
  ['backupField.signedAt', 'signedAt', 'signedDay', 'signedClock'],
  ['backupField.orderReference', 'orderReference'],
  ['backupField.target', 'targets'],
  ['field.date', 'date', 'from', 'to', 'createdAt', 'updatedAt'],
  ['field.client', 'clientName', 'clientEmail'],
  ['field.site', 'siteAddress'],
  ['field.name', 'name', 'label'],
  ['field.address', 'address'],
  ['field.uid', 'uid'],
  ['field.language', 'language'],
  ['block.notes', 'notes'],
  ['block.time', 'timeEntries'],
  ['field.start', 'start'],
  ['field.end', 'end'],
  ['field.break', 'breakMin'],
  ['field.rate', 'rate'],
  ['block.materials', 'materials'],
  ['field.quantity', 'qty'],
  ['field.unit', 'unit'],
  ['sign.title', 'signaturePng'],
  ['sign.name', 'signerName'],
];

const captionSchema = z.object({
  number: z.int().min(1),
  numberPrefix: numberPrefixSchema.optional(),
  clientName: shortTextSchema.catch(''),
});

/** Such as "Report 0003 – Keller AG, Working time 2, Rate". People count from one. */
function describePlace(path: Path, record: unknown, t: Translate): string {
  const report = path[0] === 'reports' ? captionSchema.safeParse(record).data : undefined;
  const parts = path.flatMap((step, index) => {
    const [key] = FIELD_NAMES.find(([, ...fields]) => fields.includes(String(step))) ?? [];
    const position = path[index + 1];
    if (!key) return [];
    if (typeof position !== 'number') return t(step === 'reports' ? 'home.reports' : key);
    if (index > 0) return `${t(key)} ${position + 1}`;
    return report
      ? `${t(key)} ${reportCaption(report)}`
      : t('backupFault.position', { record: t(key), position: position + 1 });
  });
  return parts.join(', ') || t('settings.backup');
}

export function describeFault(fault: BackupFault, t: Translate): string {
  const cause = t(`backupFault.${fault.kind}`, {
    place: 'path' in fault ? describePlace(fault.path, fault.record, t) : '',
    megabytes: BACKUP_LIMITS.fileBytes / MEGABYTE,
    textMegabytes: BACKUP_LIMITS.textBytes / MEGABYTE,
    recordMegabytes: BACKUP_LIMITS.recordBytes / MEGABYTE,
    listMegabytes: BACKUP_LIMITS.waitingBytes / MEGABYTE,
    depth: BACKUP_LIMITS.depth,
    records: BACKUP_LIMITS.records,
    rows: INPUT_LIMITS.rows,
  });
  return `${cause} ${t('backupFault.unchanged')}`;
}
