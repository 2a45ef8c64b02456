import * as v from 'valibot';
import { DEFAULT_DEPOSIT_RATE_PCT } from '../domain/defaults';
import { MAX_LENGTH, RANGES } from '../domain/limits';
import type { PropertyFacts, PropertyType, Settings, WallClock } from '../domain/model';
import { priceAtRound, type RoundPrice } from '../domain/priceSteps';
import type { Translate } from '../i18n';
import { amountDraft } from '../utils/numberText';
import { countRule, decimalRule, priceRule, requiredTextRule, textRule } from './fields';
import { readField, readForm, type FormReading } from './readForm';
import { noticeRule } from './roundForm';
import { saleDateDraft, saleDateRules, toSaleDate, type SaleDateDraft } from './saleDateForm';

export type PropertyDraft = SaleDateDraft & {
  type: PropertyType;
  caseNumber: string;
  address: string;
  appraisedValue: string;
  /** Null while it follows the appraisal. */
  initialMinBid: string | null;
  dropRatePct: string;
  failedRounds: string;
  /** The text of each round's notice minimum. Those past the count are dropped on saving. */
  notices: Partial<Record<number, string>>;
  roundDates: (WallClock | null)[];
  venue: string;
  depositRatePct: string;
  memo: string;
};

type Prices = Pick<
  PropertyFacts,
  'appraisedValue' | 'initialMinBid' | 'dropRatePct' | 'failedRounds' | 'rounds'
>;

export function propertyDraft(saved: PropertyFacts | undefined, settings: Settings): PropertyDraft {
  const rounds = saved?.rounds ?? [];
  return {
    type: saved?.type ?? 'apartment',
    caseNumber: saved?.caseNumber ?? '',
    address: saved?.address ?? '',
    appraisedValue: amountDraft(saved?.appraisedValue),
    initialMinBid:
      saved?.initialMinBid === saved?.appraisedValue ? null : amountDraft(saved?.initialMinBid),
    dropRatePct: String(saved?.dropRatePct ?? settings.defaultDropRatePct),
    failedRounds: String(saved?.failedRounds ?? 0),
    notices: Object.fromEntries(
      rounds.map(({ noticeMinBid }, round) => [round, amountDraft(noticeMinBid)]),
    ),
    roundDates: rounds.map(({ saleDate }) => saleDate),
    ...saleDateDraft(saved?.saleDate ?? null),
    venue: saved?.venue ?? '',
    depositRatePct: String(saved?.depositRatePct ?? DEFAULT_DEPOSIT_RATE_PCT),
    memo: saved?.memo ?? '',
  };
}

export function draftRound(t: Translate, draft: PropertyDraft): number | undefined {
  return readField(countRule(t, RANGES.failedRounds), draft.failedRounds).value;
}

/** An earlier round's notice that the user must know of: it is refused, or it governs the price. */
export function earlierNotice(
  t: Translate,
  draft: PropertyDraft,
): { round: number; error?: string } | undefined {
  const current = draftRound(t, draft) ?? 0;
  const rule = noticeRule(t, readField(priceRule(t), draft.appraisedValue).value);
  const latestFirst = Array.from({ length: current }, (_, round) => ({
    round,
    ...readField(rule, draft.notices[round] ?? ''),
  })).reverse();
  const governing = draft.notices[current]?.trim()
    ? undefined
    : latestFirst.find(({ value }) => value);
  return latestFirst.find(({ error }) => error) ?? governing;
}

function readPrices(t: Translate, draft: PropertyDraft): FormReading<Prices> {
  const appraisal = readField(priceRule(t), draft.appraisedValue).value;
  const notice = noticeRule(t, appraisal);
  const rules = {
    appraisedValue: priceRule(t),
    initialMinBid: priceRule(t, appraisal),
    dropRatePct: decimalRule(t, RANGES.dropRatePct),
    failedRounds: countRule(t, RANGES.failedRounds),
    notice: v.pipe(
      notice,
      v.check(
        () => !earlierNotice(t, draft)?.error,
        () => t('edit.fixEarlierNotice'),
      ),
    ),
  };
  const texts = {
    ...draft,
    initialMinBid: draft.initialMinBid ?? draft.appraisedValue,
    notice: draft.notices[draftRound(t, draft) ?? -1] ?? '',
  };
  const reading = readForm(
    rules,
    texts,
    ({ appraisedValue, initialMinBid, dropRatePct, failedRounds }) => ({
      appraisedValue,
      initialMinBid,
      dropRatePct,
      failedRounds,
      rounds: Array.from({ length: failedRounds + 1 }, (_, round) => ({
        saleDate: round < failedRounds ? (draft.roundDates[round] ?? null) : null,
        noticeMinBid: readField(notice, draft.notices[round] ?? '').value ?? null,
      })),
    }),
  );
  // While it follows the appraisal, it would only repeat that field's error.
  if (draft.initialMinBid === null) delete reading.errors.initialMinBid;
  return reading;
}

export function previewPrice(
  t: Translate,
  draft: PropertyDraft,
): (RoundPrice & { appraisedValue: number }) | null {
  const prices = readPrices(t, draft).value;
  if (!prices) return null;
  const price = priceAtRound(prices, prices.failedRounds);
  return { ...price, appraisedValue: prices.appraisedValue };
}

export function readProperty(t: Translate, draft: PropertyDraft): FormReading<PropertyFacts> {
  const identity = readForm(
    {
      caseNumber: requiredTextRule(t, MAX_LENGTH.line, t('edit.caseNumberMissing')),
      address: requiredTextRule(t, MAX_LENGTH.line, t('edit.addressMissing')),
    },
    draft,
    (fields) => ({ ...fields, type: draft.type }),
  );
  const prices = readPrices(t, draft);
  const sale = readForm(
    {
      ...saleDateRules(t),
      venue: textRule(t, MAX_LENGTH.line),
      depositRatePct: decimalRule(t, RANGES.depositRatePct),
      memo: textRule(t, MAX_LENGTH.memo),
    },
    draft,
    ({ saleDay, saleTime, ...fields }) => ({ ...fields, saleDate: toSaleDate(saleDay, saleTime) }),
  );
  return {
    value: identity.value &&
      prices.value &&
      sale.value && { ...identity.value, ...prices.value, ...sale.value },
    errors: { ...identity.errors, ...prices.errors, ...sale.errors },
  };
}
