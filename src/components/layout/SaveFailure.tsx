import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotebookState, useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { layout, spacing } from '../../theme';
import { Banner } from '../ui/Banner';

export function SaveFailure(): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const failed = useNotebookState((state) => state.saveFailed);
  if (!useIsFocused() || !failed) return null;
  return (
    <View style={[layout.column, styles.slot]}>
      <Banner
        tone="danger"
        text={t('storage.saveFailed')}
        action={{ label: t('common.retry'), onPress: notebook.writes.retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { paddingVertical: spacing.sm } });
