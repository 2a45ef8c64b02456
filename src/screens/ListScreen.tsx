import { useState, type ReactNode } from 'react';
import { HeaderPanel } from '../components/layout/HeaderPanel';
import { Screen } from '../components/layout/Screen';
import { BrandBar } from '../components/list/BrandBar';
import { EmptyNotebook } from '../components/list/EmptyNotebook';
import { Listing } from '../components/list/Listing';
import { SearchBox } from '../components/ui/SearchBox';
import { useNotebookState } from '../context/RuntimeContext';
import { NO_FILTERS, type Filters } from '../domain/listing';

export default function ListScreen(): ReactNode {
  const hasProperties = useNotebookState((state) => state.properties.size > 0);
  const [filters, setFilters] = useState(NO_FILTERS);
  const filter = (change: Partial<Filters>): void => setFilters({ ...filters, ...change });
  // Or a filter that can no longer be seen would hide the next property added.
  if (!hasProperties && filters !== NO_FILTERS) setFilters(NO_FILTERS);
  return (
    <Screen
      header={
        <HeaderPanel>
          <BrandBar hasProperties={hasProperties} />
          {hasProperties && (
            <SearchBox value={filters.query} onChangeText={(query) => filter({ query })} />
          )}
        </HeaderPanel>
      }
    >
      {hasProperties ? <Listing filters={filters} onFilter={filter} /> : <EmptyNotebook />}
    </Screen>
  );
}
