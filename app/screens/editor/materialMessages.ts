import type { Language } from '@/constants/languages';
import { formatQuantity } from '@/domain/formats';
import { quantityReadings } from '@/domain/parsing';
import type { MaterialLine } from '@/domain/schemas';
import { translator } from '@/locales';

import { askEither, rowError } from './RowMessages';

/** A number as the app prints it, and anything else as it was typed. */
export const quantityText = (qty: MaterialLine['qty'], language: Language) =>
  typeof qty === 'number' ? formatQuantity(qty, language) : qty;

/** For a quantity that has no reading, or two. */
export function quantityError(qty: MaterialLine['qty'], language: Language, onPick: (qty: number) => void) {
  const t = translator(language);
  const offers = quantityReadings(qty).map((reading) => ({
    testID: 'quantity-reading',
    // Without a separator, since that is what the question is about.
    label: formatQuantity(reading, language).replace("'", ''),
    onPress: () => onPick(reading),
  }));
  const labels = offers.map(({ label }) => label);
  return rowError('material-error', askEither(t, labels) ?? t('problem.quantity'), offers);
}
