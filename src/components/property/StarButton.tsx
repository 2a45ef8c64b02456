import type { ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { setStarred } from '../../state/propertyActions';
import { IconButton } from '../ui/IconButton';

const INKS = {
  card: { on: 'star', off: 'secondary' },
  glass: { on: 'gold', off: 'onDark' },
} as const;

export function StarButton({
  property,
  variant,
}: {
  property: Property;
  variant?: 'glass';
}): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const { id, favorite } = property;
  return (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label={t('list.favorite')}
      variant={variant}
      icon={favorite ? 'star' : 'star-outline'}
      color={INKS[variant ?? 'card'][favorite ? 'on' : 'off']}
      onPress={() => setStarred(notebook, id, !favorite)}
    />
  );
}
