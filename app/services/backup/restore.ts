import type { Language } from '@/constants/languages';
import { REMIND_AT_REPORTS } from '@/domain/backupReminder';
import { highestCounters } from '@/domain/numbering';
import type { IncomingFile } from '@/platform/contracts';

import { recordError } from '../errorLog';
import type { Generation } from '../storage/generation';
import type { Repository } from '../storage/repository';
import { signedVersions } from '../storage/signatures';
import type { OnProgress } from '../storage/staging';
import { compareData, type Comparison } from './compareData';
import type { LogoStore } from './format';
import { readBackup } from './readBackup';

type Confirm = (comparison: Comparison) => Promise<boolean>;

interface RestoreOptions {
  logos: LogoStore;
  confirm: Confirm;
  /** In place of the file's. */
  language?: Language;
  onProgress?: OnProgress;
}

async function logosOf(generation: Generation | undefined): Promise<string[]> {
  const names = new Set(generation?.setup.companies.map(({ logoUri }) => logoUri));
  for await (const page of generation?.reports.pageByPage() ?? []) {
    for (const { frozen } of page.flatMap(signedVersions)) names.add(frozen.company.logoUri);
  }
  return [...names].filter((name) => name !== undefined);
}

/** Removes the logos that only the replaced data used, once `drop` has removed that data. */
async function dropWithLogos(
  repository: Repository,
  logos: LogoStore,
  drop: () => Promise<boolean>,
): Promise<boolean> {
  const candidates = (await repository.openReplaced().then(logosOf).catch(recordError)) ?? [];
  async function removeUnused() {
    const kept = [repository.live, await repository.openReplaced()];
    const used = (await Promise.all(kept.map(logosOf))).flat();
    // An unreadable report may use any of them.
    if (kept.some((generation) => generation?.reports.damage())) return;
    await logos.remove(candidates.filter((name) => !used.includes(name)));
  }
  const dropped = await drop();
  if (dropped && candidates.length > 0) await removeUnused().catch(recordError);
  return dropped;
}

/** Checks the whole file, asks, and replaces the app's data in one step. Resolves to whether it did. */
export const restoreBackup = (
  repository: Repository,
  file: IncomingFile,
  { logos, confirm, language, onProgress }: RestoreOptions,
) =>
  dropWithLogos(repository, logos, () =>
    repository.replace(async (staging) => {
      const { setup, reports, collections, counters, logoPngs, exportedAt } = await readBackup(file, {
        addImages: (images) => staging.addImages(images),
        logoName: logos.nameOf,
        onProgress,
      });
      const current = repository.setup && repository.live;
      if (
        !(await confirm(
          await compareData(current, {
            setup,
            pages: [reports],
            absences: collections.absences,
            date: exportedAt,
          }),
        ))
      )
        return false;
      for (const png of logoPngs) await logos.save(png);
      const ownSetup = {
        ...setup,
        settings: { ...setup.settings, language: language ?? setup.settings.language },
        lastExportAt: current?.setup.lastExportAt,
        backedUpIds: reports.slice(-REMIND_AT_REPORTS).map(({ id }) => id),
      };
      // The phone's counters too, so that no number is given twice.
      const highest = highestCounters(counters, current?.reports.counters ?? {});
      await staging.fill({ setup: ownSetup, reports, collections, counters: highest }, onProgress);
      return true;
    }),
  );

/** Takes the last import back. What it had brought is kept in turn. */
export const restoreReplaced = (repository: Repository, confirm: Confirm) =>
  repository.returnToReplaced(async ({ setup, reports, collections }) => {
    const absences = await collections.list('absences').catch(recordError);
    const replaced = { setup, pages: reports.pageByPage(), absences, date: repository.replacedAt };
    return confirm(await compareData(repository.live, replaced));
  });

export const removeReplaced = (repository: Repository, logos: LogoStore) =>
  dropWithLogos(repository, logos, () => repository.deleteReplaced().then(() => true));
