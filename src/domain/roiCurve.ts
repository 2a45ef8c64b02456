import type { RoiInputs } from './model';
import { computeRoi } from './roi';

export type RoiCurve = { from: number; to: number; points: { bid: number; roi: number }[] };

const SEGMENTS = 32;
const LEAST_SPAN = 1.2;

/** ROI against the bid, over a span that holds the minimum, the bid, the ceiling and the resale. */
export function roiCurve(inputs: RoiInputs, minBid: number, ceiling: number | null): RoiCurve {
  const marked = [minBid, inputs.winningBid, ceiling ?? minBid];
  const from = Math.max(1, Math.min(...marked));
  const to = Math.max(
    ...marked,
    inputs.resalePrice,
    Math.ceil(Number((from * LEAST_SPAN).toPrecision(2))),
  );
  const points = Array.from(
    { length: SEGMENTS + 1 },
    (_, index) => from + ((to - from) * index) / SEGMENTS,
  ).flatMap((bid) => {
    const { roi } = computeRoi({ ...inputs, winningBid: bid });
    return roi === null ? [] : [{ bid, roi }];
  });
  return { from, to, points };
}
