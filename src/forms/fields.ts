import * as v from 'valibot';
import { DEFAULT_SALE_TIME } from '../domain/defaults';
import { MAX_LENGTH, type Range } from '../domain/limits';
import type { Day } from '../domain/model';
import type { Translate } from '../i18n';
import { parseAmount } from '../utils/amountText';
import { parseDateText, parseTimeText } from '../utils/dateText';
import { parseDecimal } from '../utils/decimalText';
import { groupDigits } from '../utils/numberText';
import { cleanText } from '../utils/plainText';

/** What one input accepts: from its text to its value, or to a message. */
export type FieldRule<T> = v.GenericSchema<string, T>;

export type EnteredDate = { date: Day; time: string | null };

function reading<T>(read: (text: string) => { value: T } | { error: string }): FieldRule<T> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = read(dataset.value);
      if ('value' in result) return result.value;
      addIssue({ message: result.error });
      return NEVER;
    }),
  );
}

export function orBlank<T>(rule: FieldRule<T>): FieldRule<T | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(rule),
  );
}

export function textRule(t: Translate, maxLength: number): FieldRule<string> {
  return v.pipe(
    v.string(),
    v.transform(cleanText),
    v.maxLength(maxLength, ({ input }) =>
      t('input.tooLong', { max: groupDigits(maxLength), length: groupDigits(input.length) }),
    ),
  );
}

export function requiredTextRule(
  t: Translate,
  maxLength: number,
  missing: string,
): FieldRule<string> {
  return v.pipe(textRule(t, maxLength), v.nonEmpty(missing));
}

export function currencyLabelRule(t: Translate): FieldRule<string> {
  return v.pipe(
    textRule(t, MAX_LENGTH.currencyLabel),
    v.check(
      (label) => !/[\d+\-−십백천만억조]/.test(label.normalize('NFKC')),
      t('input.labelLikeNumber'),
    ),
  );
}

export function amountRule(t: Translate): FieldRule<number> {
  return reading((text) => {
    const amount = parseAmount(text);
    return amount.ok ? amount : { error: t(`input.amount.${amount.reason}`) };
  });
}

/** An amount above zero and, once the appraisal is known, no higher than that. */
export function priceRule(t: Translate, appraisedValue = Infinity): FieldRule<number> {
  return v.pipe(
    amountRule(t),
    v.minValue(1, () => t('input.aboveZero')),
    v.maxValue(appraisedValue, () => t('input.aboveAppraisal')),
  );
}

export function decimalRule(t: Translate, { min, max }: Range): FieldRule<number> {
  return reading((text) => {
    const decimal = parseDecimal(text);
    if (!decimal.ok) return { error: t(`input.decimal.${decimal.reason}`) };
    return decimal.value >= min && decimal.value <= max
      ? decimal
      : { error: t('input.range', { min, max }) };
  });
}

export function countRule(t: Translate, range: Range): FieldRule<number> {
  return v.pipe(
    decimalRule(t, range),
    v.integer(() => t('input.whole')),
  );
}

export function dateRule(t: Translate): FieldRule<EnteredDate> {
  return reading<EnteredDate>((text) => {
    const parsed = parseDateText(text);
    return parsed.ok ? { value: parsed } : { error: t(`input.date.${parsed.reason}`) };
  });
}

export function timeRule(t: Translate): FieldRule<string> {
  return reading<string>((text) => {
    const value = text.trim() ? parseTimeText(text) : DEFAULT_SALE_TIME;
    return value ? { value } : { error: t('input.date.noSuchTime') };
  });
}
