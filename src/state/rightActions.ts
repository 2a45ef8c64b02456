import type { Right } from '../domain/model';
import { isUnlocked } from '../domain/pro';
import { canAddRight, withRight, withoutRight } from '../domain/rightsEditing';
import type { Notebook } from './notebook';
import { changeProperty } from './propertyActions';

export type RightFacts = Omit<Right, 'id' | 'propertyId'>;

export function addRight(notebook: Notebook, propertyId: string, facts: RightFacts): void {
  changeProperty(notebook, propertyId, (property) =>
    canAddRight(property)
      ? withRight(property, { ...facts, id: notebook.newId(), propertyId })
      : property,
  );
}

export function editRight(notebook: Notebook, right: Right): void {
  changeProperty(notebook, right.propertyId, (property) => withRight(property, right));
}

export function deleteRight(notebook: Notebook, right: Right): void {
  changeProperty(notebook, right.propertyId, (property) => withoutRight(property, right.id));
}

export function setSafetyOverride(
  notebook: Notebook,
  propertyId: string,
  safetyOverride: boolean,
): void {
  if (!isUnlocked(notebook.store.getState().entitlement, 'rights')) return;
  changeProperty(notebook, propertyId, (property) => ({ ...property, safetyOverride }));
}
