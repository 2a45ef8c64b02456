import type { PropertyType, RoiInputs } from './model';

/** Typical Korean rates in percent, surtaxes included. */
export const TYPICAL_RATES = {
  year: 2026,
  acquisition: { lowPrice: 600_000_000, highPrice: 900_000_000, low: 1.1, high: 3.3, other: 4.6 },
  shortTermGain: [
    { underMonths: 12, home: 77, other: 55 },
    { underMonths: 24, home: 66, other: 44 },
  ],
} as const;

export type RateAdvice = {
  field: 'acqTaxPct' | 'cgtPct';
  basis: 'acquisition' | 'shortTerm' | 'ownDefault';
  pct: number;
  /** What an officetel pays instead when it is used as a home. */
  homePct?: number;
};

// Rounded first, since 2.3 − 1.3 falls just short of 1 in binary.
const aPointApart = (a: number, b: number): boolean => Math.round(Math.abs(a - b) * 1e6) >= 1e6;

export function typicalAcqTaxPct(type: PropertyType, price: number): number {
  const { lowPrice, highPrice, low, high, other } = TYPICAL_RATES.acquisition;
  if (type !== 'apartment') return other;
  // The statute's (price in 100M × 2/3 − 3) × 1.1 is the straight line between the two brackets.
  const along = Math.min(1, Math.max(0, (price - lowPrice) / (highPrice - lowPrice)));
  return Math.round((low + (high - low) * along) * 100) / 100;
}

function gainAdvice(
  type: PropertyType,
  { holdingMonths, cgtPct }: RoiInputs,
  defaultCgtPct: number,
): RateAdvice | null {
  const entered = (pct: number): boolean => !aPointApart(pct, cgtPct);
  const term = TYPICAL_RATES.shortTermGain.find(({ underMonths }) => holdingMonths < underMonths);
  if (!term) {
    const stillShortTerm = TYPICAL_RATES.shortTermGain.some(
      ({ home, other }) => entered(home) || entered(other),
    );
    return stillShortTerm && !entered(defaultCgtPct)
      ? { field: 'cgtPct', basis: 'ownDefault', pct: defaultCgtPct }
      : null;
  }
  const pct = type === 'apartment' ? term.home : term.other;
  const homePct = type === 'officetel' ? term.home : undefined;
  if (entered(pct) || (homePct && entered(homePct))) return null;
  return { field: 'cgtPct', basis: 'shortTerm', pct, homePct };
}

/** The typical rates that are a point or more away from those entered. */
export function rateAdvice(
  type: PropertyType,
  inputs: RoiInputs,
  defaultCgtPct: number,
): RateAdvice[] {
  const pct = typicalAcqTaxPct(type, inputs.winningBid);
  const acquisition: RateAdvice | null = aPointApart(pct, inputs.acqTaxPct)
    ? { field: 'acqTaxPct', basis: 'acquisition', pct }
    : null;
  return [acquisition, gainAdvice(type, inputs, defaultCgtPct)].filter((advice) => advice !== null);
}

/** The rate at the ceiling, when it lies past the lowest bracket and above the entered rate. */
export function higherBracketPct(
  type: PropertyType,
  inputs: RoiInputs,
  ceiling: number,
): number | null {
  const atCeiling = typicalAcqTaxPct(type, ceiling);

  return atCeiling > Math.max(inputs.acqTaxPct, typicalAcqTaxPct(type, 0)) ? atCeiling : null;
}
