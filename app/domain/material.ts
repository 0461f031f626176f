import { isBlank } from './formats';
import { readQuantity } from './parsing';
import type { MaterialLine } from './schemas';

export const STARTING_QUANTITY = 1;

export const isEmptyMaterial = ({ name, qty, unit }: MaterialLine) =>
  isBlank(name) && isBlank(unit) && (qty === STARTING_QUANTITY || isBlank(String(qty)));

export const materialProblems = (line: MaterialLine) => ({
  name: !isEmptyMaterial(line) && isBlank(line.name),
  qty: !isEmptyMaterial(line) && readQuantity(line.qty) === undefined,
});

export const isUnfinishedMaterial = (line: MaterialLine) =>
  Object.values(materialProblems(line)).includes(true);

export const tidyQuantity = (qty: MaterialLine['qty']) => readQuantity(qty) ?? qty;

/** One more or one less, or undefined where that would be no quantity. */
export const stepQuantity = (qty: MaterialLine['qty'], step: 1 | -1) =>
  readQuantity(((readQuantity(qty) ?? 0) + step).toFixed(3));
