import isEqual from 'lodash/isEqual';

import { contentOf, reportCaption } from '@/domain/report';
import type { Report } from '@/domain/schemas';

import { ask } from './feedback';
import { currentTranslator } from './session';

/** Whether an invoice may rest on what changes. The language and the client's e-mail are no part of that. */
export const changesBilledContent = (before: Report, after: Report) =>
  !!before.billedAt &&
  (before.companyId !== after.companyId || !isEqual(contentOf(before), contentOf(after)));

export function askToChangeBilled(report: Report): Promise<boolean> {
  const t = currentTranslator();
  return ask({
    title: t('editor.billedTitle'),
    subject: reportCaption(report),
    message: t('editor.billedWarning'),
    confirm: t('editor.change'),
  });
}
