import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { useAddProperty } from '../../hooks/useAddProperty';
import { sizes, spacing } from '../../theme';
import { LoadProblems } from '../layout/LoadProblems';
import { StepsPicture } from '../layout/StepsPicture';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

export function EmptyNotebook(): ReactNode {
  const { t } = useWords();
  const add = useAddProperty();
  return (
    <ScrollBody>
      <LoadProblems />
      <View style={styles.middle}>
        <StepsPicture height={112} />
        <EmptyState
          title={t('list.emptyTitle')}
          body={t('list.emptyBody')}
          action={{ label: t('list.add'), icon: 'add', onPress: add }}
        />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: sizes.fab },
});
