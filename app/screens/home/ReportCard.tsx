import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { useCardStyles } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { STATUS_TONES, StatusLabel } from '@/components/StatusTag';
import { Tag } from '@/components/Tag';
import { SPACE } from '@/constants/tokens';
import { siteLine } from '@/domain/clients';
import { formatShortHours } from '@/domain/formats';
import { dayTitle, reportReference, reportTitle } from '@/domain/labels';
import type { MatchReason } from '@/domain/matchReasons';
import { companyNameIfSeveral } from '@/domain/setup';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { useAppLanguage, useTranslate } from '@/hooks/useTranslate';
import type { ListedReport } from '@/stores/reportList';
import { useSession } from '@/stores/session';

const REASON_ICONS: Record<MatchReason['field'], IconName> = {
  orderReference: 'pricetag-outline',
  signerName: 'create-outline',
  materials: 'cube-outline',
  notes: 'chatbox-outline',
};

const useStyles = makeStyles(() => ({
  card: { gap: 2, paddingLeft: 20 },
  stripe: {
    position: 'absolute',
    left: SPACE.sm,
    top: SPACE.gutter,
    bottom: SPACE.gutter,
    width: 4,
    borderRadius: 2,
  },
  line: { alignItems: 'flex-start', justifyContent: 'space-between', rowGap: 2 },
  status: { marginLeft: 'auto', maxWidth: '100%' },
  note: { gap: 6, paddingTop: SPACE.xs },
}));

function Reason({ field, excerpt }: MatchReason) {
  return (
    <HStack testID="match-reason" style={useStyles().note}>
      <Icon name={REASON_ICONS[field]} size={16} />
      <Fill>
        <AppText variant="detail">
          {excerpt.map(({ text, isHit }, index) =>
            isHit ? <AppText key={index} variant="label" tone="primary">{`${text} `}</AppText> : `${text} `,
          )}
        </AppText>
      </Fill>
    </HStack>
  );
}

export interface CardActions {
  onOpen: (reportId: string) => unknown;
  onMenu: (report: ListedReport) => void;
}

export const ReportCard = memo(function ReportCard({
  report,
  onOpen,
  onMenu,
}: CardActions & { report: ListedReport }) {
  const t = useTranslate();
  const styles = useStyles();
  const companies = useSession((session) => session.setup?.companies) ?? [];
  const company = companyNameIfSeveral(companies, report.companyId);
  const site = siteLine(report);
  return (
    <AppPressable
      testID="report-row"
      accessibilityActions={[{ name: 'longpress', label: t('common.menu') }]}
      onAccessibilityAction={() => onMenu(report)}
      onLongPress={() => onMenu(report)}
      onPress={() => onOpen(report.id)}
      style={[useCardStyles().card, styles.card]}
    >
      <View style={[styles.stripe, { backgroundColor: usePalette()[STATUS_TONES[report.status]] }]} />
      <HStack wrap style={styles.line}>
        <FlexItem minWidth={140}>
          <AppText variant="strong">{reportTitle(report, t)}</AppText>
        </FlexItem>
        <AppText variant="strong" tone={report.hasUnfinishedTime ? 'warning' : 'text'}>
          {formatShortHours(report.hours, useAppLanguage())}
        </AppText>
      </HStack>
      {(site !== '' || company || report.billed) && (
        <HStack wrap style={styles.line}>
          <FlexItem minWidth={140}>
            {site !== '' && (
              <AppText variant="detail" tone="secondary">
                {site}
              </AppText>
            )}
            {!!company && (
              <AppText variant="small" tone="secondary">
                {company}
              </AppText>
            )}
          </FlexItem>
          {report.billed && <Tag label={t('billed.yes')} tone="secondary" />}
        </HStack>
      )}
      <HStack wrap style={styles.line}>
        <AppText variant="small" tone="secondary">
          {`${reportReference(report, t)} · ${dayTitle(report.date, t)}`}
        </AppText>
        <View style={styles.status}>
          <StatusLabel status={report.status} signed={report.signed} />
        </View>
      </HStack>
      {report.hasUnfinishedTime && (
        <HStack testID="unfinished-mark" style={styles.note}>
          <Icon name="time-outline" color="warning" size={16} />
          <Fill>
            <AppText variant="small" tone="warning">
              {t('home.unfinished')}
            </AppText>
          </Fill>
        </HStack>
      )}
      {report.reasons.map((reason, index) => (
        <Reason key={index} {...reason} />
      ))}
    </AppPressable>
  );
}, isEqual);
