import type { Language } from '@/constants/languages';
import { RuleError } from '@/domain/ruleError';
import type { Company, Setup } from '@/domain/schemas';
import { upsert } from '@/domain/setup';
import { saveLogo } from '@/services/logos';

import { ensureDraftsSaved } from './draft';
import { currentSetup, repository, useSession } from './session';
import { withinLimit } from './upgrade';

export async function changeSetup(change: (setup: Setup) => Partial<Setup>): Promise<void> {
  useSession.setState({
    setup: await repository().live.updateSetup((setup) => ({ ...setup, ...change(setup) })),
  });
}

export const switchLanguage = (language: Language) =>
  changeSetup(({ settings }) => ({ settings: { ...settings, language } }));

export const whenCompanyFits = <Result>(action: () => Result) =>
  withinLimit('companies', currentSetup().companies.length + 1, action);

/**
 * A technician who was named after the company follows its renaming.
 * The old logo's file stays, since signed reports may print it.
 */
export async function saveCompany(
  company: Omit<Company, 'logoUri'>,
  logoPng: string | undefined,
): Promise<void> {
  const save = async () => {
    const logoUri = logoPng && (await saveLogo(logoPng));
    await changeSetup(({ companies, technicians }) => {
      const oldName = companies.find(({ id }) => id === company.id)?.name;
      return {
        companies: upsert(companies, { ...company, logoUri }),
        technicians: technicians.map((old) => (old.name === oldName ? { ...old, name: company.name } : old)),
      };
    });
  };
  await (currentSetup().companies.some(({ id }) => id === company.id) ? save() : whenCompanyFits(save));
}

export async function checkCompanyIsUnused(id: string): Promise<void> {
  await ensureDraftsSaved();
  if (await repository().reports.usesCompany(id)) throw new RuleError('companyInUse');
  if (currentSetup().companies.length === 1) throw new RuleError('lastCompany');
}

export async function deleteCompany(id: string): Promise<void> {
  await checkCompanyIsUnused(id);
  await changeSetup(({ companies }) => ({ companies: companies.filter((company) => company.id !== id) }));
}
