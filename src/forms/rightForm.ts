import { MAX_LENGTH } from '../domain/limits';
import type { Right, RightKind, RightStatus } from '../domain/model';
import { startingStatus } from '../domain/rights';
import type { Translate } from '../i18n';
import type { RightFacts } from '../state/rightActions';
import { amountDraft } from '../utils/numberText';
import { amountRule, dateRule, orBlank, textRule } from './fields';
import { readField, readForm, type FormReading } from './readForm';

export type RightDraft = {
  kind: RightKind;
  holder: string;
  registeredOn: string;
  amount: string;
  /** Null until the user chooses, while it follows the safe answer. */
  status: RightStatus | null;
  isBaseRight: boolean;
};

export function rightDraft(saved: Right | undefined): RightDraft {
  return {
    kind: saved?.kind ?? 'mortgage',
    holder: saved?.holder ?? '',
    registeredOn: saved?.registeredOn ?? '',
    amount: amountDraft(saved?.amount),
    status: saved?.status ?? null,
    isBaseRight: saved?.isBaseRight ?? false,
  };
}

export function draftStatus(t: Translate, draft: RightDraft, base: Right | undefined): RightStatus {
  const registeredOn = readField(dateRule(t), draft.registeredOn).value?.date ?? null;
  return draft.status ?? startingStatus({ kind: draft.kind, registeredOn }, base);
}

export function readRight(
  t: Translate,
  draft: RightDraft,
  base: Right | undefined,
): FormReading<RightFacts> {
  const rules = {
    holder: textRule(t, MAX_LENGTH.holder),
    registeredOn: orBlank(dateRule(t)),
    amount: orBlank(amountRule(t)),
  };
  return readForm(rules, draft, (fields) => ({
    ...fields,
    kind: draft.kind,
    registeredOn: fields.registeredOn?.date ?? null,
    status: draftStatus(t, draft, base),
    isBaseRight: draft.isBaseRight,
  }));
}
