import * as fc from 'fast-check';
import { MAX_AMOUNT } from '../src/domain/limits';
import {
  calculatedMinBid,
  currentMinBid,
  estimatedDeposit,
  firstRoundWithin,
  priceSteps,
} from '../src/domain/priceSteps';
import { withFailedRound, withoutLastRound, withoutNotice } from '../src/domain/rounds';
import { cases } from './cases/price-steps.json';
import { makeProperty } from './support/builders';
import { holds } from './support/seeded';

test.each(cases)(
  '$initialMinBid after $failedRounds rounds at $dropRatePct% is $expected',
  (step) => {
    expect(calculatedMinBid(step.initialMinBid, step.dropRatePct, step.failedRounds)).toBe(
      step.expected,
    );
  },
);

test('the steps of the formula never rise', () => {
  holds(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT }),
      fc.nat(500),
      fc.nat(19),
      (start, tenths, round) => {
        expect(calculatedMinBid(start, tenths / 10, round + 1)).toBeLessThanOrEqual(
          calculatedMinBid(start, tenths / 10, round),
        );
      },
    ),
  );
});

test('a notice is the minimum of its round, and later rounds step down from it', () => {
  const property = withFailedRound(makeProperty({ appraisedValue: 213_000_000, failedRounds: 3 }), {
    saleDate: null,
    noticeMinBid: 87_245_000,
  });
  expect(priceSteps(property).slice(3)).toMatchObject([
    { minBid: 109_056_000, source: 'calculated', stage: 'failed' },
    { minBid: 87_245_000, source: 'notice', stage: 'current' },
    { minBid: 69_796_000, source: 'calculated', stage: 'ahead' },
    { minBid: 55_836_800, source: 'calculated', stage: 'ahead' },
  ]);
  expect(currentMinBid(withoutNotice(property, 4))).toBe(87_244_800);
});

test('undoing a round returns the property as it was', () => {
  const property = makeProperty({
    saleDate: '2027-01-11T10:00',
    rounds: [{ saleDate: null, noticeMinBid: 99_000_000 }],
  });
  expect(
    withoutLastRound(withFailedRound(property, { saleDate: '2027-02-15T14:00', noticeMinBid: 5 })),
  ).toEqual(property);
  expect(withoutLastRound(property)).toBe(property);
});

test('rounds stop at twenty', () => {
  const last = makeProperty({ failedRounds: 20 });
  expect(withFailedRound(last, { saleDate: null, noticeMinBid: null })).toBe(last);
  expect(priceSteps(last)).toHaveLength(21);
});

test.each([
  [87_244_801, 10, 8_724_481],
  [100_000_000, 7, 7_000_000],
  [80_000_000, 1.1, 880_000],
])('the deposit on %d at %d%% is %d', (appraisedValue, depositRatePct, deposit) => {
  expect(estimatedDeposit(makeProperty({ appraisedValue, depositRatePct }))).toBe(deposit);
});

test('the first later round within a bid is found, if any', () => {
  expect(firstRoundWithin(makeProperty(), 64_000_000)?.round).toBe(2);
  expect(firstRoundWithin(makeProperty(), 63_999_999)?.round).toBe(3);
  expect(firstRoundWithin(makeProperty({ dropRatePct: 0 }), 99_999_999)).toBeNull();
});
