import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Filters, TypeCounts } from '../../domain/listing';
import { PROPERTY_TYPES } from '../../domain/model';
import { sizes, spacing } from '../../theme';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

type Props = { filters: Filters; counts: TypeCounts; onChange: (change: Partial<Filters>) => void };

export function FilterBar({ filters, counts, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { starredOnly } = filters;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          icon={starredOnly ? 'star' : 'star-outline'}
          label={t('list.favoritesOnly')}
          selected={starredOnly}
          onPress={() => onChange({ starredOnly: !starredOnly })}
        />
        <ChipGroup
          label={t('edit.type')}
          options={[null, ...PROPERTY_TYPES]}
          value={filters.type}
          labelOf={(type) => `${type ? t(`type.${type}`) : t('list.all')} ${counts[type ?? 'all']}`}
          onChange={(type) => onChange({ type })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingTop: spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
