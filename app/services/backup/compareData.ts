import differenceBy from 'lodash/differenceBy';

import { isSigned } from '@/domain/report';
import type { Absence, Report, Setup } from '@/domain/schemas';

import { recordError } from '../errorLog';
import type { Generation } from '../storage/generation';

export interface Counts {
  reports: number;
  companies: number;
  technicians: number;
}

/** What the user is asked about before data is replaced. */
export interface Comparison {
  /** When the incoming data was current. */
  date?: string;
  incoming: Counts;
  /** Undefined before onboarding. */
  current?: Counts;
  /** What is on the phone that the incoming data lacks, or has in an older state. */
  lost: { signed: number; unsigned: number; absences: number };
}

/** How far a report has come. The clock counts last, since it may have been wrong. */
const progressOf = (report: Report) => [
  report.revision,
  Number(isSigned(report)),
  Math.max(Date.parse(report.updatedAt), Date.parse(report.billedAt ?? report.updatedAt)),
];

const isAhead = (own: number[], other: number[]) =>
  (own.map((step, n) => step - (other[n] ?? 0)).find(Boolean) ?? 0) > 0;

const countsOf = ({ companies, technicians }: Setup, reports: number): Counts => ({
  reports,
  companies: companies.length,
  technicians: technicians.length,
});

export async function compareData(
  current: Generation | undefined,
  incoming: {
    setup: Setup;
    pages: AsyncIterable<Report[]> | Report[][];
    absences?: Absence[];
    date?: string;
  },
): Promise<Comparison> {
  const known = new Map<string, number[]>();
  for await (const page of incoming.pages)
    for (const report of page) known.set(report.id, progressOf(report));

  const absences = await current?.collections.list('absences').catch(recordError);
  const lost = {
    signed: 0,
    unsigned: 0,
    absences: differenceBy(absences, incoming.absences ?? [], JSON.stringify).length,
  };
  for await (const page of current?.reports.pageByPage() ?? []) {
    for (const report of page) {
      const theirs = known.get(report.id) ?? [];
      if (!isAhead(progressOf(report), theirs)) continue;
      const losesSignature =
        isSigned(report) || report.earlierVersions.some(({ revision }) => isAhead([revision, 1], theirs));
      lost[losesSignature ? 'signed' : 'unsigned']++;
    }
  }
  return {
    date: incoming.date,
    incoming: countsOf(incoming.setup, known.size),
    current: current && countsOf(current.setup, current.reports.count),
    lost,
  };
}
