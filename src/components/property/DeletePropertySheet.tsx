import type { ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Property } from '../../domain/model';
import { deleteProperty } from '../../state/propertyActions';
import { ConfirmSheet } from '../ui/ConfirmSheet';

type Props = { property: Property; onDeleted: () => void; onCancel: () => void };

export function DeletePropertySheet({ property, onDeleted, onCancel }: Props): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  return (
    <ConfirmSheet
      title={t('detail.deleteTitle')}
      body={t('detail.deleteBody', { caseNumber: property.caseNumber })}
      confirmLabel={t('common.delete')}
      onCancel={onCancel}
      onConfirm={() => {
        onDeleted();
        deleteProperty(notebook, property.id);
      }}
    />
  );
}
