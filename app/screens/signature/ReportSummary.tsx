import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Fill, FlexItem, HStack } from '@/components/Stack';
import { FONTS, SPACE, TARGET, TYPE_SCALE } from '@/constants/tokens';
import { siteLine } from '@/domain/clients';
import { formatDay, formatShortHours, oneLine } from '@/domain/formats';
import { reportTitle } from '@/domain/labels';
import type { Report } from '@/domain/schemas';
import { sumEntries } from '@/domain/totals';
import { useMeasured } from '@/hooks/useMeasured';
import { makeStyles } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import type { Block } from '@/services/pdf/document';

import { briefItems, fitBriefs, shorten, type Brief, type BriefKind } from './briefs';
import { useLargeText } from './useLargeText';

const ICONS: Record<BriefKind, IconName> = {
  tasks: 'checkmark-done',
  notes: 'document-text-outline',
  materials: 'cube-outline',
};
const ICON_SIZE = 20;
const ROW_PADDING = 6;
/** Of the rows' type, on average. */
const CHARACTER_WIDTH = 7.6;
const MIN_LINE_LENGTH = 30;
const MAX_NAME_LENGTH = 60;
/** A longer client's name is set smaller. */
const SHORT_NAME_LENGTH = 22;

const useStyles = makeStyles((palette) => ({
  head: { paddingTop: SPACE.gutter, paddingBottom: SPACE.sm },
  headLine: { alignItems: 'flex-end', justifyContent: 'space-between', rowGap: 0 },
  // Where it wraps, the weighted hours stay next to the total.
  lastLine: { flexWrap: 'wrap-reverse' },
  row: { paddingVertical: ROW_PADDING, borderTopWidth: 1, borderColor: palette.hairline },
  words: { fontVariant: ['proportional-nums'] },
  more: { fontFamily: FONTS.semibold },
}));

function BriefRow({ kind, text, more }: Brief) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <HStack style={styles.row}>
      <Icon name={ICONS[kind]} size={ICON_SIZE} />
      <Fill>
        <AppText testID={`sign-${kind}`} variant="detail">
          {text}
          {more > 0 && <Text style={styles.more}>{` ${t('sign.andMore', { count: more })}`}</Text>}
        </AppText>
      </Fill>
    </HStack>
  );
}

function SummaryHead({ report }: { report: Report }) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const styles = useStyles();
  const { minutes, raw, weighted } = sumEntries(report.timeEntries);
  const client = oneLine(reportTitle(report, t));
  const site = siteLine(report);
  return (
    <>
      <HStack wrap style={styles.headLine}>
        <FlexItem minWidth={140}>
          <AppText variant={client.length > SHORT_NAME_LENGTH ? 'label' : 'strong'} style={styles.words}>
            {shorten(client, MAX_NAME_LENGTH)}
          </AppText>
          {site !== '' && (
            <AppText variant="small" tone="secondary" style={styles.words}>
              {shorten(site, MAX_NAME_LENGTH)}
            </AppText>
          )}
        </FlexItem>
        {minutes > 0 && (
          <AppText testID="sign-total" variant="figure" style={styles.words}>
            {formatShortHours(raw, language)}
          </AppText>
        )}
      </HStack>
      <HStack style={[styles.headLine, styles.lastLine]}>
        <AppText variant="small" tone="secondary" style={styles.words}>
          {formatDay(report.date)}
        </AppText>
        {weighted !== raw && (
          <AppText testID="sign-weighted" variant="tag" tone="secondary" style={styles.words}>
            {`${formatShortHours(weighted, language)} ${t('field.weightedShort')}`}
          </AppText>
        )}
      </HStack>
    </>
  );
}

interface ReportSummaryProps {
  report: Report;
  /** What the PDF will print. */
  blocks: Block[];
  /** The card says as much as fits this height, and never less than a line each on work and material. */
  room: number;
  onReadAll: () => void;
}

/** The whole job at a glance. */
export function ReportSummary({ report, blocks, room, onReadAll }: ReportSummaryProps) {
  const t = useTranslate();
  const styles = useStyles();
  const textScale = useTextScale();
  const largeText = useLargeText();
  const [head, measureHead] = useMeasured();
  const textWidth = (head?.width ?? 0) - ICON_SIZE - SPACE.sm;
  const briefs = fitBriefs(briefItems(blocks, t), {
    height: largeText ? Infinity : room - (head?.height ?? room) - TARGET.min,
    lineHeight: TYPE_SCALE.detail.lineHeight * textScale,
    rowPadding: 2 * ROW_PADDING + 1,
    lineLength: Math.max(MIN_LINE_LENGTH, Math.floor(textWidth / CHARACTER_WIDTH / textScale)),
  });
  return (
    <Card flush testID="sign-summary">
      <View style={styles.head} onLayout={measureHead}>
        <SummaryHead report={report} />
      </View>
      {briefs.map((brief) => (
        <BriefRow key={brief.kind} {...brief} />
      ))}
      <ListRow strong testID="sign-details" tone="primary" title={t('sign.readAll')} onPress={onReadAll} />
    </Card>
  );
}
