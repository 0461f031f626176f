import round from 'lodash/round';

import { isBlank } from './formats';
import { parseQuantity, quantityReadings } from './parsing';
import type { MaterialLine } from './schemas';

export const STARTING_QUANTITY = 1;

export const isEmptyMaterial = ({ name, qty, unit }: MaterialLine) =>
  isBlank(name) && isBlank(unit) && (qty === STARTING_QUANTITY || isBlank(String(qty)));

export const materialProblems = (line: MaterialLine) => ({
  name: !isEmptyMaterial(line) && isBlank(line.name),
  qty: !isEmptyMaterial(line) && parseQuantity(line.qty) === undefined,
});

export const isUnfinishedMaterial = (line: MaterialLine) =>
  Object.values(materialProblems(line)).includes(true);

export const normalizeQuantity = (qty: MaterialLine['qty']) => parseQuantity(qty) ?? qty;

/** One more or one less, or undefined where that would be no quantity or a guess. */
export const stepQuantity = (qty: MaterialLine['qty'], step: 1 | -1) =>
  quantityReadings(qty).length > 1 ? undefined : parseQuantity(round((parseQuantity(qty) ?? 0) + step, 3));
