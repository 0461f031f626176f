import pick from 'lodash/pick';

import { CLIENT_FIELDS } from './enums';
import { isBlank } from './formats';
import type { Report, ReportPatch } from './schemas';
import type { ClientSuggestion } from './suggestions';

export type ClientDetails = Partial<Pick<Report, (typeof CLIENT_FIELDS)[number]>>;

const EMPTY_DETAILS = { siteAddress: '', clientEmail: '', language: undefined };

/** Among several sites the app does not guess. */
export const rememberedDetails = (client: ClientSuggestion | undefined): ClientDetails => ({
  siteAddress: client?.sites.length === 1 ? client.sites[0]?.name : undefined,
  clientEmail: client?.email,
  language: client?.language,
});

export const filledDetails = (report: Report): ClientDetails => pick(report, report.autoFilled ?? []);

/** Puts a client's details in place of what is empty or was filled in for another. What was typed stays. */
export function fillClientDetails(report: Report, details: ClientDetails): ReportPatch {
  const replaceable = CLIENT_FIELDS.filter(
    (field) => report.autoFilled?.includes(field) || isBlank(report[field] ?? ''),
  );
  return {
    ...Object.fromEntries(replaceable.map((field) => [field, details[field] ?? EMPTY_DETAILS[field]])),
    autoFilled: replaceable.filter((field) => details[field]),
  };
}
