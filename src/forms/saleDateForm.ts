import { dayOf, timeOf } from '../domain/days';
import { DEFAULT_SALE_TIME } from '../domain/defaults';
import type { WallClock } from '../domain/model';
import type { Translate } from '../i18n';
import { dateRule, orBlank, timeRule, type EnteredDate, type FieldRule } from './fields';

export type SaleDateDraft = { saleDay: string; saleTime: string };

export function saleDateDraft(saleDate: WallClock | null): SaleDateDraft {
  return saleDate
    ? { saleDay: dayOf(saleDate), saleTime: timeOf(saleDate) }
    : { saleDay: '', saleTime: DEFAULT_SALE_TIME };
}

export function saleDateRules(t: Translate): {
  saleDay: FieldRule<EnteredDate | null>;
  saleTime: FieldRule<string>;
} {
  return { saleDay: orBlank(dateRule(t)), saleTime: timeRule(t) };
}

/** A time that came with the date wins over the time field. */
export function toSaleDate(saleDay: EnteredDate | null, saleTime: string): WallClock | null {
  return saleDay && `${saleDay.date}T${saleDay.time ?? saleTime}`;
}
