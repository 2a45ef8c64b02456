import type { Right, RightKind, RightStatus } from './model';

export type Reason =
  { code: 'assumed' | 'undatedLease'; right: Right } | { code: 'noBase'; right: null };

export type Caution = {
  code:
    'seniorExtinguished' | 'lienExtinguished' | 'earlierThanBase' | 'unusualBase' | 'undatedBase';
  right: Right;
};

export type Judgement = {
  verdict: 'safe' | 'needsReview';
  userMarked: boolean;
  reasons: Reason[];
  cautions: Caution[];
  assumedTotal: number;
};

type Entry = Pick<Right, 'kind' | 'registeredOn'>;

/** Claims for money, which the sale pays off. The earliest is normally the base right. */
function isMoneyClaim(kind: RightKind): boolean {
  return kind === 'mortgage' || kind === 'seizure';
}

// Strictly before: a tenant is protected from the day after moving in, so the same day loses.
function predates(entry: Entry, base: Right | undefined): boolean {
  return !!entry.registeredOn && !!base?.registeredOn && entry.registeredOn < base.registeredOn;
}

export function baseRightOf(rights: readonly Right[]): Right | undefined {
  return rights.find((right) => right.isBaseRight);
}

export function rightsByDate(rights: readonly Right[]): Right[] {
  const rank = ({ registeredOn }: Right): number =>
    registeredOn ? Number(registeredOn.replaceAll('-', '')) : Number.MAX_SAFE_INTEGER;
  return [...rights].sort((a, b) => rank(a) - rank(b));
}

export function assumedTotalOf(rights: readonly Right[]): number {
  return rights.reduce(
    (sum, right) => sum + (right.status === 'assumed' ? (right.amount ?? 0) : 0),
    0,
  );
}

export function countUnpriced(rights: readonly Right[]): number {
  return rights.filter((right) => right.status === 'assumed' && right.amount === null).length;
}

function cautionCodes(right: Right, base: Right | undefined, anyDated: boolean): Caution['code'][] {
  const codes: Caution['code'][] = [];
  const extinguished = right.status === 'extinguished';
  if (right.kind === 'lien') {
    if (extinguished) codes.push('lienExtinguished');
  } else if (predates(right, base)) {
    if (isMoneyClaim(right.kind)) codes.push('earlierThanBase');
    else if (extinguished) codes.push('seniorExtinguished');
  }
  if (right === base) {
    if (right.kind === 'lien' || right.kind === 'superficies') codes.push('unusualBase');
    if (!right.registeredOn && anyDated) codes.push('undatedBase');
  }
  return codes;
}

export function judgeRights(rights: readonly Right[], safetyOverride: boolean): Judgement {
  const base = baseRightOf(rights);
  const anyDated = rights.some((right) => right.registeredOn !== null);
  const reasons: Reason[] = [];
  const cautions: Caution[] = [];
  for (const right of rights) {
    if (right.status === 'assumed') reasons.push({ code: 'assumed', right });
    if (right.kind === 'lease' && !right.registeredOn)
      reasons.push({ code: 'undatedLease', right });
    for (const code of cautionCodes(right, base, anyDated)) cautions.push({ code, right });
  }
  if (!base) reasons.push({ code: 'noBase', right: null });
  return {
    verdict: safetyOverride || reasons.length === 0 ? 'safe' : 'needsReview',
    userMarked: safetyOverride,
    reasons,
    cautions,
    assumedTotal: assumedTotalOf(rights),
  };
}

/** The answer that cannot cost the bidder money, for the editor to start on. */
export function startingStatus(entry: Entry, base: Right | undefined): RightStatus {
  if (isMoneyClaim(entry.kind)) return 'extinguished';
  const rankUnknown = !entry.registeredOn || !base?.registeredOn;
  return entry.kind === 'lien' || rankUnknown || predates(entry, base) ? 'assumed' : 'extinguished';
}

export function suggestedBase(rights: readonly Right[]): Right | undefined {
  if (baseRightOf(rights)) return undefined;
  return rightsByDate(rights).find((right) => isMoneyClaim(right.kind));
}
