import { MAX_AMOUNT, RANGES, type Range } from './limits';

export const SLIDER_FIELDS = [
  'winningBid',
  'ltvPct',
  'ratePct',
  'holdingMonths',
  'repairCost',
  'resalePrice',
] as const;

export type SliderField = (typeof SLIDER_FIELDS)[number];

// The slider works in 32-bit floats and lists its steps on every render, so it gets an index.
const MAX_INDEX = 1000;

function roundStep(span: number): number {
  for (let power = 1; ; power *= 10) {
    const step = [power, power * 5].find((each) => span / each < MAX_INDEX - 1);
    if (step) return step;
  }
}

/** Both ends exactly, and round figures between them. */
function amountStops(first: number, end: number): number[] {
  const last = Math.min(end, MAX_AMOUNT);
  const step = roundStep(last - first);
  const stops = [first];
  for (let stop = first - (first % step) + step; stop < last; stop += step) stops.push(stop);
  return [...stops, last];
}

function evenStops({ min, max }: Range, perUnit: number): number[] {
  return Array.from({ length: (max - min) * perUnit + 1 }, (_, index) => min + index / perUnit);
}

export function sliderStops(minBid: number, appraisedValue: number): Record<SliderField, number[]> {
  return {
    winningBid: amountStops(minBid, appraisedValue * 2),
    ltvPct: evenStops(RANGES.ltvPct, 1),
    ratePct: evenStops(RANGES.ratePct, 10),
    holdingMonths: evenStops(RANGES.holdingMonths, 1),
    repairCost: amountStops(0, Math.round((appraisedValue * 3) / 10)),
    resalePrice: amountStops(0, appraisedValue * 2),
  };
}
