import { memo } from 'react';

import { ListRow } from '@/components/ListRow';
import { CheckRow } from '@/components/Rows';
import { SPACE } from '@/constants/tokens';
import { shortcomingOf } from '@/domain/clients';
import { formatDuration, oneLine } from '@/domain/formats';
import { dayTitle } from '@/domain/labels';
import { hasUnfinishedTime } from '@/domain/month';
import { reportNumber } from '@/domain/numbering';
import type { Report } from '@/domain/schemas';
import { sumMinutes } from '@/domain/totals';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { contextFor } from '@/stores/clientMonth';

import { openInEditor } from '../openInEditor';
import type { TabProps } from '../routes';
import { DetailLine } from './DetailLine';

const useStyles = makeStyles(() => ({
  // The target reaches into the card's padding, so that the box lines up with the site above it.
  box: { marginLeft: -SPACE.md, paddingLeft: SPACE.md - 2 },
}));

type ClientReportRowProps = TabProps & {
  report: Report;
  ticked: boolean;
  onTick: (reports: Report[], ticked: boolean) => void;
};

export const ClientReportRow = memo(function ClientReportRow({
  report,
  ticked,
  onTick,
  navigation,
}: ClientReportRowProps) {
  const t = useTranslate();
  const styles = useStyles();
  const number = t('report.number', { number: reportNumber(report) });
  const day = dayTitle(report.date, t);
  const shortcoming = shortcomingOf(report, contextFor(report));
  return (
    <ListRow
      testID="client-report"
      title={day}
      figure={formatDuration(sumMinutes(report.timeEntries))}
      figureTone={hasUnfinishedTime(report) ? 'warning' : undefined}
      onPress={() => openInEditor(navigation, report)}
      before={
        <CheckRow
          hideLabel
          testID="client-tick"
          label={`${number}, ${day}`}
          checked={ticked}
          style={styles.box}
          onPress={() => onTick([report], !ticked)}
        />
      }
    >
      <DetailLine
        text={[number, oneLine(report.orderReference)].filter(Boolean).join(' · ')}
        tags={[
          shortcoming && { label: t(shortcoming) },
          !!report.billedAt && { testID: 'billed-tag', label: t('billed.yes'), tone: 'success' },
        ]}
      />
    </ListRow>
  );
});
