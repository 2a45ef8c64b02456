import * as fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../src/domain/defaults';
import { MAX_AMOUNT } from '../src/domain/limits';
import { resaleParts } from '../src/domain/resaleParts';
import { computeRoi } from '../src/domain/roi';
import { roiCurve } from '../src/domain/roiCurve';
import { bidCeiling, breakEvenResale } from '../src/domain/roiTargets';
import {
  coveringCosts,
  needsRecheck,
  roiMarks,
  scenarioFloors,
  startingScenario,
  withScenario,
} from '../src/domain/scenario';
import { sliderStops } from '../src/domain/sliderStops';
import { cases } from './cases/roi.json';
import { makeFigures, makeProperty, makeRight } from './support/builders';
import { holds } from './support/seeded';

const amount = fc.oneof(
  fc.nat(2000).map((millions) => millions * 1e6),
  fc.integer({ min: 0, max: MAX_AMOUNT }),
);
const tenths = (max: number) => fc.nat(max * 10).map((count) => count / 10);
const scenarios = fc.record({
  winningBid: amount,
  ltvPct: fc.nat(90),
  ratePct: tenths(20),
  holdingMonths: fc.integer({ min: 1, max: 120 }),
  repairCost: fc.nat(),
  resalePrice: amount,
  acqTaxPct: tenths(100),
  otherCosts: fc.nat(),
  cgtPct: tenths(100),
});

test.each(cases)('$name', ({ inputs, expected, targetRoiPct, ...targets }) => {
  const result = computeRoi(inputs);
  for (const [name, value] of Object.entries(expected)) {
    const tolerance = name === 'roi' || name === 'annualized' ? Math.abs(value) * 1e-9 : 1;
    if (value === null) expect(result[name]).toBeNull();
    else expect(Math.abs(result[name] - value)).toBeLessThanOrEqual(tolerance);
  }
  expect(bidCeiling(inputs, targetRoiPct)).toBe(targets.bidCeiling);
  expect(breakEvenResale(inputs)).toBe(targets.breakEvenResale);
});

test('the parts add up to the resale price', () => {
  holds(
    fc.property(scenarios, (inputs) => {
      const result = computeRoi(inputs);
      const parts = resaleParts(inputs, result);
      expect(Object.values(parts).reduce((sum, part) => sum + part)).toBe(inputs.resalePrice);
      expect(Math.abs(parts.interest - result.interest)).toBeLessThanOrEqual(2);
      expect(Math.abs(parts.profit - result.net)).toBeLessThanOrEqual(2);
    }),
  );
});

test('the ceiling meets the target and one more won does not', () => {
  holds(
    fc.property(scenarios, fc.nat(200), (inputs, target) => {
      const roiAt = (winningBid: number) => computeRoi({ ...inputs, winningBid }).roi;
      const ceiling = bidCeiling(inputs, target);
      if (ceiling !== null) expect(roiAt(ceiling)).toBeGreaterThanOrEqual(target / 100);
      expect(roiAt((ceiling ?? 0) + 1)).toBeLessThan(target / 100);
    }),
  );
});

test('the curve is finite and spans the bid, the minimum and the ceiling', () => {
  holds(
    fc.property(scenarios, amount, (inputs, minBid) => {
      const ceiling = bidCeiling(inputs, 15);
      const { from, to, points } = roiCurve(inputs, minBid, ceiling);
      expect(from).toBeLessThan(to);
      expect(
        [inputs.winningBid, minBid, ceiling].filter((bid) => bid && (bid < from || bid > to)),
      ).toEqual([]);
      expect(points.every(({ roi }) => Number.isFinite(roi))).toBe(true);
    }),
  );
});

test('the bid slider rises from the exact minimum to twice the appraisal in at most 1,000 steps', () => {
  holds(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT / 2 }),
      fc.integer({ min: 1, max: 100 }),
      (appraisal, share) => {
        const minBid = Math.ceil((appraisal * share) / 100);
        const stops = sliderStops(minBid, appraisal).winningBid;
        expect([stops[0], stops.at(-1)]).toEqual([minBid, appraisal * 2]);
        expect(stops.length).toBeLessThanOrEqual(1001);
        expect(stops.every((stop, index) => !index || stop > stops[index - 1])).toBe(true);
      },
    ),
  );
});

test('sliders stop on round figures', () => {
  const stops = sliderStops(396_800_000, 620_000_000);
  expect(stops.winningBid.slice(0, 3)).toEqual([396_800_000, 397_000_000, 398_000_000]);
  expect([stops.repairCost.at(-1), stops.resalePrice.at(-1), stops.ratePct[41]]).toEqual([
    186_000_000, 1_240_000_000, 4.1,
  ]);
});

test('a new scenario starts at the minimum bid and the appraisal', () => {
  expect(startingScenario(makeProperty({ failedRounds: 1 }), DEFAULT_SETTINGS)).toEqual({
    winningBid: 80_000_000,
    ltvPct: 60,
    ratePct: 4.5,
    holdingMonths: 24,
    repairCost: 0,
    resalePrice: 100_000_000,
    acqTaxPct: 1.1,
    otherCosts: 0,
    cgtPct: 22,
    targetRoiPct: 15,
  });
});

test('an ROI is marked from one won under either floor', () => {
  const figures = makeFigures({ winningBid: 100, otherCosts: 50 });
  expect(roiMarks(figures, { minBid: 100, otherCosts: 50 })).toEqual([]);
  expect(roiMarks(figures, { minBid: 101, otherCosts: 51 })).toEqual(['belowMinimum', 'recheck']);
});

describe('a right assumed after the scenario was saved', () => {
  const save = (property, otherCosts) =>
    withScenario(property, makeFigures({ otherCosts }), property.createdAt);
  const assume = (property, amount) => ({
    ...property,
    rights: [makeRight({ status: 'assumed', amount })],
  });
  const withOwnCosts = save(makeProperty(), 15);

  test('comes on top of the user’s own costs, and is counted once', () => {
    const first = assume(withOwnCosts, 20);
    expect(coveringCosts(scenarioFloors(first))).toBe(35);
    expect(coveringCosts(scenarioFloors(assume(save(first, 35), 30)))).toBe(45);
  });

  test('needs a recheck until costs that are large enough are saved', () => {
    expect(needsRecheck(assume(withOwnCosts, 10))).toBe(true);
    expect(needsRecheck(save(assume(withOwnCosts, 10), 15))).toBe(false);
    expect(needsRecheck(save(assume(withOwnCosts, 20), 15))).toBe(true);
  });
});
