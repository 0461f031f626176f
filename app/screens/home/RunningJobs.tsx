import { useEffect, useState } from 'react';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { FlexItem, HStack } from '@/components/Stack';
import { oneLine } from '@/domain/formats';
import { reportNumber } from '@/domain/numbering';
import { findRunningJob } from '@/domain/runningJob';
import type { Report } from '@/domain/schemas';
import { companyNameIfSeveral } from '@/domain/setup';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { loadOpenEnded, stopRunningJob } from '@/stores/runningJobs';
import { setupOf, useSession } from '@/stores/session';

const TICK_MS = 15_000;

function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function RunningCard({ report, onOpen }: { report: Report; onOpen: () => unknown }) {
  const t = useTranslate();
  const { companies, technicians } = useSession(setupOf);
  const job = findRunningJob(report, useNow());
  if (!job) return null;

  const title = oneLine(report.clientName) || `${t('field.number')} ${reportNumber(report)}`;
  const working = technicians.filter(({ id }) => job.entries.some((entry) => entry.technicianId === id));
  const detail = [
    companyNameIfSeveral(companies, report.companyId),
    technicians.length > 1 && working.map(({ name }) => name).join(', '),
  ].filter(Boolean);
  return (
    <Card>
      <HStack wrap>
        <FlexItem minWidth={130}>
          <AppPressable testID="running-job" onPress={onOpen}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="detail" tone="primary">
              {t(job.sinceYesterday ? 'running.sinceYesterday' : 'running.since', { clock: job.since })}
            </AppText>
            {detail.length > 0 && (
              <AppText variant="small" tone="secondary">
                {detail.join(' · ')}
              </AppText>
            )}
          </AppPressable>
        </FlexItem>
        <Chip
          testID="running-stop"
          icon="stop"
          label={t('running.stop')}
          aria-label={`${t('running.stop')}: ${title}`}
          onPress={() => stopRunningJob(report.id, onOpen)}
        />
      </HStack>
    </Card>
  );
}

/** A card for each report in which someone is at work. The list below reports a failure to load. */
export function RunningJobs({ onOpen }: { onOpen: (reportId: string) => unknown }) {
  const today = useSession((session) => session.today);
  const { data: reports } = useStoredQuery(['running', today], () => loadOpenEnded(today));
  // A changed report gets a new card, which reads the clock afresh.
  return reports?.map((report) => (
    <RunningCard key={report.id + report.updatedAt} report={report} onOpen={() => onOpen(report.id)} />
  ));
}
