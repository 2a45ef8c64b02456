import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { COMPARED } from '../../domain/comparison';
import { filterProperties, NO_FILTERS, sortProperties } from '../../domain/listing';
import { currentMinBid } from '../../domain/priceSteps';
import { layout, spacing } from '../../theme';
import { PropertyList } from '../property/PropertyList';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { EmptyState } from '../ui/EmptyState';
import { MenuRow } from '../ui/MenuRow';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';

type Props = { start: readonly string[]; onDone: (ids: readonly string[]) => void };

export function ComparePicker({ start, onDone }: Props): ReactNode {
  const { t, money } = useWords();
  const properties = useNotebookState((state) => state.properties);
  const today = useNotebookState((state) => state.today);
  const [ids, setIds] = useState(start);
  const [query, setQuery] = useState('');
  const chosenFirst = useMemo(() => {
    const sorted = sortProperties(properties.values(), 'deadline', today);
    return [
      ...sorted.filter(({ id }) => start.includes(id)),
      ...sorted.filter(({ id }) => !start.includes(id)),
    ];
  }, [properties, today, start]);

  return (
    <Sheet
      title={t('compare.choose')}
      onClose={() => onDone(start)}
      footer={
        <Button
          label={t('compare.title')}
          disabled={ids.length < COMPARED.min}
          onPress={() => onDone(ids)}
          style={layout.fill}
        />
      }
    >
      <View style={[layout.column, styles.search]}>
        <SearchBox value={query} onChangeText={setQuery} />
        <AppText variant="small" color="secondary" aria-live="polite">
          {t('compare.chosen', { chosen: ids.length, ...COMPARED })}
        </AppText>
      </View>
      <PropertyList
        data={filterProperties(chosenFirst, { ...NO_FILTERS, query }).shown}
        initialNumToRender={8}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState title={t('list.noMatchTitle')} />}
        style={styles.list}
        renderItem={({ item }) => {
          const checked = ids.includes(item.id);
          return (
            <MenuRow
              role="checkbox"
              aria-checked={checked}
              label={item.address}
              note={`${item.caseNumber} · ${money(currentMinBid(item))}`}
              disabled={!checked && ids.length >= COMPARED.max}
              onPress={() =>
                setIds(checked ? ids.filter((id) => id !== item.id) : [...ids, item.id])
              }
            >
              <CheckMark checked={checked} />
            </MenuRow>
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingVertical: spacing.sm },
  list: { height: 400 },
});
