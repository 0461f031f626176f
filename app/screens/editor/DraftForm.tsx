import { memo } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOnceTrue } from '@/hooks/useOnceTrue';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { setDetails } from '@/stores/reportEdits';

import { ClientFields } from './ClientFields';
import { CompanyLine } from './CompanyLine';
import { CrewChips } from './CrewChips';
import { DateField } from './DateField';
import { useReportId, useReportSelector } from './editorState';
import { MaterialCard } from './MaterialCard';
import { MoreDetails } from './MoreDetails';
import { TimeCard } from './TimeCard';
import { WorkCard } from './WorkCard';

const REPORT_TYPES = ['site', 'day'] as const;

const TypeSwitch = memo(function TypeSwitch() {
  const t = useTranslate();
  const reportId = useReportId();
  const type = useReportSelector((report) => report.type);
  return (
    <SegmentedControl
      options={REPORT_TYPES.map((value) => ({
        value,
        label: t(`reportType.${value}`),
        testID: `type-${value}`,
      }))}
      value={type}
      onPick={(picked) => setDetails(reportId, { type: picked })}
    />
  );
});

interface DraftFormProps {
  /** A daily timesheet starts with date, times, client and note, and whatever else it holds. */
  short: boolean;
  onExpand: () => void;
}

/** Renders again when the suggestions arrive, so the parts that take none are memoised. */
export const DraftForm = memo(function DraftForm({ short, onExpand }: DraftFormProps) {
  const t = useTranslate();
  const reportId = useReportId();
  const suggestions = useSuggestions(reportId);
  const type = useReportSelector((report) => report.type);
  const hasMaterial = useOnceTrue(useReportSelector((report) => report.materials.length > 0));
  const client = <ClientFields suggestions={suggestions} short={short} />;
  const details = <MoreDetails short={short} />;
  return (
    <>
      <TypeSwitch />
      <Card>
        <CompanyLine />
        {type === 'site' && client}
        <DateField />
        <CrewChips />
        {type === 'site' && details}
      </Card>
      <TimeCard suggestions={suggestions} />
      {type === 'day' && (
        <Card>
          {client}
          {details}
        </Card>
      )}
      {(!short || hasMaterial) && <MaterialCard suggestions={suggestions} />}
      <WorkCard suggestions={suggestions} short={short} />
      {short && (
        <Card flush>
          <ListRow
            strong
            testID="whole-form"
            divided={false}
            tone="primary"
            icon="chevron-down"
            title={t('editor.wholeForm')}
            detail={t('editor.wholeFormDetail')}
            onPress={onExpand}
          />
        </Card>
      )}
    </>
  );
});
