import memoize from 'lodash/memoize';

import { clientKey } from './clientKey';
import { oneLine } from './formats';
import type { Report } from './schemas';
import { foldText } from './textMatch';

/** Two of each, so that any one report can be left out without gathering again. */
const KEPT_USES = 2;
const BLOCK_SIZE = 64;

/** What one report has to offer. */
export const namesOf = (report: Report) => ({
  id: report.id,
  usedAt: Date.parse(report.createdAt),
  client: oneLine(report.clientName),
  site: report.siteAddress.trim(),
  signer: report.signerName?.trim(),
  email: report.clientEmail.trim() || undefined,
  language: report.language,
  materials: report.materials
    .map(({ name, unit }) => [oneLine(name), unit] as const)
    .filter(([name]) => name),
});

export type ReportNames = ReturnType<typeof namesOf>;

/** A name as one report spelt it. */
export type Use = Pick<ReportNames, 'id' | 'usedAt'> & { name: string };
export type Visit = Use & Omit<ReportNames, 'client' | 'materials'> & { siteKey: string; signerKey: string };

interface NameEntry<Kept> {
  key: string;
  folded: string;
  uses: Kept[];
}

/** Names by their `clientKey`, in the order in which they were first added. */
export class NameList<Kept extends Use> {
  private entries = new Map<string, NameEntry<Kept>>();
  /** One look at a block's text rules out all its names. */
  private blocks: { folded: string; entries: NameEntry<Kept>[] }[] = [];

  usesOf(key: string): Kept[] {
    return this.entries.get(key)?.uses ?? [];
  }

  add(key: string, use: Kept): void {
    (this.entries.get(key) ?? this.addEntry(key, use.name)).uses.push(use);
  }

  *filter(matches: (folded: string) => boolean) {
    for (const block of this.blocks) {
      if (matches(block.folded)) yield* block.entries.filter(({ folded }) => matches(folded));
    }
  }

  private addEntry(key: string, name: string): NameEntry<Kept> {
    const entry = { key, folded: foldText(name), uses: [] };
    const block = (this.blocks[Math.floor(this.entries.size / BLOCK_SIZE)] ??= { folded: '', entries: [] });
    block.folded += entry.folded;
    block.entries.push(entry);
    this.entries.set(key, entry);
    return entry;
  }
}

/** The names of reports that are added newest first, in as many steps as needed. */
export class UsedNames {
  readonly clients = new NameList<Visit>();
  readonly materials = new NameList<Use & { unit: string }>();
  private visitCounts = new Map<string, number>();
  private keyOf = memoize(clientKey);

  add({ id, usedAt, client, site, signer, email, language, materials }: ReportNames): void {
    const [siteKey, signerKey] = [this.keyOf(site), this.keyOf(signer ?? '')];
    const kindOfVisit = `${this.keyOf(client)}\n${siteKey}\n${signerKey}\n${!!email}`;
    const count = this.visitCounts.get(kindOfVisit) ?? 0;
    if (client && count < KEPT_USES) {
      this.visitCounts.set(kindOfVisit, count + 1);
      const visit = { id, usedAt, name: client, site, siteKey, signer, signerKey, email, language };
      this.clients.add(this.keyOf(client), visit);
    }
    for (const [name, unit] of materials) {
      const key = this.keyOf(name);
      const uses = this.materials.usesOf(key);
      if (uses.length < KEPT_USES && uses[0]?.id !== id) this.materials.add(key, { id, usedAt, name, unit });
    }
  }
}
