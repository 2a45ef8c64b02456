import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { layout } from '../../theme';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';

export function LockedFlag({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Tappable
      aria-label={t('rights.lockedFlag')}
      onPress={onPress}
      style={[layout.centered, styles.flag]}
    >
      <Tag tone="pro" icon="lock-closed" label={t('pro.name')} />
    </Tappable>
  );
}

// A full-size target that takes only a tag's height in its row.
const styles = StyleSheet.create({ flag: { marginVertical: -10 } });
