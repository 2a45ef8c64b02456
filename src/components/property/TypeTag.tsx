import type { ReactNode } from 'react';
import { useWords } from '../../context/WordsContext';
import type { PropertyType } from '../../domain/model';
import type { IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';

export const TYPE_ICONS: Record<PropertyType, IconName> = {
  apartment: 'business',
  officetel: 'briefcase',
  retail: 'storefront',
  land: 'leaf',
};

export function TypeTag({ type }: { type: PropertyType }): ReactNode {
  const { t } = useWords();
  return <Tag tone={type} icon={TYPE_ICONS[type]} label={t(`type.${type}`)} />;
}
