import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Chip } from '@/components/Chips';
import { OptionSheet, type SelectOption } from '@/components/Menus';
import { FlexItem, HStack } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';
import { setMonthFilter, useMonthChoice } from '@/stores/month';
import { setupOf, useSession } from '@/stores/session';

const ALL_LABELS = { company: 'month.allCompanies', technician: 'month.everyone' } as const;

function FilterChip({
  kind,
  choices,
}: {
  kind: 'company' | 'technician';
  choices: SelectOption<string | undefined>[];
}) {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const chosenId = useMonthChoice((choice) => choice[`${kind}Id`]);
  if (choices.length < 2) return null;
  const all = { value: undefined, label: t(ALL_LABELS[kind]) };
  const chosen = choices.find(({ value }) => value === chosenId) ?? all;
  return (
    <FlexItem minWidth={150}>
      <Chip
        grow
        testID={`month-${kind}`}
        label={chosen.label}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t(`field.${kind}`)}
          options={[all, ...choices].map((option) => ({ ...option, testID: `month-${kind}-option` }))}
          value={chosen.value}
          onPick={(id) => setMonthFilter({ [`${kind}Id`]: id })}
          onClose={() => setOpen(false)}
        />
      )}
    </FlexItem>
  );
}

/** Narrows the month to one company or one person, where there are several. */
export function MonthFilters() {
  const t = useTranslate();
  const { companies, technicians } = useSession(setupOf);
  if (companies.length < 2 && technicians.length < 2) return null;
  const people = sortBy(technicians, ({ active }) => !active).map(({ id, name, label, active }) => ({
    value: id,
    label: name,
    detail: active ? label : t('technician.inactive'),
  }));
  return (
    <HStack wrap>
      <FilterChip kind="company" choices={companies.map(({ id, name }) => ({ value: id, label: name }))} />
      <FilterChip kind="technician" choices={people} />
    </HStack>
  );
}
