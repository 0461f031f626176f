import { INPUT_LIMITS } from '@/constants/inputLimits';

import { isBlank, oneLine } from './formats';
import { RuleError } from './ruleError';

/** How a company's next report is numbered. */
export interface Numbering {
  numberPrefix: string;
  number: number;
}

export type TypedNumbering = Record<keyof Numbering, string>;

export type NumberingReading =
  | { numbering: Numbering; problem?: undefined }
  | { numbering?: undefined; problem: { field: keyof Numbering; error: RuleError } };

const NUMBER_WORD = /^(?:n[or]?[.°º]|nr|#) ?(?=\d)|^n[or]?[.°º] /i;
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:['’., ]\d{3})+)$/;
/** "MM-1543", "MM 1'543", "2027/12" and "MM1543". "R27" is a prefix alone. */
const PREFIXED = /^(.*[^\d\s-] |.+[-/_] ?|.*[^\d\s-]\.|.*[^\d\s'’.,+-](?=\d{3}))(\d+(?:['’]\d{3})*)$/;

/** A skip this long is more likely a slip of the finger than a pile of paper reports. */
const SUSPECT_SKIP = 10_000;

const digitsOf = (text: string) => Number(text.replace(/\D/g, ''));

/** A space at the end stays only where nothing else parts the prefix from the number. */
const tidyPrefix = (text: string) => oneLine(text) + (/[^\s\-/_.]\s+$/.test(text) ? ' ' : '');

function splitNumber(text: string): Numbering | undefined {
  const [, prefix, digits] = PREFIXED.exec(oneLine(text)) ?? [];
  return prefix && digits ? { numberPrefix: tidyPrefix(prefix), number: digitsOf(digits) } : undefined;
}

/** Why a company whose counter stands at `counter` cannot go on with `number`. */
export function nextNumberError(number: number, counter: number): RuleError | undefined {
  if (!(number >= 1)) return new RuleError('numberUnreadable');
  if (number < counter) return new RuleError('numberUsed', { last: counter - 1, next: counter });
  const highest = INPUT_LIMITS.reportNumber;
  return number > Math.max(highest, counter) ? new RuleError('numberTooHigh', { highest }) : undefined;
}

export const isSuspectSkip = (number: number, counter: number) => number - counter >= SUSPECT_SKIP;

/** A whole number such as MM-1543 may stand in either field, and wins over a field that was left as it was. */
export function readNumbering(typed: TypedNumbering, current: Numbering): NumberingReading {
  const refuse = (field: keyof Numbering, error: RuleError) => ({ problem: { field, error } });
  const typedPrefix = tidyPrefix(typed.numberPrefix);
  const typedNumber = oneLine(typed.number).replace(NUMBER_WORD, '');
  const isNewPrefix = !isBlank(typedPrefix) && typed.numberPrefix !== current.numberPrefix;
  const inNumber = WHOLE_NUMBER.test(typedNumber) ? undefined : splitNumber(typedNumber);
  const inPrefix = isNewPrefix ? splitNumber(typedPrefix) : undefined;
  const ownNumber = WHOLE_NUMBER.test(typedNumber) ? digitsOf(typedNumber) : inNumber?.number;
  const ownPrefix = inPrefix?.numberPrefix ?? typedPrefix;

  if (inPrefix && typedNumber !== '' && ownNumber !== current.number && ownNumber !== inPrefix.number)
    return refuse('number', new RuleError('numberTwice', { number: inPrefix.number }));
  if (inNumber && isNewPrefix && !inNumber.numberPrefix.startsWith(ownPrefix.trim()))
    return refuse('numberPrefix', new RuleError('prefixTwice', { prefix: inNumber.numberPrefix }));

  const numberPrefix = inNumber?.numberPrefix ?? ownPrefix;
  const maxLength = INPUT_LIMITS.numberPrefix;
  if (numberPrefix.length > maxLength)
    return refuse(inNumber ? 'number' : 'numberPrefix', new RuleError('prefixTooLong', { maxLength }));
  const number = inPrefix?.number ?? ownNumber ?? 0;
  const error = nextNumberError(number, current.number);
  return error
    ? refuse(inPrefix ? 'numberPrefix' : 'number', error)
    : { numbering: { numberPrefix, number } };
}
