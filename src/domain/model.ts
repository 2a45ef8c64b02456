export const PROPERTY_TYPES = ['apartment', 'officetel', 'retail', 'land'] as const;
export const RIGHT_KINDS = [
  'mortgage',
  'seizure',
  'lease',
  'provisional_registration',
  'lien',
  'superficies',
  'other',
] as const;
export const RIGHT_STATUSES = ['extinguished', 'assumed'] as const;
export const REMINDER_OFFSETS = [7, 1, 0] as const;
export const LANGUAGE_CHOICES = ['device', 'en', 'ko'] as const;

export type PropertyType = (typeof PROPERTY_TYPES)[number];
export type RightKind = (typeof RIGHT_KINDS)[number];
export type RightStatus = (typeof RIGHT_STATUSES)[number];
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

/** A calendar day, `2027-01-15`. */
export type Day = string;
/** A local time with no zone, `2027-01-15T10:00`, so that travel never moves a sale. */
export type WallClock = string;
/** A moment in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

export type Round = {
  /** When this round failed. Null for the current round, whose date is the property's. */
  saleDate: WallClock | null;
  noticeMinBid: number | null;
};

export type Right = {
  id: string;
  propertyId: string;
  kind: RightKind;
  holder: string;
  registeredOn: Day | null;
  amount: number | null;
  status: RightStatus;
  isBaseRight: boolean;
};

export type ChecklistItem = {
  id: string;
  propertyId: string;
  /** The user's words, or for a built-in item the name that is translated. */
  label: string;
  builtIn: boolean;
  done: boolean;
  note: string;
  sortOrder: number;
};

export type RoiInputs = {
  winningBid: number;
  ltvPct: number;
  ratePct: number;
  holdingMonths: number;
  repairCost: number;
  resalePrice: number;
  acqTaxPct: number;
  otherCosts: number;
  cgtPct: number;
};

export type ScenarioFigures = RoiInputs & { targetRoiPct: number };

export type RoiScenario = ScenarioFigures & {
  propertyId: string;
  /** How much of `otherCosts` stands for assumed rights. */
  assumedCovered: number;
  savedAt: Instant;
};

export type Reminder = {
  id: string;
  propertyId: string;
  offsetDays: ReminderOffset;
  fireAt: Instant;
  osNotificationId: string | null;
};

/** What the edit form sets. */
export type PropertyFacts = {
  caseNumber: string;
  address: string;
  type: PropertyType;
  appraisedValue: number;
  initialMinBid: number;
  dropRatePct: number;
  failedRounds: number;
  /** One entry for each round from 0 through `failedRounds`. */
  rounds: Round[];
  saleDate: WallClock | null;
  venue: string;
  depositRatePct: number;
  memo: string;
};

export type Property = PropertyFacts & {
  id: string;
  favorite: boolean;
  safetyOverride: boolean;
  createdAt: Instant;
  updatedAt: Instant;
  rights: Right[];
  checklist: ChecklistItem[];
  scenario: RoiScenario | null;
  reminders: Reminder[];
};

export type Settings = {
  reminderOffsets: ReminderOffset[];
  defaultDropRatePct: number;
  defaultAcqTaxPct: number;
  defaultCgtPct: number;
  currencyLabel: string;
  language: LanguageChoice;
  disclaimerAcknowledgedAt: Instant | null;
};

export type Entitlement = {
  isPro: boolean;
  purchasedAt: Instant | null;
  lastVerifiedAt: Instant | null;
  /** When a reachable store first listed no purchase for a saved Pro. */
  unlistedSince: Instant | null;
};
