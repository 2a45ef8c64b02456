import { roundPermille } from '../utils/numberText';
import type { Property } from './model';
import { currentMinBid, discountOf } from './priceSteps';
import { judgeRights, type Judgement } from './rights';
import { savedRoi, type SavedRoi } from './scenario';

export const COMPARED = { min: 2, max: 4 } as const;
export const COMPARISON_ROWS = [
  'appraisal',
  'minBid',
  'discount',
  'bidRatio',
  'roi',
  'flag',
] as const;

export type ComparisonRow = (typeof COMPARISON_ROWS)[number];

export type Column = {
  property: Property;
  minBid: number;
  discount: number;
  /** The saved bid over the appraisal, or the minimum bid where there is no scenario. */
  bidRatio: number;
  saved: SavedRoi | null;
  judgement: Judgement;
};

export function columnOf(property: Property): Column {
  const minBid = currentMinBid(property);
  return {
    property,
    minBid,
    discount: discountOf(minBid, property.appraisedValue),
    bidRatio: (property.scenario?.winningBid ?? minBid) / property.appraisedValue,
    saved: savedRoi(property),
    judgement: judgeRights(property.rights, property.safetyOverride),
  };
}

/** Higher is better, and null cannot win. Percentages that read the same are a tie. */
function scoreOf(column: Column, row: ComparisonRow, anySavedBid: boolean): number | null {
  switch (row) {
    case 'appraisal':
      return column.property.appraisedValue;
    case 'minBid':
      return -column.minBid;
    case 'discount':
      return roundPermille(column.discount);
    case 'bidRatio':
      return anySavedBid && !column.saved ? null : -roundPermille(column.bidRatio);
    case 'roi':
      return column.saved?.roi == null ? null : roundPermille(column.saved.roi);
    case 'flag':
      return column.judgement.verdict === 'safe' ? 1 : null;
  }
}

/** Which columns hold the row's best value. A row of equals has none. */
export function bestInRow(columns: readonly Column[], row: ComparisonRow): boolean[] {
  const anySavedBid = columns.some((column) => column.saved);
  const scores = columns.map((column) => scoreOf(column, row, anySavedBid));
  const top = Math.max(...scores.filter((score) => score !== null));
  const allEqual = scores.every((score) => score === top);
  return scores.map((score) => score === top && !allEqual);
}
