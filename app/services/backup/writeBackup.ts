import pick from 'lodash/pick';

import { nextNumber } from '@/domain/numbering';
import { isIntactPng } from '@/domain/png';
import { COLLECTION_NAMES, type Report, type SignedVersion } from '@/domain/schemas';
import { spanOf } from '@/domain/timeEntry';
import type { OutgoingFile } from '@/platform/contracts';

import { recordError } from '../errorLog';
import { CURRENT_FORMAT } from '../formats/migrations';
import type { Generation } from '../storage/generation';
import type { Repository } from '../storage/repository';
import type { OnProgress } from '../storage/staging';
import { BACKUP_FORMAT, LISTS, SETUP_FIELDS, type ListName, type LogoStore } from './format';

interface WriteOptions {
  append: OutgoingFile['append'];
  logos: Pick<LogoStore, 'load'>;
  onProgress?: OnProgress;
}

async function writeGeneration({ setup, reports, collections }: Generation, options: WriteOptions) {
  const result = { bytes: 0, reportIds: [] as string[], lostSignatures: 0, lostRecords: false };
  const logoNames = new Set(setup.companies.map((company) => company.logoUri));

  function append(text: string) {
    result.bytes += new TextEncoder().encode(text).length;
    return options.append(text);
  }

  async function appendList(name: ListName, batches: AsyncIterable<object[]> | object[][]) {
    await append(`,"${name}":[`);
    let count = 0;
    for await (const batch of batches) {
      await append(batch.map((record) => `${count++ > 0 ? ',' : ''}\n${JSON.stringify(record)}`).join(''));
    }
    await append('\n]');
  }

  function toRecord(version: Report | SignedVersion) {
    logoNames.add(version.frozen?.company.logoUri);
    const isLost = !!version.frozen && !isIntactPng(version.signaturePng);
    if (isLost) result.lostSignatures++;
    return {
      ...version,
      ...(isLost && { signaturePng: undefined, signatureLost: true }),
      timeEntries: version.timeEntries.map((entry) => ({ ...entry, minutes: spanOf(entry)?.minutes ?? 0 })),
    };
  }

  async function* reportBatches() {
    const total = reports.count;
    for await (const page of reports.pageByPage()) {
      const whole = await Promise.all(page.map((report) => reports.withImages(report)));
      yield whole.map((report) => ({
        ...toRecord(report),
        earlierVersions: report.earlierVersions.map(toRecord),
      }));
      result.reportIds.push(...page.map(({ id }) => id));
      if (page.length > 0) options.onProgress?.(result.reportIds.length / total);
    }
    if (reports.damage()) result.lostRecords = true;
  }

  async function* logoBatches() {
    for (const name of logoNames) {
      const png = name && (await options.logos.load(name));
      if (isIntactPng(png)) yield [{ name, png }];
    }
  }

  const head = {
    format: BACKUP_FORMAT,
    version: CURRENT_FORMAT,
    exportedAt: new Date().toISOString(),
    lists: LISTS,
    ...pick(setup, SETUP_FIELDS),
    companies: setup.companies.map((company) => ({
      ...company,
      nextNumber: nextNumber(reports.counters, company.id),
    })),
  };
  await append(JSON.stringify(head).slice(0, -1));
  for (const name of COLLECTION_NAMES) {
    const items = await collections.list(name).catch(recordError);
    if (!items) result.lostRecords = true;
    await appendList(name, [items ?? []]);
  }
  await appendList('reports', reportBatches());
  await appendList('logos', logoBatches());
  await append('}\n');
  return result;
}

/** Writes the data of one moment, a page at a time. Resolves to the file's size, and what damage kept out of it. */
export const writeBackup = (repository: Repository, options: WriteOptions) =>
  repository.queue.withoutWrites(() => writeGeneration(repository.live, options));
