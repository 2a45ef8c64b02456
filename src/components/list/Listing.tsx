import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatList,
  type ListRenderItem,
} from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import {
  filterProperties,
  NO_FILTERS,
  sortProperties,
  type Filters,
  type SortOrder,
} from '../../domain/listing';
import type { Property } from '../../domain/model';
import { useAddProperty } from '../../hooks/useAddProperty';
import { layout, sizes, spacing } from '../../theme';
import { LoadProblems } from '../layout/LoadProblems';
import { CardGap } from '../property/CardGap';
import { DeletePropertySheet } from '../property/DeletePropertySheet';
import { PropertyList } from '../property/PropertyList';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { FilterBar } from './FilterBar';
import { ListRow } from './ListRow';
import { ListTally } from './ListTally';
import { SortMenu } from './SortMenu';

type Props = { filters: Filters; onFilter: (change: Partial<Filters>) => void };

const LEAST_ROW_HEIGHT = 176;
const HEIGHT_ABOVE_LIST = 230;

export function Listing({ filters, onFilter }: Props): ReactNode {
  const { t } = useWords();
  const add = useAddProperty();
  const properties = useNotebookState((state) => state.properties);
  const today = useNotebookState((state) => state.today);
  const [order, setOrder] = useState<SortOrder>('deadline');
  const [doomed, setDoomed] = useState<Property | null>(null);
  const rowsInView = Math.max(
    1,
    Math.ceil((useWindowDimensions().height - HEIGHT_ABOVE_LIST) / LEAST_ROW_HEIGHT),
  );
  const list = useRef<FlatList<Property>>(null);

  const sorted = useMemo(
    () => sortProperties(properties.values(), order, today),
    [properties, order, today],
  );
  const { shown, counts } = useMemo(() => filterProperties(sorted, filters), [sorted, filters]);
  const renderRow = useCallback<ListRenderItem<Property>>(
    ({ item, index }) => (
      <ListRow property={item} urgent={index < rowsInView} onDelete={setDoomed} />
    ),
    [rowsInView],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters, order]);

  return (
    <>
      <FilterBar filters={filters} counts={counts} onChange={onFilter} />
      <View style={[layout.column, layout.row]}>
        <ListTally shown={shown} total={properties.size} />
        <SortMenu order={order} onChange={setOrder} />
      </View>
      <PropertyList
        ref={list}
        data={shown}
        renderItem={renderRow}
        initialNumToRender={rowsInView}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={LoadProblems}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('list.noMatchTitle')}
            body={t('list.noMatchBody')}
            action={{ label: t('list.clearFilters'), onPress: () => onFilter(NO_FILTERS) }}
          />
        }
        contentContainerStyle={styles.content}
        testID="property-list"
      />
      <View style={[layout.column, styles.corner]}>
        <IconButton variant="floating" icon="add" label={t('list.add')} onPress={add} />
      </View>
      {doomed && (
        <DeletePropertySheet
          property={doomed}
          onDeleted={() => setDoomed(null)}
          onCancel={() => setDoomed(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.fab + spacing.xl },
  corner: {
    position: 'absolute',
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
