import { z } from 'zod';

import { isIntactPng } from '@/domain/png';
import { idSchema, type Company } from '@/domain/schemas';

import type { SignatureImage } from '../storage/staging';
import { checkShape } from './checkRecords';
import { BackupError, type Path } from './format';

// These fields stand alike in every format, so images can be taken out before the file has named its version.
const signedSchema = z.looseObject({ revision: z.int().default(1) });
const reportSchema = signedSchema.extend({ id: idSchema, earlierVersions: z.array(signedSchema).optional() });
const logoSchema = z.looseObject({ name: z.string() });

function checkPng(png: unknown, path: Path, record?: unknown): string {
  if (isIntactPng(png)) return png;
  throw new BackupError({ kind: png === undefined ? 'invalid' : 'damagedImage', path, record });
}

/** Parts a report from its signature images, so that they never fill the memory. */
export function takeImages(raw: unknown, index: number): { record: unknown; images: SignatureImage[] } {
  const record = checkShape(reportSchema.parse, raw, ['reports', index]);
  const images = [...(record.earlierVersions ?? []), record].flatMap((version, n) => {
    const { signaturePng, signatureLost, signedAt, status, revision } = version;
    if (!signedAt && status !== 'signed') return [];
    delete version.signaturePng;
    if (signatureLost === true && signaturePng === undefined) return [];
    const path = ['reports', index, ...(version === record ? [] : ['earlierVersions', n]), 'signaturePng'];
    return [{ id: record.id, revision, png: checkPng(signaturePng, path, raw) }];
  });
  return { record, images };
}

export function checkLogo(raw: unknown, index: number) {
  const { name, png } = checkShape(logoSchema.parse, raw, ['logos', index]);
  return { name, png: checkPng(png, ['logos', index, 'png']) };
}

/** Gives each company the name that its logo has on this phone. A name from the file is never used as a path. */
export function renameLogos(companies: Company[], names: Map<string, string>): void {
  const wanted = new Set(companies.flatMap(({ logoUri }) => logoUri || []));
  // A phone that has lost a logo leaves it out. One that is there as well, but unused, has a damaged name.
  const unused = [...names.keys()].findIndex((name) => !wanted.has(name));
  if (unused >= 0 && [...wanted].some((name) => !names.has(name))) {
    throw new BackupError({ kind: 'invalid', path: ['logos', unused, 'name'] });
  }
  for (const company of companies) company.logoUri = names.get(company.logoUri ?? '');
}
