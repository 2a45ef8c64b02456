import * as v from 'valibot';
import { RANGES, type Range } from '../domain/limits';
import {
  LANGUAGE_CHOICES,
  PROPERTY_TYPES,
  REMINDER_OFFSETS,
  RIGHT_KINDS,
  RIGHT_STATUSES,
  type Entitlement,
  type Property,
  type Settings,
} from '../domain/model';

const within = ({ min, max }: Range): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const wholeWithin = (range: Range): v.GenericSchema<number> => v.pipe(within(range), v.integer());

const amount = wholeWithin(RANGES.amount);
const price = wholeWithin({ ...RANGES.amount, min: 1 });
const instant = v.pipe(v.string(), v.isoTimestamp());
const wallClock = v.pipe(v.string(), v.isoDateTime());
const child = { id: v.string(), propertyId: v.string() };

// Objects are strict: a field that was dropped on reading would be lost at the next write.
const right = v.strictObject({
  ...child,
  kind: v.picklist(RIGHT_KINDS),
  holder: v.string(),
  registeredOn: v.nullable(v.pipe(v.string(), v.isoDate())),
  amount: v.nullable(amount),
  status: v.picklist(RIGHT_STATUSES),
  isBaseRight: v.boolean(),
});

const checklistItem = v.strictObject({
  ...child,
  label: v.string(),
  builtIn: v.boolean(),
  done: v.boolean(),
  note: v.string(),
  sortOrder: v.number(),
});

const scenario = v.strictObject({
  propertyId: v.string(),
  winningBid: amount,
  ltvPct: within(RANGES.ltvPct),
  ratePct: within(RANGES.ratePct),
  holdingMonths: wholeWithin(RANGES.holdingMonths),
  repairCost: amount,
  resalePrice: amount,
  acqTaxPct: within(RANGES.taxPct),
  otherCosts: amount,
  cgtPct: within(RANGES.taxPct),
  targetRoiPct: within(RANGES.targetRoiPct),
  assumedCovered: amount,
  savedAt: instant,
});

const reminder = v.strictObject({
  ...child,
  offsetDays: v.picklist(REMINDER_OFFSETS),
  fireAt: instant,
  osNotificationId: v.nullable(v.string()),
});

const property = v.pipe(
  v.strictObject({
    id: v.string(),
    caseNumber: v.string(),
    address: v.string(),
    type: v.picklist(PROPERTY_TYPES),
    appraisedValue: price,
    initialMinBid: price,
    dropRatePct: within(RANGES.dropRatePct),
    failedRounds: wholeWithin(RANGES.failedRounds),
    rounds: v.array(
      v.strictObject({ saleDate: v.nullable(wallClock), noticeMinBid: v.nullable(price) }),
    ),
    saleDate: v.nullable(wallClock),
    venue: v.string(),
    depositRatePct: within(RANGES.depositRatePct),
    memo: v.string(),
    favorite: v.boolean(),
    safetyOverride: v.boolean(),
    createdAt: instant,
    updatedAt: instant,
    rights: v.array(right),
    checklist: v.array(checklistItem),
    scenario: v.nullable(scenario),
    reminders: v.array(reminder),
  }),
  v.check(({ rounds, failedRounds }) => rounds.length === failedRounds + 1),
);

export const pageSchema: v.GenericSchema<Property[]> = v.array(property);

export const settingsSchema: v.GenericSchema<Settings> = v.strictObject({
  reminderOffsets: v.array(v.picklist(REMINDER_OFFSETS)),
  defaultDropRatePct: within(RANGES.dropRatePct),
  defaultAcqTaxPct: within(RANGES.taxPct),
  defaultCgtPct: within(RANGES.taxPct),
  currencyLabel: v.string(),
  language: v.picklist(LANGUAGE_CHOICES),
  disclaimerAcknowledgedAt: v.nullable(instant),
});

export const entitlementSchema: v.GenericSchema<Entitlement> = v.strictObject({
  isPro: v.boolean(),
  purchasedAt: v.nullable(instant),
  lastVerifiedAt: v.nullable(instant),
  unlistedSince: v.nullable(instant),
});
