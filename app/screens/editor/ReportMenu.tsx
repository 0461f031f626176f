import { useState } from 'react';

import { LANGUAGE_OPTIONS } from '@/components/languageOptions';
import { HeaderMenu, OptionSheet } from '@/components/Menus';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { hasClient } from '@/domain/clients';
import { UNNUMBERED, wasIssued } from '@/domain/numbering';
import { customerLanguage, isSigned } from '@/domain/report';
import { useTranslate } from '@/hooks/useTranslate';
import { setBilled } from '@/stores/billed';
import { handOver } from '@/stores/crewEdits';
import { showToast } from '@/stores/feedback';
import { setDetails } from '@/stores/reportEdits';
import { repeatForToday } from '@/stores/reportLifecycle';
import { confirmDeletion, moveToCompany } from '@/stores/reportQuestions';
import { setupOf, useSession } from '@/stores/session';

import { useReportId, useReportSelector } from './editorState';

const optionsOf = (records: { id: string; name: string }[], testID: string) =>
  records.map(({ id, name }) => ({ value: id, label: name, testID }));

interface ReportMenuProps {
  title: string;
  onRepeated: (copyId: string) => unknown;
  onDeleted: () => void;
}

export function ReportMenu({ title, onRepeated, onDeleted }: ReportMenuProps) {
  const t = useTranslate();
  const id = useReportId();
  const setup = useSession(setupOf);
  const [sheet, setSheet] = useState<'language' | 'company' | 'technician'>();
  const closeSheet = () => setSheet(undefined);
  const { stored, signed, issued, billed, billable, language, companyId, soloId } = useReportSelector(
    (report) => ({
      stored: report.number !== UNNUMBERED,
      signed: isSigned(report),
      issued: wasIssued(report),
      billed: !!report.billedAt,
      billable: hasClient(report),
      language: customerLanguage(report, setup),
      companyId: report.companyId,
      soloId: report.technicianIds.length === 1 ? report.technicianIds[0] : undefined,
    }),
  );
  const people = setup.technicians.filter((person) => person.active || person.id === soloId);
  return (
    <>
      <HeaderMenu
        testID="report-menu"
        title={title}
        items={[
          stored && {
            testID: 'repeat-report',
            icon: 'copy-outline',
            label: t('editor.repeat'),
            onPress: () => repeatForToday(id, onRepeated),
          },
          !signed && {
            testID: 'report-language',
            icon: 'language-outline',
            label: t('editor.reportLanguage'),
            detail: LANGUAGE_NAMES[language],
            onPress: () => setSheet('language'),
          },
          setup.companies.length > 1 && {
            testID: 'report-company',
            icon: issued ? 'lock-closed-outline' : 'business-outline',
            label: t('field.company'),
            detail: setup.companies.find((company) => company.id === companyId)?.name,
            onPress: () =>
              issued
                ? showToast({ message: t('rule.cannotMove'), tone: 'secondary', subject: id })
                : setSheet('company'),
          },
          !signed &&
            !!soloId &&
            people.length > 1 && {
              testID: 'hand-over',
              icon: 'swap-horizontal',
              label: t('editor.handOverTo'),
              onPress: () => setSheet('technician'),
            },
          stored &&
            (billed || billable) && {
              testID: 'mark-billed',
              icon: 'receipt-outline',
              label: t(billed ? 'billed.unmark' : 'billed.mark'),
              onPress: () => setBilled([id], !billed),
            },
          stored && {
            testID: 'delete-report',
            icon: 'trash-outline',
            label: t('editor.deleteReport'),
            destructive: true,
            onPress: async () => (await confirmDeletion(id)) && onDeleted(),
          },
        ]}
      />
      {sheet === 'language' && (
        <OptionSheet
          title={t('editor.reportLanguage')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onPick={(picked) => setDetails(id, { language: picked })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'company' && (
        <OptionSheet
          title={t('field.company')}
          options={optionsOf(setup.companies, 'company-option')}
          value={companyId}
          onPick={(picked) => moveToCompany(id, picked)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'technician' && !!soloId && (
        <OptionSheet
          title={t('editor.handOverTo')}
          options={optionsOf(people, 'technician-option')}
          value={soloId}
          onPick={(picked) => handOver(id, soloId, picked)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
