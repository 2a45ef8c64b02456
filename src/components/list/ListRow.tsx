import { memo, useDeferredValue, type ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { PropertyCard } from '../property/PropertyCard';
import { SwipeRow } from '../ui/SwipeRow';

type Props = { property: Property; onDelete: (property: Property) => void };

const DeletableCard = memo(function DeletableCard({ property, onDelete }: Props): ReactNode {
  const { t } = useWords();
  return (
    <SwipeRow label={t('common.delete')} onSwipe={() => onDelete(property)}>
      <PropertyCard property={property} onDelete={onDelete} />
    </SwipeRow>
  );
});

/** A search or a sort returns to the top, so only the first screenful is urgent. The rest follow. */
export function ListRow({ property, urgent, onDelete }: Props & { urgent: boolean }): ReactNode {
  const following = useDeferredValue(property);
  return (
    <DeletableCard
      property={urgent || following.id === property.id ? property : following}
      onDelete={onDelete}
    />
  );
}
