import { Chip, ChipStrip } from '@/components/Chips';
import { setMonthFilter, useMonthChoice } from '@/stores/month';

interface MonthFilterProps {
  field: 'companyId' | 'technicianId';
  /** Of each chip. */
  testID: string;
  allLabel: string;
  options: { id?: string; name: string }[];
}

/** Narrows the month to one company or person, where there are several. */
export function MonthFilter({ field, testID, allLabel, options }: MonthFilterProps) {
  const chosen = useMonthChoice((choice) => options.find(({ id }) => id === choice[field])?.id);
  if (options.length < 2) return null;
  return (
    <ChipStrip>
      {[{ id: undefined, name: allLabel }, ...options].map(({ id, name }) => (
        <Chip
          key={id ?? ''}
          testID={testID}
          label={name}
          selected={id === chosen}
          onPress={() => setMonthFilter({ [field]: id })}
        />
      ))}
    </ChipStrip>
  );
}
