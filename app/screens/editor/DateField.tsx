import { memo } from 'react';

import { Notice } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { FlexItem, HStack } from '@/components/Stack';
import { shiftDay } from '@/domain/calendar';
import { useTranslate } from '@/hooks/useTranslate';
import { setDetails } from '@/stores/reportEdits';
import { useSession } from '@/stores/session';

import { useReportId, useReportSelector } from './editorState';

export const DateField = memo(function DateField() {
  const t = useTranslate();
  const reportId = useReportId();
  const today = useSession((session) => session.today);
  const date = useReportSelector((report) => report.date);
  const setDate = (picked: string) => setDetails(reportId, { date: picked });
  const shortcut = date === today ? 'yesterday' : 'today';
  return (
    <>
      <HStack wrap>
        <FlexItem minWidth={190}>
          <DayPicker label={t('field.date')} day={date} onPick={setDate} />
        </FlexItem>
        <Chip
          testID={`date-${shortcut}`}
          label={t(`calendar.${shortcut}`)}
          onPress={() => setDate(shortcut === 'today' ? today : shiftDay(today, -1))}
        />
      </HStack>
      {date > today && <Notice testID="future-date" text={t('editor.futureDate')} />}
    </>
  );
});
