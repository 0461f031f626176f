import pick from 'lodash/pick';
import { z } from 'zod';

import { BACKUP_LIMITS } from '@/constants/inputLimits';
import { countersAfter, highestCounters } from '@/domain/numbering';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  instantSchema,
  nextNumberSchema,
  type Collections,
  type Report,
  type Setup,
} from '@/domain/schemas';
import type { IncomingFile } from '@/platform/contracts';

import { migrateSetup } from '../formats/migrations';
import { signedVersions } from '../storage/signatures';
import type { Contents, OnProgress, Staging } from '../storage/staging';
import { checkLogo, renameLogos, takeImages } from './checkImages';
import { checkReport, checkShape, checkWhole } from './checkRecords';
import { BackupError, LISTS, SETUP_FIELDS, type ListName, type LogoStore } from './format';
import { scanJson, type ScannedPiece } from './scanJson';

interface ReadOptions {
  addImages: Staging['addImages'];
  logoName: LogoStore['nameOf'];
  onProgress?: OnProgress;
}

const envelopeSchema = z.object({
  // Only shown, so a file without a readable date loses nothing.
  exportedAt: instantSchema.optional().catch(undefined),
  /** So that a list whose key is damaged does not pass for an empty one. */
  lists: z.array(z.enum(LISTS)).default([]),
  companies: z.array(z.object({ id: z.string(), nextNumber: nextNumberSchema.default(1) })),
});

/** Every record of the file. Reports wait only where the file names its version and setup after them. */
async function readRecords(file: IncomingFile, { addImages, onProgress }: ReadOptions) {
  const waiting: Partial<Record<ListName, unknown[]>> = {};
  const reports: Report[] = [];
  let scanned: Pick<ScannedPiece, 'head' | 'lists'> = { head: {}, lists: new Set() };
  let setup: Setup | undefined;
  let fault: BackupError | undefined;
  let waitingBytes = 0;

  function take([list, raw]: ScannedPiece['records'][number]) {
    const queue = (waiting[list] ??= []);
    const index = queue.length + (list === 'reports' ? reports.length : 0);
    if (index >= BACKUP_LIMITS.records) throw new BackupError({ kind: 'tooManyRecords' });
    const { record, images } = list === 'reports' ? takeImages(raw, index) : { record: raw, images: [] };
    if (list !== 'reports' || !setup) waitingBytes += JSON.stringify(record).length;
    if (waitingBytes > BACKUP_LIMITS.waitingBytes) throw new BackupError({ kind: 'listsTooLarge' });
    queue.push(record);
    return images;
  }

  function checkWaitingReports(): Setup {
    const format = Number(scanned.head.version);
    setup ??= checkShape((raw) => migrateSetup(raw, format), pick(scanned.head, SETUP_FIELDS), []);
    for (const record of waiting.reports?.splice(0) ?? [])
      reports.push(checkReport(record, reports.length, format, setup));
    return setup;
  }

  for await (const piece of scanJson(file)) {
    scanned = piece;
    onProgress?.(piece.share);
    try {
      if (fault) throw fault;
      await addImages(piece.records.flatMap(take));
      if (['format', 'version', ...SETUP_FIELDS].every((field) => field in piece.head)) checkWaitingReports();
    } catch (error) {
      // A version still to come may explain the record better than a complaint about its fields.
      if (!(error instanceof BackupError) || 'version' in piece.head) throw error;
      fault = error;
    }
  }
  if (fault) throw fault;
  return { ...scanned, setup: checkWaitingReports(), reports, others: waiting };
}

/** Checks a whole backup and gives it in today's format, or throws a BackupError. */
export async function readBackup(
  file: IncomingFile,
  options: ReadOptions,
): Promise<Required<Contents> & { logoPngs: string[]; exportedAt?: string }> {
  const { head, lists, setup, reports, others } = await readRecords(file, options);
  const envelope = checkShape(envelopeSchema.parse, head, []);
  const companies = [
    ...setup.companies,
    ...reports.flatMap(signedVersions).map(({ frozen }) => frozen.company),
  ];
  const needed = [
    'reports',
    ...envelope.lists,
    ...(companies.some(({ logoUri }) => logoUri) ? ['logos'] : []),
  ];
  const missing = needed.find((list) => !lists.has(list));
  if (missing) throw new BackupError({ kind: 'invalid', path: [missing] });

  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      checkShape(z.array(COLLECTIONS[name]).parse, others[name] ?? [], [name]),
    ]),
  ) as Collections;
  checkWhole(setup, reports, collections);

  const logos = (others.logos ?? []).map(checkLogo);
  renameLogos(
    companies,
    new Map(
      await Promise.all(logos.map(async ({ name, png }) => [name, await options.logoName(png)] as const)),
    ),
  );

  const stated = Object.fromEntries(envelope.companies.map(({ id, nextNumber }) => [id, nextNumber]));
  return {
    setup,
    reports,
    collections,
    counters: highestCounters(stated, countersAfter(reports)),
    logoPngs: logos.map(({ png }) => png),
    exportedAt: envelope.exportedAt,
  };
}
