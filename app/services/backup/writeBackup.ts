import { isSigned } from '@/domain/report';
import type { Report, Setup } from '@/domain/schemas';
import { withoutSignature } from '@/domain/signing';
import { spanOf } from '@/domain/timeEntry';
import type { OutgoingFile } from '@/platform/contracts';

import type { ReportRepository } from '../storage/reportRepository';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';

interface Source {
  setup: Setup;
  reports: ReportRepository;
  loadLogo: (name: string) => Promise<string | undefined>;
  onProgress?: (share: number) => void;
}

const withMinutes = (report: Report) => ({
  ...report,
  timeEntries: report.timeEntries.map((entry) => ({ ...entry, minutes: spanOf(entry)?.minutes ?? 0 })),
});

const lostItsImage = (report: Report) => isSigned(report) && !report.signaturePng;

/** Writes a page at a time. Returns the file's size, and what damage kept out of it. */
export async function writeBackup(file: Pick<OutgoingFile, 'append'>, source: Source) {
  const { settings, template, companies, technicians, slots } = source.setup;
  const { reports } = source;
  let bytes = 0;
  function append(text: string) {
    bytes += new TextEncoder().encode(text).length;
    return file.append(text);
  }
  const head = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    settings,
    template,
    companies: companies.map((company) => ({ ...company, nextNumber: reports.counters[company.id] ?? 1 })),
    technicians,
    slots,
  };
  await append(`${JSON.stringify(head).slice(0, -1)},"reports":[`);

  const logoNames = new Set(companies.map((company) => company.logoUri));
  const total = reports.count;
  let written = 0;
  let lostSignatures = 0;
  for await (const page of reports.pageByPage()) {
    const whole = await Promise.all(page.map((report) => reports.withImage(report)));
    const lines = whole.map((report) => {
      logoNames.add(report.frozen?.company.logoUri);
      const record = withMinutes(lostItsImage(report) ? withoutSignature(report) : report);
      return `${written++ > 0 ? ',' : ''}\n${JSON.stringify(record)}`;
    });
    lostSignatures += whole.filter(lostItsImage).length;
    await append(lines.join(''));
    source.onProgress?.(written / total);
  }

  await append('\n],"logos":[');
  let logos = 0;
  for (const name of logoNames) {
    const png = name && (await source.loadLogo(name));
    if (png) await append(`${logos++ > 0 ? ',' : ''}\n${JSON.stringify({ name, png })}`);
  }
  await append('\n]}\n');
  return { bytes, lostSignatures, lostReports: reports.damage()?.reports };
}
