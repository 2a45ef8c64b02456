import type { Property, Round } from '../domain/model';
import type { Translate } from '../i18n';
import { orBlank, priceRule, type FieldRule } from './fields';
import { readForm, type FormReading } from './readForm';
import { saleDateDraft, saleDateRules, toSaleDate, type SaleDateDraft } from './saleDateForm';

export type RoundDraft = SaleDateDraft & { notice: string };

export function roundDraft(property: Property): RoundDraft {
  return { ...saleDateDraft(property.saleDate), saleDay: '', notice: '' };
}

export function noticeRule(
  t: Translate,
  appraisedValue: number | undefined,
): FieldRule<number | null> {
  return orBlank(priceRule(t, appraisedValue));
}

export function readRound(
  t: Translate,
  draft: RoundDraft,
  appraisedValue: number,
): FormReading<Round> {
  return readForm(
    { ...saleDateRules(t), notice: noticeRule(t, appraisedValue) },
    draft,
    ({ saleDay, saleTime, notice }) => ({
      saleDate: toSaleDate(saleDay, saleTime),
      noticeMinBid: notice,
    }),
  );
}
