import { higherBracketPct, rateAdvice, typicalAcqTaxPct } from '../src/domain/typicalRates';
import { makeFigures } from './support/builders';

test.each([
  ['apartment', 600, 1.1],
  ['apartment', 700, 1.83],
  ['apartment', 750, 2.2],
  ['apartment', 900, 3.3],
  ['apartment', 2000, 3.3],
  ['land', 100, 4.6],
] as const)('%s at %d million pays %d%% on acquisition', (type, millions, pct) => {
  expect(typicalAcqTaxPct(type, millions * 1e6)).toBe(pct);
});

test.each([
  ['apartment', 11, 22, [77]],
  ['apartment', 12, 77, [66]],
  ['apartment', 23, 65.1, []],
  ['apartment', 24, 66, [24]],
  ['apartment', 24, 35, []],
  ['retail', 6, 77, [55]],
  ['land', 12, 22, [44]],
  ['officetel', 6, 22, [55]],
  ['officetel', 6, 77, []],
] as const)('%s held %d months at %d%% is offered %j', (type, holdingMonths, cgtPct, offered) => {
  const figures = makeFigures({ holdingMonths, cgtPct, acqTaxPct: typicalAcqTaxPct(type, 0) });
  expect(rateAdvice(type, figures, 24).map(({ pct }) => pct)).toEqual(offered);
});

test('an acquisition rate is offered from exactly one point away', () => {
  const offered = (acqTaxPct: number) =>
    rateAdvice('retail', makeFigures({ acqTaxPct, holdingMonths: 24 }), 22);
  expect(offered(3.6)).toMatchObject([{ field: 'acqTaxPct', pct: 4.6 }]);
  expect(offered(3.7)).toEqual([]);
});

test('a ceiling in a higher bracket is pointed out, for apartments only', () => {
  const figures = makeFigures({ winningBid: 500e6, acqTaxPct: 1.1 });
  expect(higherBracketPct('apartment', figures, 600e6)).toBeNull();
  expect(higherBracketPct('apartment', figures, 750e6)).toBe(2.2);
  expect(higherBracketPct('apartment', { ...figures, acqTaxPct: 8.4 }, 750e6)).toBeNull();
  expect(higherBracketPct('retail', figures, 750e6)).toBeNull();
});
