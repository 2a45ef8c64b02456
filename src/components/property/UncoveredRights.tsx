import type { ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { savedRoi } from '../../domain/scenario';
import { coverAssumedRights } from '../../state/propertyActions';
import { Banner } from '../ui/Banner';

export function UncoveredRights({ property }: { property: Property }): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  if (!savedRoi(property)?.marks.includes('recheck')) return null;
  return (
    <Banner
      text={t('roi.uncovered')}
      action={{ label: t('roi.cover'), onPress: () => coverAssumedRights(notebook, property.id) }}
    />
  );
}
