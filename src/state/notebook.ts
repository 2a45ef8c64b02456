import { createStore, type StoreApi } from 'zustand/vanilla';
import { localDay } from '../domain/days';
import type { Day, Entitlement, Property, Settings } from '../domain/model';
import type { KeyValueStore } from '../storage/keys';
import { loadStored, type LoadProblem } from '../storage/load';
import { createRepository, type Repository } from '../storage/repository';
import { createWriteQueue, type WriteQueue } from '../storage/writeQueue';

export type NotebookState = {
  properties: ReadonlyMap<string, Property>;
  settings: Settings;
  entitlement: Entitlement;
  today: Day;
  loadProblems: readonly LoadProblem[];
  saveFailed: boolean;
};

export type NotebookServices = {
  storage: KeyValueStore;
  newId: () => string;
  now: () => Date;
};

/** The open notebook. Every action in this folder takes it as its first argument. */
export type Notebook = Pick<NotebookServices, 'newId' | 'now'> & {
  store: StoreApi<NotebookState>;
  repository: Repository;
  writes: Pick<WriteQueue, 'retry' | 'settled'>;
};

export async function openNotebook({ storage, newId, now }: NotebookServices): Promise<Notebook> {
  const loaded = await loadStored(storage, newId);
  const store = createStore<NotebookState>(() => ({
    properties: new Map(
      [...loaded.pages.values()].flat().map((property) => [property.id, property]),
    ),
    settings: loaded.settings,
    entitlement: loaded.entitlement,
    today: localDay(now()),
    loadProblems: loaded.problems,
    saveFailed: false,
  }));
  const writes = createWriteQueue(storage, (saveFailed) => {
    if (saveFailed !== store.getState().saveFailed) store.setState({ saveFailed });
  });
  return { store, repository: createRepository(loaded, writes, newId), writes, newId, now };
}

export function refreshToday({ store, now }: Notebook): void {
  store.setState({ today: localDay(now()) });
}
