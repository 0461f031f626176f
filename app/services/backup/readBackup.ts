import union from 'lodash/union';

import type { Company, Report, Setup } from '@/domain/schemas';
import { contextOf, freeze } from '@/domain/signing';
import type { IncomingFile } from '@/platform/contracts';

import { withoutImage, type Counters } from '../storage/layout';
import type { Contents } from '../storage/staging';
import { checkReferences, checkReport, checkShape } from './checkRecords';
import { backupLogoSchema, backupSetupSchema, BackupError } from './format';
import { scanJson } from './scanJson';

interface Intake {
  /** Takes signature images as they pass, so that they never fill the memory. */
  addImages: (reports: Report[]) => Promise<void>;
  /** The name that a logo has on this phone. A name from the file is never used as a path. */
  logoName: (png: string) => Promise<string>;
  onProgress?: (share: number) => void;
}

type Logos = Map<string, { name: string; png: string }>;

const withOwnLogo = (company: Company, logos: Logos): Company => ({
  ...company,
  logoUri: logos.get(company.logoUri ?? '')?.name,
});

/** Works out what the format leaves optional. */
function complete(read: Report, setup: Setup, logos: Logos): Report {
  const working = read.timeEntries.map((entry) => entry.technicianId);
  const report = { ...read, technicianIds: union(read.technicianIds, working) };
  if (!report.signedAt) return report;
  const frozen = report.frozen
    ? { ...report.frozen, company: withOwnLogo(report.frozen.company, logos) }
    : freeze(contextOf(report, setup, false), new Date(report.signedAt));
  return { ...report, frozen };
}

/** Checks a whole backup, or throws BackupRefused. */
export async function readBackup(
  file: IncomingFile,
  intake: Intake,
): Promise<Contents & { logoPngs: string[] }> {
  const reports: Report[] = [];
  const logos: Logos = new Map();
  let head: Record<string, unknown> = {};
  let refusal: BackupError | undefined;

  for await (const piece of scanJson(file)) {
    head = piece.head;
    intake.onProgress?.(piece.share);
    try {
      if (refusal) throw refusal;
      const checked = piece.reports.map((record, offset) => checkReport(record, reports.length + offset));
      await intake.addImages(checked);
      reports.push(...checked.map(withoutImage));
      for (const record of piece.logos) {
        const { name, png } = checkShape(backupLogoSchema, record, ['logos', logos.size]);
        logos.set(name, { name: await intake.logoName(png), png });
      }
    } catch (error) {
      // A version still to come may explain the record better than a complaint about its fields.
      if (!(error instanceof BackupError) || 'version' in head) throw error;
      refusal = error;
    }
  }
  if (refusal) throw refusal;

  const { companies, ...rest } = checkShape(backupSetupSchema, head, []);
  const setup = {
    ...rest,
    companies: companies.map(({ nextNumber: _, ...company }) => withOwnLogo(company, logos)),
  };
  checkReferences(setup, reports);
  const counters: Counters = Object.fromEntries(companies.map(({ id, nextNumber }) => [id, nextNumber ?? 1]));
  for (const { companyId, number } of reports)
    counters[companyId] = Math.max(counters[companyId] ?? 1, number + 1);
  return {
    setup,
    reports: reports.map((report) => complete(report, setup, logos)),
    counters,
    logoPngs: [...logos.values()].map(({ png }) => png),
  };
}
