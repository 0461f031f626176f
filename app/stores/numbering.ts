import { nextNumber } from '@/domain/numbering';
import { nextNumberError } from '@/domain/numberingInput';
import { RuleError } from '@/domain/ruleError';

import { currentSetup, repository } from './session';

export const nextNumberOf = (companyId: string) => nextNumber(repository().reports.counters, companyId);

/** The counter only rises, so that no number is given twice. */
export async function setNextNumber(companyId: string, number: number): Promise<void> {
  if (!currentSetup().companies.some(({ id }) => id === companyId)) throw new RuleError('notFound');
  const error = nextNumberError(number, nextNumberOf(companyId));
  if (error) throw error;
  await repository().reports.raiseCounters({ [companyId]: number });
}
