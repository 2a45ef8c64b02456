import type { Right } from '../domain/model';
import type { Caution, Judgement, Reason } from '../domain/rights';
import type { Translate, Words } from './index';

export function verdictWords(t: Translate, { verdict, userMarked }: Judgement): string {
  return t(`rights.verdict.${userMarked ? 'userMarked' : verdict}`);
}

/** By kind and date, never by holder, since these sentences are shared. */
export function rightName({ t, date }: Words, right: Right): string {
  const kind = t(`rights.kindInSentence.${right.kind}`);
  return right.registeredOn
    ? t('rights.dated', { kind, date: date(right.registeredOn, 'full') })
    : t('rights.undated', { kind });
}

export function findingSentence(words: Words, { code, right }: Reason | Caution): string {
  return words.t(`rights.finding.${code}`, { right: right ? rightName(words, right) : '' });
}
