import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { FlexItem, HStack } from '@/components/Stack';
import { Card } from '@/components/Card';
import { Chip, ChipStrip, NameChips } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { TextField } from '@/components/TextField';
import { INPUT_LIMITS } from '@/constants/inputLimits';
import { shiftDay } from '@/domain/calendar';
import { lacksClient } from '@/domain/report';
import { daySchema } from '@/domain/schemas';
import { findClient, filterByQuery, type Suggestions } from '@/domain/suggestions';
import { useTranslate } from '@/hooks/useTranslate';
import { chooseClient, setDetails, toggleTechnician } from '@/stores/reportEdits';
import { setupOf, useSession } from '@/stores/session';

import { useDraftSelector, useReportId, useReportSelector } from './editorState';

export function HeadCard({ suggestions }: { suggestions: Suggestions }) {
  const t = useTranslate();
  const reportId = useReportId();
  const { companies, technicians } = useSession(setupOf);
  const today = useSession((session) => session.today);
  const head = useReportSelector(({ type, date, companyId, clientName, siteAddress, technicianIds }) => ({
    type,
    date,
    companyId,
    clientName,
    siteAddress,
    technicianIds,
  }));
  const clientMissing = useDraftSelector((draft) => !!draft.validationIssue && lacksClient(draft.report));
  const site = useRef<TextInput>(null);
  const sites = findClient(suggestions, head.clientName)?.sites ?? [];
  const people = technicians.filter(({ id, active }) => active || head.technicianIds.includes(id));
  function startNewSite() {
    setDetails(reportId, { siteAddress: '' });
    site.current?.focus();
  }
  return (
    <Card>
      <HStack wrap style={{ alignItems: 'stretch' }}>
        {(['site', 'day'] as const).map((type) => (
          <FlexItem key={type} minWidth={122}>
            <Chip
              grow
              testID={`type-${type}`}
              label={t(`reportType.${type}`)}
              selected={type === head.type}
              onPress={() => setDetails(reportId, { type })}
            />
          </FlexItem>
        ))}
      </HStack>
      <HStack wrap>
        {(
          [
            ['today', today],
            ['yesterday', shiftDay(today, -1)],
          ] as const
        ).map(([name, date]) => (
          <Chip
            grow
            key={name}
            testID={`date-${name}`}
            label={t(`calendar.${name}`)}
            selected={date === head.date}
            onPress={() => setDetails(reportId, { date })}
          />
        ))}
        <DayPicker
          label={t('field.date')}
          day={head.date}
          onPick={(date) => daySchema.safeParse(date).success && setDetails(reportId, { date })}
        />
      </HStack>
      {companies.length > 1 && (
        <ChipStrip>
          {companies.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === head.companyId}
              onPress={() => setDetails(reportId, { companyId: id })}
            />
          ))}
        </ChipStrip>
      )}
      <TextField
        multiline
        testID="client-name"
        autoCapitalize="words"
        autoCorrect={false}
        label={t('field.client')}
        value={head.clientName}
        error={clientMissing && t('common.required')}
        onChangeText={(clientName) =>
          setDetails(reportId, { clientName: clientName.replace(/[\r\n]+/g, ' ') })
        }
        onNext={() => site.current?.focus()}
      />
      <NameChips
        testID="client-suggestion"
        items={filterByQuery(suggestions.clients, head.clientName)}
        onPick={({ name }) => chooseClient(reportId, suggestions, name)}
      />
      <TextField
        multiline
        ref={site}
        testID="site-address"
        maxLength={INPUT_LIMITS.address}
        label={t('field.site')}
        value={head.siteAddress}
        onChangeText={(siteAddress) => setDetails(reportId, { siteAddress })}
      />
      <ChipStrip>
        {sites.some(({ name }) => name === head.siteAddress) && (
          <Chip testID="new-site" label={t('editor.newSite')} onPress={startNewSite} />
        )}
        {sites
          .filter(({ name }) => name !== head.siteAddress)
          .slice(0, 8)
          .map(({ name }) => (
            <Chip
              key={name}
              testID="site-suggestion"
              label={name}
              onPress={() => setDetails(reportId, { siteAddress: name })}
            />
          ))}
      </ChipStrip>
      {people.length > 1 && (
        <AppText variant="tag" tone="secondary">
          {t('field.technicians')}
        </AppText>
      )}
      {people.length > 1 && (
        <HStack wrap>
          {people.map(({ id, name }) => {
            const selected = head.technicianIds.includes(id);
            return (
              <Chip
                key={id}
                role="checkbox"
                testID="report-technician"
                label={name}
                selected={selected}
                lock={selected ? undefined : { limit: 'technicians', count: head.technicianIds.length + 1 }}
                onPress={() => toggleTechnician(reportId, id)}
              />
            );
          })}
        </HStack>
      )}
    </Card>
  );
}
