import { MAX_RIGHTS } from './limits';
import type { Property, Right } from './model';
import { assumedTotalOf, judgeRights } from './rights';

function findingsOf(rights: readonly Right[]): string[] {
  const { reasons, cautions } = judgeRights(rights, false);
  return [...reasons, ...cautions].map(({ code, right }) => `${code} ${right?.id} ${right?.kind}`);
}

/** The override covers what was reviewed, so a new reason or caution, or more to pay, turns it off. */
function withRights(property: Property, rights: Right[]): Property {
  const reviewed = new Set(findingsOf(property.rights));
  const safetyOverride =
    property.safetyOverride &&
    assumedTotalOf(rights) <= assumedTotalOf(property.rights) &&
    findingsOf(rights).every((finding) => reviewed.has(finding));
  return { ...property, rights, safetyOverride };
}

export function canAddRight(property: Property): boolean {
  return property.rights.length < MAX_RIGHTS;
}

/** Adds the right or replaces its namesake. A new base takes the mark from the old one. */
export function withRight(property: Property, saved: Right): Property {
  const rights = property.rights.map((right) => {
    if (right.id === saved.id) return saved;
    return saved.isBaseRight && right.isBaseRight ? { ...right, isBaseRight: false } : right;
  });
  return withRights(property, rights.includes(saved) ? rights : [...rights, saved]);
}

export function withoutRight(property: Property, rightId: string): Property {
  return withRights(
    property,
    property.rights.filter((right) => right.id !== rightId),
  );
}
