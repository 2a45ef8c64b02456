import { createNumberMask, formatWithMask, type Mask } from 'react-native-mask-input';

// The masks drop whatever they do not know, so they are shown only text that they keep whole.

const DIGIT = /\d/;
const AMOUNT_MASK = createNumberMask({ delimiter: ',', precision: 0 });
const YEAR_AND_MONTH = [DIGIT, DIGIT, DIGIT, DIGIT, '-', DIGIT, DIGIT];

const digitsIn = (text: string): number => text.replace(/\D/g, '').length;
const apply = (mask: Mask, text: string): string => formatWithMask({ text, mask }).masked;

// The second dash waits for the eighth digit, or it would decide that 2027115 is 5 November.
export const DATE_MASK: Mask = (text = '') =>
  digitsIn(text) < 8 ? [...YEAR_AND_MONTH, DIGIT] : [...YEAR_AND_MONTH, '-', DIGIT, DIGIT];

// An hour that starts with 3 or more has only that digit.
export const TIME_MASK: Mask = (text = '') => [
  ...(/^[3-9]/.test(text) ? [] : [DIGIT]),
  DIGIT,
  ':',
  DIGIT,
  DIGIT,
];

function inserted(before: string, after: string): string {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.slice(head, after.length - tail);
}

/** Whether an edit brought in more than one keystroke can. */
export function isPaste(before: string, after: string): boolean {
  return inserted(before, after).length > 1;
}

/** Groups digits as they are typed or deleted, and keeps the caret beside the same digit. */
export function maskAmount(
  before: string,
  entered: string,
  caret: number,
): { text: string; caret: number } {
  const key = inserted(before, entered);
  // A digit replaces a lone zero. Typed in front of it, the amount would be ten times too large.
  if (before === '0' && DIGIT.test(key) && entered[caret - 1] === key)
    return { text: key, caret: 1 };
  if (!/^[\d,]{1,30}$/.test(entered)) return { text: entered, caret };
  const ownCommas = key === ',' || (entered.includes(',') && apply(AMOUNT_MASK, before) !== before);
  if (ownCommas) return { text: entered, caret };
  const text = apply(AMOUNT_MASK, entered);
  const digitsLeft = digitsIn(entered.slice(0, caret));
  let at = 0;
  while (digitsIn(text.slice(0, at)) < digitsLeft) at += 1;
  return { text, caret: at };
}

/** Adds separators while digits are typed at the end. Any other edit is left as entered. */
export function maskTyped(before: string, entered: string, mask: Mask): string {
  const addsDigit = entered.slice(0, -1) === before && DIGIT.test(entered.slice(-1));
  const masked = apply(mask, entered);
  return addsDigit && apply(mask, before) === before && digitsIn(masked) === digitsIn(entered)
    ? masked
    : entered;
}
