import sum from 'lodash/sum';

const WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4];
const UID = /^(?:CHE)?(\d{9})(?:MWST|TVA|IVA|TPV|VAT|HR|RC|\/)*$/;

/** Whether the text is a Swiss UID with the right check digit, however it is punctuated. */
export function isValidUid(text: string): boolean {
  const digits = UID.exec(text.toUpperCase().replace(/[\s.\-–]/g, ''))?.[1];
  if (!digits) return false;
  const weighted = sum(WEIGHTS.map((weight, index) => weight * Number(digits[index])));
  return (11 - (weighted % 11)) % 11 === Number(digits[8]);
}
