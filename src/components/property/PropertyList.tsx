import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Property } from '../../domain/model';
import { layout, spacing } from '../../theme';

type Props = FlatListProps<Property> & { ref?: Ref<FlatList<Property>> };

// Keyed by place, so a search or a sort refills the rows on screen and builds no new ones.
const placeKey = (_: Property, index: number): string => String(index);

export function PropertyList({ contentContainerStyle, ...list }: Props): ReactNode {
  return (
    <FlatList
      keyExtractor={placeKey}

      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, contentContainerStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.lg } });
