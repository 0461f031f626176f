import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Inline } from '@/components/Arrangement';
import { Card } from '@/components/Card';
import { Chip, ChipStrip, NameChips } from '@/components/Chips';
import { DayPicker } from '@/components/DayPicker';
import { TextField } from '@/components/TextField';
import { CEILINGS } from '@/constants/ceilings';
import { shiftDay } from '@/domain/calendar';
import { lacksClient } from '@/domain/report';
import { daySchema } from '@/domain/schemas';
import { findClient, narrow, type Memory } from '@/domain/suggestions';
import { useWords } from '@/hooks/useWords';
import { reportOf, useDraft } from '@/stores/draft';
import { chooseClient, setDetails, toggleTechnician } from '@/stores/reportEdits';
import { setupOf, useSession } from '@/stores/session';

import { useReportPart } from './editorState';

export function HeadCard({ memory }: { memory: Memory }) {
  const t = useWords();
  const { companies, technicians } = useSession(setupOf);
  const today = useSession((session) => session.today);
  const head = useReportPart(({ type, date, companyId, clientName, siteAddress, technicianIds }) => ({
    type,
    date,
    companyId,
    clientName,
    siteAddress,
    technicianIds,
  }));
  const clientMissing = useDraft((draft) => !!draft.obstacle && lacksClient(reportOf(draft)));
  const site = useRef<TextInput>(null);
  const sites = findClient(memory, head.clientName)?.sites ?? [];
  const people = technicians.filter(({ id, active }) => active || head.technicianIds.includes(id));
  function startNewSite() {
    setDetails({ siteAddress: '' });
    site.current?.focus();
  }
  return (
    <Card>
      <Inline wrap style={{ alignItems: 'stretch' }}>
        {(['site', 'day'] as const).map((type) => (
          <Column key={type} least={122}>
            <Chip
              grow
              testID={`type-${type}`}
              label={t(`reportType.${type}`)}
              selected={type === head.type}
              onPress={() => setDetails({ type })}
            />
          </Column>
        ))}
      </Inline>
      <Inline wrap>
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
            onPress={() => setDetails({ date })}
          />
        ))}
        <DayPicker
          label={t('field.date')}
          day={head.date}
          onPick={(date) => daySchema.safeParse(date).success && setDetails({ date })}
        />
      </Inline>
      {companies.length > 1 && (
        <ChipStrip>
          {companies.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === head.companyId}
              onPress={() => setDetails({ companyId: id })}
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
        onChangeText={(clientName) => setDetails({ clientName: clientName.replace(/[\r\n]+/g, ' ') })}
        onNext={() => site.current?.focus()}
      />
      <NameChips
        testID="client-suggestion"
        items={narrow(memory.clients, head.clientName)}
        onPick={({ name }) => chooseClient(memory, name)}
      />
      <TextField
        multiline
        ref={site}
        testID="site-address"
        most={CEILINGS.address}
        label={t('field.site')}
        value={head.siteAddress}
        onChangeText={(siteAddress) => setDetails({ siteAddress })}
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
              onPress={() => setDetails({ siteAddress: name })}
            />
          ))}
      </ChipStrip>
      {people.length > 1 && (
        <AppText variant="tag" tone="secondary">
          {t('field.technicians')}
        </AppText>
      )}
      {people.length > 1 && (
        <Inline wrap>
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
                onPress={() => toggleTechnician(id)}
              />
            );
          })}
        </Inline>
      )}
    </Card>
  );
}
