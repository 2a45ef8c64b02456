import * as fc from 'fast-check';
import { addDays } from '../../src/domain/days';
import { MAX_AMOUNT, MAX_LENGTH, RANGES, type Range } from '../../src/domain/limits';
import {
  LANGUAGE_CHOICES,
  PROPERTY_TYPES,
  REMINDER_OFFSETS,
  RIGHT_KINDS,
  RIGHT_STATUSES,
  type PropertyFacts,
  type Round,
  type ScenarioFigures,
  type Settings,
} from '../../src/domain/model';
import type { RightFacts } from '../../src/state/rightActions';

const percent = ({ min, max }: Range): fc.Arbitrary<number> =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

const amount = fc.integer(RANGES.amount);
const price = fc.integer({ min: 1, max: MAX_AMOUNT });
const day = fc.nat(60).map((days) => addDays('2027-01-01', days));
const saleDate = fc.option(
  fc.tuple(day, fc.constantFrom('00:00', '10:00', '23:59')).map((parts) => parts.join('T')),
);

export const anyText: fc.Arbitrary<string> = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('2026타경90412', '"\\\n\u0000\u2028', '\ud83c', '__proto__'),
);

export const anyRound: fc.Arbitrary<Round> = fc.record({
  saleDate,
  noticeMinBid: fc.option(price),
});

export const anyFacts: fc.Arbitrary<PropertyFacts> = fc
  .record({
    caseNumber: anyText,
    address: anyText,
    type: fc.constantFrom(...PROPERTY_TYPES),
    appraisedValue: price,
    initialMinBid: price,
    dropRatePct: percent(RANGES.dropRatePct),
    rounds: fc.array(anyRound, { minLength: 1, maxLength: 4 }),
    saleDate,
    venue: anyText,
    depositRatePct: percent(RANGES.depositRatePct),
    memo: anyText,
  })
  .map((facts) => ({ ...facts, failedRounds: facts.rounds.length - 1 }));

export const anyRight: fc.Arbitrary<RightFacts> = fc.record({
  kind: fc.constantFrom(...RIGHT_KINDS),
  holder: anyText,
  registeredOn: fc.option(day),
  amount: fc.option(amount),
  status: fc.constantFrom(...RIGHT_STATUSES),
  isBaseRight: fc.boolean(),
});

export const anyFigures: fc.Arbitrary<ScenarioFigures> = fc.record({
  winningBid: amount,
  ltvPct: percent(RANGES.ltvPct),
  ratePct: percent(RANGES.ratePct),
  holdingMonths: fc.integer(RANGES.holdingMonths),
  repairCost: amount,
  resalePrice: amount,
  acqTaxPct: percent(RANGES.taxPct),
  otherCosts: amount,
  cgtPct: percent(RANGES.taxPct),
  targetRoiPct: percent(RANGES.targetRoiPct),
});

export const anySettingsChange: fc.Arbitrary<Partial<Settings>> = fc.record(
  {
    reminderOffsets: fc.subarray([...REMINDER_OFFSETS]),
    defaultDropRatePct: percent(RANGES.dropRatePct),
    defaultAcqTaxPct: percent(RANGES.taxPct),
    defaultCgtPct: percent(RANGES.taxPct),
    currencyLabel: fc.string({ maxLength: MAX_LENGTH.currencyLabel }),
    language: fc.constantFrom(...LANGUAGE_CHOICES),
  },
  { requiredKeys: [] },
);
