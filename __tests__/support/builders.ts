import { randomUUID } from 'node:crypto';
import { startingChecklist } from '../../src/domain/checklist';
import type {
  Entitlement,
  Property,
  PropertyFacts,
  Right,
  ScenarioFigures,
} from '../../src/domain/model';

const CREATED_AT = '2027-01-02T00:00:00.000Z';

export const PRO: Entitlement = {
  isPro: true,
  purchasedAt: CREATED_AT,
  lastVerifiedAt: CREATED_AT,
  unlistedSince: null,
};

export function makeFacts(overrides: Partial<PropertyFacts> = {}): PropertyFacts {
  const { failedRounds = 0, appraisedValue = 100_000_000 } = overrides;
  return {
    caseNumber: '2026타경90412',
    address: 'Hanbit Apt 103-1204, Mapo-gu, Seoul',
    type: 'apartment',
    appraisedValue,
    initialMinBid: appraisedValue,
    dropRatePct: 20,
    failedRounds,
    rounds: Array.from({ length: failedRounds + 1 }, () => ({
      saleDate: null,
      noticeMinBid: null,
    })),
    saleDate: null,
    venue: 'Seoul Western District Court',
    depositRatePct: 10,
    memo: '',
    ...overrides,
  };
}

export function makeRight(overrides: Partial<Right> = {}): Right {
  return {
    id: randomUUID(),
    propertyId: '',
    kind: 'mortgage',
    holder: 'Gana Bank',
    registeredOn: '2022-01-17',
    amount: 144_000_000,
    status: 'extinguished',
    isBaseRight: false,
    ...overrides,
  };
}

export function makeFigures(overrides: Partial<ScenarioFigures> = {}): ScenarioFigures {
  return {
    winningBid: 100_000_000,
    ltvPct: 0,
    ratePct: 0,
    holdingMonths: 12,
    repairCost: 0,
    resalePrice: 120_000_000,
    acqTaxPct: 0,
    otherCosts: 0,
    cgtPct: 0,
    targetRoiPct: 15,
    ...overrides,
  };
}

type PropertyOverrides = Partial<Omit<Property, 'scenario'>> & { scenario?: ScenarioFigures };

export function makeProperty({
  id = randomUUID(),
  rights = [],
  scenario,
  ...overrides
}: PropertyOverrides = {}): Property {
  return {
    id,
    favorite: false,
    safetyOverride: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    rights: rights.map((right) => ({ ...right, propertyId: id })),
    checklist: startingChecklist(id, randomUUID),
    scenario: scenario
      ? { ...scenario, propertyId: id, assumedCovered: 0, savedAt: CREATED_AT }
      : null,
    reminders: [],
    ...makeFacts(overrides),
  };
}
