import { AppText } from '@/components/AppText';
import { Card, Notice } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TotalFigures } from '@/components/TotalFigures';
import { leftOutNotice, sumByFunction, sumMaterials } from '@/domain/clientSums';
import { formatQuantity, formatRate, formatShortHours } from '@/domain/formats';
import { entriesOf } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { sumEntries, type Totals } from '@/domain/totals';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import { contextFor, type ClientMonth } from '@/stores/clientMonth';

interface SumProps {
  reports: Report[];
}

/** It keeps its lines whatever is ticked, so that the rows below stay under the finger. */
export function HoursSum({ reports, client }: SumProps & { client: ClientMonth }) {
  const t = useTranslate();
  const all = client.reports.length;
  const totals = sumEntries(entriesOf(reports));
  const byRate = sumEntries(entriesOf(client.reports)).byRate.map(
    ({ rate }) =>
      totals.byRate.find((hours) => hours.rate === rate) ?? { rate, minutes: 0, raw: 0, weighted: 0 },
  );
  const counted =
    reports.length < all
      ? t('clients.someReports', { ticked: reports.length, all })
      : t('count.reports', { count: all });
  const isPartial = !!leftOutNotice(reports, client.missing, t);
  const missingReports = leftOutNotice([], client.missing, t);
  return (
    <Card>
      <AppText testID="client-summed" centered variant="tag" tone={isPartial ? 'warning' : 'secondary'}>
        {isPartial ? `${counted} · ${t('month.incompleteShort')}` : counted}
      </AppText>
      <TotalFigures idPrefix="client-" totals={{ ...totals, byRate }} />
      {missingReports && <Notice testID="client-incomplete" text={missingReports} />}
    </Card>
  );
}

export function FunctionSums({ reports }: SumProps) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const sums = sumByFunction(reports, contextFor);
  const ratesText = ({ byRate }: Totals) =>
    byRate
      .map(({ rate, raw }) =>
        t('month.atRate', { hours: formatShortHours(raw, language), rate: formatRate(rate) }),
      )
      .join(' · ');
  if (sums.length === 0) return null;
  return (
    <Card flush icon="people-outline" title={t('clients.byFunction')}>
      {sums.map(({ name, totals }) => (
        <ListRow
          key={name}
          testID="client-function"
          title={name || t('clients.noFunction')}
          detail={totals.weighted === totals.raw ? undefined : ratesText(totals)}
          figure={formatShortHours(totals.raw, language)}
        />
      ))}
    </Card>
  );
}

export function MaterialSums({ reports }: SumProps) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const sums = sumMaterials(reports, language);
  if (sums.length === 0) return null;
  return (
    <Card flush icon="cube-outline" title={t('block.materials')}>
      {sums.map(({ name, quantity, unit }) => (
        <ListRow
          key={`${name}\n${unit}`}
          testID="client-material"
          title={name}
          figure={`${formatQuantity(quantity, language)} ${unit}`.trim()}
        />
      ))}
    </Card>
  );
}
