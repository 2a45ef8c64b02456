import { createNumberMask, formatWithMask, type MaskArray } from 'react-native-mask-input';

// The masks drop whatever they do not know, so they are shown only text that they keep whole.

const DIGIT = /\d/;
const AMOUNT_MASK = createNumberMask({ delimiter: ',', precision: 0 });

export const DATE_MASK = [DIGIT, DIGIT, DIGIT, DIGIT, '-', DIGIT, DIGIT, '-', DIGIT, DIGIT];
export const TIME_MASK = [DIGIT, DIGIT, ':', DIGIT, DIGIT];

const digitsIn = (text: string): number => text.replace(/\D/g, '').length;

/** Whether an edit brought in more than one keystroke can. */
export function isPaste(before: string, after: string): boolean {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.length - head - tail > 1;
}

/** Groups plain digits, keeping as many of them to the right of the caret as there were. */
export function maskAmount(entered: string, caret: number): { text: string; caret: number } {
  if (!/^[\d,]{1,30}$/.test(entered)) return { text: entered, caret };
  const text = formatWithMask({ text: entered, mask: AMOUNT_MASK }).masked;
  const digitsLeft = digitsIn(entered.slice(0, caret));
  let at = 0;
  while (digitsIn(text.slice(0, at)) < digitsLeft) at += 1;
  return { text, caret: at };
}

/** Adds separators while digits are typed at the end. Any other edit is left as entered. */
export function maskTyped(before: string, entered: string, mask: MaskArray): string {
  const apply = (text: string): string => formatWithMask({ text, mask }).masked;
  const addsDigit = entered.slice(0, -1) === before && DIGIT.test(entered.slice(-1));
  return addsDigit && apply(before) === before && before.length < mask.length
    ? apply(entered)
    : entered;
}
