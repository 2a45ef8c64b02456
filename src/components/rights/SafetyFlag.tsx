import type { ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import type { Judgement } from '../../domain/rights';
import { verdictWords } from '../../i18n/rightsWording';
import { Tag } from '../ui/Tag';

type Props = { judgement: Judgement };

export const VERDICT_LOOKS = {
  safe: { tone: 'safe', icon: 'shield-checkmark' },
  needsReview: { tone: 'review', icon: 'warning' },
} as const;

export function CautionTag({ judgement }: Props): ReactNode {
  const { t } = useWords();
  const count = judgement.cautions.length;
  return count > 0 && <Tag tone="danger" label={t('rights.cautions', { count })} />;
}

export function SafetyFlag({ judgement }: Props): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Tag {...VERDICT_LOOKS[judgement.verdict]} label={verdictWords(t, judgement)} />
      <CautionTag judgement={judgement} />
    </>
  );
}
