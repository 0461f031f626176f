import uniq from 'lodash/uniq';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { HStack } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { Tag } from '@/components/Tag';
import { SPACE } from '@/constants/tokens';
import { formatDuration, formatRate } from '@/domain/formats';
import { reportTitle } from '@/domain/labels';
import { hasUnfinishedTime } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { technicianName } from '@/domain/setup';
import { hasSurcharge, sumEntries } from '@/domain/totals';
import { makeStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { useTranslate } from '@/hooks/useTranslate';
import { clockTimes } from '@/services/pdf/monthDays';
import { setupOf, useSession } from '@/stores/session';

const MAX_INLINE_SCALE = 1.15;

const useStyles = makeStyles(() => ({
  details: { rowGap: 2, marginTop: -2 },
  rates: { gap: SPACE.xs, maxWidth: '100%' },
}));

interface ReportLineProps {
  report: Report;
  /** Where the month is several people's, their names take the place of the clock times. */
  named: boolean;
  divided: boolean;
  onPress: () => unknown;
}

export function ReportLine({ report, named, ...row }: ReportLineProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { technicians } = useSession(setupOf);
  const totals = sumEntries(report.timeEntries);
  const duration = formatDuration(totals.minutes);
  // At large text the client's name needs the whole line.
  const stacked = useTextScale() > MAX_INLINE_SCALE;
  const details = named
    ? uniq(report.timeEntries.map(({ technicianId }) => technicianName(technicians, technicianId)))
    : clockTimes(report.timeEntries);
  return (
    <ListRow
      {...row}
      testID="month-row"
      icon={false}
      title={reportTitle(report, t)}
      figure={stacked ? undefined : duration}
    >
      <HStack wrap style={styles.details}>
        {stacked && <AppText variant="strong">{duration}</AppText>}
        {details.length > 0 && (
          <AppText variant="small" tone="secondary">
            {details.join(', ')}
          </AppText>
        )}
        <StatusTag report={report} />
        {hasSurcharge(totals) && (
          <HStack wrap style={styles.rates}>
            {totals.byRate.map((hours) => (
              <Tag
                key={hours.rate}
                tone={hours.rate === 100 ? 'secondary' : 'primary'}
                label={t('month.atRate', {
                  hours: formatDuration(hours.minutes),
                  rate: formatRate(hours.rate),
                })}
              />
            ))}
          </HStack>
        )}
        {hasUnfinishedTime(report) && <Tag testID="day-unfinished" label={t('month.incompleteShort')} />}
      </HStack>
    </ListRow>
  );
}
