import { isBlank } from '@/domain/formats';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';

import { commitReport } from './draft';
import { showToast } from './feedback';
import { currentTranslator } from './session';

type Mark = Report['billedAt'];

async function changeMarks(ids: string[], markOf: (report: Report) => Mark): Promise<void> {
  for (const id of ids) await commitReport(id, (report) => ({ ...report, billedAt: markOf(report) }));
}

/** The user's own mark, outside the signature lock. Says what changed, and offers to undo just that. */
export async function setBilled(ids: string[], billed: boolean): Promise<void> {
  const now = new Date().toISOString();
  const earlier = new Map<string, Mark>();
  let lackedClient = false;
  await changeMarks(ids, ({ id, billedAt, clientName }) => {
    if (billed === Boolean(billedAt)) return billedAt;
    if (billed && isBlank(clientName)) return void (lackedClient = true);
    earlier.set(id, billedAt);
    return billed ? now : undefined;
  });
  if (earlier.size === 0) {
    if (lackedClient) throw new RuleError('billNeedsClient');
    return;
  }
  showToast({
    message: currentTranslator()(billed ? 'billed.marked' : 'billed.unmarked', { count: earlier.size }),
    tone: 'success',
    undo: () => changeMarks([...earlier.keys()], ({ id }) => earlier.get(id)),
  });
}
