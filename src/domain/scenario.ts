import { MAX_AMOUNT } from './limits';
import type { Instant, Property, RoiInputs, ScenarioFigures, Settings } from './model';
import { currentMinBid } from './priceSteps';
import { assumedTotalOf } from './rights';
import { computeRoi } from './roi';

/** Why an ROI should not be taken at face value. */
export type RoiMark = 'belowMinimum' | 'recheck';

/** The lowest bid that is allowed, and the lowest other costs that pay for the assumed rights. */
export type ScenarioFloors = { minBid: number; otherCosts: number };

export type SavedRoi = { roi: number | null; marks: RoiMark[] };

export function scenarioFloors(property: Property): ScenarioFloors {
  const assumedTotal = assumedTotalOf(property.rights);
  const { otherCosts = 0, assumedCovered = 0 } = property.scenario ?? {};
  // What the saved scenario does not cover comes on top of it, so the user's own costs survive.
  const uncovered = assumedTotal - assumedCovered;
  return {
    minBid: currentMinBid(property),
    otherCosts: uncovered > 0 ? otherCosts + uncovered : assumedTotal,
  };
}

/** Other costs that pay for the assumed rights, as far as one amount can. */
export function coveringCosts(floors: ScenarioFloors): number {
  return Math.min(floors.otherCosts, MAX_AMOUNT);
}

export function startingScenario(property: Property, settings: Settings): ScenarioFigures {
  const floors = scenarioFloors(property);
  return {
    winningBid: floors.minBid,
    ltvPct: 60,
    ratePct: 4.5,
    holdingMonths: 24,
    repairCost: 0,
    resalePrice: property.appraisedValue,
    acqTaxPct: settings.defaultAcqTaxPct,
    otherCosts: coveringCosts(floors),
    cgtPct: settings.defaultCgtPct,
    targetRoiPct: 15,
  };
}

/** Saving costs that are large enough is the user's word that they hold the assumed rights. */
export function withScenario(
  property: Property,
  figures: ScenarioFigures,
  savedAt: Instant,
): Property {
  const assumedTotal = assumedTotalOf(property.rights);
  const coveredBefore = property.scenario?.assumedCovered ?? assumedTotal;
  const assumedCovered =
    figures.otherCosts >= assumedTotal ? assumedTotal : Math.min(coveredBefore, figures.otherCosts);
  return {
    ...property,
    scenario: { ...figures, propertyId: property.id, assumedCovered, savedAt },
  };
}

export function roiMarks(inputs: RoiInputs, floors: ScenarioFloors): RoiMark[] {
  const marks: RoiMark[] = [];
  if (inputs.winningBid < floors.minBid) marks.push('belowMinimum');
  if (inputs.otherCosts < floors.otherCosts) marks.push('recheck');
  return marks;
}

export function savedRoi(property: Property): SavedRoi | null {
  if (!property.scenario) return null;
  return {
    roi: computeRoi(property.scenario).roi,
    marks: roiMarks(property.scenario, scenarioFloors(property)),
  };
}

export function needsRecheck(property: Property): boolean {
  return !!savedRoi(property)?.marks.includes('recheck');
}
