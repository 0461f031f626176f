import { reportSchema, setupSchema, type Report, type Setup } from '@/domain/schemas';

import { reportToFormat2, setupToFormat2 } from './toFormat2';

/** Checks a record against its format's frozen schema, and gives it in the next format. */
interface Migration {
  setup(record: unknown): unknown;
  report(record: unknown, setup: Setup): unknown;
}

/** For the store and for backups. The first leads from format 1 to 2. */
const MIGRATIONS: Migration[] = [{ setup: setupToFormat2, report: reportToFormat2 }];

export const CURRENT_FORMAT = MIGRATIONS.length + 1;

const stepsFrom = (format: number) => MIGRATIONS.slice(format - 1);

// Both end in today's schema, so what they return can be stored and read back. They throw a ZodError.

export const migrateSetup = (record: unknown, format: number): Setup =>
  setupSchema.parse(stepsFrom(format).reduce((setup, step) => step.setup(setup), record));

export const migrateReport = (record: unknown, format: number, setup: Setup): Report =>
  reportSchema.parse(stepsFrom(format).reduce((report, step) => step.report(report, setup), record));
