import { startingChecklist } from '../domain/checklist';
import type { Property, PropertyFacts, Round, ScenarioFigures } from '../domain/model';
import { canAddProperty } from '../domain/pro';
import { withFailedRound, withoutLastRound, withoutNotice } from '../domain/rounds';
import { coveringCosts, needsRecheck, scenarioFloors, withScenario } from '../domain/scenario';
import type { Notebook } from './notebook';

/** Shows and stores the property as given. A user's change goes through `changeProperty`. */
export function putProperty({ store, repository }: Notebook, property: Property): void {
  repository.putProperty(property);
  store.setState(({ properties }) => ({
    properties: new Map(properties).set(property.id, property),
  }));
}

export function changeProperty(
  notebook: Notebook,
  id: string,
  change: (property: Property) => Property,
): void {
  const before = notebook.store.getState().properties.get(id);
  if (!before) return;
  const after = change(before);
  if (after !== before)
    putProperty(notebook, { ...after, updatedAt: notebook.now().toISOString() });
}

/** Returns the new id, or null when the free limit refuses it. */
export function addProperty(notebook: Notebook, facts: PropertyFacts): string | null {
  const { entitlement, properties } = notebook.store.getState();
  if (!canAddProperty(entitlement, properties.size)) return null;
  const id = notebook.newId();
  const createdAt = notebook.now().toISOString();
  putProperty(notebook, {
    ...facts,
    id,
    favorite: false,
    safetyOverride: false,
    createdAt,
    updatedAt: createdAt,
    rights: [],
    checklist: startingChecklist(id, notebook.newId),
    scenario: null,
    reminders: [],
  });
  return id;
}

export function editProperty(notebook: Notebook, id: string, facts: PropertyFacts): void {
  changeProperty(notebook, id, (property) => ({ ...property, ...facts }));
}

export function deleteProperty({ store, repository }: Notebook, id: string): void {
  const properties = new Map(store.getState().properties);
  if (!properties.delete(id)) return;
  repository.dropProperty(id);
  store.setState({ properties });
}

export function setStarred(notebook: Notebook, id: string, favorite: boolean): void {
  changeProperty(notebook, id, (property) => ({ ...property, favorite }));
}

export function recordFailedRound(notebook: Notebook, id: string, next: Round): void {
  changeProperty(notebook, id, (property) => withFailedRound(property, next));
}

export function undoFailedRound(notebook: Notebook, id: string): void {
  changeProperty(notebook, id, withoutLastRound);
}

export function clearNotice(notebook: Notebook, id: string, round: number): void {
  changeProperty(notebook, id, (property) => withoutNotice(property, round));
}

export function saveScenario(notebook: Notebook, id: string, figures: ScenarioFigures): void {
  changeProperty(notebook, id, (property) =>
    withScenario(property, figures, notebook.now().toISOString()),
  );
}

export function coverAssumedRights(notebook: Notebook, id: string): void {
  const property = notebook.store.getState().properties.get(id);
  if (!property?.scenario || !needsRecheck(property)) return;
  saveScenario(notebook, id, {
    ...property.scenario,
    otherCosts: coveringCosts(scenarioFloors(property)),
  });
}
