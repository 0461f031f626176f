import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { isAllowed } from '@/domain/limits';
import { sampleReport } from '@/domain/sampleReport';
import { contextOf } from '@/domain/signing';
import type { TemplateSettings } from '@/domain/templateEdits';
import { loadLogo } from '@/services/logos';
import { renderHtml } from '@/services/pdf/renderHtml';
import { reportDocument } from '@/services/pdf/reportDocument';

import { currentSetup, currentTranslator, useSession } from './session';
import { changeSetup } from './settings';
import { withinLimit } from './upgrade';

/** Free may change everything but the field layout. */
export function whenTemplateFits<Result>({ template }: TemplateSettings, action: () => Result) {
  const changesLayout = !isEqual(template.layout, currentSetup().template.layout);
  return withinLimit('ownLayout', changesLayout ? 1 : 0, action);
}

export async function saveTemplate(next: TemplateSettings): Promise<void> {
  await whenTemplateFits(next, () => changeSetup(() => next));
}

async function buildSamplePage(settings: TemplateSettings, pro: boolean): Promise<string> {
  const t = currentTranslator();
  const setup = { ...currentSetup(), ...settings };
  const report = sampleReport(setup, pro, useSession.getState().today, t);
  const context = contextOf(report, setup, pro);
  const logo = await loadLogo(context.company.logoUri);
  const document = reportDocument(report, context, setup.settings.language, logo);
  const sheets = document.sheets.map((sheet) => ({ ...sheet, stamp: t('sample.stamp') }));
  return renderHtml({ ...document, sheets }, { watermark: !isAllowed('cleanPdfs', pro) });
}

/** Nothing else can change under the open Template screen, and nothing is kept once it closes. */
export const samplePageQuery = (settings: TemplateSettings, pro: boolean) =>
  queryOptions({
    queryKey: ['samplePage', settings, pro],
    queryFn: () => buildSamplePage(settings, pro),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
