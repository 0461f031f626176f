import { hasClient } from '@/domain/clients';
import { RuleError } from '@/domain/ruleError';
import type { Report } from '@/domain/schemas';

import { commitReports } from './bulkEdits';
import { showToast } from './feedback';
import { currentTranslator } from './session';

type Mark = Report['billedAt'];

const changeMarks = (ids: string[], markOf: (report: Report) => Mark) =>
  commitReports(ids, (report) => ({ ...report, billedAt: markOf(report) }));

/** The user's own mark, outside the signature lock. Says what changed, and offers to undo just that. */
export async function setBilled(ids: string[], billed: boolean, subject = ids[0]): Promise<void> {
  const now = new Date().toISOString();
  const earlier = new Map<string, Mark>();
  await changeMarks(ids, (report) => {
    if (billed === Boolean(report.billedAt)) return report.billedAt;
    if (billed && !hasClient(report)) throw new RuleError('billNeedsClient');
    earlier.set(report.id, report.billedAt);
    return billed ? now : undefined;
  });
  if (earlier.size === 0) return;
  showToast({
    message: currentTranslator()(billed ? 'billed.marked' : 'billed.unmarked', { count: earlier.size }),
    tone: 'success',
    subject,
    undo: () => changeMarks([...earlier.keys()], ({ id }) => earlier.get(id)),
  });
}
