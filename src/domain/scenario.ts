import { MAX_AMOUNT } from './limits';
import type { Property, RoiInputs, ScenarioFigures, Settings } from './model';
import { currentMinBid } from './priceSteps';
import { assumedTotalOf } from './rights';
import { computeRoi } from './roi';

/** Why an ROI should not be taken at face value. */
export type RoiMark = 'belowMinimum' | 'recheck';

/** The least that a scenario must allow for. */
export type ScenarioFloors = { minBid: number; assumedTotal: number };

export type SavedRoi = { roi: number | null; marks: RoiMark[] };

export function scenarioFloors(property: Property): ScenarioFloors {
  return { minBid: currentMinBid(property), assumedTotal: assumedTotalOf(property.rights) };
}

/** Other costs that pay for the assumed rights, as far as one amount can. */
export function coveringCosts(assumedTotal: number): number {
  return Math.min(assumedTotal, MAX_AMOUNT);
}

export function startingScenario(property: Property, settings: Settings): ScenarioFigures {
  const { minBid, assumedTotal } = scenarioFloors(property);
  return {
    winningBid: minBid,
    ltvPct: 60,
    ratePct: 4.5,
    holdingMonths: 24,
    repairCost: 0,
    resalePrice: property.appraisedValue,
    acqTaxPct: settings.defaultAcqTaxPct,
    otherCosts: coveringCosts(assumedTotal),
    cgtPct: settings.defaultCgtPct,
    targetRoiPct: 15,
  };
}

export function roiMarks(inputs: RoiInputs, floors: ScenarioFloors): RoiMark[] {
  const marks: RoiMark[] = [];
  if (inputs.winningBid < floors.minBid) marks.push('belowMinimum');
  if (inputs.otherCosts < floors.assumedTotal) marks.push('recheck');
  return marks;
}

export function savedRoi(property: Property): SavedRoi | null {
  if (!property.scenario) return null;
  return {
    roi: computeRoi(property.scenario).roi,
    marks: roiMarks(property.scenario, scenarioFloors(property)),
  };
}
