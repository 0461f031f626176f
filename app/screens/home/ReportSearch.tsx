import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipStrip } from '@/components/Chips';
import { BottomSheet } from '@/components/Overlays';
import { SearchField } from '@/components/SearchField';
import { contentWidth, HStack, VStack } from '@/components/Stack';
import { SHEET_WIDTH, SPACE } from '@/constants/tokens';
import type { Setup } from '@/domain/schemas';
import type { SearchFilters } from '@/domain/search';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/locales';
import { setFilters, useSearch } from '@/stores/reportList';
import { refreshIndex } from '@/stores/searchIndex';
import { setupOf, useSession } from '@/stores/session';

const STATUSES = ['draft', 'recorded', 'signed', 'exported'] as const;

const useStyles = makeStyles(() => ({
  bar: { ...contentWidth, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  // Wider than other chips, since a status is one long word at large text.
  chosen: { maxWidth: SHEET_WIDTH },
  option: { maxWidth: '100%' },
  group: { paddingTop: SPACE.xs },
}));

interface FilterGroup {
  name: keyof SearchFilters;
  title: string;
  options: { value: string; label: string; testID: string }[];
}

function filterGroups({ companies, technicians }: Setup, t: Translate): FilterGroup[] {
  const ifSeveral = (records: { id: string; name: string }[], testID: string) =>
    records.length > 1 ? records.map(({ id, name }) => ({ value: id, label: name, testID })) : [];
  const groups: FilterGroup[] = [
    {
      name: 'status',
      title: t('search.status'),
      options: STATUSES.map((value) => ({ value, label: t(`status.${value}`), testID: `filter-${value}` })),
    },
    {
      name: 'billing',
      title: t('search.billing'),
      options: [{ value: 'unbilled', label: t('billed.no'), testID: 'filter-unbilled' }],
    },
    { name: 'companyId', title: t('field.company'), options: ifSeveral(companies, 'filter-company') },
    {
      name: 'technicianId',
      title: t('field.technician'),
      options: ifSeveral(technicians, 'filter-technician'),
    },
  ];
  return groups.filter(({ options }) => options.length > 0);
}

/** The search field, the sheet of filters, and the chosen ones as chips that take them off again. */
export function ReportSearch() {
  const t = useTranslate();
  const styles = useStyles();
  const { typed, filters } = useSearch();
  const groups = filterGroups(useSession(setupOf), t);
  const [choosing, setChoosing] = useState(false);
  const chosen = groups.flatMap(({ name, options }) =>
    options.filter(({ value }) => value === filters[name]).map(({ label }) => ({ name, label })),
  );

  function chooseFilters() {
    Keyboard.dismiss();
    refreshIndex();
    setChoosing(true);
  }

  return (
    <VStack style={styles.bar}>
      <SearchField
        testID="search"
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={(text) => useSearch.setState({ typed: text })}
        onFocus={refreshIndex}
        filter={{ testID: 'search-filter', active: chosen.length > 0, onPress: chooseFilters }}
      />
      <ChipStrip>
        {chosen.map(({ name, label }) => (
          <Chip
            key={name}
            testID="active-filter"
            label={label}
            aria-label={t('search.removeFilter', { name: label })}
            trailingIcon="close"
            style={styles.chosen}
            onPress={() => setFilters({ [name]: undefined })}
          />
        ))}
      </ChipStrip>
      {choosing && (
        <BottomSheet title={t('common.filter')} onClose={() => setChoosing(false)}>
          {groups.map(({ name, title, options }) => (
            <VStack key={name} role="group" aria-label={title} style={styles.group}>
              <AppText variant="tag" tone="secondary">
                {title}
              </AppText>
              <HStack wrap>
                {options.map(({ value, ...chip }) => (
                  <Chip
                    key={value}
                    {...chip}
                    role="checkbox"
                    style={styles.option}
                    selected={filters[name] === value}
                    onPress={() => setFilters({ [name]: filters[name] === value ? undefined : value })}
                  />
                ))}
              </HStack>
            </VStack>
          ))}
        </BottomSheet>
      )}
    </VStack>
  );
}
