import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { NotebookState } from '../../state/notebook';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';

export function LoadProblems(): ReactNode {
  const { t } = useWords();
  const problems = useNotebookState((state) => state.loadProblems);
  if (problems.length === 0) return null;

  function describe({ part, cause }: NotebookState['loadProblems'][number]): string {
    const outlook =
      cause === 'reset' && part !== 'page'
        ? t(`storage.afterReset.${part}`)
        : t(`storage.meanwhile.${part}`);
    return `${t(`storage.${cause}`, { what: t(`storage.part.${part}`) })} ${outlook}`;
  }

  return (
    <View style={styles.problems}>
      {[...new Set(problems.map(describe))].map((text) => (
        <Banner key={text} text={text} testID="load-problem" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ problems: { gap: spacing.sm, marginBottom: spacing.md } });
