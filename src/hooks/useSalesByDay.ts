import { useMemo } from 'react';
import { useNotebookState } from '../context/RuntimeContext';
import { salesByDay } from '../domain/calendar';
import type { Day, Property } from '../domain/model';

export function useSalesByDay(): ReadonlyMap<Day, Property[]> {
  const properties = useNotebookState((state) => state.properties);
  return useMemo(() => salesByDay(properties.values()), [properties]);
}
