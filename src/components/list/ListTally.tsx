import type { ReactNode } from 'react';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { countSalesSoon, SOON_DAYS } from '../../domain/listing';
import type { Property } from '../../domain/model';
import { FREE_PROPERTY_LIMIT } from '../../domain/pro';
import { useProFeature } from '../../hooks/useProFeature';
import { layout } from '../../theme';
import { AppText } from '../ui/AppText';

export function ListTally({
  shown,
  total,
}: {
  shown: readonly Property[];
  total: number;
}): ReactNode {
  const { t } = useWords();
  const today = useNotebookState((state) => state.today);
  const limited = !useProFeature('unlimited').unlocked && total <= FREE_PROPERTY_LIMIT;
  const soon = countSalesSoon(shown, today);
  const parts = [
    limited
      ? t('pro.allowance', { used: total, limit: FREE_PROPERTY_LIMIT })
      : t('list.count', { count: shown.length }),
    soon > 0 && t('list.soon', { count: soon, days: SOON_DAYS }),
  ];
  return (
    <AppText variant="small" color="secondary" style={layout.fill}>
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
