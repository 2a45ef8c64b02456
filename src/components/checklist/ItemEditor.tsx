import type { ReactNode } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { MAX_LENGTH } from '../../domain/limits';
import type { ChecklistItem } from '../../domain/model';
import { requiredTextRule } from '../../forms/fields';
import { addItem, changeItem, deleteItem } from '../../state/checklistActions';
import { OneFieldSheet } from '../fields/OneFieldSheet';
import { TextField } from '../fields/TextField';

type Props = { propertyId: string; item?: ChecklistItem; onClose: () => void };

export function ItemEditor({ propertyId, item, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  return (
    <OneFieldSheet
      title={t(item ? 'checklist.edit' : 'checklist.add')}
      Input={TextField}
      label={t('checklist.label')}
      start={item?.label ?? ''}
      rule={requiredTextRule(t, MAX_LENGTH.itemLabel, t('checklist.labelMissing'))}
      onSave={(label) =>
        item ? changeItem(notebook, item, { label }) : addItem(notebook, propertyId, label)
      }
      onClose={onClose}
      removal={
        item && {
          title: t('checklist.deleteTitle'),
          body: t('checklist.deleteBody', { name: item.label }),
          remove: () => deleteItem(notebook, item),
        }
      }
    />
  );
}
