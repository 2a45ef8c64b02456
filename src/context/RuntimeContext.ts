import { useStore } from 'zustand';
import type { NotebookState } from '../state/notebook';
import type { Runtime } from '../state/runtime';
import { requiredContext } from './requiredContext';

export const [RuntimeContext, useRuntime] = requiredContext<Runtime>('The runtime');

export function useNotebookState<T>(select: (state: NotebookState) => T): T {
  return useStore(useRuntime().notebook.store, select);
}
