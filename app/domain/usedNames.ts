import memoize from 'lodash/memoize';

import { clientKey } from './clientKey';
import { oneLine } from './formats';
import type { Report } from './schemas';
import { foldText } from './textMatch';

/** Two of each, so that any one report can be left out without gathering again. */
const KEPT_USES = 2;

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

/** By `clientKey`, the last used first. */
export type NameList<Kept extends Use> = Map<string, { key: string; folded: string; uses: Kept[] }>;

/** The names of reports that are added newest first, in as many steps as needed. */
export class UsedNames {
  readonly clients: NameList<Visit> = new Map();
  readonly materials: NameList<Use & { unit: string }> = new Map();
  private visitCounts = new Map<string, number>();
  private keyOf = memoize(clientKey);

  add({ id, usedAt, client, site, signer, email, language, materials }: ReportNames): void {
    const [siteKey, signerKey] = [this.keyOf(site), this.keyOf(signer ?? '')];
    const kindOfVisit = `${this.keyOf(client)}\n${siteKey}\n${signerKey}\n${!!email}`;
    const count = this.visitCounts.get(kindOfVisit) ?? 0;
    if (client && count < KEPT_USES) {
      this.visitCounts.set(kindOfVisit, count + 1);
      const visit = { id, usedAt, name: client, site, siteKey, signer, signerKey, email, language };
      this.usesOf(this.clients, client).push(visit);
    }
    for (const [name, unit] of materials) {
      const uses = this.usesOf(this.materials, name);
      if (uses.length < KEPT_USES && uses[0]?.id !== id) uses.push({ id, usedAt, name, unit });
    }
  }

  private usesOf<Kept extends Use>(list: NameList<Kept>, name: string): Kept[] {
    const key = this.keyOf(name);
    const entry = list.get(key) ?? { key, folded: foldText(name), uses: [] };
    list.set(key, entry);
    return entry.uses;
  }
}
