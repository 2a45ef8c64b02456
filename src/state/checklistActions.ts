import { canAddItem } from '../domain/checklist';
import type { ChecklistItem } from '../domain/model';
import type { Notebook } from './notebook';
import { changeProperty } from './propertyActions';

type ItemChange = Partial<Pick<ChecklistItem, 'label' | 'done' | 'note'>>;

export function addItem(notebook: Notebook, propertyId: string, label: string): void {
  changeProperty(notebook, propertyId, (property) => {
    const { checklist } = property;
    if (!canAddItem(checklist)) return property;
    const sortOrder = (checklist.at(-1)?.sortOrder ?? -1) + 1;
    const item = {
      id: notebook.newId(),
      propertyId,
      label,
      builtIn: false,
      done: false,
      note: '',
      sortOrder,
    };
    return { ...property, checklist: [...checklist, item] };
  });
}

/** A fixed item keeps its label. */
export function changeItem(
  notebook: Notebook,
  { id, propertyId }: ChecklistItem,
  change: ItemChange,
): void {
  changeProperty(notebook, propertyId, (property) => ({
    ...property,
    checklist: property.checklist.map((item) =>
      item.id === id ? { ...item, ...change, ...(item.builtIn && { label: item.label }) } : item,
    ),
  }));
}

export function deleteItem(notebook: Notebook, { id, propertyId }: ChecklistItem): void {
  changeProperty(notebook, propertyId, (property) => ({
    ...property,
    checklist: property.checklist.filter((item) => item.builtIn || item.id !== id),
  }));
}
