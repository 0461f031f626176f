import uniq from 'lodash/uniq';

import { isComplete } from '@/domain/clients';
import { RuleError } from '@/domain/ruleError';
import { afterSharing } from '@/domain/signing';
import { loadLogo } from '@/services/logos';
import { clientDocument } from '@/services/pdf/clientDocument';

import { commitReports } from './bulkEdits';
import { contextFor, loadClientMonth, type ClientChoice } from './clientMonth';
import { ensureDraftsSaved } from './draft';
import { currentSetup, repository } from './session';

export interface ClientTarget extends ClientChoice {
  kind: 'client';
  reportIds: string[];
}

/** Of `reportIds` it prints those alone that are this client's, one company's and within the tier's history. */
export async function loadClientPrintable(target: ClientTarget) {
  await ensureDraftsSaved();
  const setup = currentSetup();
  const client = await loadClientMonth(target);
  const ids = new Set(target.reportIds);
  const ticked = client.reports.filter(({ id }) => ids.has(id));
  const company = setup.companies.find(({ id }) => id === ticked[0]?.companyId);
  if (!company) throw new RuleError('notFound');

  const reports = await Promise.all(
    ticked
      .filter(({ companyId }) => companyId === company.id)
      .map((report) => repository().reports.withImages(report)),
  );
  const logoNames = uniq([company.logoUri, ...reports.map((report) => contextFor(report).company.logoUri)]);
  const logos = new Map(await Promise.all(logoNames.map(async (uri) => [uri, await loadLogo(uri)] as const)));
  // An incomplete draft prints as such and cannot be signed on paper, so it stays a draft.
  const complete = reports.filter((report) => isComplete(report, contextFor(report)));
  const issued = new Map(complete.map((report) => [report.id, report]));
  return {
    document: clientDocument(
      { ...client, month: target.choice.month, company, reports, contextFor, logos },
      setup,
    ),
    recipient: reports
      .map((report) => report.clientEmail.trim())
      .filter(Boolean)
      .at(-1),
    onShared: () =>
      commitReports([...issued.keys()], (report) => {
        const printed = issued.get(report.id);
        return printed ? afterSharing(report, printed, contextFor(printed)) : report;
      }),
  };
}
