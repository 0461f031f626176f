import { AppText } from '@/components/AppText';
import { Card, Notice } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TotalFigures } from '@/components/TotalFigures';
import { leftOutNotice, sumByFunction, sumMaterials, type MissingReports } from '@/domain/clientSums';
import { formatQuantity, formatRate, formatShortHours } from '@/domain/formats';
import { entriesOf } from '@/domain/month';
import type { Report } from '@/domain/schemas';
import { contextOf } from '@/domain/signing';
import { sumEntries, type Totals } from '@/domain/totals';
import { useDisplayLanguage, useTranslate } from '@/hooks/useTranslate';
import { isPro, setupOf, useSession } from '@/stores/session';

interface SumProps {
  reports: Report[];
}

export function HoursSum({
  reports,
  missing,
  caption,
}: SumProps & { missing: MissingReports; caption: string }) {
  const notice = leftOutNotice(reports, missing, useTranslate());
  return (
    <Card>
      <AppText testID="client-summed" centered variant="tag" tone="secondary">
        {caption}
      </AppText>
      <TotalFigures idPrefix="client-" totals={sumEntries(entriesOf(reports))} />
      {notice && <Notice testID="client-incomplete" text={notice} />}
    </Card>
  );
}

export function FunctionSums({ reports }: SumProps) {
  const t = useTranslate();
  const language = useDisplayLanguage();
  const setup = useSession(setupOf);
  const sums = sumByFunction(reports, (report) => contextOf(report, setup, isPro()));
  const rates = ({ byRate }: Totals) =>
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
          detail={totals.weighted === totals.raw ? undefined : rates(totals)}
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
