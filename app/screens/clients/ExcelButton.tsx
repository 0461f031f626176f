import { ActionButton } from '@/components/ActionButton';
import type { MonthSheet } from '@/domain/month';
import { useTranslate } from '@/hooks/useTranslate';
import { shareMonthWorkbook } from '@/stores/workbook';

export function ExcelButton({ sheet }: { sheet: MonthSheet | undefined }) {
  const t = useTranslate();
  return (
    <ActionButton
      narrow
      kind="tinted"
      testID="month-excel"
      label={t('excel.share')}
      disabled={!sheet || sheet.reports.length + sheet.absences.length === 0}
      onPress={() => sheet && shareMonthWorkbook(sheet)}
    />
  );
}
