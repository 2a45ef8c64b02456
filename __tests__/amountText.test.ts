import * as fc from 'fast-check';
import { MAX_AMOUNT } from '../src/domain/limits';
import { parseAmount } from '../src/utils/amountText';
import { parseDecimal } from '../src/utils/decimalText';
import { englishWords, koreanWords, moneyText } from '../src/utils/numberText';
import { cases } from './cases/amount-text.json';
import { holds } from './support/seeded';

test.each(cases)('"$text" is $value', ({ text, value }) => {
  expect(parseAmount(text)).toEqual(
    value === null ? { ok: false, reason: expect.any(String) } : { ok: true, value },
  );
});

test.each([
  ['금 삼억오천만원정', 350_000_000],
  ['최저매각가격: 245,000,000원', 245_000_000],
  ['3,5억', 350_000_000],
  ['3억5천5백', 355_000_000],
  ['3억 50,000,000원', 350_000_000],
  ['천만원', 10_000_000],
  ['1.234억', 123_400_000],
  ['\u200b￦350,000,000\u00a0', 350_000_000],
])('%j is %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

test.each(
  [
    ['', 'empty'],
    ['₩-500', 'negative'],
    ['1,234.56', 'fraction'],
    ['350.000', 'separator'],
    ['35.000만', 'separator'],
    ['350,000,00', 'separator'],
    ['3억 5000', 'missingUnit'],
    ['3억5백', 'missingUnit'],
    ['3억 2억', 'several'],
    ['350,000,000 245,000,000', 'several'],
    ['9'.repeat(100_000), 'tooLarge'],
    ['1e9', 'unreadable'],
    ['원', 'unreadable'],
  ].map(([text, reason]) => ({ text, reason })),
)('refusal %# names its cause: $reason', ({ text, reason }) => {
  expect(parseAmount(text)).toEqual({ ok: false, reason });
});

test('an amount that was written out reads back the same', () => {
  const amounts = fc
    .tuple(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.nat(9))
    .map(([value, zeros]) => value - (value % 10 ** zeros));
  holds(
    fc.property(amounts, fc.constantFrom('₩', '원', '$', 'KRW', ''), (value, label) => {
      expect(parseAmount(moneyText(value, label))).toEqual({ ok: true, value });
      expect(parseAmount(englishWords(value))).toEqual({ ok: true, value });
      expect([
        { ok: true, value },
        { ok: false, reason: 'missingUnit' },
      ]).toContainEqual(parseAmount(koreanWords(value)));
    }),
  );
});

test.each([
  ['4.5', 4.5],
  ['4,5', 4.5],
  [' ４．５ % ', 4.5],
  ['.5', 0.5],
  ['4.', 4],
  ['4,125', 4.125],
  ['24개월', 24],
  ['-0', 0],
  ['-3', -3],
])('the rate %j is %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  ['.', 'unreadable'],
  ['4.5.1', 'unreadable'],
  ['1,000', 'ambiguous'],
  ['1.23456', 'tooPrecise'],
])('the rate %j is refused as %s', (text, reason) => {
  expect(parseDecimal(text)).toEqual({ ok: false, reason });
});
