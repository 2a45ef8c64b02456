import * as fc from 'fast-check';

/** Checks a property on the same 1,000 cases every time. */
export function holds<Inputs>(property: fc.IProperty<Inputs>) {
  fc.assert(property, { seed: 20270107, numRuns: 1000 });
}
