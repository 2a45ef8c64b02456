import Decimal from 'big.js';
import { MAX_AMOUNT } from '../domain/limits';
import { foldText } from './plainText';

export type AmountRefusal =
  | 'empty'
  | 'negative'
  | 'fraction'
  | 'separator'
  | 'missingUnit'
  | 'several'
  | 'tooLarge'
  | 'unreadable';

export type ParsedAmount = { ok: true; value: number } | { ok: false; reason: AmountRefusal };

type Reading = Decimal | AmountRefusal;
type Units = { pattern: RegExp; sizes: Record<string, number> };
/** Reads what stands before a unit of this size; `after` is the size of the unit before it. */
type CountReader = (text: string, size: number, after: number) => Reading;

const units = (sizes: Record<string, number>): Units => ({
  pattern: new RegExp(`(${Object.keys(sizes).join('|')})`),
  sizes,
});

const MYRIADS = units({ 조: 1e12, 억: 1e8, 만: 1e4 });
const WITHIN_MYRIAD = units({ 천: 1000, 백: 100, 십: 10 });
const THOUSANDS = units({
  trillion: 1e12,
  billion: 1e9,
  million: 1e6,
  thousand: 1e3,
  bn: 1e9,
  mil: 1e6,
  t: 1e12,
  b: 1e9,
  m: 1e6,
  k: 1e3,
});

const MAX_CHARS = 100;
const HANGUL_DIGITS = '일이삼사오육칠팔구';
const SHARE_OF_APPRAISAL = /\( ?[↓▼-]? ?[\d.]+ ?% ?[↓▼]? ?\)/g;
const LABEL =
  /^(?:감정(?:가격?|평가액)|최저(?:매각|입찰)?가격?|(?:임차|입찰)?보증금|전세금|청구금액|채권최고액) ?:? ?/;
const CURRENCY_BEFORE = /^(?:일?금|krw|usd|us\$|[₩\\$€£¥]) ?/;
const CURRENCY_AFTER = / ?(?:원정?|won|krw|usd|[₩$€£¥])$/;

function readDigits(text: string, size: number): Reading {
  if (/^\d{1,3}\.\d{3}$/.test(text) && size < 1e6) return 'separator';
  if (/^(?:\d+|\d{1,3}(?:,\d{3})+|\d{1,3}(?:[ '’]\d{3})+)(?:\.\d*)?$/.test(text)) {
    return new Decimal(text.replace(/[, '’]/g, ''));
  }
  const commaIsDecimal =
    /^\d{1,3}(?:\.\d{3}){2,}$|^\d{1,3}(?:[. ]\d{3})+,\d{1,2}$/.test(text) ||
    (size > 1 && /^\d+,\d{1,2}$/.test(text));
  if (commaIsDecimal) return new Decimal(text.replace(/[. ]/g, '').replace(',', '.'));
  if (/^\d[\d.,]*$/.test(text)) return 'separator';
  return /\d원?[ ~/→-]+[₩$]?\d/.test(text) ? 'several' : 'unreadable';
}

/** Adds up counts of units, which must come largest first. */
function readUnits(text: string, { pattern, sizes }: Units, readCount: CountReader): Reading {
  const parts = text.split(pattern).map((part) => part.trim());
  let total = new Decimal(0);
  let after = Infinity;
  for (let at = 0; at < parts.length; at += 2) {
    const [countText = '', unit = ''] = parts.slice(at, at + 2);
    if (!countText && !unit) break;
    const size = sizes[unit] ?? 1;
    if (size >= after) return 'several';
    const count = readCount(countText, size, after);
    if (typeof count === 'string') return count;
    if (at > 0 && count.times(size).gte(after)) return 'several';
    total = total.plus(count.times(size));
    after = size;
  }
  return total;
}

function readKorean(text: string, saysWon: boolean): Reading {
  const inDigits = text.replace(/[일이삼사오육칠팔구](?=[십백천만억조])/g, (digit) =>
    String(HANGUL_DIGITS.indexOf(digit) + 1),
  );
  return readUnits(inDigits, MYRIADS, (section, myriad, after) => {
    const count = readUnits(section || '1', WITHIN_MYRIAD, (digits, size) =>
      readDigits(digits || '1', size * myriad),
    );
    const skipsMan = myriad === 1 && after > 1e4 && after < Infinity;
    if (typeof count === 'string' || !skipsMan || count.gte(after / 1e4)) return count;
    // In speech 3억5천 is 3억 5천만. With 원, or in bare digits, it could be either.
    return after === 1e8 && !saysWon && /천(?:.*[백십])?$/.test(section)
      ? count.times(1e4)
      : 'missingUnit';
  });
}

function readAmount(text: string): Reading {
  if (!text) return 'empty';
  if (text.length > MAX_CHARS) return /^[\d,]+$/.test(text) ? 'tooLarge' : 'unreadable';
  const priced = text.replace(SHARE_OF_APPRAISAL, ' ').trim().replace(LABEL, '');
  const bare = priced.replace(CURRENCY_BEFORE, '').replace(CURRENCY_AFTER, '');
  if (!bare) return 'unreadable';
  if (/^[-−–]/.test(bare)) return 'negative';
  return /[십백천만억조]/.test(bare)
    ? readKorean(bare, CURRENCY_AFTER.test(priced))
    : readUnits(bare, THOUSANDS, readDigits);
}

/** Reads an amount as listings print it and people type it, and never guesses. */
export function parseAmount(text: string): ParsedAmount {
  const amount = readAmount(foldText(text));
  if (typeof amount === 'string') return { ok: false, reason: amount };
  if (amount.gt(MAX_AMOUNT)) return { ok: false, reason: 'tooLarge' };
  if (!amount.eq(amount.round())) return { ok: false, reason: 'fraction' };
  return { ok: true, value: amount.toNumber() };
}
